import { revisionEndText, revisionName } from '@/domain/revisions/revisions';

import { mapTarget, type Section } from '../composition';
import { paragraph } from '../layout/strips';
import { pageReference } from '../parts/page-reference';
import { writeTable } from '../parts/table';

const TITLE = 'Drawing register';

export const drawingRegister: Section = {
  title: TITLE,
  fillsCoverPage: true,
  work: ({ drawings }) => drawings.length,
  write(composition) {
    const { snapshot, type, hasMap } = composition;
    return writeTable(composition, {
      title: TITLE,
      avoidsBreak: true,
      whenEmpty: 'This report has no drawings.',
      items: snapshot.drawings.map((drawing) => ({
        ...drawing,
        others: snapshot.pastRevisions
          .filter(({ drawingId }) => drawingId === drawing.id)
          .map((past) => `${revisionName(past)}, ${revisionEndText(past)}`)
          .reverse(),
        weldCount: composition.weldsOn(drawing.id).length,
      })),
      link: ({ id }) => (hasMap(id) ? mapTarget(id) : undefined),
      columns: [
        { head: 'Number', text: ({ number }) => number, style: type.strong },
        { head: 'Title', text: ({ title }) => title },
        { head: 'Revision', text: ({ revision }) => revision },
        { head: 'Other revisions', text: ({ others }) => others.join('\n'), style: type.soft },
        { head: 'Welds', text: ({ weldCount }) => String(weldCount), align: 'right' },
        {
          head: 'Map page',
          text: () => '0000',
          align: 'right',
          cell: ({ id, weldCount }, width) =>
            hasMap(id)
              ? [pageReference(composition, mapTarget(id), width)]
              : paragraph(weldCount > 0 ? 'No pins' : 'None', type.soft, width, 'right'),
        },
      ],
    });
  },
};
