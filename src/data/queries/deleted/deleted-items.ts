import { eq, sql } from 'drizzle-orm';

import type { DeletedItem, DeletedPage } from '@/domain/deleted/deleted-item';
import type { Id } from '@/domain/records';
import { joinParts } from '@/domain/records/wording';
import { weldIdKey } from '@/domain/welds/weld-ids';

import { isListedIn, ofItsWeld } from './deleted-rows';
import { describeDeleted } from './describe-deleted';
import { deletedRecords, lostValues } from '../../schema';
import { isOneOf } from '../../sql/conditions';
import type { Db } from '../../store';

export const countDeleted = async (db: Db, projectId: Id): Promise<number> =>
  (await db.$count(deletedRecords, isListedIn(projectId))) +
  (await db.$count(lostValues, eq(lostValues.projectId, projectId)));

export async function holdsDeleted(db: Db, projectId: Id): Promise<boolean> {
  const found = await db
    .select({ key: deletedRecords.key })
    .from(deletedRecords)
    .where(isListedIn(projectId))
    .unionAll(
      db.select({ key: lostValues.id }).from(lostValues).where(eq(lostValues.projectId, projectId)),
    )
    .limit(1);
  return found.length > 0;
}

async function describeLost(db: Db, ids: readonly Id[]): Promise<DeletedItem[]> {
  const rows = await db.select().from(lostValues).where(isOneOf(lostValues.id, ids));
  return rows.map(({ id, subject, label, words, heldBy, lostAt }) => ({
    key: id,
    kind: 'value',
    title: joinParts(subject, label),
    details: [words],
    statusId: null,
    photos: [],
    by: heldBy,
    at: lostAt,
  }));
}

/** Each line's key and the words that a search finds it by, newest first. */
const listLines = (db: Db, projectId: Id): Promise<[key: string, name: string][]> =>
  db.values(sql`SELECT key, name FROM (
    SELECT key, deletion->>'deletedAt' AS at, rowid AS place,
      coalesce(${ofItsWeld('code')}, "row"->>'number', "row"->>'title', '') AS name
    FROM deleted_records WHERE ${isListedIn(projectId)}
    UNION ALL SELECT id, lostAt, rowid, subject FROM lost_values WHERE projectId = ${projectId}
  ) ORDER BY unixepoch(at) DESC, place DESC`);

/** Only the first `most` that match are read in full. */
export async function getDeletedPage(
  db: Db,
  projectId: Id,
  search: string,
  most: number,
): Promise<DeletedPage> {
  const [all, sought] = [await listLines(db, projectId), weldIdKey(search)];
  const matches = sought ? all.filter(([, name]) => weldIdKey(name).includes(sought)) : all;
  const keys = matches.slice(0, most).map(([key]) => key);
  const described = [
    ...(await describeDeleted(db, projectId, keys)),
    ...(await describeLost(db, keys)),
  ];
  const byKey = new Map(described.map((item) => [item.key, item]));
  return {
    items: keys.flatMap((key) => byKey.get(key) ?? []),
    matchCount: matches.length,
    count: all.length,
  };
}
