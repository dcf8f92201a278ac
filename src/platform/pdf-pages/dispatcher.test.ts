import { Dispatcher, START_LIMIT_MS } from './dispatcher';
import type { Job } from './protocol';

const source = { size: 3, readRange: async () => Uint8Array.of(1, 2, 3) };

function opened(from = source) {
  const dispatcher = new Dispatcher();
  const sourceId = dispatcher.attach(from);
  const count = (options = {}) => dispatcher.run(sourceId, 'countPages', null, options);
  const takeJob = async () => (await dispatcher.bridge.takeOrders())[0] as Job;
  return { dispatcher, bridge: dispatcher.bridge, sourceId, count, takeJob };
}

test('an engine is wanted from the first job until the last file is closed', async () => {
  const { dispatcher, bridge, sourceId, count, takeJob } = opened();
  expect(dispatcher.wantedEngine()).toBeNull();
  const counting = count();
  await bridge.finish((await takeJob()).jobId, { result: 5 });
  expect(await counting).toBe(5);
  expect(dispatcher.wantedEngine()).not.toBeNull();
  dispatcher.detach(sourceId);
  expect(dispatcher.wantedEngine()).toBeNull();
});

test('when the web view dies its job fails, and the next gets a new one on the same file', async () => {
  const { dispatcher, bridge, count, takeJob } = opened();
  const lost = count();
  await takeJob();
  const deadEngine = dispatcher.wantedEngine();
  void bridge.takeOrders();
  dispatcher.loseEngine();
  await expect(lost).rejects.toThrow('ran out of memory');

  const counting = count();
  expect([null, deadEngine]).not.toContain(dispatcher.wantedEngine());
  const job = await takeJob();
  expect(await bridge.read(job.sourceId, 0, 3)).toBe('AQID');
  await bridge.finish(job.jobId, { result: 5 });
  expect(await counting).toBe(5);
});

test('a web view that never starts fails its job, and one that has started may take its time', async () => {
  jest.useFakeTimers();
  const { dispatcher, bridge, count, takeJob } = opened();
  const waiting = count();
  dispatcher.expectStart(dispatcher.wantedEngine()!);
  jest.advanceTimersByTime(START_LIMIT_MS);
  await expect(waiting).rejects.toThrow('system’s web view');

  const counting = count();
  dispatcher.expectStart(dispatcher.wantedEngine()!);
  const { jobId } = await takeJob();
  jest.advanceTimersByTime(2 * START_LIMIT_MS);
  await bridge.finish(jobId, { result: 5 });
  expect(await counting).toBe(5);
  jest.useRealTimers();
});

test('a cancelled job ends at once, tells the engine, and writes nothing more', async () => {
  const { bridge, count, takeJob } = opened();
  const [controller, onPiece] = [new AbortController(), jest.fn()];
  const counting = count({ signal: controller.signal, onPiece });
  const { jobId } = await takeJob();
  controller.abort();
  await expect(counting).rejects.toThrow('Cancelled');
  expect(await bridge.takeOrders()).toEqual([{ kind: 'cancel', jobId }]);
  await bridge.deliver(jobId, 'AQID');
  expect(onPiece).not.toHaveBeenCalled();
});

test('a failed read fails the job with its own cause, not as a damaged PDF', async () => {
  const cause = new Error('The card was removed.');
  const { bridge, sourceId, count } = opened({ size: 3, readRange: () => Promise.reject(cause) });
  const outcomes = await Promise.allSettled([count(), bridge.read(sourceId, 0, 3)]);
  expect(outcomes[0]).toEqual({ status: 'rejected', reason: cause });
});
