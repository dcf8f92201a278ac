import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import type { Locator, Page, TestInfo } from '@playwright/test';

import { keptIn, screen } from './settings';
import { size } from '../../../src/ui/tokens';
import { layoutFaults, type PdfContents } from '../../support/pdf/read-pdf';
import { button, field, openField, press } from '../support/controls';
import { download } from '../support/files';
import type { Spot } from '../support/fingers';
import { boxOf, sheet } from '../support/map';
import { openOtherDevice } from '../support/other-device';
import { expect, test as base } from '../support/test';

/** Drives an inspector's working day, counting the taps and keeping the files sent out. */
export class Day {
  private pictures = 0;
  private readonly costs: string[] = [];

  constructor(
    readonly page: Page,
    private readonly folder: string | undefined,
  ) {}

  async begin() {
    if (this.folder) await mkdir(this.folder, { recursive: true });
    // Setting the clock replaces the page's timers, which must not happen halfway through a launch.
    await button(this.page, 'Create project').waitFor();
    // Not on the window, where a tap that Playwright takes back and repeats would count twice.
    await this.page.evaluate(
      "taps = 0; document.addEventListener('pointerdown', () => taps++, true)",
    );
  }

  /** Moves the clock on, to a time on the site. */
  at(time: string) {
    return this.page.clock.setSystemTime(`${time}:00-06:00`);
  }

  /** Does a task, which must take exactly so many taps, or stay `under` a limit. Scrolling and typing are not counted. */
  task<Result>(name: string, taps: number | { under: number }, work: () => Promise<Result>) {
    return base.step(name, async () => {
      await this.page.evaluate('taps = 0');
      const result = await work();
      await this.look();
      const counted = await this.page.evaluate('taps');
      if (typeof taps === 'number') expect.soft(counted, `Taps to ${name}`).toBe(taps);
      else expect.soft(counted, `Taps to ${name}`).toBeLessThan(taps.under);
      this.costs.push(`${counted}\t${name}\n`);
      await this.keep('taps.tsv', this.costs.join(''));
      return result;
    });
  }

  /** Taps each field that has no caret yet, and types. */
  async type(values: Record<string, string>) {
    for (const [name, value] of Object.entries(values)) {
      const input = await openField(this.page, name);
      if (!(await input.evaluate((element) => element === document.activeElement)))
        await input.click();
      await input.fill(value);
    }
  }

  /** Taps these fractions of the sheet. */
  async tapJoints(joints: readonly Spot[]) {
    const box = await boxOf(sheet(this.page));
    for (const { x, y } of joints)
      await this.page.touchscreen.tap(box.x + x * box.width, box.y + y * box.height);
  }

  /** Back to where the weld was opened from, which on a wide screen is still in view. */
  async closeWeld() {
    await press(this.page, screen.viewport.width < size.wideWindow ? 'Back' : 'Close weld');
  }

  /** Presses a button that sends a file out. */
  async send(control: string) {
    const { name, bytes: buffer } = await download(this.page, control);
    await this.keep(name, buffer);
    return { name, buffer };
  }

  /** Waits for long work to end in `result`. */
  async until(result: Locator) {
    await result.waitFor({ timeout: 180_000 });
  }

  /** From the builder to the file. */
  async issueReport() {
    await this.look();
    await press(this.page, 'Generate');
    await this.until(button(this.page, 'Share'));
    return this.send('Share');
  }

  /** From an empty install to the new project. */
  async createProject(name: string, client: string) {
    await this.look();
    await press(this.page, 'Create project');
    await expect(field(this.page, 'Project name')).toBeFocused();
    await this.type({ 'Project name': name });
    await press(this.page, 'New inspector');
    await expect(field(this.page, 'Inspector name')).toBeFocused();
    await this.type({
      'Inspector name': 'Dana Ortiz',
      'Certification number': 'CWI 21071234',
      Client: client,
    });
    await this.look();
    await press(this.page, 'Save');
    await button(this.page, 'Import drawing').waitFor();
  }

  async look() {
    if (!this.folder) return;
    // For the picture's sake: pages and previews are drawn a moment after their screen.
    await this.page
      .waitForFunction(
        `![...document.querySelectorAll('[role=progressbar], [aria-busy=true]')].some((each) => each.checkVisibility()) &&
          [...document.images].every((image) => image.complete)`,
        null,
        { timeout: 10_000, polling: 400 },
      )
      .catch(() => undefined);
    const name = `${String(++this.pictures).padStart(2, '0')}.png`;
    await this.keep(name, await this.page.screenshot({ animations: 'disabled' }));
  }

  private async keep(name: string, contents: string | Buffer) {
    if (this.folder) await writeFile(join(this.folder, name), contents);
  }
}

const folderOf = ({ title }: TestInfo, ending = '') =>
  keptIn && join(keptIn, title.split(':')[0]!.toLowerCase() + ending);

export const test = base.extend<{ day: Day; secondDevice: Day }>({
  day: async ({ page }, provide, info) => {
    info.setTimeout(900_000);
    const day = new Day(page, folderOf(info));
    await day.begin();
    await provide(day);
  },
  secondDevice: async ({ browser, baseURL }, provide, info) => {
    const page = await openOtherDevice(browser, { baseURL });
    const day = new Day(page, folderOf(info, '-second-device'));
    await day.begin();
    await provide(day);
    await page.close();
  },
});

/** A balloon may lie over a drawing's own lettering, so the maps are left out. */
export const faultsIn = (pdf: PdfContents) =>
  layoutFaults({ ...pdf, pages: pdf.pages.filter(({ text }) => !text.startsWith('Weld map')) });
