// The weld fields that a user adds to a project.

/** Made from the field's first name, so two devices that add one field give it one key. */
export type OwnFieldKey = `own_${string}`;

export interface OwnField {
  label: string;
  /** Whether a new weld takes the last one's value, and a replacement that of the cut-out weld. */
  carriesOver: boolean;
}

/** In the order that they were added. */
export type OwnFields = Record<OwnFieldKey, OwnField>;

/** A stored weld has no empty value, and none of a field that its project lacks. */
export type OwnValues = Partial<Record<OwnFieldKey, string>>;

export const isOwnKey = (key: string): key is OwnFieldKey => key.startsWith('own_');

export const ownKeysOf = (held: OwnFields | OwnValues): OwnFieldKey[] =>
  Object.keys(held) as OwnFieldKey[];
