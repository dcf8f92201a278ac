// To add a field: give it a row here and a column in `data/schema/welds.ts`, then run
// `npm run migration`. The type check fails until all three are done. Backups change too:
// see "Adding a weld field" in docs/architecture.md.
import type { FieldKind, ValueByKind, WeldField } from './field-settings';
import type { OwnValues } from './own-fields';

/** What the user can say about a weld, in the order of its record, a report and an export. */
export const WELD_FIELDS = {
  jointType: {
    label: 'Joint type',
    printedLabel: 'Joint type',
    kind: 'text',
    form: { group: 'usual', order: 1, isCode: false, pickList: 'jointType' },
    carryOver: 'always',
    isSearched: false,
    isInStageRules: true,
    log: { headings: [], columns: 'one', describes: 'joint' },
  },
  process: {
    label: 'Process',
    printedLabel: 'Process',
    kind: 'joinedText',
    form: { group: 'usual', order: 3, isCode: true, pickList: 'process' },
    carryOver: 'always',
    isSearched: false,
    isInStageRules: true,
    log: { headings: ['Weld method', 'Welding method'], columns: 'several', describes: 'welding' },
  },
  welders: {
    label: 'Welder ID',
    printedLabel: 'Welder ID',
    kind: 'welders',
    form: { group: 'usual', order: 4, isCode: true, pickList: null },
    carryOver: 'ifAsked',
    isSearched: true,
    isInStageRules: true,
    log: { headings: [], columns: 'several', describes: 'welding' },
  },
  size: {
    label: 'Size / length',
    printedLabel: 'Size / length',
    kind: 'text',
    form: { group: 'usual', order: 6, isCode: false, pickList: null },
    carryOver: 'always',
    isSearched: false,
    isInStageRules: true,
    log: { headings: [], columns: 'one', describes: 'joint' },
  },
  specRef: {
    label: 'Specification reference',
    printedLabel: 'Reference',
    kind: 'text',
    form: { group: 'usual', order: 5, isCode: false, pickList: null },
    carryOver: 'always',
    isSearched: false,
    isInStageRules: true,
    log: {
      headings: [
        'Spec',
        'Spec ref',
        'Spec reference',
        'Specification',
        'Specification ref',
        'Acceptance criteria',
        'Acceptance standard',
        'Acceptance code',
      ],
      columns: 'several',
      describes: 'joint',
    },
  },
  weldType: {
    label: 'Weld type',
    printedLabel: 'Weld type',
    kind: 'text',
    form: { group: 'usual', order: 2, isCode: false, pickList: 'weldType' },
    carryOver: 'always',
    isSearched: true,
    isInStageRules: true,
    log: { headings: [], columns: 'one', describes: 'joint' },
  },
  wps: {
    label: 'WPS',
    printedLabel: 'WPS',
    kind: 'text',
    form: { group: 'traceability', order: 1, isCode: true, pickList: null },
    carryOver: 'always',
    isSearched: true,
    isInStageRules: true,
    log: { headings: [], columns: 'several', describes: 'welding' },
  },
  heatNumbers: {
    label: 'Heat numbers',
    printedLabel: 'Heat numbers',
    kind: 'list',
    form: { group: 'traceability', order: 2, isCode: true, pickList: null },
    carryOver: 'ifAsked',
    isSearched: true,
    isInStageRules: true,
    log: { headings: [], columns: 'several', describes: 'joint' },
  },
  weldDate: {
    label: 'Date welded',
    printedLabel: 'Date welded',
    kind: 'date',
    form: { group: 'traceability', order: 3, isCode: false, pickList: null },
    carryOver: 'ifAsked',
    isSearched: true,
    isInStageRules: false,
    log: { headings: [], columns: 'one', describes: 'welding' },
  },
  line: {
    label: 'Line',
    printedLabel: 'Line',
    kind: 'text',
    form: { group: 'traceability', order: 4, isCode: true, pickList: null },
    carryOver: 'always',
    isSearched: true,
    isInStageRules: true,
    log: { headings: [], columns: 'one', describes: 'place' },
  },
  spool: {
    label: 'Spool or piece mark',
    printedLabel: 'Spool or piece mark',
    kind: 'text',
    form: { group: 'traceability', order: 5, isCode: true, pickList: null },
    carryOver: 'always',
    isSearched: true,
    isInStageRules: true,
    log: { headings: [], columns: 'several', describes: 'place' },
  },
  testPackage: {
    label: 'Test package',
    printedLabel: 'Test package',
    kind: 'text',
    form: { group: 'traceability', order: 6, isCode: true, pickList: null },
    carryOver: 'always',
    isSearched: true,
    isInStageRules: true,
    log: { headings: ['TP', 'TP no'], columns: 'one', describes: 'place' },
  },
  location: {
    label: 'Location',
    printedLabel: 'Location',
    kind: 'text',
    form: { group: 'traceability', order: 7, isCode: false, pickList: null },
    carryOver: 'never',
    isSearched: true,
    isInStageRules: true,
    log: { headings: [], columns: 'several', describes: 'place' },
  },
  shopOrField: {
    label: 'Shop or field',
    printedLabel: 'Shop or field',
    kind: 'text',
    form: { group: 'traceability', order: 8, isCode: false, pickList: 'shopOrField' },
    carryOver: 'always',
    isSearched: true,
    isInStageRules: true,
    log: { headings: [], columns: 'one', describes: 'place' },
  },
  material: {
    label: 'Material',
    printedLabel: 'Material',
    kind: 'text',
    form: { group: 'traceability', order: 9, isCode: true, pickList: null },
    carryOver: 'always',
    isSearched: true,
    isInStageRules: true,
    log: { headings: [], columns: 'several', describes: 'joint' },
  },
  thickness: {
    label: 'Thickness',
    printedLabel: 'Thickness',
    kind: 'text',
    form: { group: 'traceability', order: 10, isCode: false, pickList: null },
    carryOver: 'always',
    isSearched: true,
    isInStageRules: true,
    log: { headings: [], columns: 'one', describes: 'joint' },
  },
  remarks: {
    label: 'Remarks',
    printedLabel: 'Remarks',
    kind: 'paragraph',
    form: { group: 'traceability', order: 11, isCode: false, pickList: null },
    carryOver: 'never',
    isSearched: true,
    isInStageRules: false,
    log: { headings: [], columns: 'several', describes: 'row' },
  },
} as const satisfies Record<string, WeldField>;

