import type { Drawing, Id, StatusLabel, Weld } from '@/domain/records';
import { mappedDrawings, type Relative, type ReportSnapshot } from '@/domain/reports/report';
import { withCutOut } from '@/domain/statuses/fixed-statuses';
import { groupBy } from '@/lib/group-by';

/** A snapshot's records by ID, since searching for each weld would take quadratic time. */
export interface LookUps {
  /** Whether a link can lead to that weld. */
  hasWeld(id: Id): boolean;
  /** One of the user's statuses, or Cut out. */
  status(id: Id): StatusLabel;
  drawing(id: Id | null): Drawing | undefined;
  hasMap(drawingId: Id): boolean;
  weldsOn(drawingId: Id): Weld[];
  wasRevised(drawingId: Id | null): boolean;
  /** The weld that this one replaced, and those that replace it. */
  relatives(weld: Weld): Record<'replaced' | 'replacements', Relative[]>;
}

function lookUpBy<Item, Key extends keyof Item>(
  items: readonly Item[],
  key: Key,
): (value: Item[Key] | null) => Item[] {
  const groups = groupBy<Item, Item[Key] | null>(items, (item) => item[key]);
  return (value) => groups.get(value) ?? [];
}

export function lookUpsIn(snapshot: ReportSnapshot): LookUps {
  const { welds, lineage } = snapshot;
  const weldIds = new Set(welds.map(({ id }) => id));
  const statuses = new Map(withCutOut(snapshot.statuses).map((status) => [status.id, status]));
  const drawings = new Map(snapshot.drawings.map((drawing) => [drawing.id, drawing]));
  const mapped = new Set(
    mappedDrawings(snapshot.drawings, welds, snapshot.choices).map(({ id }) => id),
  );
  const revisionsOf = lookUpBy(snapshot.pastRevisions, 'drawingId');
  const [withId, replacing] = [lookUpBy(lineage, 'id'), lookUpBy(lineage, 'replacesId')];
  return {
    hasWeld: (id) => weldIds.has(id),
    status(id) {
      const status = statuses.get(id);
      if (!status) throw new Error('A weld has a status that no longer exists.');
      return status;
    },
    drawing: (id) => drawings.get(id ?? ''),
    hasMap: (id) => mapped.has(id),
    weldsOn: lookUpBy(welds, 'drawingId'),
    wasRevised: (id) => revisionsOf(id).length > 0,
    relatives: ({ id, replacesId }) => ({
      replaced: withId(replacesId),
      replacements: replacing(id),
    }),
  };
}
