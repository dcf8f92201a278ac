// A weld's status and keys are stored with it, so that lists can page, filter and count in SQL.
import { eq } from 'drizzle-orm';

import type { Entry, HandStatus, Id, StatusSummary, Weld } from '@/domain/records';
import { endsHandStatus } from '@/domain/statuses/hand-status';
import { countsFrom } from '@/domain/statuses/past-status';
import type { WeldHistory } from '@/domain/statuses/stage-results';
import {
  awaitedStages,
  statusSummaryOf,
  type StatusRules,
  type StatusWeld,
} from '@/domain/statuses/weld-status';
import { weldSearchKey } from '@/domain/welds/search-key';
import { stageKey } from '@/domain/welds/stages';
import { welderKeysOf } from '@/domain/welds/weld-facts';
import { weldIdKey, weldIdSortKey } from '@/domain/welds/weld-ids';
import { inBatches, noProgress } from '@/lib/progress';

import { getStatusRules } from '../../queries/statuses/status-rules';
import type { WeldsAndRules } from '../../queries/statuses/welds-and-rules';
import { listWeldsWithHistory, type WeldWithHistory } from '../../queries/welds/welds-with-history';
import { handStatuses, projects, welds } from '../../schema';
import { updateRows } from '../../sql/bulk';
import type { Db, Store } from '../../store';
import { touchProject } from '../touch-project';

interface DerivedColumns extends StatusSummary {
  awaited: string[];
  codeKey: string;
  sortKey: string;
  searchKey: string;
  welderKeys: string[];
}

/** The columns that follow from a weld, its history and the user's settings. */
export function derivedColumns(
  weld: StatusWeld & Pick<Weld, 'code'>,
  history: WeldHistory<Entry>,
  rules: StatusRules,
): DerivedColumns {
  const summary = statusSummaryOf(weld, history, rules);
  return {
    ...summary,
    awaited: awaitedStages(summary).map(stageKey),
    codeKey: weldIdKey(weld.code),
    sortKey: weldIdSortKey(weld.code),
    searchKey: weldSearchKey(weld, history.entries),
    welderKeys: welderKeysOf(weld, history.entries),
  };
}

/** Stores the recomputed statuses. Returns the IDs of hand-set statuses that it ended, for Undo. */
export async function saveStatuses(db: Db, read: WeldsAndRules): Promise<Id[]> {
  const ended: Pick<HandStatus, 'id' | 'hasEnded' | 'endedOn'>[] = [];
  const derived = read.welds.map((weld) => {
    for (const handStatus of weld.byHand.filter(({ hasEnded }) => !hasEnded)) {
      const ending = weld.entries.find((entry) => endsHandStatus(entry, handStatus, weld.entries));
      if (ending) ended.push({ id: handStatus.id, hasEnded: true, endedOn: countsFrom(ending) });
    }
    return { id: weld.id, ...derivedColumns(weld, weld, read.rules) };
  });
  await updateRows(db, handStatuses, ended);
  await updateRows(db, welds, derived);
  return ended.map(({ id }) => id);
}

async function saveUnderPresentRules(db: Db, found: WeldWithHistory[]): Promise<Id[]> {
  if (!found[0]) return [];
  return saveStatuses(db, { welds: found, rules: await getStatusRules(db, found[0].projectId) });
}

/**
 * Call this at the end of every command that changes welds or their history. Returns as
 * `saveStatuses`.
 */
export async function recomputeStatuses(
  store: Store,
  db: Db,
  weldIds: readonly Id[],
): Promise<Id[]> {
  const found = await listWeldsWithHistory(db, weldIds);
  if (found[0]) await touchProject(db, found[0].projectId, store.now());
  return saveUnderPresentRules(db, found);
}

/** Recomputes welds of one project after a change to the rules, without marking it as modified. */
export function recomputeWelds(db: Db, weldIds: readonly Id[]): Promise<void> {
  return inBatches(weldIds, noProgress, async (ids) =>
    saveUnderPresentRules(db, await listWeldsWithHistory(db, ids)),
  );
}

export async function recomputeProject(db: Db, projectId: Id): Promise<void> {
  const all = await db.select({ id: welds.id }).from(welds).where(eq(welds.projectId, projectId));
  await recomputeWelds(
    db,
    all.map(({ id }) => id),
  );
}

export async function recomputeEveryProject(db: Db): Promise<void> {
  for (const { id } of await db.select({ id: projects.id }).from(projects))
    await recomputeProject(db, id);
}
