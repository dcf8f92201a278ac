import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { dayOf, epochOf, type CalendarDate, type Instant } from '@/lib/dates';

import { useStore } from './store-context';

/** A timer set for midnight would miss a change of the clock or the time zone. */
const CHECK_EVERY_MS = 10_000;

function watchClock(check: () => void): () => void {
  const timer = setInterval(check, CHECK_EVERY_MS);
  const listener = AppState.addEventListener('change', check);
  return () => {
    clearInterval(timer);
    listener.remove();
  };
}

/** The day on this device's clock. It moves on while a screen stays open. */
export function useToday(): CalendarDate {
  const store = useStore();
  return useSyncExternalStore(watchClock, () => dayOf(store.now()));
}

export function useIsInFuture(instant: Instant): boolean {
  const store = useStore();
  return useSyncExternalStore(watchClock, () => epochOf(instant) > epochOf(store.now()));
}
