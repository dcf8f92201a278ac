import { ownKeysOf, type OwnFieldKey, type OwnFields, type OwnValues } from '../records/own-fields';

/** Leaves out the empty ones. */
export function pickOwnValues(values: OwnValues, keys: readonly OwnFieldKey[]): OwnValues {
  const picked: OwnValues = {};
  for (const key of keys) if (values[key]) picked[key] = values[key];
  return picked;
}

/** What a weld stores. An empty value clears its field, and a draft may name one that is gone. */
export const storedOwnValues = (
  fields: OwnFields,
  values: OwnValues,
  changes?: OwnValues,
): OwnValues => pickOwnValues({ ...values, ...changes }, ownKeysOf(fields));

export const differingOwnKeys = (a: OwnValues, b: OwnValues): OwnFieldKey[] =>
  ownKeysOf({ ...a, ...b }).filter((key) => (a[key] ?? '') !== (b[key] ?? ''));
