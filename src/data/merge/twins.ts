// Two devices can each make a record of one thing: a day, a welder, a line of the same log.
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';

import type { BackupRow } from '@/domain/backup/backup';
import { importedIdentity } from '@/domain/entries/imported-entries';
import type { Id, Weld } from '@/domain/records';
import { originalPath } from '@/domain/records/stored-path';
import { weldIdKey } from '@/domain/welds/weld-ids';
import { groupBy } from '@/lib/group-by';
import { union } from '@/lib/union';

import { keepLostValue, settleConflict } from './conflicts';
import {
  changedIn,
  edit,
  makePresent,
  moveToDeleted,
  presentIn,
  rowIn,
  SIDES,
  type Merge,
} from './merge-state';
import { isPresent, type HeldRecord, type MergeRecord, type ProjectCopy } from './project-copy';
import { placedOnOf } from './sheets';
import { isSameSpot } from './twin-welds';
import * as schema from '../schema';
import { fieldsBetween, isBlank, textOf } from '../stamps/fields';
import { keyById, keyOf } from '../stamps/record-tables';

/** What makes two records of a table the same thing; null for one that has no twin. */
export type Identity = (row: never, holder: Merge | ProjectCopy) => unknown[] | null;

/** The record with the lower ID comes first, and is the one that stays. */
export type Twins = [HeldRecord, HeldRecord];

const sameBy = <Table extends SQLiteTable>(
  table: Table,
  identity: (row: Table['$inferSelect']) => unknown[] | null,
): [SQLiteTable, Identity] => [table, identity];

/** Owners first, since joining them makes twins of what they own. */
const IDENTITIES = [
  sameBy(schema.entries, importedIdentity),
  sameBy(schema.photos, ({ entryId, path }) => [entryId, originalPath(path)]),
  sameBy(schema.days, ({ day, inspectorId }) => [day, inspectorId]),
  sameBy(schema.dayChecks, ({ dayId, question }) => [dayId, question]),
  sameBy(schema.welderProfiles, ({ stamp }) => [weldIdKey(stamp)]),
  sameBy(schema.welderSpellings, ({ welderId, stamp }) => [welderId, weldIdKey(stamp)]),
  sameBy(schema.welderQualifications, (row) => [
    row.welderId,
    row.process,
    row.description,
    row.expiresOn,
  ]),
  sameBy(schema.attachmentLinks, (link) => [link.attachmentId, link.entryId, link.welderId]),
  sameBy(schema.noticeWelds, ({ noticeId, weldId }) => [noticeId, weldId]),
  sameBy(schema.requestedWelds, ({ requestId, weldId }) => [requestId, weldId]),
];

/** Those that one copy already held side by side are left alone. */
export function findTwins(merge: Merge, table: SQLiteTable, identity: Identity): Twins[] {
  const nameIn = (holder: Merge | ProjectCopy, key: string): string | null => {
    const record = holder.records.get(key);
    const parts = isPresent(record) ? identity(record.row as never, holder) : null;
    return parts && JSON.stringify(parts);
  };
  if (!changedIn(merge, table).some(({ key }) => nameIn(merge, key))) return [];
  const wereTwins = (a: MergeRecord, b: MergeRecord): boolean =>
    SIDES.some(
      (side) =>
        nameIn(merge[side], a.key) && nameIn(merge[side], a.key) === nameIn(merge[side], b.key),
    );
  const groups = groupBy(presentIn(merge, table), ({ key }) => nameIn(merge, key));
  groups.delete(null);
  return [...groups.values()].flatMap((group) => {
    const [first, ...others] = group.sort((a, b) => (a.key < b.key ? -1 : 1));
    return others
      .filter((other) => !wereTwins(first!, other))
      .map((other): Twins => [first!, other]);
  });
}

const asJoined = (merge: Merge, key: string): MergeRecord | undefined =>
  [merge, merge.here, merge.there]
    .map(({ records }) => records.get(key))
    .find((record) => record?.deletion?.joinedTo);

/** The present record that this one was joined to, in this merge or an earlier one. */
export function keeperOf(merge: Merge, key: string): HeldRecord | undefined {
  const joined = asJoined(merge, key);
  if (!joined) return undefined;
  const keeperKey = keyById(joined.table.table, joined.deletion?.joinedTo);
  const keeper = merge.records.get(keeperKey);
  return keeperOf(merge, keeperKey) ?? (isPresent(keeper) ? keeper : undefined);
}

