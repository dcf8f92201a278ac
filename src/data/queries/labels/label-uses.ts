import { eq } from 'drizzle-orm';

import type { Id } from '@/domain/records';
import { PENDING } from '@/domain/statuses/fixed-statuses';

import { dispositions, entries, handStatuses, welds } from '../../schema';
import type { Db } from '../../store';
import { isNamedInDeleted } from '../named-in-deleted';

const IN_USE = 'In use in your records, so it cannot be deleted. You can rename or hide it.';
const IN_DELETED =
  'A record in a project’s Recently deleted uses it. Empty that first, or hide it.';

/** Why a status cannot be deleted; null where it can. */
export async function whyStatusCannotBeDeleted(db: Db, id: Id): Promise<string | null> {
  if (id === PENDING) return 'Every weld starts with this status. You can rename and recolour it.';
  for (const table of [welds, entries, handStatuses]) {
    const use = db.select({ id: table.id }).from(table).where(eq(table.statusId, id));
    if (await use.limit(1).get()) return IN_USE;
  }
  if (await isNamedInDeleted(db, 'statusId', id)) return IN_DELETED;
  const linked = await db.select().from(dispositions).where(eq(dispositions.statusId, id)).get();
  return linked
    ? `The disposition “${linked.name}” sets this status. Change that link to delete it.`
    : null;
}

/** Why a disposition cannot be deleted; null where it can. */
export async function whyDispositionCannotBeDeleted(db: Db, id: Id): Promise<string | null> {
  const use = db.select({ id: entries.id }).from(entries).where(eq(entries.dispositionId, id));
  if (await use.limit(1).get()) return IN_USE;
  return (await isNamedInDeleted(db, 'dispositionId', id)) ? IN_DELETED : null;
}
