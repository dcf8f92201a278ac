import { validate } from '@/domain/forms/fields';
import type { Id, Welder } from '@/domain/records';
import { weldEditInput, type WeldEditInput } from '@/domain/welds/weld-edit-input';
import { correctedWelders } from '@/domain/welds/welder-correction';

import { listWeldsWithHistory } from './welds-with-history';
import type { Db } from '../../store';

export interface WelderCorrection {
  entryId: Id;
  copied: Welder[];
  corrected: Welder[];
}

/** The entries that would change, if this edit of their welds corrects a mistake. */
export async function listWelderCorrections(
  db: Db,
  weldIds: readonly Id[],
  input: WeldEditInput,
): Promise<WelderCorrection[]> {
  const { welders } = validate(weldEditInput, input);
  if (!welders) return [];
  const welds = await listWeldsWithHistory(db, weldIds);
  return welds.flatMap((weld) =>
    weld.entries.flatMap((entry) => {
      const corrected = correctedWelders(entry, weld.welders, welders);
      return corrected ? { entryId: entry.id, copied: entry.welders, corrected } : [];
    }),
  );
}
