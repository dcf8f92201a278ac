import { BoxGrid } from '@/lib/box-grid';
import { boxAround, centreOf, distance, grown, type Box, type Point, type Size } from '@/lib/plane';

import { gapTo, leaderEnd, PIN } from './pin-shape';

/** Lengths of leader to try, at scale 1. */
const LEADERS = [14, 28, 46, 68, 94, 124, 160, 200];
const DIRECTIONS = 16;
const STEP = (2 * Math.PI) / DIRECTIONS;
const UP_AND_RIGHT = -Math.PI / 4;
/** 0, +1, -1, +2, … steps from the favoured direction. */
const TURNS = Array.from({ length: DIRECTIONS }, (_, n) => Math.ceil(n / 2) * (n % 2 ? 1 : -1));
/** Far from the dot, a step is wide enough to miss a gap. */
const FINE_TURNS = TURNS.flatMap((turn) => [turn, turn + 0.5]);
const FAR = 60;

const CLEARANCE = 3;
const LEADER_SAMPLE = 6;
const CLUSTER = 12;
const NEIGHBOURHOOD = 48;
const NEIGHBOURS_HEEDED = 12;

const speck = (x: number, y: number): Box => ({ x, y, width: 0, height: 0 });

/** Between the outlines of two balloons, dots or points; negative where they overlap. */
export function gapBetween(a: Box, b: Box): number {
  const across = Math.abs(a.x + a.width / 2 - b.x - b.width / 2);
  const spines = (a.width - a.height + b.width - b.height) / 2;
  const dx = Math.max(0, across - spines);
  const dy = a.y + a.height / 2 - b.y - b.height / 2;
  return Math.sqrt(dx * dx + dy * dy) - (a.height + b.height) / 2;
}

/** A pill reaches away from its dot, so that its leader stays as short as a circle's. */
function balloonToward(dot: Point, size: Size, angle: number, leader: number): Box {
  const reach = leader + size.height / 2;
  const cos = Math.cos(angle);
  const outward = Math.abs(cos) < 0.01 ? 0 : (Math.sign(cos) * (size.width - size.height)) / 2;
  return boxAround({ x: dot.x + cos * reach + outward, y: dot.y + Math.sin(angle) * reach }, size);
}

/** Keeps track of what is taken on a sheet, and finds each balloon a free place near its dot. */
export class BalloonRoom {
  private readonly dots: BoxGrid;
  private readonly balloons: BoxGrid;
  private readonly leaders: BoxGrid;
  private readonly isTooNear: (a: Box, b: Box) => boolean;

  constructor(
    dots: readonly Point[],
    private readonly bounds: Box,
    private readonly scale: number,
  ) {
    const grid = (): BoxGrid => new BoxGrid(NEIGHBOURHOOD * scale);
    [this.dots, this.balloons, this.leaders] = [grid(), grid(), grid()];
    this.isTooNear = (a, b) => gapBetween(b, a) < CLEARANCE * scale;
    for (const { x, y } of dots) this.dots.add(grown(speck(x, y), PIN.dotRadius * scale));
  }

  /** Places a dragged balloon, but never over its own dot, however small the sheet is drawn. */
  chosen(dot: Point, size: Size, centre: Point): Box {
    const balloon = boxAround(centre, size);
    const shortest = (PIN.dotRadius + CLEARANCE) * this.scale;
    if (gapTo(balloon, dot) >= shortest) return this.inBounds(balloon);
    const angle = Math.atan2(centre.y - dot.y, centre.x - dot.x);
    return this.inBounds(balloonToward(dot, size, angle, shortest));
  }

