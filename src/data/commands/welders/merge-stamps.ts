import type { Id } from '@/domain/records';
import { withStamp } from '@/domain/welders/register';
import { respellingOf, type StampMerge } from '@/domain/welders/respelling';
import { dayOf } from '@/lib/dates';
import { Refusal } from '@/lib/failures';

import { mergeProfiles } from './merge-profiles';
import { respellRecords } from './respell-records';
import { getWelderRegister } from '../../queries/welders/welder-register';
import { existing } from '../../sql/existing';
import type { Store, Undo } from '../../store';
import { touchProject } from '../touch-project';

/** Makes two stamps of the register one welder, who keeps the spelling `into`. */
export function mergeStamps(store: Store, projectId: Id, asked: StampMerge): Promise<Undo> {
  return store.write(async (db) => {
    const { welders } = await getWelderRegister(db, projectId, dayOf(store.now()));
    const registered = (stamp: string): string =>
      existing(withStamp(welders, stamp), 'welder').stamp;
    const merge = { from: registered(asked.from), into: registered(asked.into) };
    if (merge.from === merge.into) throw new Refusal('Choose two different stamps.');
    const splitProfiles = await mergeProfiles(store, db, projectId, merge);
    const spellAsBefore = await respellRecords(store, db, projectId, respellingOf(merge));
    await touchProject(db, projectId, store.now());
    return () =>
      store.write(async (later) => {
        await splitProfiles(later);
        await spellAsBefore(later);
        await touchProject(later, projectId, store.now());
      });
  });
}
