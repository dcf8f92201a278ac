import type { RefObject } from 'react';
import type { View } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';

import type { MapView, Stage } from '@/domain/map-view';

export type UseWheelAndKeys = (
  surface: RefObject<View | null>,
  stage: Stage,
  live: SharedValue<MapView>,
) => void;
