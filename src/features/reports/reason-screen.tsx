import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';

import { FormText } from '@/app-kit/forms/form-fields';
import { FormScreen } from '@/app-kit/forms/form-screen';
import { useCheckedForm } from '@/app-kit/forms/use-checked-form';
import { AbsentScreen } from '@/app-kit/navigation/absent-screen';
import { useReadOnce } from '@/app-kit/queries/use-read';
import { saveReason } from '@/data/commands/reports/amendment-reasons';
import { getReasonForm, type ReasonForm } from '@/data/queries/reports/amendments';
import type { Id } from '@/domain/records';
import { countOf, joinParts } from '@/domain/records/wording';
import { amendmentTitle } from '@/domain/reports/amendment';
import { reasonInput } from '@/domain/reports/reason-input';
import { Notice } from '@/ui/notice';
import { Toggle } from '@/ui/toggle';

export function ReasonScreen(): ReactElement {
  const found = useReadOnce(getReasonForm, useLocalSearchParams<{ amendmentId: Id }>().amendmentId);
  return found ? <Reason {...found} /> : <AbsentScreen noun="amendment" record={found} />;
}

function Reason({ amendment, otherIds }: ReasonForm): ReactElement {
  const form = useCheckedForm(reasonInput, { reason: amendment.reason ?? '', isForAll: true });
  const { field: isForAll } = useController({ control: form.control, name: 'isForAll' });
  const printed = amendment.printedReasons?.find(({ reason }) => reason === amendment.reason);
  return (
    <FormScreen
      title="Amendment"
      subtitle={joinParts(amendment.weldCode, amendmentTitle(amendment))}
      form={form}
      onSave={(values, store) => saveReason(store, amendment.id, values)}
    >
      {printed && (
        <Notice
          kind="info"
          message={`Report ${printed.reportNumber} printed this reason. If you change it, later reports print both.`}
        />
      )}
      <FormText name="reason" label="Reason" multiline autoFocus />
      {otherIds.length > 0 && (
        <Toggle
          role="switch"
          label="Use for the whole change"
          detail={`It made ${countOf(otherIds.length, 'other amendment')}.`}
          isOn={isForAll.value}
          onChange={isForAll.onChange}
        />
      )}
    </FormScreen>
  );
}
