import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';

import type { EntryInput } from '@/domain/inputs/entry-input';
import type { Entry } from '@/domain/records';
import { Choices } from '@/ui/choices';
import { StatusDot } from '@/ui/status-dot';

import { useLabels } from '../store/labels';

/** An entry being corrected offers its own disposition in the words it was saved with. */
export function DispositionField({ entry }: { entry?: Entry }): ReactElement {
  const { field } = useController<EntryInput, 'dispositionId'>({ name: 'dispositionId' });
  const { dispositions, statuses } = useLabels();
  const offered = dispositions.flatMap((disposition) => {
    if (entry && disposition.id === entry.dispositionId) {
      return {
        ...disposition,
        name: entry.dispositionName ?? disposition.name,
        statusId: entry.statusId,
      };
    }
    return disposition.isHidden ? [] : disposition;
  });
  return (
    <Choices
      label="Disposition"
      isCompact
      choices={offered.map(({ id, name, statusId }) => ({
        value: id,
        label: name,
        badge: statusId ? <StatusDot status={statuses.of(statusId)} size={22} /> : null,
      }))}
      value={field.value}
      onChange={field.onChange}
      onClear={field.value === '' ? undefined : () => field.onChange('')}
    />
  );
}
