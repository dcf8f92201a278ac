import { backUp, restore } from '../../test-support/backups';
import { addSampleProject } from '../../test-support/sample-project';
import { openTestStore } from '../../test-support/small-job';
import { generateStored } from '../../test-support/stored-report';
import { setNextTask } from './pace';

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
