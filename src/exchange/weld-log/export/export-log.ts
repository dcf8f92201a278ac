import { during, noPause } from '@/domain/slices';
import type { LogSnapshot } from '@/domain/weld-log';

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
  pause = noPause,
): Promise<Uint8Array> {
  if (format === 'csv') {
    return writeCsv(await weldsSheet(snapshot, during(pause, 0, 0.5)), during(pause, 0.5, 1));
  }
  const sheets = [
    await weldsSheet(snapshot, during(pause, 0, 0.1)),
    await historySheet(snapshot, during(pause, 0.1, 0.2)),
    await weldersSheet(snapshot, during(pause, 0.2, 0.2)),
  ];
  return writeXlsx(sheets, during(pause, 0.2, 1));
}
