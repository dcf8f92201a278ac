// react-native-web sizes text in pixels, which the browser's font size setting does not reach.
import type { AtTextScale } from './types';

const USUAL_FONT_SIZE = 16;

export const TEXT_SCALE =
  parseFloat(getComputedStyle(document.documentElement).fontSize) / USUAL_FONT_SIZE;

export const atTextScale: AtTextScale = (style, limit = Infinity) => {
  const scale = Math.min(TEXT_SCALE, limit);
  return { ...style, fontSize: style.fontSize * scale, lineHeight: style.lineHeight * scale };
};
