import type { ReportKind } from '@/domain/reports/report-kinds';

import { readDaily } from './daily-part';
import { readLetter } from './letter';
import { readNotice, readNotices } from './notice-parts';
import { readAttachments } from './package-attachments';
import { readRequest } from './printed-request';
import { readWelders } from './printed-welders';
import type { PartReader } from './snapshot-part';
import { readSamplingPart } from '../sampling/printed-sampling';

/** What each kind of paper reads besides its welds and drawings, in this order. */
export const PARTS: Record<ReportKind, readonly PartReader[]> = {
  request: [readRequest],
  letter: [readLetter, readNotices],
  notice: [readNotice],
  full: [readNotices],
  daily: [readDaily, readNotices],
  open: [readNotices],
  package: [readNotices, readSamplingPart, readWelders, readAttachments],
};
