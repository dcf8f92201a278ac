import type { Point, Size } from '@/lib/plane';

import type { Id, Weld } from '../records';

export type KnownWeld = Pick<
  Weld,
  'id' | 'code' | 'pinX' | 'pinY' | 'drawingId' | 'loggedDrawing' | 'cutOutOn'
>;

/** What the project already holds that a drawing's proposals must agree with. */
export interface SheetRecords {
  size: Size;
  /** The drawing's own welds, and those on no drawing that it may take on. */
  welds: KnownWeld[];
  /** The keys of all other IDs that cannot be used here, each with its drawing's name or ''. */
  elsewhere: Record<string, string>;
  /** IDs restart on each drawing, so a number alone does not say which weld it is. */
  idsRestart: boolean;
  /** The ID that a new weld would get. */
  nextCode: string;
}

/** Why an ID cannot be saved at that dot. */
export type Clash = 'repeated' | 'pinned' | 'cutOut' | 'elsewhere';

/** Why a proposal needs a look, though it can be saved. */
export type Doubt = 'shape' | 'notInLog' | 'mayBeLogged' | 'mayBeElsewhere' | 'unnumbered';

/** What the user has said of one spot. */
export interface Correction {
  /** Given where the user added the spot. */
  place?: Point;
  isLeftOut?: boolean;
  /** The user has looked at it, which ends any doubt. */
  isChecked?: boolean;
  code?: string;
  /** The unnumbered welds after it continue from `code`. */
  countsOn?: boolean;
}

/** By proposal id. */
export type Corrections = Record<string, Correction>;

export interface Proposal {
  id: string;
  place: Point;
  /** Null for an unnumbered dot that is left out. */
  code: string | null;
  /** The number that the sheet prints for it. */
  printed: string | null;
  isCounted: boolean;
  countsOn: boolean;
  /** The logged weld that it places. Null makes a new weld. */
  weldId: Id | null;
  isLeftOut: boolean;
  clash: Clash | null;
  doubt: Doubt | null;
}

/** A proposal as it is saved. */
export interface ProposedPin {
  weldId: Id | null;
  code: string;
  place: Point;
}

export const spotId = ({ x, y }: Point): string => `${x} ${y}`;

export const isDoubtful = ({ clash, doubt }: Proposal): boolean => (clash ?? doubt) !== null;

export const pinsToSave = (proposals: readonly Proposal[]): ProposedPin[] =>
  proposals.flatMap(({ weldId, code, place, isLeftOut, clash }) =>
    isLeftOut || clash || code === null ? [] : { weldId, code, place },
  );
