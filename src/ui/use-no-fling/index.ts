import type { RefObject } from 'react';
import type { View } from 'react-native';

/** On a phone only a scroll view flings. */
export function useNoFling(_surface: RefObject<View | null>): void {}
