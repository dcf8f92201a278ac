import { layOutPins, type PinLayout } from '@/domain/pin-geometry';
import { pinTextWidth } from '@/domain/pin-text';
import { grown, type Box } from '@/domain/plane';
import type { Weld } from '@/domain/records';
import { inkOn } from '@/domain/status-marks';

import { recordTarget, type Composition } from '../composition';
import { COLOR } from '../house-style';
import { drawMark } from './status-key';

/** From 7.7 pt text down. A smaller balloon can be zoomed into, and a covered one cannot. */
const SCALES = [0.55, 0.5, 0.42, 0.34];

export const isCrowded = ({ pins }: PinLayout<Weld>): boolean => pins.some((pin) => pin.isCrowded);

/** At the largest size at which no balloon covers another. */
export async function fitPins(
  { advance }: Composition,
  welds: readonly Weld[],
  sheet: Box,
  bounds: Box,
): Promise<PinLayout<Weld>> {
  const [largest, ...smaller] = SCALES;
  let layout = layOutPins(welds, sheet, { scale: largest, bounds });
  for (const scale of smaller) {
    if (!isCrowded(layout)) break;
    await advance(0);
    layout = layOutPins(welds, sheet, { scale, bounds });
  }
  return layout;
}

export function drawPins(composition: Composition, layout: PinLayout<Weld>): void {
  const { file, flow, type, status } = composition;
  const { canvas } = flow;
  const { pins, outline, halo, dotRadius, fontSize } = layout;
  const pen = { color: COLOR.ink, width: outline };
  const haloPen = { color: COLOR.paper, width: outline + 2 * halo };
  const dotOf = (pin: (typeof pins)[number]): Box =>
    grown({ ...pin.dot, width: 0, height: 0 }, dotRadius);

  for (const pin of pins) {
    canvas.line(pin.dot.x, pin.dot.y, pin.leaderEnd.x, pin.leaderEnd.y, haloPen);
    canvas.pill(dotOf(pin), { pen: haloPen });
    canvas.pill(pin.balloon, { pen: haloPen });
  }
  for (const { dot, leaderEnd } of pins) canvas.line(dot.x, dot.y, leaderEnd.x, leaderEnd.y, pen);
  for (const pin of pins)
    canvas.pill(dotOf(pin), { fill: status(pin.weld.statusId).colorHex, pen });
  for (const { weld, balloon, mark, text, textAt } of pins) {
    const label = status(weld.statusId);
    canvas.pill(balloon, { fill: label.colorHex, pen });
    drawMark(file, canvas, label, mark);
    // A character from a fallback font can be wider than the geometry allowed for.
    const fit = Math.min(1, pinTextWidth(text, 1) / type.strong.face.glyphs(text).width || 1);
    const size = Math.round(fontSize * fit * 100) / 100;
    const style = { ...type.strong, size, color: inkOn(label.colorHex) };
    canvas.text(text, textAt.x, textAt.y, style, 'centre');
    canvas.link(balloon, recordTarget(weld.id));
  }
}