type Fields = typeof WELD_FIELDS;

export type WeldFieldKey = keyof Fields;

/** The keys of the fields that have those settings. */
export type WeldFieldWith<Settings extends Partial<WeldField>> = {
  [Key in WeldFieldKey]: Fields[Key] extends Settings ? Key : never;
}[WeldFieldKey];

/** A weld's value in each field. All may be empty. */
export type WeldFacts = { [Key in WeldFieldKey]: ValueByKind[Fields[Key]['kind']] } & {
  ownValues: OwnValues;
};

export const weldFieldsWhere = (isWanted: (field: WeldField) => boolean): WeldFieldKey[] =>
  (Object.keys(WELD_FIELDS) as WeldFieldKey[]).filter((key) => isWanted(WELD_FIELDS[key]));

/** An object with a value for each field. */
export function mapWeldFields<Value>(
  valueOf: (field: WeldField, key: WeldFieldKey) => Value,
): Record<WeldFieldKey, Value> {
  return Object.fromEntries(
    Object.entries(WELD_FIELDS).map(([key, field]) => [key, valueOf(field, key as WeldFieldKey)]),
  ) as Record<WeldFieldKey, Value>;
}

export const isOfKind = <Kind extends FieldKind>(
  key: WeldFieldKey,
  kind: Kind,
): key is WeldFieldWith<{ kind: Kind }> => WELD_FIELDS[key].kind === kind;
