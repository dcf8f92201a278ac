import type { TableContents } from '@/data/queries/weld-table';
import { isOwnKey } from '@/domain/records/own-fields';
import { takesReportNumber } from '@/domain/welds/stages';
import { stageColumn, type SortColumn } from '@/domain/welds/weld-sort';
import { TEXT_SCALE } from '@/ui/text-scale';
import { space } from '@/ui/tokens';

export interface TableColumn {
  key: SortColumn;
  heading: string;
  width: number;
}

export const CELL_PADDING = space.s;
/** A figure's width at the table's text size. Capitals and dashes even out to about the same. */
const CHARACTER = 9.3;
const HEADING_CHARACTER = 8.2;
const SORT_ARROW = 18;
const MOST_CHARACTERS = 28;

/** They say where a weld is and who made it, so they stand before its results. */
const LEADING: SortColumn[] = ['line', 'testPackage', 'welders'];

function column(key: SortColumn, heading: string, characters: number): TableColumn {
  const text = Math.max(
    Math.min(characters + 1, MOST_CHARACTERS) * CHARACTER,
    Math.min(heading.length, MOST_CHARACTERS) * HEADING_CHARACTER + SORT_ARROW,
  );
  return { key, heading, width: Math.ceil(text * TEXT_SCALE) + 2 * CELL_PADDING };
}

/** The weld's ID comes first. A field or a stage that no weld has gets no column. */
export function tableColumns({ fields, stages, longest }: TableContents): TableColumn[] {
  const ofFields = fields.map((field) => column(field.key, field.label, field.longest));
  const others = ofFields.filter(({ key }) => !LEADING.includes(key));
  return [
    column('code', 'Weld', longest?.code ?? 0),
    column('status', 'Status', 14),
    ...(longest?.drawing ? [column('drawing', 'Drawing', longest.drawing)] : []),
    ...LEADING.flatMap((leading) => ofFields.filter(({ key }) => key === leading)),
    ...stages.map((stage) => column(stageColumn(stage), stage, takesReportNumber(stage) ? 27 : 18)),
    ...others.filter(({ key }) => isOwnKey(key)),
    ...others.filter(({ key }) => !isOwnKey(key)),
  ];
}

/** Those that start within that width. */
export function columnsWithin(columns: readonly TableColumn[], width: number): TableColumn[] {
  const [first, ...others] = columns;
  return first && width > 0 ? [first, ...columnsWithin(others, width - first.width)] : [];
}
