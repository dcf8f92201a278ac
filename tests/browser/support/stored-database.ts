import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import type { Page } from '@playwright/test';
import Database from 'better-sqlite3';

import { IDLE_ADDRESS } from './page-keeper';

/** SQLite keeps its files in a pool, each behind a header that starts with its name. */
const POOL = ['.opsqlite-opfs-sahpool', '.opaque'];
const HEADER_BYTES = 4096;

/** Closes the app, and stays at its origin. */
export async function leaveApp(page: Page) {
  await page.goto(IDLE_ADDRESS);
}

/** The database and any journal, by name. */
export async function readPool(page: Page): Promise<Record<string, Buffer>> {
  const dataUrls = await page.evaluate(async (steps) => {
    let folder = await navigator.storage.getDirectory();
    for (const step of steps) folder = await folder.getDirectoryHandle(step);
    const found: string[] = [];
    for await (const handle of folder.values()) {
      const reader = new FileReader();
      reader.readAsDataURL(await (handle as FileSystemFileHandle).getFile());
      await new Promise((done) => reader.addEventListener('loadend', done));
      found.push(reader.result as string);
    }
    return found;
  }, POOL);
  const files = dataUrls.map((url) => Buffer.from(url.slice(url.indexOf(',') + 1), 'base64'));
  return Object.fromEntries(
    files
      .filter((file) => file[0])
      .map((file) => [file.toString('utf8', 1, file.indexOf(0)), file.subarray(HEADER_BYTES)]),
  );
}

/** Opens a copy with its journal, so that a transaction that was cut short rolls back. */
export function withCopy<Result>(
  pool: Record<string, Buffer>,
  look: (sqlite: Database.Database) => Result,
) {
  const folder = mkdtempSync(join(tmpdir(), 'weld-copy-'));
  for (const [name, bytes] of Object.entries(pool)) writeFileSync(join(folder, name), bytes);
  const sqlite = new Database(join(folder, 'records.sqlite'));
  try {
    return look(sqlite);
  } finally {
    sqlite.close();
    rmSync(folder, { recursive: true });
  }
}

/** With the app closed. */
export async function writeDatabase(page: Page, bytes: Buffer) {
  await page.evaluate(
    async ([steps, position, base64]) => {
      let folder = await navigator.storage.getDirectory();
      for (const step of steps) folder = await folder.getDirectoryHandle(step);
      for await (const handle of folder.values()) {
        if (handle.kind !== 'file') continue;
        const header = await (await handle.getFile()).slice(0, position).arrayBuffer();
        if (!new TextDecoder().decode(header).startsWith('/records.sqlite\0')) continue;
        const body = Uint8Array.from(atob(base64), (letter) => letter.charCodeAt(0));
        // The app's worker lets go a moment after its page.
        let stream;
        while (!stream) stream = await handle.createWritable().catch(() => undefined);
        await new Blob([header, body]).stream().pipeTo(stream);
      }
    },
    [POOL, HEADER_BYTES, bytes.toString('base64')] as const,
  );
}

/** Closes the app and runs `sql` on its database. Returns the database as it then is. */
export async function alterDatabase(page: Page, sql: string) {
  await leaveApp(page);
  const bytes = withCopy(await readPool(page), (sqlite) => readFileSync(sqlite.exec(sql).name));
  await writeDatabase(page, bytes);
  return bytes;
}
