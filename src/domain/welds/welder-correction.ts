// An entry copies its weld's welders. Where those were typed wrongly, the copy is wrong too.
import type { Entry, Welder } from '../records';
import { weldersText } from './weld-facts';

const idsOnlyIn = (welders: readonly Welder[], others: readonly Welder[]): string[] =>
  [...new Set(welders.map(({ id }) => id))].filter((id) => others.every((each) => each.id !== id));

/** The entry's welders with `wrong` corrected to `right`; null if nothing changes. */
export function correctedWelders(
  { welders: copied }: Pick<Entry, 'welders'>,
  wrong: Welder[],
  right: Welder[],
): Welder[] | null {
  // An entry that names nobody, such as a fit-up, prints nothing wrong.
  if (copied.length === 0) return null;
  const [removed, added] = [idsOnlyIn(wrong, right), idsOnlyIn(right, wrong)];
  const renamed = (welder: Welder): Welder => ({
    ...welder,
    id: (removed.length === added.length && added[removed.indexOf(welder.id)]) || welder.id,
  });
  const corrected = weldersText(copied) === weldersText(wrong) ? right : copied.map(renamed);
  return weldersText(corrected) === weldersText(copied) ? null : corrected;
}
