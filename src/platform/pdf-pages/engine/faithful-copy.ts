import { ParseSpeeds, PDFDocument } from '@cantoo/pdf-lib';
import type { PDFPageProxy } from 'pdfjs-dist/legacy/build/pdf.mjs';

import { PIECE_BYTES } from '../protocol';
import { everyBand } from './bands';
import { pixelsOf, release } from './canvas';
import { paintPage } from './paint-page';
import type { Reading } from './reading';
import { singlePagePdf } from './single-page';
import type { Work } from './work';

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
    const options = { password: '', updateMetadata: false, parseSpeed: ParseSpeeds.Medium };
    const parsing = PDFDocument.load(await readWhole(work), options).catch(() => null);
    parsedFiles.set(work.reading, parsing);
  }
  return parsedFiles.get(work.reading) ?? null;
}

function areAlike(one: Uint8ClampedArray, other: Uint8ClampedArray): boolean {
  for (let at = 0; at < one.length; at++) {
    if (Math.abs((one[at] ?? 0) - (other[at] ?? 0)) >= VISIBLE_DIFFERENCE) return false;
  }
  return true;
}

async function looksLike(
  page: PDFPageProxy,
  copy: Uint8Array,
  { reading, signal }: Work,
): Promise<boolean> {
  const canvases = await Promise.all([
    reading.beside(copy, async (pdf) => paintPage(await pdf.getPage(1), PROOF, signal)),
    paintPage(page, PROOF, signal),
  ]);
  const [copied, original] = [pixelsOf(canvases[0]), pixelsOf(canvases[1])];
  try {
    if (copied.width !== original.width || copied.height !== original.height) return false;
    return await everyBand(original, (...band) =>
      areAlike(copied.rows(...band), original.rows(...band)),
    );
  } finally {
    canvases.forEach(release);
  }
}

/**
 * Returns a copy of the page only if it renders like the original. The report prints it in place of
 * the picture that was pinned, and a second parser makes it, which may read a damaged or edited
 * file differently.
 */
export async function faithfulCopy(page: PDFPageProxy, work: Work): Promise<Uint8Array | null> {
  const { ref, view, rotate, userUnit } = page;
  if (!ref) return null;
  try {
    const source = await parsed(work);
    if (!source) return null;
    const copy = await singlePagePdf(source, { ref, view, rotate, userUnit });
    return (await looksLike(page, copy, work)) ? copy : null;
  } catch {
    return null;
  }
}
