// The inspector's own words for a day.
import { DAY_FIELDS, type DayRecord } from '@/domain/days/day-record';
import { answerText } from '@/domain/reports/printed-day';
import { formatDate } from '@/lib/dates';

import { BLOCK_GAP, blockHeading, writeRows } from './blocks';
import type { Composition } from '../composition';
import { factRows, type Fact } from '../parts/facts';
import { continued } from '../parts/headings';
import { layOutTable } from '../parts/table';

export const dayFacts = (record: DayRecord): Fact[] =>
  (['arrival', 'departure', 'weather', 'people'] as const).map((key) => [
    DAY_FIELDS[key],
    record[key],
  ]);

export async function writeChecklist(
  composition: Composition,
  { checks }: DayRecord,
  { note = '', after = 0 } = {},
): Promise<void> {
  if (checks.length === 0) return;
  const rows = await layOutTable(composition, {
    items: checks,
    columns: [
      { head: 'Question', text: ({ question }) => question },
      { head: 'Answer', text: answerText, style: composition.type.strong },
      { head: 'Remark', text: ({ remark }) => remark },
    ],
  });
  await writeRows(composition, { ...rows, title: 'Checklist', note, items: checks }, after);
}

/** One day of a range, under its date. A statement stays with the day for which it was made. */
export async function writeDayOfRange(composition: Composition, record: DayRecord): Promise<void> {
  const { flow, type } = composition;
  const date = formatDate(record.day);
  const grid = { style: type.body, isBoxed: true };
  const texts = (['workObserved', 'statement'] as const).map((key): Fact => [
    DAY_FIELDS[key],
    record[key],
  ]);
  const [first, ...rest] = [
    ...factRows(composition, dayFacts(record), { ...grid, columns: 4 }),
    ...factRows(composition, texts, { ...grid, columns: 1 }),
  ];
  if (first) {
    flow.skip(BLOCK_GAP);
    const opening = [blockHeading(composition, date), first];
    await flow.block(opening, [continued(composition, date)], async () => {
      for (const row of rest) flow.add(row);
    });
  }
  await writeChecklist(composition, record, { note: date });
  await composition.progress();
}
