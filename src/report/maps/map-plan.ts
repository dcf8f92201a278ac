import { gapBetween } from '@/domain/pins/balloon-room';
import { balloonPlace } from '@/domain/pins/pin-arrangement';
import type { Pin } from '@/domain/pins/pin-geometry';
import { PIN } from '@/domain/pins/pin-shape';
import { grown, pointOn, type Box } from '@/lib/plane';

import { isDragged, PIN_SCALE, placeBalloons, unreadable, type Spot } from './balloons';
import { coversTooMuch, crowdedSpots, spanOf } from './crowding';
import type { Overview, View } from './detail-view';
import { planDetails, viewIn, type Detail } from './details';
import { letterOf, placeTags } from './key-tags';
import { packTiles, windowOf } from './tiles';

/** Two flanges and a web, or a cut-out weld and its replacements, are no crowd. */
const MOST_ON_ONE_PLACE = 4;
/** A sheet shrunk more than this has lettering too small to read. */
const MOST_SHRUNK = 2.4;
/** Of such a sheet's width and height: a part no larger is shown enlarged. */
const SMALL_PART = 0.5;
/** Fewer say nothing of the part's size, and each has its close-up anyway. */
const FEWEST_IN_A_PART = 6;
/** If more than this share of the welds is in details, the rest go there too, to avoid confusion. */
const MOST_IN_DETAILS = 0.6;

export interface LetteredDetail extends View {
  letter: string;
  /** On the overview: its outline, and the box of its letter. */
  key: Box;
  tag: Box;
}

/** Each spot has one balloon: on the overview, or in one detail. */
export interface MapPlan {
  pins: Pin<Spot>[];
  detailPages: LetteredDetail[][];
}

const dotBoxes = (spots: readonly Spot[], sheet: Box): Box[] =>
  spots.map(({ place }) =>
    grown({ ...pointOn(sheet, place), width: 0, height: 0 }, PIN.dotRadius * PIN_SCALE),
  );

function without(spots: readonly Spot[], some: readonly Spot[]): Spot[] {
  const gone = new Set(some.map(({ weld }) => weld));
  return spots.filter(({ weld }) => !gone.has(weld));
}

function needingDetails(spots: readonly Spot[], overview: Overview): readonly Spot[] {
  const { sheet, bounds, naturalZoom } = overview;
  const span = spanOf(spots, sheet);
  const isSmallPart =
    spots.length >= FEWEST_IN_A_PART &&
    naturalZoom > MOST_SHRUNK &&
    Math.max(span.width / sheet.width, span.height / sheet.height) <= SMALL_PART;
  if (isSmallPart || coversTooMuch(spots, bounds)) return spots;
  const crowded = crowdedSpots(spots, sheet, MOST_ON_ONE_PLACE);
  return crowded.length > MOST_IN_DETAILS * spots.length ? spots : crowded;
}

/** A balloon stays where the user dragged it, unless at this size it would hide a dot. */
function overviewPins(
  spots: readonly Spot[],
  { sheet, bounds }: Overview,
  obstacles: Box[],
): Pin<Spot>[] {
  const dots = dotBoxes(spots, sheet);
  let asked = spots.map((spot): Spot => {
    const dragged = balloonPlace(spot.weld);
    return dragged ? { ...spot, balloonX: dragged.x, balloonY: dragged.y } : spot;
  });
  for (;;) {
    const pins = placeBalloons(asked, sheet, { bounds, obstacles });
    const hidesDot = (pin: Pin<Spot>): boolean =>
      isDragged(pin) && dots.some((dot) => gapBetween(pin.balloon, dot) < 0);
    if (!pins.some(hidesDot)) return pins;
    asked = pins.map((pin) => (hidesDot(pin) ? { ...pin.weld, balloonX: null } : pin.weld));
  }
}

/** In rows down the sheet, so that the letters run roughly as one reads. */
function inReadingOrder(details: readonly Detail[], { sheet }: Overview): Detail[] {
  const row = ({ key }: Detail): number => Math.round(((key.y - sheet.y) / sheet.height) * 4);
  return [...details].sort((a, b) => row(a) - row(b) || a.key.x - b.key.x);
}

export async function planMap(
  spots: readonly Spot[],
  overview: Overview,
  progress: () => Promise<void>,
): Promise<MapPlan> {
  const { sheet, bounds } = overview;
  const details: Detail[] = [];
  let [onOverview, needy] = [spots, needingDetails(spots, overview)];
  for (;;) {
    const more = await planDetails(needy, without(onOverview, needy), overview, progress);
    details.push(...more);
    onOverview = without(
      onOverview,
      more.flatMap((detail) => detail.spots),
    );

    const pages = packTiles(inReadingOrder(details, overview), ({ size }) => size);
    const packed = pages.flat();
    const tags = placeTags(
      packed.map(({ item }) => item.key),
      dotBoxes(onOverview, sheet),
      bounds,
    );
    const obstacles = [
      ...tags.map((tag) => grown(tag, 1.5)),
      ...dotBoxes(without(spots, onOverview), sheet),
    ];
    const pins = overviewPins(onOverview, overview, obstacles);
    const failed = new Set(unreadable(pins).map((pin) => pin.weld.weld));
    needy = onOverview.filter(({ weld }) => failed.has(weld));
    if (needy.length > 0) continue;

    let index = 0;
    const detailPages: LetteredDetail[][] = [];
    for (const page of pages) {
      await progress();
      detailPages.push(
        page.map(({ item, tile }) => ({
          ...viewIn(item, windowOf(tile, bounds), overview),
          key: item.key,
          tag: tags[index] as Box,
          letter: letterOf(index++),
        })),
      );
    }
    return { pins, detailPages };
  }
}
