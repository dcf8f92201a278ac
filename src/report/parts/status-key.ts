import type { StatusLabel } from '@/domain/records';
import { textColorOn, MARK_BOX, MARK_STROKE, STATUS_MARKS } from '@/domain/records/status-marks';
import type { Box } from '@/lib/plane';

import type { Composition } from '../composition';
import { COLOR } from '../house-style';
import { beside, paragraph, type Strip } from '../layout/strips';
import type { Canvas } from '../pdf/canvas';
import type { PdfFile } from '../pdf/pdf-file';
import { pathOperators, type Numbered } from '../pdf/pdfkit';

export const KEY = 9.5;
/** From the key's left edge to the words. */
export const KEY_WIDTH = 13.5;

/** The status's mark, in black or white to contrast with its colour. */
export function drawMark(file: PdfFile, canvas: Canvas, status: StatusLabel, box: Box): void {
  const mark = file.stamp(`mark ${status.id}`, (stamp) => {
    const pen = { color: textColorOn(status.colorHex), width: MARK_STROKE };
    stamp.strokes(pathOperators(STATUS_MARKS[status.mark]), 0, 0, 1, pen);
  });
  canvas.stamp(mark, box.x, box.y, box.width / MARK_BOX);
}

/** A small pin, `KEY` across. */
export const keyStamp = (file: PdfFile, status: StatusLabel): Numbered =>
  file.stamp(`key ${status.id}`, (canvas) => {
    const paint = { fill: status.colorHex, pen: { color: COLOR.text, width: 0.5 } };
    canvas.pill({ x: 0, y: 0, width: KEY, height: KEY }, paint);
    drawMark(file, canvas, status, { x: 1.5, y: 1.5, width: KEY - 3, height: KEY - 3 });
  });

/** A small pin before the words, so that the status reads in greyscale too. */
export function statusKey(
  { file, type }: Composition,
  status: StatusLabel,
  width: number,
  { words = status.name, style = type.body } = {},
): Strip[] {
  const key = keyStamp(file, status);
  const pin: Strip = {
    height: style.leading,
    draw: (canvas, x, top) => canvas.stamp(key, x, top + (style.leading - KEY) / 2),
  };
  return beside([pin], KEY_WIDTH, paragraph(words, style, width - KEY_WIDTH));
}
