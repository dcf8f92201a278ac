import { getTableName } from 'drizzle-orm';

import { BACKED_UP_TABLES, columnsOf } from '@/data/schema/backup-tables';

export const FORMATS = 'tests/formats';

/** Each backed-up table's columns, with their types. */
export const backedUpColumns = () =>
  Object.fromEntries(
    BACKED_UP_TABLES.map((table) => [
      getTableName(table),
      columnsOf(table)
        .map(({ name, dataType, notNull }) => `${name}: ${dataType}${notNull ? '' : '?'}`)
        .sort()
        .join(', '),
    ]),
  );
