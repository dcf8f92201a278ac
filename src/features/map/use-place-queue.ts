import { useMemo, useRef, useState } from 'react';

import { placeWeld } from '@/data/commands/place-weld';
import { listWeldsToTakeOn } from '@/data/queries/to-place';
import { pinPlace } from '@/domain/pin-arrangement';
import { advanced, queueOf, skipped, turnedTo, type PlaceQueue } from '@/domain/place-queue';
import type { Point } from '@/domain/plane';
import type { MapWeld } from '@/domain/map-weld';
import type { Id } from '@/domain/records';

import { useStore } from '../store/store-context';
import { showFailure } from '../store/use-action';
import { useRead } from '../store/use-read';

type Queue = PlaceQueue<MapWeld & { drawingId: Id | null }>;

export interface Placer {
  /** Undefined until it has been read. */
  queue: Queue | undefined;
  put(pin: Point): void;
  skip(): void;
  turnTo(id: Id): void;
  undo(): void;
  end(): void;
}

/** The drawing's own welds with no pin come first, then those that are on no drawing. */
export function usePlaceQueue(drawingId: Id, stored: MapWeld[]): Placer {
  const store = useStore();
  const others = useRead(listWeldsToTakeOn, drawingId);
  const fresh = useMemo(() => {
    const own = stored.filter((weld) => !pinPlace(weld)).map((weld) => ({ ...weld, drawingId }));
    return others && queueOf([...own, ...others]);
  }, [stored, others, drawingId]);
  const [round, setRound] = useState<Queue>();
  // Two taps may arrive before one render, and the second must already mean the next weld.
  const latest = useRef<Queue>(undefined);
  const set = (queue: Queue | undefined): void => setRound((latest.current = queue));
  const change = (step: (queue: Queue) => Queue): void => {
    const queue = latest.current ?? fresh;
    set(queue && step(queue));
  };

  return {
    queue: round ?? fresh,
    skip: () => change(skipped),
    turnTo: (id) => change((queue) => turnedTo(queue, id)),
    end: () => set(undefined),
    put(pin) {
      const weld = (latest.current ?? fresh)?.current;
      if (!weld) return;
      change(advanced);
      placeWeld(store, weld.id, { drawingId, pin }).catch((error: unknown) => {
        set(latest.current && turnedTo(latest.current, weld.id));
        return showFailure(error);
      });
    },
    undo() {
      const weld = latest.current?.placed.at(-1);
      if (!weld) return;
      change((queue) => turnedTo(queue, weld.id));
      placeWeld(store, weld.id, { drawingId: weld.drawingId, pin: null }).catch(
        (error: unknown) => {
          // The pin is still there, so the round starts again from what is saved.
          set(undefined);
          return showFailure(error);
        },
      );
    },
  };
}
