// Nothing imports this. It fails the type check when fields, schema and migrations disagree.
import type { Table } from 'drizzle-orm';

import type { WeldFacts, WeldFieldKey } from '@/domain/records/weld-fields';
import type { None } from '@/lib/none';

import type * as schema from '.';
import type { MigratedTables } from '../../../migrations/latest';

type WeldRow = typeof schema.welds.$inferSelect;

type WithoutColumn = {
  [Key in WeldFieldKey]: WeldRow extends Pick<WeldFacts, Key> ? never : Key;
}[WeldFieldKey];

/** If this fails, give `welds` a column of that name and of the field's type. */
export type WeldFieldsWithoutColumn = None<WithoutColumn>;

type ColumnNames<Each> = Each extends { name: infer Name extends string; columns: infer Columns }
  ? `${Name}.${keyof Columns & string}`
  : never;

type InSchema = ColumnNames<Extract<(typeof schema)[keyof typeof schema], Table>['_']>;

type Migrated = {
  [Name in keyof MigratedTables]: ColumnNames<{
    name: Name;
    columns: MigratedTables[Name]['columns'];
  }>;
}[keyof MigratedTables];

/** If this fails, run `npm run migration -- --name what_changed`. */
export type ColumnsWithoutMigration = None<Exclude<InSchema, Migrated>>;
