// Runs in the browser, for `finder-in-browser.ts`: the app's job and PDF engine, with no screens.
import { fromBase64 } from '@exodus/bytes/base64.js';

import { findWelds } from '../../../src/jobs/weld-finder/find-welds';
import type { FileStore } from '../../../src/platform/files/types';
import { openPdf, openWeldFinder } from '../../../src/platform/pdf-pages';
import { dispatcher } from '../../../src/platform/pdf-pages/dispatcher';
import { serve } from '../../../src/platform/pdf-pages/engine/serve';

let stop: (() => void) | undefined;
dispatcher.subscribe(() => {
  stop?.();
  stop = dispatcher.wantedEngine() === null ? undefined : serve(dispatcher.bridge);
});

const sourceOf = (blob: Blob) => ({
  size: blob.size,
  readRange: async (start: number, end: number) =>
    new Uint8Array(await blob.slice(start, end).arrayBuffer()),
});

/** The copy of a first page that an import keeps. */
async function storedPage(file: Blob) {
  const pdf = await openPdf(sourceOf(file));
  const pieces: BlobPart[] = [];
  const isCopied = await pdf.extract(1, {
    write: async (piece) => void pieces.push(piece.slice()),
  });
  pdf.close();
  if (!isCopied) throw new Error('The import would keep no copy of this page.');
  return new Blob(pieces);
}

async function find(base64: string, cancelsMidway: boolean) {
  const file = new Blob([fromBase64(base64)]);
  const isPdf = (await file.slice(0, 4).text()) === '%PDF';
  const stored = sourceOf(isPdf ? await storedPage(file) : file);
  const files = { open: async (_path) => stored } as FileStore;
  const sheet = { imagePath: 'picture', pdfPath: isPdf ? 'page' : null };

  const controller = new AbortController();
  const onProgress = () => cancelsMidway && controller.abort();
  const start = performance.now();
  let [lastTick, longestPauseMs] = [start, 0];
  const ticker = setInterval(() => {
    longestPauseMs = Math.max(longestPauseMs, performance.now() - lastTick);
    lastTick = performance.now();
  }, 4);
  const welds = await findWelds(files, openWeldFinder, sheet, {
    signal: controller.signal,
    onProgress,
  }).finally(() => clearInterval(ticker));
  return { welds, ms: performance.now() - start, longestPauseMs };
}

export type Find = typeof find;
Object.assign(globalThis, { findWeldsIn: find });
