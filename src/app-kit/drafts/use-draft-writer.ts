import { useRoute } from 'expo-router/react-navigation';
import { useEffect, useRef, useState } from 'react';

import type { Store } from '@/data/store';
import { pathsIn, placeKey, type FormDraft } from '@/domain/forms/form-draft';
import { useStableCallback } from '@/ui/use-stable-callback';

import { useStore } from '../queries/store-context';
import { useStagedFiles } from '../files/use-staged-files';
import { dropDraft, endingDraft, keepDraft, placeOf } from './draft-store';

/** With the write itself, this stays under the half second of typing that a crash may cost. */
const WRITE_EVERY_MS = 250;

const openForms = new Set<() => Promise<void>>();

/** Android may end the app while a camera or picker is in front, so it must reopen on this form. */
export async function keepDraftsNow(): Promise<void> {
  await Promise.all([...openForms].map((keep) => keep()));
}

export function useDraftKey(): string {
  const route = useRoute();
  return useState(() => placeKey(placeOf(route)))[0];
}

/** Gives the save a store through which the record arrives and the draft goes in one transaction. */
export type Saving = <Result>(save: (store: Store) => Promise<Result>) => Promise<Result>;

/** Soon after each `keepSoon`, stores the screen's draft, or drops it if nothing is changed. */
export function useDraftWriter(
  contentsNow: () => Omit<FormDraft, 'stack'>,
  isChanged: () => boolean,
): { keepSoon: () => void; saving: Saving } {
  const store = useStore();
  const hold = useStagedFiles();
  const key = useDraftKey();
  const state = useRef({
    isPaused: false,
    timer: undefined as ReturnType<typeof setTimeout> | undefined,
  });

  const keep = useStableCallback(async () => {
    if (state.current.isPaused) return;
    const contents = contentsNow();
    hold(...pathsIn(contents));
    await keepDraft(store, key, contents);
  });

  const keepOrDrop = useStableCallback(() => {
    state.current.timer = undefined;
    if (isChanged()) void keep();
    else dropDraft(store, key);
  });

  const keepSoon = useStableCallback(() => {
    state.current.timer ??= setTimeout(keepOrDrop, WRITE_EVERY_MS);
  });

  useEffect(() => {
    const current = state.current;
    openForms.add(keep);
    return () => {
      openForms.delete(keep);
      clearTimeout(current.timer);
      current.timer = undefined;
    };
  }, [keep]);

  return {
    keepSoon,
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
