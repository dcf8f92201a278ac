import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';

import { listDispositions } from '@/data/queries/labels';
import type { EntryInput } from '@/domain/inputs/entry-input';
import type { Entry } from '@/domain/records';
import { Choices } from '@/ui/choices';
import { StatusDot } from '@/ui/status-badge';

import { useStatuses } from '../statuses/use-statuses';
import { useReadOnce } from '../store/use-read';

/** An entry being corrected offers its own disposition in the words it was saved with. */
export function DispositionField({ entry }: { entry?: Entry }): ReactElement | null {
  const { field } = useController<EntryInput, 'dispositionId'>({ name: 'dispositionId' });
  const dispositions = useReadOnce(listDispositions);
  const statuses = useStatuses();
  if (!dispositions || !statuses) return null;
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
