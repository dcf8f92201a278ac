// The three enlarged views of the sample drawing, at 4.5 units to the inch.
import {
  box,
  breakLine,
  circle,
  dimension,
  group,
  line,
  note,
  shape,
  viewTitle,
  weldSymbol,
} from './drafting.mjs';

const momentJoint = () => [
  [0, 36].map((x) =>
    line(
      [
        [x, 0],
        [x, 84],
      ],
      'object',
    ),
  ),
  [2.2, 33.8].map((x) =>
    line([
      [x, 0],
      [x, 84],
    ]),
  ),
  [0, 84].map((y) => breakLine([0, y], [36, y])),
  [20, 61.6].map((y) => [
    box(2.2, y, 31.6, 2.4),
    line(
      [
        [96, y],
        [39.5, y],
        [37.5, y + 2.4],
        [96, y + 2.4],
      ],
      'object',
    ),
    shape(
      [
        [36, y - 0.4],
        [40, y - 0.4],
        [37.5, y + 2.4],
        [36, y + 2.4],
      ],
      '#000',
      'thin',
    ),
    box(36, y + 2.4, 5, 1.4, '#fff', 'thin'),
  ]),
  line([
    [45, 22.4],
    [45, 25],
    [43, 27],
    [36, 27],
  ]),
  line([
    [45, 61.6],
    [45, 59],
    [43, 57],
    [36, 57],
  ]),
  breakLine([96, 20], [96, 64]),
  weldSymbol([38, 19.6], [56, 5], { tail: 'CJP, T AND B' }),
  weldSymbol([36, 46], [54, 40], { fillet: '1/4', bothSides: true }),
  weldSymbol([33.8, 64], [54, 76], { fillet: '1/4', bothSides: true, tail: 'p4, TYP' }),
  viewTitle([60, 102], 'DETAIL A, BEAM TO COLUMN', '1 1/2"'),
];

const basePlate = () => [
  box(0, 12, 72, 72),
  [18, 51.8].map((x) => box(x, 30, 2.2, 36, '#000', 'thin')),
  box(20, 47.3, 32, 1.4, '#000', 'thin'),
  [9, 63].flatMap((x) => [21, 75].map((y) => circle([x, y], 3, 'object'))),
  line(
    [
      [36, 8],
      [36, 89],
    ],
    'centre',
  ),
  line(
    [
      [-5, 48],
      [77, 48],
    ],
    'centre',
  ),
  dimension([9, 4], [63, 4], `1'-0"`, 12),
  dimension([-12, 84], [-12, 12], `1'-4" SQ.`, 10),
  weldSymbol([54, 38], [82, 28], { fillet: '5/16', allAround: true }),
  note([65.5, 73.5], [80, 64], '4 HOLES Ø1 5/16'),
  viewTitle([42, 102], 'DETAIL B, BASE PLATE p1', '1 1/2"'),
];

const braceEnd = () => [
  line(
    [
      [0, 6],
      [0, 84],
      [70, 84],
    ],
    'object',
  ),
  line([
    [-2.2, 6],
    [-2.2, 84],
  ]),
  shape([
    [0, 84],
    [0, 16],
    [42, 16],
    [64, 35],
    [64, 60],
    [18, 84],
  ]),
  group('translate(25 55) rotate(-48.6)', [
    shape(
      [
        [64, -9],
        [0, -9],
        [0, 9],
        [64, 9],
      ],
      '#fff',
      'thin',
    ),
    [-9, 9].map((y) =>
      line(
        [
          [0, y],
          [64, y],
        ],
        'object',
      ),
    ),
    [-7.6, 7.6].map((y) =>
      line(
        [
          [0, y],
          [64, y],
        ],
        'hidden',
      ),
    ),
    line(
      [
        [-38, 0],
        [72, 0],
      ],
      'centre',
    ),
    dimension([0, -16], [40, -16], '9"', 6),
  ]),
  weldSymbol([46, 45], [76, 50], { fillet: '1/4', bothSides: true, tail: 'N.S., F.S.' }),
  weldSymbol([0, 72], [76, 73], { fillet: '5/16', bothSides: true }),
  viewTitle([50, 102], 'DETAIL C, BRACE END', '1 1/2"'),
];

export const details = () => [
  group('translate(58 546)', momentJoint()),
  group('translate(258 546)', basePlate()),
  group('translate(436 546)', braceEnd()),
];
