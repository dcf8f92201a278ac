import { validate } from '@/domain/forms/fields';
import { pinColumns } from '@/domain/pins/pin-arrangement';
import type { ProposedPin } from '@/domain/proposals/proposal';
import { isToPlace } from '@/domain/proposals/proposals';
import type { Drawing, Id, Weld } from '@/domain/records';
import { NO_FACTS } from '@/domain/welds/weld-facts';
import { weldIdKey } from '@/domain/welds/weld-ids';
import { pinInput, weldIdInput } from '@/domain/welds/weld-input';
import { Refusal } from '@/lib/failures';

import { checkIdentities, insertWelds, NO_PIN } from './new-welds';
import { getDrawing } from '../../queries/drawings/drawings';
import { requireWelds } from '../../queries/welds/welds';
import { listWeldsWithHistory } from '../../queries/welds/welds-with-history';
import { welds } from '../../schema';
import { updateRows } from '../../sql/bulk';
import { isOneOf } from '../../sql/conditions';
import { existing } from '../../sql/existing';
import type { Db, Store, Undo } from '../../store';
import { recomputeStatuses } from '../statuses/recompute-statuses';
import { touchProject } from '../touch-project';

const OUTDATED = 'This drawing or its welds have changed since the search. Find its welds again.';

/** Undo has no confirmation, so it never deletes a weld that has been inspected. */
async function deleteUninspected(db: Db, ids: Id[]): Promise<void> {
  const added = await listWeldsWithHistory(db, ids);
  const inspected = added.find(({ entries, byHand }) => entries.length + byHand.length > 0);
  if (inspected)
    throw new Refusal(`Weld ${inspected.code} has a history now, so nothing is undone.`);
  await db.delete(welds).where(isOneOf(welds.id, ids));
}

/** Places the logged welds and adds the new ones: all of them, or none. No pin is ever moved. */
export async function saveProposals(
  store: Store,
  { id: drawingId, imagePath }: Pick<Drawing, 'id' | 'imagePath'>,
  proposed: readonly ProposedPin[],
): Promise<Undo> {
  const pins = proposed.map(({ weldId, code, place }) => ({
    weldId,
    code: validate(weldIdInput, code),
    columns: { drawingId, ...pinColumns({ pin: validate(pinInput, place), balloon: null }) },
  }));
  const placing = pins.flatMap(({ weldId, columns }) => (weldId ? { id: weldId, ...columns } : []));
  const adding = pins.flatMap(({ weldId, code, columns }) =>
    weldId ? [] : { ...NO_FACTS, code, ...columns },
  );
  const placedIds = placing.map(({ id }) => id);
  const shownKeys = new Map(pins.map(({ weldId, code }) => [weldId, weldIdKey(code)]));
  const isAsShown = (weld: Weld): boolean =>
    isToPlace(weld) &&
    (weld.drawingId ?? drawingId) === drawingId &&
    shownKeys.get(weld.id) === weldIdKey(weld.code);

  return store.write(async (db) => {
    const { projectId, ...sheet } = existing(await getDrawing(db, drawingId), 'drawing');
    const logged = await requireWelds(db, placedIds);
    if (sheet.imagePath !== imagePath || !logged.every(isAsShown)) throw new Refusal(OUTDATED);
    await checkIdentities(
      db,
      projectId,
      logged.map((weld) => ({ ...weld, drawingId })),
    );
    await updateRows(db, welds, placing);
    await recomputeStatuses(store, db, placedIds);
    const addedIds = await insertWelds(store, db, projectId, adding);
    const unplaced = logged.map((weld) => ({ id: weld.id, drawingId: weld.drawingId, ...NO_PIN }));
    return () =>
      store.write(
        async (later) => {
          await deleteUninspected(later, addedIds);
          await updateRows(later, welds, unplaced);
          await recomputeStatuses(store, later, placedIds);
          await touchProject(later, projectId, store.now());
        },
        { usesReserve: true },
      );
  });
}
