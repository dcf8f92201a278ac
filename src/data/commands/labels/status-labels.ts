import { eq } from 'drizzle-orm';

import { validate } from '@/domain/forms/fields';
import { statusLabelInput, type StatusLabelInput } from '@/domain/labels/label-input';
import { movedStatuses, requireFreeStatusName, type Step } from '@/domain/labels/labels';
import type { Id } from '@/domain/records';
import { PENDING } from '@/domain/statuses/fixed-statuses';
import { Refusal } from '@/lib/failures';

import { whyStatusCannotBeDeleted } from '../../queries/labels/label-uses';
import { getStatusLabel, listStatusLabels } from '../../queries/labels/labels';
import { listWeldsThatUse } from '../../queries/statuses/status-previews';
import { statusLabels } from '../../schema';
import { existing } from '../../sql/existing';
import type { Db, Store } from '../../store';
import { placeAfter, saveOrder } from '../sort-order';
import { recomputeWelds } from '../statuses/recompute-statuses';

async function recomputeUsesOf(db: Db, id: Id): Promise<void> {
  for (const weldIds of (await listWeldsThatUse(db, id)).values())
    await recomputeWelds(db, weldIds);
}

export async function createStatusLabel(store: Store, input: StatusLabelInput): Promise<Id> {
  const fields = validate(statusLabelInput, input);
  return store.write(async (db) => {
    const labels = await listStatusLabels(db);
    requireFreeStatusName(labels, fields.name);
    const id = store.newId();
    await db.insert(statusLabels).values({ ...fields, id, sortOrder: placeAfter(labels) });
    return id;
  });
}

/** Saved entries keep the name that they copied. */
export async function updateStatusLabel(
  store: Store,
  id: Id,
  input: StatusLabelInput,
): Promise<void> {
  const fields = validate(statusLabelInput, input);
  await store.write(async (db) => {
    const { name, mark, isOpenItem } = existing(await getStatusLabel(db, id), 'status');
    if (id === PENDING && (fields.isHidden || fields.isOpenItem || fields.mark !== mark)) {
      throw new Refusal(`“${name}” can only be renamed and recoloured.`);
    }
    requireFreeStatusName(await listStatusLabels(db), fields.name, id);
    await db.update(statusLabels).set(fields).where(eq(statusLabels.id, id));
    if (fields.isOpenItem !== isOpenItem) await recomputeUsesOf(db, id);
  });
}

/** The order decides between two open items on one weld. */
export function moveStatusLabel(store: Store, id: Id, step: Step): Promise<void> {
  return store.write(async (db) => {
    const labels = movedStatuses(await listStatusLabels(db), id, step);
    await saveOrder(
      db,
      statusLabels,
      labels.map((label) => label.id),
    );
    await recomputeUsesOf(db, id);
  });
}

export function deleteStatusLabel(store: Store, id: Id): Promise<void> {
  return store.write(async (db) => {
    const reason = await whyStatusCannotBeDeleted(db, id);
    if (reason) throw new Refusal(reason);
    await db.delete(statusLabels).where(eq(statusLabels.id, id));
  });
}
