import { MAX_METHOD_LENGTH } from '@/domain/records/size-limits';
import type { ColumnRoles, LoggedFacts, LoggedResult, RowRemark } from '@/domain/weld-log/weld-log';
import type { CalendarDate } from '@/lib/dates';

import { isDash, repairWelder, saysNothing, weldersIn } from '../cells/cell-values';
import { columnsFor } from '../columns/columns-for';
import type { Header } from '../columns/header';
import { resultColumns, type ResultColumns } from '../columns/result-columns';
import { knownMethod } from '../columns/spellings';
import { isOwnLayout } from '../own-layout';
import { textOf, type TableRow } from '../table';

/** A tick, a yes or a no says nothing without its heading. */
const MARK = /^([^\p{L}\p{N}]+|[xynv01]|yes|no|true|false|ja|nein|oui|non|si)$/iu;
const BY_EYE = ['VT', 'fit-up', 'root'];

export interface ResultSetting {
  header: Header;
  columns: ColumnRoles;
  today: CalendarDate;
  warn(remark: RowRemark): void;
}

/** A re-shot that names no method repeats the row's test, if it had just one. */
function repeatedMethod(earlier: readonly LoggedResult[]): string | undefined {
  const tests = new Set(earlier.map(({ method }) => method).filter((one) => !BY_EYE.includes(one)));
  return tests.size === 1 ? [...tests][0] : undefined;
}

/**
 * Returns a function that reads a row's results, re-shots last. A repair's welder moves from the
 * weld's facts to the re-shot, once there is one.
 */
export function resultReader(
  { header: { headings, meanings }, columns, today, warn }: ResultSetting,
  dayIn: (row: TableRow, column: number) => CalendarDate | null,
): (row: TableRow, facts: LoggedFacts) => LoggedResult[] {
  const isOwn = isOwnLayout(headings);
  const groups = resultColumns(columns, headings).sort(
    (a, b) => a.repairRound - b.repairRound || a.shot - b.shot,
  );
  const rounds = [...new Set(groups.map(({ repairRound }) => repairRound).filter(Boolean))];
  const repairDates = columnsFor(columns, ['repairDate']);
  const repairWelders = columns.flatMap((role, at) =>
    role?.field === 'welders' && role.pass === 'repair' ? at : [],
  );
  const methods = new Map<string, string>();
  function methodNamed(text: string): string {
    if (!methods.has(text))
      methods.set(text, knownMethod(text) ?? text.slice(0, MAX_METHOD_LENGTH));
    return methods.get(text)!;
  }

  function resultIn(
    row: TableRow,
    group: ResultColumns,
    earlier: LoggedResult[],
  ): LoggedResult | null {
    const text = (column: number): string => textOf(row.cells[column]);
    const typed = text(group.result).replace(/\s+/g, ' ');
    if (isOwn ? typed === '' : isDash(typed)) return null;
    // An OK in an unrecognised column may mean something else than in the others.
    const isUnknown = groups.length > 1 && !meanings[group.result];
    const needsHeading = !isOwn && (group.isTick || isUnknown || MARK.test(typed));
    const word = needsHeading ? `${typed} under ${headings[group.result]}` : typed;
    let day = dayIn(row, group.date);
    // A future date would outrank every entry made until then.
    if (day && day > today) {
      const reason = `“${text(group.date)}” is in the future, so that result gets no date`;
      warn({ row: row.number, reason });
      day = null;
    }
    const [named, report] = [text(group.methodColumn), text(group.report)];
    const unnamed = (group.repeatsMethod && repeatedMethod(earlier)) || group.method;
    return {
      method: saysNothing(named) ? unnamed : methodNamed(named),
      word,
      wordKey: word.toUpperCase(),
      day,
      reportNumber: (isOwn ? report === '' : saysNothing(report)) ? null : report,
    };
  }

  /** The first re-shot goes with the first repair's date and welder, the second with the second's. */
  function repairIn(row: TableRow, round: number): LoggedResult['repair'] {
    const position = rounds.indexOf(round);
    const date = dayIn(row, repairDates[position] ?? -1);
    const welders = weldersIn(textOf(row.cells[repairWelders[position] ?? -1]));
    return date || welders.length > 0 ? { welder: repairWelder(welders), date } : undefined;
  }

  return (row, facts) => {
    const results: LoggedResult[] = [];
    for (const group of groups) {
      const result = resultIn(row, group, results);
      if (!result) continue;
      const repair = group.repairRound > 0 ? repairIn(row, group.repairRound) : undefined;
      results.push(repair ? { ...result, repair } : result);
      if (repair) {
        facts.welders = facts.welders.filter(
          ({ id, pass }) => pass !== 'repair' || id !== repair.welder,
        );
      }
    }
    return results;
  };
}
