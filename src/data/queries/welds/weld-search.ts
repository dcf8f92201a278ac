import { and, eq, isNull, or, sql, type SQL } from 'drizzle-orm';

import type { Id } from '@/domain/records';
import { weldFieldsWhere } from '@/domain/records/weld-fields';
import { searchKey } from '@/domain/welds/search-key';
import {
  datePattern,
  drawingsNamed,
  isShortNumber,
  searchWords,
} from '@/domain/welds/search-terms';

import { drawings, welds } from '../../schema';
import { isOneOf } from '../../sql/conditions';
import { rowsBy } from '../../sql/prepared';
import type { Db } from '../../store';

/** A longer search is a pasted sentence, and is looked for only as a whole. */
const MOST_WORDS = 8;

const SEARCHED_DATES = weldFieldsWhere(({ isSearched, kind }) => isSearched && kind === 'date');

function wordsOf(search: string): string[] {
  const words = searchWords(search);
  return words.length > MOST_WORDS ? [] : words.filter((word) => word !== searchKey(search));
}

const listDrawingNames = rowsBy((db, projectId) =>
  db
    .select({ id: drawings.id, number: drawings.number, title: drawings.title })
    .from(drawings)
    .where(eq(drawings.projectId, projectId)),
);

const listLoggedNumbers = rowsBy((db, projectId) =>
  db
    .selectDistinct({ number: welds.loggedDrawing, title: sql<string>`''` })
    .from(welds)
    .where(and(eq(welds.projectId, projectId), isNull(welds.drawingId))),
);

function inWeld(key: string): SQL {
  if (!isShortNumber(key)) return sql`instr(${welds.searchKey}, ${key})`;
  return sql`(instr(${welds.codeKey}, ${key}) OR ${welds.searchKey} GLOB ${`*[^0-9]${key}[^0-9]*`})`;
}

/** The search as one phrase, such as `Bay 12`. Where no weld has that, each word on its own. */
export async function searchCondition(
  db: Db,
  projectId: Id,
  search: string,
): Promise<SQL | undefined> {
  const phrase = searchKey(search);
  if (!phrase) return undefined;
  // Compared here, since SQLite knows neither accents nor the case of most alphabets.
  const [imported, logged] = await Promise.all([
    listDrawingNames(db, projectId),
    listLoggedNumbers(db, projectId),
  ]);

  function matches(key: string): SQL | undefined {
    const isWord = key !== phrase;
    const ids = drawingsNamed(imported, key, isWord).map(({ id }) => id);
    const numbers = drawingsNamed(logged, key, isWord).flatMap(({ number }) => number ?? []);
    const date = datePattern(key);
    return or(
      inWeld(key),
      ids.length > 0 ? isOneOf(welds.drawingId, ids) : undefined,
      numbers.length > 0
        ? and(isNull(welds.drawingId), isOneOf(welds.loggedDrawing, numbers))
        : undefined,
      ...(date ? SEARCHED_DATES.map((field) => sql`${welds[field]} GLOB ${date}`) : []),
    );
  }

  const [whole, words] = [matches(phrase), wordsOf(search)];
  if (words.length === 0) return whole;
  const isNowhere = sql`NOT EXISTS (SELECT 1 FROM ${welds} WHERE ${and(eq(welds.projectId, projectId), whole)})`;
  return or(whole, and(isNowhere, ...words.map(matches)));
}

/** Orders an exact ID match first, then IDs that contain the search. */
export function bestMatchesFirst(search: string): SQL[] {
  const phrase = searchKey(search);
  if (!phrase) return [];
  const id = sql`substr(${welds.searchKey}, 1, instr(${welds.searchKey}, ' ') - 1)`;
  return [sql`${id} NOT IN ${[phrase, ...wordsOf(search)]}`, sql`NOT instr(${id}, ${phrase})`];
}
