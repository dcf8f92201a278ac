import { formatInstant, type Instant } from './dates';
import { Refusal } from './failures';

/** Goes up with any change to what a backup holds; older ones are then upgraded as they are read. */
export const BACKUP_VERSION = 2;

export type BackupRow = Record<string, unknown>;

/** Rows by the name of their table. */
export type BackupRecords = Record<string, BackupRow[]>;

export interface BackupContents {
  /** The `BACKUP_VERSION` that made it. */
  version: number;
  /** Everything also carries the user's settings. */
  scope: 'project' | 'everything';
  madeAt: Instant;
  records: BackupRecords;
}

/** Its message completes a sentence that starts with the file's name. */
export class UnsoundBackup extends Refusal {}

export const altered = (what: string): UnsoundBackup =>
  new UnsoundBackup(`is damaged or has been altered: ${what}`);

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
