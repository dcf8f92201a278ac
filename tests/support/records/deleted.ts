import { getDeletedPage } from '@/data/queries/deleted/deleted-items';
import { restoreDeleted } from '@/data/restoring/restore-deleted';
import { restoreLostValue } from '@/data/restoring/restore-lost-value';
import { RestoreNeedsAgreement } from '@/domain/deleted/restoration';

import { valuesOn } from './two-devices';
import type { NodeStore } from '../store/node-store';
import { recordsIn } from '../store/store-state';

/** Of the store's newest project. */
export async function deletedItems(store: NodeStore, search = '') {
  const projectId = valuesOn(store, 'id FROM projects ORDER BY rowid').at(-1)!;
  return (await store.read((db) => getDeletedPage(db, projectId, search, 50))).items;
}

/** Restores the newest item with those words in its title. Returns what the user was asked, if anything. */
export async function restoreItem(store: NodeStore, words = '') {
  const { key, kind } = (await deletedItems(store)).find(({ title }) => title.includes(words))!;
  const [restore, before] = [
    kind === 'value' ? restoreLostValue : restoreDeleted,
    recordsIn(store.sqlite),
  ];
  try {
    await restore(store, key);
    return null;
  } catch (error) {
    if (!(error instanceof RestoreNeedsAgreement)) throw error;
    expect(recordsIn(store.sqlite)).toEqual(before);
    await restore(store, key, { isAgreed: true });
    const { statusChanges, remarks } = error.effects;
    return [...statusChanges.map(({ from, to }) => `${from} → ${to}.`), ...remarks].join(' ');
  }
}
