// What op-sqlite's worker gets when it asks for SQLite: see metro.config.js. By default a pool of
// files that fails to open, as when the last page's worker has not let go yet, is deleted whole.
import initSqlite from '@sqlite.org/sqlite-wasm';

/** Under COOP and COEP headers SQLite also starts these, which need a worker that is not bundled. */
const UNUSED_STORAGE = { vfs: { opfs: true, 'opfs-wl': true } };

export default async function initKeepingPool(
  ...settings: Parameters<typeof initSqlite>
): ReturnType<typeof initSqlite> {
  Object.assign(globalThis, { sqlite3ApiConfig: { disable: UNUSED_STORAGE } });
  const sqlite = await initSqlite(...settings);
  const install = sqlite.installOpfsSAHPoolVfs;
  const keep = { preserveOnInitFailure: true };
  sqlite.installOpfsSAHPoolVfs = (options) => install({ ...options, ...keep });
  return sqlite;
}
