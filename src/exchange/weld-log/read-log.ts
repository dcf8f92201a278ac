import type { OwnFields } from '@/domain/records/own-fields';
import { MAX_LOG_WELDS } from '@/domain/records/size-limits';
import type { LoggedWeld, RowRemark } from '@/domain/weld-log/weld-log';
import type { CalendarDate } from '@/lib/dates';
import { mapInSlices, noProgress, uncounted } from '@/lib/progress';

import { DATE_FIELDS, type DateOrder } from './cells/log-dates';
import { columnsFor } from './columns/columns-for';
import { keptFields, type KeptFields } from './columns/kept-columns';
import type { Layout } from './columns/layout';
import { tooManyWelds } from './files/refusals';
import { noticesOf } from './notices';
import { dateReader, type DateQuestion } from './rows/date-order';
import { joinRepeats, type RepeatAnswer, type RepeatQuestion } from './rows/repeated-rows';
import { secondTable, swappedDates, unreadRejects } from './rows/row-warnings';
import { weldReader } from './rows/weld-reader';
import { weldRows, type RowOptions } from './rows/weld-rows';

export interface ReadOptions extends RowOptions {
  today: CalendarDate;
  dateOrder?: DateOrder;
  repeats?: RepeatAnswer;
  /** Those of the project, which the kept columns fill. */
  ownFields?: OwnFields;
}

export interface ResultWord {
  key: string;
  word: string;
  count: number;
}

export interface Reading {
  welds: LoggedWeld[];
  skipped: RowRemark[];
  /** Rows that are read, with something that the user should know. */
  warnings: RowRemark[];
  /** About the file as a whole. */
  notices: string[];
  dateQuestion: DateQuestion | null;
  repeatQuestion: RepeatQuestion | null;
  /** How many hidden rows hold a weld. The user is asked about them. */
  hiddenCount: number;
  /** Commonest first. */
  words: ResultWord[];
  newFields: KeptFields['newFields'];
}

const NOTHING_READ: Reading = {
  ...{ welds: [], skipped: [], warnings: [], notices: [], words: [] },
  ...{ dateQuestion: null, repeatQuestion: null, hiddenCount: 0, newFields: {} },
};

export const byRow = (a: RowRemark, b: RowRemark): number => a.row - b.row;

function wordsOf(welds: readonly LoggedWeld[]): ResultWord[] {
  const words = new Map<string, ResultWord>();
  for (const { wordKey: key, word, stated } of welds.flatMap(({ results }) => results)) {
    if (stated) continue;
    const known = words.get(key) ?? { key, word, count: 0 };
    words.set(key, { ...known, count: known.count + 1 });
  }
  return [...words.values()].sort((a, b) => b.count - a.count);
}

/** What the log says, read by that layout. It knows nothing of the project's welds. */
export async function readLog(
  layout: Layout,
  options: ReadOptions,
  progress = noProgress,
): Promise<Reading> {
  const { table, header, columns } = layout;
  const id = columns.findIndex((role) => role?.field === 'code');
  if (id < 0) return NOTHING_READ;
  const sorted = await weldRows(layout, options, uncounted(progress));
  const { rows, skipped, hiddenCount, subheadings } = sorted;
  if (rows.length > MAX_LOG_WELDS) throw tooManyWelds();

  const { today, dateOrder: answer } = options;
  const dated = columnsFor(columns, DATE_FIELDS);
  const dates = dateReader(
    dated.flatMap((column) => rows.flatMap(({ cells }) => cells[column] ?? [])),
    { answer, today, is1904: table.is1904 },
  );
  const warnings = dated.flatMap((column) => swappedDates(rows, column));
  warnings.push(...secondTable(layout, id));
  const warn = (remark: RowRemark): void => void warnings.push(remark);
  const { keyByColumn, newFields } = keptFields(layout, options.ownFields ?? {});
  const readRow = weldReader({ header, columns, dates, keyByColumn, today, warn });
  let section = '';
  const read = await mapInSlices(rows, progress, (row) => {
    const weld = readRow(row);
    section = weld.drawing ?? weld.facts.line ?? subheadings.get(row.number) ?? section;
    return { row, weld, section };
  });
  const unread = unreadRejects(layout, read);
  const joined = await joinRepeats(read, layout, options.repeats, uncounted(progress));
  return {
    welds: joined.welds,
    skipped: [...skipped, ...joined.skipped].sort(byRow),
    warnings: [...warnings, ...unread, ...joined.warnings].sort(byRow),
    notices: noticesOf(layout, sorted),
    dateQuestion: dates.question,
    repeatQuestion: joined.question,
    hiddenCount,
    newFields,
    words: wordsOf(joined.welds),
  };
}
