import type { ReactElement } from 'react';
import { useController, useFormState } from 'react-hook-form';

import type { EntryInput } from '@/domain/entries/entry-input';
import type { Id } from '@/domain/records';
import { countOf } from '@/domain/records/wording';
import { openItemName } from '@/domain/statuses/status-words';
import { Notice } from '@/ui/notice';
import { Toggle } from '@/ui/toggle';

import { useBulkPlan } from './use-bulk-plan';

/** Names every open item that the entry would close. Their welds are left out unless it is ticked. */
export function BulkClosingField({
  projectId,
  weldIds,
}: {
  projectId: Id;
  weldIds: readonly Id[];
}): ReactElement | null {
  const { onChange } = useController<EntryInput, 'closesIds'>({ name: 'closesIds' }).field;
  const plan = useBulkPlan(projectId, weldIds);
  const { isSubmitted } = useFormState();
  // Until a disposition is chosen, this may yet be a note.
  if (!plan || plan.closing.length === 0 || !(plan.draft.dispositionName || isSubmitted))
    return null;
  const { closing, included } = plan;
  const leftOut = weldIds.length - included.length;
  const lines = closing.map(
    ({ weld, items }) => `${weld.code}: ${items.map(openItemName).join(', ')}`,
  );
  const heading =
    leftOut > 0
      ? `Left out: ${countOf(leftOut, 'weld')} with an open item that this would close.`
      : 'This entry closes:';
  return (
    <Notice kind="warning" message={[heading, ...lines].join('\n')}>
      <Toggle
        role="checkbox"
        label="Close these open items too"
        isOn={leftOut === 0}
        onChange={(isOn) =>
          onChange(isOn ? closing.flatMap(({ items }) => items.map(({ id }) => id)) : [])
        }
      />
    </Notice>
  );
}
