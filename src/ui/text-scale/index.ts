import { PixelRatio } from 'react-native';

import type { AtTextScale } from './types';

/** The system's text size at launch, where 1 is the usual one. */
export const TEXT_SCALE = PixelRatio.getFontScale();

/** A phone scales text by itself. */
export const atTextScale: AtTextScale = (style) => style;
