// The part of an upgrade that takes code. One list serves an older database and an older backup.
import type { Id } from '@/domain/records';

import { recomputeProject } from '../commands/statuses/recompute-statuses';
import type { Db } from '../store';
import { fromVersion1 } from './from-version-1';
import type { Upgrade } from './upgrade';

/** Oldest first. */
const UPGRADES: Upgrade[] = [fromVersion1];

export const upgradesFor = (kind: keyof Upgrade['from'], version: number): Upgrade[] =>
  UPGRADES.filter(({ from }) => version <= from[kind]);

/** Ends by recomputing every weld's status and keys by the current rules. */
export async function upgradeProjects(
  db: Db,
  upgrades: readonly Upgrade[],
  projectIds: readonly Id[],
): Promise<void> {
  if (upgrades.length === 0) return;
  for (const projectId of projectIds) {
    for (const upgrade of upgrades) await upgrade.project(db, projectId);
    await recomputeProject(db, projectId);
  }
}
