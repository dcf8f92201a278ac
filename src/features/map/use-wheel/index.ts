import type { UseWheel } from './types';

/** React Native has no wheel event on phones. */
export const useWheel: UseWheel = () => {};
