import type { ReportSnapshot } from '@/domain/reports/report';
import { printedLines } from '@/domain/reports/report-lines';
import { addToGroup } from '@/lib/group-by';

import type { Section } from '../composition';
import { namesIn } from '../names';
import { writeTable } from '../parts/table';

const TITLE = 'References';

/** With the gap above it: of the empty section, of all before the rows, and of a row's padding. */
const HEIGHT = { empty: 66.5, head: 62, row: 6 };
/** In characters. */
const USUAL_LINE = 70;
/** With more lines than this, the section is long enough to start the last page. */
const FEW_LINES = 5;

/** Each reference as typed, with the welds whose record gives it. */
function citations(snapshot: ReportSnapshot): [reference: string, codes: string[]][] {
  const names = namesIn(snapshot);
  const cited = new Map<string, string[]>();
  for (const weld of snapshot.welds) {
    const ofEntries = printedLines(weld, snapshot).map(({ entry }) => entry?.specRef);
    for (const reference of new Set([weld.specRef, ...ofEntries])) {
      if (reference) addToGroup(cited, reference, names.weld(weld));
    }
  }
  return [...cited].sort(([a], [b]) => (a < b ? -1 : 1));
}

export const references: Section = {
  title: TITLE,
  work: (snapshot) => citations(snapshot).length,
  closingHeight({ snapshot, type }) {
    const rows = citations(snapshot).map(([, codes]) =>
      Math.ceil(codes.join(', ').length / USUAL_LINE),
    );
    const lines = rows.reduce((sum, each) => sum + each, 0);
    if (lines > FEW_LINES) return null;
    return lines === 0
      ? HEIGHT.empty
      : HEIGHT.head + rows.length * HEIGHT.row + lines * type.body.leading;
  },
  write: (composition) =>
    writeTable(composition, {
      title: TITLE,
      whenEmpty: 'This report cites no specification.',
      items: citations(composition.snapshot),
      columns: [
        { head: 'Reference', text: ([reference]) => reference, style: composition.type.strong },
        { head: 'Cited for', text: ([, codes]) => codes.join(', ') },
      ],
    }),
};
