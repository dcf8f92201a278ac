import { eq } from 'drizzle-orm';

import { validate } from '@/domain/forms/fields';
import { dispositionInput, type DispositionInput } from '@/domain/labels/label-input';
import { moved, requireUniqueName, type Step } from '@/domain/labels/labels';
import type { Id } from '@/domain/records';
import { Refusal } from '@/lib/failures';

import { whyDispositionCannotBeDeleted } from '../../queries/labels/label-uses';
import { getDisposition, getStatusLabel, listDispositions } from '../../queries/labels/labels';
import { dispositions } from '../../schema';
import { existing } from '../../sql/existing';
import type { Db, Store } from '../../store';
import { placeAfter, saveOrder } from '../sort-order';

async function requireStatus(db: Db, statusId: Id | null): Promise<void> {
  if (statusId) existing(await getStatusLabel(db, statusId), 'status');
}

export async function createDisposition(store: Store, input: DispositionInput): Promise<Id> {
  const fields = validate(dispositionInput, input);
  return store.write(async (db) => {
    const all = await listDispositions(db);
    requireUniqueName(all, fields.name);
    await requireStatus(db, fields.statusId);
    const id = store.newId();
    await db.insert(dispositions).values({ ...fields, id, sortOrder: placeAfter(all) });
    return id;
  });
}

/** Saved entries keep the name and link that they copied, so no weld changes status. */
export async function updateDisposition(
  store: Store,
  id: Id,
  input: DispositionInput,
): Promise<void> {
  const fields = validate(dispositionInput, input);
  await store.write(async (db) => {
    existing(await getDisposition(db, id), 'disposition');
    requireUniqueName(await listDispositions(db), fields.name, id);
    await requireStatus(db, fields.statusId);
    await db.update(dispositions).set(fields).where(eq(dispositions.id, id));
  });
}

export function moveDisposition(store: Store, id: Id, step: Step): Promise<void> {
  return store.write(async (db) => {
    const ids = (await listDispositions(db)).map((disposition) => disposition.id);
    await saveOrder(db, dispositions, moved(ids, id, step));
  });
}

export function deleteDisposition(store: Store, id: Id): Promise<void> {
  return store.write(async (db) => {
    const reason = await whyDispositionCannotBeDeleted(db, id);
    if (reason) throw new Refusal(reason);
    await db.delete(dispositions).where(eq(dispositions.id, id));
  });
}
