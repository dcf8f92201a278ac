import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';

import { useIsInFuture } from '@/app-kit/queries/use-today';
import type { EntryInput } from '@/domain/entries/entry-input';
import { formatOffset, instantOf, offsetOf } from '@/lib/dates';
import { InstantField } from '@/ui/instant-field';
import { Notice } from '@/ui/notice';

export function PerformedAtField({ label }: { label: string }): ReactElement {
  const { field, fieldState } = useController<EntryInput, 'performedAt'>({ name: 'performedAt' });
  const { value } = field;
  const isAhead = useIsInFuture(value);
  const isElsewhere = value !== '' && offsetOf(value) !== offsetOf(instantOf(new Date(value)));
  return (
    <>
      <InstantField
        label={label}
        hint={isElsewhere ? `In ${formatOffset(value)}, where it was recorded.` : undefined}
        initial={value}
        onChange={field.onChange}
        error={fieldState.error?.message}
      />
      {isAhead && (
        <Notice
          kind="warning"
          message="That time is still to come. Until then, this stays the latest line of the history."
        />
      )}
    </>
  );
}
