// What the user needs in order to tell whether two welds with one ID are the same joint.
import type { TwinWeld, TwinWelds } from '@/domain/merge/merge';
import { arrangementOf } from '@/domain/pins/pin-arrangement';
import type { Weld } from '@/domain/records';
import { joinParts, numberOrTitle } from '@/domain/records/wording';
import { compareEntries, isNote } from '@/domain/statuses/entry-order';
import { factText } from '@/domain/welds/weld-facts';
import { distance } from '@/lib/plane';

import { rowIn, rowsIn, SIDES, type Merge, type Side } from './merge-state';
import { deviceName, lineName } from './merge-words';
import { historiesIn } from '../queries/entries';
import { drawings, entries, handStatuses } from '../schema';

/** As a fraction of the sheet: about as close as two fingers land on one joint. */
const SAME_SPOT = 0.015;

export function isSameSpot(a: Weld, b: Weld): boolean {
  const [pinA, pinB] = [arrangementOf(a).pin, arrangementOf(b).pin];
  return Boolean(pinA && pinB && a.drawingId === b.drawingId && distance(pinA, pinB) < SAME_SPOT);
}

/** Reads the histories once, for all pairs. */
export function twinDescriber(merge: Merge): (pair: [Weld, Side][]) => TwinWelds {
  const historyOf = historiesIn(rowsIn(merge, entries), rowsIn(merge, handStatuses));
  function describe([weld, side]: [Weld, Side]): TwinWeld {
    const [drawing, own] = [merge, merge.here].map((each) => rowIn(each, drawings, weld.drawingId));
    const [{ pin }, history] = [arrangementOf(weld), historyOf(weld.id)];
    const inspections = history.entries.filter((entry) => !isNote(entry)).sort(compareEntries);
    const welders = factText(weld, 'welders');
    return {
      device: deviceName(merge, side),
      facts: joinParts(
        drawing && numberOrTitle(drawing),
        !pin && 'No pin',
        weld.weldType,
        weld.size,
        welders && `Welder ${welders}`,
        SIDES.some((each) => merge[each].printed.has(weld.id)) && 'In an issued report',
      ),
      results: [...inspections, ...history.byHand].map(lineName),
      place: pin && own && own.imagePath === drawing?.imagePath ? { pin, sheet: own } : null,
    };
  }
  return (pair) => {
    const [a, b] = pair.map(([weld]) => weld) as [Weld, Weld];
    return { welds: pair.map(describe), isSameSpot: isSameSpot(a, b) };
  };
}
