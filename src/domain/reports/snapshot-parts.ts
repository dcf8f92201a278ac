import type { Instant } from '@/lib/dates';

import type { PrintedLetter } from './printed-letter';
import type { DayRecord } from '../days/day-record';
import type { Notice } from '../notices/notice';
import type { PackedAttachment } from '../package/package';
import type { FullEntry, HandStatus, Id, Weld } from '../records';
import type { PrintedRequest } from '../requests/request';
import type { PrintedSampling } from '../sampling/sampling-summary';
import type { WelderRegister } from '../welders/register';

export interface DailyPart {
  /** Those of its days that have a record, oldest first. */
  days: DayRecord[];
  /** Welds with no entry on its days that had an open item at the end of the last, as they stood then. */
  earlierOpen: (Weld & { entries: FullEntry[]; byHand: HandStatus[] })[];
  /** Each printed weld's place in the list of all the project's welds. */
  places: Record<Id, number>;
  /** The current status of each weld that has been opened or cut out since. */
  laterStatusIds: Record<Id, Id>;
}

/** What only some kinds of paper print. `data/queries/reports/parts-by-kind.ts` reads it. */
export interface SnapshotParts {
  letter: PrintedLetter;
  attachments: PackedAttachment[];
  /** When each earlier issue of a record's paper went out, oldest first. */
  earlierIssues: Instant[];
  request: PrintedRequest;
  /** Of the paper's welds. */
  welderRegister: WelderRegister;
  /** The one whose paper this is. */
  notice: Notice;
  /** Those that the paper lists. None is a draft. */
  notices: Notice[];
  sampling: PrintedSampling;
  daily: DailyPart;
}
