import { z } from 'zod';

import { fieldsOf, type ProjectField } from './project-fields';
import { weldIdKey } from './weld-ids';
import { requiredText } from '../forms/fields';
import type { OwnFieldKey, OwnFields } from '../records/own-fields';
import { MAX_FIELD_NAME_LENGTH } from '../records/size-limits';

const NO_NAME = 'Name the field.';

export const ownFieldInput = z.object({
  label: requiredText(NO_NAME, MAX_FIELD_NAME_LENGTH)
    .refine((label) => weldIdKey(label) !== '', NO_NAME)
    .transform((label) => label.replace(/\s+/g, ' ')),
  carriesOver: z.boolean(),
});

export type OwnFieldInput = z.input<typeof ownFieldInput>;

/** Names compare as weld IDs do. */
export const fieldNamed = (ownFields: OwnFields, name: string): ProjectField | undefined =>
  fieldsOf({ ownFields }).find(({ label }) => weldIdKey(label) === weldIdKey(name));

/** Only letters, digits and underscores, since forms and SQL both use a key in a path. */
export const keyFromName = (name: string): OwnFieldKey =>
  `own_${weldIdKey(name).replace(/[^A-Z\d]/g, (sign) => `_${sign.charCodeAt(0).toString(16)}_`)}`;

/** A renamed field keeps the key of its first name, so a later field of that name needs another. */
export function newFieldKey(ownFields: OwnFields, name: string): OwnFieldKey {
  let key = keyFromName(name);
  while (key in ownFields) key = `${key}x`;
  return key;
}
