import { Redirect, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { FormText } from '@/app-kit/forms/form-fields';
import { FormScreen } from '@/app-kit/forms/form-screen';
import { useCheckedForm } from '@/app-kit/forms/use-checked-form';
import { AbsentScreen } from '@/app-kit/navigation/absent-screen';
import { useStore } from '@/app-kit/queries/store-context';
import { useRead } from '@/app-kit/queries/use-read';
import { checkIdentities } from '@/data/commands/welds/new-welds';
import { getProject } from '@/data/queries/projects/projects';
import { getWeldToCarryFrom } from '@/data/queries/welds/welds';
import type { Id } from '@/domain/records';
import type { OwnFields } from '@/domain/records/own-fields';
import { factsOf, factText, NO_FACTS, PERSONAL_FACTS, pickFacts } from '@/domain/welds/weld-facts';
import { factsAsInput } from '@/domain/welds/weld-facts-input';
import { weldInput, type WeldInput } from '@/domain/welds/weld-input';
import { goBack } from '@/ui/header';
import { Toggle } from '@/ui/toggle';

import { nextWeldScreen } from './next-weld-result';
import type { NextWeld } from './pin-run';
import { FactFields } from '../../welds/fact-fields';

export function NextWeldScreen(): ReactElement {
  const { drawingId } = useLocalSearchParams<{ drawingId: Id }>();
  const request = nextWeldScreen.useInput();
  const project = useRead(getProject, request?.input.projectId ?? '');
  if (!request) return <Redirect href={`/drawings/${drawingId}`} />;
  if (!project) return <AbsentScreen noun="project" record={project} />;
  return (
    <NextWeldForm
      {...request.input}
      ownFields={project.ownFields}
      drawingId={drawingId}
      onDone={request.finish}
    />
  );
}

interface Props {
  projectId: Id;
  drawingId: Id;
  next: NextWeld;
  ownFields: OwnFields;
  onDone: (next: NextWeld) => void;
}

function NextWeldForm({ projectId, drawingId, next, ownFields, onDone }: Props): ReactElement {
  const store = useStore();
  const last = useRead(getWeldToCarryFrom, projectId);
  const initial = { ...factsAsInput(next.facts, ownFields), code: next.code, drawingId };
  const form = useCheckedForm(weldInput, initial);
  const [withPersonal, setWithPersonal] = useState(next.withPersonal);
  const [refills, setRefills] = useState(0);

  /**
   * Switching on copies the last weld's welders, heats and date; off clears them. Typed values
   * stay.
   */
  function switchPersonal(isOn: boolean): void {
    setWithPersonal(isOn);
    const now = weldInput.safeParse(form.getValues()).data;
    if (!last || !now) return;
    const keys = PERSONAL_FACTS.filter(
      (key) => factText(now, key) === (isOn ? '' : factText(last, key)),
    );
    const facts = { ...now, ...pickFacts(isOn ? last : NO_FACTS, keys) };
    form.reset({ ...form.getValues(), ...factsAsInput(facts) }, { keepDefaultValues: true });
    setRefills(refills + 1);
  }

  async function check(values: WeldInput): Promise<NextWeld> {
    const weld = weldInput.parse(values);
    const { code } = weld;
    await store.read((db) => checkIdentities(db, projectId, [{ id: '', code, drawingId }]));
    const isCodeChosen = next.isCodeChosen || code !== next.code;
    return { code, isCodeChosen, facts: factsOf(weld), withPersonal };
  }

  return (
    <FormScreen
      title="Next weld"
      subtitle="Quick pin goes on from here"
      form={form}
      hasPendingWork={withPersonal !== next.withPersonal}
      onSave={check}
      onSaved={(changed) => {
        onDone(changed);
        goBack();
      }}
    >
      <FormText name="code" label="Weld ID" isCode />
      <Toggle
        role="switch"
        label="Carry over welders, heat numbers and date"
        detail={withPersonal ? 'Every new pin gets them.' : 'They go on the next pin only.'}
        isOn={withPersonal}
        onChange={switchPersonal}
      />
      {/* The key remounts the fields, so that their fold opens on the values just filled in. */}
      <FactFields key={refills} projectId={projectId} />
    </FormScreen>
  );
}
