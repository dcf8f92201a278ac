import { useRoute } from 'expo-router/react-navigation';
import { useEffect, useLayoutEffect, useRef, useState } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';

import { pathsIn, placeKey } from '@/domain/form-draft';
import { toast } from '@/ui/toast';
import { useSteadyCallback } from '@/ui/use-steady-callback';

import { useStore } from '../store/store-context';
import { useStagedFiles } from '../store/use-staged-files';
import { draftAt, dropDraft, endingDraft, keepDraft, placeOf } from './draft-book';

/** With the write itself, this stays under the half second of typing that a crash may cost. */
const WRITE_EVERY_MS = 250;

const isSame = (a: unknown, b: unknown): boolean => JSON.stringify(a) === JSON.stringify(b);

const openForms = new Set<() => Promise<void>>();

/** Android may end the app while a camera or picker is in front, so it must reopen on this form. */
export async function keepDraftsNow(): Promise<void> {
  await Promise.all([...openForms].map((keep) => keep()));
}

function useDraftKey(): string {
  const route = useRoute();
  return useState(() => placeKey(placeOf(route)))[0];
}

/** What this screen's form was handed before the app was cut short. */
export function useHandedBefore<Handed>(): Handed | undefined {
  const key = useDraftKey();
  return useState(() => draftAt(key)?.handed as Handed | undefined)[0];
}

export interface DraftKeeping {
  /** False for the moment before a draft's values are back in the form. */
  isReady: boolean;
  /** Runs the save so that the record arrives and the draft goes in one transaction. */
  saving: <Result>(save: () => Promise<Result>) => Promise<Result>;
}

/** Keeps a form's values as the user types, and puts them back when the form opens again. */
export function useDraft<Values extends FieldValues>(
  form: UseFormReturn<Values>,
  handed: unknown,
): DraftKeeping {
  const store = useStore();
  const hold = useStagedFiles();
  const key = useDraftKey();
  const [found, setFound] = useState(() => {
    const draft = draftAt(key);
    // One left for other welds or another file is not this form's.
    return isSame(draft?.handed, handed) ? draft : undefined;
  });
  const state = useRef({
    isPaused: false,
    timer: undefined as ReturnType<typeof setTimeout> | undefined,
  });

  const keep = useSteadyCallback(async () => {
    if (state.current.isPaused) return;
    const contents = { values: structuredClone(form.getValues()), handed };
    hold(...pathsIn(contents));
    await keepDraft(store, key, contents);
  });

  const keepSoon = useSteadyCallback(() => {
    state.current.timer ??= setTimeout(() => {
      state.current.timer = undefined;
      if (isSame(form.getValues(), form.formState.defaultValues)) dropDraft(store, key);
      else void keep();
    }, WRITE_EVERY_MS);
  });

  useEffect(() => {
    const current = state.current;
    const unsubscribe = form.subscribe({ formState: { values: true }, callback: keepSoon });
    openForms.add(keep);
    return () => {
      unsubscribe();
      openForms.delete(keep);
      clearTimeout(current.timer);
      current.timer = undefined;
    };
  }, [form, keep, keepSoon]);

  const handedText = JSON.stringify(handed);
  useEffect(keepSoon, [handedText, keepSoon]);

  const restore = useSteadyCallback(() => {
    if (!found) return;
    // Over the form's own values, in case an update has given it more fields since.
    form.reset({ ...form.getValues(), ...found.values }, { keepDefaultValues: true });
    setFound(undefined);
    toast('Your unsaved form is back.');
  });
  useLayoutEffect(restore, [restore]);

  return {
    isReady: !found,
    async saving(save) {
      state.current.isPaused = true;
      try {
        return await endingDraft(store, key, save);
      } catch (error) {
        state.current.isPaused = false;
        keepSoon();
        throw error;
      }
    },
  };
}
