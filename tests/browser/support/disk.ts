import { expect, type Page } from '@playwright/test';

/** Of the files whose names have that ending, all but the first `after` from now on. */
interface Files {
  ending?: string;
  after?: number;
}

export const DISK_WORKER = /browser-disk-worker/;

/** Gives faults to the files that the app's worker writes, until the page is loaded again. */
export async function faultyDisk(page: Page) {
  const findWorker = () => page.workers().find((worker) => DISK_WORKER.test(worker.url()));
  await expect.poll(findWorker).toBeDefined();
  const disk = await findWorker()!.evaluateHandle(() => {
    const state = { fault: '', ending: '', after: 0, begun: 0, held: [] as (() => void)[] };
    const { createSyncAccessHandle } = FileSystemFileHandle.prototype;
    FileSystemFileHandle.prototype.createSyncAccessHandle = async function () {
      const access = await createSyncAccessHandle.call(this);
      // The reserve of space has numbers for names.
      if (/^\d+\.part$/.test(this.name)) return access;
      state.begun++;
      const fault = this.name.endsWith(`${state.ending}.part`) && state.after-- <= 0 && state.fault;
      if (fault === 'slow') await new Promise<void>((resume) => state.held.push(resume));
      const write = access.write.bind(access);
      if (fault === 'short') access.write = (bytes: Uint8Array, at) => write(bytes.subarray(1), at);
      if (fault === 'full')
        access.write = () => {
          throw new DOMException('', 'QuotaExceededError');
        };
      return access;
    };
    return state;
  });
  const set = (fault: string, { ending = '', after = 0 }: Files = {}) =>
    disk.evaluate((state, next) => void Object.assign(state, next), { fault, ending, after });
  return {
    /** Those files find no room. */
    fill: (files?: Files) => set('full', files),
    /** Those files are written but for a byte, with no error. */
    cutShort: (files?: Files) => set('short', files),
    /** Those files wait, open, for `mend`. */
    hold: (files?: Files) => set('slow', files),
    untilHeld: () => expect.poll(() => disk.evaluate(({ held }) => held.length)).toBeGreaterThan(0),
    untilBegun: (count: number) =>
      expect.poll(() => disk.evaluate(({ begun }) => begun)).toBe(count),
    async mend() {
      await set('');
      await disk.evaluate(({ held }) => held.splice(0).forEach((resume) => resume()));
    },
  };
}
