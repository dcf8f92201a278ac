import { utf8fromStringLoose, utf8toStringLoose } from '@exodus/bytes/utf8.js';
import { Unzip, UnzipInflate, zipSync } from 'fflate';

import { MAX_UNPACKED_LOG_BYTES } from '@/domain/size-limits';

import type { Pause } from '../table';
import { MAX_ROWS, notASpreadsheet, tooLargeUnpacked, tooManyWelds } from './refusals';

/** Deflate grows a thousandfold at most, so one piece overshoots the limit by little. */
const PIECE = 16 * 1024;
const UNREAD = /\/(media|embeddings|printerSettings)\/|vbaProject|thumbnail/i;
const SHEET = /worksheets\/[^/]+\.xml$/;
const EMPTY_CELL = /<c r="[^<>]*\/>|<c r="[^<>]*><\/c>/g;
const EMPTY_ROW = /<row r="[^<>]*(?:\/>|><\/row>)/g;

function joined(pieces: Uint8Array[]): Uint8Array {
  const whole = new Uint8Array(pieces.reduce((sum, { length }) => sum + length, 0));
  let at = 0;
  for (const piece of pieces) {
    whole.set(piece, at);
    at += piece.length;
  }
  return whole;
}

/** Formatting a whole column can write a million rows that hold nothing. */
function withoutEmptyRows(sheet: Uint8Array): Uint8Array {
  const xml = utf8toStringLoose(sheet).replace(EMPTY_CELL, '').replace(EMPTY_ROW, '');
  if (xml.split('</row>', MAX_ROWS + 2).length > MAX_ROWS + 1) throw tooManyWelds();
  return utf8fromStringLoose(xml);
}

/**
 * The workbook again, uncompressed and with only what there is to read. Its size is counted as it
 * unpacks, since the sizes that an archive declares can be false.
 */
export async function slimWorkbook(bytes: Uint8Array, pause: Pause): Promise<Uint8Array> {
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
  const slim = [...parts].map(([name, pieces]) => {
    const part = joined(pieces.splice(0));
    return [name, SHEET.test(name) ? withoutEmptyRows(part) : part] as const;
  });
  return zipSync(Object.fromEntries(slim), { level: 0 });
}
