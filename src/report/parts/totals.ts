import type { StatusLabel, Weld } from '@/domain/records';
import { withCutOut } from '@/domain/statuses/fixed-statuses';
import { tallyOf } from '@/domain/statuses/tally';

import type { Composition } from '../composition';
import { COLOR, INSET, RULE } from '../house-style';
import { KEY_WIDTH, statusKey } from './status-key';
import { shareWidth } from './table';
import { groupsOf } from '../layout/groups';
import { widthOf } from '../layout/lines';
import { plainRow, type Row } from '../layout/rows';
import { gap, paragraph, type Strip } from '../layout/strips';

const MOST_IN_A_ROW = 8;
const NARROWEST = 54;
const BAR_HEIGHT = 6;

interface Tally {
  status: StatusLabel;
  count: number;
}

/** The statuses in their order, then Cut out. A hidden one is listed only while a weld has it. */
export function talliesOf(statuses: readonly StatusLabel[], welds: readonly Weld[]): Tally[] {
  const counts = tallyOf(welds);
  return withCutOut(statuses)
    .map((status) => ({ status, count: counts[status.id] ?? 0 }))
    .filter(({ status, count }) => count > 0 || !status.isHidden);
}

/** Each status's share of the welds, in the order of the figures above it. */
function shareBar(tally: readonly Tally[], total: number, width: number): Strip {
  return {
    height: BAR_HEIGHT,
    draw(canvas, left, y) {
      let x = left;
      for (const { status, count } of tally.filter((each) => each.count > 0)) {
        const box = { x, y, width: (width * count) / total, height: BAR_HEIGHT };
        canvas.rectangle(box, { fill: status.colorHex, pen: { color: COLOR.text, width: 0.5 } });
        x += box.width;
      }
    },
  };
}

/** How many welds there are, and how many have each status. */
export function totalRows(composition: Composition): Row[] {
  const { snapshot, type, width } = composition;
  const total = snapshot.welds.length;
  const tally = talliesOf(snapshot.statuses, snapshot.welds);
  const tiles = [
    { count: total, name: total === 1 ? 'Weld' : 'Welds', status: undefined },
    ...tally.map(({ status, count }) => ({ count, name: status.name, status })),
  ];
  const lineCount = Math.ceil(tiles.length / MOST_IN_A_ROW);
  const rows = groupsOf(tiles, Math.ceil(tiles.length / lineCount)).map((group, index): Row => {
    const wanted = group.map(({ name }) =>
      Math.max(NARROWEST, widthOf(name, type.body) + KEY_WIDTH + 2 * INSET),
    );
    const widths = shareWidth(wanted, width);
    let edge = 0;
    const cells = group.map(({ count, name, status }, column) => {
      const [x, room] = [edge + INSET, (widths[column] ?? 0) - INSET];
      edge += room + INSET;
      const words = status
        ? statusKey(composition, status, room)
        : paragraph(name, type.strong, room);
      return { x, strips: [...paragraph(String(count), type.figure, room), ...words] };
    });
    return { cells, padding: 4, ruleAbove: index === 0 ? RULE.heavy : undefined };
  });
  return [...rows, plainRow([gap(4), shareBar(tally, total, width)])];
}
