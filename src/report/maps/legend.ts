import type { Weld } from '@/domain/records';
import { withCutOut } from '@/domain/statuses/fixed-statuses';
import { tallyOf } from '@/domain/statuses/tally';

import type { Composition } from '../composition';
import { shorten, widthOf } from '../layout/lines';
import type { Cell, Row } from '../layout/rows';
import { beside, paragraph } from '../layout/strips';
import { KEY_WIDTH, statusKey } from '../parts/status-key';

const LEGEND_GAP = 18;
const LONGEST_STATUS = 160;

/** Each weld counts once. A hidden status is listed only while a weld has it. */
export function legend(composition: Composition, welds: readonly Weld[]): Row[] {
  const { snapshot, flow, type } = composition;
  const tally = tallyOf(welds);
  const lines: Cell[][] = [];
  let x = Infinity;
  for (const status of withCutOut(snapshot.statuses)) {
    const count = String(tally[status.id] ?? 0);
    if (status.isHidden && !tally[status.id]) continue;
    const words = shorten(status.name, type.body, LONGEST_STATUS);
    const keyWidth = KEY_WIDTH + widthOf(words, type.body) + 5;
    const countWidth = widthOf(count, type.strong) + LEGEND_GAP;
    if (x + keyWidth + countWidth > flow.body.width) {
      lines.push([]);
      x = 0;
    }
    const key = statusKey(composition, status, keyWidth, { words });
    const strips = beside(key, keyWidth, paragraph(count, type.strong, countWidth));
    lines.at(-1)?.push({ x, strips });
    x += keyWidth + countWidth;
  }
  return lines.map((cells) => ({ cells, padding: 2 }));
}