  /** The nearest free place, going a little further for one whose leader crosses nothing. */
  free(dot: Point, size: Size): Box | null {
    const favoured = this.awayFromNeighbours(dot);
    let crossingLines: Box | null = null;
    let underBalloon: Box | null = null;
    for (const leader of LEADERS) {
      const nearer = crossingLines;
      for (const turn of leader > FAR ? FINE_TURNS : TURNS) {
        const balloon = balloonToward(dot, size, favoured + turn * STEP, leader * this.scale);
        if (this.meetsBalloon(balloon) || this.meets(this.dots, balloon)) continue;
        if (this.inBounds(balloon) !== balloon) continue;
        underBalloon ??= balloon;
        if (this.meets(this.leaders, balloon)) continue;
        if (this.someAlong(dot, balloon, (point) => this.meetsBalloon(point))) continue;
        if (!this.someAlong(dot, balloon, (point) => this.crossesLineOrDot(dot, point))) {
          return balloon;
        }
        crossingLines ??= balloon;
      }
      if (nearer) return nearer;
    }
    return crossingLines ?? underBalloon;
  }

  /** For a balloon with no free place. */
  nearest(dot: Point, size: Size): Box {
    return this.chosen(dot, size, { x: dot.x + 1e-6, y: dot.y - 1e-6 });
  }

  take(dot: Point, balloon: Box): void {
    this.balloons.add(balloon);
    this.someAlong(dot, balloon, (point) => this.leaders.add(point));
  }

  /** Keeps balloons and leaders off a box, which counts as having round ends. */
  block(box: Box): void {
    this.balloons.add(box);
  }

  /** How many dots are on or right beside this one. */
  crowdAt(dot: Point): number {
    return this.neighbours(dot, CLUSTER * this.scale).size;
  }

  meetsBalloon(shape: Box): boolean {
    return this.meets(this.balloons, shape);
  }

  /** A leader over another weld's dot would seem to be that weld's. In a cluster it cannot be helped. */
  private crossesLineOrDot(dot: Point, point: Box): boolean {
    if (distance(dot, point) <= CLUSTER * this.scale) return false;
    return this.meets(this.dots, point) || this.meets(this.leaders, point);
  }

  private meets(grid: BoxGrid, shape: Box): boolean {
    return grid.some(shape, CLEARANCE * this.scale, this.isTooNear);
  }

  /** The same box if it is within bounds already. */
  private inBounds(box: Box): Box {
    const { bounds } = this;
    const x = Math.max(bounds.x, Math.min(box.x, bounds.x + bounds.width - box.width));
    const y = Math.max(bounds.y, Math.min(box.y, bounds.y + bounds.height - box.height));
    return x === box.x && y === box.y ? box : { ...box, x, y };
  }

  /** Goes along the leader, outwards, until `test` holds. */
  private someAlong(dot: Point, balloon: Box, test: (point: Box) => boolean | void): boolean {
    const end = leaderEnd(balloon, dot);
    const count = Math.ceil(distance(dot, end) / (LEADER_SAMPLE * this.scale));
    for (let step = 1; step <= count; step++) {
      const share = step / count;
      if (test(speck(dot.x + (end.x - dot.x) * share, dot.y + (end.y - dot.y) * share)))
        return true;
    }
    return false;
  }

  private neighbours(dot: Point, reach: number): Set<Box> {
    const near = new Set<Box>();
    this.dots.some(speck(dot.x, dot.y), reach, (other) => {
      if (gapTo(other, dot) < reach) near.add(other);
      return near.size > NEIGHBOURS_HEEDED;
    });
    return near;
  }

  /** Pointing out of a cluster keeps its leaders from crossing. */
  private awayFromNeighbours(dot: Point): number {
    const cluster = this.neighbours(dot, CLUSTER * this.scale);
    const near = cluster.size > 1 ? cluster : this.neighbours(dot, NEIGHBOURHOOD * this.scale);
    const away = { x: 0, y: 0 };
    for (const other of near) {
      away.x += dot.x - centreOf(other).x;
      away.y += dot.y - centreOf(other).y;
    }
    if (Math.hypot(away.x, away.y) < 1e-3) return UP_AND_RIGHT;
    return Math.round(Math.atan2(away.y, away.x) / STEP) * STEP;
  }
}
