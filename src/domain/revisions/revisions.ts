import { dayOf, epochOf, formatDate, type Instant } from '@/lib/dates';

import { chained, inverseOf, UNMOVED, type Alignment } from './alignment';
import { asShown, turnBetween, type Turned } from './quarter-turns';
import type { TitleBlock } from '../drawings/title-block';
import type { Drawing, Entry, Id, Sheet } from '../records';
import { revisionText } from '../records/wording';
import { nextWeldId, weldIdKey } from '../welds/weld-ids';

/** A sheet that its drawing no longer shows. The current one is in the drawing's own record. */
export interface PastRevision extends Sheet {
  id: Id;
  drawingId: Id;
  /** The order in which a drawing's sheets stopped being current. */
  sequence: number;
  revision: string | null;
  endedAt: Instant;
  /** Onto the revision that superseded it. Null for one that was reverted. See `asStored`. */
  toNext: Alignment | null;
  /** From the current sheet onto a reverted one. Version 1 of the app did not keep it. */
  fromCurrent: Alignment | null;
}

type Labelled = Pick<Drawing, 'revision'>;

export const isSuperseded = (past: PastRevision): past is PastRevision & { toNext: Alignment } =>
  past.toNext !== null;

export function sheetOf(source: Sheet): Required<Sheet> {
  const { imagePath, thumbnailPath, pdfPath, widthPx, heightPx, sourceType, sourcePage } = source;
  const files = { imagePath, thumbnailPath, pdfPath };
  const quarterTurns = source.quarterTurns ?? 0;
  return { ...files, widthPx, heightPx, sourceType, sourcePage, quarterTurns };
}

export const revisionName = ({ revision }: Labelled): string =>
  revisionText(revision) ?? 'Unmarked';

/** `superseded 6 Jan 2027` */
export const revisionEndText = (past: PastRevision): string =>
  `${isSuperseded(past) ? 'superseded' : 'reverted'} ${formatDate(dayOf(past.endedAt))}`;

/** `Supersedes Rev B, Rev A`; null for a drawing's first sheet. */
export function earlierRevisions(past: readonly PastRevision[]): string | null {
  const names = past.filter(isSuperseded).map(revisionName).reverse();
  return names.length > 0 ? `Supersedes ${names.join(', ')}` : null;
}

/** A → B, 0 → 1, P09 → P10: revisions count up as weld IDs do. */
export const nextRevision = ({ revision }: Labelled): string =>
  revision ? nextWeldId(revision, []) : 'A';

/** Refuses the label of the current or a superseded revision, since reports name revisions by it. */
export function takenLabelError(
  label: string,
  drawing: Labelled,
  past: readonly PastRevision[],
): string | null {
  const twin = [drawing, ...past.filter(isSuperseded)].find(
    ({ revision }) => revision !== null && weldIdKey(revision) === weldIdKey(label),
  );
  return twin ? `This drawing already has revision ${twin.revision}. Enter another.` : null;
}

/** The label that a new sheet prints, since a revision may be skipped; failing that, the next. */
export const proposedRevision = (
  { revision }: TitleBlock,
  drawing: Labelled,
  past: readonly PastRevision[],
): string =>
  revision && !takenLabelError(revision, drawing, past) ? revision : nextRevision(drawing);

/** Where a new sheet's title block says that it is another drawing, or no new revision. */
export function wrongSheetWarning(
  printed: TitleBlock,
  drawing: Pick<Drawing, 'number' | 'revision'>,
  past: readonly PastRevision[],
): string | null {
  const [read, own] = [weldIdKey(printed.number ?? ''), weldIdKey(drawing.number ?? '')];
  // A register may leave out a prefix that the sheet prints, or add one.
  if (!read.endsWith(own) && !own.endsWith(read))
    return `Its title block reads ${printed.number}, not ${drawing.number}. Check that this is the right sheet.`;
  return printed.revision && takenLabelError(printed.revision, drawing, past)
    ? `Its title block reads Rev ${printed.revision}, which this drawing has already. Check that this is the new sheet.`
    : null;
}

/** From a superseded revision onto the current one, through all between. `all` is oldest first. */
export function alignmentToCurrent(
  from: PastRevision,
  all: readonly PastRevision[],
  current: Turned,
): Alignment {
  const stored = all
    .filter(isSuperseded)
    .filter(({ sequence }) => sequence >= from.sequence)
    .reduce((so, { toNext }) => chained(so, toNext), UNMOVED);
  return asShown(stored, from, current);
}

/** From the current sheet onto the one before it, or onto a reverted one. */
export function alignmentBackTo(past: PastRevision, current: Turned): Alignment | null {
  const stored = isSuperseded(past) ? inverseOf(past.toNext) : past.fromCurrent;
  return stored && asShown(stored, current, past);
}

/** From any of a drawing's sheets, as it was turned then, onto the current one. Null if not known. */
export function alignmentOntoCurrent(
  from: Turned & { sheetId?: Id },
  drawing: Turned & { id: Id; revisionId: Id | null },
  all: readonly PastRevision[],
): Alignment | null {
  if (from.sheetId === (drawing.revisionId ?? drawing.id)) return turnBetween(from, drawing);
  const found = all.find(({ id }) => id === from.sheetId);
  if (!found) return null;
  const past = { ...found, quarterTurns: from.quarterTurns };
  if (isSuperseded(found)) return alignmentToCurrent(past, all, drawing);
  const back = alignmentBackTo(past, drawing);
  return back && inverseOf(back);
}

/** Whether a past revision must be kept. Only a reverted one with no entries can be deleted. */
export const isOnRecord = (past: PastRevision, inspectedIds: readonly Id[]): boolean =>
  isSuperseded(past) || inspectedIds.includes(past.id);

/**
 * Finds the revision that an unlinked entry was made on, by its save time and copied label;
 * undefined for the current one. A revert loses the time at which its sheet was added, so where no
 * label fits, the reverted sheet is chosen, which protects it from deletion.
 */
export function pastRevisionOf(
  entry: Pick<Entry, 'createdAt' | 'drawingRevision'>,
  past: readonly PastRevision[],
  current?: Labelled,
): PastRevision | undefined {
  const savedAt = epochOf(entry.createdAt);
  const since = past.filter(({ endedAt }) => epochOf(endedAt) >= savedAt);
  const last = since.findIndex((each) => isSuperseded(each) && epochOf(each.endedAt) > savedAt);
  const possible = last < 0 ? since : since.slice(0, last + 1);
  const fits = (sheet?: Labelled): boolean => sheet?.revision === entry.drawingRevision;
  return possible.find(fits) ?? (last < 0 && fits(current) ? undefined : possible[0]);
}
