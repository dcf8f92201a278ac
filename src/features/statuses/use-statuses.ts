import { useMemo } from 'react';

import { listStatusLabels } from '@/data/queries/labels';
import type { Id, StatusLabel } from '@/domain/records';
import { tallyLines } from '@/domain/standing';

import { useRead } from '../store/use-read';

export interface Statuses {
  /** In the user's order, hidden ones included. */
  all: StatusLabel[];
  /** The statuses, then the lines of their own that totals and filters add. */
  lines: StatusLabel[];
  of(id: Id): StatusLabel;
}

export function useStatuses(): Statuses | undefined {
  const all = useRead(listStatusLabels);
  return useMemo(() => {
    if (!all) return undefined;
    const lines = tallyLines(all);
    const byId = new Map(lines.map((label) => [label.id, label]));
    // For the moment between a record's arrival and that of a label added with it.
    const unread = {
      name: '',
      colorHex: '#FFFFFF',
      mark: 'ring',
      sortOrder: 0,
      isHidden: true,
    } as const;
    return { all, lines, of: (id) => byId.get(id) ?? { id, ...unread } };
  }, [all]);
}
