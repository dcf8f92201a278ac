import { useFocusEffect } from 'expo-router';
import { useState } from 'react';

import { useReadOnce } from '@/app-kit/queries/use-read';
import type { ProjectDay } from '@/data/commands/days/write-day';
import { getDayForm, type StoredDayForm } from '@/data/queries/days/days';
import type { Db } from '@/data/store';
import { useStableCallback } from '@/ui/use-stable-callback';

let lastOpening = 0;

const nextOpening = (): number => ++lastOpening;
const isLast = (opening: number): boolean => opening === lastOpening;

/** The opening is part of the query's key, so that no two forms share a result. */
const readDay = (db: Db, which: ProjectDay, _opening: number): Promise<StoredDayForm> =>
  getDayForm(db, which.projectId, which.day);

/**
 * What a day's form opens with. It is read again, under a new `opening`, if another day's form has
 * been open in front of this one, whose work this one would otherwise write over.
 */
export function useStoredDay({ projectId, day }: ProjectDay): {
  stored: StoredDayForm | undefined;
  opening: number;
} {
  const [opening, setOpening] = useState(nextOpening);
  useFocusEffect(
    useStableCallback(() => {
      if (!isLast(opening)) setOpening(nextOpening());
    }),
  );
  return { stored: useReadOnce(readDay, { projectId, day }, opening), opening };
}
