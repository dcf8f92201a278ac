import { Redirect, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { FormScreen } from '@/app-kit/forms/form-screen';
import { useCheckedForm } from '@/app-kit/forms/use-checked-form';
import { AbsentScreen } from '@/app-kit/navigation/absent-screen';
import { useReadOnce } from '@/app-kit/queries/use-read';
import { updateWelds } from '@/data/commands/welds/welds';
import { listWeldsById } from '@/data/queries/welds/welds';
import type { Id, Weld } from '@/domain/records';
import { countOf } from '@/domain/records/wording';
import { commonStages, editBetween, weldsFormInput } from '@/domain/welds/weld-edit-input';
import { commonFacts } from '@/domain/welds/weld-facts';
import { factsAsInput } from '@/domain/welds/weld-facts-input';
import { goBack } from '@/ui/header';

import { confirmWeldEdit } from './confirm-weld-edit';
import { FactFields } from './fact-fields';
import { WeldStagesFold } from '../required-stages/weld-stages-fold';
import { useBulkInput, type Done } from '../selection/bulk-screen';
import { SelectedWelds } from '../selection/selected-welds';

export function EditWeldsScreen(): ReactElement {
  const { projectId } = useLocalSearchParams<{ projectId: Id }>();
  const request = useBulkInput();
  const welds = useReadOnce(listWeldsById, request?.input ?? []);
  if (!request) return <Redirect href={`/projects/${projectId}?tab=welds`} />;
  return welds ? (
    <EditWeldsForm
      projectId={projectId}
      weldIds={request.input}
      welds={welds}
      onDone={request.finish}
    />
  ) : (
    <AbsentScreen noun="welds" />
  );
}

interface Props {
  projectId: Id;
  weldIds: readonly Id[];
  welds: Weld[];
  onDone: (done: Done | null) => void;
}

function EditWeldsForm({ projectId, weldIds, welds, onDone }: Props): ReactElement {
  const [{ facts, mixed }] = useState(() => commonFacts(welds));
  const [initial] = useState(() => ({ ...factsAsInput(facts), ...commonStages(welds) }));
  const form = useCheckedForm(weldsFormInput, initial);
  const counted = countOf(welds.length, 'weld');
  return (
    <FormScreen
      title={`Edit ${counted}`}
      subtitle="Only what you change is set on each"
      form={form}
      screenInput={weldIds}
      onSave={async (values, store) => {
        const changes = editBetween(initial, values);
        if (Object.keys(changes).length === 0) return null;
        const options = await confirmWeldEdit(store, weldIds, changes);
        return {
          message: `${counted} edited.`,
          undo: await updateWelds(store, weldIds, changes, options),
        };
      }}
      onSaved={(done) => {
        onDone(done);
        goBack();
      }}
    >
      <SelectedWelds welds={welds} />
      <WeldStagesFold projectId={projectId} label="Required of these welds" />
      <FactFields projectId={projectId} mixed={mixed} />
    </FormScreen>
  );
}
