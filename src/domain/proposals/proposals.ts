// From the dots that were found, and the user's corrections, to the welds that would be saved.
import { groupBy } from '@/lib/group-by';
import type { Point } from '@/lib/plane';

import { unpinnedDots } from './dots-and-pins';
import {
  spotId,
  type Clash,
  type Correction,
  type Corrections,
  type Doubt,
  type KnownWeld,
  type Proposal,
  type SheetRecords,
} from './proposal';
import type { FoundWeld } from '../weld-finder/found-weld';
import { nextWeldId, weldIdKey } from '../welds/weld-ids';

interface Spot extends Correction {
  id: string;
  place: Point;
  printed: string | null;
  isMisshapen: boolean;
}

export const isToPlace = ({ pinX, cutOutOn }: KnownWeld): boolean => pinX === null && !cutOutOn;

export const namesDrawing = ({ drawingId, loggedDrawing }: KnownWeld): boolean =>
  (drawingId ?? loggedDrawing) !== null;

const namedCode = ({ code, printed }: Spot): string | null => code ?? printed;

/** The found dots in their order along the pipe, then those that the user added. */
function spotsOf(dots: readonly FoundWeld[], corrections: Corrections): Spot[] {
  const found = dots.map(({ x, y, code, isDoubtful }) => {
    const id = spotId({ x, y });
    return { ...corrections[id], id, place: { x, y }, printed: code, isMisshapen: isDoubtful };
  });
  const added = Object.entries(corrections).flatMap(([id, { place, ...correction }]) =>
    place && !found.some((spot) => spot.id === id)
      ? { ...correction, id, place, printed: null, isMisshapen: false }
      : [],
  );
  return [...found, ...added];
}

/** Past the sheet's own numbers, since a gap among them may be a weld whose dot was missed. */
function firstCounted(nextCode: string, printed: readonly string[]): string {
  const pastPrinted = nextWeldId(nextCode, printed);
  return pastPrinted === nextWeldId(nextCode, []) ? nextCode : pastPrinted;
}

/** By spot id. No counted ID is one that the project, the sheet or the user has given. */
function countedCodes(spots: readonly Spot[], records: SheetRecords): Map<string, string> {
  const printed = spots.flatMap((spot) => spot.printed ?? []);
  const given = [...records.welds, ...spots].flatMap(({ code }) => code ?? []);
  const taken = new Set([...printed, ...given].map(weldIdKey));
  const counted = new Map<string, string>();
  let next = firstCounted(records.nextCode, printed);
  for (const spot of spots) {
    if (spot.isLeftOut || spot.printed) continue;
    if (spot.code === undefined) {
      while (taken.has(weldIdKey(next)) || weldIdKey(next) in records.elsewhere)
        next = nextWeldId(next, []);
      counted.set(spot.id, next);
      taken.add(weldIdKey(next));
    }
    // A typed ID uses up its number too, so that correcting one weld renumbers no other.
    next = nextWeldId((spot.countsOn && spot.code) || next, []);
  }
  return counted;
}

/** Looks up what an ID means on this drawing: a logged weld to place, a clash, or neither. */
export function idLookup({
  welds,
  elsewhere,
}: SheetRecords): (code: string) => Pick<Proposal, 'weldId' | 'clash'> {
  const byKey = groupBy(welds, ({ code }) => weldIdKey(code));
  const clashing = (clash: Clash | null): Pick<Proposal, 'weldId' | 'clash'> => ({
    weldId: null,
    clash,
  });
  return (code) => {
    const [weld, twin] = byKey.get(weldIdKey(code)) ?? [];
    if (!weld) return clashing(weldIdKey(code) in elsewhere ? 'elsewhere' : null);
    if (twin) return clashing('repeated');
    if (isToPlace(weld)) return { weldId: weld.id, clash: null };
    return clashing(weld.cutOutOn ? 'cutOut' : 'pinned');
  };
}

export function proposalsOf(
  found: readonly FoundWeld[],
  records: SheetRecords,
  corrections: Corrections = {},
): Proposal[] {
  const spots = spotsOf(unpinnedDots(found, records.welds, records.size), corrections);
  const counted = countedCodes(spots, records);
  const named = groupBy(
    spots.flatMap((spot) => (spot.isLeftOut ? [] : (namedCode(spot) ?? []))),
    weldIdKey,
  );
  const lookUp = idLookup(records);
  const isLogShort = records.welds.some(
    (weld) => isToPlace(weld) && !named.has(weldIdKey(weld.code)),
  );
  const printsNumbers = found.some(({ code }) => code);
  const ofAnySheet = new Set(
    records.welds.flatMap((weld) => (records.idsRestart && !namesDrawing(weld) ? weld.id : [])),
  );

  function doubtOf(spot: Spot, weldId: Proposal['weldId']): Doubt | null {
    if (spot.isChecked) return null;
    if (weldId && ofAnySheet.has(weldId)) return 'mayBeElsewhere';
    if (isLogShort && !weldId) return spot.printed ? 'notInLog' : 'mayBeLogged';
    if (spot.isMisshapen) return 'shape';
    return printsNumbers && !spot.printed ? 'unnumbered' : null;
  }

  return spots.map((spot) => {
    const { id, place, printed, isLeftOut = false, countsOn = false } = spot;
    const code = namedCode(spot) ?? counted.get(id) ?? null;
    const shown = { id, place, printed, code, isLeftOut, countsOn, isCounted: counted.has(id) };
    if (isLeftOut || code === null) return { ...shown, weldId: null, clash: null, doubt: null };
    if (named.get(weldIdKey(code))?.[1])
      return { ...shown, weldId: null, clash: 'repeated', doubt: null };
    const { weldId, clash } = lookUp(code);
    return { ...shown, weldId, clash, doubt: clash ? null : doubtOf(spot, weldId) };
  });
}

/** The logged welds that are still to place, and that no proposal places. */
export function unmatchedWelds(proposals: readonly Proposal[], records: SheetRecords): KnownWeld[] {
  const matched = new Set(proposals.map(({ weldId }) => weldId));
  return records.welds.filter((weld) => isToPlace(weld) && !matched.has(weld.id));
}
