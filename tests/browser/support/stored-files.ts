import { expect, type Page } from '@playwright/test';

/** Every path in the app's real file store, sorted. The reserve of space is left out. */
export function storedPaths(page: Page, folder = ''): Promise<string[]> {
  return page.evaluate(async (prefix) => {
    const paths: string[] = [];
    const root = await navigator.storage.getDirectory();
    const queue = [['', await root.getDirectoryHandle('files', { create: true })] as const] as [
      string,
      FileSystemDirectoryHandle,
    ][];
    for (const [at, directory] of queue) {
      try {
        for await (const [name, handle] of directory.entries()) {
          if (handle.kind === 'directory') queue.push([`${at}${name}/`, handle]);
          else paths.push(at + name);
        }
      } catch (error) {
        // The app may remove a folder during the walk.
        if ((error as Error).name !== 'NotFoundError') throw error;
      }
    }
    return paths.filter((path) => path.startsWith(prefix) && !path.startsWith('reserve/')).sort();
  }, folder);
}

export async function readStored(page: Page, path: string): Promise<Buffer> {
  const dataUrl = await page.evaluate(async (steps) => {
    let folder = await navigator.storage.getDirectory();
    for (const step of steps.slice(0, -1)) folder = await folder.getDirectoryHandle(step);
    const reader = new FileReader();
    reader.readAsDataURL(await (await folder.getFileHandle(steps.at(-1)!)).getFile());
    return new Promise<string>((done) => (reader.onload = () => done(reader.result as string)));
  }, `files/${path}`.split('/'));
  return Buffer.from(dataUrl.slice(dataUrl.indexOf(',') + 1), 'base64');
}

/** Waits until the database's file holds that text, and no transaction is under way. */
export async function untilStored(page: Page, words: string) {
  const isStored = () =>
    page.evaluate(async (sought) => {
      let folder = await navigator.storage.getDirectory();
      for (const step of ['.opsqlite-opfs-sahpool', '.opaque'])
        folder = await folder.getDirectoryHandle(step);
      const files: string[] = [];
      for await (const file of folder.values()) {
        if (file.kind === 'file') files.push(await (await file.getFile()).text());
      }
      // Each file of the pool starts with the name that SQLite knows it by.
      const named = (name: string) => files.find((file) => file.startsWith(`/${name}\0`));
      return named('records.sqlite')?.includes(sought) && !named('records.sqlite-journal');
    }, words);
  // A file that changes while it is read throws.
  await expect.poll(() => isStored().catch(() => false)).toBe(true);
}
