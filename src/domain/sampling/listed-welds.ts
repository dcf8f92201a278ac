import type { Id } from '../records';
import { tallyMethod, type MethodTally, type TallyBasis } from './welder-tally';

/**
 * The tally for a list of some of the welds. A sampled lot that has any of them is counted whole, since
 * a part of it would show another target. Welds under no rule count only if they are listed.
 */
export function tallyAmong(
  method: string,
  basis: TallyBasis,
  listed: ReadonlySet<Id>,
): MethodTally {
  const whole = tallyMethod(method, basis);
  const welds = basis.welds.filter(({ id }) => listed.has(id));
  if (welds.length === basis.welds.length) return whole;
  const unsampled = tallyMethod(method, { ...basis, welds }).lots.filter((lot) => !lot.isSampled);
  const sampled = whole.lots.filter(
    ({ isSampled, joints }) => isSampled && joints.some(({ weldId }) => listed.has(weldId)),
  );
  const name = sampled.length > 0 ? 'Other listed welds' : 'Listed welds';
  return {
    lots: [...sampled, ...unsampled.map((lot) => ({ ...lot, name }))],
    unread: whole.unread
      .map((each) => ({ ...each, weldIds: each.weldIds.filter((id) => listed.has(id)) }))
      .filter(({ weldIds }) => weldIds.length > 0),
  };
}
