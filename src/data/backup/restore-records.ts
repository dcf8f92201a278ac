import { and, eq, getTableName, isNull, sql } from 'drizzle-orm';

import type { BackupContents, BackupRecords } from '@/domain/backup';
import type { Id, Project } from '@/domain/records';
import { MAX_PROJECT_NAME_LENGTH } from '@/domain/size-limits';
import { during, inBatches, mapInSlices, meter, type Pause } from '@/domain/slices';

import { insertRows } from '../bulk';
import { shareSeries, takeNumber } from '../commands/issued-numbers';
import { derivedColumns } from '../statuses/recompute-statuses';
import { countChange } from '../commands/touch-project';
import { isOneOf } from '../conditions';
import { existing } from '../existing';
import { historiesIn } from '../queries/entries';
import { getLabels } from '../queries/labels';
import {
  amendments,
  branding,
  drawings,
  entries,
  handStatuses,
  inspectors,
  projects,
  reports,
  welds,
} from '../schema';
import { statusRulesOf } from '../statuses/status-rules';
import type { Db, Store } from '../store';
import { upgradeProjects, upgradesFor } from '../upgrades/upgrades';
import { noteBackup } from './last-backup';
import { withLaterReports } from './later-reports';
import { mergeLabels } from './merge-labels';
import { renamed } from './rename';
import { PROJECT_TABLES, rowsOf, rowsOfProjects, SETTINGS_TABLES } from './tables';

const COPY = ' (restored)';

/** What to do where a restored project is on the device already. */
export type Clash = 'keep both' | 'replace';

/** The device's own copies of the backup's projects. */
export async function listClashes(db: Db, records: BackupRecords): Promise<Project[]> {
  const ids = rowsOf(records, projects).map(({ id }) => id);
  return db.select().from(projects).where(isOneOf(projects.id, ids));
}

async function withDerivedColumns(
  db: Db,
  records: BackupRecords,
  pause: Pause,
): Promise<BackupRecords> {
  const labels = await getLabels(db);
  const rules = new Map(
    rowsOf(records, projects).map((project) => [project.id, statusRulesOf(project, labels)]),
  );
  const historyOf = historiesIn(rowsOf(records, entries), rowsOf(records, handStatuses));
  const derived = await mapInSlices(rowsOf(records, welds), pause, (weld) => ({
    ...weld,
    ...derivedColumns(weld, historyOf(weld.id), existing(rules.get(weld.projectId), 'project')),
  }));
  return { ...records, [getTableName(welds)]: derived };
}

/**
 * New IDs throughout the clashing projects, so that a copy shares no record with the project on the
 * device. The others keep theirs, by which the next restore knows them.
 */
async function asCopies(
  store: Store,
  db: Db,
  records: BackupRecords,
  clashing: readonly Id[],
  pause: Pause,
): Promise<BackupRecords> {
  const ids = [
    ...PROJECT_TABLES.flatMap((table) => rowsOfProjects(records, table, clashing)).map(
      ({ id }) => id,
    ),
    ...rowsOfProjects(records, drawings, clashing).map(({ revisionId }) => revisionId),
    // The device may still have a weld that is deleted in the backup.
    ...rowsOfProjects(records, amendments, clashing).map(({ weldId }) => weldId),
  ];
  const newIds = new Map(await mapInSlices(ids, pause, (id) => [id, store.newId()] as const));
  const copies = await renamed(records, pause, (text) => newIds.get(text));
  const copyIds = new Set(clashing.map((id) => newIds.get(id)));
  for (const project of rowsOf(copies, projects)) {
    if (copyIds.has(project.id))
      project.name = project.name.slice(0, MAX_PROJECT_NAME_LENGTH - COPY.length) + COPY;
  }
  for (const id of clashing) await shareSeries(db, id, newIds.get(id) ?? id);
  return copies;
}

/** The device's own settings and profiles stay as they are; a backup only fills in what is not there. */
async function fillInSettings(db: Db, records: BackupRecords): Promise<void> {
  for (const table of [inspectors, ...SETTINGS_TABLES]) {
    for (const row of rowsOf(records, table))
      await db.insert(table).values(row).onConflictDoNothing();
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

/** One transaction, never gated by a free limit. The records are checked and their files staged. */
export function restoreRecords(
  store: Store,
  backup: BackupContents,
  clash: Clash,
  pause: Pause,
): Promise<Id[]> {
  return store.write(async (db) => {
    await db.run(sql`PRAGMA defer_foreign_keys = ON`);
    const clashing = (await listClashes(db, backup.records)).map(({ id }) => id);
    const merged = await mergeLabels(store, db, backup, during(pause, 0, 0.1));
    let records = await withDerivedColumns(db, merged, during(pause, 0.1, 0.3));
    let ahead = new Set<Id>();
    if (clash === 'replace') {
      ({ records, ahead } = await withLaterReports(db, records, clashing));
      // The welds first, so that their triggers still find what was printed of them.
      await db.delete(welds).where(isOneOf(welds.projectId, [...ahead]));
      await db.delete(projects).where(isOneOf(projects.id, clashing));
    } else if (clashing.length > 0) {
      records = await asCopies(store, db, records, clashing, during(pause, 0.3, 0.3));
    }

    await fillInSettings(db, records);
    const advance = meter(PROJECT_TABLES.length, during(pause, 0.3, 1));
    for (const table of PROJECT_TABLES) {
      await inBatches(
        rowsOf(records, table),
        () => advance(0),
        (rows) => insertRows(db, table, rows),
      );
      await advance(1);
    }
    for (const { projectId, number } of rowsOf(records, reports))
      await takeNumber(db, projectId, number);
    await noteBackup(db, rowsOf(records, projects), backup.madeAt);
    for (const projectId of ahead) await countChange(db, projectId);
    const projectIds = rowsOf(records, projects).map(({ id }) => id);
    await upgradeProjects(db, upgradesFor('backup', backup.version), projectIds);
    return projectIds;
  });
}
