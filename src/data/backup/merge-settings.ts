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

/** Gives the records the device's ID for each person. Returns the profiles to add or fill in. */
export async function planInspectors(
  db: Db,
  records: BackupRecords,
  progress: Progress,
): Promise<(typeof inspectors.$inferSelect)[]> {
  const profiles: (typeof inspectors.$inferSelect)[] = [];
  const own = await db.select().from(inspectors).orderBy(inspectors.isArchived);
  const ids = new Map<Id, Id>();
  for (const theirs of rowsOf(records, inspectors)) {
    if (own.some(({ id }) => id === theirs.id)) continue;
    const same = own.find((each) => isSamePerson(each, theirs));
    if (!same) {
      profiles.push(theirs);
      continue;
    }
    ids.set(theirs.id, same.id);
    same.certExpiry ??= theirs.certExpiry;
    same.company ??= theirs.company;
    same.signaturePath ??= theirs.signaturePath;
    same.sealPath ??= theirs.sealPath;
    profiles.push(same);
  }
  await renameIds(records, progress, { inspectorId: ids });
  return profiles;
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
