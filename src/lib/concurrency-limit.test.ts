import { setImmediate as nextTask } from 'node:timers/promises';

import { eachConcurrently } from './concurrency-limit';

const ITEMS = Array.from({ length: 20 }, (_, at) => at);

async function run(failing?: number) {
  const begun: number[] = [];
  let [running, most] = [0, 0];
  const failure = await eachConcurrently(ITEMS, async (item) => {
    begun.push(item);
    most = Math.max(most, ++running);
    for (let wait = item === failing ? 1 : 2 + (item % 3); wait > 0; wait--) await nextTask();
    running--;
    if (item === failing) throw new Error(`${item} failed.`);
  }).catch((error: Error) => error.message);
  return { begun, running, most, failure };
}

test('every item is begun in order, four at a time', async () => {
  expect(await run()).toEqual({ begun: ITEMS, running: 0, most: 4, failure: undefined });
});

test('a failure begins no more items, and is thrown once those begun have ended', async () => {
  expect(await run(1)).toEqual({ begun: [0, 1, 2, 3], running: 0, most: 4, failure: '1 failed.' });
});
