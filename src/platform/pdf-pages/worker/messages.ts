import type { PageLimit } from '../protocol';

/** What the worker says besides pdf.js's own messages. */
export interface WorkerMessage {
  warning?: string;
  overLimit?: PageLimit;
}

export const tellEngine = (message: WorkerMessage): void => postMessage(message);

/** Starts the tag of text that is on a layer. */
export const LAYER_TAG = 'On layer ';

/** A picture of one bit to a pixel, with each row starting on a byte. A 0 is ink. */
export interface PackedScan {
  data: Uint8Array;
  width: number;
  height: number;
  /** As RGBA. A stencil has none: it is painted in the current colour. */
  colors?: Record<'ink' | 'paper', number[]>;
}

/** pdf.js is left to draw smaller pictures. */
export const LEAST_SCAN_PIXELS = 250_000;
