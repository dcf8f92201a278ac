import { utils, write, type BookType, type WorkSheet } from '@e965/xlsx';

import { importLog } from '@/data/commands/weld-log/import-log';
import { getImportTarget } from '@/data/queries/weld-log';
import type { Store } from '@/data/store';
import { planImport, type ImportChoices } from '@/domain/weld-log/import-plan';
import {
  keepableColumns,
  withKept,
  withProjectFields,
} from '@/exchange/weld-log/columns/kept-columns';
import { describeLog } from '@/exchange/weld-log/describe-log';
import { openLogFile } from '@/exchange/weld-log/files/open-log-file';
import { rankLayouts } from '@/exchange/weld-log/find-layout';
import { knownMeanings } from '@/exchange/weld-log/questions';
import { readLog } from '@/exchange/weld-log/read-log';
import { dayOf } from '@/lib/dates';

export const TODAY = '2027-01-06';

type LogFile = Uint8Array | string;

/** `keeps` are the headings that the user ticks under Keep other columns. */
export type LogChoices = Partial<ImportChoices> & { fileName?: string; keeps?: string[] };

export function openLog(file: LogFile) {
  const bytes = typeof file === 'string' ? new TextEncoder().encode(file) : file;
  return openLogFile({ size: bytes.length, readRange: async () => bytes });
}

/** What `npm run read-log` prints. */
export const proposalFor = async (file: LogFile) => describeLog(await openLog(file), TODAY);

export const worksheetOf = (rows: unknown[][], merges: string[] = []): WorkSheet => ({
  ...utils.aoa_to_sheet(rows),
  '!merges': merges.map(utils.decode_range),
});

export function workbookOf(worksheets: Record<string, WorkSheet>, bookType: BookType = 'xlsx') {
  const book = { SheetNames: Object.keys(worksheets), Sheets: worksheets };
  return new Uint8Array(write(book, { type: 'array', bookType }));
}

/** What the preview shows, once the user has said that ACC is Accept and REJ is Reject. */
export async function planFor(
  store: Store,
  projectId: string,
  file: LogFile,
  { keeps = [], ...choices }: LogChoices = {},
) {
  const target = await store.read((db) => getImportTarget(db, projectId));
  const { ownFields } = target.basis;
  const proposed = withProjectFields((await rankLayouts(await openLog(file)))[0]!, ownFields);
  const ticked = keepableColumns(proposed).filter(({ label }) => keeps.includes(label));
  const layout = withKept(
    proposed,
    ticked.map(({ column }) => column),
  );
  const today = [TODAY, dayOf(store.now())].sort()[1]!;
  const { welds, newFields } = await readLog(layout, { today, ownFields });
  const meanings = knownMeanings(
    layout,
    { ACC: 'accept', REJ: 'reject' },
    target.basis.dispositions,
  );
  return planImport(welds, target, { meanings, newFields, ...choices });
}

export async function importFile(
  store: Store,
  projectId: string,
  file: LogFile,
  { fileName = 'log.csv', ...choices }: LogChoices = {},
  pause?: Parameters<typeof importLog>[3],
) {
  const plan = await planFor(store, projectId, file, choices);
  return importLog(store, projectId, { fileName, plan }, pause);
}
