// How the app's own export words what no other log holds, and how that is read back.
import type { LoggedNote, LoggedResult, LoggedWeld } from '@/domain/weld-log/weld-log';
import { isSameStage } from '@/domain/welds/stages';
import type { CalendarDate } from '@/lib/dates';

import {
  isOwnLayout,
  isVersion1Export,
  OWN_FIELD_MARK,
  OWN_HEADINGS,
  resultHeading,
} from './own-layout';
import { textOf, type TableRow } from './table';

/** `VT, RT`. An item with a comma stands in quotation marks. */
export const listText = (items: readonly string[]): string =>
  items.map((item) => (/[,"]/.test(item) ? `"${item.replaceAll('"', '""')}"` : item)).join(', ');

const listIn = (text: string): string[] =>
  (text.match(/"(?:[^"]|"")*"|[^,\s][^,]*/g) ?? []).map((item) =>
    item.startsWith('"') ? item.slice(1, -1).replaceAll('""', '"') : item.trim(),
  );

/** The names of the project's own fields by their headings. An export lists them, since they can be anything. */
export function ownFieldLabels(
  headings: readonly string[],
  rows: readonly TableRow[],
): Map<string, string> {
  const column = isOwnLayout(headings) ? headings.indexOf(OWN_HEADINGS.ownFields) : -1;
  const listed = column < 0 ? '' : textOf(rows.find(({ cells }) => cells[column])?.cells[column]);
  return new Map(
    listIn(listed).map((label) => [
      headings.includes(label + OWN_FIELD_MARK) ? label + OWN_FIELD_MARK : label,
      label,
    ]),
  );
}

/** Heads the columns of a stage's result or, with `before`, of an entry that came before it. */
export const resultLabel = (stage: string, before: number): string =>
  before === 0 ? stage : `${stage} (earlier${before > 1 ? ` ${before}` : ''})`;

const EARLIER = / \(earlier(?: \d+)?\)$/;

const NO_DISPOSITION = 'No disposition';

/** Both go in one cell, so that typing another result over it also removes the old status. */
export const statedResultText = (dispositionName: string | null, statusName: string): string =>
  `${dispositionName ?? NO_DISPOSITION} (status: ${statusName})`;

function statedIn(word: string): LoggedResult['stated'] {
  const [, name, statusName] = /^(.+) \(status: (.+)\)$/.exec(word) ?? [];
  if (!name || !statusName) return undefined;
  return { dispositionName: name === NO_DISPOSITION ? null : name, statusName };
}

/** `2027-01-20 for RT (noted 2027-01-05)` */
export const noteText = ({ followUpDate, method, day }: LoggedNote): string =>
  `${followUpDate}${method && ` for ${method}`} (noted ${day})`;

const DAY = String.raw`\d{4}-(?:0[1-9]|1[0-2])-(?:0[1-9]|[12]\d|3[01])`;
const NOTE = new RegExp(String.raw`^(${DAY})(?: for (.+))? \(noted (${DAY})\)$`);
const TIME = /^([01]\d|2[0-3])(:[0-5]\d){2}[+-][01]\d:[0-5]\d$/;

function noteIn(text: string): LoggedNote | [] {
  const [, followUpDate, method = '', day] = NOTE.exec(text) ?? [];
  return followUpDate && day ? { followUpDate, method, day } : [];
}

/** Adds what the export's own columns say to a row that was read like any other. */
export function withOwnCells(
  weld: LoggedWeld,
  row: TableRow,
  headings: readonly string[],
  dayIn: (row: TableRow, column: number) => CalendarDate | null,
): LoggedWeld {
  if (!isOwnLayout(headings) || isVersion1Export(headings)) return weld;
  const text = (heading: string): string => textOf(row.cells[headings.indexOf(heading)]);
  const day = (heading: string): CalendarDate | null => dayIn(row, headings.indexOf(heading));

  const order = listIn(text(OWN_HEADINGS.order));
  // A result that someone has added since comes last.
  const place = ({ method }: LoggedResult): number =>
    order.findIndex((label) => isSameStage(label, method)) + 1 || order.length + 1;
  const results = [...weld.results]
    .sort((a, b) => place(a) - place(b))
    .map((result) => ({
      ...result,
      method: result.method.replace(EARLIER, ''),
      stated: statedIn(result.word),
      time: TIME.exec(text(resultHeading(result.method, 'time')))?.[0],
      followUpDate: day(resultHeading(result.method, 'followUp')),
      closesStages: listIn(text(resultHeading(result.method, 'closes'))),
    }));
  const hand = text(OWN_HEADINGS.hand);
  return {
    ...weld,
    results,
    exported: {
      recordId: text(OWN_HEADINGS.recordId) || null,
      statusName: text(OWN_HEADINGS.status),
      projectStages: listIn(text(OWN_HEADINGS.projectStages)),
      weldStages: listIn(text(OWN_HEADINGS.weldStages)),
      hand: hand ? { statusName: hand, day: day(OWN_HEADINGS.handDay) } : null,
      notes: listIn(text(OWN_HEADINGS.notes)).flatMap(noteIn),
    },
  };
}
