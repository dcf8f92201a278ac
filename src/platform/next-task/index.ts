import { Platform } from 'react-native';

/** Calls back after pending taps and rendering have been handled. */
export function nextTask(callback: () => void): void {
  // Android stops timers while the app is in the background, but not React Native's own task queue.
  if (Platform.OS === 'android') requestIdleCallback(callback);
  // That queue never returns to iOS's run loop while it has work, and the loop frees what was read.
  else setTimeout(callback);
}
