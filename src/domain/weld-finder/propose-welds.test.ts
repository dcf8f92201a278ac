import { loadImage } from '@napi-rs/canvas';

import { anIsometric, type Isometric } from '@tests/support/isometrics/isometric';
import { pictureOf, scanOf } from '@tests/support/isometrics/isometric-picture';
import {
  closed,
  DEGREE,
  line,
  outlineAround,
  step,
  widthOfText,
  type Mark,
  type Shape,
} from '@tests/support/isometrics/marks';
import { scoreOf } from '@tests/support/isometrics/score';

import { proposeWelds } from './propose-welds';
import { inkOfCanvas, inkOfPicture } from '../../../scripts/weld-finder/canvas-ink';

const SCALE = 2.5;

async function propose(marks: Mark[]) {
  const texts = marks.flatMap((mark) =>
    mark.kind === 'text' && !mark.isFromLeft
      ? {
          text: mark.text,
          centre: { x: SCALE * mark.at.x, y: SCALE * mark.at.y },
          width: SCALE * widthOfText(mark.text, mark.size),
          height: SCALE * 0.72 * mark.size,
          angle: mark.angle ?? 0,
        }
      : [],
  );
  return proposeWelds(await inkOfCanvas(pictureOf({ marks, welds: [] }, 72 * SCALE)), texts);
}

/** In grey, and in black and white. */
async function scoresOfScans(sheet: Isometric, seed: number) {
  const { jpeg, welds } = scanOf(sheet, seed);
  const grey = await inkOfPicture(await loadImage(jpeg));
  const bits = { ...grey, values: grey.values.map((darkness) => (darkness > 80 ? 255 : 0)) };
  return Promise.all([grey, bits].map(async (ink) => scoreOf(welds, await proposeWelds(ink, []))));
}

/** On a run of pipe, 60 points apart. */
const joint = (n: number) => step({ x: 200, y: 200 }, 30 * DEGREE, 60 * n);
const dot = (centre = joint(0)): Mark => ({ kind: 'disc', centre, radius: 3 });
const run = (weight = 2) => [
  line(weight, joint(-1), joint(4)),
  ...[0, 1, 2, 3].map((n) => dot(joint(n))),
  line(0.5, { x: 20, y: 20 }, { x: 20, y: 770 }),
];
const words = (text: string, at = joint(0)): Mark => ({ kind: 'text', text, at, size: 7 });
const UP = -90 * DEGREE;

/** Above its joint, or below it. */
function label(text: string, n: number, shape: Shape = 'circle', way = UP): Mark[] {
  const centre = step(joint(n), way, 40);
  const outline = outlineAround(shape, centre, text, 7);
  const half = Math.max(...outline.map(({ y }) => y)) - centre.y;
  return [words(text, centre), closed(0.5, outline), line(0.5, joint(n), step(centre, way, -half))];
}

const codesOf = async (...marks: Mark[][]) =>
  (await propose([...run(), ...marks.flat()])).map(({ code }) => code);

test('the dots of a scan are found, and none of the things that look like them', async () => {
  const sheet = anIsometric({ seed: 3, style: 'engineering', welds: 18 });
  for (const score of await scoresOfScans(sheet, 3))
    expect(score).toMatchObject({ found: 18, false: 0 });
});

test('a sheet with every look-alike and no weld gives nothing, printed or scanned', async () => {
  const sheet = anIsometric({ seed: 4, style: 'engineering', welds: 0 });
  expect(await propose(sheet.marks)).toEqual([]);
  for (const score of await scoresOfScans(sheet, 4)) expect(score).toMatchObject({ false: 0 });
});

test('a blank, a black and a tiny picture give nothing', async () => {
  for (const [side, darkness] of [
    [300, 0],
    [300, 255],
    [1, 255],
  ] as const) {
    const values = new Uint8Array(side * side).fill(darkness);
    expect(await proposeWelds({ width: side, height: side, values }, [])).toEqual([]);
  }
});

