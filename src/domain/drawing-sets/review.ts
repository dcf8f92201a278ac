// The review list: what each sheet of a set is, and what Save will do with it.
import { groupBy } from '@/lib/group-by';

import { sourceName, type IncomingSheet, type SheetPlan } from './incoming-sheet';
import {
  nameOfSheet,
  registerMatcher,
  type KnownDrawing,
  type RegisterMatch,
} from './register-match';
import { compareRevisions } from './revision-order';
import { readingOf, type Reading } from './sheet-details';
import { withSheet, type DrawingName } from '../drawings/drawing-numbers';
import { revisionText } from '../records/wording';

export const MARK_LABELS = {
  newer: 'New revision',
  same: 'Already there',
  older: 'Older revision',
  copy: 'Duplicate',
};

export interface ReviewedSheet extends Reading {
  sheet: IncomingSheet;
  /** Null for a new drawing. */
  mark: keyof typeof MARK_LABELS | null;
  /** What the mark means for this sheet. */
  note: string | null;
  isTicked: boolean;
  /** The drawing whose sheet Save will replace. */
  revises: KnownDrawing | null;
}

interface Candidate extends Reading {
  sheet: IncomingSheet;
  name: DrawingName;
  match: RegisterMatch | null;
}

type Row = Reading & { sheet: IncomingSheet };

const SECOND_DRAWING = 'Save adds it as a separate drawing.';

/** Pages of one file that print the same number and revision, and no sheet, are its sheets in order. */
function countSheets(rows: readonly Row[]): void {
  const unsaid = rows.filter(({ details }) => details.number && !details.sheet);
  const keyOf = ({ sheet, details }: Row): string =>
    [sheet.sourcePath, details.number, details.revision].join('\n');
  for (const pages of groupBy(unsaid, keyOf).values()) {
    if (pages.length > 1)
      pages.forEach((page, at) => (page.details = { ...page.details, sheet: `${at + 1}` }));
  }
}

/** It stays out unless the user ticks it, and it never replaces a sheet. */
function leftOut(row: Row, mark: ReviewedSheet['mark'], why: string | null): ReviewedSheet {
  const isTicked = row.sheet.isTicked ?? false;
  const note = [why, isTicked && SECOND_DRAWING].filter(Boolean).join(' ') || null;
  return { ...row, mark, note, isTicked, revises: null };
}

function againstRegister({ match, ...candidate }: Candidate): ReviewedSheet {
  const row = { ...candidate, doubt: match?.doubt ?? candidate.doubt };
  const isTicked = row.sheet.isTicked ?? true;
  if (!match) return { ...row, mark: null, note: null, isTicked, revises: null };
  const { kind, drawing } = match;
  const present = revisionText(drawing.revision) ?? 'the present sheet';
  if (kind === 'same') return leftOut(row, kind, null);
  if (kind === 'older') return leftOut(row, kind, `The project has ${present}.`);
  const check = drawing.hasPins ? 'checked the pins' : row.doubt && 'compared them';
  const note = `Replaces ${present}${check ? ` once you have ${check}` : ''}.`;
  return { ...row, mark: kind, note, isTicked, revises: drawing };
}

/** Sheets with one number and sheet. The latest that the user has not cleared stands for them all. */
function reviewAlike(alike: readonly Candidate[]): ReviewedSheet[] {
  const compare = (a: Candidate, b: Candidate): ReturnType<typeof compareRevisions> =>
    compareRevisions(a.details.revision, b.details.revision);
  const wanted = alike.filter(({ sheet }) => sheet.isTicked !== false);
  const latest = (wanted.length > 0 ? wanted : alike).reduce((best, each) =>
    compare(each, best).order > 0 ? each : best,
  );
  const isCopy = ({ sheet }: Candidate): boolean =>
    sheet.fingerprint === latest.sheet.fingerprint && sheet.pageNumber === latest.sheet.pageNumber;

  function doubtBetween(row: Candidate, other: Candidate): string | null {
    const { order, isSure } = compare(row, other);
    if (order === 0) return `${sourceName(other.sheet)} has the same number and revision.`;
    return isSure ? null : `Check whether this or ${sourceName(other.sheet)} is the later.`;
  }

  return alike.map((row) => {
    if (row === latest) {
      const doubts = wanted.flatMap((other) => (isCopy(other) ? [] : doubtBetween(row, other)));
      return againstRegister({ ...row, doubt: doubts.find(Boolean) ?? row.doubt });
    }
    if (isCopy(row)) return leftOut(row, 'copy', `The same as ${sourceName(latest.sheet)}.`);
    const doubted = { ...row, doubt: doubtBetween(row, latest) ?? row.doubt };
    const reviewed = againstRegister(doubted);
    if (reviewed.mark === 'same' || reviewed.mark === 'older') return reviewed;
    const { order } = compare(row, latest);
    if (order < 0) return leftOut(doubted, 'older', `This set has Rev ${latest.details.revision}.`);
    // Two files cannot both be one revision of a drawing, but they may be two of its sheets.
    return order === 0 && reviewed.revises ? leftOut(doubted, 'copy', null) : reviewed;
  });
}

/** Of the sheets that have been read, in their order. */
export function reviewSet(
  sheets: readonly IncomingSheet[],
  register: readonly KnownDrawing[],
): ReviewedSheet[] {
  const rows = sheets
    .filter(({ state, failure }) => state === 'read' && !failure)
    .map((sheet) => ({ sheet, ...readingOf(sheet) }));
  countSheets(rows);
  const named = rows.map((row) => ({ ...row, name: nameOfSheet(row.details) }));
  const matchOf = registerMatcher(
    register,
    named.map(({ name }) => name),
  );
  const candidates = named.map(({ details, ...row }, at): Candidate => {
    const title = details.title || `Drawing ${register.length + at + 1}`;
    return { ...row, details: { ...details, title }, match: matchOf(details, row.name) };
  });
  const identityOf = ({ match, name, sheet }: Candidate): string =>
    match?.drawing.id ??
    (name.key ? `${name.key} ${name.sheet}` : `${sheet.fingerprint} ${sheet.pageNumber}`);
  const reviewed = [...groupBy(candidates, identityOf).values()].flatMap(reviewAlike);
  const byId = new Map(reviewed.map((row) => [row.sheet.id, row]));
  return rows.flatMap(({ sheet }) => byId.get(sheet.id) ?? []);
}

/** The sheet goes into the number as a weld log writes it, or without a number into the title. */
export function planOf({ details, doubt, revises }: ReviewedSheet): SheetPlan {
  const { number, sheet, title, revision } = details;
  return {
    number: number && withSheet(number, sheet),
    title: number || !sheet ? title : `${title}, sheet ${sheet}`,
    revision,
    revisesId: revises?.id ?? null,
    isUnsure: doubt !== null,
  };
}
