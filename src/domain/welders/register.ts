import { addToGroup } from '@/lib/group-by';

import type { Entry, Id, WeldFacts } from '../records';
import { lastWeldsOf, type LastWeld, type Work } from './last-welds';
import { NO_DETAILS, type WelderProfile } from './welder-profile';
import { searchKey } from '../welds/search-key';
import { splitWelders } from '../welds/split-welders';
import { welderKeysOf } from '../welds/weld-facts';
import { weldIdKey, weldIdSortKey } from '../welds/weld-ids';

export interface RegisteredWelder extends Omit<WelderProfile, 'id'> {
  /** Null until the user has said something of this welder. */
  profileId: Id | null;
  /** Made or repaired. */
  weldCount: number;
  lastWelds: LastWeld[];
}

export interface WelderRegister {
  /** The user's. The app ships none. */
  intervalMonths: number | null;
  welders: RegisteredWelder[];
}

/** What a welder's box holds on some welds or repairs, and the latest of them that has a date. */
export interface StampUse {
  typed: string;
  work: Work | null;
}

/** Every stamp in use and every profile, once, in natural order. */
export function registerOf(
  uses: readonly StampUse[],
  profiles: readonly WelderProfile[],
  weldCounts: ReadonlyMap<string, number>,
): RegisteredWelder[] {
  const [stamps, workOf] = [new Map<string, string>(), new Map<string, Work[]>()];
  for (const { typed, work } of uses) {
    const named = splitWelders({ id: typed, pass: '' });
    for (const { id } of named) {
      const key = weldIdKey(id);
      if (!stamps.has(key)) stamps.set(key, id);
      if (work) addToGroup(workOf, key, named[1] ? { ...work, hasOtherWelders: true } : work);
    }
  }
  const profileOf = new Map(profiles.map((profile) => [weldIdKey(profile.stamp), profile]));
  for (const [key, { stamp }] of profileOf) stamps.set(key, stamp);
  return [...stamps]
    .map(([key, stamp]) => ({ key, stamp, order: weldIdSortKey(stamp) }))
    .sort((a, b) => (a.order < b.order ? -1 : 1))
    .map(({ key, stamp }) => {
      const { id = null, ...said } = profileOf.get(key) ?? {};
      return {
        ...NO_DETAILS,
        stamp,
        ...said,
        profileId: id,
        weldCount: weldCounts.get(key) ?? 0,
        lastWelds: lastWeldsOf(workOf.get(key) ?? []),
      };
    });
}

export const withStamp = <Item extends { stamp: string }>(
  items: readonly Item[],
  stamp: string,
): Item | undefined => items.find((item) => weldIdKey(item.stamp) === weldIdKey(stamp));

export const searchWelders = <W extends RegisteredWelder>(
  welders: readonly W[],
  typed: string,
): W[] =>
  welders.filter(({ stamp, name, company, spellings }) =>
    [stamp, name, company, ...spellings].some((text) =>
      searchKey(text ?? '').includes(searchKey(typed)),
    ),
  );

/** Those who made or repaired any of the welds, counted among them. Their dates are the project's. */
export function weldersAmong(
  register: WelderRegister,
  welds: readonly (Pick<WeldFacts, 'welders'> & { entries: readonly Pick<Entry, 'repair'>[] })[],
): WelderRegister {
  const counts = new Map<string, number>();
  for (const weld of welds)
    for (const key of welderKeysOf(weld, weld.entries)) counts.set(key, (counts.get(key) ?? 0) + 1);
  const welders = register.welders.flatMap((welder) => {
    const weldCount = counts.get(weldIdKey(welder.stamp));
    return weldCount ? { ...welder, weldCount } : [];
  });
  return { ...register, welders };
}

/** The same for `7`, `07` and `W-07`. It only orders the stamps that a merge offers. */
export const likenessKey = (stamp: string): string =>
  searchKey(stamp)
    .replace(/^[W#](?=\d)/, '')
    .replace(/(^|\D)0+(?=\d)/g, '$1');
