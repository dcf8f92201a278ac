// The lines of a set's list, in words.
import { isInReview, sourceName, type IncomingSheet } from './incoming-sheet';
import { MARK_LABELS, type ReviewedSheet } from './review';
import type { Id } from '../records';
import { countOf, joinParts, revisionText } from '../records/wording';

const [UNSURE, TO_CHECK, FAILED] = ['Unsure', 'To check', 'Not imported'];

/** In the order of the list's filters. */
export const SET_TAGS = [UNSURE, TO_CHECK, FAILED, ...Object.values(MARK_LABELS)];

export interface SetLine {
  id: Id;
  kind: 'reviewed' | 'held' | 'failed';
  /** `S-101 · Sheet 2 · Rev B` */
  heading: string;
  title: string | null;
  source: string | null;
  tags: string[];
  note: string | null;
  /** A doubt, or the failure. */
  warning: string | null;
  isTicked: boolean;
  /** A new drawing or revision, which is ticked unless the user clears it. */
  isNew: boolean;
}

function reviewedLine({ sheet, details, mark, doubt, note, isTicked }: ReviewedSheet): SetLine {
  const { number, title, revision } = details;
  return {
    id: sheet.id,
    kind: 'reviewed',
    heading: joinParts(
      number || title,
      details.sheet && `Sheet ${details.sheet}`,
      revisionText(revision),
    ),
    title: number && title !== number ? title : null,
    source: sourceName(sheet),
    tags: [...(mark ? [MARK_LABELS[mark]] : []), ...(doubt ? [UNSURE] : [])],
    note,
    warning: doubt,
    isNew: mark === null || mark === 'newer',
    isTicked,
  };
}

function stoppedLine(sheet: IncomingSheet): SetLine {
  const { id, plan, failure } = sheet;
  const source = sourceName(sheet);
  return {
    id,
    kind: failure ? 'failed' : 'held',
    heading: plan ? joinParts(plan.number || plan.title, revisionText(plan.revision)) : source,
    title: null,
    source: plan && source,
    tags: [failure ? FAILED : TO_CHECK],
    note: failure ? null : 'The drawing keeps its present sheet until you have checked this one.',
    warning: failure,
    isTicked: false,
    isNew: false,
  };
}

/** Failures come last, since a zip may hold hundreds of files that are no drawings. */
export const linesOfSet = (
  sheets: readonly IncomingSheet[],
  reviewed: readonly ReviewedSheet[],
): SetLine[] => [
  ...sheets.filter(({ state }) => state === 'held').map(stoppedLine),
  ...reviewed.map(reviewedLine),
  ...sheets.filter(({ failure }) => failure).map(stoppedLine),
];

/** What Save will do: `12 new drawings · 2 new revisions · 3 left out` */
export function saveSummary(
  sheets: readonly IncomingSheet[],
  reviewed: readonly ReviewedSheet[],
): string {
  const ticked = reviewed.filter(({ isTicked }) => isTicked);
  const revisions = ticked.filter(({ revises }) => revises).length;
  const leftOut = sheets.filter(isInReview).length - ticked.length;
  return joinParts(
    ticked.length === 0 && 'Nothing to import',
    ticked.length > revisions && countOf(ticked.length - revisions, 'new drawing'),
    revisions > 0 && countOf(revisions, 'new revision'),
    leftOut > 0 && `${leftOut} left out`,
  );
}
