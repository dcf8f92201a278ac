import { drawingNameIn, namedDrawings, withSheet } from '@/domain/drawings/drawing-numbers';
import type { ExportedWeld, LogSnapshot } from '@/domain/weld-log/weld-log';
import { weldIdKey } from '@/domain/welds/weld-ids';
import { groupBy } from '@/lib/group-by';

type DrawingCells = Record<'number' | 'sheet' | 'revision', string | null>;

/** Returns a function that names a weld's drawing, so that no two welds of one ID have the same. */
export function drawingsOf({ drawings, welds }: LogSnapshot): (weld: ExportedWeld) => DrawingCells {
  const named = namedDrawings(drawings);
  const byKey = groupBy(named, ({ key }) => key);
  const revisions = new Map(drawings.map(({ id, revision }) => [id, revision]));
  const byId = new Map<string | null, DrawingCells>(
    named.map(({ id, key, text, sheet }) => {
      const needsSheet = byKey.get(key)?.length !== 1 && drawingNameIn(text).sheet !== sheet;
      return [
        id,
        { number: text, sheet: needsSheet ? sheet : null, revision: revisions.get(id) ?? null },
      ];
    }),
  );
  const keyOf = ({ number, sheet }: DrawingCells, code: string): string =>
    `${weldIdKey(withSheet(number ?? '', sheet))} ${weldIdKey(code)}`;
  const isAnyWaiting = welds.some(({ drawingId, loggedDrawing }) => !drawingId && loggedDrawing);
  const onDrawings = new Set(
    (isAnyWaiting ? welds : []).flatMap(({ drawingId, code }) => {
      const cells = byId.get(drawingId);
      return cells ? keyOf(cells, code) : [];
    }),
  );

  function waiting({ loggedDrawing, code }: ExportedWeld): DrawingCells {
    const [, number = loggedDrawing, sheet = null] =
      /^(.+) \/ ([1-9]\d*)$/.exec(loggedDrawing ?? '') ?? [];
    const cells = { number, sheet, revision: null };
    // The weld is off its drawing because another weld has its ID there.
    return onDrawings.has(keyOf(cells, code))
      ? { ...cells, number: loggedDrawing, sheet: 'not placed' }
      : cells;
  }
  return (weld) => byId.get(weld.drawingId) ?? waiting(weld);
}
