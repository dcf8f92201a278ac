import { and, eq, not } from 'drizzle-orm';
import type { z } from 'zod';

import { validate } from '@/domain/forms/fields';
import { noticeName, type Notice } from '@/domain/notices/notice';
import {
  noticeInput,
  responseInput,
  type NoticeInput,
  type ResponseInput,
} from '@/domain/notices/notice-input';
import type { Id } from '@/domain/records';
import { firstFindingId } from '@/domain/reports/notice-findings';
import { Refusal } from '@/lib/failures';

import { listNamedWelds } from '../../queries/notices/notice-welds';
import { getNotice } from '../../queries/notices/notices';
import { getProject } from '../../queries/projects/projects';
import { getStatusRules } from '../../queries/statuses/status-rules';
import { listFullWelds } from '../../queries/welds/full-welds';
import { notices, noticeWelds, welds } from '../../schema';
import { insertRows } from '../../sql/bulk';
import { isOneOf } from '../../sql/conditions';
import { existing } from '../../sql/existing';
import type { Db, Store, WriteOptions } from '../../store';
import { touchProject } from '../touch-project';

/** Makes the notice cite those welds and no others. One that it cites already keeps its finding. */
async function citeWelds(
  store: Store,
  db: Db,
  { id: noticeId, projectId }: Pick<Notice, 'id' | 'projectId'>,
  weldIds: readonly Id[],
): Promise<void> {
  const ofNotice = eq(noticeWelds.noticeId, noticeId);
  const before = await db.select().from(noticeWelds).where(ofNotice).orderBy(noticeWelds.sortOrder);
  await db.delete(noticeWelds).where(and(ofNotice, not(isOneOf(noticeWelds.weldId, weldIds))));

  const cited = new Set(before.map(({ weldId }) => weldId));
  const addedIds = [...new Set(weldIds)].filter((id) => !cited.has(id));
  const named = await listNamedWelds(db, projectId, isOneOf(welds.id, addedIds));
  if (named.length < addedIds.length)
    throw new Refusal('One of these welds has been deleted. Choose them again.', 'weldIds');
  const names = new Map(named.map(({ id, name }) => [id, name]));
  const { openStatusIds } = await getStatusRules(db, projectId);
  const last = before.at(-1)?.sortOrder ?? 0;
  const rows = (await listFullWelds(db, addedIds)).map((weld, index) => ({
    id: store.newId(),
    noticeId,
    sortOrder: last + index + 1,
    weldId: weld.id,
    weldName: names.get(weld.id) ?? weld.code,
    findingId: firstFindingId(weld, openStatusIds),
  }));
  await insertRows(db, noticeWelds, rows);
}

export async function insertNotice(
  store: Store,
  db: Db,
  projectId: Id,
  { weldIds, ...fields }: z.output<typeof noticeInput>,
): Promise<Id> {
  const id = store.newId();
  await db.insert(notices).values({ ...fields, id, projectId, createdAt: store.now() });
  await citeWelds(store, db, { id, projectId }, weldIds);
  return id;
}

/** Saves a draft. Issuing its paper is what numbers and opens it. */
export async function createNotice(store: Store, projectId: Id, input: NoticeInput): Promise<Id> {
  const fields = validate(noticeInput, input);
  return store.write(async (db) => {
    existing(await getProject(db, projectId), 'project');
    await touchProject(db, projectId, store.now());
    return insertNotice(store, db, projectId, fields);
  });
}

/** One transaction on a notice that must exist. */
export function changeNotice(
  store: Store,
  id: Id,
  change: (db: Db, notice: Notice) => Promise<void>,
  options?: WriteOptions,
): Promise<void> {
  return store.write(async (db) => {
    const notice = existing(await getNotice(db, id), 'notice');
    await change(db, notice);
    await touchProject(db, notice.projectId, store.now());
  }, options);
}

/** A signature must not come to stand under other words. */
export function requireUnclosed(notice: Notice): void {
  if (notice.closing) throw new Refusal(`${noticeName(notice)} is closed. Reopen it first.`);
}

export function requireOpen(notice: Notice): void {
  requireUnclosed(notice);
  if (!notice.issued) throw new Refusal('This notice is a draft. Share or print it first.');
}

export async function updateNotice(store: Store, id: Id, input: NoticeInput): Promise<void> {
  const { weldIds, ...fields } = validate(noticeInput, input);
  await changeNotice(store, id, async (db, notice) => {
    requireUnclosed(notice);
    await db.update(notices).set(fields).where(eq(notices.id, id));
    await citeWelds(store, db, notice, weldIds);
  });
}

export async function recordResponse(store: Store, id: Id, input: ResponseInput): Promise<void> {
  const fields = validate(responseInput, input);
  await changeNotice(store, id, async (db, notice) => {
    requireOpen(notice);
    await db.update(notices).set(fields).where(eq(notices.id, id));
  });
}

export function deleteDraftNotice(store: Store, id: Id): Promise<void> {
  return changeNotice(
    store,
    id,
    async (db, notice) => {
      if (notice.issued)
        throw new Refusal(`${noticeName(notice)} has been issued. Close it, and say why.`);
      await db.delete(notices).where(eq(notices.id, id));
    },
    { usesReserve: true },
  );
}
