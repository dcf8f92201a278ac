import type { ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';

import type { WeldFactsInput } from '@/domain/welds/weld-facts-input';
import type { Id, WeldFacts } from '@/domain/records';
import { WELD_FACT_NAMES } from '@/domain/welds/weld-facts';
import { Fold } from '@/ui/fold';

import { FormDate, FormText } from '@/app-kit/forms/form-fields';
import { SuggestedText } from '@/app-kit/forms/suggested-text';
import { useRecentFacts, useSuggestions } from './use-suggestions';
import { WelderRows } from './welder-rows';

type Fact = keyof WeldFacts;

const USUAL: Fact[] = ['jointType', 'weldType', 'process', 'welders', 'specRef', 'size'];
const TRACEABILITY: Fact[] = [
  'wps',
  'heatNumbers',
  'weldDate',
  'spool',
  'location',
  'shopOrField',
  'material',
  'thickness',
  'remarks',
];
const LISTS: Fact[] = ['process', 'heatNumbers'];
const CODES: Fact[] = ['process', 'wps', 'heatNumbers', 'spool', 'material'];

interface Props {
  projectId: Id;
  /** In a form for several welds, the facts on which they differ. */
  mixed?: readonly Fact[];
}

/** The fields of `weldFactsInput`, for one weld or many. */
export function FactFields({ projectId, mixed = [] }: Props): ReactElement | null {
  const suggest = useSuggestions(projectId);
  const { getValues } = useFormContext<WeldFactsInput>();
  if (!useRecentFacts(projectId)) return null;

  function fieldFor(fact: Fact): ReactElement {
    const hint = mixed.includes(fact)
      ? 'Differs between these welds. Left empty, each keeps its own.'
      : undefined;
    const field = { name: fact, label: WELD_FACT_NAMES[fact], hint };
    if (fact === 'welders')
      return <WelderRows key={fact} suggestions={suggest(fact)} hint={hint} />;
    if (fact === 'weldDate') return <FormDate key={fact} {...field} />;
    if (fact === 'remarks') return <FormText key={fact} {...field} multiline />;
    return (
      <SuggestedText
        key={fact}
        {...field}
        suggestions={suggest(fact)}
        isList={LISTS.includes(fact)}
        isCode={CODES.includes(fact)}
      />
    );
  }

  return (
    <>
      {USUAL.map(fieldFor)}
      <Fold
        title="Traceability"
        summary="WPS, heat numbers, date welded, spool, material"
        startsOpen={TRACEABILITY.some((fact) => getValues(fact) !== '' || mixed.includes(fact))}
      >
        {TRACEABILITY.map(fieldFor)}
      </Fold>
    </>
  );
}
