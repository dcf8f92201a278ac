import { noProgress, uncounted } from '@/lib/progress';
import type { LogSnapshot } from '@/domain/weld-log/weld-log';

import { historySheet } from './history-sheet';
import { weldersSheet } from './welders-sheet';
import { weldsSheet } from './welds-sheet';
import { writeCsv } from './write-csv';
import { workbookParts, zipParts } from './write-xlsx';

export type LogFormat = 'xlsx' | 'csv';

/** A CSV holds one table, the welds. The last argument has a `Progress` for each step. */
export async function exportLog(
  snapshot: LogSnapshot,
  format: LogFormat,
  { welds = noProgress, history = noProgress, text = noProgress, zip = noProgress } = {},
): Promise<Uint8Array> {
  if (format === 'csv') return writeCsv(await weldsSheet(snapshot, welds), text);
  const worksheets = [
    await weldsSheet(snapshot, welds),
    await historySheet(snapshot, history),
    await weldersSheet(snapshot, uncounted(history)),
  ];
  return zipParts(await workbookParts(worksheets, text), zip);
}
