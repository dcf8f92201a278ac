// Who is inspecting, and under which prefix, belongs to the device. No file changes it.
import { eq } from 'drizzle-orm';

import type { BackupRecords } from '@/domain/backup/backup';
import type { Project } from '@/domain/records';
import { prefixesBesides, prefixOf } from '@/domain/reports/number-prefix';

import { projects } from '../schema';
import { rowsOf } from '../schema/backup-tables';
import type { Db } from '../store';

const otherPrefixesOf = (own: Project, theirs: Project): string[] =>
  prefixesBesides(own.numberPrefix, [
    ...own.otherPrefixes,
    ...theirs.otherPrefixes,
    theirs.numberPrefix,
    prefixOf(theirs),
  ]);

/** A backup's project takes them from the device's own copy. With none, it asks. */
export function keepOwnSettings(records: BackupRecords, here: readonly Project[]): void {
  for (const theirs of rowsOf(records, projects)) {
    const own = here.find(({ id }) => id === theirs.id) ?? { ...theirs, asksInspector: true };
    const { inspectorId, asksInspector, numberPrefix } = own;
    const otherPrefixes = otherPrefixesOf(own, theirs);
    Object.assign(theirs, { inspectorId, asksInspector, numberPrefix, otherPrefixes });
  }
}

/** After a merge, so that a device which gets the job from this one avoids them too. */
export async function notePrefixes(db: Db, own: Project, theirs: Project): Promise<void> {
  await db
    .update(projects)
    .set({ otherPrefixes: otherPrefixesOf(own, theirs) })
    .where(eq(projects.id, own.id));
}
