import type { ReactNode } from 'react';

import type { UndoOffer } from '@/app-kit/undo/undo-offer';
import type { MapWeld } from '@/domain/map/map-weld';
import type { PinPart } from '@/domain/pins/pin-arrangement';
import type { Drawing, Id } from '@/domain/records';
import type { Point } from '@/lib/plane';
import type { Camera } from '@/ui/zoom/use-camera';

import type { Selection } from '../../selection/use-selection';
import type { Prompt } from '../map-prompt';
import type { MapInput, Touch } from '../map-surface';
import type { QuickPin } from '../quick-pin/use-quick-pin';
import type { Arranging } from '../use-arranging';
import type { Placer } from '../use-place-queue';

export type Mode =
  | { kind: 'browse' }
  | { kind: 'add' }
  | { kind: 'quickPin' }
  | { kind: 'select'; isBoxing: boolean }
  | { kind: 'move'; part: PinPart }
  | { kind: 'aim'; part: PinPart; weldId: Id }
  | { kind: 'queue' }
  | { kind: 'place'; weldId: Id };

export const BROWSE: Mode = { kind: 'browse' };

/** What the map offers its modes. */
export interface MapTools extends Arranging {
  drawing: Drawing;
  camera: Camera;
  /** The welds that the filter lets through. */
  shown: MapWeld[];
  hasPins: boolean;
  quickPin: QuickPin;
  selection: Selection;
  undoOffer: UndoOffer;
  placer: Placer;
  setMode(mode: Mode): void;
  openWeld(weld: MapWeld): void;
  addWeld(place: Point): void;
  /** Gives `put` the touch's place on the sheet, or the middle of the weld dot under it. */
  snap(touch: Touch, put: (place: Point) => unknown): void;
  /** Picks the weld under a touch, asking which if there are several. */
  pickAt(touch: Touch, then: (weld: MapWeld) => void): void;
  pickFrom(title: string, welds: MapWeld[], then: (weld: MapWeld) => void): void;
}

/** All that differs from mode to mode. */
export interface Behaviour {
  input: MapInput;
  /** The buttons at the bottom. */
  bar: ReactNode;
  /** A button that floats beside those for zoom. */
  offer?: ReactNode;
  /** Shown over the sheet, so use it only for short-lived hints. */
  hint?: string;
  /** In place of the legend. */
  prompt?: Prompt;
  /** In place of the legend and the filter. */
  strip?: ReactNode;
  selectedIds?: ReadonlySet<Id>;
  hasCrosshair?: boolean;
  featuredId?: Id;
}
