import { useRef } from 'react';

import { InspectorUnknown } from '@/domain/inspectors/inspector-unknown';
import { FreeLimitReached } from '@/domain/subscription/free-limits';
import { describeFailure, SaveCancelled } from '@/lib/failures';
import { ask } from '@/ui/ask';

import { openPaywall } from './open-paywall';

/**
 * Runs `work`; if a free limit stops it, opens the Paywall and runs it again after a purchase.
 * Returns null if the user backs out of the Paywall or of a question that the work asks.
 */
export async function withPaywall<Result>(
  work: () => Promise<Result>,
): Promise<{ result: Result } | null> {
  try {
    return { result: await work() };
  } catch (error) {
    if (error instanceof SaveCancelled || error instanceof InspectorUnknown) return null;
    if (!(error instanceof FreeLimitReached)) throw error;
    return (await openPaywall(error.limit)) ? { result: await work() } : null;
  }
}

export async function showFailure(error: unknown): Promise<void> {
  await ask({
    title: 'Not done',
    message: describeFailure(error),
    answers: [],
    cancelLabel: 'Close',
  });
}

/** Wraps a button's action outside a form: ignores taps while it runs, and shows any failure. */
export function useAction<Args extends unknown[]>(
  action: (...args: Args) => Promise<unknown>,
): (...args: Args) => void {
  const isRunning = useRef(false);
  return (...args) => {
    if (isRunning.current) return;
    isRunning.current = true;
    void withPaywall(() => action(...args))
      .catch(showFailure)
      .finally(() => (isRunning.current = false));
  };
}
