import type { EntryInput } from '@/domain/entries/entry-input';
import type { Entry } from '@/domain/records';
import { openItemName } from '@/domain/statuses/status-words';
import { SaveCancelled } from '@/lib/failures';
import { ask, confirm } from '@/ui/ask';

/**
 * Asks whether an entry with no disposition is a note, since as an inspection it replaces the
 * result.
 */
export async function askIfNote(values: EntryInput, hasResult: boolean): Promise<EntryInput> {
  if (values.dispositionId !== '' || !hasResult) return values;
  const kind = await ask<EntryInput['kind']>({
    title: 'A note, or an inspection?',
    message: `No disposition is chosen. A note changes nothing. An inspection takes the place of any ${values.method} result and its follow-up, and leaves ${values.method} awaited.`,
    answers: [
      { value: 'note', label: 'Save as note', kind: 'main' },
      { value: values.kind, label: 'Save as inspection' },
    ],
  });
  if (!kind) throw new SaveCancelled();
  return { ...values, kind };
}

/**
 * Confirms clearing a disposition. The entry cannot become a note: that would silently bring back
 * the result before it.
 */
export async function confirmNoDisposition(values: EntryInput, entry: Entry): Promise<void> {
  if (values.dispositionId !== '' || !entry.statusId) return;
  const effect = `No disposition is chosen. The entry stays as an inspection, with no ${values.method} result.`;
  if (!(await confirm(`Withdraw the ${openItemName(entry)}?`, effect, 'Withdraw')))
    throw new SaveCancelled();
}
