import type { Page } from '@playwright/test';

import { press } from '../support/controls';
import { middleOf, openNewMap, pin, pinWeld } from '../support/map';
import { expect, test } from '../support/test';
import { openWeld, recordEntry, timeline } from '../support/welds';

/** The screen's own pixel inside the balloon, beside its mark. */
async function colourOf(page: Page, name: string) {
  const { x, y } = await middleOf(pin(page, name));
  const clip = { x: Math.round(x) - 10, y: Math.round(y) + 8, width: 1, height: 1 };
  const picture = await page.screenshot({ clip });
  return page.evaluate(
    async (bytes) => {
      const pen = new OffscreenCanvas(1, 1).getContext('2d')!;
      pen.drawImage(await createImageBitmap(new Blob([Uint8Array.from(bytes)])), 0, 0);
      return [...pen.getImageData(0, 0, 1, 1).data.slice(0, 3)];
    },
    [...picture],
  );
}

test('acceptance check 7: an accepted reinspection keeps both entries and turns the pin green', async ({
  page,
}) => {
  await openNewMap(page);
  await pinWeld(page, 0.5, 0.5, 'W-001');
  await openWeld(page, 'W-001');
  await recordEntry(page, 'Reject');
  await press(page, 'Back');
  await expect.poll(() => colourOf(page, 'Weld W-001, Rejected')).toEqual([0x8b, 0x00, 0x00]);

  await openWeld(page, 'W-001');
  await recordEntry(page, 'Accept');
  await expect(timeline(page)).toHaveText([/^Accept/, /^Reject/]);
  await press(page, 'Back');
  await expect.poll(() => colourOf(page, 'Weld W-001, Accepted')).toEqual([0x00, 0x7a, 0x5e]);
});
