import { carried, type Alignment } from './alignment';
import { arrangementOf, pinColumns, pinPlace, type PinColumns } from './pin-arrangement';
import { countOf } from './wording';

const MOST_NAMED = 3;
/** A revision may redraw a few joints. With more changed, it is the view that has moved. */
const MOST_AFFECTED = 1 / 3;

type Named = { code: string };

export interface Outcome<Weld> {
  /** At their new places. */
  following: Weld[];
  fallen: Weld[];
}

/** What saving a revision would do to the welds that have pins. */
export function outcomeOf<Weld extends PinColumns>(
  welds: readonly Weld[],
  alignment: Alignment,
): Outcome<Weld> {
  const moved = welds
    .filter(pinPlace)
    .map((weld) => ({ ...weld, ...pinColumns(carried(alignment, arrangementOf(weld))) }));
  return { following: moved.filter(pinPlace), fallen: moved.filter((weld) => !pinPlace(weld)) };
}

export function seemsOutOfLine({ following }: Outcome<Named>, affected: readonly Named[]): boolean {
  return affected.length > MOST_AFFECTED * following.length;
}

function named(welds: readonly Named[]): string {
  const codes = welds.slice(0, MOST_NAMED).map(({ code }) => code);
  const more = welds.length - codes.length;
  return codes.join(', ') + (more > 0 ? ` and ${countOf(more, 'more', 'more')}` : '');
}

export function outcomeWords(
  { following, fallen }: Outcome<Named>,
  affected: readonly Named[],
): string {
  if (following.length + fallen.length === 0) return 'This drawing has no pins to carry over.';
  return [
    `${countOf(following.length, 'pin follows', 'pins follow')}.`,
    fallen.length > 0 && `Off the sheet, to place again: ${named(fallen)}.`,
    affected.length > 0 && `The drawing differs at ${named(affected)}.`,
  ]
    .filter(Boolean)
    .join(' ');
}