test('dots are found on a pipe that is plotted thin, but not at the ends of leaders', async () => {
  expect(await propose(run(0.5))).toHaveLength(4);
  const leaders = [0, 1, 2].flatMap((n) => [
    dot(joint(n)),
    line(0.5, joint(n), step(joint(n), -30 * DEGREE, 150)),
  ]);
  expect(await propose(leaders)).toEqual([]);
});

test('welds are listed along the pipe, even where it doubles back beside itself', async () => {
  const out = [0, 2, 4].map(joint);
  const back = [4, 2, 0.5].map((n) => step(joint(n), UP, -45));
  const pipe = line(2, joint(-1), joint(5), step(joint(5), UP, -45), step(joint(-1), UP, -45));
  const found = await propose([pipe, ...[...out, ...back].map(dot), run().at(-1)!]);
  expect(found.map(({ y }) => Math.round(y * 792))).toEqual(
    [...out, ...back].map(({ y }) => Math.round(y)),
  );
});

test('a dot with no pipe of its own is doubtful', async () => {
  const beyond = joint(4.6);
  const flange = [-20, 20].map((turn) =>
    line(0.5, beyond, step(beyond, (210 + turn) * DEGREE, 12)),
  );
  const found = await propose([...run(), dot(beyond), ...flange]);
  expect(found.map(({ isDoubtful }) => isDoubtful)).toEqual([false, false, false, false, true]);
});

describe('a weld number', () => {
  test('is kept as printed, and a field weld’s may have a shape of its own', async () => {
    const marks = [label('007', 0), label('12RW', 1), label('F5R1', 2, 'diamond'), label('A', 3)];
    expect(await codesOf(...marks)).toEqual(['007', '12RW', 'F5R1', 'A']);
  });

  test('is not a support or a part number that points at a dot', async () => {
    expect(await codesOf(label('S11', 1, 'box'), label('4', 2, 'box'))).toEqual([
      null,
      null,
      null,
      null,
    ]);
    const numbered = [label('1', 0), label('2', 1), label('3', 2)];
    expect(await codesOf(...numbered, label('S11', 3, 'box'), label('9', 1, 'box', -UP))).toEqual([
      '1',
      '2',
      '3',
      null,
    ]);
  });

  test('is left out where two dots have it, or one dot has two', async () => {
    const numbered = [label('1', 0), label('2', 1), label('3', 2), label('1', 3)];
    expect(await codesOf(...numbered, label('5', 2, 'circle', -UP))).toEqual([
      null,
      '2',
      null,
      null,
    ]);
  });

  test('needs no leader where most dots have theirs beside them', async () => {
    const beside = [...'ABCD'].map((text, n) => {
      const centre = step(joint(n), UP, 15);
      return [words(text, centre), closed(0.5, outlineAround('box', centre, text, 7))];
    });
    expect(await codesOf(...beside)).toEqual([...'ABCD']);
    expect(await codesOf(beside[0]!)).toEqual([null, null, null, null]);
  });

  test('follows a leader that bends on a dimension line, but not one that ends on a pipe', async () => {
    const bend = step(joint(1), -60 * DEGREE, 30);
    const centre = step(bend, UP, 30);
    const outline = outlineAround('circle', centre, 'W2', 7);
    const foot = { x: centre.x, y: Math.max(...outline.map(({ y }) => y)) };
    const bent = [words('W2', centre), closed(0.5, outline), line(0.5, foot, bend, joint(1))];
    const through = (weight: number) => [line(weight, step(bend, 0, -25), step(bend, 0, 25))];
    expect(await codesOf(bent, through(0.5))).toEqual([null, 'W2', null, null]);
    expect(await codesOf(bent, through(2))).toEqual([null, null, null, null]);
  });

  test('is read whole where it is printed digit by digit', async () => {
    const [, ...balloon] = label('12', 1);
    const digits = [...'12'].map((digit, n) =>
      words(digit, step(step(joint(1), UP, 40), 0, 4 * n - 2)),
    );
    expect(await codesOf(label('11', 0), balloon, digits)).toEqual(['11', '12', null, null]);
  });
});
