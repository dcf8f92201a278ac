import { MAX_LOG_BYTES } from '@/domain/records/size-limits';
import { Refusal } from '@/lib/failures';
import { noProgress, type Progress } from '@/lib/progress';
import type { PickedFile } from '@/platform/files/types';

import { codePageSamples } from '../code-pages';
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

async function readTables(
  bytes: Uint8Array,
  progress: Progress,
  codePage?: string,
): Promise<Table[]> {
  const startsWith = (mark: number[]): boolean => mark.every((byte, at) => bytes[at] === byte);
  if (startsWith(ZIP)) {
    const archive = await openArchive(bytes, progress);
    const tables = await readXlsx(archive);
    if (tables) return tables;
    // Checks the unpacked size first, since SheetJS would unpack it with no limit.
    for (const name of archive.names) await archive.read(name, () => undefined);
    return readOtherWorkbook(bytes, progress);
  }
  if (startsWith(OLD_EXCEL)) return readOtherWorkbook(bytes, progress);
  if (startsWith(PDF)) throw notASpreadsheet();
  const { text, encoding } = decodeText(bytes, codePage);
  await progress();
  const tables = MARKUP.test(text.slice(0, 1000))
    ? await readOtherWorkbook(text, progress)
    : [await readTextTable(text, progress)];
  const codePages = codePageSamples(bytes, text, encoding);
  return tables.map((table) => ({ ...table, codePages }));
}

/** The file's non-empty worksheets. Its kind is detected from its content, not its name. */
export async function openLogFile(
  file: Pick<PickedFile, 'size' | 'readRange'>,
  progress = noProgress,
  codePage?: string,
): Promise<Table[]> {
  if (file.size > MAX_LOG_BYTES) throw tooLarge();
  if (file.size === 0) throw empty();
  await progress();
  const bytes = await file.readRange(0, file.size);
  const tables = await readTables(bytes, progress, codePage).catch((error) => {
    throw error instanceof Refusal ? error : Object.assign(notASpreadsheet(), { cause: error });
  });
  await progress(1);
  const filled = tables.filter(({ rows }) => rows.length > 0);
  if (filled.length === 0) throw empty();
  return filled;
}
