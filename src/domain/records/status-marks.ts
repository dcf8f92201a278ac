/** Stroked SVG paths in a 10 × 10 box, so that colour is never a status's only cue. */
export const STATUS_MARKS = {
  dots: 'M1.8 5L1.9 5M4.95 5L5.05 5M8.1 5L8.2 5',
  ring: 'M5 2.2A2.8 2.8 0 0 1 5 7.8A2.8 2.8 0 0 1 5 2.2Z',
  tick: 'M1.8 5.4L4.1 7.6L8.2 2.7',
  cross: 'M2.4 2.4L7.6 7.6M7.6 2.4L2.4 7.6',
  exclamation: 'M5 1.6L5 5.4M5 8.2L5 8.4',
  pause: 'M3.4 2.2L3.4 7.8M6.6 2.2L6.6 7.8',
  dash: 'M2 5L8 5',
  plus: 'M5 1.8L5 8.2M1.8 5L8.2 5',
  triangle: 'M5 2L8.2 7.6L1.8 7.6Z',
  arrow: 'M1.8 5L8 5M5.4 2.3L8.1 5L5.4 7.7',
  unequal: 'M1.8 3.6L8.2 3.6M1.8 6.4L8.2 6.4M6.6 1.4L3.4 8.6',
  slash: 'M8 2L2 8',
} as const;

export type StatusMark = keyof typeof STATUS_MARKS;

export const MARK_BOX = 10;
export const MARK_STROKE = 1.7;

function luminance(colorHex: string): number {
  const [red = 0, green = 0, blue = 0] = [1, 3, 5].map((start) => {
    const channel = parseInt(colorHex.slice(start, start + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

/** Black or white, whichever has the higher WCAG contrast on that fill. */
export function textColorOn(colorHex: string): string {
  return luminance(colorHex) > 0.179 ? '#000000' : '#FFFFFF';
}
