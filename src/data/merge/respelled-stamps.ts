// Records that were out of reach when two welders' stamps were made one.
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';

import type { BackupRow } from '@/domain/backup/backup';
import {
  respelledRepair,
  respelledStamp,
  respelledWelders,
  type Respellings,
} from '@/domain/welders/respelling';
import { weldIdKey } from '@/domain/welds/weld-ids';

import { changedIn, edit, rowIn, rowsIn, SIDES, type Merge, type Side } from './merge-state';
import { isPresent } from './project-copy';
import * as schema from '../schema';
import { isSameCell } from '../stamps/fields';

type Speller<Row> = (row: Row, respellings: Respellings) => Partial<Row>;

const speller = <Table extends SQLiteTable>(
  table: Table,
  spell: Speller<Table['$inferSelect']>,
): [SQLiteTable, Speller<BackupRow>] => [table, spell as Speller<BackupRow>];

const SPELLERS = new Map([
  speller(schema.welds, ({ welders }, by) => ({ welders: respelledWelders(welders, by) })),
  speller(schema.entries, ({ welders, repair }, by) => ({
    welders: respelledWelders(welders, by),
    repair: repair && respelledRepair(repair, by),
  })),
  speller(schema.loggedWelds, ({ last }, by) => {
    const welders = last.facts.welders && respelledWelders(last.facts.welders, by);
    return welders ? { last: { ...last, facts: { ...last.facts, welders } } } : {};
  }),
  speller(schema.assignedRejects, ({ welder }, by) => ({ welder: respelledStamp(welder, by) })),
  speller(schema.picks, ({ welder }, by) => ({ welder: welder && respelledStamp(welder, by) })),
]);

/** The row's columns that name a welder, as they become. */
export const respelledColumns = (
  table: SQLiteTable,
  row: BackupRow,
  respellings: Respellings,
): BackupRow => SPELLERS.get(table)?.(row, respellings) ?? {};

/** Where the devices merged two stamps in opposite directions, neither holds. */
function respellingsNewTo(merge: Merge, side: Side): Respellings {
  const added = changedIn(merge, schema.welderSpellings)
    .filter(isPresent)
    .filter(({ key }) => !isPresent(merge[side].records.get(key)));
  if (added.length === 0) return new Map();
  const former = new Set(
    rowsIn(merge, schema.welderSpellings).map(({ stamp }) => weldIdKey(stamp)),
  );
  return new Map(
    added.flatMap(({ row }) => {
      const { stamp } = rowIn(merge, schema.welderProfiles, row.welderId)!;
      return former.has(weldIdKey(stamp)) ? [] : [[weldIdKey(row.stamp as string), stamp] as const];
    }),
  );
}

export function respellStamps(merge: Merge): void {
  for (const side of SIDES) {
    const respellings = respellingsNewTo(merge, side);
    for (const key of respellings.size > 0 ? merge.differing : []) {
      const record = merge.records.get(key);
      if (!isPresent(record) || !isPresent(merge[side].records.get(key))) continue;
      const row = {
        ...record.row,
        ...respelledColumns(record.table.table, record.row, respellings),
      };
      if (!isSameCell(row, record.row)) edit(merge, key, row);
    }
  }
}
