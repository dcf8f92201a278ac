import { openAsync } from '@op-engineering/op-sqlite';

import { connectionTo, DATABASE_NAME } from './connection';
import type { SqlConnection } from './types';

/** A reload frees the lock a moment after the new page asks for it. */
const RELOAD_GRACE_MS = 600;

/** Only one tab can hold the database. Another waits, and takes over when that one closes. */
export async function openDatabase(onBusy: () => void): Promise<SqlConnection> {
  const busyTimer = setTimeout(onBusy, RELOAD_GRACE_MS);
  await new Promise<void>((granted, refused) => {
    const holdUntilClosed = (): Promise<never> => new Promise(() => granted());
    navigator.locks.request(DATABASE_NAME, holdUntilClosed).catch(refused);
  });
  clearTimeout(busyTimer);
  return connectionTo(await openAsync({ name: DATABASE_NAME }));
}
