/** Marks a way out. In a browser, Escape presses the last such control of the screen in front. */
export const ON_ESCAPE = { 'aria-keyshortcuts': 'Escape' };
