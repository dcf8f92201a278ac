import type { LogSnapshot } from '@/domain/weld-log';

import type { Pause } from '../table';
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
  pause: Pause = async () => undefined,
): Promise<Uint8Array> {
  await pause(0);
  const welds = weldsSheet(snapshot);
  if (format === 'csv') return writeCsv(welds);
  return writeXlsx([welds, historySheet(snapshot), weldersSheet(snapshot)], pause);
}
