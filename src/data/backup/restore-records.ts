import { sql } from 'drizzle-orm';

import type { BackupContents, BackupRecords } from '@/domain/backup/backup';
import type { Id, Project, StoredPath } from '@/domain/records';
import { originalPath } from '@/domain/records/stored-path';
import { inBatches, mapInSlices, splitProgress, uncounted, type Progress } from '@/lib/progress';

import { makeCopies, nameCopies } from './copies';
import { noteBackup } from './last-backup';
import { addLaterReports } from './later-reports';
import { planLabels, renameLabels, saveLabels } from './merge-labels';
import { fillInSettings, planInspectors } from './merge-settings';
import { recheckSubjects } from '../amendments';
import { listUnsentFiles, noteExchanged } from './exchanged-files';
import { pathsOf } from './named-paths';
import { onlyProjects } from './only-projects';
import { keepOwnSettings } from './own-settings';
import { deleteUnusedSampleInspectors } from '../commands/projects/inspectors';
import { takeNumber } from '../commands/reports/issued-numbers';
import { derivedColumns } from '../commands/statuses/recompute-statuses';
import { countChange } from '../commands/touch-project';
import { historiesIn } from '../queries/entries';
import { getLabels } from '../queries/labels/labels';
import { statusRulesOf } from '../queries/statuses/status-rules';
import { recordRestorations } from '../restorations';
import {
  entries,
  handStatuses,
  inspectors,
  projects,
  reports,
  stagesInHand,
  welds,
} from '../schema';
import { PROJECT_TABLES, rowsOf } from '../schema/backup-tables';
import { insertRows, upsertRows } from '../sql/bulk';
import { isOneOf } from '../sql/conditions';
import { existing } from '../sql/existing';
import { forgetChangedRows } from '../stamps/changed-rows';
import type { Db, Store } from '../store';
import { upgradeProjects, upgradesFor } from '../upgrades/upgrades';

/** What to do where a restored project is on the device already. */
export type Clash = 'keep both' | 'replace';

export interface RestoreChoices {
  clash: Clash;
  /** A status whose Open item switch differs from the device's is added beside it. */
  keepsSwitches: boolean;
}

export const projectsIn = (records: BackupRecords): Project[] => rowsOf(records, projects);

/** The device's own copies of the backup's projects. */
export async function listClashes(db: Db, records: BackupRecords): Promise<Project[]> {
  const ids = rowsOf(records, projects).map(({ id }) => id);
  return db.select().from(projects).where(isOneOf(projects.id, ids));
}

async function addDerivedColumns(
  db: Db,
  records: BackupRecords,
  progress: Progress,
): Promise<void> {
  const labels = await getLabels(db);
  const rules = new Map(
    rowsOf(records, projects).map((project) => [project.id, statusRulesOf(project, labels)]),
  );
  const historyOf = historiesIn(rowsOf(records, entries), rowsOf(records, handStatuses));
  await mapInSlices(rowsOf(records, welds), progress, (weld) => {
    const ownRules = existing(rules.get(weld.projectId), 'project');
    Object.assign(weld, derivedColumns(weld, historyOf(weld.id), ownRules));
  });
}

export async function insertRecords(
  db: Db,
  records: BackupRecords,
  progress: Progress,
): Promise<void> {
  await addDerivedColumns(db, records, uncounted(progress));
  const tables = splitProgress(progress, PROJECT_TABLES, (table) => rowsOf(records, table).length);
  for (const [table, step] of tables)
    await inBatches(rowsOf(records, table), step, (rows) => insertRows(db, table, rows));
}

/**
 * One transaction, never gated by a free limit. The records are checked and their files staged. They
 * are changed on the way in, so the caller cannot use them again.
 */
export function restoreRecords(
  store: Store,
  backup: BackupContents & { missingFiles: ReadonlySet<StoredPath> },
  { clash, keepsSwitches }: RestoreChoices,
  progress: Progress,
): Promise<Id[]> {
  const { records } = backup;
  const wait = uncounted(progress);
  return store.write(async (db) => {
    await db.run(sql`PRAGMA defer_foreign_keys = ON`);
    const labels = await planLabels(db, backup, store.newId, keepsSwitches);
    await saveLabels(db, labels);
    await renameLabels(records, labels, wait);
    await upsertRows(db, inspectors, await planInspectors(db, records, wait));

    const own = await listClashes(db, records);
    keepOwnSettings(records, own);
    const clashing = own.map(({ id }) => id);
    const replaced = clash === 'replace' ? clashing : [];
    const copyIds =
      clashing.length > replaced.length ? await makeCopies(store, db, records, clashing, wait) : [];
    const later = await addLaterReports(db, records, replaced);
    // The backup may be this device's own, which says nothing of what the other has.
    const unsent = await listUnsentFiles(db, replaced);
    const inHand = await db
      .select()
      .from(stagesInHand)
      .where(isOneOf(stagesInHand.projectId, replaced));
    // Deletes the welds first, so that their triggers still find the printed records.
    await db.delete(welds).where(isOneOf(welds.projectId, later.projectIds));
    await db.delete(projects).where(isOneOf(projects.id, replaced));

    await nameCopies(db, records, copyIds);
    await fillInSettings(db, records);
    await insertRecords(db, records, progress);
    await insertRows(db, stagesInHand, inHand);
    for (const report of rowsOf(records, reports)) await takeNumber(db, report);
    if (!backup.leftOut) await noteBackup(db, rowsOf(records, projects), backup.madeAt);
    const projectIds = rowsOf(records, projects).map(({ id }) => id);
    await upgradeProjects(db, upgradesFor('backup', backup.version), projectIds);
    for (const projectId of later.projectIds) {
      await recordRestorations(store, db, projectId, later.printedIds);
      await recheckSubjects(db, projectId);
      await countChange(db, projectId);
    }
    for (const projectId of projectIds) {
      const paths = pathsOf(onlyProjects(records, [projectId])).filter(
        (path) => backup.missingFiles.has(path) || !unsent.has(originalPath(path)),
      );
      await noteExchanged(
        db,
        projectId,
        paths.map((path) => [path, backup.missingFiles.has(path)] as const),
      );
    }
    await deleteUnusedSampleInspectors(db);
    await forgetChangedRows(db);
    return projectIds;
  });
}
