import { open } from '@op-engineering/op-sqlite';

import { connectionTo, DATABASE_NAME } from './connection';
import type { SqlConnection } from './types';

/** `onBusy` is for browsers, where another tab can hold the database. */
export async function openDatabase(_onBusy: () => void): Promise<SqlConnection> {
  return connectionTo(open({ name: DATABASE_NAME }));
}
