import type { ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';

import { SuggestedText } from '@/app-kit/forms/suggested-text';
import { NOTICE_LABELS } from '@/domain/notices/notice';
import type { NoticeInput } from '@/domain/notices/notice-input';
import { InstantField } from '@/ui/instant-field';

const WAYS = ['In person', 'By phone', 'By email', 'By message'];

/** How and when show once someone is named. */
export function ToldFields({ suggestions }: { suggestions: readonly string[] }): ReactElement {
  const whom = useWatch<NoticeInput, 'toldWhom'>({ name: 'toldWhom' });
  const { field, fieldState } = useController<NoticeInput, 'toldAt'>({ name: 'toldAt' });
  return (
    <>
      <SuggestedText name="toldWhom" label={NOTICE_LABELS.toldWhom} suggestions={suggestions} />
      {whom.trim() !== '' && (
        <>
          <SuggestedText name="toldHow" label="How" suggestions={WAYS} />
          <InstantField
            label="When"
            initial={field.value}
            onChange={field.onChange}
            error={fieldState.error?.message}
          />
        </>
      )}
    </>
  );
}
