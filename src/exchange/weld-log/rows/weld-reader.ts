import type { CalendarDate } from '@/domain/dates';
import { MAX_METHOD_LENGTH } from '@/domain/size-limits';
import { NO_FACTS } from '@/domain/weld-facts';
import type {
  ColumnRoles,
  LoggedFacts,
  LoggedResult,
  LoggedWeld,
  RowRemark,
} from '@/domain/weld-log';

import { METHODS, plainWords } from '../columns/spellings';
import { withOwnCells } from '../own-cells';
import { isOwnLayout, passColumn } from '../own-layout';
import { textOf, type TableRow } from '../table';
import { distinctWelders, heatsIn, isDash, saysNothing, weldersIn } from './cell-values';
import type { DateReader } from './date-order';
import { resultColumns, type ResultColumns } from './result-columns';

/** A tick, a yes or a no says nothing without its heading. */
const MARK = /^([^\p{L}\p{N}]+|[xynv01]|yes|no|true|false|ja|nein|oui|non|si)$/iu;
/** What a spreadsheet has made of `12E45` or of a long number. */
const ROUNDED = /^\d(?:[.,]\d+)?E\+\d+$/;

interface Setting {
  headings: readonly string[];
  columns: ColumnRoles;
  dates: DateReader;
  today: CalendarDate;
  warn(remark: RowRemark): void;
}

function methodNamed(text: string): string {
  const words = plainWords(text);
  const [known] = METHODS.find(([, spelling]) => spelling.exec(words)?.[0] === words) ?? [];
  return known ?? text.slice(0, MAX_METHOD_LENGTH);
}

/** Gives the function that reads one row. */
export function weldReader(setting: Setting): (row: TableRow) => LoggedWeld {
  const { headings, columns, dates, today, warn } = setting;
  const isOwn = isOwnLayout(headings);
  const isBlank = isOwn ? (text: string) => text === '' : saysNothing;
  const mapped = columns.flatMap((role, column) => (role ? { ...role, column } : []));
  const groups = resultColumns(columns, headings);

  function dayIn({ cells, number: row }: TableRow, column: number): CalendarDate | null {
    const cell = cells[column] ?? '';
    if (saysNothing(textOf(cell))) return null;
    const day = dates.read(cell);
    if (day !== undefined) return day;
    const reason = `“${textOf(cell)}” under ${headings[column]} is not a whole date, and is left out`;
    warn({ row, reason });
    return null;
  }

  function resultIn(row: TableRow, group: ResultColumns): LoggedResult | [] {
    const text = (column: number): string => textOf(row.cells[column]);
    const typed = text(group.result).replace(/\s+/g, ' ');
    if (isOwn ? typed === '' : isDash(typed)) return [];
    const needsHeading = !isOwn && (group.tickHeading !== null || MARK.test(typed));
    const word = needsHeading ? `${typed} under ${headings[group.result]}` : typed;
    let day = dayIn(row, group.date);
    // It would outrank every entry made until then.
    if (day && day > today) {
      const reason = `“${text(group.date)}” is in the future, so that result gets no date`;
      warn({ row: row.number, reason });
      day = null;
    }
    const [named, report] = [text(group.methodColumn), text(group.report)];
    return {
      method: saysNothing(named) ? group.method : methodNamed(named),
      word,
      wordKey: word.toUpperCase(),
      day,
      reportNumber: isBlank(report) ? null : report,
    };
  }

  return (row) => {
    const facts: LoggedFacts = { ...NO_FACTS, welders: [], heatNumbers: [], cutOutOn: null };
    const weld: LoggedWeld = {
      row: row.number,
      code: '',
      drawing: null,
      sheet: null,
      line: null,
      facts,
      replaces: null,
      results: [],
    };
    for (const { field, pass, column } of mapped) {
      const text = textOf(row.cells[column]);
      if (isBlank(text)) continue;
      if (!isOwn && ROUNDED.test(text)) {
        warn({
          row: row.number,
          reason: `“${text}” may be a code that a spreadsheet took for a number`,
        });
      }
      switch (field) {
        case 'result':
        case 'resultDate':
        case 'reportNumber':
        case 'method':
        case 'repairDate':
          break;
        case 'code':
        case 'sheet':
        case 'line':
        case 'replaces':
          weld[field] = text.replace(/\s*\n\s*/g, ' ');
          break;
        case 'drawing':
          weld.drawing = weld.drawing ? `${weld.drawing} / ${text}` : text;
          break;
        case 'weldDate':
        case 'cutOutOn':
          facts[field] = dayIn(row, column);
          break;
        case 'welders':
          // A 0 is what a formula makes of an empty cell.
          if (!isOwn) facts.welders.push(...(text === '0' ? [] : weldersIn(text, pass)));
          else
            facts.welders.push({ id: text, pass: textOf(row.cells[passColumn(headings, column)]) });
          break;
        case 'heatNumbers':
          facts.heatNumbers.push(...(isOwn ? text.split(', ') : heatsIn(text)));
          break;
        default: {
          const [earlier, between] = [facts[field], field === 'remarks' ? '\n' : ', '];
          if (!earlier?.split(between).includes(text)) {
            facts[field] = earlier ? earlier + between + text : text;
          }
        }
      }
    }
    if (!isOwn) {
      facts.welders = distinctWelders(facts.welders);
      facts.heatNumbers = [...new Set(facts.heatNumbers)];
    }
    weld.results = groups.flatMap((group) => resultIn(row, group));
    return withOwnCells(weld, row, headings, dayIn);
  };
}
