// What op-sqlite's worker gets when it asks for SQLite: see metro.config.js. By default a pool of
// files that fails to open, as when the last page's worker has not let go yet, is deleted whole.
import initSqlite from '@sqlite.org/sqlite-wasm';

export default async function initKeepingPool(
  ...settings: Parameters<typeof initSqlite>
): ReturnType<typeof initSqlite> {
  const sqlite = await initSqlite(...settings);
  const install = sqlite.installOpfsSAHPoolVfs;
  const keep = { preserveOnInitFailure: true };
  sqlite.installOpfsSAHPoolVfs = (options) => install({ ...options, ...keep });
  return sqlite;
}
