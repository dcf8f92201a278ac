import type { Entry, Id, Project, Weld } from '@/domain/records';
import { examinationsOf, resultStatusesOf } from '@/domain/sampling/joints';
import type { ListedPick } from '@/domain/sampling/picks';
import { planOf, sampledMethods } from '@/domain/sampling/sampling-plan';
import { isOpenAmong } from '@/domain/statuses/open-items';
import { weldersOf } from '@/domain/welds/weld-facts';
import { weldIdKey } from '@/domain/welds/weld-ids';

import { listPicks } from './picks';
import { assignedRejects } from '../../schema';
import { isOneOf } from '../../sql/conditions';
import type { Db } from '../../store';

/** A weld's reject by a method that is sampled. */
export interface SampledReject {
  method: string;
  /** Null unless it is a first-time reject. */
  entryId: Id | null;
  welders: string[];
  assignedTo: string | null;
}

export interface WeldSampling {
  /** Its own, and those of its tracers. */
  picks: ListedPick[];
  rejects: SampledReject[];
}

export async function listSampledRejects(
  db: Db,
  project: Project,
  weld: Pick<Weld, 'welders'> & { entries: readonly Entry[] },
  openStatusIds: readonly Id[],
): Promise<SampledReject[]> {
  const plan = planOf(project);
  const statuses = resultStatusesOf(plan, openStatusIds);
  const isReject = isOpenAmong(statuses.rejectStatusIds);
  const rejectIds = weld.entries.filter(isReject).map(({ id }) => id);
  if (rejectIds.length === 0) return [];
  const assigned = await db
    .select()
    .from(assignedRejects)
    .where(isOneOf(assignedRejects.id, rejectIds));
  return sampledMethods(plan).flatMap((method) => {
    const { results, firstReject } = examinationsOf(weld.entries, method, statuses);
    if (!results.some(isReject)) return [];
    const stamps = weldersOf(firstReject?.welders.length ? firstReject : weld, []);
    const byKey = new Map(stamps.map((stamp) => [weldIdKey(stamp), stamp]));
    const given = assigned.find(({ id }) => id === firstReject?.id)?.welder ?? '';
    return {
      method,
      entryId: firstReject?.id ?? null,
      welders: [...byKey.values()],
      assignedTo: byKey.get(weldIdKey(given)) ?? null,
    };
  });
}

/** It reads nothing for a project that never had sampling. */
export async function getWeldSampling(
  db: Db,
  project: Project,
  weld: Weld & { entries: readonly Entry[] },
  openStatusIds: readonly Id[],
): Promise<WeldSampling | null> {
  if (!project.sampling) return null;
  const [picks, rejects] = await Promise.all([
    listPicks(db, project.id, weld.id),
    listSampledRejects(db, project, weld, openStatusIds),
  ]);
  return { picks, rejects };
}
