import { pointOn, type Box, type Point } from '@/lib/plane';

import { BalloonRoom } from './balloon-room';
import { balloonPlace, pinPlace, type PinColumns } from './pin-arrangement';
import { balloonShape, leaderEnd, PIN, type BalloonShape } from './pin-shape';
import { sharedPrefix } from './pin-text';

export interface Pinnable extends PinColumns {
  code: string;
}

/** All in the units of the sheet's box. Draw every leader, then every dot, then every balloon. */
export interface Pin<Weld> {
  weld: Weld;
  /** On the joint: exactly the weld's stored place. */
  dot: Point;
  /** The leader runs from the dot to here, on the balloon's outline. */
  leaderEnd: Point;
  /** A circle or a pill: its corner radius is half its height. */
  balloon: Box;
  text: string;
  /** The middle of the text's baseline, in IBM Plex Sans SemiBold. */
  textAt: Point;
  /** Where the status mark's own square is drawn. */
  mark: Box;
  /** No free place was near, so the balloon overlaps something. A smaller scale makes room. */
  isCrowded: boolean;
}

export interface PinLayout<Weld> {
  /** In the order of the welds, less those that have no pin. */
  pins: Pin<Weld>[];
  /** Left off every pin's text; `prefixNote` words it for the legend. */
  prefix: string;
  fontSize: number;
  dotRadius: number;
  outline: number;
  halo: number;
}

export interface PinOptions<Weld = Pinnable> {
  /** 1 is the size on screen: a 36-unit circle with 14-unit text. */
  scale?: number;
  /** Where balloons may go; the sheet itself unless given. */
  bounds?: Box;
  /** Given when the welds are only some of the sheet's. */
  prefix?: string;
  /** Whatever else is on the sheet, which balloons must leave in view. */
  obstacles?: readonly Box[];
  /** For balloons that hold more than their text. */
  shapeOf?(weld: Weld): BalloonShape;
}

/** The one pin geometry of screen and PDF, for a sheet drawn in the box `sheet`. */
export function layOutPins<Weld extends Pinnable>(
  welds: readonly Weld[],
  sheet: Box,
  options: PinOptions<Weld> = {},
): PinLayout<Weld> {
  const { scale = 1, bounds = sheet, obstacles = [], shapeOf } = options;
  const prefix = options.prefix ?? sharedPrefix(welds.map(({ code }) => code));
  const placed = welds.flatMap((weld) => {
    const place = pinPlace(weld);
    const text = weld.code.slice(prefix.length);
    if (!place) return [];
    const shape = shapeOf?.(weld) ?? balloonShape(text, scale);
    return { weld, text, dot: pointOn(sheet, place), shape };
  });
  const room = new BalloonRoom(
    placed.map(({ dot }) => dot),
    bounds,
    scale,
  );
  for (const obstacle of obstacles) room.block(obstacle);

  // Dragged balloons go first, and yield only to one another.
  const balloons = new Map<Weld, Box>();
  const give = ({ weld, dot }: (typeof placed)[number], balloon: Box | null): void => {
    if (!balloon || room.meetsBalloon(balloon)) return;
    room.take(dot, balloon);
    balloons.set(weld, balloon);
  };
  for (const each of placed) {
    const place = balloonPlace(each.weld);
    if (place) give(each, room.chosen(each.dot, each.shape, pointOn(sheet, place)));
  }
  // Then those in clusters, which have the fewest places to choose from.
  const waiting = placed
    .filter(({ weld }) => !balloons.has(weld))
    .map((each, index) => ({ each, index, crowd: room.crowdAt(each.dot) }))
    .sort((a, b) => b.crowd - a.crowd || a.index - b.index);
  for (const { each } of waiting) give(each, room.free(each.dot, each.shape));

  const pins = placed.map(({ weld, text, dot, shape }): Pin<Weld> => {
    const found = balloons.get(weld);
    const balloon = found ?? room.nearest(dot, shape);
    const onBalloon = ({ x, y }: Point): Point => ({ x: balloon.x + x, y: balloon.y + y });
    return {
      weld,
      dot,
      leaderEnd: leaderEnd(balloon, dot),
      balloon,
      text,
      textAt: onBalloon(shape.textAt),
      mark: { ...shape.mark, ...onBalloon(shape.mark) },
      isCrowded: !found,
    };
  });

  return {
    pins,
    prefix,
    fontSize: PIN.fontSize * scale,
    dotRadius: PIN.dotRadius * scale,
    outline: PIN.outline * scale,
    halo: PIN.halo * scale,
  };
}
