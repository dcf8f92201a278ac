import type { RefObject } from 'react';
import type { View } from 'react-native';

import type { Point } from '@/domain/plane';

export type UseWheel = (
  surface: RefObject<View | null>,
  onZoom: (factor: number, focus: Point) => void,
) => void;
