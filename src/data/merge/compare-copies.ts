import { eq, getTableName, sql } from 'drizzle-orm';

import type { BackupContents, BackupRecords } from '@/domain/backup/backup';
import { hasSeen } from '@/domain/merge/stamp';
import type { StoredPath } from '@/domain/records';
import type { Progress } from '@/lib/progress';

import type { Comparison } from './merge-state';
import { differingKeys, inspectorNameIn, projectCopyOf } from './project-copy';
import { planLabels, renameLabels, saveLabels } from '../backup/merge-labels';
import { planInspectors } from '../backup/merge-settings';
import { pathsOf } from '../backup/named-paths';
import { readBackupRecords } from '../backup/read-records';
import { insertRecords } from '../backup/restore-records';
import { getLabels } from '../queries/labels/labels';
import { inspectors, projects } from '../schema';
import { rowsOf } from '../schema/backup-tables';
import { upsertRows } from '../sql/bulk';
import { nextChange } from '../stamps/stamp-changes';
import type { Db, Store } from '../store';
import { upgradeProjects, upgradesFor } from '../upgrades/upgrades';

export interface Compared {
  comparison: Comparison;
  /** Those of the inspectors that the file adds. */
  sharedFiles: StoredPath[];
  /** Saves the labels and inspectors that the file's records name. */
  saveShared(db: Db): Promise<void>;
}

/** The upgrade steps work on tables, so an older file stands in for the project until a rollback. */
async function upgraded(
  store: Store,
  work: (db: Db) => Promise<BackupRecords>,
): Promise<BackupRecords> {
  return store.writeWithoutRefresh(async (db) => {
    await db.run(sql`PRAGMA defer_foreign_keys = ON`);
    await db.run(sql`SAVEPOINT older_backup`);
    const records = await work(db);
    await db.run(sql`ROLLBACK TO older_backup`);
    return records;
  });
}

/** Changes nothing on the device. The backup's rows are given the device's label and inspector IDs. */
export async function compareCopies(
  store: Store,
  own: BackupRecords,
  backup: BackupContents,
  keepsSwitches: boolean,
  progress: Progress,
): Promise<Compared> {
  let { records } = backup;
  const { id: projectId } = rowsOf(records, projects)[0]!;
  const inspectorName = inspectorNameIn(records);
  const [plan, profiles, labels, next] = await store.read(
    async (db) =>
      [
        await planLabels(db, backup, store.newId, keepsSwitches),
        await planInspectors(db, records, progress),
        await getLabels(db),
        await nextChange(db, projectId, store.newId),
      ] as const,
  );
  await renameLabels(records, plan, progress);
  async function saveShared(db: Db): Promise<void> {
    await saveLabels(db, plan);
    await upsertRows(db, inspectors, profiles);
  }

  const upgrades = upgradesFor('backup', backup.version);
  if (upgrades.length > 0) {
    records = await upgraded(store, async (db) => {
      await saveShared(db);
      await db.delete(projects).where(eq(projects.id, projectId));
      await insertRecords(db, records, progress);
      await upgradeProjects(db, upgrades, [projectId]);
      return readBackupRecords(db, projectId, progress);
    });
  }
  const here = await projectCopyOf(own, progress);
  const there = { ...(await projectCopyOf(records, progress)), inspectorName };
  return {
    saveShared,
    sharedFiles: pathsOf({ [getTableName(inspectors)]: profiles }),
    comparison: {
      projectId,
      here,
      there,
      differing: await differingKeys(here, there, progress),
      labels: { ...labels, statuses: plan.statuses.labels },
      // A database that was copied whole has made changes under this device's ID too.
      change: hasSeen(there.seen, next) ? { deviceId: store.newId(), count: 1 } : next,
      now: store.now(),
    },
  };
}
