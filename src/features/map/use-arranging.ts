import { useState } from 'react';

import { showFailure } from '@/app-kit/actions/use-action';
import { useStore } from '@/app-kit/queries/store-context';
import { arrangePin } from '@/data/commands/welds/welds';
import type { MapWeld } from '@/domain/map/map-weld';
import { arrangementOf, pinColumns, type Arrangement } from '@/domain/pins/pin-arrangement';
import type { Id } from '@/domain/records';

interface Change {
  id: Id;
  to: Arrangement;
}

export interface Arranging {
  /** With the latest move applied optimistically, so that a dropped pin does not spring back. */
  welds: MapWeld[];
  /** Returns false, after showing why, if it could not be saved. */
  arrange(weld: MapWeld, to: Arrangement): Promise<boolean>;
  /** Null when there is nothing to undo. Returns the weld that it put back. */
  undo: (() => Id) | null;
}

export function useArranging(stored: MapWeld[]): Arranging {
  const store = useStore();
  const [unread, setUnread] = useState<(Change & { over: MapWeld[] }) | null>(null);
  const [undoings, setUndoings] = useState<Change[]>([]);

  const welds =
    unread?.over === stored
      ? stored.map((weld) => (weld.id === unread.id ? { ...weld, ...pinColumns(unread.to) } : weld))
      : stored;

  const save = async (change: Change): Promise<boolean> => {
    setUnread({ ...change, over: stored });
    try {
      await arrangePin(store, change.id, change.to);
      return true;
    } catch (error) {
      setUnread(null);
      await showFailure(error);
      return false;
    }
  };

  // A weld may have been deleted or taken to another drawing since it was moved.
  const last = undoings.findLast(({ id }) => stored.some((weld) => weld.id === id));
  const undo = (change: Change): Id => {
    setUndoings(undoings.filter((other) => other !== change));
    void save(change).then((isSaved) => isSaved || setUndoings((rest) => [...rest, change]));
    return change.id;
  };

  return {
    welds,
    async arrange(weld, to) {
      const isSaved = await save({ id: weld.id, to });
      if (isSaved) setUndoings((earlier) => [...earlier, { id: weld.id, to: arrangementOf(weld) }]);
      return isSaved;
    },
    undo: last ? () => undo(last) : null,
  };
}
