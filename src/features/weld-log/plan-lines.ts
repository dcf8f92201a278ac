// The preview's words for a plan.
import { formatDate } from '@/domain/dates';
import type { PlannedWeld } from '@/domain/import-plan';
import { loggedText } from '@/domain/log-merge';
import type { Disposition } from '@/domain/records';
import { LOG_FIELD_NAMES, type RowRemark } from '@/domain/weld-log';
import { joinParts } from '@/domain/wording';
import { rowPlace, type Table } from '@/exchange/weld-log/table';

export interface Line {
  title: string;
  details: string[];
}

export function weldLine(weld: PlannedWeld, dispositions: readonly Disposition[]): Line {
  const { logged, current, changes, edited, results, placement } = weld;
  const facts = [...new Set([...changes, ...edited])].map((key) => {
    const [name, given] = [LOG_FIELD_NAMES[key], loggedText(logged.facts, key)];
    if (!current) return `${name}: ${given}`;
    const own = loggedText(current, key) || 'blank';
    return changes.includes(key)
      ? `${name}: from ${own} to ${given}`
      : `${name}: stays ${own}; the log has ${given}`;
  });
  const entries = results.map(({ method, dispositionId, day }) => {
    const name = dispositions.find(({ id }) => id === dispositionId)?.name;
    return `Entry: ${joinParts(name, method, day ? formatDate(day) : 'no date')}`;
  });
  return {
    title: joinParts(current?.code ?? logged.code, logged.drawing),
    details: [
      ...(current && placement ? [`Drawing: ${logged.drawing}`] : []),
      ...(current || facts.length === 0 ? facts : [facts.join(' · ')]),
      ...entries,
    ],
  };
}

const MOST_RANGES = 12;

/** `Rows 4–303, 310` for each reason. */
export function remarkLines(remarks: readonly RowRemark[], table: Table): Line[] {
  const byReason = new Map<string, [from: number, to: number][]>();
  for (const { row, reason } of remarks) {
    const ranges = byReason.get(reason) ?? [];
    byReason.set(reason, ranges);
    const last = ranges.at(-1);
    if (last && row - last[1] <= 1) last[1] = row;
    else ranges.push([row, row]);
  }
  return [...byReason].map(([reason, ranges]) => {
    const rows = ranges.slice(0, MOST_RANGES).map(([from, to]) => rowPlace(from, table, to));
    const noun = ranges.length === 1 && ranges[0]?.[0] === ranges[0]?.[1] ? 'Row' : 'Rows';
    return {
      title: `${noun} ${rows.join(', ')}${ranges.length > MOST_RANGES ? ' and more' : ''}`,
      details: [reason.charAt(0).toUpperCase() + reason.slice(1)],
    };
  });
}
