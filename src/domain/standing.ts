// A weld's status together with what must be shown beside it. It repeats the user's entries and
// judges nothing: a visual Accept must never hide an RT Reject.
import { latestPerMethod, openFollowUps } from './history';
import type { Entry, HandStatus, Id, Standing, StatusLabel, Weld } from './records';
import { DEFAULT_METHOD, isSameMethod, latestEntry, PENDING, weldStatus } from './status';
import { joinParts } from './wording';

const OWN_LINE = { colorHex: '#FFFFFF', sortOrder: Infinity, isHidden: true } as const;

/** Lines of their own in totals and filters. Hidden, so they show only where a weld is on them. */
export const RESULTS_DIFFER: StatusLabel = {
  ...OWN_LINE,
  id: 'results-differ',
  name: 'Results differ',
  // Dark, since a white part of a bar reads as nothing, and this may be a reject.
  colorHex: '#111820',
  mark: 'unequal',
};
export const CUT_OUT: StatusLabel = { ...OWN_LINE, id: 'cut-out', name: 'Cut out', mark: 'slash' };

export const tallyLines = (labels: readonly StatusLabel[]): StatusLabel[] => [
  ...labels,
  RESULTS_DIFFER,
  CUT_OUT,
];

export type StandingEntry = Pick<
  Entry,
  'performedAt' | 'sequence' | 'statusId' | 'method' | 'dispositionName' | 'followUpDate'
>;

export function standingOf(
  { cutOutOn }: Pick<Weld, 'cutOutOn'>,
  entries: readonly StandingEntry[],
  byHand: readonly HandStatus[],
): Standing {
  const statusId = weldStatus(entries, byHand);
  const latest = latestEntry(entries);
  const otherResults = latestPerMethod(entries.filter((entry) => entry.dispositionName !== null))
    // Pending speaks for a latest entry whose disposition is unlinked. A status set by hand does not.
    .filter((entry) => entry.statusId !== statusId && (entry !== latest || statusId !== PENDING))
    .map((entry) => ({
      method: entry.method,
      dispositionName: entry.dispositionName ?? '',
      statusId: entry.statusId,
    }));
  const statuses = new Set([statusId, ...otherResults.flatMap((result) => result.statusId ?? [])]);
  return {
    statusId,
    statusMethod:
      latest?.statusId && !isSameMethod(latest.method, DEFAULT_METHOD) ? latest.method : null,
    otherResults,
    // A weld that is no longer there leaves nothing to do.
    followUpDue: cutOutOn ? null : (openFollowUps(entries)[0] ?? null),
    listedUnder: cutOutOn
      ? [CUT_OUT.id]
      : otherResults.length > 0
        ? [RESULTS_DIFFER.id, ...statuses]
        : [statusId],
  };
}

export type Shown = Pick<Standing, 'statusMethod' | 'otherResults' | 'listedUnder'>;

export const isCutOut = ({ listedUnder }: Pick<Standing, 'listedUnder'>): boolean =>
  listedUnder[0] === CUT_OUT.id;

/** A cut-out weld lies under its replacement, and gets no entry that was meant for that. */
export function toInspectTogether<W extends Pick<Standing, 'listedUnder'>>(
  selected: readonly W[],
): readonly W[] {
  return selected.every(isCutOut) ? selected : selected.filter((weld) => !isCutOut(weld));
}

/** The line whose colour and mark go beside the status's own, where one alone would mislead. */
export function secondLook({
  statusId,
  listedUnder,
}: Pick<Standing, 'statusId' | 'listedUnder'>): Id | null {
  const [line = statusId, , firstOther] = listedUnder;
  return line === statusId ? null : (firstOther ?? line);
}

/** `Accepted · fit-up`, `Accepted · RT Reject`, `Rejected · UT (VT Accept)`: wherever a status shows. */
export function standingWords(weld: Shown, statusName: string): string {
  const others = weld.otherResults.map(
    ({ method, dispositionName }) => `${method} ${dispositionName}`,
  );
  // After the status's own method, another would read as belonging to it.
  const results =
    weld.statusMethod && others.length > 0
      ? [`${weld.statusMethod} (${others.join(', ')})`]
      : [weld.statusMethod, ...others];
  return joinParts(statusName, ...results, isCutOut(weld) && 'cut out');
}

/** Welds to a line, where a line is a status's ID or that of a line of its own. */
export type Tally = Record<Id, number>;

type Counted = Pick<Standing, 'listedUnder'> & { count?: number };

function add(welds: readonly Counted[], linesOf: (listedUnder: Id[]) => Id[]): Tally {
  const tally: Tally = {};
  for (const { listedUnder, count = 1 } of welds) {
    for (const line of linesOf(listedUnder)) tally[line] = (tally[line] ?? 0) + count;
  }
  return tally;
}

/** Totals: each weld counts once, so the lines add up. */
export const tallyOf = (welds: readonly Counted[]): Tally =>
  add(welds, (lines) => lines.slice(0, 1));

/** Totals for each value of `key`, such as a drawing or a welder. */
export function talliesBy(
  welds: readonly (Counted & { key: string | null })[],
): Record<string, Tally> {
  const groups = new Map<string, Counted[]>();
  for (const weld of welds) {
    const key = weld.key ?? '';
    if (!groups.get(key)?.push(weld)) groups.set(key, [weld]);
  }
  return Object.fromEntries([...groups].map(([key, group]) => [key, tallyOf(group)]));
}

/** How many welds each line's filter would show. */
export const matchesOf = (welds: readonly Counted[]): Tally => add(welds, (lines) => lines);

export const totalOf = (tally: Tally): number =>
  Object.values(tally).reduce((sum, n) => sum + n, 0);
