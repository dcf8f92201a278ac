// What the values say of a column whose heading says nothing that the app knows.
import { MAX_METHOD_LENGTH } from '@/domain/records/size-limits';
import type { ColumnRoles } from '@/domain/weld-log/weld-log';

import { isGeneral, resultColumns } from './result-columns';
import { saysNothing } from '../cells/cell-values';
import { looksLikeDate } from '../cells/log-dates';
import { textOf, type TableRow } from '../table';
import { knownMethod, METHODS, plainWords, REEXAMINATION } from './spellings';
import { isVerdictWord } from './verdicts';

export const MOST_RESULT_WORDS = 12;
const SAMPLED_VALUES = 100;

const ABOUT_DRAWINGS = /\b(drawings?|dwg|drg|iso|isometric)\b/;
/** `Drawing Rev`, `ISO 5817 level` */
const NOT_THE_NUMBER =
  /\b(rev\w*|date|status|title|type|size|scale|grid|zone|detail|item|spec\w*|standard|class|level|\d{4,})\b/;
const ABOUT_PLANS = /\b(req\w*|planned|extent)\b/;

interface Column {
  column: number;
  heading: string;
  values: string[];
}

/** From the whole log, since a column of re-shots may be empty for thousands of rows. */
export function firstValues(rows: readonly TableRow[], column: number): string[] {
  const values: string[] = [];
  for (let at = 0; at < rows.length && values.length < SAMPLED_VALUES; at++) {
    const cell = rows[at]?.cells[column];
    if (cell && !saysNothing(textOf(cell))) values.push(textOf(cell));
  }
  return values;
}

function mostly(values: readonly string[], test: (value: string) => unknown): boolean {
  const passing = new Set([...new Set(values)].filter(test));
  return values.filter((value) => passing.has(value)).length > values.length / 2;
}

const hasFewWords = ({ values }: Column): boolean => new Set(values).size <= MOST_RESULT_WORDS;

const holdsMethods = (column: Column): boolean =>
  hasFewWords(column) && mostly(column.values, knownMethod);

function holdsResults(column: Column): boolean {
  const words = [...new Set(column.values)];
  if (!hasFewWords(column)) return false;
  if (['AR', 'FP'].includes(words.sort().join(''))) return true;
  const verdicts = words.filter(isVerdictWord);
  return verdicts.length > 0 && verdicts.length >= words.length / 2;
}

const holdsDrawings = ({ heading, values }: Column): boolean =>
  ABOUT_DRAWINGS.test(plainWords(heading)) &&
  !NOT_THE_NUMBER.test(plainWords(heading)) &&
  mostly(values, (value) => value.length > 2 && /\d/.test(value) && !looksLikeDate(value));

/** Beside other results, the column becomes its own stage, so that it cannot close their rejects. */
function addResult(roles: ColumnRoles, { column, heading }: Column, hasMethods: boolean): void {
  const words = plainWords(heading);
  const [method] = METHODS.find(([, spelling]) => spelling.test(words)) ?? [];
  const role = {
    field: 'result',
    method,
    pass: REEXAMINATION.test(words) ? 'repair' : undefined,
  } as const;
  const others = roles.flatMap((other) =>
    other?.field === 'result' && other.pass === role.pass ? other : [],
  );
  const isAlone = isGeneral(role)
    ? others.length === 0 || (hasMethods && !others.some(isGeneral))
    : !others.some((other) => other.method === method);
  roles[column] = isAlone ? role : { field: 'result', method: heading.slice(0, MAX_METHOD_LENGTH) };
}

/** Each result that names no method takes the nearest column of methods, before it if there is one. */
function addMethods(roles: ColumnRoles, headings: readonly string[], methods: Column[]): void {
  for (const { result, methodColumn } of resultColumns(roles, headings)) {
    const own = roles[result]!;
    if (!isGeneral(own) || methodColumn >= 0) continue;
    const free = methods.filter(({ column }) => roles[column]?.field !== 'method');
    const done = free.filter(({ heading }) => !ABOUT_PLANS.test(plainWords(heading)));
    // A plain Result beside "NDE required" may well be the visual one.
    const fitting = done.length === 0 && own.method ? free : done;
    const found = fitting.findLast(({ column }) => column < result) ?? fitting[0];
    if (found) roles[found.column] = { ...own, field: 'method' };
  }
}

/** `open` are the columns that may take a role. Whether IDs repeat never counts, as that changes weekly. */
export function withRolesByValues(
  known: ColumnRoles,
  open: readonly number[],
  headings: readonly string[],
  rows: readonly TableRow[],
): ColumnRoles {
  const roles = [...known];
  const has = (field: string): boolean => roles.some((role) => role?.field === field);
  const columns = open.map((column) => {
    return { column, heading: headings[column] ?? '', values: firstValues(rows, column) };
  });
  const unknown = columns.filter(({ column }) => !known[column]);
  const methods = columns.filter(holdsMethods);
  for (const column of unknown.filter(holdsResults)) {
    addResult(roles, column, has('method') || methods.length > 0);
  }
  addMethods(roles, headings, methods);
  const drawing = has('drawing') ? undefined : unknown.find(holdsDrawings);
  if (drawing) roles[drawing.column] ??= { field: 'drawing' };
  return roles;
}
