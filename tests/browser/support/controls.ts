import type { Page } from '@playwright/test';

type Name = string | RegExp;

const byRole = (role: Parameters<Page['getByRole']>[0]) => (page: Page, name: Name) =>
  page.getByRole(role, { name, exact: true });

export const button = byRole('button');
export const tab = byRole('tab');
export const radio = byRole('radio');
export const checkbox = byRole('checkbox');
export const toggle = byRole('switch');
export const field = byRole('textbox');
export const heading = byRole('heading');

/** Screens behind the one in front stay in the page, hidden. */
export const text = (page: Page, words: Name) => page.getByText(words).filter({ visible: true });

export const press = (page: Page, name: Name) => button(page, name).click();

/** Presses a button of the open question or menu. */
export const answer = (page: Page, name: Name) =>
  page.getByRole('dialog').getByRole('button', { name, exact: true }).click();

/** A field with chips shows its box only after a tap on its Other chip. */
export async function openField(page: Page, name: string) {
  const [box, other] = [field(page, name), button(page, `${name}: Other`)];
  await box.or(other).waitFor();
  if (await other.isVisible()) await other.click();
  return box;
}

export async function fill(page: Page, values: Record<string, string>) {
  for (const [name, value] of Object.entries(values))
    await (await openField(page, name)).fill(value);
}

/** Not `page.goBack()`, which waits for a navigation that the app may hold back. */
export async function browserBack(page: Page) {
  const browser = await page.context().newCDPSession(page);
  const { entries, currentIndex } = await browser.send('Page.getNavigationHistory');
  await browser.send('Page.navigateToHistoryEntry', { entryId: entries[currentIndex - 1]!.id });
}
