import { legacyHookDecode } from '@exodus/bytes/encoding-browser.js';
import { analyse } from 'chardet';

import { Refusal } from '@/domain/failures';
import { MAX_LOG_BYTES } from '@/domain/size-limits';
import { during, noPause, type Pause } from '@/domain/slices';
import type { PickedFile } from '@/platform/files/types';

import type { Table } from '../table';
import { empty, notASpreadsheet, tooLarge } from './refusals';
import { readTextTable } from './text-table';
import { slimWorkbook } from './unpack';
import { readWorkbook } from './workbook';

const ZIP = [0x50, 0x4b, 0x03, 0x04];
const OLD_EXCEL = [0xd0, 0xcf, 0x11, 0xe0];
const BINARY = /^%PDF|(?:[\0-\x08][^\0-\x08]*){8}/;
/** Many programs export a web page or XML under the name .xls. */
const MARKUP = /^\s*<(\?xml|!doctype|html|table|meta|head|style)/i;

const [SAMPLE_BYTES, CONTEXT_BYTES, BYTES_AT_ONCE] = [4096, 24, 65_536];

/** Codes are no language, so one ñ among them makes a weak case for Japanese. */
const LEAST_CONFIDENCE = 25;

/** Detection is slow, and learns nothing from plain ASCII, so it gets the words around the rest. */
async function sampleOf(bytes: Uint8Array, pause: Pause): Promise<Uint8Array> {
  const sample: number[] = [];
  for (let at = 0, next = 0; at < bytes.length && sample.length < SAMPLE_BYTES; at++) {
    if (at % BYTES_AT_ONCE === 0) await pause(at / bytes.length);
    if ((bytes[at] ?? 0) <= 0x7f) continue;
    sample.push(...bytes.subarray(Math.max(next, at - CONTEXT_BYTES), (next = at + CONTEXT_BYTES)));
  }
  return sample.length > 0 ? Uint8Array.from(sample) : bytes.subarray(0, SAMPLE_BYTES / 8);
}

function encodingOf(sample: Uint8Array): string {
  const [likeliest] = analyse(sample);
  return likeliest && likeliest.confidence >= LEAST_CONFIDENCE ? likeliest.name : 'windows-1252';
}

async function readTables(bytes: Uint8Array, pause: Pause): Promise<Table[]> {
  const startsWith = (mark: number[]): boolean => mark.every((byte, at) => bytes[at] === byte);
  if (startsWith(ZIP)) {
    return readWorkbook(await slimWorkbook(bytes, during(pause, 0, 0.8)), during(pause, 0.8, 1));
  }
  if (startsWith(OLD_EXCEL)) return readWorkbook({ data: bytes }, pause);
  const text = legacyHookDecode(bytes, encodingOf(await sampleOf(bytes, during(pause, 0, 0.2))));
  if (BINARY.test(text.slice(0, 1000))) throw notASpreadsheet();
  if (MARKUP.test(text)) return readWorkbook({ data: text }, pause);
  await pause(0.2);
  return [await readTextTable(text, during(pause, 0.2, 1))];
}

/** The file's sheets that hold something. Its content says what kind it is, not its name. */
export async function openLogFile(
  file: Pick<PickedFile, 'size' | 'readRange'>,
  pause = noPause,
): Promise<Table[]> {
  if (file.size > MAX_LOG_BYTES) throw tooLarge();
  if (file.size === 0) throw empty();
  await pause(0);
  const tables = await readTables(await file.readRange(0, file.size), pause).catch((error) => {
    throw error instanceof Refusal ? error : Object.assign(notASpreadsheet(), { cause: error });
  });
  await pause(1);
  const filled = tables.filter(({ rows }) => rows.length > 0);
  if (filled.length === 0) throw empty();
  return filled;
}
