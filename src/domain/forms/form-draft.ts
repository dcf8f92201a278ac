import type { StoredPath } from '../records';

/** A screen with the parameters that say which record it shows. */
export interface DraftRoute {
  name: string;
  params: Record<string, string>;
}

/** A form's unsaved values. */
export interface FormDraft {
  /** The screens that led to the form, the form last. */
  stack: DraftRoute[];
  values: Record<string, unknown>;
  /** The screen input, such as the selected welds. Stored drafts use this key, so keep its name. */
  handed?: unknown;
}

/** The same for one form on one record, and different for any other. */
export function draftKeyOf({ name, params }: DraftRoute): string {
  return JSON.stringify([name, ...Object.entries(params).sort()]);
}

/** Every stored path anywhere in a draft: their fields are all named `path` or `…Path`. */
export function pathsIn(draft: Omit<FormDraft, 'stack'>): StoredPath[] {
  const paths = new Set<StoredPath>();
  JSON.stringify([draft.values, draft.handed], (key, value: unknown) => {
    if (typeof value === 'string' && value !== '' && /^path$|Path$/.test(key)) paths.add(value);
    return value;
  });
  return [...paths];
}
