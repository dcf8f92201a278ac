import { legacyHookDecode } from '@exodus/bytes/encoding-browser.js';
import { analyse } from 'chardet';

import { Refusal } from '@/domain/failures';
import { MAX_LOG_BYTES } from '@/domain/size-limits';
import type { PickedFile } from '@/platform/files/types';

import type { Pause, Table } from '../table';
import { empty, notASpreadsheet, tooLarge } from './refusals';
import { readTextTable } from './text-table';
import { slimWorkbook } from './unpack';
import { readWorkbook } from './workbook';

const ZIP = [0x50, 0x4b, 0x03, 0x04];
const OLD_EXCEL = [0xd0, 0xcf, 0x11, 0xe0];
const BINARY = /^%PDF|(?:[\0-\x08][^\0-\x08]*){8}/;
/** Many programs export a web page or XML under the name .xls. */
const MARKUP = /^\s*<(\?xml|!doctype|html|table|meta|head|style)/i;

const SAMPLE_BYTES = 64 * 1024;

/** Codes are no language, so one ñ among them makes a weak case for Japanese. */
const LEAST_CONFIDENCE = 25;

function encodingOf(bytes: Uint8Array): string {
  // Detection is slow, and learns nothing from the plain ASCII before this.
  const start = Math.max(0, bytes.findIndex((byte) => byte > 0x7f) - 1024) & ~1;
  const [likeliest] = analyse(bytes.subarray(start, start + SAMPLE_BYTES));
  return likeliest && likeliest.confidence >= LEAST_CONFIDENCE ? likeliest.name : 'windows-1252';
}

async function readTables(bytes: Uint8Array, pause: Pause): Promise<Table[]> {
  const startsWith = (mark: number[]): boolean => mark.every((byte, at) => bytes[at] === byte);
  const workbook = async (data: Uint8Array | string): Promise<Table[]> => {
    await pause(0.5);
    return readWorkbook(data);
  };
  if (startsWith(ZIP)) return workbook(await slimWorkbook(bytes, (done) => pause(done * 0.4)));
  if (startsWith(OLD_EXCEL)) return workbook(bytes);
  const text = legacyHookDecode(bytes, encodingOf(bytes));
  if (BINARY.test(text.slice(0, 1000))) throw notASpreadsheet();
  if (MARKUP.test(text)) return workbook(text);
  await pause(0.5);
  return [readTextTable(text)];
}

/** The file's sheets that hold something. Its content says what kind it is, not its name. */
export async function openLogFile(
  file: Pick<PickedFile, 'size' | 'readRange'>,
  pause: Pause = async () => undefined,
): Promise<Table[]> {
  if (file.size > MAX_LOG_BYTES) throw tooLarge();
  if (file.size === 0) throw empty();
  await pause(0);
  const tables = await readTables(await file.readRange(0, file.size), pause).catch((error) => {
    throw error instanceof Refusal ? error : Object.assign(notASpreadsheet(), { cause: error });
  });
  await pause(0.9);
  const filled = tables.filter(({ rows }) => rows.length > 0);
  if (filled.length === 0) throw empty();
  return filled;
}
