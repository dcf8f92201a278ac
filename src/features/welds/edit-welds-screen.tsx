import { Redirect, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { FormScreen } from '@/app-kit/forms/form-screen';
import { useCheckedForm } from '@/app-kit/forms/use-checked-form';
import { AbsentScreen } from '@/app-kit/navigation/absent-screen';
import { useRead, useReadOnce } from '@/app-kit/queries/use-read';
import { updateWelds } from '@/data/commands/welds/welds';
import { getProject } from '@/data/queries/projects/projects';
import { listWeldsById } from '@/data/queries/welds/welds';
import type { Id, Weld } from '@/domain/records';
import type { OwnFields } from '@/domain/records/own-fields';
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
  const project = useRead(getProject, projectId);
  if (!request) return <Redirect href={`/projects/${projectId}?tab=welds`} />;
  return welds && project ? (
    <EditWeldsForm
      projectId={projectId}
      weldIds={request.input}
      welds={welds}
      ownFields={project.ownFields}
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
  ownFields: OwnFields;
  onDone: (done: Done | null) => void;
}

function EditWeldsForm({ projectId, weldIds, welds, ownFields, onDone }: Props): ReactElement {
  const [{ facts, mixed }] = useState(() => commonFacts(welds));
  const [initial] = useState(() => ({ ...factsAsInput(facts, ownFields), ...commonStages(welds) }));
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
          what: 'edit',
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
