import { utils, write, type BookType, type WorkSheet } from '@e965/xlsx';

import { importLog, type LogImport } from '@/data/commands/import-log';
import { listDispositions } from '@/data/queries/labels';
import type { Store } from '@/data/store';
import { describeLog } from '@/exchange/weld-log/describe-log';
import { openLogFile } from '@/exchange/weld-log/files/open-log-file';
import { rankLayouts } from '@/exchange/weld-log/layout';
import { knownMeanings } from '@/exchange/weld-log/questions';
import { readLog } from '@/exchange/weld-log/read-log';

export const TODAY = '2027-01-06';

type LogFile = Uint8Array | string;

export function openLog(file: LogFile) {
  const bytes = typeof file === 'string' ? new TextEncoder().encode(file) : file;
  return openLogFile({ size: bytes.length, readRange: async () => bytes });
}

/** What `npm run read-log` prints. */
export const proposalFor = async (file: LogFile) => describeLog(await openLog(file), TODAY);

export const sheetOf = (rows: unknown[][], merges: string[] = []): WorkSheet => ({
  ...utils.aoa_to_sheet(rows),
  '!merges': merges.map(utils.decode_range),
});

export function workbookOf(sheets: Record<string, WorkSheet>, bookType: BookType = 'xlsx') {
  const book = { SheetNames: Object.keys(sheets), Sheets: sheets };
  return new Uint8Array(write(book, { type: 'array', bookType }));
}

export async function importFile(
  store: Store,
  projectId: string,
  file: LogFile,
  choices: Partial<LogImport> = {},
  pause?: Parameters<typeof importLog>[3],
) {
  const layout = (await rankLayouts(await openLog(file)))[0]!;
  const { welds } = await readLog(layout, { today: TODAY });
  const meanings = knownMeanings(
    layout,
    { ACC: 'accept', REJ: 'reject' },
    await store.read(listDispositions),
  );
  return importLog(store, projectId, { fileName: 'log.csv', welds, meanings, ...choices }, pause);
}
