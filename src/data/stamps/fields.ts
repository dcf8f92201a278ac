// A field is what has one stamp: a column, a group of columns, or one key of an object.
import { str as crc32Of } from 'crc-32';

import type { BackupRow } from '@/domain/backup/backup';
import { ANY_VALUE, stampOf, type DeviceChange, type Stamps } from '@/domain/merge/stamp';
import { originalPath } from '@/domain/records/stored-path';

import type { RecordTable } from './record-tables';

export interface Field {
  /** `size`, `place`, `ownValues.own_pwht` */
  name: string;
  valuesIn(row: BackupRow): BackupRow;
  /** A copy of the row, with those values. */
  setIn(row: BackupRow, values: BackupRow): BackupRow;
}

export function fieldNamed({ rules }: RecordTable, name: string): Field {
  const column = rules.objects?.find((each) => name.startsWith(`${each}.`));
  if (!column) {
    const columns = rules.groups?.[name] ?? [name];
    return {
      name,
      valuesIn: (row) => Object.fromEntries(columns.map((each) => [each, row[each] ?? null])),
      setIn: (row, values) => ({ ...row, ...values }),
    };
  }
  const key = name.slice(column.length + 1);
  return {
    name,
    valuesIn: (row) => ({ value: (row[column] as BackupRow)[key] ?? null }),
    setIn(row, { value }) {
      const held = Object.entries({ ...(row[column] as BackupRow), [key]: value });
      return { ...row, [column]: Object.fromEntries(held.filter(([, each]) => each !== null)) };
    },
  };
}

export const isSameCell = (a: unknown, b: unknown): boolean =>
  a === b || (typeof a === 'object' && JSON.stringify(a) === JSON.stringify(b));

/** The fields in which two rows differ. With `{}` as one of them, all of the other's. */
export function fieldsBetween(table: RecordTable, a: BackupRow, b: BackupRow): Field[] {
  const groups = Object.entries(table.rules.groups ?? {});
  const names = table.stampedColumns.flatMap((column) => {
    if (isSameCell(a[column], b[column])) return [];
    if (!table.rules.objects?.includes(column))
      return groups.find(([, columns]) => columns.includes(column))?.[0] ?? column;
    const [inA = {}, inB = {}] = [a[column], b[column]] as (BackupRow | undefined)[];
    // A form saves its blank boxes as null, where there may have been no key.
    return Object.keys({ ...inA, ...inB }).flatMap((key) =>
      isSameCell(inA[key] ?? null, inB[key] ?? null) ? [] : `${column}.${key}`,
    );
  });
  return [...new Set(names)].map((name) => fieldNamed(table, name));
}

/** Each device has its own IDs for these, and the names beside them say the same. */
const DEVICE_IDS = ['statusId', 'dispositionId', 'inspectorId'];
/** SQLite's JSON keeps fewer digits than a number has. */
const DIGITS = 10;

/** A field's values as text that is the same on every device. */
export const textOf = (values: BackupRow): string =>
  JSON.stringify(values, (key, value: unknown) => {
    if (DEVICE_IDS.includes(key) && !Array.isArray(value)) return undefined;
    if (typeof value === 'number') return Number(value.toFixed(DIGITS));
    return typeof value === 'string' && /path$/i.test(key) ? originalPath(value) : value;
  });

export const checksumOf = (values: BackupRow): number => crc32Of(textOf(values)) >>> 0;

export const isBlank = (values: BackupRow): boolean =>
  Object.values(values).every((each) => !each || (Array.isArray(each) && each.length === 0));

/** A record's stamps after an edit. With no `before`, every field is stamped. */
export function stampsAfter(
  table: RecordTable,
  stamps: Stamps,
  [before, after]: [BackupRow | null, BackupRow],
  change: DeviceChange,
): Stamps {
  const made = fieldsBetween(table, before ?? {}, after).map(({ name, valuesIn }) => {
    const replaced = before
      ? (stamps[name]?.replaced ?? [checksumOf(valuesIn(before))])
      : [ANY_VALUE];
    return [name, stampOf(change, ...replaced)] as const;
  });
  return made.length > 0 ? { ...stamps, ...Object.fromEntries(made) } : stamps;
}
