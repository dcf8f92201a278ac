import { fromBase64, toBase64 } from '@exodus/bytes/base64.js';

import { PIECE_BYTES, type Bridge, type Job, type Order, type Outcome } from '../protocol';
import type { ByteSource } from '../types';
import { faultOf } from './faults';
import { Reading } from './reading';
import { runTask } from './tasks';

function sourceAcross(bridge: Bridge, { sourceId, sourceSize, chunkBytes }: Job): ByteSource {
  return {
    size: sourceSize,
    chunkBytes,
    async readRange(start, end) {
      const bytes = new Uint8Array(end - start);
      for (let at = start; at < end; at += PIECE_BYTES) {
        const piece = await bridge.read(sourceId, at, Math.min(end, at + PIECE_BYTES));
        bytes.set(fromBase64(piece), at - start);
      }
      return bytes;
    },
  };
}

function outcomeOf(
  bridge: Bridge,
  job: Job,
  reading: Reading,
  signal: AbortSignal,
): Promise<Outcome> {
  const work = (): ReturnType<typeof runTask> =>
    runTask(job.task, job.input, {
      reading,
      signal,
      advance: (fraction) => void bridge.advance(job.jobId, fraction),
      async send(bytes) {
        for (let at = 0; at < bytes.length && !signal.aborted; at += PIECE_BYTES) {
          await bridge.deliver(job.jobId, toBase64(bytes.subarray(at, at + PIECE_BYTES)));
        }
      },
    });
  const isLight = job.task === 'countPages' || job.task === 'words';
  return reading.runJob(work, signal, isLight).then(
    (result) => ({ result }),
    (error: unknown) => ({ fault: faultOf(error), detail: String(error) }),
  );
}

/** Carries out the app's orders until the function that it returns is called. */
export function serve(bridge: Bridge): () => void {
  const readings = new Map<number, Reading>();
  const running = new Map<number, AbortController>();
  let isServing = true;

  async function handleOrder(order: Order): Promise<void> {
    if (order.kind === 'cancel') return running.get(order.jobId)?.abort();
    if (order.kind === 'close') {
      readings.get(order.sourceId)?.close();
      return void readings.delete(order.sourceId);
    }
    const reading = readings.get(order.sourceId) ?? new Reading(sourceAcross(bridge, order));
    const controller = new AbortController();
    readings.set(order.sourceId, reading);
    running.set(order.jobId, controller);
    const outcome = await outcomeOf(bridge, order, reading, controller.signal);
    running.delete(order.jobId);
    await bridge.finish(order.jobId, outcome);
  }

  void (async () => {
    while (isServing)
      for (const order of await bridge.takeOrders()) if (isServing) void handleOrder(order);
  })();

  return () => {
    isServing = false;
    for (const controller of running.values()) controller.abort();
    for (const reading of readings.values()) reading.close();
  };
}
