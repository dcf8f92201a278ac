// How a merge's questions, and the values that lose in it, are put to the user.
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';

import { ANSWER_NAMES, DAY_FIELDS, type Answer } from '@/domain/days/day-record';
import { entryAuthor } from '@/domain/entries/entry-author';
import { ENTRY_FIELDS, type EntryField } from '@/domain/entries/entry-fields';
import { ENTRY_KIND_NAMES } from '@/domain/entries/history';
import { whenPerformed } from '@/domain/entries/imported-entries';
import { LETTER_LABELS } from '@/domain/letter/letter';
import { NOTICE_LABELS } from '@/domain/notices/notice';
import type { Dimension, Entry, FullEntry, HandStatus, Id, Project, Weld } from '@/domain/records';
import { EXAMINATION_NAMES, type ExaminationKey } from '@/domain/records/examination';
import { isOwnKey } from '@/domain/records/own-fields';
import { WELD_FIELDS, type WeldFieldKey } from '@/domain/records/weld-fields';
import { countOf, fileSize, joinParts, measurement, numberOrTitle } from '@/domain/records/wording';
import { NO_VALUE } from '@/domain/reports/amendment';
import { pinValue } from '@/domain/reports/printed-record';
import { REQUEST_LABELS } from '@/domain/requests/request';
import { ruleText } from '@/domain/sampling/sampling-words';
import { isHandStatus } from '@/domain/statuses/stage-results';
import { openItemName } from '@/domain/statuses/status-words';
import { fieldLabel, type FieldKey } from '@/domain/welds/project-fields';
import { factText } from '@/domain/welds/weld-facts';
import { formatDate, formatInstant } from '@/lib/dates';

import {
  mergedProject,
  rowIn,
  rowsIn,
  type Merge,
  type ProjectRecords,
  type Side,
} from './merge-state';
import type { HeldRecord } from './project-copy';
import * as schema from '../schema';
import type { Field } from '../stamps/fields';
import { ownerKeysOf } from '../stamps/record-tables';

const capitalised = (words: string): string => words.charAt(0).toUpperCase() + words.slice(1);

/** `this device`, `Sam Lee’s device` */
export function deviceInProse({ here, there }: Merge, side: Side): string {
  if (side === 'here') return 'this device';
  return there.inspectorName === here.inspectorName
    ? 'the other device'
    : `${there.inspectorName}’s device`;
}

export const deviceName = (merge: Merge, side: Side): string =>
  capitalised(deviceInProse(merge, side));

/** `VT Reject of 5 Jan 2027 (Dana Ortiz)` */
export function lineName(line: Entry | HandStatus): string {
  if (isHandStatus(line)) return openItemName(line);
  const dispositionName = line.dispositionName ?? 'entry';
  return `${openItemName({ ...line, dispositionName })} (${line.importedFrom ?? entryAuthor(line)})`;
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

const paperNumberOf = (merge: Merge, id: Id): string | undefined =>
  rowsIn(merge, schema.reports).find(({ recordId }) => recordId === id)?.number;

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
  named(
    schema.notices,
    ({ id, createdAt }, merge) =>
      `Notice ${paperNumberOf(merge, id) ?? `begun ${formatInstant(createdAt)}`}`,
  ),
  named(
    schema.ndeRequests,
    ({ id, method, createdAt }, merge) =>
      `${method} request ${paperNumberOf(merge, id) ?? `of ${formatInstant(createdAt)}`}`,
  ),
  named(schema.finalLetters, () => 'Final letter'),
  named(schema.picks, ({ method, weldName }) => `${method} pick of ${weldName}`),
  named(schema.welderProfiles, ({ stamp }) => `Welder ${stamp}`),
  named(schema.attachments, ({ name }) => `Attachment ${name}`),
  named(schema.amendments, ({ madeAt }) => `Amendment of ${formatInstant(madeAt)}`),
]);

/** These follow their owner's name. */
const PART_NAMES = new Map<SQLiteTable, string>([
  [schema.photos, 'Photo'],
  [schema.dayPhotos, 'Photo'],
  [schema.handStatuses, 'Status set by hand'],
  [schema.welderQualifications, 'Qualification'],
]);

