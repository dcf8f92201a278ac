import { formatInstant, type Instant } from '@/lib/dates';
import { Refusal } from '@/lib/failures';

import { MAX_PROJECT_NAME_LENGTH } from '../records/size-limits';

/** Goes up with any change to what a backup holds; older ones are then upgraded as they are read. */
export const BACKUP_VERSION = 2;

export type BackupRow = Record<string, unknown>;

/** Rows by the name of their table. */
export type BackupRecords = Record<string, BackupRow[]>;

/** The files that a smaller backup goes without. It still holds every record. */
export const LEFT_OUT = ['exchanged files', 'photos'] as const;

export type LeftOut = (typeof LEFT_OUT)[number];

export interface BackupContents {
  /** The `BACKUP_VERSION` that made it. */
  version: number;
  /** A backup of everything also carries the user's settings. */
  scope: 'project' | 'everything';
  leftOut?: LeftOut;
  madeAt: Instant;
  records: BackupRecords;
}

/** Its message completes a sentence that starts with the file's name. */
export class UnsoundBackup extends Refusal {}

export const altered = (what: string): UnsoundBackup =>
  new UnsoundBackup(`is damaged or has been altered: ${what}`);

/** What a device's settings would do to a backup's welds. Statuses are given by name. */
export interface StatusDifferences {
  changes: { name: string; from: string; to: string }[];
  /** The statuses of the open items that some weld would lose. */
  noLongerOpen: string[];
}

const COPY_ENDING = /( \(restored( \d+)?\))+$/;

export const isCopyName = (name: string): boolean => COPY_ENDING.test(name);

/** `Bay 3 (restored)`, then `Bay 3 (restored 2)` */
export function copyName(name: string, taken: readonly string[]): string {
  for (let count = 1; ; count++) {
    const ending = count === 1 ? ' (restored)' : ` (restored ${count})`;
    const copy =
      name.replace(COPY_ENDING, '').slice(0, MAX_PROJECT_NAME_LENGTH - ending.length) + ending;
    if (!taken.includes(copy)) return copy;
  }
}

export interface BackupState {
  backedUpAt: Instant | null;
  /** There is work that no backup holds. */
  isBehind: boolean;
}

export function backupWords({ backedUpAt, isBehind }: BackupState): string {
  if (!backedUpAt) return 'Not backed up yet';
  const when = formatInstant(backedUpAt);
  return isBehind ? `Changed since the backup of ${when}` : `Backed up ${when}`;
}
