import type { ReportSnapshot } from './report';
import { isOpen, noticesOnDays, type Notice } from '../notices/notice';
import { isFiltering } from '../welds/weld-filter';

/** The notices that a report lists. One that the user has filtered lists only those of its welds. */
export function noticesInScope(
  all: readonly Notice[],
  { choices, welds }: Pick<ReportSnapshot, 'choices' | 'welds'>,
): Notice[] {
  const { preset, welder, statusIds, omittedDrawingIds, values } = choices;
  const isFiltered =
    welder !== null || statusIds.length + omittedDrawingIds.length > 0 || isFiltering({ values });
  const weldIds = new Set(isFiltered ? welds.map(({ id }) => id) : []);
  const issued = all.filter(
    (notice) => notice.issued && (!isFiltered || notice.welds.some(({ id }) => weldIds.has(id))),
  );
  if (preset.kind === 'daily') return noticesOnDays(issued, preset.from, preset.to ?? preset.from);
  return preset.kind === 'open' ? issued.filter(isOpen) : issued;
}
