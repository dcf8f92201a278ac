import { z } from 'zod';

import type { WeldFacts } from '../records';
import { factText, WELD_FACT_KEYS } from './weld-facts';
import { splitWelders } from './split-welders';
import { optionalDate, optionalText, text, wordList } from '../forms/fields';

const welderInput = z
  .object({ id: text(), pass: text() })
  .refine(({ id, pass }) => id !== '' || pass === '', {
    path: ['id'],
    error: 'Say who welded this pass.',
  });

export const weldFactsInput = z.object({
  jointType: optionalText,
  process: optionalText,
  welders: z.array(welderInput).transform((rows) => rows.flatMap((row) => splitWelders(row))),
  size: optionalText,
  specRef: optionalText,
  weldType: optionalText,
  wps: optionalText,
  heatNumbers: wordList(/[,;\n]/),
  weldDate: optionalDate,
  spool: optionalText,
  location: optionalText,
  shopOrField: optionalText,
  material: optionalText,
  thickness: optionalText,
  remarks: optionalText,
});

export type WeldFactsInput = z.input<typeof weldFactsInput>;

/** A weld's facts as its form holds them, with a row for the first welder even if there is none. */
export function factsAsInput(facts: WeldFacts): WeldFactsInput {
  return {
    ...(Object.fromEntries(WELD_FACT_KEYS.map((key) => [key, facts[key] ?? ''])) as WeldFactsInput),
    welders: facts.welders.length > 0 ? facts.welders : [{ id: '', pass: '' }],
    heatNumbers: facts.heatNumbers.join(', '),
  };
}

/** The facts that the user changed in a form. */
export function changedFacts(
  before: WeldFactsInput,
  after: WeldFactsInput,
): Partial<WeldFactsInput> {
  const [was, is] = [weldFactsInput.parse(before), weldFactsInput.parse(after)];
  const changed = WELD_FACT_KEYS.filter((key) => factText(was, key) !== factText(is, key));
  return Object.fromEntries(changed.map((key) => [key, after[key]]));
}
