import type { Entry, HandStatus, Id, Standing, Weld, WeldFacts } from '@/domain/records';
import { standingOf } from '@/domain/standing';
import { handStatusHasEnded } from '@/domain/status';
import { searchKeyOf, welderKeysOf } from '@/domain/weld-facts';
import { weldIdKey, weldIdSortKey } from '@/domain/weld-ids';

import { updateRows } from '../bulk';
import { listHistories, type History } from '../queries/entries';
import { listWeldsById } from '../queries/welds';
import { handStatuses, welds } from '../schema';
import type { Db, Store } from '../store';
import { touchProject } from './touch-project';

interface Derived extends Standing {
  codeKey: string;
  sortKey: string;
  searchKey: string;
  welderKeys: string[];
}

/** The columns that follow from a weld and its history, kept so that lists need not work them out. */
export function derivedColumns(
  weld: WeldFacts & Pick<Weld, 'code' | 'cutOutOn'>,
  entries: readonly Entry[] = [],
  byHand: readonly HandStatus[] = [],
): Derived {
  return {
    ...standingOf(weld, entries, byHand),
    codeKey: weldIdKey(weld.code),
    sortKey: weldIdSortKey(weld.code),
    searchKey: searchKeyOf(weld, entries),
    welderKeys: welderKeysOf(weld, entries),
  };
}

/**
 * Ends every command that changes welds or their history. Gives the hand-set statuses that it
 * ended, which only an Undo may bring back.
 */
export async function settleWelds(store: Store, db: Db, weldIds: readonly Id[]): Promise<Id[]> {
  const [rows, historyOf] = await Promise.all([
    listWeldsById(db, weldIds),
    listHistories(db, weldIds),
  ]);
  return settleAsRead(store, db, rows, historyOf);
}

/** For a command that has these welds and their histories at hand, as they now are. */
export async function settleAsRead(
  store: Store,
  db: Db,
  rows: readonly Weld[],
  historyOf: (weldId: Id) => History<Entry>,
): Promise<Id[]> {
  const ended: Id[] = [];
  const derived = rows.map((weld) => {
    const { entries, byHand } = historyOf(weld.id);
    for (const hand of byHand)
      if (!hand.hasEnded && handStatusHasEnded(hand, entries)) ended.push(hand.id);
    return { id: weld.id, ...derivedColumns(weld, entries, byHand) };
  });
  await updateRows(
    db,
    handStatuses,
    ended.map((id) => ({ id, hasEnded: true })),
  );
  await updateRows(db, welds, derived);
  for (const projectId of new Set(rows.map((weld) => weld.projectId)))
    await touchProject(db, projectId, store.now());
  return ended;
}
