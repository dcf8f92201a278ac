import type { Box } from '@/lib/plane';

import { COLOR, RULE, type Styles } from '../house-style';
import { baselineAt } from '../layout/strips';
import type { Canvas } from '../pdf/canvas';

/** Holds the place of a picture whose file cannot be read. */
export function drawLostPicture(canvas: Canvas, box: Box, noun: string, { small }: Styles): void {
  canvas.rectangle(box, { fill: COLOR.ground, pen: RULE.plain });
  const baseline = baselineAt(box.y + box.height / 2, small.size);
  canvas.text(`${noun} missing or damaged`, box.x + box.width / 2, baseline, small, 'centre');
}
