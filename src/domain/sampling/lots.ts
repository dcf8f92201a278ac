// Which lot a weld is counted in, and at what percentage.
import { formatDate } from '@/lib/dates';
import { remembering } from '@/lib/remembering';

import type { SamplingRule } from '../records';
import type { SampledWeld } from './joints';
import { areFractions, readPercentage, type Percentage } from './percentages';
import { fieldValues, type GroupingKey } from '../welds/project-fields';
import { weldIdKey } from '../welds/weld-ids';

export interface Placement {
  /** Null for a weld that no rule of the method covers. */
  rule: SamplingRule | null;
  /** The weld's value in the rule's lot field; empty where it has none. A month is `2027-01`. */
  value: string;
  percent: number | null;
  /** Where the weld has no percentage: what its field held, or empty for a blank. */
  unread: string | null;
}

const NOT_SAMPLED: Placement = { rule: null, value: '', percent: null, unread: null };

const valuesOf = ({ facts, welders }: SampledWeld, key: GroupingKey): string[] =>
  fieldValues(key === 'welders' ? { ...facts, welders } : facts, key);

function lotValue(weld: SampledWeld, { lotBy }: SamplingRule): string {
  if (lotBy === null) return '';
  if (lotBy === 'drawing') return weld.drawingName ?? '';
  if (lotBy === 'month') return weld.facts.weldDate?.slice(0, 7) ?? '';
  return valuesOf(weld, lotBy)[0] ?? '';
}

function placerUnder(
  rule: SamplingRule,
  welds: readonly SampledWeld[],
): (weld: SampledWeld) => Placement | null {
  const { method, only, percentField } = rule;
  const wanted = only && weldIdKey(only.value);
  const isWanted = remembering((value) => weldIdKey(value) === wanted);
  const typedOn = ({ facts }: SampledWeld): string =>
    (percentField && fieldValues(facts, percentField)[0]) ?? '';
  const amongFractions = percentField !== null && areFractions(new Set(welds.map(typedOn)));
  const read = remembering((typed): Percentage => readPercentage(typed, method, amongFractions));

  return (weld) => {
    if (only && !valuesOf(weld, only.field).some(isWanted)) return null;
    const value = lotValue(weld, rule);
    if (!percentField) return { rule, value, percent: rule.percent, unread: null };
    const own = read(typedOn(weld));
    if (own === 'blank')
      return { rule, value, percent: rule.percent, unread: rule.percent === null ? '' : null };
    if (own === 'unreadable') return { rule, value, percent: null, unread: typedOn(weld) };
    return { rule, value, percent: own, unread: null };
  };
}

/** A rule for some welds comes before one for all, and then the higher percentage. */
const rank = ({ rule, percent }: Placement): number =>
  rule ? (rule.only ? 1000 : 0) + (percent ?? -1) : -Infinity;

/** A weld follows one of a method's rules, so that no examination counts towards two targets. */
export function placerOf(
  rules: readonly SamplingRule[],
  welds: readonly SampledWeld[],
): (weld: SampledWeld) => Placement {
  const placers = rules.map((rule) => placerUnder(rule, welds));
  return (weld) => {
    let best = NOT_SAMPLED;
    for (const place of placers) {
      const placement = place(weld);
      if (placement && rank(placement) > rank(best)) best = placement;
    }
    return best;
  };
}

/** Gives a field's label. */
export type FieldNamer = (field: GroupingKey) => string;

export const OTHER_LOT_FIELDS = { drawing: 'Drawing', month: 'Month welded' };

export const lotFieldName = (
  lotBy: NonNullable<SamplingRule['lotBy']>,
  nameOf: FieldNamer,
): string => (lotBy === 'drawing' || lotBy === 'month' ? OTHER_LOT_FIELDS[lotBy] : nameOf(lotBy));

/** `Line 6"-P-101`, `Line not given`, `Class B3 · Jan 2027`, `All welds` */
export function lotName(
  { rule, value }: Placement,
  rules: readonly SamplingRule[],
  nameOf: FieldNamer,
): string {
  if (!rule) return rules.length > 0 ? 'Under no rule' : 'All welds';
  const { only, lotBy } = rule;
  const parts = only && only.field !== lotBy ? [`${nameOf(only.field)} ${only.value}`] : [];
  if (lotBy === 'month' && value) parts.push(formatDate(`${value}-01`).replace(/^1\s/, ''));
  else if (lotBy) parts.push(`${lotFieldName(lotBy, nameOf)} ${value || 'not given'}`);
  return parts.join(' · ') || (rules.length > 1 ? 'All other welds' : 'All welds');
}
