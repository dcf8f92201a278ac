import { useEffect, useLayoutEffect, useState } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';

import { toast } from '@/ui/toast';
import { useStableCallback } from '@/ui/use-stable-callback';

import { draftAt } from './draft-store';
import { useDraftKey, useDraftWriter, type Saving } from './use-draft-writer';

const IS_BACK = 'Your unsaved form is back.';

const isSame = (a: unknown, b: unknown): boolean => JSON.stringify(a) === JSON.stringify(b);

/** The screen input that was stored with this screen's draft, if there is one. */
export function useDraftInput<Input>(): Input | undefined {
  const key = useDraftKey();
  return useState(() => draftAt(key)?.handed as Input | undefined)[0];
}

interface DraftState {
  /** False for the moment before a draft's values are back in the form. */
  isReady: boolean;
  saving: Saving;
}

/** Keeps a form's values as the user types, and puts them back when the form opens again. */
export function useDraft<Values extends FieldValues>(
  form: UseFormReturn<Values>,
  screenInput: unknown,
): DraftState {
  const key = useDraftKey();
  const [found, setFound] = useState(() => {
    const draft = draftAt(key);
    // Ignores a draft that was left for other welds or another file.
    return isSame(draft?.handed, screenInput) ? draft : undefined;
  });
  const { scheduleWrite, saving } = useDraftWriter(
    () => ({ values: structuredClone(form.getValues()), handed: screenInput }),
    () => !isSame(form.getValues(), form.formState.defaultValues),
  );
  useEffect(
    () => form.subscribe({ formState: { values: true }, callback: scheduleWrite }),
    [form, scheduleWrite],
  );

  const inputText = JSON.stringify(screenInput);
  useEffect(scheduleWrite, [inputText, scheduleWrite]);

  const restore = useStableCallback(() => {
    if (!found) return;
    // Merged over the defaults, in case an app update has added fields since.
    form.reset({ ...form.getValues(), ...found.values }, { keepDefaultValues: true });
    setFound(undefined);
    toast(IS_BACK);
  });
  useLayoutEffect(restore, [restore]);

  return { isReady: !found, saving };
}

/** Keeps a draft of a flow with several steps. Read it back with `useDraftInput`. */
export function useStepsDraft(
  soFar: object,
  { isChanged, isResumed }: Record<'isChanged' | 'isResumed', boolean>,
): Saving {
  const { scheduleWrite, saving } = useDraftWriter(
    () => ({ values: {}, handed: soFar }),
    () => isChanged,
  );
  const text = JSON.stringify(soFar);
  useEffect(scheduleWrite, [text, isChanged, scheduleWrite]);
  useEffect(() => void (isResumed && toast(IS_BACK)), [isResumed]);
  return saving;
}
