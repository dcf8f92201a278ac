/** Ink as one stroked SVG path, cropped to a box of its own. */
export interface Signature {
  width: number;
  height: number;
  strokeWidth: number;
  path: string;
}

export type Stroke = readonly { x: number; y: number }[];

export const STROKE_WIDTH = 3;
/** Less ink than this is a slip of the glove, not a signature. */
const LEAST_INK = 24;

const round = (value: number): number => Math.round(value * 10) / 10;

/** Curves through the midpoints, which smooths a finger's coarse samples. */
export function strokePath(stroke: Stroke): string {
  return stroke
    .map(({ x, y }, index) => {
      const here = `${round(x)} ${round(y)}`;
      const next = stroke[index + 1];
      if (index === 0) return `M${here}L${here}`;
      return next ? `Q${here} ${round((x + next.x) / 2)} ${round((y + next.y) / 2)}` : `L${here}`;
    })
    .join('');
}

interface InkBox {
  left: number;
  top: number;
  width: number;
  height: number;
}

function inkBox(strokes: readonly Stroke[]): InkBox {
  let [left, top, right, bottom] = [Infinity, Infinity, -Infinity, -Infinity];
  for (const { x, y } of strokes.flat()) {
    [left, right] = [Math.min(left, x), Math.max(right, x)];
    [top, bottom] = [Math.min(top, y), Math.max(bottom, y)];
  }
  return { left, top, width: right - left, height: bottom - top };
}

/** Brings all of the ink back into view when the pad changes shape, as on turning the phone. */
export function fitInk(strokes: Stroke[], pad: { width: number; height: number }): Stroke[] {
  const { left, top, width, height } = inkBox(strokes);
  const isInView = left + width <= pad.width && top + height <= pad.height;
  if (strokes.length === 0 || isInView || pad.width === 0 || pad.height === 0) return strokes;
  const scale = Math.min(1, (0.9 * pad.width) / width, (0.9 * pad.height) / height);
  return strokes.map((stroke) =>
    stroke.map(({ x, y }) => ({
      x: pad.width / 2 + (x - left - width / 2) * scale,
      y: pad.height / 2 + (y - top - height / 2) * scale,
    })),
  );
}

/** Null for a pad that is empty, or as good as empty. */
export function signatureOf(strokes: readonly Stroke[]): Signature | null {
  const { left, top, width, height } = inkBox(strokes);
  if (Math.max(width, height) < LEAST_INK) return null;
  const cropped = strokes.map((stroke) =>
    stroke.map(({ x, y }) => ({ x: x - left + STROKE_WIDTH, y: y - top + STROKE_WIDTH })),
  );
  return {
    width: Math.ceil(width + 2 * STROKE_WIDTH),
    height: Math.ceil(height + 2 * STROKE_WIDTH),
    strokeWidth: STROKE_WIDTH,
    path: cropped.map(strokePath).join(''),
  };
}

export function signatureToSvg({ width, height, strokeWidth, path }: Signature): Uint8Array {
  return new TextEncoder().encode(
    `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${width} ${height}">` +
      `<path fill="none" stroke="#000" stroke-linecap="round" stroke-linejoin="round" ` +
      `stroke-width="${strokeWidth}" d="${path}"/></svg>`,
  );
}

const SEGMENT = /[ML]-?\d+(\.\d+)? -?\d+(\.\d+)?|Q-?\d+(\.\d+)?( -?\d+(\.\d+)?){3}/g;

/** Android's SVG view ends the app on a path that it cannot parse. */
const isSound = (path: string): boolean => path.startsWith('M') && path.replace(SEGMENT, '') === '';

/** Reads back what `signatureToSvg` wrote, and no other SVG. */
export function signatureFromSvg(svg: Uint8Array): Signature {
  const [, width, height, strokeWidth, path] =
    /viewBox="0 0 (\d+) (\d+)".*stroke-width="([\d.]+)" d="([MLQ\d .-]+)"/.exec(
      new TextDecoder().decode(svg),
    ) ?? [];
  if (!path || !isSound(path)) throw new Error('The signature file is damaged.');
  return { width: Number(width), height: Number(height), strokeWidth: Number(strokeWidth), path };
}
