// Whether a project has an incoming sheet's drawing already, and at which revision.
import { groupBy } from '@/lib/group-by';

import type { SheetDetails } from './incoming-sheet';
import { compareRevisions } from './revision-order';
import { revisionKey } from './sheet-details';
import {
  drawingNameIn,
  namedDrawings,
  withSheet,
  type DrawingName,
  type NumberedDrawing,
} from '../drawings/drawing-numbers';
import { numberOrTitle } from '../records/wording';
import { weldIdKey } from '../welds/weld-ids';

export interface KnownDrawing extends NumberedDrawing {
  revision: string | null;
  supersededRevisions: string[];
  hasPins: boolean;
}

export interface RegisterMatch {
  kind: 'same' | 'older' | 'newer';
  drawing: KnownDrawing;
  doubt: string | null;
}

/** A sheet without a number goes by its title, as in the register. */
export const nameOfSheet = ({ number, title, sheet }: SheetDetails): DrawingName =>
  drawingNameIn(withSheet(number || title, sheet));

function byRevision(revision: string, drawing: KnownDrawing): Omit<RegisterMatch, 'drawing'> {
  const { order, isSure } = compareRevisions(revision, drawing.revision ?? '');
  if (order === 0) return { kind: 'same', doubt: null };
  if (!revision)
    return {
      kind: 'same',
      doubt: `It gives no revision. The project has Rev ${drawing.revision}.`,
    };
  if (drawing.supersededRevisions.some((past) => revisionKey(past) === revisionKey(revision)))
    return { kind: 'older', doubt: null };
  const doubt = drawing.revision
    ? `Check whether Rev ${revision} or Rev ${drawing.revision} is the later.`
    : 'The drawing in the project gives no revision, so it may be this one.';
  return { kind: order > 0 ? 'newer' : 'older', doubt: isSure ? null : doubt };
}

/** `set` is every sheet under review. The function returned gives null for a new drawing. */
export function registerMatcher(
  register: readonly KnownDrawing[],
  set: readonly DrawingName[],
): (details: SheetDetails, name: DrawingName) => RegisterMatch | null {
  const byId = new Map(register.map((drawing) => [drawing.id, drawing]));
  const named = namedDrawings(register).map((name) => ({ ...name, drawing: byId.get(name.id)! }));
  const [known, incoming] = [groupBy(named, ({ key }) => key), groupBy(set, ({ key }) => key)];

  return (details, { key, sheet }) => {
    const alike = known.get(key);
    if (!alike) return null;
    const titled = alike.filter(
      ({ drawing }) => weldIdKey(drawing.title) === weldIdKey(details.title),
    );
    // A drawing that does not say its sheet is sheet 1, or the only sheet that the set has of it.
    const unsaid = incoming.get(key)?.every((other) => other.sheet === sheet) ? sheet : '1';
    const found = sheet
      ? alike.find((other) => (other.sheet ?? unsaid) === sheet)
      : (titled[0] ?? alike[0]);
    if (!found) return null;

    const { drawing } = found;
    const hasOwnTitle = details.title !== details.number && drawing.title !== drawing.number;
    const isSure = sheet
      ? found.sheet === sheet
      : titled.length === 1 || (alike.length === 1 && !hasOwnTitle);
    const { kind, doubt } = byRevision(details.revision, drawing);
    const otherSheet = `Check that it is the same sheet as ${numberOrTitle(drawing)}, “${drawing.title}”.`;
    return { kind, drawing, doubt: doubt ?? (isSure ? null : otherSheet) };
  };
}
