import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';

import { FormDate, FormText } from '@/app-kit/forms/form-fields';
import { SuggestedText } from '@/app-kit/forms/suggested-text';
import { asFormText } from '@/app-kit/forms/use-checked-form';
import { useStatuses } from '@/app-kit/labels/use-statuses';
import { repairToInspect } from '@/domain/entries/repairs';
import type { Entry } from '@/domain/records';
import { openStatusIds } from '@/domain/statuses/fixed-statuses';
import { Toggle } from '@/ui/toggle';

export function RepairFields({
  name = 'repair',
  earlier,
  welders,
}: {
  name?: string;
  earlier: readonly Entry[];
  welders: string[];
}): ReactElement {
  const { value, onChange } = useController({ name }).field;
  const repair = repairToInspect(earlier, openStatusIds(useStatuses().all));
  return (
    <>
      <Toggle
        role="switch"
        label="After a repair"
        isOn={value !== null}
        onChange={(isOn) =>
          onChange(isOn ? asFormText(repair, ['number', 'welder', 'date']) : null)
        }
      />
      {value && (
        <>
          <FormText name={`${name}.number`} label="Repair number" isCode />
          <SuggestedText
            name={`${name}.welder`}
            label="Repair welder"
            suggestions={welders}
            isCode
          />
          <FormDate name={`${name}.date`} label="Date repaired" />
        </>
      )}
    </>
  );
}
