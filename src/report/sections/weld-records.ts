import { pinPlace } from '@/domain/pin-arrangement';
import type { ReportChoices, ReportWeld } from '@/domain/report';
import { weldersText } from '@/domain/weld-facts';
import { joinParts } from '@/domain/wording';

import { mapTarget, recordTarget, type Composition, type Section } from '../composition';
import { COLOR, INSET, RULE, SECTION_GAP } from '../house-style';
import { widthOf } from '../layout/lines';
import { rowsHeight, type Row } from '../layout/rows';
import { paragraph } from '../layout/strips';
import { entryRow, handStatusRow } from '../parts/entry-rows';
import { factRows, type Fact } from '../parts/facts';
import { continued, heading } from '../parts/headings';
import { photoGroups, photoRow, type PhotoRow } from '../parts/photo-rows';
import { KEY_WIDTH, statusKey } from '../parts/status-key';
import { shortDrawingName } from '../parts/wording';
import { printedLines, printedPhotos } from '../printed-lines';

const TITLE = 'Weld records';
const RECORD_GAP = 10;
const LARGEST_HOLE = 200;
const LABEL_WIDTH = 62;
const RECORD_WORK = 3;
const PHOTO_WORK = 3;

function workOf(weld: ReportWeld, choices: ReportChoices): number {
  const lines = printedLines(weld, choices);
  const photos = lines.flatMap(({ entry }) => (entry ? printedPhotos(entry, choices) : []));
  return RECORD_WORK + photos.length * PHOTO_WORK;
}

/** The weld's ID and its status now, which the entries under it may not share. */
function band(composition: Composition, weld: ReportWeld): Row {
  const { type, width } = composition;
  const status = composition.status(weld.statusId);
  const style = { ...type.strong, leading: type.subheading.leading };
  const wanted = widthOf(status.name, style) + KEY_WIDTH + INSET + 1;
  const room = Math.min(width / 2, Math.max(width / 6 - INSET, wanted));
  const label = { ...type.label, leading: style.leading };
  const labelAt = width - room - LABEL_WIDTH;
  return {
    cells: [
      { x: INSET, strips: paragraph(weld.code, type.subheading, labelAt - INSET) },
      { x: labelAt, strips: paragraph('Current status', label, LABEL_WIDTH - INSET, 'right') },
      { x: width - room, strips: statusKey(composition, status, room - INSET, { style }) },
    ],
    padding: 2.5,
    fill: COLOR.ground,
    ruleAbove: RULE.heavy,
    target: recordTarget(weld.id),
  };
}

function weldFacts(composition: Composition, weld: ReportWeld): Row[] {
  const drawing = composition.drawing(weld.drawingId);
  const place: Fact = drawing
    ? [
        joinParts('Drawing', !pinPlace(weld) && 'no pin'),
        shortDrawingName(drawing),
        mapTarget(drawing.id),
      ]
    : ['Drawing', 'Not on a drawing'];
  const facts: Fact[] = [
    place,
    ['Joint', weld.jointType],
    ['Process', weld.process],
    ['Size', weld.size],
    ['Welder', weldersText(weld.welders)],
    ['Reference', weld.specRef],
  ];
  return factRows(composition, facts, { columns: 6, style: composition.type.body });
}

/** An entry or a hand-set status, with the rows of its photos. */
interface Line {
  row: Row;
  photos: PhotoRow[];
}

async function linesOf(composition: Composition, weld: ReportWeld): Promise<Line[]> {
  const { snapshot, advance } = composition;
  const lines: Line[] = [];
  for (const { entry, hand } of printedLines(weld, snapshot.choices)) {
    const row = entry ? entryRow(composition, entry, weld) : handStatusRow(composition, hand);
    const photos: PhotoRow[] = [];
    for (const some of photoGroups(entry ? printedPhotos(entry, snapshot.choices) : [])) {
      photos.push(await photoRow(composition, some));
      await advance(some.length * PHOTO_WORK);
    }
    lines.push({ row, photos });
  }
  return lines;
}

function notInspected({ type, width }: Composition): Line {
  const strips = paragraph('No inspection recorded.', type.soft, width);
  return { row: { cells: [{ x: INSET, strips }], padding: 4, ruleAbove: RULE.hair }, photos: [] };
}

async function writeRecord(
  composition: Composition,
  weld: ReportWeld,
  above: Row[],
): Promise<void> {
  const { flow } = composition;
  const [first = notInspected(composition), ...rest] = await linesOf(composition, weld);
  // Photos take their entry to the next page with them, unless that would leave a hole.
  function keepWithPhotos(rows: Row[], [photos]: PhotoRow[]): void {
    if (!photos || flow.room > LARGEST_HOLE) return;
    flow.keep([...rows, photos(flow.room - rowsHeight(rows))]);
  }

  const opening = [...above, band(composition, weld), ...weldFacts(composition, weld), first.row];
  keepWithPhotos(opening, first.photos);
  await flow.block(opening, [continued(composition, weld.code)], async () => {
    for (const photos of first.photos) flow.add(photos(flow.room));
    for (const line of rest) {
      keepWithPhotos([line.row], line.photos);
      flow.add(line.row);
      for (const photos of line.photos) flow.add(photos(flow.room));
    }
  });
}

export const weldRecords: Section = {
  title: TITLE,
  isWanted: ({ welds }) => welds.length > 0,
  work: ({ welds, choices }) => welds.reduce((sum, weld) => sum + workOf(weld, choices), 0),
  async write(composition) {
    const { snapshot, flow, advance } = composition;
    for (const [index, weld] of snapshot.welds.entries()) {
      flow.skip(index === 0 ? SECTION_GAP : RECORD_GAP);
      await writeRecord(composition, weld, index === 0 ? [heading(composition, TITLE)] : []);
      await advance(RECORD_WORK);
    }
  },
};
