import type { PinColumns } from './pin-arrangement';
import type { Id, Weld } from './records';
import { CUT_OUT, isCutOut, secondLook, type Shown } from './standing';

/** As much of a weld as the map shows. */
export type MapWeld = Pick<Weld, 'id' | 'code' | 'statusId' | keyof PinColumns> & Shown;

/** The lines whose colours and marks a pin wears. */
export interface PinLook {
  faceId: Id;
  /** A result that disagrees with the face. */
  badgeId: Id | null;
}

/** A weld that is no longer there must not pass for one that is, whatever its last status. */
export function pinLook(weld: Pick<MapWeld, 'statusId' | 'listedUnder'>): PinLook {
  if (isCutOut(weld)) return { faceId: CUT_OUT.id, badgeId: null };
  return { faceId: weld.statusId, badgeId: secondLook(weld) };
}
