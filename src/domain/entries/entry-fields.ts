// What a report prints of an entry. Amendments watch every row, and the type check fails until a
// new property of an entry has a row or is listed as `Unprinted`.
import { formatDate, instantInFull, toMinute } from '@/lib/dates';
import type { None } from '@/lib/none';

import type { FullEntry } from '../records';
import { ENTRY_KIND_NAMES } from './history';
import { whenPerformed } from './imported-entries';
import { joinParts, measurement } from '../records/wording';
import { repairText } from '../welds/weld-facts';

export interface EntryField<Property extends keyof FullEntry = keyof FullEntry> {
  /** On screen and in an export. */
  label: string;
  /** In a report and in an amendment. */
  printedLabel: string;
  text: (entry: Pick<FullEntry, Property>) => string | null;
  /**
   * What an amendment compares, for a text that the app words and might reword. Objects go as
   * lists, whose order is fixed.
   */
  stored?: (entry: Pick<FullEntry, Property>) => string | unknown[] | null;
}

/** A row can read only the properties that it names. */
const field = <Property extends keyof FullEntry = never>(
  row: Omit<EntryField<Property>, 'printedLabel'> & { printedLabel?: string },
): EntryField<Property> => ({ printedLabel: row.label, ...row });

/** In the order of an amendment. The keys are stored in `printed_records`, so never rename one. */
export const ENTRY_FIELDS = {
  performedAt: field<'performedAt' | 'importedFrom'>({
    label: 'Date and time',
    text: (entry) => whenPerformed(entry, instantInFull),
    stored: ({ performedAt }) => toMinute(performedAt),
  }),
  kind: field<'kind'>({
    label: 'Type',
    text: ({ kind }) => ENTRY_KIND_NAMES[kind],
    stored: ({ kind }) => kind,
  }),
  method: field<'method'>({ label: 'Method', text: ({ method }) => method }),
  reportNumber: field<'reportNumber'>({
    label: 'Report number',
    printedLabel: 'Method’s report',
    text: ({ reportNumber }) => reportNumber,
  }),
  disposition: field<'dispositionName'>({
    label: 'Disposition',
    text: ({ dispositionName }) => dispositionName,
  }),
  status: field<'statusName'>({ label: 'Status', text: ({ statusName }) => statusName }),
  closes: field<'closes'>({
    label: 'Closes',
    text: ({ closes }) => closes.map(({ name }) => name).join(', '),
    stored: ({ closes }) => closes.map(({ name }) => name),
  }),
  observation: field<'observation'>({
    label: 'Observation',
    text: ({ observation }) => observation,
  }),
  discontinuities: field<'discontinuities'>({
    label: 'Discontinuities',
    text: ({ discontinuities }) => discontinuities.join(', '),
    stored: ({ discontinuities }) => discontinuities,
  }),
  dimensions: field<'dimensions'>({
    label: 'Dimensions',
    text: ({ dimensions }) =>
      dimensions.map((each) => `${each.label} ${measurement(each)}`.trim()).join('\n'),
    stored: ({ dimensions }) =>
      dimensions.map(({ label, value, required, unit }) => [label, value, required, unit]),
  }),
  repair: field<'repair'>({
    label: 'Repair',
    text: ({ repair }) => repair && repairText(repair),
    stored: ({ repair }) => repair && [repair.number, repair.welder, repair.date],
  }),
  specRef: field<'specRef'>({
    label: 'Specification reference',
    printedLabel: 'Reference',
    text: ({ specRef }) => specRef,
  }),
  followUpDate: field<'followUpDate'>({
    label: 'Follow-up date',
    printedLabel: 'Follow-up',
    text: ({ followUpDate }) => followUpDate && formatDate(followUpDate),
    stored: ({ followUpDate }) => followUpDate,
  }),
  notes: field<'notes'>({ label: 'Notes', text: ({ notes }) => notes }),
  technician: field<'technicianName' | 'technicianCert'>({
    label: 'Technician',
    text: ({ technicianName, technicianCert }) => joinParts(technicianName, technicianCert),
    stored: ({ technicianName, technicianCert }) => [technicianName, technicianCert],
  }),
  inspector: field<'inspectorName' | 'inspectorCert'>({
    label: 'Inspector',
    text: ({ inspectorName, inspectorCert }) => joinParts(inspectorName, inspectorCert),
    stored: ({ inspectorName, inspectorCert }) => [inspectorName, inspectorCert],
  }),
};

export type EntryFieldKey = keyof typeof ENTRY_FIELDS;

type InRows = {
  [Key in EntryFieldKey]: keyof Parameters<(typeof ENTRY_FIELDS)[Key]['text']>[0];
}[EntryFieldKey];

/** Reports use these without a row. Add none: a new printed property takes a row. */
type WithoutRow =
  // A printed record keeps these beside its fields.
  | 'id'
  | 'sequence'
  | 'photos'
  // These change only together with a field that has a row.
  | 'statusId'
  | 'inspectorId'
  | 'editedAt'
  // Copied from the weld and its drawing. A corrected welder is an amendment to the weld.
  | 'welders'
  | 'drawingRevision';

type Unprinted = 'weldId' | 'dispositionId' | 'createdAt' | 'earlierValues' | 'unseenIds';

/** An entry as a report is given it, so that it cannot print what amendments do not watch. */
export type PrintableEntry = Pick<FullEntry, InRows | WithoutRow>;

/** If this fails, give that property a row in `ENTRY_FIELDS`, or list it as `Unprinted`. */
export type UnlistedProperties = None<Exclude<keyof FullEntry, keyof PrintableEntry | Unprinted>>;
