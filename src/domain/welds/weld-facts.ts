import { formatDate } from '@/lib/dates';

import type { Entry, Repair, Welder, WeldFacts } from '../records';
import { differingOwnKeys, pickOwnValues } from './own-values';
import { splitWelders } from './split-welders';
import { weldIdKey } from './weld-ids';
import { ownKeysOf, type OwnFieldKey, type OwnFields } from '../records/own-fields';
import {
  isOfKind,
  mapWeldFields,
  weldFieldsWhere,
  type WeldFieldKey,
} from '../records/weld-fields';
import { joinParts } from '../records/wording';

export const WELD_FACT_NAMES = mapWeldFields(({ label }) => label);

export const WELD_FACT_KEYS = weldFieldsWhere(() => true);

export const NO_FACTS = {
  ...mapWeldFields(({ kind }) => (kind === 'list' || kind === 'welders' ? [] : null)),
  ownValues: {},
} as WeldFacts;

export function pickFacts<Key extends keyof WeldFacts>(
  weld: WeldFacts,
  keys: readonly Key[],
): Pick<WeldFacts, Key> {
  return Object.fromEntries(keys.map((key) => [key, weld[key]])) as Pick<WeldFacts, Key>;
}

export const factsOf = (weld: WeldFacts): WeldFacts =>
  pickFacts(weld, [...WELD_FACT_KEYS, 'ownValues']);

/** Welders, heat numbers and the date do not carry over to the next weld by default. */
export const PERSONAL_FACTS = weldFieldsWhere(({ carryOver }) => carryOver === 'ifAsked');

const ALWAYS_CARRIED = weldFieldsWhere(({ carryOver }) => carryOver === 'always');

/** What a new weld takes over from the last. */
export function carriedFacts(
  last: WeldFacts | null,
  ownFields: OwnFields,
  withPersonal = false,
): WeldFacts {
  if (!last) return NO_FACTS;
  const carried = withPersonal ? [...ALWAYS_CARRIED, ...PERSONAL_FACTS] : ALWAYS_CARRIED;
  const own = ownKeysOf(ownFields).filter((key) => ownFields[key]?.carriesOver);
  return {
    ...NO_FACTS,
    ...pickFacts(last, carried),
    ownValues: pickOwnValues(last.ownValues, own),
  };
}

/** `07 (root), 12 (cap)` */
export const weldersText = (welders: readonly Welder[]): string =>
  welders.map(({ id, pass }) => (pass ? `${id} (${pass})` : id)).join(', ');

/** One fact as it is shown and printed; empty where it is not given. */
export function factText(weld: WeldFacts, key: WeldFieldKey): string {
  if (!weld[key]?.length) return '';
  if (isOfKind(key, 'welders')) return weldersText(weld[key]);
  if (isOfKind(key, 'list')) return weld[key].join(', ');
  const text = weld[key] ?? '';
  return isOfKind(key, 'date') ? formatDate(text) : text;
}

/** `Repair 1 · welder 12 · 5 Jan 2027` */
export const repairText = ({ number, welder, date }: Repair): string =>
  joinParts(`Repair ${number}`, welder && `welder ${welder}`, date && formatDate(date));

/** Everyone who touched the weld, repairs included. One who did both is named twice. */
export const weldersOf = (
  weld: Pick<WeldFacts, 'welders'>,
  entries: readonly Pick<Entry, 'repair'>[],
): string[] =>
  [
    ...weld.welders.map(({ id }) => id),
    ...entries.flatMap(({ repair }) => repair?.welder ?? []),
    // A repair's one box may name several, and so may a weld that 0.1.0 saved.
  ].flatMap((typed) => splitWelders({ id: typed, pass: '' }).map(({ id }) => id));

export const welderKeysOf: typeof weldersOf = (weld, entries) => [
  ...new Set(weldersOf(weld, entries).map(weldIdKey)),
];

/** The facts that all the welds share, and the names of those on which they differ. */
export function commonFacts(welds: readonly WeldFacts[]): {
  facts: WeldFacts;
  mixed: (WeldFieldKey | OwnFieldKey)[];
} {
  const [first = NO_FACTS] = welds;
  const mixed = WELD_FACT_KEYS.filter((key) =>
    welds.some((weld) => factText(weld, key) !== factText(first, key)),
  );
  const mixedOwn = new Set(
    welds.flatMap((weld) => differingOwnKeys(weld.ownValues, first.ownValues)),
  );
  const shared = ownKeysOf(first.ownValues).filter((key) => !mixedOwn.has(key));
  const ownValues = pickOwnValues(first.ownValues, shared);
  return {
    facts: { ...factsOf(first), ...pickFacts(NO_FACTS, mixed), ownValues },
    mixed: [...mixed, ...mixedOwn],
  };
}
