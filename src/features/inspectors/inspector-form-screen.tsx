import { useLocalSearchParams } from 'expo-router';
import { useRef, type ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';

import { useAction } from '@/app-kit/actions/use-action';
import { FormDate, FormText } from '@/app-kit/forms/form-fields';
import { FormScreen } from '@/app-kit/forms/form-screen';
import { asFormText, useCheckedForm } from '@/app-kit/forms/use-checked-form';
import { AbsentScreen } from '@/app-kit/navigation/absent-screen';
import { useStore } from '@/app-kit/queries/store-context';
import { useRead } from '@/app-kit/queries/use-read';
import { useToday } from '@/app-kit/queries/use-today';
import {
  createInspector,
  disownInspector,
  removeInspector,
  restoreInspector,
  updateInspector,
} from '@/data/commands/projects/inspectors';
import {
  getInspector,
  inspectsOnSecondDevice,
  isInspectorInUse,
} from '@/data/queries/projects/inspectors';
import { expiryWarning } from '@/domain/inspectors/certificate';
import { inspectorInput } from '@/domain/inspectors/inspector-input';
import type { Id, Inspector } from '@/domain/records';
import { confirm } from '@/ui/ask';
import { Button } from '@/ui/button';
import { Notice } from '@/ui/notice';

import { ArrivedProfile } from './arrived-profile';
import { PictureField } from '../pictures/picture-field';
import { SignatureField } from '../signatures/signature-field';

const REMOVAL = {
  used: {
    verb: 'Archive',
    effect: 'Its projects and entries keep this name. It is no longer offered for new projects.',
  },
  unused: {
    verb: 'Delete',
    effect: 'The profile, its signature and any seal are removed. This cannot be undone.',
  },
};

export function NewInspectorScreen(): ReactElement {
  return <InspectorForm />;
}

export function EditInspectorScreen(): ReactElement {
  const { inspectorId } = useLocalSearchParams<{ inspectorId: Id }>();
  const inspector = useRead(getInspector, inspectorId);
  const isInUse = useRead(isInspectorInUse, inspectorId);
  if (!inspector || isInUse === undefined)
    return <AbsentScreen noun="inspector" record={inspector} />;
  if (inspector.isFromFile) return <ArrivedProfile inspector={inspector} isInUse={isInUse} />;
  return <InspectorForm inspector={inspector} isInUse={isInUse} />;
}

function InspectorForm({
  inspector,
  isInUse,
}: {
  inspector?: Inspector;
  isInUse?: boolean;
}): ReactElement {
  const store = useStore();
  const today = useToday();
  const form = useCheckedForm(inspectorInput, {
    ...asFormText(inspector, ['name', 'certNumber', 'certExpiry', 'company']),
    signaturePath: inspector?.signaturePath ?? null,
    sealPath: inspector?.sealPath ?? null,
  });
  const certExpiry = useWatch({ control: form.control, name: 'certExpiry' });
  const signature = useController({ control: form.control, name: 'signaturePath' }).field;
  const seal = useController({ control: form.control, name: 'sealPath' }).field;
  const sealWork = useRef(Promise.resolve());
  const restore = useAction((id: Id) => restoreInspector(store, id));
  const mayDisown = useRead(inspectsOnSecondDevice, inspector?.id ?? '');
  const disown = useAction((id: Id) => disownInspector(store, id));
  const { verb, effect } = isInUse ? REMOVAL.used : REMOVAL.unused;

  async function remove({ id, name }: Inspector): Promise<boolean> {
    const isSure = await confirm(`${verb} ${name}?`, effect, verb);
    if (isSure) await removeInspector(store, id);
    return isSure;
  }

  const isRemovable = inspector && !inspector.isSample && !(inspector.isArchived && isInUse);
  return (
    <FormScreen
      title={inspector ? 'Inspector profile' : 'New inspector'}
      form={form}
      beforeSave={() => sealWork.current}
      onSave={async (values, store) =>
        inspector ? updateInspector(store, inspector.id, values) : createInspector(store, values)
      }
      removal={
        isRemovable ? { label: `${verb} profile`, remove: () => remove(inspector) } : undefined
      }
    >
      {inspector?.isArchived && (
        <Notice message="This profile is archived, and is not offered for new projects.">
          <Button label="Use profile again" onPress={() => restore(inspector.id)} />
        </Notice>
      )}
      <FormText name="name" label="Inspector name" autoFocus={!inspector} autoCapitalize="words" />
      <FormText name="certNumber" label="Certification number" isCode />
      <FormDate name="certExpiry" label="Certification expiry" />
      <Notice kind="warning" message={expiryWarning({ certExpiry }, today)} />
      <FormText name="company" label="Company" autoCapitalize="words" />
      <SignatureField label="Signature" path={signature.value} onChange={signature.onChange} />
      <PictureField
        kind="seal"
        path={seal.value ?? null}
        onChange={seal.onChange}
        onWork={(work) => (sealWork.current = work)}
      />
      {inspector && mayDisown && (
        <Button label="This is not me" onPress={() => disown(inspector.id)} />
      )}
    </FormScreen>
  );
}
