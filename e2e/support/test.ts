import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';

import { test as base, expect } from '@playwright/test';
import sirv from 'sirv';

export { expect };

/** Each test starts on the Projects list of a fresh install, and fails on any uncaught error. */
export const test = base.extend<object, { address: string }>({
  address: [
    async ({}, provide) => {
      const server = createServer(sirv('dist', { single: true })).listen(0, '127.0.0.1');
      await once(server, 'listening');
      await provide(`http://localhost:${(server.address() as AddressInfo).port}`);
      server.closeAllConnections();
      server.close();
    },
    { scope: 'worker' },
  ],
  baseURL: ({ address }, provide) => provide(address),
  page: async ({ page }, provide) => {
    const errors: string[] = [];
    page.on('pageerror', (error) => errors.push(error.stack ?? error.message));
    await page.goto('/');
    await provide(page);
    expect(errors).toEqual([]);
  },
});
