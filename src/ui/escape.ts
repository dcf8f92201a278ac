/**
 * Spread this on a Back or Cancel control. In a browser, Escape presses the last one on the front
 * screen.
 */
export const ON_ESCAPE = { 'aria-keyshortcuts': 'Escape' };
