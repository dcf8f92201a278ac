// Runs inside pdf.js's worker, for what its options cannot do.
import type { Internals } from './internals';
import { markLayersInText } from './layers';
import { limitPages } from './limits';
import { drawPlainMarkups } from './markups';
import { tellEngine } from './messages';
import { keepScansPacked } from './scans';

export function adaptWorker(internals: Internals): void {
  // A warning is all the sign that pdf.js gives of having skipped a damaged part.
  console.warn = (warning) => tellEngine({ warning: String(warning) });
  keepScansPacked(internals);
  drawPlainMarkups(internals);
  markLayersInText(internals);
  // Last, so that it runs first: it replaces the stream by which the layers are looked up.
  limitPages(internals);
}
