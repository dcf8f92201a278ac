// A draughtsman's marks as SVG. Points are [x, y] on a sheet of 612 × 792 units.
const STROKES = {
  heavy: 'stroke-width="1.3"',
  object: 'stroke-width="0.9"',
  thin: 'stroke-width="0.35"',
  hidden: 'stroke-width="0.4" stroke-dasharray="2.5 1.5"',
  centre: 'stroke-width="0.25" stroke-dasharray="11 2 2 2"',
};

/** Hides what lies behind: white, or grey inside `shaded`. */
const SOLID = 'var(--solid, #fff)';

const pen = (stroke, fill) =>
  `stroke="#000" stroke-linejoin="round" ${STROKES[stroke]} fill="${fill}"`;

export const line = (points, stroke = 'thin') =>
  `<polyline points="${points.join(' ')}" ${pen(stroke, 'none')}/>`;

export const shape = (points, fill = SOLID, stroke = 'object') =>
  `<polygon points="${points.join(' ')}" ${pen(stroke, fill)}/>`;

export const box = (x, y, width, height, fill = SOLID, stroke = 'object') =>
  `<rect x="${x}" y="${y}" width="${width}" height="${height}" ${pen(stroke, fill)}/>`;

export const circle = ([x, y], radius, stroke = 'thin', fill = 'none') =>
  `<circle cx="${x}" cy="${y}" r="${radius}" ${pen(stroke, fill)}/>`;

export const text = ([x, y], words, { size = 5.5, anchor = 'start', bold, turn = 0 } = {}) =>
  `<text transform="translate(${x} ${y}) rotate(${turn})" font-size="${size}" text-anchor="${anchor}" font-weight="${bold ? 600 : 400}">${words}</text>`;

export const centred = (at, words, options) => text(at, words, { anchor: 'middle', ...options });

export const group = (transform, parts) =>
  `<g transform="${transform}">${parts.flat(Infinity).join('')}</g>`;

export const shaded = (parts) => `<g style="--solid:#c5cdd7">${parts.flat(Infinity).join('')}</g>`;

/** Draws `parts` along a line: x runs from `from` towards `to`. */
export function along([x, y], [toX, toY], parts) {
  const degrees = (Math.atan2(toY - y, toX - x) * 180) / Math.PI;
  return group(`translate(${x} ${y}) rotate(${degrees})`, parts(Math.hypot(toX - x, toY - y)));
}

const arrow = (tip, tail) => [
  line([tip, tail]),
  along(tip, tail, () => ['<path d="M0 0L4.5 -1V1Z"/>']),
];

/** `reach` is how far the extension lines run back towards the part. */
export const dimension = (from, to, words, reach = 0) =>
  along(from, to, (length) => [
    arrow([0, 0], [length / 2, 0]),
    arrow([length, 0], [length / 2, 0]),
    [0, length].map((x) =>
      line([
        [x, reach < 0 ? 3 : -3],
        [x, reach || 3],
      ]),
    ),
    centred([length / 2, -2], words),
  ]);

export function note(tip, [x, y], words) {
  const side = Math.sign(x - tip[0]);
  return [
    arrow(tip, [x, y]),
    line([
      [x, y],
      [x + 5 * side, y],
    ]),
    text([x + 7 * side, y + 2], words, { anchor: side > 0 ? 'start' : 'end' }),
  ];
}

/** The arrow side is below the reference line, and a symbol's upright leg is always on its left. */
export function weldSymbol(tip, [x, y], { fillet, bothSides, allAround, tail }) {
  const side = Math.sign(x - tip[0]);
  const [end, middle] = [x + 32 * side, x + 16 * side + (fillet ? 2 : -2)];
  const filletOn = (down) => [
    line(
      [
        [middle, y],
        [middle, y + 6 * down],
        [middle + 6, y],
      ],
      'object',
    ),
    text([middle - 1.5, y + 1.8 + 3.6 * down], fillet, { size: 5, anchor: 'end' }),
  ];
  const backedBevel = [
    line(
      [
        [middle, y + 7],
        [middle, y],
        [middle + 6, y + 7],
      ],
      'object',
    ),
    box(middle - 2, y - 3, 9, 3, 'none'),
  ];
  return [
    arrow(tip, [x, y]),
    line([
      [x, y],
      [end, y],
    ]),
    fillet ? (bothSides ? [1, -1] : [1]).map(filletOn) : backedBevel,
    allAround ? circle([x, y], 2.2) : [],
    tail
      ? [
          line([
            [end + 4 * side, y - 4],
            [end, y],
            [end + 4 * side, y + 4],
          ]),
          text([end + 5 * side, y + 1.8], tail, { size: 5, anchor: side > 0 ? 'start' : 'end' }),
        ]
      : [],
  ];
}

export const viewTitle = ([x, y], title, scale) => [
  centred([x, y], title, { size: 7.5, bold: true }),
  line(
    [
      [x - title.length * 2.3, y + 2.5],
      [x + title.length * 2.3, y + 2.5],
    ],
    'object',
  ),
  centred([x, y + 9.5], `SCALE ${scale} = 1'-0"`, { size: 4.8 }),
];

/** The zigzag where a member is cut short. */
export const breakLine = (from, to) =>
  along(from, to, (length) => {
    const half = length / 2;
    return [
      line([
        [-3, 0],
        [half - 3, 0],
        [half - 1, -3],
        [half + 1, 3],
        [half + 3, 0],
        [length + 3, 0],
      ]),
    ];
  });
