/** Long enough that pausing costs little, short enough that a tap is answered at once. */
const SLICE_MS = 50;

/** How a long job is followed and stopped. */
export interface Watch {
  signal?: AbortSignal;
  onProgress?: (fraction: number) => void;
}

export function stopIfCancelled(signal: AbortSignal | undefined): void {
  if (signal?.aborted) throw new Error('Cancelled.');
}

/** Counts work towards `total`, and is where a cancelled job stops. */
export function meter(total: number, { signal, onProgress }: Watch): (amount: number) => void {
  let done = 0;
  return (amount) => {
    stopIfCancelled(signal);
    done += amount;
    onProgress?.(Math.min(1, done / total));
  };
}

/** Gives a pause to await often. Now and then it lets the screen draw; it throws once cancelled. */
export function pacer(signal: AbortSignal | undefined, onPause: () => void): () => Promise<void> {
  let due = 0;
  return async () => {
    if (Date.now() >= due) {
      onPause();
      // On a phone the files answer at once, so only a timer lets a tap through.
      await new Promise((resume) => setTimeout(resume, 0));
      due = Date.now() + SLICE_MS;
    }
    stopIfCancelled(signal);
  };
}
