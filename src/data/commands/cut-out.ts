import { eq } from 'drizzle-orm';

import { Refusal } from '@/domain/failures';
import { cutOutInput, type CutOutInput } from '@/domain/inputs/cut-out-input';
import { validate } from '@/domain/inputs/fields';
import type { Id } from '@/domain/records';
import { carriedFacts } from '@/domain/weld-facts';
import { DuplicateWeldId, weldIdKey } from '@/domain/weld-ids';

import { existing } from '../existing';
import { getWeld } from '../queries/welds';
import { welds } from '../schema';
import type { Store } from '../store';
import { insertWelds } from './new-welds';
import { recomputeStatuses } from '../statuses/recompute-statuses';

/** The weld stays, with its history. Those that replace it start at its place, linked to it. */
export async function cutOutWeld(store: Store, id: Id, input: CutOutInput): Promise<Id[]> {
  const { cutOutOn, replacements } = validate(cutOutInput, input);
  return store.write(async (db) => {
    const weld = existing(await getWeld(db, id), 'weld');
    if (weld.cutOutOn) throw new Refusal(`Weld ${weld.code} is already cut out.`);
    const { projectId, drawingId, pinX, pinY, location, loggedDrawing, requiredStages } = weld;
    const inherited = {
      ...carriedFacts(weld),
      drawingId,
      pinX,
      pinY,
      location,
      loggedDrawing,
      requiredStages,
      replacesId: id,
    };
    const added = await insertWelds(
      store,
      db,
      projectId,
      replacements.map(({ code }) => ({ ...inherited, code })),
    ).catch((error: unknown) => {
      if (!(error instanceof DuplicateWeldId)) throw error;
      const index = replacements.findLastIndex(
        ({ code }) => weldIdKey(code) === weldIdKey(error.code),
      );
      throw new Refusal(error.message, `replacements.${index}.code`);
    });
    await db.update(welds).set({ cutOutOn }).where(eq(welds.id, id));
    await recomputeStatuses(store, db, [id]);
    return added;
  });
}

/** For a cut-out recorded by mistake. Its replacements stay, as welds of their own. */
export function withdrawCutOut(store: Store, id: Id): Promise<void> {
  return store.write(async (db) => {
    await db.update(welds).set({ cutOutOn: null }).where(eq(welds.id, id));
    await db.update(welds).set({ replacesId: null }).where(eq(welds.replacesId, id));
    await recomputeStatuses(store, db, [id]);
  });
}
