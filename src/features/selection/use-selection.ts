import { useState } from 'react';

import type { Id } from '@/domain/records';

export interface Selection {
  /** Null unless the user is selecting. */
  ids: ReadonlySet<Id> | null;
  /** Starts, replaces or, with null, ends the selection. */
  set(ids: Iterable<Id> | null): void;
  toggle(id: Id): void;
  /** Deselects every other weld. */
  keepOnly(ids: readonly Id[]): void;
}

export function useSelection(): Selection {
  const [ids, setIds] = useState<ReadonlySet<Id> | null>(null);
  const set = (next: Iterable<Id> | null): void => setIds(next && new Set(next));
  const toggle = (id: Id): void => {
    setIds((before) => {
      const after = new Set(before);
      if (!after.delete(id)) after.add(id);
      return after;
    });
  };
  const keepOnly = (shown: readonly Id[]): void => {
    setIds((before) => {
      const kept = shown.filter((id) => before?.has(id));
      return before && kept.length < before.size ? new Set(kept) : before;
    });
  };
  return { ids, set, toggle, keepOnly };
}
