import type { LogSnapshot } from '@/domain/weld-log/weld-log';
import { noProgress, uncounted } from '@/lib/progress';

import { historyWorksheet } from './history-worksheet';
import { weldersWorksheet } from './welders-worksheet';
import { weldsWorksheet } from './welds-worksheet';
import { writeCsv } from './write-csv';
import { workbookParts, zipParts } from './write-xlsx';

export type LogFormat = 'xlsx' | 'csv';

/** A CSV holds one table, the welds. The last argument has a `Progress` for each step. */
export async function exportLog(
  snapshot: LogSnapshot,
  format: LogFormat,
  { welds = noProgress, history = noProgress, text = noProgress, zip = noProgress } = {},
): Promise<Uint8Array> {
  if (format === 'csv') return writeCsv(await weldsWorksheet(snapshot, welds), text);
  const worksheets = [
    await weldsWorksheet(snapshot, welds),
    await historyWorksheet(snapshot, history),
    await weldersWorksheet(snapshot, uncounted(history)),
  ];
  return zipParts(await workbookParts(worksheets, text), zip);
}
