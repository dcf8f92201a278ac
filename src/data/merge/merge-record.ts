// Merges the two versions of one record, field by field.
import type { BackupRow } from '@/domain/backup/backup';
import {
  ANY_VALUE,
  hasSeen,
  PRESENCE,
  stampOf,
  type DeviceChange,
  type Stamp,
  type Stamps,
} from '@/domain/merge/stamp';
import type { Id } from '@/domain/records';

import { settleConflict, type Rivals } from './conflicts';
import { otherSide, put, SIDES, type Merge, type Side } from './merge-state';
import { keepsMore, type MergeRecord } from './project-copy';
import {
  checksumOf,
  fieldNamed,
  fieldsBetween,
  isBlank,
  textOf,
  type Field,
} from '../stamps/fields';

type Versions = Record<Side, MergeRecord>;

/** The side that changed the field with the other's stamp in hand, or where the other has none. */
function laterSide(merge: Merge, versions: Versions, field: string): Side | undefined {
  return SIDES.find((side) => {
    const [own, other] = [versions[side].stamps[field], versions[otherSide(side)].stamps[field]];
    if (!own || !other) return own !== undefined;
    return hasSeen(merge[side].seen, other) && !hasSeen(merge[otherSide(side)].seen, own);
  });
}

/** For two stamps of which either will do. Every device takes the same one. */
function eitherSide({ here, there }: Versions, field: string): Side {
  const nameOf = (stamp?: Stamp): string => `${stamp?.deviceId} ${stamp?.count}`;
  return nameOf(here.stamps[field]) < nameOf(there.stamps[field]) ? 'there' : 'here';
}

/** A value with no stamp gives way if it is blank, or is one that the other side has replaced. */
function replacingSide(merge: Merge, rivals: Rivals, field: Field): Side | undefined {
  const later = laterSide(merge, rivals, field.name);
  if (SIDES.every((side) => rivals[side].stamps[field.name])) return later;
  return (later ? [later] : SIDES).find((side) => {
    const other = field.valuesIn(rivals[otherSide(side)].row);
    const { replaced = [] } = rivals[side].stamps[field.name] ?? {};
    return isBlank(other) || replaced.includes(checksumOf(other)) || replaced.includes(ANY_VALUE);
  });
}

function mergeField(merge: Merge, rivals: Rivals, field: Field): [BackupRow, DeviceChange?] {
  const valuesOn = (side: Side): BackupRow => field.valuesIn(rivals[side].row);
  const side =
    textOf(valuesOn('here')) === textOf(valuesOn('there'))
      ? (laterSide(merge, rivals, field.name) ?? eitherSide(rivals, field.name))
      : replacingSide(merge, rivals, field);
  // A settled conflict is a new change, so the other device takes it without being asked.
  return side
    ? [valuesOn(side), rivals[side].stamps[field.name]]
    : [settleConflict(merge, rivals, field), merge.change];
}

function mergeRows(merge: Merge, rivals: Rivals): Pick<MergeRecord, 'row' | 'stamps'> {
  const { here, there } = rivals;
  if (here.table.rules.isUnstamped) return here;
  const names = new Set([
    ...fieldsBetween(here.table, here.row, there.row).map(({ name }) => name),
    ...Object.keys({ ...here.stamps, ...there.stamps }),
  ]);
  names.delete(PRESENCE);
  let { row } = here;
  const stamps: Stamps = { ...here.stamps };
  for (const name of names) {
    const field = fieldNamed(here.table, name);
    const [values, change] = mergeField(merge, rivals, field);
    const replaced = [here, there].flatMap(
      (version) => version.stamps[name]?.replaced ?? checksumOf(field.valuesIn(version.row)),
    );
    row = field.setIn(row, values);
    if (change) stamps[name] = stampOf(change, ...replaced);
  }
  const unseenIds = [here, there].flatMap(
    (version) => (version.row.unseenIds as Id[] | null) ?? [],
  );
  return {
    row: unseenIds.length > 0 ? { ...row, unseenIds: [...new Set(unseenIds)].sort() } : row,
    stamps,
  };
}

/** Where both deleted or restored it, the side that keeps more of it wins, and then one that lists it. */
function presenceSide(merge: Merge, versions: Versions): Side {
  const beats = (test: (a: MergeRecord, b: MergeRecord) => boolean): Side | undefined =>
    SIDES.find((side) => test(versions[side], versions[otherSide(side)]));
  return (
    laterSide(merge, versions, PRESENCE) ??
    beats(keepsMore) ??
    beats((a, b) => a.wentWith === null && b.wentWith !== null) ??
    eitherSide(versions, PRESENCE)
  );
}

/** A record that is gone keeps whatever row a copy has, in case a later step brings it back. */
export function mergeRecord(merge: Merge, key: string): void {
  const [here, there] = SIDES.map((side) => merge[side].records.get(key));
  if (!here || !there) return put(merge, (here ?? there)!);
  const versions = { here, there };
  const held = here.row ? here : there;
  const { row, stamps } = here.row && there.row ? mergeRows(merge, versions as Rivals) : held;
  const winner = versions[presenceSide(merge, versions)];
  const presence = winner.stamps[PRESENCE];
  put(merge, { ...winner, row, stamps: presence ? { ...stamps, [PRESENCE]: presence } : stamps });
}
