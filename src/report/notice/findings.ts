// Each weld of a notice: its facts, its place, and its history from the finding on, with large photos.
import type { Photo } from '@/domain/records';
import type { ReportSnapshot, ReportWeld } from '@/domain/reports/report';
import {
  printedEntries,
  printedFile,
  printedLines,
  printedPhotos,
} from '@/domain/reports/report-lines';
import type { Size } from '@/lib/plane';

import { placesIn, type Place } from './place';
import { BLOCK_GAP } from './statement';
import type { Composition, Section } from '../composition';
import { INSET } from '../house-style';
import { groupsOf } from '../layout/groups';
import { drawRow, rowHeight, rowsHeight, type Row } from '../layout/rows';
import { gap, type Strip } from '../layout/strips';
import { entryRow, handStatusRow } from '../parts/entry-rows';
import { factRows } from '../parts/facts';
import { continued } from '../parts/headings';
import { photoRow, type PhotoRow } from '../parts/photo-rows';
import { band, lineageRows, weldFacts } from '../parts/record-head';

const TITLE = 'Findings';
const GUTTER = 6;
/** The close-up of a weld that has no photo to stand beside. */
const SMALL_PLACE: Size = { width: 166, height: 100 };

const photosOf = (weld: ReportWeld, snapshot: ReportSnapshot): Photo[] =>
  printedEntries(weld, snapshot).flatMap((entry) => printedPhotos(entry, snapshot.choices));

/** Two to a row, whatever the project's reports use. */
function largePhotos(
  composition: Composition,
  photos: Photo[],
  width = composition.width,
): Promise<PhotoRow> {
  const { snapshot } = composition;
  const choices = { ...snapshot.choices, photosPerRow: 2 as const };
  return photoRow({ ...composition, width, snapshot: { ...snapshot, choices } }, photos);
}

async function photoBesidePlace(
  composition: Composition,
  photo: Photo,
  place: Place,
): Promise<PhotoRow> {
  const half = (composition.width - 2 * INSET - GUTTER) / 2;
  const rowIn = await largePhotos(composition, [photo], half + 2 * INSET);
  return (room) => {
    const { cells } = rowIn(room);
    const height = cells[0]?.strips[0]?.height ?? SMALL_PLACE.height;
    return {
      cells: [...cells, { x: INSET + half + GUTTER, strips: place({ width: half, height }) }],
    };
  };
}

function factsOf(composition: Composition, weld: ReportWeld, place: Place | null): Row[] {
  const [facts, style] = [weldFacts(composition, weld), composition.type.body];
  if (!place) return factRows(composition, facts, { columns: 6, style });
  const width = composition.width - SMALL_PLACE.width - INSET;
  const strips = factRows({ ...composition, width }, facts, { columns: 4, style }).map(
    (row): Strip => ({
      height: rowHeight(row),
      draw: (canvas, x, y) => void drawRow(canvas, row, x, y, width),
    }),
  );
  return [
    {
      cells: [
        { x: 0, strips },
        { x: width, strips: [gap(4), ...place(SMALL_PLACE)] },
      ],
    },
  ];
}

/** `after` is the height of the signature, which stays on a page with the last weld's end. */
async function writeWeld(
  composition: Composition,
  weld: ReportWeld,
  place: Place | null,
  after: number,
): Promise<void> {
  const { snapshot, flow, names } = composition;
  const [firstPhoto] = photosOf(weld, snapshot);
  const isFirst = weld === snapshot.welds[0];
  // Rows that wait to go on one page with what follows them.
  let lead: Row[] = [
    ...(isFirst ? [{ cells: [], target: TITLE }] : []),
    band(composition, weld),
    ...factsOf(composition, weld, firstPhoto ? null : place),
    ...lineageRows(composition, weld),
  ];
  function addLead(isEnd: boolean, photos?: PhotoRow): void {
    const kept = isEnd ? after : 0;
    const rowsNow = (): Row[] =>
      photos ? [...lead, photos(flow.room - rowsHeight(lead) - kept)] : lead;
    flow.makeRoom(rowsHeight(rowsNow()) + kept);
    flow.add(...rowsNow());
    flow.continuation = [continued(composition, names.weld(weld))];
    lead = [];
  }

  const lines = printedLines(weld, snapshot);
  if (lines.length === 0) addLead(true);
  for (const [index, { entry, handStatus }] of lines.entries()) {
    const isLast = index === lines.length - 1;
    lead.push(
      entry ? entryRow(composition, entry, weld) : handStatusRow(composition, handStatus, weld),
    );
    const photos = entry ? printedPhotos(entry, snapshot.choices) : [];
    const hasPlace = place && firstPhoto && photos[0] === firstPhoto;
    const pairs = groupsOf(hasPlace ? photos.slice(1) : photos, 2);
    if (photos.length === 0) addLead(isLast);
    if (hasPlace)
      addLead(isLast && pairs.length === 0, await photoBesidePlace(composition, firstPhoto, place));
    for (const pair of pairs) {
      addLead(isLast && pair === pairs.at(-1), await largePhotos(composition, pair));
      await composition.progress();
    }
  }
  flow.continuation = [];
}

export const noticeFindings: Section = {
  title: TITLE,
  isWanted: ({ welds }) => welds.length > 0,
  work: ({ welds }) => welds.length,
  photoFiles: (snapshot) =>
    snapshot.welds
      .flatMap((weld) => photosOf(weld, snapshot))
      .map((photo) => printedFile(photo, snapshot.choices)),
  async write(whole) {
    // A notice has no map pages for a drawing's name to lead to.
    const composition = { ...whole, hasMap: () => false };
    const { snapshot, flow, advance } = composition;
    const placeOf = placesIn(composition);
    for (const weld of snapshot.welds) {
      flow.skip(BLOCK_GAP);
      const after = weld === snapshot.welds.at(-1) ? composition.closingHeight() : 0;
      await writeWeld(composition, weld, await placeOf(weld), after);
      await advance(1);
    }
  },
};
