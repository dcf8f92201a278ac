import type { UseWheelAndKeys } from './types';

/** React Native has no wheel or key events on phones. */
export const useWheelAndKeys: UseWheelAndKeys = () => {};
