import { and, eq, not } from 'drizzle-orm';

import { validate } from '@/domain/forms/fields';
import type { Id } from '@/domain/records';
import type { NdeRequest } from '@/domain/requests/request';
import { requestInput, type RequestInput } from '@/domain/requests/request-input';
import { isDue, resultsOf } from '@/domain/requests/request-lines';
import { Refusal } from '@/lib/failures';

import { getRequest } from '../../queries/requests/requests';
import { getWeldsAndRules } from '../../queries/statuses/welds-and-rules';
import { ndeRequests, requestedWelds } from '../../schema';
import { insertRows, updateRows } from '../../sql/bulk';
import { isOneOf } from '../../sql/conditions';
import { existing } from '../../sql/existing';
import type { Db, Store } from '../../store';
import { touchProject } from '../touch-project';

async function addWelds(store: Store, db: Db, request: NdeRequest, weldIds: Id[]): Promise<void> {
  const { id: requestId, projectId, method } = request;
  const { welds, rules } = await getWeldsAndRules(db, projectId, weldIds);
  if (welds.length < new Set(weldIds).size)
    throw new Refusal('One of these welds no longer exists.');
  const rows = welds.map((weld) => {
    if (!isDue(weld, method, rules.openStatusIds))
      throw new Refusal(`Weld ${weld.code} no longer awaits ${method}.`);
    const earlierEntryIds = resultsOf(weld, method, rules.openStatusIds).map(({ id }) => id);
    return { id: store.newId(), requestId, weldId: weld.id, earlierEntryIds };
  });
  await insertRows(db, requestedWelds, rows);
  await touchProject(db, projectId, store.now());
}

export async function createRequest(store: Store, projectId: Id, input: RequestInput): Promise<Id> {
  const { weldIds, ...fields } = validate(requestInput, input);
  const request = { ...fields, id: store.newId(), projectId, createdAt: store.now() };
  await store.write(async (db) => {
    await insertRows(db, ndeRequests, [request]);
    await addWelds(store, db, request, weldIds);
  });
  return request.id;
}

/** Its method stays. A weld that is taken off it keeps its results, and still awaits what it did. */
export async function updateRequest(store: Store, id: Id, input: RequestInput): Promise<void> {
  const { weldIds, method, ...fields } = validate(requestInput, input);
  await store.write(async (db) => {
    const request = existing(await getRequest(db, id), 'request');
    const ofRequest = eq(requestedWelds.requestId, id);
    await updateRows(db, ndeRequests, [{ ...fields, id }]);
    await db
      .delete(requestedWelds)
      .where(and(ofRequest, not(isOneOf(requestedWelds.weldId, weldIds))));
    const kept = new Set(
      (await db.select().from(requestedWelds).where(ofRequest)).map((line) => line.weldId),
    );
    await addWelds(
      store,
      db,
      request,
      weldIds.filter((weldId) => !kept.has(weldId)),
    );
  });
}

/** Its results stay on their welds, and its issued papers in their list. */
export function deleteRequest(store: Store, id: Id): Promise<void> {
  return store.write(
    async (db) => {
      const [deleted] = await db.delete(ndeRequests).where(eq(ndeRequests.id, id)).returning();
      await touchProject(db, existing(deleted, 'request').projectId, store.now());
    },
    { usesReserve: true },
  );
}
