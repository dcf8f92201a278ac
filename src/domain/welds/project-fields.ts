// A field of a project's welds, whether it is built in or the user's own.
import type { Project, StageRule, WeldFacts } from '../records';
import { factText, WELD_FACT_KEYS, weldersOf } from './weld-facts';
import { weldIdKey } from './weld-ids';
import { isOwnKey, ownKeysOf, type OwnFieldKey } from '../records/own-fields';
import { isOfKind, WELD_FIELDS, type WeldFieldKey } from '../records/weld-fields';

/** A rename leaves it as it is, so it is what a rule or a filter stores. */
export type FieldKey = WeldFieldKey | OwnFieldKey;

/** A field whose values sort welds into groups: any but a date or remarks. */
export type GroupingKey = StageRule['field'];

export interface ProjectField<Key extends FieldKey = FieldKey> {
  key: Key;
  label: string;
}

export type WithOwnFields = Pick<Project, 'ownFields'>;

export const isGroupingKey = (key: unknown): key is GroupingKey =>
  typeof key === 'string' &&
  (isOwnKey(key) ||
    WELD_FACT_KEYS.some((each) => each === key && WELD_FIELDS[each].isInStageRules));

export const fieldLabel = ({ ownFields }: WithOwnFields, key: FieldKey): string =>
  isOwnKey(key) ? (ownFields[key]?.label ?? 'Removed field') : WELD_FIELDS[key].label;

export const ownFieldsOf = (project: WithOwnFields): ProjectField<OwnFieldKey>[] =>
  ownKeysOf(project.ownFields).map((key) => ({ key, label: fieldLabel(project, key) }));

const BUILT_IN = WELD_FACT_KEYS.map((key) => ({ key, label: WELD_FIELDS[key].label }));
const SHORT = BUILT_IN.filter(({ key }) => !isOfKind(key, 'paragraph'));
const PARAGRAPHS = BUILT_IN.filter(({ key }) => isOfKind(key, 'paragraph'));

/** In the order of a weld's record: the built-in ones, the user's own, and remarks last. */
export const fieldsOf = (project: WithOwnFields): ProjectField[] => [
  ...SHORT,
  ...ownFieldsOf(project),
  ...PARAGRAPHS,
];

export const groupingFieldsOf = (project: WithOwnFields): ProjectField<GroupingKey>[] =>
  fieldsOf(project).flatMap(({ key, label }) => (isGroupingKey(key) ? { key, label } : []));

/** As it is shown and printed; empty where it is not given. */
export const fieldText = (weld: WeldFacts, key: FieldKey): string =>
  isOwnKey(key) ? (weld.ownValues[key] ?? '') : factText(weld, key);

/** A field may hold several values: two welders, two heats, or `GTAW, SMAW`. */
export function fieldValues(weld: WeldFacts, key: GroupingKey): string[] {
  if (key === 'welders') return weldersOf(weld, []);
  const text = fieldText(weld, key);
  if (!text) return [];
  if (isOwnKey(key)) return [text];
  if (isOfKind(key, 'list')) return weld[key];
  return isOfKind(key, 'joinedText') ? [...new Set([text, ...text.split(/\s*[,+/&]\s*/)])] : [text];
}

const BUILT_IN_GROUPING = groupingFieldsOf({ ownFields: {} }).map(({ key }) => key);

/** All that a filter could find the weld by. */
export function valuesByField(weld: WeldFacts): Partial<Record<GroupingKey, string[]>> {
  return Object.fromEntries(
    [...BUILT_IN_GROUPING, ...ownKeysOf(weld.ownValues)]
      .map((key) => [key, fieldValues(weld, key)] as const)
      .filter(([, values]) => values.length > 0),
  );
}

/** Values compare as weld IDs do. An empty one matches the welds that have none. */
export function hasFieldValue(weld: WeldFacts, key: GroupingKey, value: string): boolean {
  const held = fieldValues(weld, key);
  return value === '' ? held.length === 0 : held.some((own) => weldIdKey(own) === weldIdKey(value));
}
