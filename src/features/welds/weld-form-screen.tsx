import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { useAction } from '@/app-kit/actions/use-action';
import { FormText } from '@/app-kit/forms/form-fields';
import { FormScreen } from '@/app-kit/forms/form-screen';
import { useCheckedForm } from '@/app-kit/forms/use-checked-form';
import { AbsentScreen } from '@/app-kit/navigation/absent-screen';
import { useStore } from '@/app-kit/queries/store-context';
import { useRead } from '@/app-kit/queries/use-read';
import { makeIdsUniquePerDrawing } from '@/data/commands/projects/projects';
import { createWeld, updateWeld } from '@/data/commands/welds/welds';
import { getProject } from '@/data/queries/projects/projects';
import { getWeldDetail } from '@/data/queries/weld-detail';
import { getWeldToCarryFrom, suggestWeldId } from '@/data/queries/welds/welds';
import type { Store } from '@/data/store';
import type { Id } from '@/domain/records';
import { editBetween } from '@/domain/welds/weld-edit-input';
import { carriedFacts } from '@/domain/welds/weld-facts';
import { factsAsInput } from '@/domain/welds/weld-facts-input';
import { DuplicateWeldId } from '@/domain/welds/weld-ids';
import { weldInput, type PinInput, type WeldInput } from '@/domain/welds/weld-input';
import { Button } from '@/ui/button';
import { goBack } from '@/ui/header';
import { Notice } from '@/ui/notice';

import { confirmWeldEdit } from './confirm-weld-edit';
import { DrawingPicker } from './drawing-picker';
import { FactFields } from './fact-fields';
import { useRecentFacts } from './use-suggestions';
import { WeldStagesFold } from '../required-stages/weld-stages-fold';

export function NewWeldScreen(): ReactElement {
  const {
    projectId,
    drawingId = '',
    x,
    y,
  } = useLocalSearchParams<{ projectId: Id; drawingId?: Id; x?: string; y?: string }>();
  const code = useRead(suggestWeldId, projectId, drawingId);
  const last = useRead(getWeldToCarryFrom, projectId);
  const project = useRead(getProject, projectId);
  const recent = useRecentFacts(projectId);
  if (code === undefined || last === undefined || !recent || !project)
    return <AbsentScreen noun="weld" />;
  return (
    <WeldForm
      title="New weld"
      projectId={projectId}
      initial={{
        ...factsAsInput(carriedFacts(last, project.ownFields), project.ownFields),
        code,
        drawingId,
        requiredStages: [],
      }}
      pin={x && y ? { x: Number(x), y: Number(y) } : null}
      save={(values, store, pin) => createWeld(store, projectId, values, pin)}
    />
  );
}

export function EditWeldScreen(): ReactElement {
  const { weldId } = useLocalSearchParams<{ weldId: Id }>();
  const detail = useRead(getWeldDetail, weldId);
  if (!detail) return <AbsentScreen noun="weld" record={detail} />;
  const { weld, ownFields } = detail;
  const { code, drawingId, requiredStages } = weld;
  const initial = {
    ...factsAsInput(weld, ownFields),
    code,
    drawingId: drawingId ?? '',
    requiredStages,
  };

  async function save(values: WeldInput, store: Store): Promise<Id> {
    const options = await confirmWeldEdit(store, [weldId], editBetween(initial, values));
    await updateWeld(store, weldId, values, options);
    return weldId;
  }

  return (
    <WeldForm
      title="Edit weld"
      projectId={weld.projectId}
      initial={initial}
      pin={null}
      save={save}
    />
  );
}

interface Props {
  title: string;
  projectId: Id;
  initial: WeldInput;
  /** Where the user pressed, on the drawing that the form opens with. */
  pin: PinInput | null;
  save: (values: WeldInput, store: Store, pin?: PinInput) => Promise<Id>;
}

function WeldForm({ title, projectId, initial, pin, save }: Props): ReactElement {
  const store = useStore();
  const form = useCheckedForm(weldInput, initial);
  const [isOnAnotherDrawing, setOnAnotherDrawing] = useState(false);

  async function saveWeld(values: WeldInput, store: Store): Promise<string | null> {
    const isMoved = values.drawingId !== form.formState.defaultValues?.drawingId;
    const id = await save(values, store, pin && !isMoved ? pin : undefined).catch(
      (error: unknown) => {
        setOnAnotherDrawing(error instanceof DuplicateWeldId && error.isOnAnotherDrawing);
        throw error;
      },
    );
    return isMoved && values.drawingId ? `/drawings/${values.drawingId}?place=${id}` : null;
  }

  const allowRepeats = useAction(async () => {
    await makeIdsUniquePerDrawing(store, projectId);
    setOnAnotherDrawing(false);
    form.clearErrors('code');
  });

  return (
    <FormScreen
      title={title}
      form={form}
      onSave={saveWeld}
      onSaved={(placing) => (placing ? router.replace(placing) : goBack())}
    >
      <FormText name="code" label="Weld ID" isCode />
      {isOnAnotherDrawing && (
        <Notice message="That weld is on another drawing. If this job’s numbers restart on each drawing, the project can allow it.">
          <Button label="Make IDs unique per drawing" onPress={allowRepeats} />
        </Notice>
      )}
      <FactFields projectId={projectId} />
      <WeldStagesFold projectId={projectId} label="Required of this weld" />
      <DrawingPicker projectId={projectId} />
    </FormScreen>
  );
}
