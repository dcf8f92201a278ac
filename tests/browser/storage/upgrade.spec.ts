import { readFileSync } from 'node:fs';
import { gunzipSync } from 'node:zlib';

import { button, press } from '../support/controls';
import { leaveApp, readPool, withCopy, writeDatabase } from '../support/stored-database';
import { expect, test } from '../support/test';

const FIRST_RELEASE = 'tests/formats/database-2-backup-1/records.sqlite.gz';
const KEPT = {
  welds: 'id, code, pinX',
  entries: 'id, statusId, performedAt',
  photos: 'id, path',
  reports: 'id, number, pdfPath, issuedAt',
  amendments: 'id, changes',
};

test('the first release’s records are upgraded in the browser, with no amendment and nothing lost', async ({
  page,
}) => {
  const bytes = gunzipSync(readFileSync(FIRST_RELEASE));
  await button(page, 'Create project').waitFor();
  await leaveApp(page);
  await writeDatabase(page, bytes);
  await page.goto('/');
  await expect(button(page, /^Pipe Rack 3/)).toContainText('1 Cut out');
  await press(page, /^Pipe Rack 3/);
  // It has a result from a log.
  await expect(page.getByRole('dialog')).toContainText('VT');

  await leaveApp(page);
  const recordsIn = (pool: Record<string, Buffer>) =>
    withCopy(pool, (sqlite) =>
      Object.entries(KEPT).map(([table, columns]) =>
        sqlite.prepare(`SELECT ${columns} FROM ${table} ORDER BY rowid`).all(),
      ),
    );
  expect(recordsIn(await readPool(page))).toEqual(recordsIn({ 'records.sqlite': bytes }));
});
