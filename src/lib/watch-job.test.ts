import { addSampleProject } from '@tests/support/records/sample-project';
import { openTestStore } from '@tests/support/records/small-job';
import { generateStored } from '@tests/support/reports/stored-report';
import { backUp, restore } from '@tests/support/store/backups';

import { setNextTask } from './watch-job';

afterEach(() => jest.useRealTimers());

test('a report, a backup and a restore end while no timer runs, as in Android’s background', async () => {
  const [store, other] = [await openTestStore(), await openTestStore()];
  const projectId = await addSampleProject(store);
  setNextTask(setImmediate);
  jest.useFakeTimers({ doNotFake: ['Date', 'nextTick', 'queueMicrotask', 'setImmediate'] });

  const report = await generateStored(store, projectId);
  expect(await restore(other, await backUp(store, projectId))).toEqual([projectId]);
  expect((await report.read()).length).toBeGreaterThan(100_000);
}, 60_000);
