import { groupBy } from '@/lib/group-by';

import { shortfallsOf, untracedOf, type Shortfall } from './shortfalls';
import type { SamplingRule } from '../records';
import { lotFieldName, type FieldNamer } from './lots';
import type { LotTally, UnreadPercentage } from './welder-tally';
import { countOf, firstFew } from '../records/wording';

export const NO_WELDER_NAME = 'No welder given';

export const welderName = (welder: string | null): string =>
  welder === null ? NO_WELDER_NAME : `Welder ${welder}`;

/** `RT 5%`, `RT, no target` */
export const targetText = ({ method, percent, counts }: LotTally): string =>
  percent !== null
    ? `${method} ${percent}%`
    : counts.target === null
      ? `${method}, no target`
      : method;

/** `RT: 5% of the welds whose Class is B3, in lots by Line.` */
export function ruleText(
  { method, only, percent, percentField, lotBy }: SamplingRule,
  nameOf: FieldNamer,
): string {
  const fallback = percent === null ? '' : ` (${percent}% where blank or NA)`;
  const amount = percentField
    ? `the percentage in ${nameOf(percentField)}${fallback}, for`
    : `${percent}% of`;
  const welds = only ? `the welds whose ${nameOf(only.field)} is ${only.value}` : 'all welds';
  const lots = lotBy ? `in lots by ${lotFieldName(lotBy, nameOf)}` : 'as one lot';
  return `${method}: ${amount} ${welds}, ${lots}.`;
}

/** The trade disagrees on this arithmetic, so it is printed wherever the tally is. */
export const countingRuleLines = (rejectNames: readonly string[]): string[] => [
  'Whole joints are counted, and a target is rounded up, for the lot and for each welder. Welds with different percentages are separate lots. A cut-out weld counts only if it was examined; its replacement is a joint of its own.',
  'A joint with two welders counts once for the lot, and once for each welder. Its reject counts for each, unless the inspector assigns it. A passed examination counts for a welder only if the weld named that welder then, and still does.',
  'Examined joints have a result; requested ones await their first. Still to pick is the target less both, as far as joints are left. Tracers, awaited ones too, and re-shots have their own columns, and are not part of the percentage.',
  `The reject rate is rejects at first examination over joints examined, tracers included. A later repair never erases a reject. ${
    rejectNames.length > 0
      ? `A reject is a result of ${rejectNames.join(' or ')}.`
      : 'No status is set to count as a reject.'
  }`,
  'Targets are the inspector’s own. These counts do not say that a lot is accepted.',
];

/** `names` are those of its first few welds. */
export function unreadText(
  { method, fieldName, typed, weldIds }: UnreadPercentage,
  names: readonly string[],
): string {
  const more = weldIds.length - names.length;
  const welds = `${countOf(weldIds.length, 'weld')}: ${names.join(', ')}${more > 0 ? ` and ${more} more` : ''}`;
  const counted = `Counted with no target for ${method}.`;
  return typed === ''
    ? `${fieldName} is blank or NA on ${welds}. ${counted}`
    : `${fieldName} “${typed}” is no clear ${method} percentage on ${welds}. ${counted}`;
}

/** `Welders 07, 12, in 3 lots` */
export function shortfallText({ welders, lotCount }: Shortfall): string {
  const lots = countOf(lotCount, 'lot');
  if (welders.length === 0) return `In ${lots}`;
  return `${welders.length > 1 ? 'Welders' : 'Welder'} ${firstFew(welders, 12)}, in ${lots}`;
}

/** What those lots still need, though no weld of theirs may await anything. */
export function samplingLeftWords(lots: readonly LotTally[]): string[] {
  const unread = lots.filter(({ isSampled, percent }) => isSampled && percent === null);
  return [
    ...shortfallsOf(lots).map(
      ({ method, lotCount }) => `${method} still to pick in ${countOf(lotCount, 'lot')}`,
    ),
    ...untracedOf(lots).map(
      ({ method, count }) => `${countOf(count, `${method} reject`)} with no tracers`,
    ),
    ...[...groupBy(unread, ({ method }) => method)].map(([method, own]) => {
      const count = own.reduce((sum, { counts }) => sum + counts.welds, 0);
      return `${countOf(count, 'weld')} with no ${method} percentage`;
    }),
  ];
}

export const pickEffectText = (pendingName: string): string =>
  `A picked weld with no open item is ${pendingName} until it is examined. Every pick stays on record.`;
