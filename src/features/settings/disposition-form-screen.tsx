import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { FormChoices, FormText } from '@/app-kit/forms/form-fields';
import { FormScreen } from '@/app-kit/forms/form-screen';
import { asFormText, useCheckedForm } from '@/app-kit/forms/use-checked-form';
import { useStatuses } from '@/app-kit/labels/use-statuses';
import { AbsentScreen } from '@/app-kit/navigation/absent-screen';
import { useStore } from '@/app-kit/queries/store-context';
import { useRead } from '@/app-kit/queries/use-read';
import {
  createDisposition,
  deleteDisposition,
  updateDisposition,
} from '@/data/commands/labels/dispositions';
import { whyDispositionCannotBeDeleted } from '@/data/queries/labels/label-uses';
import { getDisposition } from '@/data/queries/labels/labels';
import { dispositionInput } from '@/domain/labels/label-input';
import type { Disposition } from '@/domain/records';
import { PENDING } from '@/domain/statuses/fixed-statuses';
import { Notice } from '@/ui/notice';
import { StatusDot } from '@/ui/status-dot';

import { confirmDeleteLabel, HiddenSwitch } from './label-form-parts';

export function DispositionFormScreen(): ReactElement {
  const { dispositionId } = useLocalSearchParams<{ dispositionId: string }>();
  const disposition = useRead(getDisposition, dispositionId);
  const whyItStays = useRead(whyDispositionCannotBeDeleted, dispositionId);
  if (whyItStays === undefined) return <AbsentScreen noun="disposition" />;
  if (!disposition && dispositionId !== 'new') {
    return <AbsentScreen noun="disposition" record={disposition} />;
  }
  return <DispositionForm disposition={disposition} whyItStays={whyItStays} />;
}

interface Props {
  disposition?: Disposition | null;
  whyItStays: string | null;
}

function DispositionForm({ disposition, whyItStays }: Props): ReactElement {
  const statuses = useStatuses();
  const store = useStore();
  const form = useCheckedForm(dispositionInput, {
    ...asFormText(disposition, ['name', 'statusId']),
    isHidden: disposition?.isHidden ?? false,
  });
  const links = statuses.all
    .filter(({ id, isHidden }) => !isHidden || id === disposition?.statusId)
    .map((status) => ({
      value: status.id,
      label: status.name,
      badge: <StatusDot status={status} />,
    }));
  const noLink = {
    value: '',
    label: 'No link',
    detail: `The weld is ${statuses.of(PENDING).name} unless you set its status by hand.`,
  };
  return (
    <FormScreen
      title={disposition ? 'Edit disposition' : 'New disposition'}
      form={form}
      onSave={async (values, store) =>
        disposition
          ? updateDisposition(store, disposition.id, values)
          : createDisposition(store, values)
      }
      removal={
        disposition && !whyItStays
          ? {
              label: 'Delete disposition',
              remove: () =>
                confirmDeleteLabel(disposition.name, () =>
                  deleteDisposition(store, disposition.id),
                ),
            }
          : undefined
      }
    >
      <FormText
        name="name"
        label="Disposition name"
        autoFocus={!disposition}
        hint={
          disposition ? 'Changes apply to new entries. Saved ones stay as they are.' : undefined
        }
      />
      <FormChoices name="statusId" label="Sets the weld’s status to" choices={[...links, noLink]} />
      {disposition && <HiddenSwitch />}
      <Notice message={whyItStays} />
    </FormScreen>
  );
}
