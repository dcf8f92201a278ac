import { z } from 'zod';

import { drawingFormInput, type DrawingInput } from '../drawings/drawing-input';
import { optionalText } from '../forms/fields';
import type { Id, StoredPath } from '../records';

export const sheetFormInput = drawingFormInput.extend({ sheet: optionalText });

export type SheetFormInput = z.input<typeof sheetFormInput>;

/** Each is empty where it is unknown. */
export type SheetDetails = Required<Omit<SheetFormInput, 'turns'>>;

/** What Save decided for a sheet. */
export interface SheetPlan extends Required<DrawingInput> {
  /** The drawing that it is a new revision of. */
  revisesId: Id | null;
  isUnsure: boolean;
}

/** `held` is a new revision that waits for the user to see it over the present one. */
export const INCOMING_STATES = ['unread', 'read', 'queued', 'held'] as const;

/** A page or picture of a set, from when its file is picked until it is a drawing. */
export interface IncomingSheet {
  /** A new drawing keeps it. */
  id: Id;
  projectId: Id;
  /** Of its file. */
  sortOrder: number;
  /** With its folders, if it came in a zip. */
  fileName: string;
  /** Null for a file that could not be copied. */
  sourcePath: StoredPath | null;
  /** The file's size and checksum. */
  fingerprint: string | null;
  pageNumber: number;
  pageCount: number;
  state: (typeof INCOMING_STATES)[number];
  printed: Partial<SheetDetails> | null;
  typed: SheetDetails | null;
  /** Clockwise quarter turns. */
  turns: number;
  /** Null until the user ticks or clears it. */
  isTicked: boolean | null;
  plan: SheetPlan | null;
  /** Why it goes no further, for the user. */
  failure: string | null;
}

export const isInReview = ({ state }: Pick<IncomingSheet, 'state'>): boolean =>
  state === 'unread' || state === 'read';

export const baseName = (path: string): string => path.slice(path.lastIndexOf('/') + 1);

/** `Level 2/Frames.pdf, page 3` */
export const sourceName = ({ fileName, pageNumber, pageCount }: IncomingSheet): string =>
  pageCount > 1 ? `${fileName}, page ${pageNumber}` : fileName;
