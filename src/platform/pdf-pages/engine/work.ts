import type { Reading } from './reading';

/** What each task is given. */
export interface Work {
  reading: Reading;
  signal: AbortSignal;
  advance(fraction: number): void;
  send(bytes: Uint8Array): Promise<void>;
}
