import { useMemo } from 'react';

import { listStatusLabels } from '@/data/queries/labels';
import type { Id, StatusLabel } from '@/domain/records';

import { useRead } from '../store/use-read';

export interface Statuses {
  /** In the user's order, hidden ones included. */
  all: StatusLabel[];
  of(id: Id): StatusLabel;
}

export function useStatuses(): Statuses | undefined {
  const all = useRead(listStatusLabels);
  return useMemo(() => {
    if (!all) return undefined;
    const byId = new Map(all.map((label) => [label.id, label]));
    // For the moment between a record's arrival and that of a label added with it.
    const unread = {
      name: '',
      colorHex: '#FFFFFF',
      mark: 'ring',
      sortOrder: 0,
      isHidden: true,
    } as const;
    return { all, of: (id) => byId.get(id) ?? { id, ...unread } };
  }, [all]);
}
