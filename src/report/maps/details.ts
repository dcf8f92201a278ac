import { contains, grown, pointOn, sharedPart, type Box, type Size } from '@/lib/plane';

import { placeBalloons, type Spot } from './balloons';
import { spanOf } from './crowding';
import { detailView, viewAt, type Overview, type View } from './detail-view';
import { TILE_SIZES, WHOLE_PAGE, windowOf } from './tiles';

/** From a detail's outermost dots to its outline on the overview. */
const KEY_MARGIN = 5;
/** Dots this far apart on the overview, with most of their span empty, get a detail each. */
const WIDE_GAP = 90;

export interface Detail {
  spots: Spot[];
  /** Its outline on the overview. */
  key: Box;
  /** The least tile in which it reads, and how it looks there, in the page's first cell. */
  size: Size;
  view: View;
}

interface Cut {
  axis: 'x' | 'y';
  /** A fraction of the sheet. */
  at: number;
  isWide: boolean;
}

/** Splits a group across the side that fits a page worse, at a wide gap near the middle. */
function cutThrough(spots: readonly Spot[], { sheet, bounds }: Overview): Cut | null {
  const span = spanOf(spots, sheet);
  const axis = span.width / bounds.width >= span.height / bounds.height ? 'x' : 'y';
  const places = spots.map(({ place }) => place[axis]).sort((a, b) => a - b);
  const [first = 0, last = 0] = [places[0], places.at(-1)];
  let best = { at: 0, gap: 0, worth: 0 };
  places.forEach((place, index) => {
    const before = places[index - 1] ?? place;
    const [gap, at] = [place - before, (place + before) / 2];
    const worth = gap * Math.min(at - first, last - at) ** 8;
    if (worth > best.worth) best = { at, gap, worth };
  });
  if (best.worth === 0) return null;
  const length = axis === 'x' ? sheet.width : sheet.height;
  const isWide = best.gap > (last - first) / 2 && best.gap * length > WIDE_GAP;
  return { axis, at: best.at, isWide };
}

function detailOf(spots: Spot[], key: Box, overview: Overview): Detail | null {
  const windowFor = (size: Size): Box => windowOf({ x: 0, y: 0, ...size }, overview.bounds);
  for (const size of TILE_SIZES) {
    const view = detailView(spots, windowFor(size), overview);
    if (view) return { spots, key, size, view };
  }
  if (spots.length > 1) return null;
  // A balloon that is alone on a page covers nothing, wherever it goes.
  const { window, sheet } = viewAt(spots, windowFor(WHOLE_PAGE), overview.sheet);
  const pins = placeBalloons(spots, sheet, { bounds: window });
  return { spots, key, size: WHOLE_PAGE, view: { window, sheet, pins } };
}

/**
 * Plans details that show all of `needy`, and any of `others` among them. A group too large for one
 * detail is cut in two, and welds in the very same place are spread over several.
 */
export async function planDetails(
  needy: readonly Spot[],
  others: readonly Spot[],
  overview: Overview,
  progress: () => Promise<void>,
): Promise<Detail[]> {
  if (needy.length === 0) return [];
  await progress();
  const key = sharedPart(grown(spanOf(needy, overview.sheet), KEY_MARGIN), overview.bounds);
  const among = others.filter(({ place }) => contains(key, pointOn(overview.sheet, place)));
  const spots = [...needy, ...among];
  const cut = cutThrough(needy, overview);
  const detail = cut?.isWide ? null : detailOf(spots, key, overview);
  if (detail) return [detail];

  const half = spots.length / 2;
  const isFirst = (spot: Spot, index: number): boolean =>
    cut ? spot.place[cut.axis] < cut.at : index < half;
  const details: Detail[] = [];
  for (const side of [true, false]) {
    const onSide = (some: readonly Spot[]): Spot[] =>
      some.filter((spot, index) => isFirst(spot, index) === side);
    const parts = cut ? ([onSide(needy), onSide(among)] as const) : ([onSide(spots), []] as const);
    details.push(...(await planDetails(parts[0], parts[1], overview, progress)));
  }
  return details;
}

/** The detail in the window that it was given, which may be larger than it needs. */
export function viewIn({ spots, view }: Detail, window: Box, overview: Overview): View {
  const isLarger = window.width > view.window.width || window.height > view.window.height;
  const larger = isLarger && detailView(spots, window, overview);
  if (larger) return larger;
  const [dx, dy] = [window.x - view.window.x, window.y - view.window.y];
  const moved = <At extends { x: number; y: number }>(at: At): At => ({
    ...at,
    x: at.x + dx,
    y: at.y + dy,
  });
  const pins = view.pins.map((pin) => ({
    ...pin,
    dot: moved(pin.dot),
    leaderEnd: moved(pin.leaderEnd),
    balloon: moved(pin.balloon),
    textAt: moved(pin.textAt),
    mark: moved(pin.mark),
  }));
  return { window, sheet: moved(view.sheet), pins };
}
