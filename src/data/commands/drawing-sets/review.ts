// What the user does in a set's review list.
import { and, isNotNull } from 'drizzle-orm';

import {
  isInReview,
  sheetFormInput,
  type SheetFormInput,
} from '@/domain/drawing-sets/incoming-sheet';
import { planOf } from '@/domain/drawing-sets/review';
import { validate } from '@/domain/forms/fields';
import type { Id } from '@/domain/records';
import { Refusal } from '@/lib/failures';

import { getDrawingSet } from '../../queries/drawings/incoming-sheets';
import { requireRoomFor } from '../../queries/subscription/free-limits';
import { incomingSheets } from '../../schema';
import { updateRows } from '../../sql/bulk';
import { isOneOf } from '../../sql/conditions';
import type { Db, Store } from '../../store';

export async function deleteIncomingSheets(db: Db, ids: readonly Id[]): Promise<void> {
  await db.delete(incomingSheets).where(isOneOf(incomingSheets.id, ids));
}

/** Null leaves it to the review, which ticks what is new. */
export async function tickSheets(
  store: Store,
  ids: readonly Id[],
  isTicked: boolean | null,
): Promise<void> {
  await store.write((db) =>
    db.update(incomingSheets).set({ isTicked }).where(isOneOf(incomingSheets.id, ids)),
  );
}

export async function correctSheet(store: Store, id: Id, input: SheetFormInput): Promise<void> {
  const { title, number, sheet, revision, turns = 0 } = validate(sheetFormInput, input);
  const typed = { title, number: number ?? '', sheet: sheet ?? '', revision: revision ?? '' };
  await store.write((db) => updateRows(db, incomingSheets, [{ id, typed, turns }]));
}

/** Queues the ticked sheets and drops the rest. The free limit must hold all of them. */
export function saveSet(store: Store, projectId: Id): Promise<void> {
  return store.write(async (db) => {
    const { sheets, reviewed } = await getDrawingSet(db, projectId);
    if (sheets.some(({ state, failure }) => state === 'unread' && !failure))
      throw new Refusal('Some title blocks are still being read. Save once they are.');
    const queued = reviewed
      .filter(({ isTicked }) => isTicked)
      .map((row) => ({ id: row.sheet.id, plan: planOf(row), state: 'queued' as const }));
    const countNew = (rows: Pick<(typeof sheets)[number], 'plan'>[]): number =>
      rows.filter(({ plan }) => plan?.revisesId === null).length;
    if (countNew(queued) > 0) {
      const count = countNew(queued) + countNew(sheets.filter(({ failure }) => !failure));
      await requireRoomFor(db, { limit: 'drawings', projectId, count });
    }
    const kept = new Set(queued.map(({ id }) => id));
    await updateRows(db, incomingSheets, queued);
    await deleteIncomingSheets(
      db,
      sheets.flatMap((sheet) => (isInReview(sheet) && !kept.has(sheet.id) ? sheet.id : [])),
    );
  });
}

/** A file that was never copied keeps its failure. */
export async function retrySheets(store: Store, ids: readonly Id[]): Promise<void> {
  await store.write((db) =>
    db
      .update(incomingSheets)
      .set({ failure: null, attempts: 0 })
      .where(and(isOneOf(incomingSheets.id, ids), isNotNull(incomingSheets.sourcePath))),
  );
}

export const discardSheets = (store: Store, ids: readonly Id[]): Promise<void> =>
  store.write((db) => deleteIncomingSheets(db, ids), { usesReserve: true });
