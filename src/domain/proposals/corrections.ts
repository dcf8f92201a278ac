import type { Point } from '@/lib/plane';

import { spotId, type Corrections, type Proposal } from './proposal';

export const withAdded = (all: Corrections, place: Point): Corrections => ({
  ...all,
  [spotId(place)]: { place },
});

/** A found dot stays on show while it is left out, so that another tap can bring it back. */
export function withToggled(all: Corrections, id: string): Corrections {
  const { [id]: own, ...others } = all;
  if (own?.place && own.code === undefined) return others;
  return { ...all, [id]: { ...own, isLeftOut: !own?.isLeftOut } };
}

/** An ID that is kept as it was counted is not fixed, and so follows later changes to the count. */
export function withChecked(
  all: Corrections,
  proposal: Proposal,
  { code, countsOn }: { code: string; countsOn: boolean },
): Corrections {
  const isAsCounted = proposal.isCounted && code === proposal.code && !countsOn;
  const place = all[proposal.id]?.place;
  return {
    ...all,
    [proposal.id]: { place, isChecked: true, ...(!isAsCounted && { code, countsOn }) },
  };
}
