import { SaveCancelled } from '@/domain/failures';
import type { EntryInput } from '@/domain/inputs/entry-input';
import { ask } from '@/ui/ask';

/** An inspection with no disposition takes the place of a result. Mostly a note was meant. */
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
