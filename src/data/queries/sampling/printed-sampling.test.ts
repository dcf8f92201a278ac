import { WHOLE_PACKAGE } from '@/domain/package/package';
import { amendmentTitle } from '@/domain/reports/amendment';
import { openSampledJob } from '@tests/support/records/sampled-job';
import { addIssuedReport, snapshotOf } from '@tests/support/reports/issued-report';
import { backUp, restore, rowsIn } from '@tests/support/store/backups';

import { assignReject } from '../../commands/sampling/assign-reject';
import { drawAtRandom, withdrawPick } from '../../commands/sampling/picks';

const OF_LINE = { preset: WHOLE_PACKAGE, values: { line: 'P-1' } };

async function openJob() {
  const job = await openSampledJob({ lotBy: 'line' });
  const { store, projectId } = job;
  const [weldId] = await job.weld(1, 'A B', { line: 'P-1' });
  return {
    ...job,
    weldId,
    issue: () => addIssuedReport(store, projectId, OF_LINE),
    amended: async () =>
      (await snapshotOf(store, projectId, OF_LINE)).amendments.map((each) =>
        [amendmentTitle(each), ...each.changes.map(({ was, now }) => `${was} → ${now}`)].join(': '),
      ),
  };
}

test('giving a printed reject to another welder leaves an amendment', async () => {
  const { store, weldId, shoot, issue, amended } = await openJob();
  const entryId = await shoot(weldId, 'reject');
  await assignReject(store, entryId, 'A');
  await issue();
  for (const welder of ['A', 'B', null, 'A']) await assignReject(store, entryId, welder);
  expect(await amended()).toEqual([
    'Entry edited: A → B',
    'Entry edited: B → ',
    'Entry edited:  → A',
  ]);
});

test('withdrawing a printed pick leaves an amendment, and its result or a copy leaves none', async () => {
  const { store, projectId, weldId, shoot, picks, issue, amended } = await openJob();
  await drawAtRandom(store, projectId);
  await issue();
  const backup = await backUp(store, projectId);
  await shoot(weldId, 'accept');
  for (const way of ['replace', 'keep both'] as const) await restore(store, backup, way);
  expect(rowsIn(store, 'amendments')).toEqual([]);
  await withdrawPick(store, (await picks())[0].id, 'Buried');
  expect(await amended()).toEqual([expect.stringMatching(/^RT pick of W1 edited: +→ .*Buried$/)]);
});

test('an older backup does not take a printed draw away unnoticed', async () => {
  const { store, projectId, issue, amended } = await openJob();
  const backup = await backUp(store, projectId);
  await drawAtRandom(store, projectId);
  await issue();
  await restore(store, backup, 'replace');
  expect(await amended()).toEqual([expect.stringMatching(/^RT pick of W1 deleted: Random/)]);
});
