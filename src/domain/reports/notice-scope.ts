import type { ReportSnapshot } from './report';
import { isOpen, noticesOnDays, type Notice } from '../notices/notice';

/** The notices that a report lists. One that the user has filtered lists only those of its welds. */
export function noticesInScope(
  all: readonly Notice[],
  { choices, welds }: Pick<ReportSnapshot, 'choices' | 'welds'>,
): Notice[] {
  const { preset, welder, statusIds, omittedDrawingIds } = choices;
  const isFiltered = welder !== null || statusIds.length + omittedDrawingIds.length > 0;
  const weldIds = new Set(isFiltered ? welds.map(({ id }) => id) : []);
  const issued = all.filter(
    (notice) => notice.issued && (!isFiltered || notice.welds.some(({ id }) => weldIds.has(id))),
  );
  if (preset.kind === 'daily') return noticesOnDays(issued, preset.from, preset.to ?? preset.from);
  return preset.kind === 'open' ? issued.filter(isOpen) : issued;
}
