import { isOfKind } from '@/domain/records/weld-fields';
import type { LogField, LoggedFacts, LoggedWeld } from '@/domain/weld-log/weld-log';
import { NO_FACTS } from '@/domain/welds/weld-facts';
import { formatDate, type CalendarDate } from '@/lib/dates';

import { distinctWelders, heatsIn, isDash, saysNothing, weldersIn } from '../cells/cell-values';
import type { KeptFields } from '../columns/kept-columns';
import { withOwnCells } from '../own-cells';
import { isOwnLayout, passColumn } from '../own-layout';
import { textOf, type Cell, type TableRow } from '../table';
import type { DateReader } from './date-order';
import { leftOutReason } from './left-out-cells';
import { resultReader, type ResultSetting } from './result-reader';
import { looksLikeDate } from '../cells/log-dates';

/** What a spreadsheet has made of `12E45` or of a long number. */
const ROUNDED = /^\d(?:[.,]\d+)?E\+\d+$/;

/** As text, a whole date may be what was typed: 2027-01-12 can be a line, a spool and a weld. */
function mistakenFor(text: string, field: LogField): 'number' | 'date' | null {
  if (ROUNDED.test(text)) return 'number';
  const isShortCode = field === 'code' || field === 'size' || field === 'thickness';
  return isShortCode && /\b20[2-4]\d\b/.test(text) && looksLikeDate(text) ? 'date' : null;
}

/** The app's own export reads back exactly, a repeated value included. */
const joinedList = (earlier: readonly string[], text: string, isOwn: boolean): string[] =>
  isOwn ? [...earlier, ...text.split(', ')] : [...new Set([...earlier, ...heatsIn(text)])];

function joinedText(earlier: string | null, text: string, between: string): string {
  if (!earlier) return text;
  return earlier.split(between).includes(text) ? earlier : earlier + between + text;
}

const onOneLine = (text: string): string => text.replace(/\s*\n\s*/g, ' ');

/** As the spreadsheet shows it, but for a date in figures, whose order depends on who opens the file. */
const keptText = (cell: Cell | undefined): string =>
  typeof cell === 'object' && cell.day && /^\d+\/\d+\/\d+$/.test(cell.text)
    ? formatDate(cell.day)
    : textOf(cell);

interface Setting extends ResultSetting {
  dates: DateReader;
  keyByColumn: KeptFields['keyByColumn'];
}

/** Returns a function that reads one row. */
export function weldReader(setting: Setting): (row: TableRow) => LoggedWeld {
  const { header, columns, dates, keyByColumn, warn } = setting;
  const { headings } = header;
  const isOwn = isOwnLayout(headings);
  const isBlank = isOwn ? (text: string) => text === '' : saysNothing;
  const positionOf = ({ field, column }: { field: string; column: number }): number =>
    field === 'heatNumbers' ? Number(/\d+/.exec(headings[column] ?? '')?.[0] ?? 0) : 0;
  const mapped = columns
    .flatMap((role, column) => (role ? { ...role, column } : []))
    // Heat 1 and Heat 2 are the two sides of the joint, wherever their columns stand.
    .sort((a, b) => positionOf(a) - positionOf(b));
  const resultsIn = resultReader(setting, dayIn);

  function dayIn({ cells, number: row }: TableRow, column: number): CalendarDate | null {
    const cell = cells[column] ?? '';
    if (saysNothing(textOf(cell))) return null;
    const day = dates.read(cell);
    if (day !== undefined) return day;
    const reason = `“${textOf(cell)}” under ${headings[column]} is not a whole date, and is left out`;
    warn({ row, reason });
    return null;
  }

  return (row) => {
    const facts: LoggedFacts = { ...NO_FACTS, welders: [], ownValues: {}, cutOutOn: null };
    const weld: LoggedWeld = {
      row: row.number,
      code: '',
      drawing: null,
      sheet: null,
      facts,
      replaces: null,
      results: [],
    };
    for (const { field, pass, column } of mapped) {
      const text = textOf(row.cells[column]);
      if (isBlank(text)) continue;
      const mistaken = isOwn ? null : mistakenFor(text, field);
      if (mistaken) {
        const reason = `“${text}” may be a code that a spreadsheet took for a ${mistaken}`;
        warn({ row: row.number, reason });
      }
      switch (field) {
        case 'own':
        case 'result':
        case 'resultDate':
        case 'reportNumber':
        case 'method':
        case 'repairDate':
          break;
        case 'code':
        case 'replaces':
          weld[field] = onOneLine(text);
          break;
        case 'line':
          facts.line = isOwn ? text : onOneLine(text);
          break;
        case 'sheet':
          weld.sheet = isOwn ? text : text.normalize('NFKC');
          break;
        case 'drawing':
          weld.drawing = weld.drawing ? `${weld.drawing} / ${text}` : text;
          break;
        case 'cutOutOn':
          facts[field] = dayIn(row, column);
          break;
        case 'welders':
          // A 0 is what a formula makes of an empty cell.
          if (!isOwn) facts.welders.push(...(text === '0' ? [] : weldersIn(text, pass)));
          else
            facts.welders.push({ id: text, pass: textOf(row.cells[passColumn(headings, column)]) });
          break;
        default:
          if (isOfKind(field, 'date')) facts[field] = dayIn(row, column);
          else if (isOfKind(field, 'list')) facts[field] = joinedList(facts[field], text, isOwn);
          else
            facts[field] = joinedText(
              facts[field],
              text,
              isOfKind(field, 'paragraph') ? '\n' : ', ',
            );
      }
    }
    for (const [column, key] of keyByColumn) {
      const text = keptText(row.cells[column]);
      if (isOwn ? text : !isDash(text))
        facts.ownValues[key] = joinedText(facts.ownValues[key] ?? null, text, ', ');
    }
    if (!isOwn) facts.welders = distinctWelders(facts.welders);
    weld.results = resultsIn(row, facts);
    for (const part of row.leftOut ?? []) {
      if (columns[part.column]) warn({ row: row.number, reason: leftOutReason(row, part) });
    }
    return withOwnCells(weld, row, headings, dayIn);
  };
}
