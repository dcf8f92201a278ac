// The main view of the sample drawing, at 27 units to the foot, and where its joints are.
import {
  along,
  box,
  centred,
  circle,
  dimension,
  group,
  line,
  note,
  shaded,
  shape,
  text,
  viewTitle,
  weldSymbol,
} from './drafting.mjs';

const [LEFT, MIDDLE, RIGHT] = [144, 306, 468];
const [CAP, TOP_BEAM, MID_BEAM, BASE] = [76, 116.5, 278.5, 481];
const BEAM_DEPTH = 22;
const FACE = LEFT + 9;
const [BRACE_FOOT, BRACE_HEAD] = [
  [170, 452.3],
  [285.5, 321.4],
];

const mirrored = ([x, y]) => [2 * MIDDLE - x, y];
const pair = (name, point) => ({ [`${name}Left`]: point, [`${name}Right`]: mirrored(point) });

export const JOINTS = {
  ...pair('cap', [LEFT, CAP + 1]),
  ...pair('topBeam', [FACE, TOP_BEAM]),
  ...pair('guide', [265.5, TOP_BEAM]),
  ...pair('kneeHead', [FACE + 63, TOP_BEAM + BEAM_DEPTH]),
  ...pair('kneeFoot', [FACE, TOP_BEAM + BEAM_DEPTH + 63]),
  bracket: [RIGHT + 9, 238],
  ...pair('midBeam', [FACE, MID_BEAM]),
  gusset: [MIDDLE, MID_BEAM + BEAM_DEPTH],
  ...pair('braceHead', [276, 325.5]),
  ...pair('braceFoot', [173.5, 441.5]),
  ...pair('base', [LEFT - 9, BASE - 2.5]),
};

const beam = (top, x = FACE, length = RIGHT - LEFT - 18, depth = BEAM_DEPTH) => [
  box(x, top, length, depth),
  [top + 1.6, top + depth - 1.6].map((y) =>
    line([
      [x, y],
      [x + length, y],
    ]),
  ),
];

const stiffeners = (top, depth = BEAM_DEPTH) =>
  [top, top + depth - 1.4].map((y) => box(LEFT - 7.4, y, 14.8, 1.4, '#fff', 'thin'));

function leftHalf() {
  const soffit = TOP_BEAM + BEAM_DEPTH;
  return [
    box(LEFT - 9, CAP, 18, BASE - CAP),
    [-7.4, 7.4].map((x) =>
      line([
        [LEFT + x, CAP],
        [LEFT + x, BASE],
      ]),
    ),
    stiffeners(TOP_BEAM),
    stiffeners(MID_BEAM),
    box(LEFT - 11.5, CAP, 23, 1.4),
    shape([
      [FACE, soffit + 58],
      [FACE + 58, soffit],
      [FACE + 68, soffit],
      [FACE, soffit + 68],
    ]),
    line(
      [
        [FACE - 9, soffit + 72],
        [FACE + 74, soffit - 11],
      ],
      'centre',
    ),
    shape([
      [FACE, BASE - 2.5],
      [FACE, 436],
      [176, 436],
      [186, 445],
      [186, 464],
      [162, BASE - 2.5],
    ]),
    along(BRACE_FOOT, BRACE_HEAD, (length) => [
      box(-6, -4.5, length + 12, 9),
      [-3.5, 3.5].map((y) =>
        line(
          [
            [-6, y],
            [length + 6, y],
          ],
          'hidden',
        ),
      ),
      line(
        [
          [-38, 0],
          [length + 30, 0],
        ],
        'centre',
      ),
    ]),
    box(LEFT - 18, BASE - 2.5, 36, 2.5),
    box(261, TOP_BEAM - 13.5, 9, 13.5),
    line([
      [263, TOP_BEAM - 13.5],
      [263, TOP_BEAM],
    ]),
    line(
      [
        [LEFT, 52],
        [LEFT, BASE + 8],
      ],
      'centre',
    ),
  ];
}

