import { drawingAndSheetKey } from '@/domain/drawing-numbers';
import { mapInSlices, type Pause } from '@/domain/slices';
import { WELD_FACT_KEYS, factText, WELD_FACT_NAMES } from '@/domain/weld-facts';
import { weldIdKey } from '@/domain/weld-ids';
import type { LoggedWeld, RowRemark } from '@/domain/weld-log';

import { rowPlace, type Table } from '../table';
import { distinctWelders } from './cell-values';

/**
 * One weld for each ID on a drawing. A later row for it, such as a second radiograph's, adds to the
 * first, unless the two disagree. `continued` are the rows whose ID cell is merged with the last.
 */
export async function joinRepeats(
  welds: readonly LoggedWeld[],
  table: Table,
  continued: ReadonlySet<number>,
  pause: Pause,
): Promise<{ welds: LoggedWeld[]; skipped: RowRemark[]; warnings: RowRemark[] }> {
  const firsts = new Map<string, LoggedWeld>();
  const [skipped, warnings]: [RowRemark[], RowRemark[]] = [[], []];
  await mapInSlices(welds, pause, (weld) => {
    const key = `${drawingAndSheetKey(weld)} ${weldIdKey(weld.code)} ${weld.exported?.recordId}`;
    const first = firsts.get(key);
    if (!first) {
      firsts.set(key, weld);
      return;
    }
    const { row, facts } = weld;
    const given = WELD_FACT_KEYS.filter((fact) => factText(facts, fact) !== '');
    const differing = given.filter((fact) => {
      return ![factText(facts, fact), ''].includes(factText(first.facts, fact));
    });
    const clash = differing.find((fact) => fact !== 'remarks');
    if (clash && !continued.has(row)) {
      const reason = `weld ${weld.code} is in row ${rowPlace(first.row, table)} too, where ${WELD_FACT_NAMES[clash]} differs`;
      skipped.push({ row, reason });
      return;
    }
    for (const fact of given) {
      const [was, is] = [first.facts, facts];
      if (!differing.includes(fact)) Object.assign(was, { [fact]: is[fact] });
      else if (fact === 'welders') was.welders = distinctWelders([...was.welders, ...is.welders]);
      else if (fact === 'heatNumbers') was[fact] = [...new Set([...was[fact], ...is[fact]])];
      else if (fact === 'weldDate') was.weldDate = [was.weldDate, is.weldDate].sort()[1] ?? null;
      else was[fact] = `${was[fact]}, ${is[fact]}`;
    }
    first.results.push(...weld.results);
    if (!continued.has(row)) {
      warnings.push({
        row,
        reason: `taken as more about weld ${first.code} of row ${rowPlace(first.row, table)}`,
      });
    }
  });
  return { welds: [...firsts.values()], skipped, warnings };
}
