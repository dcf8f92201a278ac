import type { Page } from '@playwright/test';

/** Every path in the app's real file store, sorted. */
export function storedPaths(page: Page, folder = ''): Promise<string[]> {
  return page.evaluate(async (prefix) => {
    const paths: string[] = [];
    const root = await navigator.storage.getDirectory();
    const queue = [['', await root.getDirectoryHandle('files', { create: true })] as const] as [
      string,
      FileSystemDirectoryHandle,
    ][];
    for (const [at, directory] of queue) {
      for await (const [name, handle] of directory.entries()) {
        if (handle.kind === 'directory') queue.push([`${at}${name}/`, handle]);
        else paths.push(at + name);
      }
    }
    return paths.filter((path) => path.startsWith(prefix)).sort();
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
