import { formatDate } from '@/lib/dates';
import type { Entry, Repair, Welder, WeldFacts } from '../records';
import { weldIdKey } from './weld-ids';
import { splitWelders } from './split-welders';
import { joinParts } from '../records/wording';

/** What each fact is called, in the order that forms, records and reports give them. */
export const WELD_FACT_NAMES: Record<keyof WeldFacts, string> = {
  jointType: 'Joint type',
  process: 'Process',
  welders: 'Welder ID',
  size: 'Size / length',
  specRef: 'Specification reference',
  weldType: 'Weld type',
  wps: 'WPS',
  heatNumbers: 'Heat numbers',
  weldDate: 'Date welded',
  spool: 'Spool or piece mark',
  location: 'Location',
  shopOrField: 'Shop or field',
  material: 'Material',
  thickness: 'Thickness',
  remarks: 'Remarks',
};

export const WELD_FACT_KEYS = Object.keys(WELD_FACT_NAMES) as (keyof WeldFacts)[];

export const NO_FACTS: WeldFacts = {
  jointType: null,
  process: null,
  welders: [],
  size: null,
  specRef: null,
  weldType: null,
  wps: null,
  heatNumbers: [],
  weldDate: null,
  spool: null,
  location: null,
  shopOrField: null,
  material: null,
  thickness: null,
  remarks: null,
};

export function pickFacts<Key extends keyof WeldFacts>(
  weld: WeldFacts,
  keys: readonly Key[],
): Pick<WeldFacts, Key> {
  return Object.fromEntries(keys.map((key) => [key, weld[key]])) as Pick<WeldFacts, Key>;
}

/** Who made a weld, from what and when, is never assumed of the next one. */
export const PERSONAL_FACTS = ['welders', 'heatNumbers', 'weldDate'] as const;

/** What a new weld takes over from the last. Its location and remarks are its own. */
export function carriedFacts(last: WeldFacts | null, withPersonal = false): WeldFacts {
  if (!last) return NO_FACTS;
  const personal = pickFacts(withPersonal ? last : NO_FACTS, PERSONAL_FACTS);
  return { ...pickFacts(last, WELD_FACT_KEYS), ...personal, location: null, remarks: null };
}

/** `07 (root), 12 (cap)` */
export const weldersText = (welders: readonly Welder[]): string =>
  welders.map(({ id, pass }) => (pass ? `${id} (${pass})` : id)).join(', ');

/** One fact as it is shown and printed; empty where it is not given. */
export function factText(weld: WeldFacts, key: keyof WeldFacts): string {
  if (key === 'welders') return weldersText(weld.welders);
  if (key === 'heatNumbers') return weld.heatNumbers.join(', ');
  if (key === 'weldDate') return weld.weldDate ? formatDate(weld.weldDate) : '';
  return weld[key] ?? '';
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
  mixed: (keyof WeldFacts)[];
} {
  const [first = NO_FACTS] = welds;
  const mixed = WELD_FACT_KEYS.filter((key) =>
    welds.some((weld) => factText(weld, key) !== factText(first, key)),
  );
  return { facts: { ...pickFacts(first, WELD_FACT_KEYS), ...pickFacts(NO_FACTS, mixed) }, mixed };
}