const steel = () => [
  beam(TOP_BEAM),
  beam(MID_BEAM),
  shape([
    [268, 300.5],
    [344, 300.5],
    [344, 322],
    [332, 333],
    [280, 333],
    [268, 322],
  ]),
  leftHalf(),
  group(`translate(${2 * MIDDLE} 0) scale(-1 1)`, [leftHalf(), stiffeners(238, 13.5)]),
  beam(238, RIGHT + 9, 54, 13.5),
  line(
    [
      [MIDDLE, 268],
      [MIDDLE, 342],
    ],
    'centre',
  ),
  circle([MIDDLE, TOP_BEAM - 22.5], 22.5, 'hidden'),
  centred([MIDDLE, 93], '20" PIPE', { size: 4.5 }),
  centred([MIDDLE, 99], 'BY OTHERS', { size: 4.5 }),
];

const sizes = () => [
  dimension([LEFT, 58], [265.5, 58], `4'-6"`),
  dimension([265.5, 58], [346.5, 58], `3'-0"`, 42),
  dimension([346.5, 58], [RIGHT, 58], `4'-6"`),
  dimension([LEFT, 500], [RIGHT, 500], `12'-0" C/C COLUMNS`, -10),
  dimension([66, BASE], [66, MID_BEAM], `7'-6"`, 56),
  dimension([66, MID_BEAM], [66, TOP_BEAM], `6'-0"`, 56),
  dimension([66, TOP_BEAM], [66, CAP], `1'-6"`, 56),
  dimension([50, BASE], [50, CAP], `15'-0" OVERALL`, 14),
  dimension([RIGHT + 9, 263], [RIGHT + 63, 263], `2'-0"`, -9),
  dimension([560, BASE], [560, 238], `9'-0"`, -26),
  line([
    [490, BASE],
    [534, BASE],
  ]),
  [
    [TOP_BEAM, `T.O.S. 113'-6"`],
    [MID_BEAM, `T.O.S. 107'-6"`],
    [BASE, `B.O.P. 100'-0"`],
  ].map(([y, level]) => text([71, y - 2], level, { size: 4.8 })),
  [
    [LEFT, 'A'],
    [RIGHT, 'B'],
  ].map(([x, grid]) => [
    circle([x, 45], 7, 'object'),
    centred([x, 47.8], grid, { size: 8, bold: true }),
  ]),
];

const labels = () => [
  centred([MIDDLE, TOP_BEAM + 13], 'b1  W10×33'),
  centred([230, MID_BEAM + 13], 'b1  W10×33'),
  centred([RIGHT + 38, 246.8], 'b2  W6×15', { size: 5 }),
  centred([LEFT - 12, 350], 'c1  W8×31', { turn: -90 }),
  centred([RIGHT + 16, 350], 'c1  W8×31', { turn: -90 }),
  centred([220, 381], 'h1  HSS4×4×1/4', { turn: -48.6 }),
  centred([392, 381], 'h1  HSS4×4×1/4', { turn: 48.6 }),
  centred([192, 177], 'h2  HSS3×3×1/4', { turn: -45 }),
  note([296, 331], [284, 372], 'p3'),
  note([185, 458], [208, 464], 'p3'),
  note([261, 108], [243, 88], 'a1'),
  circle([FACE, MID_BEAM + 11], 25, 'centre'),
  text([171, 264], 'A', { size: 7.5, bold: true }),
];

const symbols = () => [
  weldSymbol([RIGHT + 9, CAP + 2], [494, 66], { fillet: '1/4', allAround: true, tail: 'TYP' }),
  weldSymbol([RIGHT - 9, TOP_BEAM], [444, 90], { tail: 'CJP, TYP' }),
  weldSymbol([270, TOP_BEAM], [284, 160], { fillet: '1/4', allAround: true, tail: 'TYP' }),
  weldSymbol([RIGHT - 9, 206], [430, 232], {
    fillet: '1/4',
    allAround: true,
    tail: 'TYP EACH END',
  }),
  weldSymbol([RIGHT + 9, 238], [498, 200], { fillet: '5/16', allAround: true }),
  weldSymbol([338, 300.5], [374, 320], { fillet: '5/16', bothSides: true }),
  weldSymbol([433, 449], [392, 462], { fillet: '1/4', bothSides: true, tail: 'TYP, SEE C' }),
  weldSymbol([RIGHT + 9, BASE - 2.5], [498, 448], { fillet: '5/16', allAround: true, tail: 'TYP' }),
];

export const elevation = () => [
  shaded(steel()),
  sizes(),
  labels(),
  symbols(),
  viewTitle([MIDDLE, 516], 'ELEVATION, BENT PB-3', '3/4"'),
];
