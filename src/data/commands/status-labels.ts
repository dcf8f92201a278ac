import { eq } from 'drizzle-orm';

import { Refusal } from '@/domain/failures';
import { validate } from '@/domain/inputs/fields';
import { statusLabelInput, type StatusLabelInput } from '@/domain/inputs/label-input';
import { moved, requireUniqueName, type Step } from '@/domain/labels';
import type { Id } from '@/domain/records';
import { PENDING } from '@/domain/statuses/fixed-statuses';

import { existing } from '../existing';
import { whyStatusStays } from '../queries/label-uses';
import { getStatusLabel, listStatusLabels } from '../queries/labels';
import { statusLabels } from '../schema';
import { recomputeEveryProject } from '../statuses/recompute-statuses';
import type { Store } from '../store';
import { placeAfter, saveOrder } from './sort-order';

export async function createStatusLabel(store: Store, input: StatusLabelInput): Promise<Id> {
  const fields = validate(statusLabelInput, input);
  return store.write(async (db) => {
    const labels = await listStatusLabels(db);
    requireUniqueName(labels, fields.name);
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
    requireUniqueName(await listStatusLabels(db), fields.name, id);
    await db.update(statusLabels).set(fields).where(eq(statusLabels.id, id));
    if (fields.isOpenItem !== isOpenItem) await recomputeEveryProject(db);
  });
}

/** Pending stays first. The order decides between two open items on one weld. */
export function moveStatusLabel(store: Store, id: Id, step: Step): Promise<void> {
  return store.write(async (db) => {
    const movable = (await listStatusLabels(db)).map((l) => l.id).filter((l) => l !== PENDING);
    await saveOrder(db, statusLabels, [PENDING, ...moved(movable, id, step)]);
    await recomputeEveryProject(db);
  });
}

export function deleteStatusLabel(store: Store, id: Id): Promise<void> {
  return store.write(async (db) => {
    const reason = await whyStatusStays(db, id);
    if (reason) throw new Refusal(reason);
    await db.delete(statusLabels).where(eq(statusLabels.id, id));
  });
}
