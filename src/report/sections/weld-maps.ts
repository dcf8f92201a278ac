import { prefixNote, sharedPrefix } from '@/domain/pins/pin-text';
import type { Drawing, Weld } from '@/domain/records';
import { countOf, fullDrawingName, joinParts } from '@/domain/records/wording';
import { mappedDrawings, type ReportSnapshot } from '@/domain/reports/report';
import type { ReportKind } from '@/domain/reports/report-kinds';
import { fitInside, type Size } from '@/lib/plane';

import { mapTarget, type Composition, type Section } from '../composition';
import { shorten, widthOf } from '../layout/lines';
import { landscape, mapPaperOf } from '../layout/paper';
import { plainRow, rowsHeight, type Row } from '../layout/rows';
import { beside, gap, paragraph } from '../layout/strips';
import { spotsOf } from '../maps/balloons';
import type { View } from '../maps/detail-view';
import { legend } from '../maps/legend';
import { detailTarget, drawDetail, drawOverview, type PlannedMap } from '../maps/map-pages';
import { planMap } from '../maps/map-plan';
import { loadSheet } from '../maps/sheet';
import { statusTime } from '../parts/status-basis';

const TITLE = 'Weld maps';
const MAP_WORK = 100;
const WELD_LISTS: Partial<Record<ReportKind, string>> = {
  daily: 'table of welds',
  package: 'weld log',
  request: 'table of welds',
};
const FOOT_GAP = 6;
/** Of the sheet's natural size: a close-up shows enough around the weld to know the place again. */
const CLOSE_UP = { usual: 0.5, closest: 1 };

function mapHeading({ flow, type }: Composition, words: string, drawing: Drawing): Row {
  const start = widthOf(words, type.heading) + 12;
  const room = flow.body.width - start;
  const style = { ...type.heading, color: type.body.color };
  const name = paragraph(shorten(fullDrawingName(drawing), style, room - 1), style, room);
  return plainRow([...beside(paragraph(words, type.heading, start), start, name), gap(5)]);
}

/** The legend, then what a reader must know about the balloons, then one line more. */
function footOf(
  composition: Composition,
  welds: readonly Weld[],
  notes: string,
  last: string,
): Row[] {
  const { snapshot, flow, type } = composition;
  const strips = [joinParts(notes, statusTime(snapshot)), last || ' '].flatMap((text) =>
    paragraph(text, type.small, flow.body.width),
  );
  return [plainRow([gap(FOOT_GAP)]), ...legend(composition, welds), plainRow(strips)];
}

function notePlaces({ mapPlaces }: Composition, map: PlannedMap): void {
  const { natural, object } = map.sheet;
  function note({ pins, sheet }: Pick<View, 'pins' | 'sheet'>, target: string, name: string): void {
    const shown = Math.min(CLOSE_UP.closest, sheet.width / natural.width);
    const scale = Math.max(CLOSE_UP.usual, shown, map.overview.sheet.width / natural.width);
    const size: Size = { width: natural.width * scale, height: natural.height * scale };
    for (const { weld, place } of pins.map((pin) => pin.weld)) {
      mapPlaces.set(weld.id, { target, name, place, sheet: object, size });
    }
  }
  note({ pins: map.plan.pins, sheet: map.overview.sheet }, map.target, 'Map');
  for (const detail of map.plan.detailPages.flat()) {
    note(detail, detailTarget(map, detail), `Detail ${detail.letter}`);
  }
}

async function writeMap(
  composition: Composition,
  drawing: Drawing,
  isFirst: boolean,
): Promise<void> {
  const welds = composition.weldsOn(drawing.id);
  const { snapshot, flow, type, progress } = composition;
  const sheet = await loadSheet(composition, drawing);
  const upright = mapPaperOf(snapshot.choices);
  const paper = drawing.widthPx > drawing.heightPx ? landscape(upright) : upright;
  const target = mapTarget(drawing.id);
  flow.newPage(paper);
  if (isFirst) flow.canvas.target(TITLE, 0);
  flow.draw({ ...mapHeading(composition, 'Weld map', drawing), target });

  const prefix = sharedPrefix(welds.map(({ code }) => code));
  const spots = spotsOf(welds, prefix, type.strong);
  const unpinned = welds.length - spots.length;
  const list = WELD_LISTS[snapshot.choices.preset.kind] ?? 'weld index';
  const notes = joinParts(
    countOf(welds.length, 'weld'),
    unpinned > 0 && `${unpinned} with no pin, listed in the ${list}`,
    prefixNote(prefix),
  );
  const height = flow.room - rowsHeight(footOf(composition, welds, notes, ''));
  const bounds = { x: flow.body.x, y: flow.y, width: flow.body.width, height };
  const box = fitInside(bounds, sheet.natural);
  const overview = {
    sheet: box,
    bounds,
    naturalZoom: sheet.natural.width / box.width,
    greatestZoom: sheet.widest / box.width,
  };
  const plan = await planMap(spots, overview, progress);
  const map: PlannedMap = { target, sheet, overview, spots, plan };
  function finishPage(counted: readonly Weld[], ...words: [string, string]): void {
    flow.y = bounds.y + height;
    for (const row of footOf(composition, counted, ...words)) flow.draw(row);
    // Nothing else goes on a map's page.
    flow.y = Infinity;
  }

  const enlarged = spots.length - plan.pins.length;
  const hint = `The lettered details that follow have the balloons of ${countOf(enlarged, 'weld')}.`;
  drawOverview(composition, map);
  finishPage(welds, notes, enlarged > 0 ? hint : '');
  for (const details of plan.detailPages) {
    flow.newPage(paper);
    flow.draw(mapHeading(composition, 'Weld map details', drawing));
    for (const detail of details) drawDetail(composition, map, detail);
    const shown = details.flatMap(({ pins }) => pins.map((pin) => pin.weld.weld));
    const here = joinParts(`${countOf(shown.length, 'weld')} on this page`, prefixNote(prefix));
    finishPage(shown, here, 'A dot with no balloon has it on the map or in another detail.');
    await progress();
  }
  notePlaces(composition, map);
}

const mapped = ({ drawings, welds, choices }: ReportSnapshot): readonly Drawing[] =>
  mappedDrawings(drawings, welds, choices);

export const weldMaps: Section = {
  title: TITLE,
  isWanted: (snapshot) => mapped(snapshot).length > 0,
  work: (snapshot) => mapped(snapshot).length * MAP_WORK,
  bookmarks: (snapshot) =>
    mapped(snapshot).map((drawing) => ({
      title: fullDrawingName(drawing),
      target: mapTarget(drawing.id),
    })),
  async write(composition) {
    for (const [index, drawing] of mapped(composition.snapshot).entries()) {
      await writeMap(composition, drawing, index === 0);
      await composition.advance(MAP_WORK);
    }
  },
};
