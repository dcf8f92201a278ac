import { eq } from 'drizzle-orm';

import { validate } from '@/domain/forms/fields';
import { inheritedFacts } from '@/domain/projects/inherited-facts';
import type { Id, Weld } from '@/domain/records';
import { cutOutInput, type CutOutInput } from '@/domain/welds/cut-out-input';
import { DuplicateWeldId, weldIdKey } from '@/domain/welds/weld-ids';
import { Refusal } from '@/lib/failures';

import { insertWelds } from './new-welds';
import { getProject } from '../../queries/projects/projects';
import { getWeld, listLineage, requireWelds } from '../../queries/welds/welds';
import { welds } from '../../schema';
import { isOneOf } from '../../sql/conditions';
import { existing } from '../../sql/existing';
import type { Db, Store } from '../../store';
import { recomputeStatuses } from '../statuses/recompute-statuses';

/** They start at the cut-out weld's place. */
async function addReplacements(store: Store, db: Db, weld: Weld, codes: string[]): Promise<Id[]> {
  const { projectId, drawingId, pinX, pinY, location, loggedDrawing, requiredStages } = weld;
  const place = { drawingId, pinX, pinY, location, loggedDrawing };
  const project = existing(await getProject(db, projectId), 'project');
  const inherited = {
    ...inheritedFacts(weld, project),
    ...place,
    requiredStages,
    replacesId: weld.id,
  };
  const added = codes.map((code) => ({ ...inherited, code }));
  try {
    return await insertWelds(store, db, projectId, added);
  } catch (error) {
    if (!(error instanceof DuplicateWeldId)) throw error;
    const index = codes.findLastIndex((code) => weldIdKey(code) === weldIdKey(error.code));
    throw new Refusal(error.message, `replacements.${index}.code`);
  }
}

/** Makes those welds, and no others, its replacements. */
async function linkReplacements(db: Db, weld: Weld, ids: readonly Id[]): Promise<void> {
  const earlier = await listLineage(db, weld.id);
  for (const { id, code, projectId, replacesId } of await requireWelds(db, ids)) {
    const refusal = (why: string): Refusal => new Refusal(`Weld ${code} ${why}.`, 'linkedIds');
    if (projectId !== weld.projectId) throw refusal('is in another project');
    if (earlier.has(id)) throw refusal('was cut out first, so it cannot replace this weld');
    if (replacesId && replacesId !== weld.id)
      throw refusal('already replaces another weld. Unlink it from that cut-out first');
  }
  await db.update(welds).set({ replacesId: null }).where(eq(welds.replacesId, weld.id));
  await db.update(welds).set({ replacesId: weld.id }).where(isOneOf(welds.id, ids));
}

function saveCutOut(store: Store, id: Id, input: CutOutInput, isNew: boolean): Promise<Id[]> {
  const { cutOutOn, replacements, linkedIds } = validate(cutOutInput, input);
  const codes = replacements.map(({ code }) => code);
  return store.write(async (db) => {
    const weld = existing(await getWeld(db, id), 'weld');
    if (isNew !== (weld.cutOutOn === null))
      throw new Refusal(`Weld ${weld.code} is ${isNew ? 'already' : 'not'} cut out.`);
    if (linkedIds) await linkReplacements(db, weld, linkedIds);
    const added = await addReplacements(store, db, weld, codes);
    await db.update(welds).set({ cutOutOn }).where(eq(welds.id, id));
    await recomputeStatuses(store, db, [id]);
    return added;
  });
}

/** The weld stays, with its history. Returns the new welds that replace it. */
export const cutOutWeld = async (store: Store, id: Id, input: CutOutInput): Promise<Id[]> =>
  saveCutOut(store, id, input, true);

/** For a wrong date, or replacements that were made or logged later. */
export const correctCutOut = async (store: Store, id: Id, input: CutOutInput): Promise<Id[]> =>
  saveCutOut(store, id, input, false);

/** For a cut-out recorded by mistake. Its replacements stay, as welds of their own. */
export function withdrawCutOut(store: Store, id: Id): Promise<void> {
  return store.write(async (db) => {
    await db.update(welds).set({ cutOutOn: null }).where(eq(welds.id, id));
    await db.update(welds).set({ replacesId: null }).where(eq(welds.replacesId, id));
    await recomputeStatuses(store, db, [id]);
  });
}
