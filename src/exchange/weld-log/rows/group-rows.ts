import { drawingAndSheetKey } from '@/domain/drawings/drawing-numbers';
import { weldIdKey } from '@/domain/welds/weld-ids';
import { mapInSlices, type Progress } from '@/lib/progress';

import type { ReadRow } from './row-differences';

/**
 * The rows of each ID on one drawing, sheet and line or, without a drawing, spool. A row that leaves
 * its line and spool blank goes with the only weld of its ID so far.
 */
export async function groupRows(
  rows: readonly ReadRow[],
  progress: Progress,
): Promise<ReadRow[][]> {
  const groups: ReadRow[][] = [];
  const byId = new Map<string, Map<string, ReadRow[]>>();
  await mapInSlices(rows, progress, (row) => {
    const { weld } = row;
    const id = `${drawingAndSheetKey(weld)} ${weldIdKey(weld.code)} ${weld.exported?.recordId}`;
    const spool = weld.drawing ? null : weld.facts.spool;
    const place = `${weldIdKey(weld.facts.line ?? '')} ${weldIdKey(spool ?? '')}`;
    const namesakes = byId.get(id) ?? new Map<string, ReadRow[]>();
    const [only] = place === ' ' && namesakes.size === 1 ? namesakes.values() : [];
    const group = namesakes.get(place) ?? only ?? [];
    if (group.push(row) > 1) return;
    byId.set(id, namesakes.set(place, group));
    groups.push(group);
  });
  return groups;
}