export const hasName = ({ table: { table } }: HeldRecord): boolean =>
  NAMES.has(table) || PART_NAMES.has(table);

export function recordName(merge: Merge, { table, row }: HeldRecord): string {
  const name = NAMES.get(table.table);
  if (name) return name(row as never, merge);
  const owner = merge.records.get(ownerKeysOf(table, row)[0] ?? '');
  const ownerName = owner?.row ? recordName(merge, owner as HeldRecord) : 'Project';
  return joinParts(ownerName, PART_NAMES.get(table.table));
}

const LABELS: Record<string, string> = {
  code: 'Weld ID',
  place: 'Pin',
  cutOutOn: 'Cut out',
  replacesId: 'Replaces',
  weldId: 'Weld',
  weldIdScope: 'Weld IDs are unique per',
  stageRules: 'Required stages',
  ownFields: 'Weld field',
  continuityMonths: 'Months of welder continuity',
  technicianCert: 'Technician’s certificate',
};

/** As the record's own form names its fields. */
const FORM_LABELS = new Map<SQLiteTable, Record<string, string>>([
  [schema.days, DAY_FIELDS],
  [
    schema.notices,
    { ...NOTICE_LABELS, toldHow: 'How they were told', toldAt: 'When they were told' },
  ],
  [schema.ndeRequests, REQUEST_LABELS],
  [schema.finalLetters, LETTER_LABELS],
]);

/** `workObserved` is `Work observed`. */
const spelledOut = (name: string): string =>
  capitalised(name.replace(/\..*/, '').replace(/[A-Z]/g, (letter) => ` ${letter.toLowerCase()}`));

function plainText(value: unknown): string {
  if (typeof value === 'boolean') return value ? 'Yes' : 'No';
  if (typeof value === 'string' && /^\d{4}-\d\d-\d\d$/.test(value)) return formatDate(value);
  if (typeof value === 'string' && /^\d{4}-\d\d-\d\dT[\d:.]+[+-]\d\d:\d\d$/.test(value))
    return formatInstant(value);
  if (typeof value !== 'object' || value === null) return String(value ?? '');
  return Object.entries(value)
    .flatMap(([key, each]) => (/(^id|Id|Path)$/.test(key) ? [] : plainText(each) || []))
    .join(', ');
}

interface FieldWords {
  label: string;
  text: string;
}

function weldWords(merge: ProjectRecords, weld: Weld, name: string): Partial<FieldWords> {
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

function ownWords(
  merge: ProjectRecords,
  { table, row }: HeldRecord,
  name: string,
): Partial<FieldWords> {
  if (name === 'weldId' || name === 'replacesId')
    return { text: rowIn(merge, schema.welds, row[name])?.code ?? '' };
  if (table.table === schema.welds) return weldWords(merge, row as unknown as Weld, name);
  if (table.table === schema.dayChecks && name !== 'question')
    return name === 'answer'
      ? { label: String(row.question), text: ANSWER_NAMES[row.answer as Answer] ?? '' }
      : { label: `${String(row.question)} (${name})` };
  if (name === 'sampling') {
    const nameOf = (key: FieldKey): string => fieldLabel(mergedProject(merge), key);
    const rules = (row as unknown as Project).sampling?.rules ?? [];
    return { text: rules.map((rule) => ruleText(rule, nameOf)).join(' ') };
  }
  if (name === 'dimension')
    return { text: `${String(row.label)} ${measurement(row as unknown as Dimension)}` };
  if (name === 'file') return { text: fileSize(row.byteCount as number) };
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

export function fieldWords(merge: ProjectRecords, record: HeldRecord, field: Field): FieldWords {
  const { label, text } = ownWords(merge, record, field.name);
  return {
    label:
      label ??
      FORM_LABELS.get(record.table.table)?.[field.name] ??
      LABELS[field.name] ??
      spelledOut(field.name),
    text: (text ?? plainText(field.valuesIn(record.row))) || NO_VALUE,
  };
}
