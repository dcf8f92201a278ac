import { formatInstant, formatOffset, type Instant } from '@/domain/dates';
import type { Drawing } from '@/domain/records';
import { drawingReference, joinParts } from '@/domain/wording';

export const SET_BY_HAND = 'Status set by hand';
export const NO_DISPOSITION = 'No disposition';

/** `5 Jan 2027, 23:30 UTC−08:00` */
export const instantInFull = (instant: Instant): string =>
  `${formatInstant(instant)} ${formatOffset(instant)}`;

/** `S-101 · Rev B`, with the title in place of a missing number. */
export const shortDrawingName = ({ number, title, revision }: Drawing): string =>
  drawingReference({ number: number ?? title, revision });

/** `S-101 · Rev B · Column splices` */
export const fullDrawingName = (drawing: Drawing): string =>
  drawing.number ? joinParts(drawingReference(drawing), drawing.title) : shortDrawingName(drawing);
