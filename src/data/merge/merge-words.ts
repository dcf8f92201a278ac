// How a merge's questions, and the values that lose in it, are put to the user.
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';

import { ENTRY_FIELDS, type EntryField } from '@/domain/entries/entry-fields';
import { ENTRY_KIND_NAMES } from '@/domain/entries/history';
import { whenPerformed } from '@/domain/entries/imported-entries';
import type { Dimension, FullEntry, Weld } from '@/domain/records';
import { EXAMINATION_NAMES, type ExaminationKey } from '@/domain/records/examination';
import { isOwnKey } from '@/domain/records/own-fields';
import { WELD_FIELDS, type WeldFieldKey } from '@/domain/records/weld-fields';
import { countOf, joinParts, measurement, numberOrTitle } from '@/domain/records/wording';
import { NO_VALUE } from '@/domain/reports/amendment';
import { pinValue } from '@/domain/reports/printed-record';
import { fieldLabel } from '@/domain/welds/project-fields';
import { factText } from '@/domain/welds/weld-facts';
import { formatDate, formatInstant } from '@/lib/dates';

import { mergedProject, rowIn, type Merge, type Side } from './merge-state';
import type { HeldRecord } from './project-copy';
import * as schema from '../schema';
import type { Field } from '../stamps/fields';
import { ownerKeysOf } from '../stamps/record-tables';

/** `This device`, `Sam Lee’s device` */
export function deviceName({ here, there }: Merge, side: Side): string {
  if (side === 'here') return 'This device';
  return there.inspectorName === here.inspectorName
    ? 'The other device'
    : `${there.inspectorName}’s device`;
}

/** `W-012`, or `12 on ISO-4` where IDs restart on each drawing. */
export function weldCodeIn(merge: Merge, { code, drawingId, loggedDrawing }: Weld): string {
  const drawing = rowIn(merge, schema.drawings, drawingId);
  const sheet = drawing ? numberOrTitle(drawing) : loggedDrawing;
  return sheet && mergedProject(merge).weldIdScope === 'drawing' ? `${code} on ${sheet}` : code;
}

const resultOf = ({ kind, method, dispositionName }: FullEntry): string =>
  kind === 'note' ? ENTRY_KIND_NAMES.note : `${method} ${dispositionName ?? 'with no disposition'}`;

type Namer = (row: never, merge: Merge) => string;

const named = <Table extends SQLiteTable>(
  table: Table,
  name: (row: Table['$inferSelect'], merge: Merge) => string,
): [SQLiteTable, Namer] => [table, name];

/** Any other record goes by its owner's name. */
const NAMES = new Map([
  named(schema.projects, () => 'Project'),
  named(schema.drawings, (drawing) => `Drawing ${numberOrTitle(drawing)}`),
  named(schema.welds, (weld, merge) => `Weld ${weldCodeIn(merge, weld)}`),
  named(schema.entries, (row, merge) => {
    const [entry, weld] = [
      { ...row, dimensions: [], photos: [] },
      rowIn(merge, schema.welds, row.weldId),
    ];
    return joinParts(
      weld && `Weld ${weldCodeIn(merge, weld)}`,
      resultOf(entry),
      whenPerformed(entry),
    );
  }),
  named(schema.days, ({ day }) => `Day’s record of ${formatDate(day)}`),
  named(schema.notices, ({ createdAt }) => `Notice begun ${formatInstant(createdAt)}`),
  named(
    schema.ndeRequests,
    ({ method, createdAt }) => `${method} request of ${formatInstant(createdAt)}`,
  ),
  named(schema.finalLetters, () => 'Final letter'),
  named(schema.picks, ({ method, weldName }) => `${method} pick of ${weldName}`),
  named(schema.welderProfiles, ({ stamp }) => `Welder ${stamp}`),
  named(schema.attachments, ({ name }) => `Attachment ${name}`),
  named(schema.amendments, ({ madeAt }) => `Amendment of ${formatInstant(madeAt)}`),
]);

export function recordName(merge: Merge, { table, row }: HeldRecord): string {
  const name = NAMES.get(table.table);
  if (name) return name(row as never, merge);
  const owner = merge.records.get(ownerKeysOf(table, row)[0] ?? '');
  return owner?.row ? recordName(merge, owner as HeldRecord) : 'Project';
}

const LABELS: Record<string, string> = {
  code: 'Weld ID',
  place: 'Pin',
  cutOutOn: 'Cut out',
  replacesId: 'Replaces',
  weldId: 'Weld',
  weldIdScope: 'Weld IDs are unique per',
  stageRules: 'Required stages',
};

/** `workObserved` is `Work observed`. */
const spelledOut = (name: string): string =>
  name
    .replace(/\..*/, '')
    .replace(/[A-Z]/g, (letter) => ` ${letter.toLowerCase()}`)
    .replace(/^./, (letter) => letter.toUpperCase());

function plainText(value: unknown): string {
  if (typeof value === 'boolean') return value ? 'Yes' : 'No';
  if (typeof value === 'string' && /^\d{4}-\d\d-\d\d$/.test(value)) return formatDate(value);
  if (typeof value !== 'object' || value === null) return String(value ?? '');
  return Object.entries(value)
    .flatMap(([key, each]) => (/(^id|Id|Path)$/.test(key) ? [] : plainText(each) || []))
    .join(', ');
}

interface FieldWords {
  label: string;
  text: string;
}

function weldWords(merge: Merge, weld: Weld, name: string): Partial<FieldWords> {
  const key = name.replace('ownValues.', '');
  if (isOwnKey(key)) return { label: fieldLabel(mergedProject(merge), key) };
  if (name in WELD_FIELDS) {
    const fact = name as WeldFieldKey;
    return { label: WELD_FIELDS[fact].label, text: factText(weld, fact) };
  }
  if (name !== 'place') return {};
  const drawing = rowIn(merge, schema.drawings, weld.drawingId);
  return { text: joinParts(drawing && numberOrTitle(drawing), pinValue(weld)[2]) };
}

function ownWords(merge: Merge, { table, row }: HeldRecord, name: string): Partial<FieldWords> {
  if (name === 'weldId' || name === 'replacesId')
    return { text: rowIn(merge, schema.welds, row[name])?.code ?? '' };
  if (table.table === schema.welds) return weldWords(merge, row as unknown as Weld, name);
  if (table.table === schema.dayChecks) return { label: `${String(row.question)} (${name})` };
  if (name === 'dimension')
    return { text: `${String(row.label)} ${measurement(row as unknown as Dimension)}` };
  if (name === 'markup') return { text: countOf((row.markup as unknown[]).length, 'mark') };
  if (name.startsWith('examination.'))
    return { label: EXAMINATION_NAMES[name.replace('examination.', '') as ExaminationKey] };
  if (table.table !== schema.entries) return {};
  const entry = row as unknown as FullEntry;
  if (name === 'result')
    return {
      text: joinParts(resultOf(entry), entry.kind !== 'note' && ENTRY_KIND_NAMES[entry.kind]),
    };
  const known = (ENTRY_FIELDS as Record<string, EntryField | undefined>)[name];
  return known ? { label: known.label, text: known.text(entry) ?? '' } : {};
}

export function fieldWords(merge: Merge, record: HeldRecord, field: Field): FieldWords {
  const { label, text } = ownWords(merge, record, field.name);
  return {
    label: label ?? LABELS[field.name] ?? spelledOut(field.name),
    text: (text ?? plainText(field.valuesIn(record.row))) || NO_VALUE,
  };
}
