import { readFileSync } from 'node:fs';
import { basename } from 'node:path';

import type Database from 'better-sqlite3';

import type { SqlConnection } from '@/platform/database/types';

export function nodeConnection(sqlite: Database.Database): SqlConnection {
  // Phones and browsers start with it off; leaving it on would hide a missing pragma.
  sqlite.pragma('foreign_keys = OFF');
  return {
    rows: async (sql, params = []) => sqlite.prepare(sql).raw().all(params) as unknown[][],
    run: async (sql, params = []) => void sqlite.prepare(sql).run(params),
    async files() {
      const bytes = new Uint8Array(readFileSync(sqlite.name));
      const readRange = async (start: number, end: number) => bytes.subarray(start, end);
      return [{ name: basename(sqlite.name), size: bytes.length, readRange }];
    },
  };
}
