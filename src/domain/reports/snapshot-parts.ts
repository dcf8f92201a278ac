import type { Instant } from '@/lib/dates';

import type { Notice } from '../notices/notice';
import type { PackedAttachment } from '../package/package';
import type { PrintedRequest } from '../requests/request';
import type { PrintedSampling } from '../sampling/sampling-summary';
import type { WelderRegister } from '../welders/register';

/** What only some kinds of paper print. `data/queries/reports/parts-by-kind.ts` reads it. */
export interface SnapshotParts {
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
}
