import type { ReportKind } from '@/domain/reports/report-kinds';

import type { PartReader } from './snapshot-part';

/** What each kind of paper reads besides its welds and drawings, in this order. */
export const PARTS: Record<ReportKind, readonly PartReader[]> = {
  full: [],
  daily: [],
  open: [],
};
