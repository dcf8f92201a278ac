// Putting one spelling of a stamp in the place of another.
import type { Project, StageRule, Welder } from '../records';
import type { WelderProfile } from './welder-profile';
import { splitWelders } from '../welds/split-welders';
import { weldersText } from '../welds/weld-facts';
import { weldIdKey } from '../welds/weld-ids';

/** The stamp to use, by the key of a stamp that was merged into it. */
export type Respellings = ReadonlyMap<string, string>;

export type StampMerge = Record<'from' | 'into', string>;

export const respellingOf = ({ from, into }: StampMerge): Respellings =>
  new Map([[weldIdKey(from), into]]);

export const respelledStamp = (stamp: string, respellings: Respellings): string =>
  respellings.get(weldIdKey(stamp)) ?? stamp;

export const respellingsOf = (profiles: readonly WelderProfile[]): Respellings =>
  new Map(
    profiles.flatMap(({ stamp, spellings }) => spellings.map((old) => [weldIdKey(old), stamp])),
  );

/** Returns the same list where nothing changes. One who was named both ways is named once. */
export function respelledWelders(welders: Welder[], respellings: Respellings): Welder[] {
  const named = welders.flatMap((welder) => splitWelders(welder));
  if (!named.some(({ id }) => respellings.has(weldIdKey(id)))) return welders;
  const mended = named.map(({ id, pass }) => ({ id: respelledStamp(id, respellings), pass }));
  return [...new Map(mended.map((each) => [`${weldIdKey(each.id)} ${each.pass}`, each])).values()];
}

/** A repair's one box may name several welders. Returns the same repair where nothing changes. */
export function respelledRepair<R extends { welder: string | null }>(
  repair: R,
  respellings: Respellings,
): R {
  const typed = repair.welder ? [{ id: repair.welder, pass: '' }] : [];
  const mended = respelledWelders(typed, respellings);
  return mended === typed ? repair : { ...repair, welder: weldersText(mended) };
}

type Rules = Pick<Project, 'stageRules' | 'sampling'>;
type Condition = Pick<StageRule, 'field' | 'value'>;

/** Those of the project's settings that name a respelled stamp, as they become. */
export function respelledRules(
  { stageRules, sampling }: Rules,
  respellings: Respellings,
): Partial<Rules> {
  const namesOne = (condition: Condition | null): boolean =>
    condition?.field === 'welders' && respellings.has(weldIdKey(condition.value));
  const mend = <C extends Condition>(condition: C): C =>
    namesOne(condition)
      ? { ...condition, value: respelledStamp(condition.value, respellings) }
      : condition;
  const mended: Partial<Rules> = {};
  if (stageRules.some(namesOne)) mended.stageRules = stageRules.map(mend);
  if (sampling?.rules.some(({ only }) => namesOne(only))) {
    const rules = sampling.rules.map((rule) => ({ ...rule, only: rule.only && mend(rule.only) }));
    mended.sampling = { ...sampling, rules };
  }
  return mended;
}