const isPinnedElsewhere = (weld: BackupRow, other: BackupRow): boolean =>
  weld.pinX !== null && !isSameSpot(weld as unknown as Weld, other as unknown as Weld);

/** Of a twin that was joined before, only what has changed since counts. */
function joinFields(merge: Merge, keeperKey: string, twin: HeldRecord): void {
  const asItWas = asJoined(merge, twin.key)?.row;
  const isOwn = isPresent(merge.here.records.get(twin.key));
  const other = { ...twin, key: keeperKey };
  for (const field of fieldsBetween(twin.table, merge.records.get(keeperKey)!.row!, twin.row)) {
    const keeper = merge.records.get(keeperKey) as HeldRecord;
    const [kept, offered] = [field.valuesIn(keeper.row), field.valuesIn(twin.row)];
    const isOld = (values: BackupRow): boolean =>
      asItWas
        ? textOf(values) === textOf(field.valuesIn(asItWas))
        : isBlank(values) || values.pinX === null;
    // Two people never tap the very same point, or always spell an ID alike.
    const isOneThing = ['place', 'code', 'stamp'].includes(field.name);
    if (textOf(kept) === textOf(offered) || (isOld(offered) && (asItWas || !isBlank(kept))))
      continue;
    if (isOld(kept) && field.name !== 'code')
      edit(merge, keeperKey, field.setIn(keeper.row, offered));
    else if (!isOneThing) {
      const rivals = isOwn ? { here: other, there: keeper } : { here: keeper, there: other };
      edit(merge, keeperKey, field.setIn(keeper.row, settleConflict(merge, rivals, field)));
    } else if (field.name === 'place' && isPinnedElsewhere(twin.row, keeper.row)) {
      const sheet = placedOnOf(rowIn(merge, schema.drawings, twin.row.drawingId));
      keepLostValue(merge, other, isOwn ? 'here' : 'there', field, sheet);
    }
  }
}

/** Returns the value itself where it names none of the IDs. */
function withIds(value: unknown, ids: ReadonlyMap<unknown, unknown>): unknown {
  if (typeof value !== 'object' || value === null) return ids.get(value) ?? value;
  let copy: BackupRow | undefined;
  for (const [key, before] of Object.entries(value)) {
    const after = withIds(before, ids);
    if (after === before) continue;
    copy ??= Object.assign(Array.isArray(value) ? [] : {}, value) as BackupRow;
    copy[key] = after;
  }
  return copy ?? value;
}

/** The second of each pair gives its values and all that refers to it to the first. */
export function join(merge: Merge, pairs: readonly Twins[]): void {
  if (pairs.length === 0) return;
  for (const [keeper, twin] of pairs) {
    joinFields(merge, keeper.key, twin);
    moveToDeleted(merge, twin.key, { joinedTo: keeper.row.id as string });
  }
  const ids = new Map(pairs.map(([keeper, twin]) => [twin.row.id, keeper.row.id]));
  for (const record of [...merge.records.values()]) {
    if (record.presence === 'gone') continue;
    const row = withIds(record.row, ids) as BackupRow;
    if (row === record.row) continue;
    // These only ever grow, since a merge takes those of both sides.
    if (row.unseenIds)
      row.unseenIds = union(row.unseenIds as Id[], record.row!.unseenIds as Id[]).sort();
    const key = keyOf(record.table, row);
    if (key === record.key) edit(merge, key, row);
    else if (isPresent(record) && !merge.records.has(key))
      makePresent(merge, record.table.table, row);
  }
}

/** Those that came back because a device, not knowing that they were joined, worked on them. */
export function joinAgain(merge: Merge, table: SQLiteTable): void {
  const back = changedIn(merge, table).filter(isPresent);
  join(
    merge,
    back.flatMap((twin): Twins[] => {
      const keeper = keeperOf(merge, twin.key);
      return keeper ? [[keeper, twin]] : [];
    }),
  );
}

export function joinTwins(merge: Merge): void {
  for (const [table, identity] of IDENTITIES) {
    joinAgain(merge, table);
    join(merge, findTwins(merge, table, identity));
  }
}
