import { spawnSync } from 'node:child_process';

import { expect, test } from '../support/test';

const startOn = (port: string) =>
  spawnSync(process.execPath, ['scripts/cli.mjs'], {
    env: { ...process.env, PORT: port },
    encoding: 'utf8',
    timeout: 60_000,
  });

test('a busy port is an error, since another port would show none of the records', ({
  address,
}) => {
  const { port } = new URL(address);
  const { status, stderr } = startOn(port);
  expect(stderr).toContain(`Port ${port} is in use`);
  expect(status).toBe(1);
});

test('a PORT that is no port is refused by name', () => {
  const { status, stderr } = startOn('80a');
  expect(stderr).toContain('PORT must be a number from 1 to 65535, not "80a".');
  expect(status).toBe(1);
});
