import type { DiskJobs } from './browser-disk-jobs';
import { batchedPosts, type Answer, type Call } from './browser-messages';
import { nextTask } from '../next-task';

const waiting = new Map<number, (answer: Answer) => void>();
let worker: Worker | undefined;
let lastId = 0;

function settle(answer: Answer): void {
  waiting.get(answer.id)?.(answer);
  waiting.delete(answer.id);
}

/** For a worker that did not load. The next call starts another. */
function failAll(): void {
  worker?.terminate();
  worker = undefined;
  const error = { name: 'Error', message: 'The file store did not start.' };
  for (const id of waiting.keys()) settle({ id, error });
}

function startWorker(): Worker {
  // Metro bundles a worker only where it is written in this form.
  const started = new Worker(new URL('./browser-disk-worker', window.location.href));
  started.onmessage = ({ data }: MessageEvent<Answer[]>) => data.forEach(settle);
  started.onerror = failAll;
  return started;
}

const post = batchedPosts<Call>((calls, transfer) => {
  // A call that has been failed meanwhile must not run after all.
  const live = calls.filter(({ id }) => waiting.has(id));
  try {
    (worker ??= startWorker()).postMessage(live, transfer);
  } catch {
    failAll();
  }
}, nextTask);

/** Runs a job in the worker. The caller loses the buffer of any bytes that it passes. */
export async function onDisk<Name extends keyof DiskJobs>(
  name: Name,
  ...args: Parameters<DiskJobs[Name]>
): Promise<Awaited<ReturnType<DiskJobs[Name]>>> {
  const id = ++lastId;
  const answer = new Promise<Answer>((resolve) => waiting.set(id, resolve));
  post({ id, name, args }, waiting.size === 1);
  const { result, error } = await answer;
  if (error) throw new DOMException(error.message, error.name);
  return result as Awaited<ReturnType<DiskJobs[Name]>>;
}
