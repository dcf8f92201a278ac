import type { ViewStyle } from 'react-native';

import type { Box } from '@/lib/plane';

/** Makes a browser move the view without repainting it, as phones do anyway. */
export const OWN_LAYER = { willChange: 'transform' };

/** A view that a transform takes from its parent's top left to its place. */
export const ANCHORED = { position: 'absolute', left: 0, top: 0, pointerEvents: 'none' } as const;

/** A circle or a pill, whatever its size. */
export const ROUND = { position: 'absolute', borderRadius: 100 } as const;

export function spanning({ x, y, width, height }: Box): ViewStyle {
  return { left: x, top: y, width, height };
}
