import { withCutOut } from '@/domain/statuses/fixed-statuses';
import { tallyOf } from '@/domain/statuses/tally';
import type { ExportedWeld, LogSnapshot } from '@/domain/weld-log/weld-log';
import { weldersOf } from '@/domain/welds/weld-facts';
import { weldIdKey, weldIdSortKey } from '@/domain/welds/weld-ids';
import { mapInSlices, type Progress } from '@/lib/progress';

import { columnsFor, worksheetOf, type Worksheet } from './worksheet';

const NOBODY = 'No welder given';

/** A weld counts once for everyone who touched it, repairs included. */
export async function weldersWorksheet(
  { welds, statuses }: LogSnapshot,
  progress: Progress,
): Promise<Worksheet> {
  const welders = new Map<string, { name: string; own: Set<ExportedWeld> }>();
  await mapInSlices(welds, progress, (weld) => {
    const names = weldersOf(weld, weld.entries);
    for (const name of names.length > 0 ? names : [NOBODY]) {
      const welder = welders.get(weldIdKey(name)) ?? { name, own: new Set() };
      welders.set(weldIdKey(name), welder);
      welder.own.add(weld);
    }
  });
  const place = (name: string): string => (name === NOBODY ? '\uFFFF' : weldIdSortKey(name));
  const rows = [...welders.values()]
    .sort((a, b) => (place(a.name) < place(b.name) ? -1 : 1))
    .map(({ name, own }) => ({ name, count: own.size, tally: tallyOf([...own]) }));
  const column = columnsFor<(typeof rows)[number]>();
  const lines = withCutOut(statuses).filter(
    ({ id, isHidden }) => !isHidden || rows.some(({ tally }) => tally[id]),
  );
  const columns = [
    column('Welder', ({ name }) => name),
    column('Welds welded or repaired', ({ count }) => count),
    ...lines.map(({ id, name }) => column(name, ({ tally }) => tally[id] ?? 0)),
  ];
  return worksheetOf('Welders', rows, columns, progress);
}
