import { isFiltered, type ReportSnapshot } from './report';
import { isOpen, noticesOnDays, type Notice } from '../notices/notice';
import type { Id } from '../records';

type Scope = Pick<ReportSnapshot, 'choices' | 'daily'> & { welds: readonly { id: Id }[] };

/** The notices that a report lists. One that the user has filtered lists only those of its welds. */
export function noticesInScope(all: readonly Notice[], { choices, welds, daily }: Scope): Notice[] {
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
