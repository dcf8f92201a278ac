import type { Progress } from './progress';

/** Long enough that pausing costs little, short enough that a tap is answered at once. */
const SLICE_MS = 50;

/** Drawing the bar after every slice would take a good part of the job's time. */
const REDRAW_MS = 200;

/** How a long job is followed and stopped. */
export interface Watch {
  signal?: AbortSignal;
  onProgress?: (fraction: number) => void;
}

/** Runs work while the user is shown it. Null if they cancel it. */
export type ShowWork = <Result>(work: (watch: Watch) => Promise<Result>) => Promise<Result | null>;

export function stopIfCancelled(signal: AbortSignal | undefined): void {
  if (signal?.aborted) throw new Error('Cancelled.');
}

/** For the system's work, which cannot be stopped: rejects when cancelled, while the work goes on. */
export const unlessCancelled = <Result>(
  work: Promise<Result>,
  signal: AbortSignal | undefined,
): Promise<Result> =>
  new Promise((resolve, reject) => {
    signal?.addEventListener('abort', () => reject(new Error('Cancelled.')));
    work.then(resolve, reject);
  });

/** Drops the calls that come too soon after the last one drawn. */
export function throttled<Args extends unknown[]>(
  draw: (...args: Args) => unknown,
): (...args: Args) => void {
  let due = 0;
  return (...args) => {
    if (Date.now() < due) return;
    due = Date.now() + REDRAW_MS;
    draw(...args);
  };
}

type NextTask = (callback: () => void) => void;

let nextTask: NextTask = (callback) => setTimeout(callback, 0);

/** For launch: timers stall in the background, so each platform has its own way to let others run. */
export function setNextTask(platformsOwn: NextTask): void {
  nextTask = platformsOwn;
}

/** Makes a job's `Progress`. The fraction that it reports never goes back. */
export function progressOf({ signal, onProgress }: Watch = {}): Progress {
  let [reached, due] = [0, 0];
  return async (fraction = 0) => {
    if (fraction > reached) reached = fraction;
    if (Date.now() >= due) {
      onProgress?.(reached);
      // On a phone the files answer at once, so only a new task lets a tap through.
      await new Promise<void>((resume) => nextTask(resume));
      due = Date.now() + SLICE_MS;
    }
    stopIfCancelled(signal);
  };
}
