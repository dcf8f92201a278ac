import type { ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';

import { FormDate, FormText } from '@/app-kit/forms/form-fields';
import { SuggestedText } from '@/app-kit/forms/suggested-text';
import { useRead } from '@/app-kit/queries/use-read';
import { getProject } from '@/data/queries/projects/projects';
import type { Id } from '@/domain/records';
import type { WeldField } from '@/domain/records/field-settings';
import { WELD_FIELDS, weldFieldsWhere, type WeldFieldKey } from '@/domain/records/weld-fields';
import { ownFieldsOf, type FieldKey } from '@/domain/welds/project-fields';
import type { WeldFactsInput } from '@/domain/welds/weld-facts-input';
import { Fold } from '@/ui/fold';

import { useRecentFacts, useSuggestions } from './use-suggestions';
import { WelderRows } from './welder-rows';

const fieldsIn = (group: WeldField['form']['group']): WeldFieldKey[] =>
  weldFieldsWhere(({ form }) => form.group === group).sort(
    (a, b) => WELD_FIELDS[a].form.order - WELD_FIELDS[b].form.order,
  );

const USUAL = fieldsIn('usual');
const TRACEABILITY = fieldsIn('traceability');

interface Props {
  projectId: Id;
  /** In a form for several welds, the facts on which they differ. */
  mixed?: readonly FieldKey[];
}

/** The fields of `weldFactsInput`, for one weld or many. */
export function FactFields({ projectId, mixed = [] }: Props): ReactElement | null {
  const suggest = useSuggestions(projectId);
  const { getValues } = useFormContext<WeldFactsInput>();
  const project = useRead(getProject, projectId);
  const recent = useRecentFacts(projectId);
  if (!recent || !project) return null;

  const hintFor = (key: FieldKey): string | undefined =>
    mixed.includes(key)
      ? 'Differs between these welds. Left empty, each keeps its own.'
      : undefined;

  function fieldFor(fact: WeldFieldKey): ReactElement {
    const hint = hintFor(fact);
    const { label, kind, form } = WELD_FIELDS[fact];
    const field = { name: fact, label, hint };
    if (kind === 'welders')
      return (
        <WelderRows key={fact} projectId={projectId} suggestions={suggest(fact)} hint={hint} />
      );
    if (kind === 'date') return <FormDate key={fact} {...field} />;
    if (kind === 'paragraph') return <FormText key={fact} {...field} multiline />;
    return (
      <SuggestedText
        key={fact}
        {...field}
        suggestions={suggest(fact)}
        isList={kind === 'list' || kind === 'joinedText'}
        isCode={form.isCode}
      />
    );
  }

  return (
    <>
      {USUAL.map(fieldFor)}
      {ownFieldsOf(project).map(({ key, label }) => (
        <SuggestedText
          key={key}
          name={`ownValues.${key}`}
          label={label}
          hint={hintFor(key)}
          suggestions={suggest(key)}
        />
      ))}
      <Fold
        title="Traceability"
        summary="WPS, heat numbers, date welded, line, spool, material"
        startsOpen={TRACEABILITY.some((fact) => getValues(fact) !== '' || mixed.includes(fact))}
      >
        {TRACEABILITY.map(fieldFor)}
      </Fold>
    </>
  );
}
