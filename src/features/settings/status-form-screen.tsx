import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';

import { FormText } from '@/app-kit/forms/form-fields';
import { FormScreen } from '@/app-kit/forms/form-screen';
import { useCheckedForm } from '@/app-kit/forms/use-checked-form';
import { confirmStatusChanges } from '@/app-kit/labels/confirm-status-changes';
import { useStatuses } from '@/app-kit/labels/use-statuses';
import { AbsentScreen } from '@/app-kit/navigation/absent-screen';
import { useStore } from '@/app-kit/queries/store-context';
import { useRead } from '@/app-kit/queries/use-read';
import {
  createStatusLabel,
  deleteStatusLabel,
  updateStatusLabel,
} from '@/data/commands/labels/status-labels';
import { whyStatusCannotBeDeleted } from '@/data/queries/labels/label-uses';
import { previewStatusLabels } from '@/data/queries/statuses/status-previews';
import type { Store } from '@/data/store';
import { statusLabelInput, type StatusLabelInput } from '@/domain/labels/label-input';
import { unusedLook } from '@/domain/labels/labels';
import type { StatusLabel } from '@/domain/records';
import { PENDING } from '@/domain/statuses/fixed-statuses';
import { SaveCancelled } from '@/lib/failures';
import { Notice } from '@/ui/notice';
import { Toggle } from '@/ui/toggle';

import { confirmDeleteLabel, HiddenSwitch } from './label-form-parts';
import { LookFields } from './look-fields';

export function StatusFormScreen(): ReactElement {
  const { statusId } = useLocalSearchParams<{ statusId: string }>();
  const { all } = useStatuses();
  const whyItStays = useRead(whyStatusCannotBeDeleted, statusId);
  if (whyItStays === undefined) return <AbsentScreen noun="status" />;
  const status = all.find(({ id }) => id === statusId);
  if (!status && statusId !== 'new') return <AbsentScreen noun="status" record={null} />;
  const others = all.filter((other) => other !== status);
  return <StatusForm status={status} others={others} whyItStays={whyItStays} />;
}

interface Props {
  status?: StatusLabel;
  others: StatusLabel[];
  whyItStays: string | null;
}

function StatusForm({ status, others, whyItStays }: Props): ReactElement {
  const store = useStore();
  const isPending = status?.id === PENDING;
  const form = useCheckedForm(
    statusLabelInput,
    status ?? { name: '', isHidden: false, isOpenItem: true, ...unusedLook(others) },
  );
  const { all } = useStatuses();
  const openItem = useController({ control: form.control, name: 'isOpenItem' }).field;

  async function save(values: StatusLabelInput, formStore: Store): Promise<unknown> {
    if (!status) return createStatusLabel(formStore, values);
    const { isOpenItem } = statusLabelInput.parse(values);
    if (isOpenItem !== status.isOpenItem) {
      const labels = all.map((label) =>
        label.id === status.id ? { ...label, isOpenItem } : label,
      );
      const previews = await store.read((db) => previewStatusLabels(db, status.id, labels));
      if (!(await confirmStatusChanges(previews, { namesProjects: true })))
        throw new SaveCancelled();
    }
    return updateStatusLabel(formStore, status.id, values);
  }

  return (
    <FormScreen
      title={status ? 'Edit status' : 'New status'}
      form={form}
      onSave={save}
      removal={
        status && !whyItStays
          ? {
              label: 'Delete status',
              remove: () =>
                confirmDeleteLabel(status.name, () => deleteStatusLabel(store, status.id)),
            }
          : undefined
      }
    >
      <FormText
        name="name"
        label="Status name"
        autoFocus={!status}
        hint={status && 'Pins and lists take a new name. Saved entries keep the old one.'}
      />
      {!isPending && (
        <Toggle
          role="switch"
          label="Open item"
          detail="A weld keeps this status until you close it, whatever its other stages say."
          isOn={Boolean(openItem.value)}
          onChange={(isOn) => openItem.onChange(isOn)}
        />
      )}
      <LookFields others={others} isMarkFixed={isPending} />
      {status && !isPending && <HiddenSwitch />}
      <Notice message={whyItStays} />
    </FormScreen>
  );
}
