import { setImmediate as nextTask } from 'node:timers/promises';

import { writeWhole } from '@/lib/write-whole';

import { batched } from './batched';

/** Writes the bytes 1 to `count`, two to a batch, to a slow disk. Returns what that disk saw. */
async function run(count: number, { failsAt = 0, cancelsAt = 0 } = {}) {
  const seen: string[] = [];
  let [given, written, mostHeld] = [0, 0, 0];
  const taking = (call: string) => async (chunks: Uint8Array[]) => {
    await nextTask();
    if (chunks.some(([byte]) => byte === failsAt)) throw new Error('Full');
    written += chunks.length;
    seen.push(`${call} ${chunks}`);
  };
  const abandon = async () => void seen.push('abandon');
  const writer = batched({ write: taking('write'), commit: taking('commit'), abandon }, 2);
  await writeWhole(Promise.resolve(writer), async (write) => {
    while (given < count) {
      if (++given === cancelsAt) throw new Error('Cancelled');
      mostHeld = Math.max(mostHeld, given - written);
      await write(Uint8Array.of(given));
    }
  }).catch(({ message }) => seen.push(message));
  return { seen, mostHeld };
}

test('batches arrive in order, and the rest with the commit', async () => {
  expect((await run(5)).seen).toEqual(['write 1,2', 'write 3,4', 'commit 5']);
});

test('no more than two batches are held, however slow the disk', async () => {
  expect((await run(100)).mostHeld).toBe(4);
});

test.each([4, 5, 20])(
  'after a failed batch, no more of %i bytes is written or committed',
  async (count) => {
    expect((await run(count, { failsAt: 3 })).seen).toEqual(['write 1,2', 'abandon', 'Full']);
  },
);

test('a file is abandoned only once the batch under way has ended', async () => {
  expect((await run(9, { cancelsAt: 3 })).seen).toEqual(['write 1,2', 'abandon', 'Cancelled']);
});
