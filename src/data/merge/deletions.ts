// What one device deleted while the other worked on it, and what goes or comes back along with it.
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';

import { hasSeen, PRESENCE } from '@/domain/merge/stamp';
import type { Id } from '@/domain/records';
import { openStatusIds } from '@/domain/statuses/fixed-statuses';

import { isUnasked } from './conflicts';
import {
  ask,
  changedIn,
  moveToDeleted,
  otherSide,
  setPresence,
  SIDES,
  type Merge,
  type Side,
} from './merge-state';
import { deviceInProse, recordName } from './merge-words';
import { isPresent, keepsMore, type HeldRecord, type MergeRecord } from './project-copy';
import { hasFollowedSheet } from './sheets';
import { keeperOf } from './twins';
import { drawings, entries, reports, welds } from '../schema';
import { fieldsBetween, textOf } from '../stamps/fields';
import { ownerKeysOf } from '../stamps/record-tables';

/** Any other record that was edited against its deletion simply stays. */
const ASKED_ABOUT: SQLiteTable[] = [drawings, welds, entries];

/** Whether that side holds work on the record which the other has not seen. */
function isWorkedOn(merge: Merge, side: Side, own: HeldRecord): boolean {
  const { seen, records } = merge[otherSide(side)];
  const [{ table }, other] = [own, records.get(own.key)];
  if (table.rules.unasked === 'all') return false;
  if (!other) return true;
  function counts(field: string): boolean {
    if (field === 'place' && hasFollowedSheet(merge, side, own)) return false;
    return field === PRESENCE ? own.presence === 'present' : !isUnasked(table, field);
  }
  if (Object.entries(own.stamps).some(([field, stamp]) => counts(field) && !hasSeen(seen, stamp)))
    return true;
  // An edit made in version 1 has no stamp, and shows only in what the merge took from it.
  const merged = merge.records.get(own.key)!.row!;
  return fieldsBetween(table, other.row ?? merged, merged).some(
    ({ name, valuesIn }) =>
      counts(name) && textOf(valuesIn(merged)) !== textOf(valuesIn(other.row!)),
  );
}

/** The record and its owners as that side has them, outermost first. */
function withOwners(merge: Merge, side: Side, record: HeldRecord): HeldRecord[] {
  const owners = ownerKeysOf(record.table, record.row).flatMap((key) => {
    const owner = merge[side].records.get(key);
    return owner?.row ? withOwners(merge, side, owner as HeldRecord) : [];
  });
  return [...owners, record];
}

function isKept(merge: Merge, side: Side, own: HeldRecord): boolean {
  const { table, row, key } = own;
  if (own.presence !== 'present' || !ASKED_ABOUT.includes(table.table)) return true;
  // It was not deleted but joined to its twin, and `joinTwins` will do that again.
  if (keeperOf(merge, key)) return true;
  const passesWeld =
    table.table === entries &&
    row.statusId !== null &&
    !openStatusIds(merge.labels.statuses).includes(row.statusId as Id);
  const answer = ask(merge, {
    id: `${key} ${PRESENCE}`,
    kind: 'deletion',
    subject: recordName(merge, own),
    detail: `It was deleted on ${deviceInProse(merge, otherSide(side))}, but ${deviceInProse(merge, side)} has new work on it. Keep it?`,
    options: [
      { value: 'keep', label: 'Keep it' },
      { value: 'delete', label: 'Put it in Recently deleted' },
    ],
    // No default brings back an Accept that somebody withdrew.
    answer: passesWeld ? 'delete' : 'keep',
  });
  return answer === 'keep';
}

/** The notices and requests of which that side has issued a paper that the other has not seen. */
const newlyIssuedIds = (merge: Merge, side: Side): Set<unknown> =>
  new Set(
    changedIn(merge, reports).flatMap(({ key, row }) =>
      merge[otherSide(side)].records.has(key) ? [] : (row?.recordId ?? []),
    ),
  );

function settleAgainstEdits(merge: Merge): void {
  const edited = SIDES.flatMap((side) => {
    const issued = newlyIssuedIds(merge, side);
    return merge.differing.flatMap((key) => {
      const own = merge[side].records.get(key) as HeldRecord | undefined;
      return own?.row && (issued.has(own.row.id) || isWorkedOn(merge, side, own))
        ? { side, own }
        : [];
    });
  });
  const leftDeleted = new Set<string>();
  for (const { side, own: record } of edited) {
    for (const own of withOwners(merge, side, record)) {
      const merged = merge.records.get(own.key)!;
      if (leftDeleted.has(own.key)) break;
      if (!keepsMore(own, merged)) continue;
      const isOwnerBack = isPresent(merge.records.get(merged.wentWith ?? ''));
      if (isOwnerBack || isKept(merge, side, own)) {
        setPresence(merge, own.key, own);
        continue;
      }
      leftDeleted.add(own.key);
      if (merged.presence === 'gone')
        moveToDeleted(merge, own.key, { deletedBy: merge[otherSide(side)].inspectorName });
      break;
    }
  }
}

/** Returns whether it changed the record. */
function follow(merge: Merge, record: MergeRecord): boolean {
  if (!record.row) return false;
  const owners = ownerKeysOf(record.table, record.row).map((key) => merge.records.get(key)!);
  const [least] = owners.sort((a, b) => Number(keepsMore(a, b)) - Number(keepsMore(b, a)));
  const went = merge.records.get(record.wentWith ?? '');
  const target = went && !(least && keepsMore(went, least)) ? went : least;
  const leader =
    least && keepsMore(record, least)
      ? least
      : went && target && keepsMore(target, record) && target;
  if (!leader) return false;
  const { presence, deletion, key } = leader;
  setPresence(merge, record.key, {
    presence,
    deletion: deletion && { deletedAt: deletion.deletedAt, deletedBy: deletion.deletedBy },
    wentWith: presence === 'present' ? null : key,
  });
  return true;
}

/** A record goes when an owner does, and comes back with what it went with. */
export function followOwners(merge: Merge): void {
  for (let isSettled = false; !isSettled;) {
    isSettled = true;
    const hasMoved = (key: string): boolean =>
      SIDES.some(
        (side) => merge[side].records.get(key)?.presence !== merge.records.get(key)?.presence,
      );
    const moved = [...merge.changed].filter(
      (key) => merge.records.get(key)!.stamps[PRESENCE] && hasMoved(key),
    );
    if (moved.length === 0) return;
    const [keys, ids] = [
      new Set(moved),
      new Set(moved.map((key) => merge.records.get(key)!.row?.id)),
    ];
    merge.records.forEach((record) => {
      const isConcerned =
        keys.has(record.wentWith ?? '') ||
        merge.changed.has(record.key) ||
        record.table.owners.some(({ column }) => ids.has(record.row?.[column]));
      if (isConcerned && follow(merge, record)) isSettled = false;
    });
  }
}

export function settleDeletions(merge: Merge): void {
  settleAgainstEdits(merge);
  // Emptying Recently deleted on one device does not take a record straight off another.
  for (const { key, presence, wentWith } of [
    ...changedIn(merge, welds),
    ...changedIn(merge, entries),
  ]) {
    if (presence === 'gone' && wentWith === null && isPresent(merge.here.records.get(key)))
      moveToDeleted(merge, key, { deletedBy: merge.there.inspectorName });
  }
  followOwners(merge);
}
