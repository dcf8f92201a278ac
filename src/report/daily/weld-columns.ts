import type { ReportWeld } from '@/domain/reports/report';
import { weldRuns } from '@/domain/welds/weld-runs';

import type { Composition } from '../composition';
import type { Column } from '../parts/table';

/** The columns of a line that several welds of one drawing share. */
export function weldColumns({
  snapshot,
  type,
  names,
}: Composition): Record<'welds' | 'drawing', Column<{ welds: readonly ReportWeld[] }>> {
  const places = snapshot.daily?.places ?? {};
  return {
    welds: {
      head: 'Welds',
      text: ({ welds }) => weldRuns(welds.map(({ id, code }) => ({ code, place: places[id] }))),
      style: type.strong,
    },
    drawing: {
      head: 'Drawing',
      text: ({ welds: [weld] }) => weld && (names.drawing(weld.drawingId) ?? weld.loggedDrawing),
    },
  };
}
