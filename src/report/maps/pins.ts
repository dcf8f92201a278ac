import type { Pin } from '@/domain/pins/pin-geometry';
import { PIN } from '@/domain/pins/pin-shape';
import type { Id } from '@/domain/records';
import { textColorOn } from '@/domain/records/status-marks';
import { grown, pointOn, type Box, type Point } from '@/lib/plane';

import { recordTarget, type Composition } from '../composition';
import { COLOR } from '../house-style';
import { BALLOON_TEXT_SIZE, PIN_SCALE, type Spot } from './balloons';
import { drawMark } from '../parts/status-key';
import type { Numbered } from '../pdf/pdfkit';

const PEN = { color: COLOR.text, width: PIN.outline * PIN_SCALE };
const HALO = { color: COLOR.paper, width: (PIN.outline + 2 * PIN.halo) * PIN_SCALE };
const DOT_RADIUS = PIN.dotRadius * PIN_SCALE;
/** The scale of a dot with no balloon, smaller since such dots lie close together. */
const BARE_DOT = 0.75;

const disc = (centre: Point, radius: number): Box =>
  grown({ ...centre, width: 0, height: 0 }, radius);

const dotStamp = ({ file, status }: Composition, statusId: Id): Numbered =>
  file.stamp(`dot ${statusId}`, (stamp) =>
    stamp.pill(disc({ x: 0, y: 0 }, DOT_RADIUS), { fill: status(statusId).colorHex, pen: PEN }),
  );

/** All of a balloon but its text. */
function balloonStamp({ file, status }: Composition, { weld, shape }: Spot): Numbered {
  const { width, height, mark } = shape;
  const label = status(weld.statusId);
  return file.stamp(`balloon ${label.id} ${width.toFixed(1)} ${height}`, (stamp) => {
    stamp.pill({ x: 0, y: 0, width, height }, { fill: label.colorHex, pen: PEN });
    drawMark(file, stamp, label, mark);
  });
}

/** For welds whose balloons are in another view. Dots that would hide each other are drawn once. */
export function drawDots(composition: Composition, spots: readonly Spot[], sheet: Box): void {
  const drawn = new Set<string>();
  for (const { weld, place } of spots) {
    const { x, y } = pointOn(sheet, place);
    const name = `${Math.round(x * 2)} ${Math.round(y * 2)}`;
    if (drawn.has(name)) continue;
    drawn.add(name);
    composition.flow.canvas.stamp(dotStamp(composition, weld.statusId), x, y, BARE_DOT);
  }
}

export function drawPins(composition: Composition, pins: readonly Pin<Spot>[]): void {
  const { flow, type, status } = composition;
  const { canvas } = flow;
  for (const pen of [HALO, PEN]) {
    for (const { dot, leaderEnd } of pins) canvas.line(dot.x, dot.y, leaderEnd.x, leaderEnd.y, pen);
  }
  for (const { weld: spot, dot, balloon, text, textAt } of pins) {
    const { id, statusId } = spot.weld;
    canvas.stamp(dotStamp(composition, statusId), dot.x, dot.y);
    canvas.stamp(balloonStamp(composition, spot), balloon.x, balloon.y);
    const color = textColorOn(status(statusId).colorHex);
    const style = { ...type.strong, size: BALLOON_TEXT_SIZE, color };
    canvas.text(text, textAt.x, textAt.y, style, 'centre');
    canvas.link(balloon, recordTarget(id));
  }
}
