// What an amendment compares and quotes. A field that reports print belongs here too.
import type { PrintedRecord, PrintedValue } from './amendment';
import { formatDate, formatInstant, instantInFull } from './dates';
import { ENTRY_KIND_NAMES, SET_BY_HAND } from './history';
import { whenPerformed } from './imported-entries';
import type { FullEntry, HandStatus, Photo, Weld } from './records';
import { originalPath } from './stored-path';
import { factText, repairText, WELD_FACT_KEYS, WELD_FACT_NAMES } from './weld-facts';
import { countOf, joinParts, measurement } from './wording';

type Values = PrintedRecord['values'];
type Given = [key: string, field: string, text: string | null, identity?: string | null];

function valuesOf(given: readonly Given[]): Values {
  const values: Record<string, PrintedValue> = {};
  for (const [key, field, text, identity] of given) {
    if (text) values[key] = identity ? { field, text, identity } : { field, text };
  }
  return values;
}

function pinText({ pinX, pinY }: Weld): string | null {
  const percent = (fraction: number): string => `${(fraction * 100).toFixed(2)}%`;
  return pinX === null || pinY === null ? null : `${percent(pinX)} across, ${percent(pinY)} down`;
}

/** Of the weld's own columns, those that `weldValues` reads. */
export const PRINTED_WELD_COLUMNS: (keyof Weld)[] = [
  'code',
  'drawingId',
  'pinX',
  'pinY',
  'cutOutOn',
  'replacesId',
  ...WELD_FACT_KEYS,
];

/** Renaming its drawing, or the weld that it replaces, is no change to a weld. */
export function weldValues(
  weld: Weld,
  names: Record<'drawing' | 'replaced', string | null>,
): Values {
  return valuesOf([
    ['code', 'Weld ID', weld.code],
    ['drawing', 'Drawing', names.drawing, weld.drawingId],
    ['pin', 'Pin', pinText(weld)],
    ...WELD_FACT_KEYS.map((key): Given => [key, WELD_FACT_NAMES[key], factText(weld, key)]),
    ['cutOutOn', 'Cut out', weld.cutOutOn && formatDate(weld.cutOutOn)],
    ['replaces', 'Replaces', names.replaced, weld.replacesId],
  ]);
}

function photoValue({ path, caption, takenAt, markup }: Photo, index: number): Given {
  const text = joinParts(
    `Photo ${index + 1}`,
    caption,
    takenAt && `taken ${formatInstant(takenAt)}`,
    markup.length > 0 && countOf(markup.length, 'mark'),
  );
  return [originalPath(path), 'Photo', text, JSON.stringify([caption, takenAt, markup])];
}

export function entryValues(entry: FullEntry): Values {
  const measured = entry.dimensions.map((each) => `${each.label} ${measurement(each)}`.trim());
  return valuesOf([
    ['performedAt', 'Date and time', whenPerformed(entry, instantInFull)],
    ['kind', 'Type', ENTRY_KIND_NAMES[entry.kind]],
    ['method', 'Method', entry.method],
    ['reportNumber', 'Method’s report', entry.reportNumber],
    ['disposition', 'Disposition', entry.dispositionName],
    ['status', 'Status', entry.statusName],
    ['closes', 'Closes', entry.closes.map(({ name }) => name).join(', ')],
    ['observation', 'Observation', entry.observation],
    ['discontinuities', 'Discontinuities', entry.discontinuities.join(', ')],
    ['dimensions', 'Dimensions', measured.join('\n')],
    ['repair', 'Repair', entry.repair && repairText(entry.repair)],
    ['specRef', 'Reference', entry.specRef],
    ['followUpDate', 'Follow-up', entry.followUpDate && formatDate(entry.followUpDate)],
    ['notes', 'Notes', entry.notes],
    ['inspector', 'Inspector', joinParts(entry.inspectorName, entry.inspectorCert)],
    ...entry.photos.map(photoValue),
  ]);
}

export const entryName = (entry: FullEntry): string =>
  joinParts(ENTRY_KIND_NAMES[entry.kind], entry.method, whenPerformed(entry));

export const handValues = ({ statusName }: HandStatus): Values =>
  valuesOf([['status', 'Status', statusName]]);

export const handName = ({ setAt }: HandStatus): string =>
  joinParts(SET_BY_HAND, formatInstant(setAt));
