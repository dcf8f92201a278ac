import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';

import { nextRepairNumber } from '@/domain/history';
import type { EntryInput } from '@/domain/inputs/entry-input';
import type { Entry } from '@/domain/records';
import { Toggle } from '@/ui/toggle';

import { FormDate, FormText } from '../forms/form-fields';
import { SuggestedText } from '../forms/suggested-text';

export function RepairFields({
  earlier,
  welders,
}: {
  earlier: readonly Entry[];
  welders: string[];
}): ReactElement {
  const { value, onChange } = useController<EntryInput, 'repair'>({ name: 'repair' }).field;
  return (
    <>
      <Toggle
        role="switch"
        label="After a repair"
        isOn={value !== null}
        onChange={(isOn) =>
          onChange(isOn ? { number: nextRepairNumber(earlier), welder: '', date: '' } : null)
        }
      />
      {value && (
        <>
          <FormText name="repair.number" label="Repair number" isCode />
          <SuggestedText name="repair.welder" label="Repair welder" suggestions={welders} isCode />
          <FormDate name="repair.date" label="Date repaired" />
        </>
      )}
    </>
  );
}
