import { Semaphore } from 'async-mutex';

type Locked = <Result>(work: () => Promise<Result>) => Promise<Result>;

/** Far more than the screens send together. One beyond it would only wait for another to end. */
const MOST_READS = 64;

/** Reads run together, and a write runs alone. All start in the order they were asked for. */
export function createReadWriteLock(): { write: Locked; read: Locked } {
  const places = new Semaphore(MOST_READS);
  return {
    read: (work) => places.runExclusive(work),
    write: (work) => places.runExclusive(work, MOST_READS),
  };
}
