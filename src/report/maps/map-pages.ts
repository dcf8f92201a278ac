import { countOf, joinParts } from '@/domain/records/wording';
import { centreOf, contains, grown, pointOn, type Box } from '@/lib/plane';

import type { Composition } from '../composition';
import { COLOR, RULE } from '../house-style';
import type { Spot } from './balloons';
import type { Overview } from './detail-view';
import { TAG_HEIGHT, tagWidth } from './key-tags';
import type { LetteredDetail, MapPlan } from './map-plan';
import { drawDots, drawPins } from './pins';
import type { Sheet } from './sheet';
import { CAPTION_HEIGHT } from './tiles';
import { widthOf } from '../layout/lines';
import { baselineAt } from '../layout/strips';
import { drawLostPicture } from '../parts/lost-picture';

const KEY_PEN = { color: COLOR.accent, width: 1 };
const KEY_HALO = { color: COLOR.paper, width: 2.4 };

/** One drawing's map, ready to draw. */
export interface PlannedMap {
  /** Of the overview. */
  target: string;
  sheet: Sheet;
  overview: Overview;
  spots: readonly Spot[];
  plan: MapPlan;
}

export const detailTarget = ({ target }: PlannedMap, { letter }: LetteredDetail): string =>
  `${target} detail ${letter}`;

/** Square and dark, so that it is never taken for a balloon. */
function drawTag({ flow: { canvas }, type }: Composition, letter: string, box: Box): void {
  const { x, y } = centreOf(box);
  canvas.rectangle(box, { fill: COLOR.accent });
  const style = { ...type.strong, size: 8, color: COLOR.paper };
  canvas.text(letter, x, baselineAt(y, style.size), style, 'centre');
}

function drawOutline({ flow: { canvas } }: Composition, { key, tag }: LetteredDetail): void {
  const [from, to] = [centreOf(tag), centreOf(key)];
  canvas.rectangle(key, { pen: KEY_HALO });
  canvas.rectangle(key, { pen: KEY_PEN });
  if (!contains(grown(key, tag.width), from)) canvas.line(from.x, from.y, to.x, to.y, KEY_PEN);
}

export function drawOverview(composition: Composition, map: PlannedMap): void {
  const {
    flow: { canvas },
    type,
  } = composition;
  const { sheet, bounds } = map.overview;
  if (map.sheet.object) canvas.picture(map.sheet.object, sheet);
  else drawLostPicture(canvas, sheet, 'Drawing', type);
  canvas.rectangle(bounds, { pen: RULE.hair });

  const details = map.plan.detailPages.flat();
  for (const detail of details) {
    drawOutline(composition, detail);
    canvas.link(detail.key, detailTarget(map, detail));
  }
  drawDots(
    composition,
    details.flatMap(({ pins }) => pins.map((pin) => pin.weld)),
    sheet,
  );
  drawPins(composition, map.plan.pins);
  for (const detail of details) {
    drawTag(composition, detail.letter, detail.tag);
    canvas.link(detail.tag, detailTarget(map, detail));
  }
}

function drawCaption(composition: Composition, map: PlannedMap, detail: LetteredDetail): void {
  const {
    flow: { canvas },
    file,
    type,
  } = composition;
  const { letter, window, sheet, pins } = detail;
  const top = window.y - CAPTION_HEIGHT;
  const tag = { x: window.x, y: top + 1, width: tagWidth(letter), height: TAG_HEIGHT };
  const baseline = baselineAt(centreOf(tag).y, type.strong.size);
  const [name, start] = [`Detail ${letter}`, tag.x + tag.width + 5];
  const zoom = Number((sheet.width / map.overview.sheet.width).toFixed(1));
  const note = joinParts(countOf(pins.length, 'weld'), `enlarged ${zoom}×`);
  drawTag(composition, letter, tag);
  canvas.text(name, start, baseline, type.strong);
  canvas.text(note, start + widthOf(name, type.strong) + 7, baseline, type.small);
  const back = file.stamp(`back to ${map.target}`, (stamp) => {
    const style = { ...type.small, color: COLOR.accent };
    stamp.text(`Map, page ${file.pageOf(map.target)}`, 0, 0, style, 'right');
  });
  canvas.stamp(back, window.x + window.width, baseline);
  canvas.target(detailTarget(map, detail), top);
  canvas.link({ ...window, y: top, height: CAPTION_HEIGHT }, map.target);
}

export function drawDetail(
  composition: Composition,
  map: PlannedMap,
  detail: LetteredDetail,
): void {
  const { canvas } = composition.flow;
  const { window, sheet, pins } = detail;
  drawCaption(composition, map, detail);
  if (map.sheet.object) canvas.excerpt(map.sheet.object, sheet, window);
  canvas.rectangle(window, { pen: RULE.plain });
  // Draws neighbouring dots too, or their joints would seem to have been missed.
  const inside = grown(window, -3);
  const inView = map.spots.filter(({ place }) => contains(inside, pointOn(sheet, place)));
  const own = new Set(pins.map((pin) => pin.weld));
  drawDots(
    composition,
    inView.filter((spot) => !own.has(spot)),
    sheet,
  );
  drawPins(composition, pins);
}
