import type { BackupRecords, BackupRow } from '@/domain/backup/backup';
import type { Id } from '@/domain/records';
import { mapInSlices, type Progress } from '@/lib/progress';

/** Returns a text's replacement, or nothing to keep it. `field` is the text's column or key. */
type Renaming = (text: string, field: string) => string | undefined;

/**
 * Replaces IDs or paths wherever they stand, in the lists and objects of a column too. In place, since
 * a phone has no room for a second copy of a large job.
 */
export async function rename(
  records: BackupRecords,
  progress: Progress,
  replacementOf: Renaming,
): Promise<void> {
  function visit(holder: BackupRow, listField?: string): void {
    for (const key in holder) {
      const value = holder[key];
      const field = listField ?? key;
      if (typeof value === 'string') holder[key] = replacementOf(value, field) ?? value;
      else if (value && typeof value === 'object')
        visit(value as BackupRow, Array.isArray(value) ? field : undefined);
    }
  }
  for (const rows of Object.values(records)) await mapInSlices(rows, progress, (row) => visit(row));
}

/** For IDs that mean something only under one field's name: `hold` is a status and a disposition. */
export async function renameIds(
  records: BackupRecords,
  progress: Progress,
  idsByField: Record<string, ReadonlyMap<Id, Id>>,
): Promise<void> {
  const fields = new Map(Object.entries(idsByField));
  if ([...fields.values()].some((ids) => [...ids].some(([theirs, own]) => theirs !== own)))
    await rename(records, progress, (id, field) => fields.get(field)?.get(id));
}
