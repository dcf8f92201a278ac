import { NO_WELDER_NAME } from '@/domain/sampling/sampling-words';
import { inOrder, placeOfValue } from '@/domain/sampling/welder-tally';
import type { LogSnapshot } from '@/domain/weld-log/weld-log';
import { groupBy } from '@/lib/group-by';
import type { Progress } from '@/lib/progress';

import { columnsFor, worksheetOf, type Worksheet } from './worksheet';

/** The sampling tally, welder by welder. It has no total rows, so that a column can be filtered. */
export function weldersWorksheet({ lots }: LogSnapshot, progress: Progress): Promise<Worksheet> {
  const all = lots.flatMap((lot) => lot.rows.map((row) => ({ ...row, lot })));
  const byWelder = groupBy(all, ({ key }) => key);
  const rows = inOrder(byWelder, ([key]) => placeOfValue(key)).flatMap(([, own]) => own);
  const column = columnsFor<(typeof rows)[number]>();
  const columns = [
    column('Welder', ({ welder }) => welder ?? NO_WELDER_NAME),
    column('Method', ({ lot }) => lot.method),
    column('Lot', ({ lot }) => lot.name),
    column('Welds', ({ counts }) => counts.welds),
    column('Examined', ({ counts }) => counts.examined),
    column('First-time rejects', ({ counts }) => counts.rejects),
    column('Tracers', ({ counts }) => counts.tracers),
    column('Re-examinations', ({ counts }) => counts.reshots),
  ];
  return worksheetOf('Welders', rows, columns, progress);
}
