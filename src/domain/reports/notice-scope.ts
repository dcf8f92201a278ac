import { isFiltered, type ReportSnapshot } from './report';
import { isOpen, noticesOnDays, type Notice } from '../notices/notice';

/** The notices that a report lists. One that the user has filtered lists only those of its welds. */
export function noticesInScope(
  all: readonly Notice[],
  { choices, welds, daily }: Pick<ReportSnapshot, 'choices' | 'welds' | 'daily'>,
): Notice[] {
  const { preset } = choices;
  const weldIds = isFiltered(choices)
    ? new Set([...welds, ...(daily?.earlierOpen ?? [])].map(({ id }) => id))
    : null;
  const issued = all.filter(
    (notice) => notice.issued && (!weldIds || notice.welds.some(({ id }) => weldIds.has(id))),
  );
  if (preset.kind === 'daily') return noticesOnDays(issued, preset.from, preset.to ?? preset.from);
  return preset.kind === 'open' ? issued.filter(isOpen) : issued;
}
