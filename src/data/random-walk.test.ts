import { sql } from 'drizzle-orm';

import { randomWalk } from '@tests/random-walk/walk';
import { entryValues, openSmallJob } from '@tests/support/records/small-job';
import { expectExportChangesNothing } from '@tests/support/weld-log/export-round-trip';
import { importFile } from '@tests/support/weld-log/weld-logs';

import { addEntry } from './commands/entries/entries';
import { recomputeProject } from './commands/statuses/recompute-statuses';

// `npm run random-walk` takes 10,000 steps.
test('statuses, totals, files, amendments and the export hold after each step of a random walk', async () => {
  const counts = await randomWalk(14, 200, { favoursUntried: true });
  const taken = Object.keys(counts).filter((name) => counts[name].done > 0);
  expect(taken).toEqual(
    expect.arrayContaining([
      'issue a report',
      'import a log',
      'undo',
      'restore with Replace',
      'restore with Keep both',
    ]),
  );
});

test('the export changes nothing where its last result of a stage is one that does not count', async () => {
  const { store, projectId, weldId } = await openSmallJob();
  const hold = entryValues({ dispositionId: 'hold', performedAt: '2026-12-04T13:00:00+00:00' });
  await addEntry(store, weldId, hold);
  const rows = ['W-001,REJ,2026-12-03,ACC,2026-12-07', 'W-001,,,REJ,2026-12-07'];
  await importFile(
    store,
    projectId,
    ['Weld No,RT Result,RT Date,VT Result,VT Date', ...rows].join('\n'),
  );
  // A tick such as another project's export brings. For its sake the export lists the VT Accept.
  await store.write(async (db) => {
    await db.run(sql`UPDATE entries SET closes = (SELECT json_array(json_object('id', id, 'name', 'RT'))
      FROM entries WHERE method = 'RT') WHERE dispositionId = 'accept'`);
    await recomputeProject(db, projectId);
  });
  await expectExportChangesNothing(store, projectId);
});
