import type { Point } from '@/lib/plane';

/** Points count from the top left of the parent, which the pen covers. */
export interface KeyPenProps {
  onStart: (at: Point) => void;
  onMove: (to: Point) => void;
  onEnd?: () => void;
}
