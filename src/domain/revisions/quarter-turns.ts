import { arrangementOf, pinColumns, type PinColumns } from '../pins/pin-arrangement';
import type { Sheet } from '../records';
import { carried, chained, UNMOVED, type Alignment } from './alignment';

export type Turned = Pick<Sheet, 'quarterTurns'>;

export const UNTURNED: Turned = { quarterTurns: 0 };

const CLOCKWISE: Alignment[] = [
  UNMOVED,
  [0, 1, -1, 0, 1, 0],
  [-1, 0, 0, -1, 1, 1],
  [0, -1, 1, 0, 0, 1],
];

/** From a sheet that is turned one way, onto the same sheet turned another. */
export const turnBetween = (from: Turned, to: Turned): Alignment =>
  CLOCKWISE[((to.quarterTurns ?? 0) - (from.quarterTurns ?? 0)) & 3]!;

export const turnedPin = (weld: PinColumns, from: Turned, to: Turned): Required<PinColumns> =>
  pinColumns(carried(turnBetween(from, to), arrangementOf(weld)));

/** An alignment is stored as between the unturned sheets, so that turning either leaves it true. */
export const asStored = (shown: Alignment, from: Turned, to: Turned): Alignment =>
  chained(chained(turnBetween(UNTURNED, from), shown), turnBetween(to, UNTURNED));

export const asShown = (stored: Alignment, from: Turned, to: Turned): Alignment =>
  chained(chained(turnBetween(from, UNTURNED), stored), turnBetween(UNTURNED, to));
