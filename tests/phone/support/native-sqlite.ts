// Stands in for op-sqlite's C++ side (cpp/OPSqlite.cpp), so that its own JavaScript runs on top.
import { Buffer } from 'node:buffer';
import { mkdirSync } from 'node:fs';
import { join, resolve } from 'node:path';

import Sqlite from 'better-sqlite3';

import { deviceFolder } from './device-folder';

const opened: Sqlite.Database[] = [];

export const closeDatabases = () => opened.splice(0).forEach((database) => database.close());

function open({ name, location = '' }: { name: string; location?: string }) {
  const folder = resolve(deviceFolder, 'Library', location);
  mkdirSync(folder, { recursive: true });
  // better-sqlite3 needs the global, and only while it opens a file.
  const before = { Buffer: globalThis.Buffer };
  Object.assign(globalThis, { Buffer });
  const database = new Sqlite(join(folder, name));
  Object.assign(globalThis, before);
  opened.push(database);
  // On by default in better-sqlite3, but not on phones.
  database.pragma('foreign_keys = OFF');

  async function executeRaw(sql: string, params: unknown[] = []) {
    try {
      // No test cuts the power, so none needs to wait for the disk.
      const statement = database.prepare(sql.replace(/^(PRAGMA synchronous =) EXTRA$/, '$1 OFF'));
      // The bridge binds a whole number of up to 32 bits as an integer.
      const bound = params.map((it) => (it === (Number(it) | 0) ? BigInt(it as number) : it));
      if (!statement.reader) {
        return { rowsAffected: statement.run(bound).changes, rawRows: [], columnNames: [] };
      }
      const columnNames = statement.columns().map((column) => column.name);
      return { rowsAffected: 0, rawRows: statement.raw().all(bound), columnNames };
    } catch (error) {
      // The bridge passes on SQLite's words, but not its error code.
      throw new Error(`[op-sqlite] statement execution error: ${(error as Error).message}`);
    }
  }
  return { executeRaw, execute: executeRaw, close: () => database.close() };
}

export const nativeSqlite = { open };

export const sqliteFolders = { IOS_LIBRARY_PATH: join(deviceFolder, 'Library') };
