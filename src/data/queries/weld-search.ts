import { and, inArray, isNull, or, sql, type Column, type SQL } from 'drizzle-orm';

import type { Id } from '@/domain/records';
import { weldIdKey } from '@/domain/weld-ids';

import { drawings, welds } from '../schema';

/** A drawing's number is looked for among this many words. */
const MOST_WORDS = 4;
/** A shorter word is in most drawing numbers, and `07` must stay a welder. */
const SHORTEST_DRAWING_WORD = 4;

/** Each way to read the search as a drawing's number and, in the other words, a weld on it. */
function readings(search: string): { number: string; rest: string }[] {
  const words = search.split(/\s+/).map(weldIdKey);
  return words
    .slice(0, MOST_WORDS)
    .map((number, place) => ({ number, rest: words.filter((_, at) => at !== place).join('') }))
    .filter(({ number }) => number.length >= SHORTEST_DRAWING_WORD);
}

const inWeld = (key: string): SQL => sql`instr(${welds.searchKey}, ${key})`;

const inNumber = (number: Column, key: string): SQL =>
  sql`instr(upper(replace(${number}, ' ', '')), ${key})`;

function onDrawing(projectId: Id, key: string): SQL | undefined {
  const named = sql`(SELECT ${drawings.id} FROM ${drawings}
    WHERE ${drawings.projectId} = ${projectId} AND ${inNumber(drawings.number, key)})`;
  return or(
    inArray(welds.drawingId, named),
    and(isNull(welds.drawingId), inNumber(welds.loggedDrawing, key)),
  );
}

/** In the weld's own text, or with its drawing's number before or after: `1201-03 12`. */
export function searchCondition(projectId: Id, search: string): SQL | undefined {
  const whole = weldIdKey(search);
  if (!whole) return undefined;
  return or(
    inWeld(whole),
    ...readings(search).map(({ number, rest }) => and(onDrawing(projectId, number), inWeld(rest))),
  );
}

/** The very ID that is sought, then IDs that hold it. */
export function bestMatchesFirst(search: string): SQL[] {
  const whole = weldIdKey(search);
  if (!whole) return [];
  const ids = [whole, ...readings(search).map(({ rest }) => rest)];
  return [sql`${welds.codeKey} NOT IN ${ids}`, sql`NOT instr(${welds.codeKey}, ${whole})`];
}
