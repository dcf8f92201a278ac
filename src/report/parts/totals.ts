import type { Composition } from '../composition';
import { COLOR, INSET, RULE } from '../house-style';
import { plainRow, type Row } from '../layout/rows';
import { gap, paragraph, type Strip } from '../layout/strips';
import { statusKey } from './status-key';
import { groupsOf, tallyOf, type Tally } from './tally';

const [FEWEST_COLUMNS, MOST_COLUMNS] = [6, 8];
const BAR_HEIGHT = 6;

/** Each status's share of the welds, in the order of the figures above it. */
function shareBar(tally: readonly Tally[], total: number, width: number): Strip {
  return {
    height: BAR_HEIGHT,
    draw(canvas, left, y) {
      let x = left;
      for (const { status, count } of tally.filter((each) => each.count > 0)) {
        const box = { x, y, width: (width * count) / total, height: BAR_HEIGHT };
        canvas.rectangle(box, { fill: status.colorHex, pen: { color: COLOR.ink, width: 0.5 } });
        x += box.width;
      }
    },
  };
}

/** How many welds there are, and how many have each status. */
export function totalRows(composition: Composition): Row[] {
  const { snapshot, type, width } = composition;
  const total = snapshot.welds.length;
  const tally = tallyOf(snapshot.statuses, snapshot.welds);
  const columns = Math.min(MOST_COLUMNS, Math.max(FEWEST_COLUMNS, tally.length + 1));
  const step = width / columns;
  const room = step - INSET;
  const tiles = [
    { count: total, words: paragraph(total === 1 ? 'Weld' : 'Welds', type.strong, room) },
    ...tally.map(({ status, count }) => ({ count, words: statusKey(composition, status, room) })),
  ];
  const rows = groupsOf(tiles, columns).map((group, index): Row => {
    const cells = group.map(({ count, words }, column) => ({
      x: column * step + INSET,
      strips: [...paragraph(String(count), type.figure, room), ...words],
    }));
    return { cells, padding: 4, ruleAbove: index === 0 ? RULE.heavy : undefined };
  });
  return [...rows, plainRow([gap(4), shareBar(tally, total, width)])];
}
