// eslint-disable-next-line import/no-unresolved -- metro.config.js resolves it
import { worker as workerSource } from 'pdfjs-resources';

const WORKER_URL = URL.createObjectURL(new Blob([workerSource], { type: 'text/javascript' }));
const SPARE_MS = 1000;

const spares = new Map<Worker, ReturnType<typeof setTimeout>>();

export function takeWorker(): Worker {
  const [spare] = spares.keys();
  if (!spare) return new Worker(WORKER_URL);
  clearTimeout(spares.get(spare));
  spares.delete(spare);
  return spare;
}

/** Keeps it a moment for a set's next file, since a worker takes longer to start than a title block to read. */
export function spareWorker(worker: Worker): void {
  const end = (): void => {
    spares.delete(worker);
    worker.terminate();
  };
  spares.set(worker, setTimeout(end, SPARE_MS));
}
