import type { ValidEntry } from '@/domain/entries/entry-input';
import { addDays } from '@/lib/dates';

import type { Dice } from './dice';

type Entry = Omit<ValidEntry, 'kind' | 'photos'>;

const SOUND = [
  'Full size and length. Even profile, no visible discontinuities.',
  'Toes blend smoothly. Craters filled at both ends.',
  'Checked on both sides after wire brushing. Light spatter only.',
  'Profile slightly convex, within the drawing’s size along the whole joint.',
];
const FAULTS = ['Undercut', 'Porosity', 'Undersize', 'Overlap', 'Crater', 'Incomplete fusion'];
const PLACES = ['at the top toe', 'on the far side', 'near the start', 'at the flange tip'];
const NOTES = ['Shown to the foreman.', 'Marked in yellow.', 'Do not paint until released.'];
const FRACTIONS = ['1/32', '1/16', '3/16', '1/4', '5/16', '3/8'];

export const caption = (dice: Dice) =>
  dice.chance(0.7) ? `${dice.pick(['Overall', 'Close-up', 'Gauge'])} ${dice.pick(PLACES)}` : null;

const inches = (label: string, value: string, required = '') => {
  return { label, value, required, unit: 'in' };
};

/** A weld's entries, oldest first: a visual check, now and then a repair, now and then NDT. */
export function generatedHistory(dice: Dice, weldDate: string, welder: string): Entry[] {
  let day = weldDate;
  function next(dispositionId: string, fields: Partial<Entry>): Entry {
    day = addDays(day, 1 + dice.below(2));
    const [hour, minute] = [7 + dice.below(10), dice.below(60)].map((n) => `${n}`.padStart(2, '0'));
    return {
      method: 'VT',
      performedAt: `${day}T${hour}:${minute}:00-06:00`,
      dispositionId,
      specRef: 'Spec 05 12 00',
      followUpDate: dispositionId === 'accept' ? null : addDays(day, 3),
      ...{ reportNumber: null, repair: null, observation: null, notes: null },
      ...{ discontinuities: [], dimensions: [], closesIds: [] },
      ...fields,
    };
  }
  const sound = () => ({
    observation: dice.pick(SOUND),
    dimensions: [
      inches('Leg', dice.pick(FRACTIONS.slice(3)), '1/4'),
      inches('Length', `${2 + dice.below(30)}-${dice.pick(FRACTIONS)}`),
    ],
  });

  const entries: Entry[] = [];
  const fault = dice.chance(0.15) ? dice.pick(FAULTS) : null;
  if (fault) {
    entries.push(
      next(dice.pick(['reject', 'repair', 'repair', 'hold']), {
        observation: `${fault} ${dice.pick(PLACES)}, about ${1 + dice.below(12)} in from the end.`,
        discontinuities: [fault],
        dimensions: [inches(`${fault} length`, dice.pick(FRACTIONS))],
        notes: dice.pick(NOTES),
      }),
    );
    if (dice.chance(0.4)) return entries;
  }
  entries.push(
    next('accept', { ...sound(), repair: fault ? { number: '1', welder, date: day } : null }),
  );
  if (dice.chance(0.2)) {
    const method = dice.pick(['UT', 'MT', 'RT', 'PT']);
    const isSound = dice.chance(0.9);
    entries.push(
      next(isSound ? 'accept' : 'reject', {
        method,
        reportNumber: `${method}-${1000 + dice.below(9000)}`,
        observation: isSound ? 'No recordable indications.' : `Indication ${dice.pick(PLACES)}.`,
      }),
    );
  }
  return entries;
}
