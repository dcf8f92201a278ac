import { useIsFocused } from 'expo-router';
import { useEffect, useRef, useState } from 'react';
import type { UseFormReturn } from 'react-hook-form';

import { useFlushWithDrafts, WRITE_EVERY_MS } from '@/app-kit/drafts/use-draft-writer';
import { useStore } from '@/app-kit/queries/store-context';
import { keepDay, saveDay } from '@/data/commands/days/days';
import type { ProjectDay } from '@/data/commands/days/write-day';
import { dayInput, withWholeTimes, type DayInput } from '@/domain/days/day-input';
import { describeFailure } from '@/lib/failures';
import { useStableCallback } from '@/ui/use-stable-callback';

/** What could not be written, as on a full disk, for when that day's form opens again. */
const unwritten = new Map<string, DayInput>();

const keyOf = ({ projectId, day }: ProjectDay): string => `${projectId} ${day}`;

export const unwrittenDay = (which: ProjectDay): DayInput | undefined =>
  unwritten.get(keyOf(which));

interface DaySaving {
  /** Why the last write failed. */
  failure: string | null;
  /** Resolves once the record holds every change, and the screens have read it. */
  save(): Promise<void>;
}

/** Stores the form's values as they change, and saves them when it is left or covered. */
export function useDaySaving(
  form: UseFormReturn<DayInput>,
  which: ProjectDay,
  onChange: () => void,
): DaySaving {
  const store = useStore();
  const isFocused = useIsFocused();
  const [failure, setFailure] = useState<string | null>(null);
  const state = useRef({
    isSaved: true,
    isKept: true,
    timer: undefined as ReturnType<typeof setTimeout> | undefined,
  });

  function write(isFinal: boolean): Promise<void> {
    const values = withWholeTimes(structuredClone(form.getValues()));
    const command = isFinal && dayInput.safeParse(values).success ? saveDay : keepDay;
    Object.assign(state.current, { isKept: true, isSaved: isFinal });
    return command(store, which, values).then(
      () => {
        unwritten.delete(keyOf(which));
        setFailure(null);
      },
      (error: unknown) => {
        state.current.isSaved = false;
        unwritten.set(keyOf(which), values);
        setFailure(describeFailure(error));
        throw error;
      },
    );
  }

  const keep = useStableCallback(async () => {
    if (!state.current.isKept) await write(false).catch(() => undefined);
  });
  const save = useStableCallback(async () => {
    if (!state.current.isSaved) await write(true);
  });

  const noteChange = useStableCallback(() => {
    Object.assign(state.current, { isKept: false, isSaved: false });
    if (state.current.timer !== undefined) return;
    onChange();
    void keep();
    state.current.timer = setTimeout(() => {
      state.current.timer = undefined;
      void keep();
    }, WRITE_EVERY_MS);
  });
  const retryUnwritten = useStableCallback(() => void (unwrittenDay(which) && noteChange()));

  useEffect(() => {
    retryUnwritten();
    // The form also reports a field that appears, and a needless save would withdraw a draft report.
    let seen = JSON.stringify(form.getValues());
    function callback(): void {
      const now = JSON.stringify(form.getValues());
      if (now !== seen) noteChange();
      seen = now;
    }
    return form.subscribe({ formState: { values: true }, callback });
  }, [form, noteChange, retryUnwritten]);
  useEffect(
    () => (isFocused ? () => void save().catch(() => undefined) : undefined),
    [isFocused, save],
  );
  useFlushWithDrafts(keep);

  return { failure, save };
}
