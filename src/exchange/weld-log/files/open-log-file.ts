import { Refusal } from '@/domain/failures';
import { MAX_LOG_BYTES } from '@/domain/size-limits';
import { during, noPause, type Pause } from '@/domain/slices';
import type { PickedFile } from '@/platform/files/types';

import type { Table } from '../table';
import { decodeText } from './decode-text';
import { readOtherWorkbook } from './other-workbooks';
import { empty, notASpreadsheet, tooLarge } from './refusals';
import { readTextTable } from './text-table';
import { openArchive } from './xlsx/archive';
import { readXlsx } from './xlsx/read-xlsx';

const ZIP = [0x50, 0x4b, 0x03, 0x04];
const OLD_EXCEL = [0xd0, 0xcf, 0x11, 0xe0];
const PDF = [0x25, 0x50, 0x44, 0x46];
/** Many programs export a web page or XML under the name .xls. */
const MARKUP = /^\s*<(\?xml|!doctype|html|table|meta|head|style)/i;

async function readTables(bytes: Uint8Array, pause: Pause): Promise<Table[]> {
  const startsWith = (mark: number[]): boolean => mark.every((byte, at) => bytes[at] === byte);
  if (startsWith(ZIP)) {
    const archive = await openArchive(bytes, pause);
    const tables = await readXlsx(archive);
    if (tables) return tables;
    // SheetJS would unpack it with no limit.
    for (const name of archive.names) await archive.read(name, () => undefined);
    return readOtherWorkbook(bytes, pause);
  }
  if (startsWith(OLD_EXCEL)) return readOtherWorkbook(bytes, pause);
  if (startsWith(PDF)) throw notASpreadsheet();
  const text = decodeText(bytes);
  await pause(0.2);
  if (MARKUP.test(text.slice(0, 1000))) return readOtherWorkbook(text, pause);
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
