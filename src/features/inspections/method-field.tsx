import { useState, type ReactElement } from 'react';
import { useController, useFormContext, useWatch } from 'react-hook-form';

import { usualKind } from '@/domain/history';
import type { EntryInput } from '@/domain/inputs/entry-input';
import type { Entry } from '@/domain/records';
import { DEFAULT_STAGE, isSameStage } from '@/domain/statuses/stages';
import { Chip, ChipRow } from '@/ui/chip';
import { Field } from '@/ui/field';

import { FormText } from '../forms/form-fields';
import { useLabels } from '../store/labels';

/** Given the weld's earlier entries, the entry's type follows its method. */
export function MethodField({ earlier }: { earlier?: readonly Entry[] }): ReactElement {
  const { setValue } = useFormContext<EntryInput>();
  const { field } = useController<EntryInput, 'method'>({ name: 'method' });
  const reportNumber = useWatch<EntryInput, 'reportNumber'>({ name: 'reportNumber' });
  const [first] = useState(field.value);
  const [isTyping, setTyping] = useState(false);
  const listed = useLabels().pickLists.method;
  // The form's own method leads, where it cannot be scrolled out of sight.
  const offered = [first, ...listed.filter((method) => !isSameStage(method, first))];

  function choose(method: string): void {
    setTyping(method === '');
    field.onChange(method);
    if (earlier) setValue('kind', usualKind(method, earlier));
  }

  return (
    <>
      <Field label="Method or stage">
        <ChipRow>
          {offered.map((method) => (
            <Chip
              key={method}
              label={method}
              isOn={!isTyping && method === field.value}
              onPress={() => choose(method)}
            />
          ))}
          <Chip label="Other" isOn={isTyping} onPress={() => choose('')} />
        </ChipRow>
      </Field>
      {isTyping && (
        <FormText name="method" label="Other method or stage" autoFocus autoCorrect={false} />
      )}
      {(!isSameStage(field.value, DEFAULT_STAGE) || reportNumber !== '') && (
        <FormText name="reportNumber" label="Report number" isCode />
      )}
    </>
  );
}
