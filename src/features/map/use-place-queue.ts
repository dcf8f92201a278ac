import { useRef, useState } from 'react';

import { showFailure } from '@/app-kit/actions/use-action';
import { useStore } from '@/app-kit/queries/store-context';
import { useRead } from '@/app-kit/queries/use-read';
import { placeWeld, type Placing } from '@/data/commands/welds/place-weld';
import { listWeldsToTakeOn } from '@/data/queries/drawings/to-place';
import type { MapWeld } from '@/domain/map/map-weld';
import { pinColumns } from '@/domain/pins/pin-arrangement';
import { advanced, queueOf, skipped, movedTo, type PlaceQueue } from '@/domain/pins/place-queue';
import type { Id } from '@/domain/records';
import { isCutOut } from '@/domain/statuses/fixed-statuses';
import type { Point } from '@/lib/plane';

type Queued = MapWeld & { drawingId: Id | null };
type Queue = PlaceQueue<Queued>;

export interface Placer {
  /** The stored welds as they will be once every tap is saved. */
  welds: MapWeld[];
  /** Undefined until it has been read. */
  queue: Queue | undefined;
  put(pin: Point): void;
  skip(): void;
  goTo(id: Id): void;
  undo(): void;
  end(): void;
}

function withUnsaved(stored: MapWeld[], unsaved: Queued[], drawingId: Id): MapWeld[] {
  if (unsaved.length === 0) return stored;
  const changed = new Map(unsaved.map((weld) => [weld.id, weld]));
  const here = [...changed.values()].filter((weld) => weld.drawingId === drawingId);
  return [...stored.filter(({ id }) => !changed.has(id)), ...here];
}

/** The drawing's own welds with no pin come first, then those that are on no drawing. */
function freshQueue(welds: MapWeld[], others: Queued[], unsaved: Queued[], drawingId: Id): Queue {
  const own = welds
    .filter((weld) => weld.pinX === null && !isCutOut(weld))
    .map((weld) => ({ ...weld, drawingId }));
  return queueOf([...own, ...others.filter(({ id }) => !unsaved.some((weld) => weld.id === id))]);
}

export function usePlaceQueue(drawingId: Id, stored: MapWeld[]): Placer {
  const store = useStore();
  const others = useRead(listWeldsToTakeOn, drawingId);
  const [unsaved, setUnsaved] = useState<Queued[]>([]);
  const welds = withUnsaved(stored, unsaved, drawingId);
  const fresh = others && freshQueue(welds, others, unsaved, drawingId);
  const [round, setRound] = useState<Queue>();
  // Two taps may arrive before one render, and the second must already mean the next weld.
  const latest = useRef<Queue>(undefined);
  const set = (queue: Queue | undefined): void => setRound((latest.current = queue));
  const change = (step: (queue: Queue) => Queue): void => {
    const queue = latest.current ?? fresh;
    set(queue && step(queue));
  };

  async function save(weld: Queued, placing: Placing, onFailure: () => void): Promise<void> {
    const place = pinColumns({ pin: placing.pin, balloon: null });
    const shown = { ...weld, ...place, drawingId: placing.drawingId };
    setUnsaved((earlier) => [...earlier, shown]);
    try {
      await placeWeld(store, weld.id, placing);
    } catch (error) {
      onFailure();
      void showFailure(error);
    }
    setUnsaved((all) => all.filter((other) => other !== shown));
  }

  return {
    welds,
    queue: round ?? fresh,
    skip: () => change(skipped),
    goTo: (id) => change((queue) => movedTo(queue, id)),
    end: () => set(undefined),
    put(pin) {
      const weld = (latest.current ?? fresh)?.current;
      if (!weld) return;
      change(advanced);
      void save(weld, { drawingId, pin }, () =>
        set(latest.current && movedTo(latest.current, weld.id)),
      );
    },
    undo() {
      const weld = latest.current?.placed.at(-1);
      if (!weld) return;
      change((queue) => movedTo(queue, weld.id));
      // If the Undo cannot be saved, the queue starts again from the stored welds.
      void save(weld, { drawingId: weld.drawingId, pin: null }, () => set(undefined));
    },
  };
}
