// The preview's words for a plan.
import { withSheet } from '@/domain/drawings/drawing-numbers';
import { SET_BY_HAND } from '@/domain/entries/history';
import { resultText } from '@/domain/entries/imported-entries';
import type { Entry } from '@/domain/records';
import { isOwnKey, type OwnFields } from '@/domain/records/own-fields';
import { joinParts } from '@/domain/records/wording';
import { isNote } from '@/domain/statuses/entry-order';
import { closesWords } from '@/domain/statuses/status-words';
import type { PlannedWeld } from '@/domain/weld-log/import-plan';
import { loggedText } from '@/domain/weld-log/log-merge';
import { LOG_FIELD_NAMES, type RowRemark } from '@/domain/weld-log/weld-log';
import { fieldLabel } from '@/domain/welds/project-fields';
import { weldersText } from '@/domain/welds/weld-facts';
import { rowPlace, type Table } from '@/exchange/weld-log/table';

export interface Line {
  title: string;
  details: string[];
}

function entryLine(entry: Entry, before?: Entry): string {
  const [was, is] = [before && resultText(before), resultText(entry)];
  const closes = entry.closes.length > (before?.closes.length ?? 0) && closesWords(entry);
  if (!before) return joinParts(`${isNote(entry) ? 'Note' : 'New entry'}: ${is}`, closes);
  if (was !== is) return `Corrected: ${joinParts(is, closes)}\nWas: ${was}`;
  const welders = before.welders !== entry.welders && `Now welded by ${weldersText(entry.welders)}`;
  return joinParts(is, joinParts(closes, welders) || 'Now the latest of its stage');
}

export function weldLine(weld: PlannedWeld, ownFields: OwnFields): Line {
  const { logged, current, code, changes, edited, placement, requiredStages } = weld;
  const facts = [...new Set([...changes, ...edited])].map((key) => {
    const name = isOwnKey(key) ? fieldLabel({ ownFields }, key) : LOG_FIELD_NAMES[key];
    const given = loggedText(logged.facts, key);
    if (!current) return `${name}: ${given}`;
    const own = loggedText(current, key) || 'blank';
    return changes.includes(key)
      ? `${name}: from ${own} to ${given}`
      : `${name}: stays ${own}; the log has ${given}`;
  });
  const details = [
    current && current.code !== code && `Weld ID: from ${current.code} to ${code}`,
    current && placement && `Drawing: ${placement.loggedDrawing}`,
    ...(current ? facts : [facts.join(' · ')]),
    `${requiredStages}` !== `${current?.requiredStages ?? []}` &&
      `Required of this weld: ${requiredStages.join(', ') || 'no further stage'}`,
    ...weld.changedEntries.map(({ before, after }) => entryLine(after, before)),
    ...weld.newEntries.map((entry) => entryLine(entry)),
    ...weld.newByHand.map(({ statusName }) => `${SET_BY_HAND}: ${statusName}`),
  ];
  return {
    title: joinParts(code, logged.drawing && withSheet(logged.drawing, logged.sheet)),
    details: details.flatMap((detail) => detail || []),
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
