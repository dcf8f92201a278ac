// The device's own profiles and settings stay as they are; a backup only fills in what is not there.
import { and, eq, isNull } from 'drizzle-orm';

import type { BackupRecords } from '@/domain/backup/backup';
import { nameKey } from '@/domain/labels/labels';
import type { Id, Inspector } from '@/domain/records';
import type { Progress } from '@/lib/progress';

import { branding, inspectors, pickLists, projects } from '../schema';
import type { Db } from '../store';
import { renameIds } from './rename';
import { rowsOf, SETTINGS_TABLES } from '../schema/backup-tables';

/** With no certificate to tell two people of one name apart, the company must agree too. */
function isSamePerson(a: Inspector, b: Inspector): boolean {
  const agree = (field: 'name' | 'certNumber' | 'company'): boolean =>
    nameKey(a[field] ?? '') === nameKey(b[field] ?? '');
  return (
    a.isSample === b.isSample &&
    agree('name') &&
    agree('certNumber') &&
    (a.certNumber !== null || agree('company'))
  );
}

/** Merges profiles of the same person, and gives the records the ID that the device has. */
export async function mergeInspectors(
  db: Db,
  records: BackupRecords,
  progress: Progress,
): Promise<void> {
  const own = await db.select().from(inspectors).orderBy(inspectors.isArchived);
  const ids = new Map<Id, Id>();
  for (const theirs of rowsOf(records, inspectors)) {
    if (own.some(({ id }) => id === theirs.id)) continue;
    const same = own.find((each) => isSamePerson(each, theirs));
    if (!same) {
      await db.insert(inspectors).values(theirs);
      continue;
    }
    ids.set(theirs.id, same.id);
    same.certExpiry ??= theirs.certExpiry;
    same.company ??= theirs.company;
    same.signaturePath ??= theirs.signaturePath;
    same.sealPath ??= theirs.sealPath;
    await db.update(inspectors).set(same).where(eq(inspectors.id, same.id));
  }
  await renameIds(records, progress, { inspectorId: ids });
}

/** Call it while the device holds only the projects that the restore leaves alone. */
export async function fillInSettings(db: Db, records: BackupRecords): Promise<void> {
  const hasOtherProjects = (await db.$count(projects)) > 0;
  for (const table of SETTINGS_TABLES) {
    for (const row of rowsOf(records, table)) {
      // Keeps the device's list of methods, since it orders the stages of other projects' welds.
      if (table === pickLists && row.name === 'method' && hasOtherProjects) continue;
      await db.insert(table).values(row).onConflictDoNothing();
    }
  }
  const isUnset = and(
    isNull(branding.logoPath),
    isNull(branding.companyName),
    isNull(branding.footerText),
  );
  for (const row of rowsOf(records, branding))
    await db
      .update(branding)
      .set(row)
      .where(and(eq(branding.id, row.id), isUnset));
}
