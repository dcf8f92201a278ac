import type { Id } from '../records';
import { countsOf, jointsCounted } from './counts';
import type { Lot } from './welder-tally';

export interface Drawn {
  weldId: Id;
  welder: string | null;
  drawnFrom: number;
}

/**
 * Draws what one welder is short of or, given null, what each is and then what the lot still is.
 * A joint drawn for one of its welders counts for the other too. `randomKey` gives a new random text.
 */
export function drawShortfall(
  lot: Lot,
  welderKey: string | null,
  randomKey: () => string,
): Drawn[] {
  const joints = lot.joints.map((joint) => ({ ...joint }));
  const rows =
    welderKey === null
      ? [...lot.rows, { key: null, welder: null, counts: lot.counts }]
      : lot.rows.filter(({ key }) => key === welderKey);
  return rows.flatMap(({ key, welder, counts }) => {
    if (counts.toPick === 0) return [];
    const { toPick } = countsOf(jointsCounted(joints, key, 'welds'), key, lot.percent);
    const pool = jointsCounted(joints, key, 'unexamined');
    const drawn = pool
      .map((joint) => ({ joint, place: randomKey() }))
      .sort((a, b) => (a.place < b.place ? -1 : 1))
      .slice(0, toPick);
    for (const { joint } of drawn) joint.state = 'requested';
    return drawn.map(({ joint }) => ({ weldId: joint.weldId, welder, drawnFrom: pool.length }));
  });
}
