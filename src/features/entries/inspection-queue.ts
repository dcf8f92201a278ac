// The welds that the list or the map showed when one was opened, for "Save and next".
import { useSyncExternalStore } from 'react';

import type { Id } from '@/domain/records';

let queue: readonly Id[] = [];
const queueListeners = new Set<() => void>();

/** Takes a fixed copy of the order, since inspecting a weld may take it out of the filter. */
export function startInspectionQueue(weldIds: readonly Id[]): void {
  queue = weldIds;
  for (const listener of queueListeners) listener();
}

function subscribe(listener: () => void): () => void {
  queueListeners.add(listener);
  return () => queueListeners.delete(listener);
}

export function useWeldsAfter(weldId: Id): readonly Id[] {
  const weldIds = useSyncExternalStore(subscribe, () => queue);
  const place = weldIds.indexOf(weldId);
  return place < 0 ? [] : weldIds.slice(place + 1);
}

type StepListener = (from: Id, to: Id) => void;

const listeners = new Set<StepListener>();

/** Tells the map behind the form about each next weld, since its open weld is not in the URL. */
export function followInspectionQueue(listener: StepListener): () => void {
  listeners.add(listener);
  return () => void listeners.delete(listener);
}

export function announceNextWeld(from: Id, to: Id): void {
  for (const listener of listeners) listener(from, to);
}
