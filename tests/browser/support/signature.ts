import type { Page } from '@playwright/test';

/** Draws a looped stroke on the open pad, with a real finger. */
export async function drawSignature(page: Page) {
  await page.getByTestId('signature-pad').hover();
  const pad = (await page.getByTestId('signature-pad').boundingBox())!;
  const finger = await page.context().newCDPSession(page);
  for (let step = 0; step <= 40; step++) {
    const x = pad.x + pad.width * (0.15 + step * 0.017) + 16 * Math.cos(step * 0.9);
    const y = pad.y + pad.height * 0.55 + (44 - step * 0.7) * Math.sin(step * 0.9);
    const type = step === 0 ? 'touchStart' : 'touchMove';
    await finger.send('Input.dispatchTouchEvent', { type, touchPoints: [{ x, y }] });
  }
  await finger.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  await finger.detach();
}
