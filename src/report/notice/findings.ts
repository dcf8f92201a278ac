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
const TALLEST_BESIDE = 190;

type Line = ReturnType<typeof printedLines>[number];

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

const lineRow = (composition: Composition, weld: ReportWeld, { entry, handStatus }: Line): Row =>
  entry ? entryRow(composition, entry, weld) : handStatusRow(composition, handStatus, weld);

const factsOf = (composition: Composition, weld: ReportWeld, columns: number): Row[] => [
  ...factRows(composition, weldFacts(composition, weld), { columns, style: composition.type.body }),
  ...lineageRows(composition, weld),
];

/** The facts and those lines, with the close-up at their right. */
function besidePlace(
  composition: Composition,
  weld: ReportWeld,
  lines: readonly Line[],
  place: Place,
): Row {
  const width = composition.width - SMALL_PLACE.width - INSET;
  const narrowed = { ...composition, width: width - INSET };
  const rows = [
    ...factsOf(narrowed, weld, 4),
    ...lines.map((line) => lineRow(narrowed, weld, line)),
  ];
  const strips = rows.map((row): Strip => ({
    height: rowHeight(row),
    draw: (canvas, x, y) => void drawRow(canvas, row, x, y, narrowed.width),
  }));
  return {
    cells: [
      { x: 0, strips },
      { x: width, strips: [gap(4), ...place(SMALL_PLACE)] },
    ],
  };
}

/** What stands under the weld's band, and the lines that are left to follow at full width. */
function openingOf(
  composition: Composition,
  weld: ReportWeld,
  place: Place | null,
): { rows: Row[]; lines: readonly Line[] } {
  const lines = printedLines(weld, composition.snapshot);
  if (!place) return { rows: factsOf(composition, weld, 6), lines };
  const whole = besidePlace(composition, weld, lines, place);
  return rowHeight(whole) <= TALLEST_BESIDE
    ? { rows: [whole], lines: [] }
    : { rows: [besidePlace(composition, weld, [], place)], lines };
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
  const { rows, lines } = openingOf(composition, weld, firstPhoto ? null : place);
  // Rows that wait to go on one page with what follows them.
  let lead: Row[] = [
    ...(isFirst ? [{ cells: [], target: TITLE }] : []),
    band(composition, weld),
    ...rows,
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

  if (lines.length === 0) addLead(true);
  for (const [index, line] of lines.entries()) {
    const isLast = index === lines.length - 1;
    lead.push(lineRow(composition, weld, line));
    const photos = line.entry ? printedPhotos(line.entry, snapshot.choices) : [];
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
