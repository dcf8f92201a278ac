import type { Disposition } from '@/domain/records';
import type { ImportTarget } from '@/domain/weld-log/import-target';
import type { SavedMapping } from '@/domain/weld-log/weld-log';
import type { Layout } from '@/exchange/weld-log/columns/layout';
import type { RankedLayout } from '@/exchange/weld-log/find-layout';
import type { CalendarDate } from '@/lib/dates';

export interface KnownLog {
  fileName: string;
  /** One for each worksheet, the likeliest first. */
  layouts: RankedLayout[];
  /** The likeliest worksheet joined with all others that have its headings, if there are any. */
  together: Layout | null;
  target: ImportTarget;
  saved: ReadonlyMap<string, SavedMapping>;
  dispositions: Disposition[];
  methods: string[];
  today: CalendarDate;
}
