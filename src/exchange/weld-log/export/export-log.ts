import { subProgress, noProgress } from '@/lib/progress';
import type { LogSnapshot } from '@/domain/weld-log/weld-log';

import { historySheet } from './history-sheet';
import { weldersSheet } from './welders-sheet';
import { weldsSheet } from './welds-sheet';
import { writeCsv } from './write-csv';
import { writeXlsx } from './write-xlsx';

export type LogFormat = 'xlsx' | 'csv';

/** A CSV holds one table, the welds. */
export async function exportLog(
  snapshot: LogSnapshot,
  format: LogFormat,
  progress = noProgress,
): Promise<Uint8Array> {
  if (format === 'csv') {
    return writeCsv(
      await weldsSheet(snapshot, subProgress(progress, 0, 0.5)),
      subProgress(progress, 0.5, 1),
    );
  }
  const worksheets = [
    await weldsSheet(snapshot, subProgress(progress, 0, 0.1)),
    await historySheet(snapshot, subProgress(progress, 0.1, 0.2)),
    await weldersSheet(snapshot, subProgress(progress, 0.2, 0.2)),
  ];
  return writeXlsx(worksheets, subProgress(progress, 0.2, 1));
}
