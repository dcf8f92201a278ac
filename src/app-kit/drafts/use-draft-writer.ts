import { useRoute } from 'expo-router/react-navigation';
import { useEffect, useRef, useState } from 'react';

import type { Store } from '@/data/store';
import { pathsIn, draftKeyOf, type FormDraft } from '@/domain/forms/form-draft';
import { useStableCallback } from '@/ui/use-stable-callback';

import { dropDraft, saveAndDeleteDraft, writeDraft, draftRouteOf } from './draft-store';
import { useStagedFiles } from '../files/use-staged-files';
import { useStore } from '../queries/store-context';

/** With the write itself, this stays under the half second of typing that a crash may cost. */
export const WRITE_EVERY_MS = 250;

const openForms = new Set<() => Promise<void>>();

/** Writes the open forms' drafts now, since Android may kill the app behind a camera or picker. */
export async function flushDrafts(): Promise<void> {
  await Promise.all([...openForms].map((write) => write()));
}

/** Has `flushDrafts` call `write` while the form is open. */
export function useFlushWithDrafts(write: () => Promise<void>): void {
  useEffect(() => {
    openForms.add(write);
    return () => void openForms.delete(write);
  }, [write]);
}

export function useDraftKey(): string {
  const route = useRoute();
  return useState(() => draftKeyOf(draftRouteOf(route)))[0];
}

/** Runs `save` with a store whose write also deletes the draft, in the same transaction. */
export type Saving = <Result>(save: (store: Store) => Promise<Result>) => Promise<Result>;

/** Soon after each `scheduleWrite`, writes the screen's draft, or drops it if nothing has changed. */
export function useDraftWriter(
  contentsNow: () => Omit<FormDraft, 'stack'>,
  isChanged: () => boolean,
): { scheduleWrite: () => void; saving: Saving } {
  const store = useStore();
  const hold = useStagedFiles();
  const key = useDraftKey();
  const state = useRef({
    isPaused: false,
    timer: undefined as ReturnType<typeof setTimeout> | undefined,
  });

  const write = useStableCallback(async () => {
    if (state.current.isPaused) return;
    const contents = contentsNow();
    hold(...pathsIn(contents));
    await writeDraft(store, key, contents);
  });

  const writeOrDrop = useStableCallback(() => {
    state.current.timer = undefined;
    if (isChanged()) void write();
    else dropDraft(store, key);
  });

  const scheduleWrite = (): void => {
    if (state.current.timer === undefined)
      state.current.timer = setTimeout(writeOrDrop, WRITE_EVERY_MS);
  };

  useFlushWithDrafts(write);
  useEffect(() => {
    const current = state.current;
    return () => {
      clearTimeout(current.timer);
      current.timer = undefined;
    };
  }, [write]);

  return {
    scheduleWrite,
    async saving(save) {
      state.current.isPaused = true;
      try {
        return await saveAndDeleteDraft(store, key, save);
      } catch (error) {
        state.current.isPaused = false;
        scheduleWrite();
        throw error;
      }
    },
  };
}
