import type { Page } from '@playwright/test';

/** Of the files whose names have that ending, all but the first `after` from now on. */
interface Files {
  ending?: string;
  after?: number;
}

/** Gives faults to the files that the app writes, until the page is loaded again. */
export async function faultyDisk(page: Page) {
  const disk = await page.evaluateHandle(() => {
    const state = { fault: '', ending: '', after: 0, begun: 0, held: [] as (() => void)[] };
    const { createWritable } = FileSystemFileHandle.prototype;
    FileSystemFileHandle.prototype.createWritable = async function () {
      state.begun++;
      const fault = this.name.endsWith(state.ending) && state.after-- <= 0 && state.fault;
      if (fault === 'slow') await new Promise<void>((resume) => state.held.push(resume));
      const stream = await createWritable.call(this);
      if (fault === 'full')
        stream.write = () => Promise.reject(new DOMException('', 'QuotaExceededError'));
      return stream;
    };
    return state;
  });
  const set = (fault: string, { ending = '', after = 0 }: Files = {}) =>
    disk.evaluate((state, next) => void Object.assign(state, next), { fault, ending, after });
  return {
    /** Those files find no room. */
    fill: (files?: Files) => set('full', files),
    /** Those files wait for `mend`. */
    hold: (files?: Files) => set('slow', files),
    untilHeld: () => page.waitForFunction((state) => state.held.length > 0, disk),
    untilBegun: (count: number) =>
      page.waitForFunction(([state, files]) => state.begun === files, [disk, count] as const),
    async mend() {
      await set('');
      await disk.evaluate(({ held }) => held.splice(0).forEach((resume) => resume()));
    },
  };
}
