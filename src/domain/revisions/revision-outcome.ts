import { carried, type Alignment } from './alignment';
import { arrangementOf, pinColumns, pinPlace, type PinColumns } from '../pins/pin-arrangement';
import type { Id } from '../records';
import { countOf, firstFew } from '../records/wording';

const MOST_NAMED = 3;
/** If more than this share of the pins is affected, the sheets are probably misaligned. */
const MOST_AFFECTED = 1 / 3;

type Named = { code: string };

export interface Outcome<Weld> {
  /** At their new places. */
  following: Weld[];
  fallen: Weld[];
}

export interface ReturnOutcome<Weld> extends Outcome<Weld> {
  /** At the places that they had on that sheet. The others were pinned since. */
  returning: readonly Weld[];
}

/** What another sheet would do to the welds that have pins. With no alignment, none has a place on it. */
export function outcomeOf<Weld extends PinColumns>(
  welds: readonly Weld[],
  alignment: Alignment | null,
): Outcome<Weld> {
  const moved = welds.filter(pinPlace).map((weld) => ({
    ...weld,
    ...pinColumns(
      alignment ? carried(alignment, arrangementOf(weld)) : { pin: null, balloon: null },
    ),
  }));
  return { following: moved.filter(pinPlace), fallen: moved.filter((weld) => !pinPlace(weld)) };
}

/** The same for going back to a past sheet: pins that were on it return exactly to `then`. */
export function outcomeOfReturn<Weld extends PinColumns & { id: Id }>(
  welds: readonly Weld[],
  then: readonly Weld[],
  alignment: Alignment | null,
): ReturnOutcome<Weld> {
  const returningIds = new Set(then.map(({ id }) => id));
  const since = welds.filter(({ id }) => !returningIds.has(id));
  return { ...outcomeOf(since, alignment), returning: then };
}

export function seemsOutOfLine({ following }: Outcome<Named>, affected: readonly Named[]): boolean {
  return affected.length > MOST_AFFECTED * following.length;
}

function named(welds: readonly Named[]): string {
  const codes = welds.map(({ code }) => code);
  return firstFew(codes, MOST_NAMED);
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

export function returnWords({ returning, following, fallen }: ReturnOutcome<Named>): string {
  return [
    returning.length > 0 &&
      `${countOf(returning.length, 'pin goes back to its place', 'pins go back to their places')} on that sheet.`,
    following.length > 0 &&
      `${countOf(following.length, 'pin placed since is', 'pins placed since are')} carried over.`,
    fallen.length > 0 && `Not on that sheet, to place again: ${named(fallen)}.`,
    'Every weld and entry stays, and so does the present sheet, with its pins.',
  ]
    .filter(Boolean)
    .join(' ');
}
