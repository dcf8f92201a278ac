import type { Drawing, Id, Weld } from '@/domain/records';
import {
  fullDrawingName,
  joinParts,
  numberOrTitle,
  shortDrawingName,
} from '@/domain/records/wording';
import type { ReportSnapshot } from '@/domain/reports/report';
import { groupBy } from '@/lib/group-by';

export interface Names {
  /** The shortest name that no other drawing of the project has. */
  drawing(id: Id | null): string | undefined;
  /** With its drawing, where IDs restart on each. */
  weld(weld: Pick<Weld, 'code' | 'drawingId'> & Partial<Pick<Weld, 'loggedDrawing'>>): string;
}

export const NO_DRAWING = 'Not on a drawing';

const NAMES = [shortDrawingName, fullDrawingName];

function distinctNames(
  drawings: readonly Drawing[],
  shortestFirst = NAMES,
): Map<Id | null, string> {
  const names = new Map<Id | null, string>();
  for (const nameOf of shortestFirst) {
    const byName = groupBy(drawings, nameOf);
    for (const drawing of drawings) {
      const name = nameOf(drawing);
      if (!names.has(drawing.id) && byName.get(name)?.length === 1) names.set(drawing.id, name);
    }
  }
  drawings.forEach((drawing, index) => {
    if (!names.has(drawing.id))
      names.set(drawing.id, `${shortDrawingName(drawing)} (${index + 1})`);
  });
  return names;
}

export function namesIn({ project, drawings, omitted }: ReportSnapshot): Names {
  const all = [...drawings, ...omitted.drawings, ...omitted.bareDrawings];
  const names = distinctNames(all.sort((a, b) => a.sortOrder - b.sortOrder));
  // A weld outlives its drawing's revisions, so its name has one only to tell two drawings apart.
  const ofWelds = distinctNames(all, [numberOrTitle, ...NAMES]);
  return {
    drawing: (id) => names.get(id),
    weld: ({ code, drawingId, loggedDrawing }) =>
      project.weldIdScope === 'drawing'
        ? joinParts(code, ofWelds.get(drawingId) ?? loggedDrawing)
        : code,
  };
}
