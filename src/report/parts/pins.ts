import type { Pin } from '@/domain/pin-geometry';
import { PIN } from '@/domain/pin-shape';
import { grown, pointOn, type Box, type Point } from '@/domain/plane';
import type { Id, StatusLabel } from '@/domain/records';
import { secondLook } from '@/domain/standing';
import { inkOn } from '@/domain/status-marks';

import { recordTarget, type Composition } from '../composition';
import { COLOR } from '../house-style';
import { BALLOON_TEXT_SIZE, PIN_SCALE, SECOND_DISC, type Spot } from '../maps/balloons';
import type { Numbered } from '../pdf/pdfkit';
import { drawMark } from './status-key';

const PEN = { color: COLOR.ink, width: PIN.outline * PIN_SCALE };
const HALO = { color: COLOR.paper, width: (PIN.outline + 2 * PIN.halo) * PIN_SCALE };
const DOT_RADIUS = PIN.dotRadius * PIN_SCALE;
/** Less, for a dot with no balloon, since such dots stand close. */
const BARE_DOT = 0.75;

const disc = (centre: Point, radius: number): Box =>
  grown({ ...centre, width: 0, height: 0 }, radius);

const dotStamp = ({ file, status }: Composition, statusId: Id): Numbered =>
  file.stamp(`dot ${statusId}`, (stamp) =>
    stamp.pill(disc({ x: 0, y: 0 }, DOT_RADIUS), { fill: status(statusId).colorHex, pen: PEN }),
  );

/** All of a balloon but its text. A second result, or a cut-out, is a disc at its far end. */
function balloonStamp(composition: Composition, { weld, shape }: Spot): Numbered {
  const { file, status } = composition;
  const secondId = secondLook(weld);
  const name = `balloon ${weld.statusId} ${secondId} ${shape.width.toFixed(1)} ${shape.height}`;
  return file.stamp(name, (stamp) => {
    const { width, height } = shape;
    const paint = (label: StatusLabel, box: Box, mark: Box): void => {
      stamp.pill(box, { fill: label.colorHex, pen: PEN });
      drawMark(file, stamp, label, mark);
    };
    paint(status(weld.statusId), { x: 0, y: 0, width, height }, shape.mark);
    if (!secondId) return;
    const centre = { x: width - height / 2, y: height / 2 };
    const box = disc(centre, (SECOND_DISC * PIN_SCALE) / 2);
    // A white rim parts two dark colours in greyscale.
    stamp.pill(grown(box, 1.2), { fill: COLOR.paper });
    paint(status(secondId), box, disc(centre, 3.4));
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
    const color = inkOn(status(statusId).colorHex);
    const style = { ...type.strong, size: BALLOON_TEXT_SIZE, color };
    canvas.text(text, textAt.x, textAt.y, style, 'centre');
    canvas.link(balloon, recordTarget(id));
  }
}
