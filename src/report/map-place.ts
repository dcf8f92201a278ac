import type { Point, Size } from '@/lib/plane';

import type { Numbered } from './pdf/pdfkit';

/** Where a weld has its balloon, and how its close-up shows the sheet. */
export interface MapPlace {
  target: string;
  /** `Map` or `Detail B`. */
  name: string;
  /** A fraction of the sheet. */
  place: Point;
  sheet: Numbered | null;
  size: Size;
}
