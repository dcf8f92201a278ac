import { utf8fromStringLoose, utf8toStringLoose } from '@exodus/bytes/utf8.js';
import { Unzip, UnzipInflate, zipSync } from 'fflate';

import { joined } from '@/domain/pieces';
import { MAX_UNPACKED_LOG_BYTES } from '@/domain/size-limits';
import { during, type Pause } from '@/domain/slices';

import { notASpreadsheet, tooLargeUnpacked } from './refusals';
import { sharedTexts, siftSheet, type SiftedRows } from './sift-sheet';

/** Deflate grows a thousandfold at most, so one piece overshoots the limit by little. */
const PIECE = 4 * 1024;
const UNREAD = /\/(media|embeddings|printerSettings|pivotCache)\/|calcChain|vbaProject|thumbnail/i;
const [SHEET, SHARED_TEXTS] = [/<(\w+:)?worksheet\b/, /<(\w+:)?sst\b/];
const HEAD_BYTES = 2000;

/** A workbook with little left in it, and by each sheet's mark the rows that were taken out. */
export interface SlimWorkbook {
  data: Uint8Array | string;
  sifted?: Map<string, SiftedRows>;
}

/** Its size is counted as it unpacks, since the sizes that an archive declares can be false. */
async function unpack(bytes: Uint8Array, pause: Pause): Promise<Map<string, Uint8Array>> {
  const parts = new Map<string, Uint8Array[]>();
  let [unpacked, unfinished] = [0, 0];
  const archive = new Unzip((part) => {
    if (UNREAD.test(part.name)) return;
    if (unpacked + (part.originalSize ?? 0) > MAX_UNPACKED_LOG_BYTES) throw tooLargeUnpacked();
    const pieces: Uint8Array[] = [];
    parts.set(part.name, pieces);
    unfinished++;
    part.ondata = (error, piece, isLast) => {
      if (error) throw error;
      unpacked += piece.length;
      pieces.push(piece);
      if (isLast) unfinished--;
    };
    part.start();
  });
  archive.register(UnzipInflate);
  for (let at = 0; at < bytes.length; at += PIECE) {
    archive.push(bytes.subarray(at, at + PIECE), at + PIECE >= bytes.length);
    if (unpacked > MAX_UNPACKED_LOG_BYTES) throw tooLargeUnpacked();
    await pause(at / bytes.length);
  }
  if (unfinished > 0) throw notASpreadsheet();
  return new Map([...parts].map(([name, pieces]) => [name, joined(pieces.splice(0))]));
}

export async function slimWorkbook(bytes: Uint8Array, pause: Pause): Promise<SlimWorkbook> {
  const parts = await unpack(bytes, during(pause, 0, 0.3));
  // Programs name the parts as they like.
  const starting = (root: RegExp): [string, Uint8Array][] =>
    [...parts].filter(([, part]) => root.test(utf8toStringLoose(part.subarray(0, HEAD_BYTES))));
  const shared = starting(SHARED_TEXTS).flatMap(([name, part]) => {
    parts.set(name, utf8fromStringLoose('<sst></sst>'));
    return sharedTexts(utf8toStringLoose(part));
  });
  const sheets = starting(SHEET);
  const size = sheets.reduce((sum, [, { length }]) => sum + length, 0);
  const sifted = new Map<string, SiftedRows>();
  let reached = 0.3;
  for (const [name, part] of sheets) {
    const step = during(pause, reached, (reached += (0.7 * part.length) / size));
    const mark = `sheet ${sifted.size}`;
    const { remaining, rows } = await siftSheet(mark, utf8toStringLoose(part), shared, step);
    parts.set(name, utf8fromStringLoose(remaining));
    sifted.set(mark, rows);
  }
  return { data: zipSync(Object.fromEntries(parts), { level: 0 }), sifted };
}
