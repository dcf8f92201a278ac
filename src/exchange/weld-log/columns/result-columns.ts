import type { ColumnRole, ColumnRoles, LogField } from '@/domain/weld-log/weld-log';

import { plainWords, RESULT_SPELLINGS } from './spellings';

/** The method of a result whose log names none. Calling it VT would be a guess. */
const UNNAMED_METHOD = 'log';

/** A column of results, and those that give its date, report and method; -1 for none. */
export interface ResultColumns {
  result: number;
  date: number;
  report: number;
  methodColumn: number;
  method: string;
  /** A column of ticks, such as Acc beside Rej, where the heading gives the sense. */
  isTick: boolean;
  /** The 2 of `RT 2`. */
  shot: number;
  /** Which repair it follows; 0 for a first examination. */
  repairRound: number;
  /** A re-shot whose heading names no method. */
  repeatsMethod: boolean;
}

export const isGeneral = ({ method }: ColumnRole): boolean => !method || method === 'NDE';

function isTickHeading(heading: string): boolean {
  const words = plainWords(heading).split(' ');
  return words.filter((word) => RESULT_SPELLINGS.tick.test(word)).length === 1;
}

export function resultColumns(roles: ColumnRoles, headings: readonly string[]): ResultColumns[] {
  const where = (field: LogField, test: (role: ColumnRole) => boolean): number[] =>
    roles.flatMap((role, column) => (role?.field === field && test(role) ? column : []));

  return where('result', () => true).map((result) => {
    const own = roles[result]!;
    const isAlike = (role: ColumnRole): boolean =>
      role.pass === own.pass && (role.method === own.method || (isGeneral(role) && isGeneral(own)));
    const siblings = where('result', isAlike);
    const isTick = isTickHeading(headings[result] ?? '');

    function partner(field: LogField): number {
      const exact = where(field, (role) => isAlike(role) && role.method === own.method);
      const alike = where(field, isAlike);
      const rivals = where('result', (role) => isAlike(role) && role.method === own.method);
      const [columns, among] = exact.length > 0 ? [exact, rivals] : [alike, siblings];
      // Acc and Rej share one date, but a second shot never takes the first's.
      const position = among.indexOf(result);
      const shares = isTick && among.length > columns.length;
      const share = shares ? Math.floor((position * columns.length) / among.length) : position;
      if (columns.length > 0) return columns[share] ?? -1;
      // One date for the whole row serves each method, unless it belongs to a result of its own.
      const isTaken =
        where('result', (role) => role.pass === own.pass && isGeneral(role)).length > 0;
      if (field === 'method' || isTaken) return -1;
      const serves = (role: ColumnRole): boolean =>
        role.pass === own.pass &&
        (!role.method || (role.method === 'NDE' && /^[RUMP]T$/.test(own.method ?? '')));
      return where(field, serves)[0] ?? -1;
    }

    const shot = Number(/\d/.exec(own.pass ?? '')?.[0] ?? 1);
    const repairRound = own.pass?.startsWith('repair') ? shot : 0;
    return {
      result,
      date: partner('resultDate'),
      report: partner('reportNumber'),
      methodColumn: isGeneral(own) ? partner('method') : -1,
      method: own.method ?? UNNAMED_METHOD,
      isTick,
      shot,
      repairRound,
      repeatsMethod: repairRound > 0 && isGeneral(own),
    };
  });
}
