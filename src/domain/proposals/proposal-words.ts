import type { Clash, Doubt, KnownWeld, Proposal, ProposedPin, SheetRecords } from './proposal';
import { isToPlace, namesDrawing, unmatchedWelds } from './proposals';
import { countOf, firstFew, joinParts } from '../records/wording';

export const DOUBT_WORDS: Record<Doubt, string> = {
  shape: 'This may not be a weld dot.',
  notInLog: 'The log does not have this number, so it would be a new weld.',
  mayBeLogged: 'No number was read here. Unless you give it an ID from the log, it is a new weld.',
  mayBeElsewhere:
    'IDs restart on each drawing, and the weld with this ID names no drawing. It may be another sheet’s.',
  unnumbered: 'This sheet numbers its welds, but no number was read here. This ID is only counted.',
};

/** `drawing` names the drawing of a weld that is elsewhere. */
export function clashWords(clash: Clash, code: string, drawing?: string): string {
  return {
    repeated: `Two welds here have the ID ${code}.`,
    pinned: `Weld ${code} already has a pin at another place on this sheet.`,
    cutOut: `Weld ${code} was cut out.`,
    elsewhere: `Weld ${code} already exists ${drawing ? `on ${drawing}` : 'in this project'}.`,
  }[clash];
}

/** A log that names no drawing does not say how many of its welds are on this one. */
const isExpected = (weld: KnownWeld): boolean => isToPlace(weld) && namesDrawing(weld);

/** `Log expects 15 · missing 7, 9`. Null where no logged weld awaits a pin. */
export function logWords(proposals: readonly Proposal[], records: SheetRecords): string | null {
  const waiting = records.welds.filter(isToPlace).length;
  if (waiting === 0) return null;
  const unmatched = unmatchedWelds(proposals, records);
  const expected = records.welds.filter(isExpected).length;
  if (expected === 0)
    return joinParts(`Log has ${waiting} to place`, `${waiting - unmatched.length} matched`);
  const missing = unmatched.filter(isExpected).map(({ code }) => code);
  const partly =
    missing.length === expected ? 'none matched' : `missing ID ${firstFew(missing, 2)}`;
  return joinParts(`Log expects ${expected}`, missing.length === 0 ? 'all matched' : partly);
}

/** `12 welds placed · 3 welds added` */
export function savedWords(pins: readonly ProposedPin[]): string {
  const placed = pins.filter(({ weldId }) => weldId).length;
  return joinParts(
    placed > 0 && `${countOf(placed, 'weld')} placed`,
    placed < pins.length && `${countOf(pins.length - placed, 'weld')} added`,
  );
}
