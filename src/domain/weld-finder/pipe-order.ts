// Puts dots in the order in which someone tracing the pipe with a finger would meet them.
import type { Progress } from '@/lib/progress';

import { quantile, type Ink } from './ink';
import type { Disc } from './thick-spots';

interface Link {
  from: number;
  to: number;
  cost: number;
}

/** What it costs to cross each square of the sheet. */
interface Grid {
  side: number;
  columns: number;
  costs: Uint8Array;
}

/** Paper can be crossed, since the pipe's line breaks at flanges and where it passes behind. */
const COSTS = { pipe: 1, thinLine: 4, paper: 10 };
const STEPS = [-1, 0, 1].flatMap((x) =>
  [-1, 0, 1].flatMap((y) => (x || y ? { x, y, length: x && y ? 3 : 2 } : [])),
);

async function gridOf(
  { width, height, values }: Ink,
  side: number,
  pipeInk: number,
  progress: Progress,
): Promise<Grid> {
  // With a border of squares that cost 0, which are never entered.
  const [columns, rows] = [Math.ceil(width / side) + 2, Math.ceil(height / side) + 2];
  const sums = new Uint32Array(columns * rows);
  const columnOf = Uint16Array.from({ length: width }, (_, x) => x / side + 1);
  const addRow = (y: number): void => {
    const row = (Math.floor(y / side) + 1) * columns;
    for (let x = 0, at = y * width; x < width; x++, at++) sums[row + columnOf[x]!]! += values[at]!;
  };
  for (let y = 0; y < height; y++) {
    if (y % 128 === 0) await progress();
    addRow(y);
  }
  const costs = new Uint8Array(sums.length);
  for (let row = 1; row < rows - 1; row++) {
    for (let at = row * columns + 1; at < (row + 1) * columns - 1; at++) {
      const share = sums[at]! / (side * pipeInk);
      costs[at] = share > 0.48 ? COSTS.pipe : share > 0.15 ? COSTS.thinLine : COSTS.paper;
    }
  }
  return { side, columns, costs };
}

/** Spreads out from all dots at once, cheapest first, and links two dots where their areas meet. */
async function linksOf(
  { side, columns, costs }: Grid,
  dots: readonly Disc[],
  progress: Progress,
): Promise<Link[]> {
  const nearest = new Int32Array(costs.length).fill(-1);
  const reached = new Int32Array(costs.length);
  const starts = dots.map(
    ({ x, y }) => (Math.floor(y / side) + 1) * columns + Math.floor(x / side) + 1,
  );
  starts.forEach((at, dot) => (nearest[at] = dot));
  const byCost: (number[] | undefined)[] = [starts];
  const links = new Map<number, Link>();
  function spreadFrom(at: number): void {
    const from = nearest[at]!;
    for (const { x, y, length } of STEPS) {
      const next = at + y * columns + x;
      if (costs[next] === 0) continue;
      const to = nearest[next]!;
      const cost = reached[at]! + length * costs[next]!;
      if (to < 0 || cost < reached[next]!) {
        nearest[next] = from;
        reached[next] = cost;
        (byCost[cost] ??= []).push(next);
      } else if (to !== from && reached[next]! <= reached[at]!) {
        const [key, whole] = [from * dots.length + to, cost + reached[next]!];
        if (whole < (links.get(key)?.cost ?? Infinity)) links.set(key, { from, to, cost: whole });
      }
    }
  }
  for (let cost = 0; cost < byCost.length; cost++) {
    if (cost % 64 === 0) await progress();
    for (const at of byCost[cost] ?? []) if (reached[at] === cost) spreadFrom(at);
  }
  const sharingSquare = starts.map((at, from) => ({ from, to: nearest[at]!, cost: 0 }));
  return [...sharingSquare, ...links.values()];
}

/** The cheapest links that join all the dots, listed under each of their ends. */
function treeOf(count: number, links: Link[]): Link[][] {
  const tree = Array.from({ length: count }, (): Link[] => []);
  let groups = tree.map((_, dot) => dot);
  for (const { from, to, cost } of links.sort((a, b) => a.cost - b.cost)) {
    const [kept, joined] = [groups[from]!, groups[to]!];
    if (kept === joined) continue;
    groups = groups.map((group) => (group === joined ? kept : group));
    tree[from]!.push({ from, to, cost });
    tree[to]!.push({ from: to, to: from, cost });
  }
  return tree;
}

interface Walk {
  order: number[];
  /** To its last dot, which is the farthest. */
  cost: number;
}

/** Takes each short branch as it comes, and then goes on along the run. */
function walkFrom(tree: Link[][], dot: number, before = -1): Walk {
  const onward = tree[dot]!.filter(({ to }) => to !== before)
    .map(({ to, cost }) => {
      const walk = walkFrom(tree, to, dot);
      return { ...walk, cost: walk.cost + cost };
    })
    .sort((a, b) => a.cost - b.cost);
  return { order: [dot, ...onward.flatMap(({ order }) => order)], cost: onward.at(-1)?.cost ?? 0 };
}

/** From the left end of the longest run. `pipeInk` is the width of a dot's line times its darkness. */
export async function alongPipe<Item extends Disc & { pipeInk: number }>(
  ink: Ink,
  dots: readonly Item[],
  progress: Progress,
): Promise<Item[]> {
  if (dots.length < 2) return [...dots];
  const side = Math.max(
    6,
    Math.round(
      1.2 *
        quantile(
          dots.map(({ radius }) => radius),
          0.5,
        ),
    ),
  );
  const pipeInk = quantile(
    dots.map((dot) => dot.pipeInk),
    0.5,
  );
  const grid = await gridOf(ink, side, pipeInk, progress);
  const tree = treeOf(dots.length, await linksOf(grid, dots, progress));
  const oneEnd = walkFrom(tree, 0).order.at(-1)!;
  const otherEnd = walkFrom(tree, oneEnd).order.at(-1)!;
  const [one, other] = [dots[oneEnd]!, dots[otherEnd]!];
  // An upright run starts at its top.
  const start = one.x + one.y / 10 <= other.x + other.y / 10 ? oneEnd : otherEnd;
  return walkFrom(tree, start).order.map((dot) => dots[dot]!);
}
