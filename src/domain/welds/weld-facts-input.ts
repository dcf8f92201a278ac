import { z } from 'zod';

import type { WeldFacts } from '../records';
import { differingOwnKeys } from './own-values';
import { splitWelders } from './split-welders';
import { factText, WELD_FACT_KEYS } from './weld-facts';
import { optionalDate, optionalText, text, wordList } from '../forms/fields';
import type { OwnFields } from '../records/own-fields';
import {
  isOfKind,
  mapWeldFields,
  type WELD_FIELDS,
  type WeldFieldKey,
} from '../records/weld-fields';

const welderInput = z
  .object({ id: text(), pass: text() })
  .refine(({ id, pass }) => id !== '' || pass === '', {
    path: ['id'],
    error: 'Say who welded this pass.',
  });

const INPUT_BY_KIND = {
  text: optionalText,
  joinedText: optionalText,
  paragraph: optionalText,
  list: wordList(/[,;\n]/),
  date: optionalDate,
  welders: z.array(welderInput).transform((rows) => rows.flatMap((row) => splitWelders(row))),
};

type FieldInputs = {
  [Key in WeldFieldKey]: (typeof INPUT_BY_KIND)[(typeof WELD_FIELDS)[Key]['kind']];
};

export const weldFactsInput = z.object({
  ...(mapWeldFields(({ kind }) => INPUT_BY_KIND[kind]) as FieldInputs),
  /** An empty value clears its field. A field that is left out stays as it is. */
  ownValues: z.record(z.templateLiteral(['own_', z.string()]), text().optional()).default({}),
});

export type WeldFactsInput = z.input<typeof weldFactsInput>;

/** A weld's facts as its form holds them, with a row for the first welder even if there is none. */
export function factsAsInput(facts: WeldFacts, ownFields: OwnFields = {}): WeldFactsInput {
  const builtIn = mapWeldFields((_, key) => {
    if (isOfKind(key, 'welders'))
      return facts[key].length > 0 ? facts[key] : [{ id: '', pass: '' }];
    return isOfKind(key, 'list') ? factText(facts, key) : (facts[key] ?? '');
  });
  const blanks = Object.fromEntries(Object.keys(ownFields).map((key) => [key, '']));
  return { ...builtIn, ownValues: { ...blanks, ...facts.ownValues } } as WeldFactsInput;
}

/** The facts that the user changed in a form. */
export function changedFacts(
  before: WeldFactsInput,
  after: WeldFactsInput,
): Partial<WeldFactsInput> {
  const [was, is] = [weldFactsInput.parse(before), weldFactsInput.parse(after)];
  const changed = WELD_FACT_KEYS.filter((key) => factText(was, key) !== factText(is, key));
  const own = differingOwnKeys(was.ownValues, is.ownValues);
  return {
    ...Object.fromEntries(changed.map((key) => [key, after[key]])),
    ...(own.length > 0 && {
      ownValues: Object.fromEntries(own.map((key) => [key, is.ownValues[key] ?? ''])),
    }),
  };
}
