import type { ReactNode } from 'react';

import type { PinPart } from '@/domain/pin-arrangement';
import type { Point } from '@/domain/plane';
import type { Id, Weld } from '@/domain/records';

import type { MapInput, Touch } from '../map-surface';
import type { Arranging } from '../use-arranging';
import type { Camera } from '../use-camera';
import type { Placer } from '../use-place-queue';

export type Mode =
  | { kind: 'browse' }
  | { kind: 'add' }
  | { kind: 'move'; part: PinPart }
  | { kind: 'aim'; part: PinPart; weldId: Id }
  | { kind: 'queue' }
  | { kind: 'place'; weldId: Id };

export const BROWSE: Mode = { kind: 'browse' };

/** What the map offers its modes. */
export interface MapTools extends Arranging {
  camera: Camera;
  unpinned: Weld[];
  placer: Placer;
  setMode(mode: Mode): void;
  openWeld(weld: Weld): void;
  addWeld(place: Point): void;
  /** Settles which of the welds under a finger is meant, asking if there are several. */
  pickAt(touch: Touch, then: (weld: Weld) => void): void;
  pickFrom(title: string, welds: Weld[], then: (weld: Weld) => void): void;
}

/** All that differs from mode to mode. */
export interface Behaviour {
  input: MapInput;
  /** The buttons at the bottom. */
  bar: ReactNode;
  /** A button that floats beside those for zoom. */
  offer?: ReactNode;
  /** Above the hint, and large enough to read at a glance. */
  headline?: string;
  hint?: string;
  hasCrosshair?: boolean;
  featuredId?: Id;
}
