// Replaces SQLite's module in op-sqlite's worker (see metro.config.js). By default SQLite deletes a
// pool of files that fails to open, as when the last page's worker still holds it.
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
