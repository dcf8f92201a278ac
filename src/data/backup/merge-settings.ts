// The device's own profiles and settings stay as they are; a backup only fills in what is not there.
import { and, eq, isNull } from 'drizzle-orm';

import type { BackupRecords } from '@/domain/backup/backup';
import { isSamePerson } from '@/domain/inspectors/same-person';
import type { Id } from '@/domain/records';
import type { Progress } from '@/lib/progress';

import { branding, inspectors, pickLists, projects } from '../schema';
import type { Db } from '../store';
import { renameIds } from './rename';
import { rowsOf, SETTINGS_TABLES } from '../schema/backup-tables';

/** Gives the records the device's ID for each person. Returns the profiles to add or fill in. */
export async function planInspectors(
  db: Db,
  records: BackupRecords,
  progress: Progress,
): Promise<(typeof inspectors.$inferSelect)[]> {
  const profiles: (typeof inspectors.$inferSelect)[] = [];
  const own = await db
    .select()
    .from(inspectors)
    .orderBy(inspectors.isFromFile, inspectors.isArchived);
  const ids = new Map<Id, Id>();
  for (const theirs of rowsOf(records, inspectors)) {
    if (own.some(({ id }) => id === theirs.id)) continue;
    const same = own.find((each) => isSamePerson(each, theirs));
    const heldSignaturePath = theirs.signaturePath ?? theirs.heldSignaturePath;
    const heldSealPath = theirs.sealPath ?? theirs.heldSealPath;
    if (!same) {
      const held = { signaturePath: null, sealPath: null, heldSignaturePath, heldSealPath };
      profiles.push({ ...theirs, ...held, isFromFile: true });
      continue;
    }
    ids.set(theirs.id, same.id);
    same.certExpiry ??= theirs.certExpiry;
    same.company ??= theirs.company;
    if (!same.signaturePath) same.heldSignaturePath ??= heldSignaturePath;
    if (!same.sealPath) same.heldSealPath ??= heldSealPath;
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
