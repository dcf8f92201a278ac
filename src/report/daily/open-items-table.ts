import { countOf } from '@/domain/records/wording';
import { isFiltered, type ReportSnapshot, type ReportWeld } from '@/domain/reports/report';
import { isInPeriod } from '@/domain/reports/report-lines';
import { openItemsOf, type OpenItem } from '@/domain/reports/report-open-items';
import { formatDate } from '@/lib/dates';
import { groupBy } from '@/lib/group-by';

import { writeRows, writeText } from './blocks';
import { weldColumns } from './weld-columns';
import { recordTarget, type Composition } from '../composition';
import { itemColumns } from '../parts/open-items';
import { layOutTable } from '../parts/table';

const TITLE = 'Open items';

const isNew = ({ since }: OpenItem, { choices }: ReportSnapshot): boolean =>
  since !== null && isInPeriod(since, choices);

type Line = OpenItem & { welds: ReportWeld[] };

/** Welds that one bulk entry held or rejected share a line. */
function foldItems(items: readonly OpenItem[]): Line[] {
  const like = groupBy(items, ({ weld, ...item }) =>
    JSON.stringify([item, weld.drawingId ?? weld.loggedDrawing]),
  );
  return [...like.values()].flatMap((group) =>
    group[0] ? { ...group[0], welds: group.map(({ weld }) => weld) } : [],
  );
}

/** Those of the report's days, then those still open from before. */
export async function writeOpenItems(composition: Composition, after: number): Promise<void> {
  const { snapshot, hasWeld } = composition;
  const all = openItemsOf(snapshot);
  if (all.length === 0) {
    const none = isFiltered(snapshot.choices) ? 'None within this report’s scope.' : 'None.';
    return writeText(composition, TITLE, none, { after });
  }
  const fresh = all.filter((item) => isNew(item, snapshot));
  const earlier = all.filter((item) => !isNew(item, snapshot));
  const items = foldItems([...fresh, ...earlier]);
  const { welds, drawing } = weldColumns(composition);
  const rows = await layOutTable<Line>(composition, {
    items,
    columns: [
      welds,
      drawing,
      ...itemColumns(composition),
      {
        head: 'Open since',
        text(item) {
          if (isNew(item, snapshot)) return 'New';
          return item.since ? formatDate(item.since) : 'No date';
        },
      },
    ],
    link: ({ weld }) => (hasWeld(weld.id) ? recordTarget(weld.id) : undefined),
  });
  const note = [
    fresh.length > 0 && countOf(fresh.length, 'new', 'new'),
    earlier.length > 0 && countOf(earlier.length, 'from an earlier day', 'from earlier days'),
  ]
    .filter(Boolean)
    .join(', ');
  await writeRows(composition, { ...rows, title: TITLE, note, items }, after);
}
