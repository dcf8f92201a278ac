import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { createWeld, updateWeld } from '@/data/commands/welds';
import { getLastCreatedWeld, getWeld, suggestWeldId } from '@/data/queries/welds';
import { weldInput, type PinInput, type WeldInput } from '@/domain/inputs/weld-input';
import type { Id } from '@/domain/records';
import { goBack } from '@/ui/header';

import { FormScreen } from '../forms/form-screen';
import { asFormText, useCheckedForm } from '../forms/use-checked-form';
import { AbsentScreen } from '../shell/absent-screen';
import { useStore } from '../store/store-context';
import { useRead } from '../store/use-read';
import { WeldFields } from './weld-fields';

/** Not the welder: who made a weld is never assumed. */
const CARRIED_OVER = ['jointType', 'process', 'specRef', 'size'] as const;

export function NewWeldScreen(): ReactElement {
  const {
    projectId,
    drawingId = '',
    x,
    y,
  } = useLocalSearchParams<{ projectId: Id; drawingId?: Id; x?: string; y?: string }>();
  const store = useStore();
  const code = useRead(suggestWeldId, projectId);
  const last = useRead(getLastCreatedWeld, projectId);
  if (code === undefined || last === undefined) return <AbsentScreen noun="weld" />;
  return (
    <WeldForm
      title="New weld"
      projectId={projectId}
      initial={{ ...asFormText(last, CARRIED_OVER), code, drawingId, welderId: '' }}
      pin={x && y ? { x: Number(x), y: Number(y) } : null}
      save={(values, pin) => createWeld(store, projectId, values, pin)}
    />
  );
}

export function EditWeldScreen(): ReactElement {
  const { weldId } = useLocalSearchParams<{ weldId: Id }>();
  const store = useStore();
  const weld = useRead(getWeld, weldId);
  if (!weld) return <AbsentScreen noun="weld" record={weld} />;
  return (
    <WeldForm
      title="Edit weld"
      projectId={weld.projectId}
      initial={asFormText(weld, [...CARRIED_OVER, 'code', 'drawingId', 'welderId'])}
      pin={null}
      save={(values) => updateWeld(store, weldId, values).then(() => weldId)}
    />
  );
}

interface Props {
  title: string;
  projectId: Id;
  initial: WeldInput;
  /** Where the user pressed, on the drawing that the form opens with. */
  pin: PinInput | null;
  save: (values: WeldInput, pin?: PinInput) => Promise<Id>;
}

function WeldForm({ title, projectId, initial, pin, save }: Props): ReactElement {
  const form = useCheckedForm(weldInput, initial);
  return (
    <FormScreen
      title={title}
      form={form}
      onSave={async (values) => {
        const isMoved = values.drawingId !== form.formState.defaultValues?.drawingId;
        const id = await save(values, pin && !isMoved ? pin : undefined);
        return { id, drawingToPlaceOn: isMoved && values.drawingId };
      }}
      onSaved={({ id, drawingToPlaceOn }) =>
        drawingToPlaceOn ? router.replace(`/drawings/${drawingToPlaceOn}?place=${id}`) : goBack()
      }
    >
      <WeldFields projectId={projectId} />
    </FormScreen>
  );
}
