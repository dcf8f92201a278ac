import { useState } from 'react';

import { withPaywall, showFailure } from '@/app-kit/actions/use-action';
import { useStore } from '@/app-kit/queries/store-context';
import type { MapWeld } from '@/domain/map/map-weld';
import { pinColumns } from '@/domain/pins/pin-arrangement';
import type { Drawing } from '@/domain/records';
import { PENDING } from '@/domain/statuses/fixed-statuses';

import { PinRun, type RunState } from './pin-run';

const UNINSPECTED = { statusId: PENDING, stages: [] };

export interface QuickPin extends RunState {
  run: PinRun;
  /** The stored welds as they will be once every tap is saved. */
  welds: MapWeld[];
}

function withUnsaved(
  stored: MapWeld[],
  { pins, undoneIds }: Pick<RunState, 'pins' | 'undoneIds'>,
): MapWeld[] {
  if (pins.length + undoneIds.length === 0) return stored;
  const storedIds = new Set(stored.map((weld) => weld.id));
  const unsaved = pins
    .filter((pin) => !storedIds.has(pin.id))
    .map((pin) => ({
      ...UNINSPECTED,
      ...pinColumns({ pin: pin.place, balloon: null }),
      id: pin.id,
      code: pin.code,
    }));
  return [...stored.filter((weld) => !undoneIds.includes(weld.id)), ...unsaved];
}

export function useQuickPin({ id, projectId }: Drawing, stored: MapWeld[]): QuickPin {
  const store = useStore();
  const [changed, setChanged] = useState<RunState>();
  const [run] = useState(
    () => new PinRun({ store, withPaywall, showFailure }, { id, projectId }, setChanged),
  );
  const { next, pins, undoneIds } = changed ?? run.state;
  const welds = withUnsaved(stored, { pins, undoneIds });
  return { run, next, pins, undoneIds, welds };
}
