import { ParseSpeeds, PDFDocument } from '@cantoo/pdf-lib';
import type { PDFPageProxy } from 'pdfjs-dist/legacy/build/pdf.mjs';

import { PIECE_BYTES } from '../protocol';
import { takePixels } from './canvas';
import { paintPage } from './paint-page';
import { Reading } from './reading';
import { singlePagePdf } from './single-page';
import type { Work } from './tasks';

const PROOF = { within: { width: 1400, height: 1400 } };
/** Out of 255. Less than this is the smoothing of an edge. */
const VISIBLE_DIFFERENCE = 48;

async function readWhole({ reading: { source }, signal, advance }: Work): Promise<Uint8Array> {
  const bytes = new Uint8Array(source.size);
  for (let at = 0; at < source.size; at += PIECE_BYTES) {
    signal.throwIfAborted();
    bytes.set(await source.readRange(at, Math.min(source.size, at + PIECE_BYTES)), at);
    advance(at / source.size);
  }
  return bytes;
}

/** Kept while the file is open, so that many pages cost one parse. Null where that failed. */
const parsedFiles = new WeakMap<Reading, Promise<PDFDocument | null>>();

async function parsed(work: Work): Promise<PDFDocument | null> {
  if (!parsedFiles.has(work.reading)) {
    const options = { password: '', updateMetadata: false, parseSpeed: ParseSpeeds.Fast };
    const parsing = PDFDocument.load(await readWhole(work), options).catch(() => null);
    parsedFiles.set(work.reading, parsing);
  }
  return parsedFiles.get(work.reading) ?? null;
}

async function looksLike(
  page: PDFPageProxy,
  copy: Uint8Array,
  signal: AbortSignal,
): Promise<boolean> {
  const reading = new Reading({
    size: copy.length,
    readRange: async (start, end) => copy.slice(start, end),
  });
  try {
    const [copied, original] = (await Promise.all(
      [await (await reading.document).getPage(1), page].map(async (each) =>
        takePixels(await paintPage(each, PROOF, signal)),
      ),
    )) as [ImageData, ImageData];
    return (
      copied.width === original.width &&
      copied.height === original.height &&
      copied.data.every(
        (value, at) => Math.abs(value - (original.data[at] ?? 0)) < VISIBLE_DIFFERENCE,
      )
    );
  } finally {
    reading.close();
  }
}

/**
 * The report prints this copy in place of the picture that the inspector pinned. It is made by
 * a second parser, which may read a damaged or edited file differently, so it is kept only if
 * it is drawn as the page is.
 */
export async function faithfulCopy(page: PDFPageProxy, work: Work): Promise<Uint8Array | null> {
  const { ref, view, rotate, userUnit } = page;
  if (!ref) return null;
  try {
    const source = await parsed(work);
    if (!source) return null;
    const copy = await singlePagePdf(source, { ref, view, rotate, userUnit });
    return (await looksLike(page, copy, work.signal)) ? copy : null;
  } catch {
    return null;
  }
}
