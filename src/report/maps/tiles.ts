import { overlap, type Box, type Size } from '@/lib/plane';

/** A page of details has two columns and two rows, and a detail takes one, two or all four cells. */
export type Tile = Box;

const GUTTER = 10;
/** Above each detail, for its name. */
export const CAPTION_HEIGHT = 15;

export const WHOLE_PAGE: Size = { width: 2, height: 2 };
/** Smallest first. */
export const TILE_SIZES: readonly Size[] = [
  { width: 1, height: 1 },
  { width: 1, height: 2 },
  { width: 2, height: 1 },
  WHOLE_PAGE,
];

const CELLS = [0, 1].flatMap((y) => [0, 1].map((x) => ({ x, y })));

/** What a tile leaves for the drawing, on a page whose details fill `area`. */
export function windowOf(tile: Tile, area: Box): Box {
  const [across, down] = [(area.width + GUTTER) / 2, (area.height + GUTTER) / 2];
  return {
    x: area.x + tile.x * across,
    y: area.y + tile.y * down + CAPTION_HEIGHT,
    width: tile.width * across - GUTTER,
    height: tile.height * down - GUTTER - CAPTION_HEIGHT,
  };
}

const freeTiles = ({ width, height }: Size, taken: readonly Tile[]): Tile[] =>
  CELLS.map((cell) => ({ ...cell, width, height })).filter(
    (tile) =>
      tile.x + width <= 2 && tile.y + height <= 2 && !taken.some((other) => overlap(tile, other)),
  );

export interface Packed<Item> {
  item: Item;
  tile: Tile;
}

/** Widens the tiles of a page until no cell is empty. */
function fill<Item>(page: Packed<Item>[]): Packed<Item>[] {
  for (const each of page) {
    const others = page.filter((other) => other !== each).map(({ tile }) => tile);
    const { width, height } = each.tile;
    const larger = TILE_SIZES.filter((size) => size.width >= width && size.height >= height)
      .flatMap((size) => freeTiles(size, others))
      .filter((tile) => overlap(tile, each.tile));
    each.tile = larger.at(-1) ?? each.tile;
  }
  return page.sort((a, b) => a.tile.y - b.tile.y || a.tile.x - b.tile.x);
}

/** Each item goes on the first page that has room for it. */
export function packTiles<Item>(
  items: readonly Item[],
  sizeOf: (item: Item) => Size,
): Packed<Item>[][] {
  const pages: Packed<Item>[][] = [];
  const roomOn = (page: Packed<Item>[], size: Size): Tile | undefined =>
    freeTiles(
      size,
      page.map(({ tile }) => tile),
    )[0];
  for (const item of items) {
    const size = sizeOf(item);
    const page = pages.find((each) => roomOn(each, size)) ?? [];
    if (page.length === 0) pages.push(page);
    page.push({ item, tile: roomOn(page, size) as Tile });
  }
  return pages.map(fill);
}
