import type { Instant } from '@/lib/dates';

/** What only some kinds of paper print. `data/queries/reports/parts-by-kind.ts` reads it. */
export interface SnapshotParts {
  /** When each earlier issue of a record's paper went out, oldest first. */
  earlierIssues: Instant[];
}
