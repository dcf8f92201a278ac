import type { BackupRecords, BackupRow } from '@/domain/backup';
import { mapInSlices, type Pause } from '@/domain/slices';

/** Gives a text's replacement, or nothing to keep it. `field` is the name that it stands under. */
type Renaming = (text: string, field: string) => string | undefined;

/** Replaces IDs or paths wherever they stand, in the lists and objects of a column too. */
export async function renamed(
  records: BackupRecords,
  pause: Pause,
  rename: Renaming,
): Promise<BackupRecords> {
  function visit(value: unknown, field: string): unknown {
    if (typeof value === 'string') return rename(value, field) ?? value;
    if (value === null || typeof value !== 'object') return value;
    if (Array.isArray(value)) return value.map((item) => visit(item, field));
    const copy: BackupRow = { ...value };
    for (const key in copy) copy[key] = visit(copy[key], key);
    return copy;
  }
  const copies: BackupRecords = {};
  for (const [table, rows] of Object.entries(records))
    copies[table] = await mapInSlices(rows, pause, (row) => visit(row, '') as BackupRow);
  return copies;
}
