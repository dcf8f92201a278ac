import type { ReportSnapshot } from '@/domain/report';
import { printedLines } from '@/domain/report-lines';

import type { Section } from '../composition';
import { namesIn } from '../parts/names';
import { writeTable } from '../parts/table';

const TITLE = 'References';

/** Its heading and head, and a line or two. */
const USUAL_HEIGHT = 96;

/** Each reference as typed, with the welds whose record gives it. */
function citations(snapshot: ReportSnapshot): [reference: string, codes: string[]][] {
  const { welds, choices } = snapshot;
  const names = namesIn(snapshot);
  const cited = new Map<string, string[]>();
  for (const weld of welds) {
    const ofEntries = printedLines(weld, choices).map(({ entry }) => entry?.specRef);
    for (const reference of new Set([weld.specRef, ...ofEntries])) {
      if (!reference) continue;
      if (!cited.has(reference)) cited.set(reference, []);
      cited.get(reference)?.push(names.weld(weld));
    }
  }
  return [...cited].sort(([a], [b]) => (a < b ? -1 : 1));
}

export const references: Section = {
  title: TITLE,
  work: (snapshot) => citations(snapshot).length,
  closingHeight: () => USUAL_HEIGHT,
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
