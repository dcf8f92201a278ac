import type { Point } from '@/lib/plane';

export const MARK_TOOLS = ['arrow', 'circle', 'freehand'] as const;
export const MARK_COLORS = ['red', 'yellow', 'blue', 'white'] as const;

export type MarkTool = (typeof MARK_TOOLS)[number];
export type MarkColor = (typeof MARK_COLORS)[number];

export interface Mark {
  tool: MarkTool;
  color: MarkColor;
  /** Fractions of the photo. An arrow has its tail and tip, a circle the ends of a diameter. */
  points: Point[];
}
