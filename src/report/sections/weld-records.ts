import type { PrintableEntry } from '@/domain/entries/entry-fields';
import type { StoredPath } from '@/domain/records';
import type { ReportSnapshot, ReportWeld } from '@/domain/reports/report';
import {
  hasRecord,
  printedEntries,
  printedFile,
  printedLines,
  printedPhotos,
} from '@/domain/reports/report-lines';
import { openStatusIds } from '@/domain/statuses/fixed-statuses';

import { recordTarget, type Composition, type Section } from '../composition';
import { INSET, RULE, SECTION_GAP } from '../house-style';
import { groupsOf } from '../layout/groups';
import { rowHeight, rowsHeight, type Row } from '../layout/rows';
import { paragraph } from '../layout/strips';
import { withCloseUp } from '../maps/close-up';
import { namesIn } from '../names';
import { entryHeadRow, entryRow, findings, handStatusRow } from '../parts/entry-rows';
import { factRows } from '../parts/facts';
import { continued, heading } from '../parts/headings';
import { LARGE, photoBesideText, photoGroups, photoRow, type PhotoRow } from '../parts/photo-rows';
import { band, lineageRows, weldFacts } from '../parts/record-head';
import { stageMarksKey } from '../parts/stage-marks';

const TITLE = 'Weld records';
const RECORD_GAP = 10;
const LARGEST_HOLE = 140;
const FACT_WIDTH = 90;
const RECORD_WORK = 3;
const PHOTO_WORK = 3;

function workOf(weld: ReportWeld, snapshot: ReportSnapshot): number {
  const photos = printedEntries(weld, snapshot).flatMap((entry) =>
    printedPhotos(entry, snapshot.choices),
  );
  return RECORD_WORK + photos.length * PHOTO_WORK;
}

const recorded = (snapshot: ReportSnapshot): ReportWeld[] =>
  snapshot.welds.filter((weld) => hasRecord(weld, snapshot));

/** An entry or a hand-set status, with the rows of its photos. */
interface Line {
  row: Row;
  photos: PhotoRow[];
  /** The findings stand beside the first photo, so no page ends between it and `row`. */
  needsFirstPhoto?: boolean;
}

async function entryLine(
  composition: Composition,
  entry: PrintableEntry,
  weld: ReportWeld,
): Promise<Line> {
  const { snapshot, advance } = composition;
  const { choices } = snapshot;
  const all = printedPhotos(entry, choices);
  const [first, ...others] = all;
  // One to a row is larger still.
  const isLarge =
    first &&
    choices.photosPerRow > 1 &&
    openStatusIds(snapshot.statuses).includes(entry.statusId ?? '');
  const lead =
    isLarge &&
    (await photoBesideText(composition, first, (room) => findings(composition, entry, weld, room)));
  const photos = lead ? [lead] : [];
  if (lead) await advance(PHOTO_WORK);
  for (const some of isLarge ? groupsOf(lead ? others : all, 2) : photoGroups(all, choices)) {
    photos.push(await photoRow(composition, some, isLarge ? LARGE : undefined));
    await advance(some.length * PHOTO_WORK);
  }
  return lead
    ? { row: entryHeadRow(composition, entry), photos, needsFirstPhoto: true }
    : { row: entryRow(composition, entry, weld), photos };
}

async function linesOf(composition: Composition, weld: ReportWeld): Promise<Line[]> {
  const lines: Line[] = [];
  for (const { entry, handStatus } of printedLines(weld, composition.snapshot)) {
    lines.push(
      entry
        ? await entryLine(composition, entry, weld)
        : { row: handStatusRow(composition, handStatus, weld), photos: [] },
    );
  }
  return lines;
}

function notInspected({ snapshot, type, width }: Composition): Line {
  const when = snapshot.choices.preset.kind === 'daily' ? ' in this period' : '';
  const strips = paragraph(`No inspection recorded${when}.`, type.soft, width);
  return { row: { cells: [{ x: INSET, strips }], padding: 4, ruleAbove: RULE.hair }, photos: [] };
}

/** `after` is the height of the closing sections, which stay on a page with the record's end. */
async function writeRecord(
  composition: Composition,
  weld: ReportWeld,
  above: Row[],
  after: number,
): Promise<void> {
  const { flow, type, names } = composition;
  const [first = notInspected(composition), ...rest] = await linesOf(composition, weld);
  const last = rest.at(-1) ?? first;
  // A weld's head goes to the next page with its first entry, and an entry with its photos unless
  // that leaves a hole.
  function keepTogether(before: Row[], line: Line): void {
    const rows = [...before, line.row];
    const height = rowsHeight(rows);
    const [photos] = line.photos;
    if (after > 0 && line === last) {
      flow.makeRoomForEnd(height + rowsHeight(line.photos.map((each) => each(Infinity))) + after);
    }
    if (photos && line.needsFirstPhoto) {
      if (flow.room < flow.body.height / 2)
        flow.makeRoom(height + rowHeight(photos(flow.room - height)), 1);
    } else if (flow.room <= LARGEST_HOLE)
      flow.keep(photos ? [...rows, photos(flow.room - height)] : rows);
    else if (before.length > 0) flow.makeRoom(height, 1 / 3);
  }

  const facts = withCloseUp(composition, weld, (narrowed) => {
    const columns = Math.round(narrowed.width / FACT_WIDTH);
    return factRows(narrowed, weldFacts(composition, weld), { columns, style: type.body });
  });
  const head = [...above, band(composition, weld), ...facts, ...lineageRows(composition, weld)];
  keepTogether(head, first);
  await flow.block(head, [continued(composition, names.weld(weld))], async () => {
    for (const line of [first, ...rest]) {
      if (line !== first || line.needsFirstPhoto) keepTogether([], line);
      flow.addRow(line.row, line === last && line.photos.length === 0 ? after : 0);
      for (const photos of line.photos) {
        if (after > 0 && photos === last.photos.at(-1))
          flow.makeRoomForEnd(rowHeight(photos(Infinity)) + after);
        flow.add(photos(flow.room));
      }
    }
  });
}

function photoFiles(snapshot: ReportSnapshot): StoredPath[] {
  const { welds, choices } = snapshot;
  const files: StoredPath[] = [];
  for (const weld of welds) {
    for (const entry of printedEntries(weld, snapshot)) {
      for (const photo of printedPhotos(entry, choices)) files.push(printedFile(photo, choices));
    }
  }
  return files;
}

export const weldRecords: Section = {
  title: TITLE,
  photoFiles,
  isWanted: (snapshot) => snapshot.welds.some((weld) => hasRecord(weld, snapshot)),
  work: (snapshot) => recorded(snapshot).reduce((sum, weld) => sum + workOf(weld, snapshot), 0),
  bookmarks(snapshot) {
    const names = namesIn(snapshot);
    return recorded(snapshot).map((weld) => ({
      title: names.weld(weld),
      target: recordTarget(weld.id),
    }));
  },
  async write(composition) {
    const { snapshot, flow, advance } = composition;
    const welds = recorded(snapshot);
    for (const [index, weld] of welds.entries()) {
      flow.skip(index === 0 ? SECTION_GAP : RECORD_GAP);
      const above = index === 0 ? [heading(composition, TITLE, stageMarksKey(composition))] : [];
      const after = index === welds.length - 1 ? composition.closingHeight() : 0;
      await writeRecord(composition, weld, above, after);
      await advance(RECORD_WORK);
    }
  },
};
