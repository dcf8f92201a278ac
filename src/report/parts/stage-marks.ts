// The strip of stages that stands beside a status: Fit-up ✓ VT ✗ UT –.
import type { StageResult, StatusLabel } from '@/domain/records';

import type { Composition } from '../composition';
import { COLOR } from '../house-style';
import { KEY, keyStamp } from './status-key';
import { shorten, widthOf } from '../layout/lines';
import { baselineAt, inLines, type Piece, type Strip } from '../layout/strips';
import type { TextStyle } from '../pdf/canvas';

const AWAITED = '–';
const CLOSED = 'closed';
const SPACE = 2.5;
const STAGE_GAP = 7;
const KEY_GAP = 12;

/** Words and marks side by side, which no line break parts. */
function pieceOf(
  { file }: Composition,
  parts: readonly (string | StatusLabel)[],
  style: TextStyle,
): Piece {
  const widths = parts.map((part) => (typeof part === 'string' ? widthOf(part, style) : KEY));
  return {
    width: widths.reduce((sum, width) => sum + SPACE + width),
    draw(canvas, left, top) {
      const middle = top + style.leading / 2;
      let x = left;
      parts.forEach((part, index) => {
        if (typeof part === 'string') canvas.text(part, x, baselineAt(middle, style.size), style);
        else canvas.stamp(keyStamp(file, part), x, middle - KEY / 2);
        x += (widths[index] ?? 0) + SPACE;
      });
    },
  };
}

/** A closed item keeps its mark and loses its fill. */
const asClosed = (status: StatusLabel): StatusLabel => ({
  ...status,
  id: `closed ${status.id}`,
  colorHex: COLOR.paper,
});

function marksOf(
  { status }: Composition,
  { statusId, isClosed }: StageResult,
): (string | StatusLabel)[] {
  if (statusId === null) return [AWAITED];
  return isClosed ? [asClosed(status(statusId)), CLOSED] : [status(statusId)];
}

/** On one line. */
export function stagesWidth(composition: Composition, stages: readonly StageResult[]): number {
  const { caption } = composition.type;
  let width = 0;
  for (const each of stages)
    width += pieceOf(composition, [each.stage, ...marksOf(composition, each)], caption).width;
  return stages.length > 0 ? width + (stages.length - 1) * STAGE_GAP : 0;
}

/** Wrapped to the width. */
export function stageMarks(
  composition: Composition,
  stages: readonly StageResult[],
  width: number,
  leading = composition.type.body.leading,
): Strip[] {
  const style = { ...composition.type.caption, leading };
  const pieces = stages.map((each) => {
    const marks = marksOf(composition, each);
    const whole = pieceOf(composition, [each.stage, ...marks], style);
    if (whole.width <= width) return whole;
    const room = widthOf(each.stage, style) - (whole.width - width);
    return pieceOf(composition, [shorten(each.stage, style, room), ...marks], style);
  });
  return inLines(pieces, { width, gap: STAGE_GAP, leading });
}

/** What the marks in this report's strips mean. Nothing where it has none. */
export function stageMarksKey(composition: Composition): Strip[] {
  const { snapshot, type, width } = composition;
  const [plain, closed] = [new Set<string | null>(), new Set<string | null>()];
  for (const { stages } of snapshot.welds)
    for (const { statusId, isClosed } of stages) (isClosed ? closed : plain).add(statusId);
  const closedMarks = snapshot.statuses.filter(({ id }) => closed.has(id)).map(asClosed);
  const meanings = [
    ...snapshot.statuses
      .filter(({ id }) => plain.has(id))
      .map((status) => [status, shorten(status.name, type.small, width / 2)]),
    ...(plain.has(null) ? [[AWAITED, 'Awaited']] : []),
    ...(closed.size > 0 ? [[...closedMarks, 'Closed by an entry of another stage']] : []),
  ];
  if (meanings.length === 0) return [];
  const pieces = [['Stages:'], ...meanings].map((parts) => pieceOf(composition, parts, type.small));
  return inLines(pieces, { width, gap: KEY_GAP, leading: type.body.leading });
}
