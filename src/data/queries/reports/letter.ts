import { eq } from 'drizzle-orm';

import { LETTER_KEYS, LETTER_LABELS, NO_STATEMENT, type LetterWords } from '@/domain/letter/letter';
import type { Id } from '@/domain/records';
import { valuesOf } from '@/domain/reports/printed-record';
import { isFiltered } from '@/domain/reports/report';
import type { Series } from '@/domain/reports/report-series';
import { Refusal } from '@/lib/failures';

import { listAmendments } from './amendments';
import { listIssuedReports } from './reports';
import type { PartReader, PrintedSubject } from './snapshot-part';
import { finalLetters } from '../../schema';
import { isOneOf } from '../../sql/conditions';
import type { Db } from '../../store';
import { getSampling } from '../sampling/sampling';

const subject = 'letter';

/** Notices have a table of their own, and a request reports nothing. */
const LISTED_SERIES: Series[] = ['report', 'package'];

export const getLetter = async (db: Db, projectId: Id): Promise<LetterWords | null> =>
  (await db.select().from(finalLetters).where(eq(finalLetters.id, projectId)).get()) ?? null;

export const readLetter: PartReader = async (db, { project, choices }) => {
  if (isFiltered(choices)) throw new Refusal('A final letter always covers the whole project.');
  const words = await getLetter(db, project.id);
  if (!words?.statement) throw new Refusal(NO_STATEMENT, 'statement');
  const issued = (await listIssuedReports(db, project.id)).reverse();
  const reports = LISTED_SERIES.flatMap((each) => issued.filter(({ series }) => series === each));
  const changes = (await listAmendments(db, project.id)).filter((each) => each.subject !== subject);
  const sampling = await getSampling(db, project.id);
  const deletionCount = changes.filter(({ isDeletion }) => isDeletion).length;
  return {
    letter: { ...words, reports, amendmentCount: changes.length, deletionCount, sampling },
    subjects: [{ subject, id: project.id }],
  };
};

export const printedLetter: PrintedSubject = {
  idColumns: [finalLetters.id],
  describe: async (db, ids) =>
    (await db.select().from(finalLetters).where(isOneOf(finalLetters.id, ids))).map((letter) => ({
      id: letter.id,
      name: 'Final letter',
      values: valuesOf(LETTER_KEYS.map((key) => [key, LETTER_LABELS[key], letter[key]])),
    })),
};
