import fc from 'fast-check';

import { createReadWriteLock } from './read-write-lock';

test('a write has its turn alone and in order, whatever ends first or fails', async () => {
  const job = fc.record({ isWrite: fc.boolean(), fails: fc.boolean() });
  await fc.assert(
    fc.asyncProperty(fc.scheduler(), fc.array(job, { maxLength: 12 }), async (scheduler, jobs) => {
      const lock = createReadWriteLock();
      const ended = new Set<number>();
      const tooEarly: number[] = [];
      const all = jobs.map(({ isWrite, fails }, place) =>
        lock[isWrite ? 'write' : 'read'](async () => {
          const isAwaited = (other, at) =>
            at < place && (isWrite || other.isWrite) && !ended.has(at);
          if (jobs.some(isAwaited)) tooEarly.push(place);
          await scheduler.schedule(Promise.resolve());
          ended.add(place);
          if (fails) throw new Error('Failed');
        }),
      );
      await scheduler.waitFor(Promise.allSettled(all));
      expect(tooEarly).toEqual([]);
      expect(ended.size).toBe(jobs.length);
    }),
    { seed: 1 },
  );
});

test('a read does not wait for a slower one', async () => {
  const lock = createReadWriteLock();
  void lock.read(() => new Promise(() => undefined));
  expect(await lock.read(async () => 'read')).toBe('read');
});
