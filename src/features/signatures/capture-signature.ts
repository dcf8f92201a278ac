import { router } from 'expo-router';

import type { StoredPath } from '@/domain/records';

let waiting: ((path: StoredPath | null) => void) | undefined;

/** Opens the pad. Gives the staged file, which the caller then holds, or null if left unsigned. */
export function captureSignature(): Promise<StoredPath | null> {
  finishCapture(null);
  router.navigate('/signature');
  return new Promise((resolve) => (waiting = resolve));
}

export const isCapturing = (): boolean => waiting !== undefined;

export function finishCapture(path: StoredPath | null): void {
  waiting?.(path);
  waiting = undefined;
}
