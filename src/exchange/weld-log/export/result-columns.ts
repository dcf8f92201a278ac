import { dayPerformed } from '@/domain/entries/imported-entries';
import type { Entry, Id } from '@/domain/records';
import { PENDING } from '@/domain/statuses/fixed-statuses';
import type { LogSnapshot } from '@/domain/weld-log/weld-log';
import { inStageOrder, isSameStage } from '@/domain/welds/stages';

import { listText, statedResultText } from '../own-cells';
import { resultHeading, type ResultPart } from '../own-layout';
import type { RowResult, WeldRow } from './weld-row';
import { asDate, type Column, type Value } from './worksheet';

/** The columns of each stage in use, in the user's order of stages. */
export function resultColumns(
  rows: readonly WeldRow[],
  { dispositions, rules }: LogSnapshot,
  nameOf: (statusId: Id) => string,
): Column<WeldRow>[] {
  /** An entry keeps its words, so its disposition may since have another name or status. */
  function verdictText({ dispositionId, dispositionName, statusId }: Entry): string {
    const now = dispositions.find(({ id }) => id === dispositionId);
    return now && now.statusId === statusId && now.name === dispositionName
      ? now.name
      : statedResultText(dispositionName, nameOf(statusId ?? PENDING));
  }
  const cells: Record<ResultPart, (result: RowResult, row: WeldRow) => Value> = {
    result: ({ entry }) => verdictText(entry),
    resultDate: ({ entry }) => asDate(dayPerformed(entry)),
    time: ({ entry }, row) =>
      row.needsTimes && dayPerformed(entry) ? entry.performedAt.slice(11) : null,
    reportNumber: ({ entry }) => entry.reportNumber,
    followUp: ({ entry }) => asDate(entry.followUpDate),
    closes: ({ closes }) => listText(closes),
  };

  const byKey = new Map<string, RowResult>();
  for (const { results } of rows) for (const result of results) byKey.set(result.key, result);
  const used = [...byKey.values()].sort((a, b) => (a.key < b.key ? 1 : -1));
  return inStageOrder(
    used.map(({ entry }) => entry.method),
    rules.stageOrder,
  )
    .flatMap((stage) => used.filter(({ entry }) => isSameStage(entry.method, stage)))
    .flatMap(({ key, label }) =>
      Object.entries(cells).map(([part, cellOf]) => ({
        heading: resultHeading(label, part as ResultPart),
        valueOf(row: WeldRow): Value {
          const result = row.results.find((each) => each.key === key);
          return result && cellOf(result, row);
        },
      })),
    );
}
