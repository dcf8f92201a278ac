// Columns that the app does not know, kept as the project's own weld fields.
import { isOwnKey, type OwnFieldKey, type OwnFields } from '@/domain/records/own-fields';
import { MAX_FIELD_NAME_LENGTH } from '@/domain/records/size-limits';
import type { ColumnRole } from '@/domain/weld-log/weld-log';
import { fieldNamed, keyFromName, newFieldKey } from '@/domain/welds/own-field-input';
import { weldIdKey } from '@/domain/welds/weld-ids';

import { ownRole } from '../own-layout';
import { columnLetter } from '../table';
import type { Layout } from './layout';
import { proposeColumns } from './propose-columns';
import { resultColumns } from './result-columns';
import { sideColumns } from './side-tables';
import { plainWords, ROW_COUNTER } from './spellings';
import { firstValues } from './unknown-columns';
import { isVerdictWord } from './verdicts';

const SAMPLED_ROWS = 2000;
const FROM_A_LOG = ' (log)';
/** What is asked of a weld holds for its replacement too. What was done to it does not. */
const ASKED_OF_A_WELD = /%|\b(percent\w*|extent|req(uired|'?d)?|class|service|system)\b/i;

const valuesIn = ({ table, header }: Layout, column: number): string[] =>
  firstValues(table.rows.slice(header.index + 1), column);

/** By its present name, or else by its first, so that a log still fills a field that was renamed. */
function ownKeyNamed(ownFields: OwnFields, name: string): OwnFieldKey | undefined {
  const key = fieldNamed(ownFields, name)?.key ?? keyFromName(name);
  return isOwnKey(key) && key in ownFields ? key : undefined;
}

/** The name of the field that a column would become. */
export function keptLabel({ header }: Layout, column: number): string {
  const heading = (header.headings[column] ?? '').slice(0, MAX_FIELD_NAME_LENGTH).trim();
  if (weldIdKey(heading) === '') return `Column ${columnLetter(column)}`;
  return fieldNamed({}, heading) ? heading + FROM_A_LOG : heading;
}

function keptRole(layout: Layout, column: number): ColumnRole {
  // Columns that the user chose in version 1 are remembered without it.
  const isTestPackage =
    layout.header.meanings[column]?.field === 'testPackage' &&
    layout.columns.every((role) => role?.field !== 'testPackage');
  return { field: isTestPackage ? 'testPackage' : 'own', label: keptLabel(layout, column) };
}

export interface KeepableColumn {
  column: number;
  label: string;
  isKept: boolean;
  /** Its first few values. */
  samples: string[];
}

/** The columns that are kept, and those whose values the import would otherwise drop. */
export function keepableColumns(layout: Layout): KeepableColumn[] {
  const { table, header, columns } = layout;
  const { headings, meanings, index } = header;
  const id = columns.findIndex((role) => role?.field === 'code');
  if (id < 0) return [];
  const side = sideColumns(header, table.rows.slice(index + 1, index + 1 + SAMPLED_ROWS), id);
  const ofResults = resultColumns(columns, headings).flatMap(({ date, report }) => [date, report]);

  function isDropped(column: number): boolean {
    const [role, heading] = [columns[column], headings[column]];
    if (!heading || ownRole(headings, column) !== undefined) return false;
    if (!role)
      return (
        !table.hiddenColumns?.has(column) &&
        !side.has(column) &&
        !ROW_COUNTER.test(plainWords(heading))
      );
    if (role.field === 'resultDate' || role.field === 'reportNumber')
      return !ofResults.includes(column);
    // Under PWHT alone, a word such as Done need not be an inspection's result.
    return (
      role.method === 'PWHT' &&
      meanings[column]?.field === 'bare' &&
      !valuesIn(layout, column).some((value) => isVerdictWord(value) || /^[ARPF]$/.test(value))
    );
  }

  return headings.flatMap((_, column) => {
    const label = columns[column]?.label;
    const samples =
      label || isDropped(column) ? [...new Set(valuesIn(layout, column))].slice(0, 3) : [];
    if (!label && samples.length === 0) return [];
    return { column, label: label ?? keptLabel(layout, column), isKept: Boolean(label), samples };
  });
}

/** It is no correction of the layout: the project's fields remember it, whatever columns come later. */
export function withKept(layout: Layout, chosen: readonly number[]): Layout {
  const columns = layout.columns.map((role, at) =>
    chosen.includes(at) && !role?.label ? keptRole(layout, at) : role,
  );
  return { ...layout, columns };
}

export function withoutKept(layout: Layout, column: number): Layout {
  const proposed = proposeColumns(layout.header, layout.table)[column];
  const role = proposed?.method ? proposed : null;
  return { ...layout, columns: layout.columns.map((old, at) => (at === column ? role : old)) };
}

/** Keeps, unasked, each column that is named like one of the project's own fields. */
export function withProjectFields<Each extends Layout>(layout: Each, ownFields: OwnFields): Each {
  if (Object.keys(ownFields).length === 0) return layout;
  const known = keepableColumns(layout).flatMap(({ column, label }) =>
    ownKeyNamed(ownFields, label) ? column : [],
  );
  return { ...layout, ...withKept(layout, known) };
}

export interface KeptFields {
  keyByColumn: Map<number, OwnFieldKey>;
  /** Those that the project does not have yet. */
  newFields: OwnFields;
}

export function keptFields(layout: Layout, ownFields: OwnFields): KeptFields {
  const kept: KeptFields = { keyByColumn: new Map(), newFields: {} };
  layout.columns.forEach((role, column) => {
    if (role?.field !== 'own') return;
    const label = role.label ?? keptLabel(layout, column);
    const all = { ...ownFields, ...kept.newFields };
    const key = ownKeyNamed(all, label) ?? newFieldKey(all, label);
    if (!(key in all)) {
      const carriesOver =
        ASKED_OF_A_WELD.test(label) || Boolean(valuesIn(layout, column)[0]?.endsWith('%'));
      kept.newFields[key] = { label, carriesOver };
    }
    kept.keyByColumn.set(column, key);
  });
  return kept;
}
