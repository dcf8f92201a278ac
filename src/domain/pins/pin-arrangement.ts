import { fractionAt, WHOLE_SHEET, type Point } from '@/lib/plane';

export interface PinColumns {
  pinX: number | null;
  pinY: number | null;
  balloonX?: number | null;
  balloonY?: number | null;
}

/** Fractions of the sheet. The balloon is null unless the user has dragged it. */
export interface Arrangement {
  pin: Point | null;
  balloon: Point | null;
}

/** What a move takes along: the whole pin, or its balloon while the dot stays on the joint. */
export type PinPart = 'pin' | 'balloon';

export function pinPlace({ pinX: x, pinY: y }: PinColumns): Point | null {
  return x === null || y === null ? null : { x, y };
}

export function balloonPlace({ balloonX: x = null, balloonY: y = null }: PinColumns): Point | null {
  return x === null || y === null ? null : { x, y };
}

export function arrangementOf(weld: PinColumns): Arrangement {
  return { pin: pinPlace(weld), balloon: balloonPlace(weld) };
}

export function pinColumns({ pin, balloon }: Arrangement): Required<PinColumns> {
  const dragged = pin && balloon;
  return {
    pinX: pin?.x ?? null,
    pinY: pin?.y ?? null,
    balloonX: dragged?.x ?? null,
    balloonY: dragged?.y ?? null,
  };
}

/** A dragged balloon keeps its side of the dot when the whole pin moves. */
export function moved({ pin, balloon }: Arrangement, part: PinPart, to: Point): Arrangement {
  if (part === 'balloon') return { pin, balloon: to };
  if (!pin || !balloon) return { pin: to, balloon: null };
  const carried = { x: balloon.x + to.x - pin.x, y: balloon.y + to.y - pin.y };
  return { pin: to, balloon: fractionAt(WHOLE_SHEET, carried) };
}
