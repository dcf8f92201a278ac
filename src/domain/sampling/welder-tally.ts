// The one place where examinations are counted by lot and welder: for the screen, the workbook and
// the report. It counts against the user's target, and never says that a lot passes.
import { addToGroup, groupBy } from '@/lib/group-by';
import { remembering } from '@/lib/remembering';

import type { Id, SamplingRule } from '../records';
import { countsOf, type Counts } from './counts';
import { jointMaker, markUntraced, type JointBasis } from './joint-maker';
import { NO_WELDER, type Joint, type SampledWeld } from './joints';
import { lotName, placerOf, type FieldNamer, type Placement } from './lots';
import { isSameStage, stageKey } from '../welds/stages';
import { weldIdSortKey } from '../welds/weld-ids';

export interface TallyBasis extends JointBasis {
  welds: readonly SampledWeld[];
  rules: readonly SamplingRule[];
  fieldName: FieldNamer;
}

export interface WelderRow {
  key: string;
  /** Null for the welds that name no welder. */
  welder: string | null;
  counts: Counts;
}

export interface LotTally {
  /** Unique among the project's lots of every method. */
  key: string;
  method: string;
  name: string;
  /** False for the welds that no rule covers. */
  isSampled: boolean;
  percent: number | null;
  /** Each joint once, however many welders it has. */
  counts: Counts;
  rows: WelderRow[];
}

export interface Lot extends LotTally {
  joints: Joint[];
}

/** Welds whose percentage field gave no number. */
export interface UnreadPercentage {
  key: string;
  method: string;
  fieldName: string;
  /** Empty for a blank. */
  typed: string;
  weldIds: Id[];
}

export interface MethodTally {
  lots: Lot[];
  unread: UnreadPercentage[];
}

const LAST = '\uFFFF';

export const inOrder = <Item>(items: Iterable<Item>, placeOf: (item: Item) => string): Item[] =>
  Array.from(items, (item) => ({ item, place: placeOf(item) }))
    .sort((a, b) => (a.place < b.place ? -1 : 1))
    .map(({ item }) => item);

/** Natural order for stamps and lots, with the empty one last. */
export const placeOfValue = (text: string): string => (text === '' ? LAST : weldIdSortKey(text));

/** As a `stageKey`, which holds no space. */
export const methodOfLot = (lotKey: string): string => lotKey.split(' ', 1).join();

/** One method's lots, each with a row for every welder. */
export function tallyMethod(method: string, basis: TallyBasis): MethodTally {
  const { welds, fieldName } = basis;
  const rules = basis.rules.filter((rule) => isSameStage(rule.method, method));
  const stamps = new Map<string, string>();
  const [jointOf, place] = [jointMaker(method, basis, stamps), placerOf(rules, welds)];
  const sortKeyOf = remembering(placeOfValue);

  // A group's key is also its place: by rule, then by value, with what has none last.
  const groups = new Map<string, { placement: Placement; name: string; joints: Joint[] }>();
  const unread = new Map<string, UnreadPercentage>();
  for (const weld of welds) {
    const joint = jointOf(weld);
    if (!joint) continue;
    const placement = place(weld);
    const { rule, value, percent, unread: typed } = placement;
    const ruleKey = rule ? rules.indexOf(rule) : LAST;
    const key = `${ruleKey} ${sortKeyOf(value)} ${percent}`;
    const group = groups.get(key);
    if (group) group.joints.push(joint);
    else
      groups.set(key, { placement, name: lotName(placement, rules, fieldName), joints: [joint] });

    if (typed === null || !rule?.percentField) continue;
    const cause = `${method} ${ruleKey} ${typed}`;
    if (!unread.has(cause))
      unread.set(cause, {
        key: cause,
        method,
        fieldName: fieldName(rule.percentField),
        typed,
        weldIds: [],
      });
    unread.get(cause)?.weldIds.push(weld.id);
  }

  function rowsOf(joints: readonly Joint[], percent: number | null): WelderRow[] {
    const byWelder = new Map<string, Joint[]>();
    for (const joint of joints) for (const key of joint.welders) addToGroup(byWelder, key, joint);
    return inOrder(byWelder.keys(), sortKeyOf).map((key) => ({
      key,
      welder: stamps.get(key) ?? null,
      counts: countsOf(byWelder.get(key) ?? [], key, key === NO_WELDER ? null : percent),
    }));
  }

  markUntraced([...groups.values()], method, basis);
  const namesakes = groupBy([...groups.values()], ({ name }) => name);
  const lots = inOrder(groups, ([key]) => key).map(([key, { placement, name, joints }]): Lot => {
    const { rule, percent } = placement;
    const isSplit = namesakes.get(name)?.length !== 1;
    return {
      key: `${stageKey(method)} ${key}`,
      method,
      name: isSplit ? `${name} (${percent === null ? 'no percentage' : `${percent}%`})` : name,
      isSampled: rule !== null,
      percent,
      counts: countsOf(joints, null, percent),
      rows: rowsOf(joints, percent),
      joints,
    };
  });
  return { lots, unread: [...unread.values()] };
}

export const withoutJoints = ({ joints: _, ...tally }: Lot): LotTally => tally;
