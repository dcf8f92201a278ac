import { useEffect, useSyncExternalStore } from 'react';

/** iOS dismisses a modal a moment after React unmounts it, and sends no event for that. */
const LEAVING_MS = 150;

const listeners = new Set<() => void>();
let count = 0;

function add(change: number): void {
  count += change;
  for (const listener of listeners) listener();
}

function subscribe(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

export function useCountAsOpen(isOpen: boolean): void {
  useEffect(() => {
    if (!isOpen) return;
    add(1);
    return () => void setTimeout(add, LEAVING_MS, -1);
  }, [isOpen]);
}

export const useHasOpenModal = (): boolean => useSyncExternalStore(subscribe, () => count > 0);
