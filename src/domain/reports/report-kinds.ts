import type { CalendarDate } from '@/lib/dates';

import type { PackagePreset } from '../package/package';
import type { Id } from '../records';
import type { Series } from './report-series';

/** Which kind of paper a report is, and which welds and entries it is about before any filter. */
export type Preset =
  | { kind: 'letter'; recordId: Id }
  | { kind: 'full' }
  | PackagePreset
  | { kind: 'request'; recordId: Id }
  | { kind: 'notice'; recordId: Id }
  /** One day, or a range that includes both, by the clock where each entry was recorded. */
  | { kind: 'daily'; from: CalendarDate; to: CalendarDate | null }
  /** A follow-up is due from its day on. */
  | { kind: 'open'; statusIds: readonly Id[]; hasFollowUpsDue: boolean };

export type ReportKind = Preset['kind'];

interface KindSettings {
  /** In the builder and in lists. */
  name: string;
  /** On the paper. */
  title: string;
  fileName: string;
  /** Left out, it is numbered among the reports. */
  series?: Series;
}

export const REPORT_KINDS: Record<ReportKind, KindSettings> = {
  request: { name: 'NDE request', title: 'NDE request', fileName: 'Request', series: 'request' },
  letter: {
    name: 'Final letter',
    title: 'Final letter',
    fileName: 'Final letter',
    series: 'letter',
  },
  notice: {
    name: 'Nonconformance notice',
    title: 'Nonconformance notice',
    fileName: 'Notice',
    series: 'notice',
  },
  full: { name: 'Full', title: 'Weld inspection report', fileName: 'Weld report' },
  package: {
    name: 'Turnover package',
    title: 'Turnover package',
    fileName: 'Turnover package',
    series: 'package',
  },
  daily: { name: 'Daily', title: 'Daily weld inspection report', fileName: 'Daily report' },
  open: { name: 'Open items', title: 'Open items report', fileName: 'Open items' },
};

export const seriesOfPreset = ({ kind }: Preset): Series => REPORT_KINDS[kind].series ?? 'report';

/** A preset with a `recordId` is that record's own paper, whose issues all bear one number. */
export const recordIdOf = (preset: { kind: ReportKind; recordId?: Id }): Id | null =>
  preset.recordId ?? null;
