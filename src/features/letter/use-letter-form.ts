import { useRef } from 'react';
import { useFormState, type UseFormReturn } from 'react-hook-form';

import { useAction } from '@/app-kit/actions/use-action';
import { useDraft } from '@/app-kit/drafts/use-draft';
import { asFormText, useCheckedForm } from '@/app-kit/forms/use-checked-form';
import { useLeaveGuard } from '@/app-kit/forms/use-leave-guard';
import { useStore } from '@/app-kit/queries/store-context';
import { saveLetter } from '@/data/commands/reports/letter';
import {
  LETTER_KEYS,
  letterInput,
  type LetterInput,
  type LetterWords,
} from '@/domain/letter/letter';
import type { Id } from '@/domain/records';
import { describeFailure } from '@/lib/failures';
import { confirm } from '@/ui/ask';
import { goBack } from '@/ui/header';

interface LetterForm {
  form: UseFormReturn<LetterInput>;
  isReady: boolean;
  save(): Promise<void>;
}

/**
 * A draft keeps each key as it is typed, and leaving or Generate saves the record. Saving at each key
 * would leave an issued letter with an amendment for every one.
 */
export function useLetterForm(projectId: Id, words: LetterWords | null): LetterForm {
  const store = useStore();
  const form = useCheckedForm(letterInput, asFormText(words, LETTER_KEYS));
  const { isReady, saving } = useDraft(form, undefined);
  const { isDirty } = useFormState({ control: form.control });
  const isFinishedRef = useRef(false);

  async function save(): Promise<void> {
    const values = { ...form.getValues() };
    await saveLetter(store, projectId, values);
    // The form stays open, and its draft goes once the values equal these new defaults.
    form.reset(values, { keepDirtyValues: true });
  }

  const leave = useAction(async () => {
    isFinishedRef.current = await saving((own) =>
      saveLetter(own, projectId, form.getValues()),
    ).then(
      () => true,
      (error: unknown) => confirm('Your changes are not saved', describeFailure(error), 'Discard'),
    );
    if (isFinishedRef.current) goBack();
  });
  useLeaveGuard(false, isFinishedRef, isDirty ? leave : undefined);

  return { form, isReady, save };
}
