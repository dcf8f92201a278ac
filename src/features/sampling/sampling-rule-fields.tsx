import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import { FormText } from '@/app-kit/forms/form-fields';
import { SuggestedText } from '@/app-kit/forms/suggested-text';
import { useLabels } from '@/app-kit/labels/labels';
import { useReadOnce } from '@/app-kit/queries/use-read';
import { listValuesInUse } from '@/data/queries/welds/values-in-use';
import type { Project } from '@/domain/records';
import { countOf } from '@/domain/records/wording';
import { lotFieldsOf, methodsToSample, percentFieldsOf } from '@/domain/sampling/rule-choices';
import { samplingRuleInput, type SamplingInput } from '@/domain/sampling/sampling-input';
import { ruleText } from '@/domain/sampling/sampling-words';
import { fieldLabel, groupingFieldsOf, type GroupingKey } from '@/domain/welds/project-fields';
import { weldIdKey } from '@/domain/welds/weld-ids';
import { Button } from '@/ui/button';
import { Row, Section } from '@/ui/layout';
import { Notice } from '@/ui/notice';

import { FieldChoice } from './field-choice';

/** A job can have a thousand spools, and the rest are quicker typed than scrolled to. */
const MOST_OFFERED = 30;

interface Props {
  project: Project;
  index: number;
  onRemove: () => void;
}

/** One rule's fields, and under them the rule as it is understood. */
export function SamplingRuleFields({ project, index, onRemove }: Props): ReactElement | null {
  const typed = useWatch<SamplingInput, 'rules'>({ name: 'rules' })[index];
  const { pickLists } = useLabels();
  if (!typed) return null;
  const rule = samplingRuleInput.safeParse(typed).data;
  const at = `rules.${index}`;
  return (
    <Section title={`Rule ${index + 1}`}>
      <SuggestedText
        name={`${at}.method`}
        label="Method"
        suggestions={methodsToSample(pickLists.method)}
      />
      <FieldChoice
        name={`${at}.percentField`}
        label="Percentage from"
        none="One number for all"
        fields={percentFieldsOf(project)}
      />
      <FormText
        name={`${at}.percent`}
        label="Percentage"
        inputMode="decimal"
        hint={
          typed.percentField
            ? `Optional: for welds whose ${fieldLabel(project, typed.percentField)} is blank or NA.`
            : undefined
        }
      />
      <FieldChoice
        name={`${at}.lotBy`}
        label="Lots by"
        none="All in one lot"
        fields={lotFieldsOf(project)}
      />
      <FieldChoice
        name={`${at}.onlyField`}
        label="Applies to"
        none="All welds"
        hint={
          typed.onlyField
            ? 'These welds then leave this method’s rule for all welds, if it has one.'
            : undefined
        }
        fields={groupingFieldsOf(project).map(({ key, label }) => ({ key, label: `One ${label}` }))}
      />
      {typed.onlyField !== '' && (
        <OnlyValue
          key={typed.onlyField}
          name={`${at}.onlyValue`}
          project={project}
          field={typed.onlyField}
          typed={typed.onlyValue}
        />
      )}
      <Notice message={rule && ruleText(rule, (key) => fieldLabel(project, key))} />
      <Row>
        <Button kind="quiet" icon={X} label="Remove rule" onPress={onRemove} />
      </Row>
    </Section>
  );
}

interface ValueProps {
  name: string;
  project: Project;
  field: GroupingKey;
  typed: string;
}

function OnlyValue({ name, project, field, typed }: ValueProps): ReactElement | null {
  const inUse = useReadOnce(listValuesInUse, project.id, field);
  if (!inUse) return null;
  const count = inUse.find(({ value }) => weldIdKey(value) === weldIdKey(typed))?.weldCount ?? 0;
  return (
    <SuggestedText
      name={name}
      label={fieldLabel(project, field)}
      hint={typed ? `${countOf(count, 'weld')} now, and any that get this value later.` : undefined}
      suggestions={inUse.slice(0, MOST_OFFERED).map(({ value }) => value)}
    />
  );
}
