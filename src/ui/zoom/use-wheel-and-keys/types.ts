import type { RefObject } from 'react';
import type { View } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';

import type { MapView, Viewport } from '../view';

export type UseWheelAndKeys = (
  surface: RefObject<View | null>,
  viewport: Viewport,
  live: SharedValue<MapView>,
) => void;
