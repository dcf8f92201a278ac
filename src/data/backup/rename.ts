import type { BackupRecords } from '@/domain/backup';

/** Gives a text's replacement, or nothing to keep it. `field` is the name that it stands under. */
type Renaming = (text: string, field: string) => string | undefined;

/** Replaces IDs or paths wherever they stand, in the lists and objects of a column too. */
export function renamed(records: BackupRecords, rename: Renaming): BackupRecords {
  function visit(value: unknown, field: string): unknown {
    if (typeof value === 'string') return rename(value, field) ?? value;
    if (Array.isArray(value)) return value.map((item) => visit(item, field));
    if (value === null || typeof value !== 'object') return value;
    return Object.fromEntries(Object.entries(value).map(([key, item]) => [key, visit(item, key)]));
  }
  return visit(records, '') as BackupRecords;
}
