import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { FormText } from '@/app-kit/forms/form-fields';
import { FormScreen } from '@/app-kit/forms/form-screen';
import { useCheckedForm } from '@/app-kit/forms/use-checked-form';
import { AbsentScreen } from '@/app-kit/navigation/absent-screen';
import { useReadOnce } from '@/app-kit/queries/use-read';
import { saveWelderInterval } from '@/data/commands/welders/welder-profiles';
import { getWelderInterval } from '@/data/queries/welders/welder-register';
import type { Id } from '@/domain/records';
import { intervalInput } from '@/domain/welders/welder-input';
import { DAYS_OF_NOTICE } from '@/domain/welders/welder-warnings';
import { Text } from '@/ui/text';

export function IntervalScreen(): ReactElement {
  const { projectId } = useLocalSearchParams<{ projectId: Id }>();
  const months = useReadOnce(getWelderInterval, projectId);
  if (months === undefined) return <AbsentScreen noun="interval" />;
  return <IntervalForm projectId={projectId} months={months} />;
}

function IntervalForm({
  projectId,
  months,
}: {
  projectId: Id;
  months: number | null;
}): ReactElement {
  const form = useCheckedForm(intervalInput, { months: String(months ?? '') });
  return (
    <FormScreen
      title="Continuity interval"
      form={form}
      onSave={(values, store) => saveWelderInterval(store, projectId, values)}
    >
      <Text>
        {`How long may a welder go without using a process, by your code or contract? The register warns from ${DAYS_OF_NOTICE} days before that time ends. It blocks nothing.`}
      </Text>
      <FormText
        name="months"
        label="Months"
        hint="Leave it empty for no such warning."
        keyboardType="number-pad"
        autoFocus
      />
    </FormScreen>
  );
}
