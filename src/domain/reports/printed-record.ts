// What an amendment compares and quotes: every row of `WELD_FIELDS` and `ENTRY_FIELDS`, and more.
import { formatDate, formatInstant } from '@/lib/dates';

import type { PrintedRecord, PrintedValue } from './amendment';
import { entryAuthor } from '../entries/entry-author';
import { ENTRY_FIELDS } from '../entries/entry-fields';
import { ENTRY_KIND_NAMES, SET_BY_HAND } from '../entries/history';
import { whenPerformed } from '../entries/imported-entries';
import type { FullEntry, HandStatus, Photo, Weld } from '../records';
import type { OwnFields } from '../records/own-fields';
import { originalPath } from '../records/stored-path';
import { isOfKind, type WeldFieldKey } from '../records/weld-fields';
import { countOf, joinParts } from '../records/wording';
import { fieldText, ownFieldsOf } from '../welds/project-fields';
import { factText, WELD_FACT_KEYS, WELD_FACT_NAMES } from '../welds/weld-facts';

type Values = PrintedRecord['values'];
/** Give `stored` whenever the text is formatted. Pass objects as lists, whose order is fixed. */
export type Given = [
  key: string,
  field: string,
  text: string | null,
  stored?: string | unknown[] | null,
];

export function valuesOf(given: readonly Given[]): Values {
  const values: Record<string, PrintedValue> = {};
  for (const [key, field, text, stored] of given) {
    const identity = Array.isArray(stored) ? JSON.stringify(stored) : stored;
    if (text) values[key] = identity ? { field, text, identity } : { field, text };
  }
  return values;
}

/** Rounded to a hundredth of a percent, so that a move too small to print is not a change. */
export function pinValue({ pinX, pinY }: Weld): Given {
  if (pinX === null || pinY === null) return ['pin', 'Pin', null];
  const [x, y] = [Math.round(pinX * 10_000), Math.round(pinY * 10_000)];
  const percent = (hundredths: number): string => `${(hundredths / 100).toFixed(2)}%`;
  return ['pin', 'Pin', `${percent(x)} across, ${percent(y)} down`, [x, y]];
}

function storedFact(weld: Weld, key: WeldFieldKey): Given[3] {
  if (isOfKind(key, 'welders')) return weld[key].map(({ id, pass }) => [id, pass]);
  return isOfKind(key, 'list') || isOfKind(key, 'date') ? weld[key] : null;
}

const factValues = (weld: Weld): Given[] =>
  WELD_FACT_KEYS.map((key) => [
    key,
    WELD_FACT_NAMES[key],
    factText(weld, key),
    storedFact(weld, key),
  ]);

/** Of the weld's own columns, those that `weldValues` reads. */
export const PRINTED_WELD_COLUMNS: (keyof Weld)[] = [
  'code',
  'drawingId',
  'pinX',
  'pinY',
  'cutOutOn',
  'replacesId',
  'ownValues',
  ...WELD_FACT_KEYS,
];

/** Renaming its drawing, or the weld that it replaces, is no change to a weld. */
export function weldValues(
  weld: Weld,
  names: Record<'drawing' | 'replaced', string | null>,
  ownFields: OwnFields,
): Values {
  return valuesOf([
    ['code', 'Weld ID', weld.code],
    ['drawing', 'Drawing', names.drawing, weld.drawingId],
    pinValue(weld),
    ...factValues(weld),
    ...ownFieldsOf({ ownFields }).map(({ key, label }): Given => [
      key,
      label,
      fieldText(weld, key),
    ]),
    ['cutOutOn', 'Cut out', weld.cutOutOn && formatDate(weld.cutOutOn), weld.cutOutOn],
    ['replaces', 'Replaces', names.replaced, weld.replacesId],
  ]);
}

export function photoValue({ path, caption, takenAt, markup }: Photo, index: number): Given {
  const text = joinParts(
    `Photo ${index + 1}`,
    caption,
    takenAt && `taken ${formatInstant(takenAt)}`,
    markup.length > 0 && countOf(markup.length, 'mark'),
  );
  return [originalPath(path), 'Photo', text, [caption, takenAt, markup]];
}

const ENTRY_ROWS = Object.entries(ENTRY_FIELDS);

/** `assignedTo` is the one welder that the tally counts its reject against. */
export function entryValues(entry: FullEntry, assignedTo: string | null = null): Values {
  return valuesOf([
    ...ENTRY_ROWS.map(([key, { printedLabel, text, stored }]): Given => {
      return [key, printedLabel, text(entry), stored?.(entry)];
    }),
    ['assignedTo', 'Reject assigned to', assignedTo],
    ...entry.photos.map(photoValue),
  ]);
}

export const entryName = (entry: FullEntry): string =>
  joinParts(
    ENTRY_KIND_NAMES[entry.kind],
    entry.method,
    whenPerformed(entry),
    entry.technicianName && entryAuthor(entry),
  );

export const handStatusValues = ({ statusName }: HandStatus): Values =>
  valuesOf([['status', 'Status', statusName]]);

export const handStatusName = ({ setAt }: HandStatus): string =>
  joinParts(SET_BY_HAND, formatInstant(setAt));
