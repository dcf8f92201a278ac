import { expect, type Locator, type Page } from '@playwright/test';

import { button, field } from './controls';

const MOST_STOPS = 80;

/** Runs in the page: what is wrong with the control that has the focus, if anything. */
function focusFault(wanted: Element) {
  const focused = document.activeElement!;
  // Between the last control and the first, the focus is with the browser.
  if (focused === document.body) return { isThere: false };
  const front =
    [...document.querySelectorAll('[role=dialog]')].at(-1) ??
    document.querySelector('[data-screen]:not([inert])')!;
  const { left, right, top, bottom } = focused.getBoundingClientRect();
  const faults = {
    'is on a covered screen': !front.contains(focused),
    'is hidden': focused.closest('[aria-hidden=true]') !== null,
    'is out of view': right <= 0 || bottom <= 0 || left >= innerWidth || top >= innerHeight,
    // The calendar button inside a date field has the browser's own ring.
    'has no ring':
      focused.matches(':focus') && parseFloat(getComputedStyle(focused).outlineWidth) < 3,
  };
  const [fault] = Object.entries(faults).find(([, isSo]) => isSo) ?? [];
  return {
    isThere: focused === wanted,
    fault: fault && `${focused.outerHTML.slice(0, 200)} ${fault}`,
  };
}

/** Presses Tab until the control has the focus. Every stop on the way must be in front, and show. */
export async function tabTo(control: Locator) {
  const wanted = await control.elementHandle();
  for (let stops = 0; stops < MOST_STOPS; stops++) {
    const { isThere, fault } = await wanted!.evaluate(focusFault);
    if (fault) throw new Error(fault);
    if (isThere) return;
    await control.page().keyboard.press('Tab');
  }
  throw new Error(`Tab never reaches ${control}.`);
}

export async function keyIn(control: Locator, key: string) {
  await expect(control).toBeEnabled();
  await tabTo(control);
  await control.page().keyboard.press(key);
}

export const enter = (page: Page, name: string | RegExp) => keyIn(button(page, name), 'Enter');

export async function type(page: Page, values: Record<string, string>) {
  for (const [name, value] of Object.entries(values)) {
    await tabTo(field(page, name));
    await page.keyboard.type(value);
  }
}

export async function keys(page: Page, ...names: string[]) {
  for (const name of names) await page.keyboard.press(name);
}
