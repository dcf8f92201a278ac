import type { Disk } from './browser-disk';
import type { Answer, Call } from './browser-disk-worker';

const waiting = new Map<number, (answer: Answer) => void>();
let worker: Worker | undefined;
let lastId = 0;

function startWorker(): Worker {
  // Metro bundles a worker only where it is written just so.
  const started = new Worker(new URL('./browser-disk-worker', window.location.href));
  started.onmessage = ({ data }: MessageEvent<Answer>) => waiting.get(data.id)?.(data);
  // Its script did not load. The next call tries again.
  started.onerror = () => {
    started.terminate();
    worker = undefined;
    const error = { name: 'Error', message: 'The file store did not start.' };
    for (const [id, answer] of waiting) answer({ id, error });
  };
  return started;
}

/** Calls the worker. Bytes are handed over, not copied, so the caller loses their whole buffer. */
export async function onDisk<Name extends keyof Disk>(
  name: Name,
  ...args: Parameters<Disk[Name]>
): Promise<Awaited<ReturnType<Disk[Name]>>> {
  const id = ++lastId;
  const transfer = args.flatMap((arg) => (arg instanceof Uint8Array ? [arg.buffer] : []));
  (worker ??= startWorker()).postMessage({ id, name, args } satisfies Call, transfer);
  const { result, error } = await new Promise<Answer>((answer) => waiting.set(id, answer));
  waiting.delete(id);
  if (error) throw new DOMException(error.message, error.name);
  return result as Awaited<ReturnType<Disk[Name]>>;
}
