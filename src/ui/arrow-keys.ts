import type { Point } from '@/lib/plane';

const DIRECTIONS: Record<string, Point | undefined> = {
  ArrowLeft: { x: -1, y: 0 },
  ArrowRight: { x: 1, y: 0 },
  ArrowUp: { x: 0, y: -1 },
  ArrowDown: { x: 0, y: 1 },
};

const STEP = 16;
const FINE_STEP = 2;

interface Keystroke {
  key: string;
  shiftKey: boolean;
  altKey: boolean;
  metaKey: boolean;
}

/** How far an arrow key moves a crosshair, in points. With Alt or Command it is the browser's Back. */
export function arrowStep({ key, shiftKey, altKey, metaKey }: Keystroke): Point | null {
  const direction = DIRECTIONS[key];
  if (!direction || altKey || metaKey) return null;
  const length = shiftKey ? FINE_STEP : STEP;
  return { x: direction.x * length, y: direction.y * length };
}
