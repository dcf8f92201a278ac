// A weld's status and keys are stored with it, so that lists can page, filter and count in SQL.
import { eq } from 'drizzle-orm';

import type { Entry, HandStatus, Id, StatusSummary, Weld } from '@/domain/records';
import { weldSearchKey } from '@/domain/welds/search-key';
import { inBatches, noProgress } from '@/lib/progress';
import { endsHandStatus } from '@/domain/statuses/hand-status';
import { countsFrom } from '@/domain/statuses/past-status';
import type { WeldHistory } from '@/domain/statuses/stage-results';
import {
  awaitedStages,
  statusSummaryOf,
  type StatusRules,
  type StatusWeld,
} from '@/domain/statuses/weld-status';
import { welderKeysOf } from '@/domain/welds/weld-facts';
import { stageKey } from '@/domain/welds/stages';
import { weldIdKey, weldIdSortKey } from '@/domain/welds/weld-ids';

import { updateRows } from '../../sql/bulk';
import { touchProject } from '../touch-project';
import { listHistories } from '../../queries/entries';
import { listWeldsById } from '../../queries/welds/welds';
import { handStatuses, projects, welds } from '../../schema';
import type { Db, Store } from '../../store';
import { getStatusRules } from '../../queries/statuses/status-rules';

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

/** Welds of one project, with all that their statuses depend on. */
export interface WeldsWithHistory {
  projectId: Id;
  welds: readonly Weld[];
  historyOf(weldId: Id): WeldHistory<Entry>;
  rules: StatusRules;
}

/** Null where none of them exists. */
export async function listWeldsWithHistory(
  db: Db,
  weldIds: readonly Id[],
): Promise<WeldsWithHistory | null> {
  const [rows, historyOf] = await Promise.all([
    listWeldsById(db, weldIds),
    listHistories(db, weldIds),
  ]);
  const projectId = rows[0]?.projectId;
  if (!projectId) return null;
  return { projectId, welds: rows, historyOf, rules: await getStatusRules(db, projectId) };
}

/** Gives the hand-set statuses that it ended, which only an Undo may bring back. */
export async function saveStatuses(db: Db, read: WeldsWithHistory): Promise<Id[]> {
  const ended: Pick<HandStatus, 'id' | 'hasEnded' | 'endedOn'>[] = [];
  const derived = read.welds.map((weld) => {
    const history = read.historyOf(weld.id);
    for (const hand of history.byHand.filter(({ hasEnded }) => !hasEnded)) {
      const ending = history.entries.find((entry) => endsHandStatus(entry, hand, history.entries));
      if (ending) ended.push({ id: hand.id, hasEnded: true, endedOn: countsFrom(ending) });
    }
    return { id: weld.id, ...derivedColumns(weld, history, read.rules) };
  });
  await updateRows(db, handStatuses, ended);
  await updateRows(db, welds, derived);
  return ended.map(({ id }) => id);
}

/** Ends every command that changes a project's welds or their history. Gives what `saveStatuses` does. */
export async function recomputeStatuses(
  store: Store,
  db: Db,
  weldIds: readonly Id[],
): Promise<Id[]> {
  const read = await listWeldsWithHistory(db, weldIds);
  if (!read) return [];
  await touchProject(db, read.projectId, store.now());
  return saveStatuses(db, read);
}

/** After a change to the rules, for welds of one project. It does not count as a change to it. */
export function recomputeWelds(db: Db, weldIds: readonly Id[]): Promise<void> {
  return inBatches(weldIds, noProgress, async (ids) => {
    const read = await listWeldsWithHistory(db, ids);
    if (read) await saveStatuses(db, read);
  });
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
