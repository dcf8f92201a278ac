import { randomUUID } from 'node:crypto';
import { existsSync, mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, relative, sep } from 'node:path';

import Database from 'better-sqlite3';

import { RESERVE_FOLDER } from '@/data/files/reserve';
import { openStore } from '@/data/open-store';
import type { Store, StoreServices } from '@/data/store';
import { instantOf } from '@/lib/dates';

import { nodeConnection } from './node-connection';
import { nodeFiles } from './node-files';

export interface NodeStore extends Store {
  folder: string;
  sqlite: Database.Database;
  /** Every file in the file store but the reserve, as sorted stored paths. */
  storedPaths(): string[];
  /** Closes the database and removes the folder. */
  destroy(): void;
}

/** The app's store on real SQLite and a real folder. Opening a folder again is a relaunch. */
export async function openNodeStore(
  folder = mkdtempSync(join(tmpdir(), 'weld-store-')),
  adapt = (services: StoreServices): StoreServices => services,
): Promise<NodeStore> {
  const sqlite = new Database(join(folder, 'records.sqlite'));
  sqlite.pragma('synchronous = OFF');
  const root = join(folder, 'files');
  const store = await openStore(
    adapt({
      connection: nodeConnection(sqlite),
      files: nodeFiles(root),
      newId: randomUUID,
      now: () => instantOf(new Date()),
    }),
  );
  await store.clearUp();
  return {
    ...store,
    folder,
    sqlite,
    storedPaths: () =>
      (existsSync(root) ? readdirSync(root, { recursive: true, withFileTypes: true }) : [])
        .filter((entry) => entry.isFile())
        .map((entry) => relative(root, join(entry.parentPath, entry.name)).replaceAll(sep, '/'))
        .filter((path) => !path.startsWith(RESERVE_FOLDER))
        .sort(),
    destroy() {
      sqlite.close();
      rmSync(folder, { recursive: true, force: true });
    },
  };
}
