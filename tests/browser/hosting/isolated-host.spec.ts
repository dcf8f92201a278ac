import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';

import sirv from 'sirv';

import { button } from '../support/controls';
import { drawingPdf, importDrawing } from '../support/drawings';
import { createProject } from '../support/projects';
import { expect, test, untilCached } from '../support/test';

test.use({ serviceWorkers: 'allow' });

const SENT_WITH = { 'every file': /./, 'the page alone': /^\/(index\.html.*)?$/ };

for (const [which, paths] of Object.entries(SENT_WITH)) {
  test(`the app works, offline too, on a host that sends COOP and COEP headers with ${which}`, async ({
    page,
  }) => {
    const files = sirv('dist', { single: true, dev: true });
    const host = createServer((request, response) => {
      if (paths.test(request.url!)) {
        response.setHeader('Cross-Origin-Opener-Policy', 'same-origin');
        response.setHeader('Cross-Origin-Embedder-Policy', 'require-corp');
      }
      files(request, response);
    }).listen(0, '127.0.0.1');
    await once(host, 'listening');
    const address = `http://127.0.0.1:${(host.address() as AddressInfo).port}`;
    try {
      await page.goto(address);
      await createProject(page);
      await importDrawing(page, await drawingPdf());
      await untilCached(page);
    } finally {
      host.close().closeAllConnections();
    }

    await page.goto(address);
    expect(await page.evaluate(() => crossOriginIsolated)).toBe(true);
    await expect(button(page, /Bay 3 Columns/)).toBeVisible();
  });
}
