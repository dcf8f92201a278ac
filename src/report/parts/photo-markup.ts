import { markStrokes, markupSize } from '@/domain/photos/markup';
import type { Mark } from '@/domain/records/photo-marks';
import type { Box } from '@/lib/plane';

import type { Canvas } from '../pdf/canvas';
import { pathOperators } from '../pdf/pdfkit';

/** As vectors, over the photo that fills `box`. */
export function drawMarkup(canvas: Canvas, marks: readonly Mark[], box: Box): void {
  if (marks.length === 0) return;
  const scale = box.width / markupSize(box).width;
  canvas.clipped(box, () => {
    for (const { path, ...pen } of markStrokes(marks, box)) {
      canvas.strokes(pathOperators(path), box.x, box.y, scale, pen);
    }
  });
}
