import { planImport } from '@/domain/weld-log/import-plan';
import { EMPTY_PROJECT } from '@/domain/weld-log/import-target';
import type { ColumnRole, LoggedFacts, LoggedResult, RowRemark } from '@/domain/weld-log/weld-log';
import type { CalendarDate } from '@/lib/dates';
import { Refusal } from '@/lib/failures';

import { hasIdColumn, NO_ID_COLUMN, rankLayouts } from './find-layout';
import {
  dateQuestionText,
  hiddenQuestionText,
  idQuestionText,
  repeatQuestionText,
  wordQuestionText,
} from './questions';
import { byRow, readLog } from './read-log';
import type { Table } from './table';

interface DescribedWeld extends Omit<LoggedFacts, 'welders'> {
  weldId: string;
  drawing: string | null;
  sheet: string | null;
  welders: string[];
  passes: string[];
  results: Omit<LoggedResult, 'wordKey'>[];
}

export interface LogDescription {
  sheet: string | null;
  headerRow: number | undefined;
  columns: ({ heading: string } & Partial<ColumnRole>)[];
  welds: DescribedWeld[];
  questions: string[];
  skipped: RowRemark[];
  warnings: RowRemark[];
  notices: string[];
}

/** What the import would propose for an empty project, before the user changes anything. */
export async function describeLog(
  tables: readonly Table[],
  today: CalendarDate,
): Promise<LogDescription> {
  const [layout] = await rankLayouts(tables);
  if (!layout || !hasIdColumn(layout)) throw new Refusal(NO_ID_COLUMN);
  const { table, header, columns } = layout;
  const reading = await readLog(layout, { today });
  const { welds, dateQuestion, repeatQuestion, hiddenCount, words, skipped, warnings } = reading;
  const plan = await planImport(welds, EMPTY_PROJECT, { meanings: {} });
  return {
    sheet: table.name || null,
    headerRow: table.rows[header.index]?.number,
    columns: header.headings.flatMap((heading, at) => (heading ? { heading, ...columns[at] } : [])),
    welds: plan.added.map(({ logged: { code, drawing, sheet, facts, results } }) => ({
      weldId: code,
      drawing,
      sheet,
      ...facts,
      welders: facts.welders.map(({ id }) => id),
      passes: facts.welders.map(({ pass }) => pass),
      results: results.map(({ wordKey: _, ...result }) => result),
    })),
    questions: [
      ...(hiddenCount > 0 ? [hiddenQuestionText(hiddenCount)] : []),
      ...(repeatQuestion ? [repeatQuestionText(repeatQuestion)] : []),
      ...(dateQuestion ? [dateQuestionText(dateQuestion)] : []),
      ...(plan.idClash ? [idQuestionText(plan.idClash)] : []),
      ...(words.length > 0 ? [wordQuestionText(words)] : []),
    ],
    skipped: [...skipped, ...plan.skipped].sort(byRow),
    warnings,
    notices: reading.notices,
  };
}
