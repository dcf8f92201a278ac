// The sample drawing: its border, parts list, notes and title block around the views.
import { details } from './details.mjs';
import { box, centred, line, text } from './drafting.mjs';
import { elevation } from './elevation.mjs';

export const [WIDTH, HEIGHT] = [612, 792];
const [INSET, FOOT] = [22, 672];

const PARTS = [
  ['MARK', 'QTY', 'DESCRIPTION', 'MATERIAL'],
  ['c1', 2, `W8×31 × 14'-10 1/2"`, 'A992'],
  ['b1', 2, `W10×33 × 11'-3 1/2"`, 'A992'],
  ['b2', 1, `W6×15 × 2'-0"`, 'A992'],
  ['h1', 2, `HSS4×4×1/4 × 6'-11"`, 'A500 C'],
  ['h2', 2, `HSS3×3×1/4 × 3'-6 3/4"`, 'A500 C'],
  ['a1', 2, 'L4×4×3/8 × 6"', 'A36'],
  ['p1', 2, `PL 1 × 16 × 1'-4"`, 'A572-50'],
  ['p2', 2, 'PL 1/2 × 10 × 10" CAP', 'A572-50'],
  ['p3', 3, 'PL 1/2 GUSSET', 'A572-50'],
  ['p4', 20, 'PL 1/2 STIFFENER', 'A572-50'],
];

const NOTES = [
  'ALL WELDS ARE SHOP WELDS, TO PROJECT',
  'SPECIFICATION 05 12 00.',
  'E70 FILLER METAL THROUGHOUT.',
  'FILLETS TO WPS 101 OR 102. CJP TO WPS 204.',
  'INSPECT ALL WELDS VISUALLY BEFORE',
  'BLASTING AND PAINTING.',
  'REMOVE SLAG AND SPATTER.',
  'SAMPLE ONLY. NOT FOR FABRICATION.',
];
const NOTE_NUMBERS = ['1.', '', '2.', '3.', '4.', '', '5.', '6.'];

function border() {
  const zone = (at, name) => centred(at, name, { size: 5 });
  const [across, down] = [(WIDTH - 2 * INSET) / 4, (HEIGHT - 2 * INSET) / 4];
  return [
    box(12, 12, WIDTH - 24, HEIGHT - 24, 'none', 'thin'),
    box(INSET, INSET, WIDTH - 2 * INSET, HEIGHT - 2 * INSET, 'none', 'heavy'),
    [0, 1, 2, 3].map((step) => {
      const [x, y] = [INSET + step * across, INSET + step * down];
      return [
        [12, HEIGHT - INSET].map((top) => [
          step
            ? line([
                [x, top],
                [x, top + 10],
              ])
            : [],
          zone([x + across / 2, top + 7], 4 - step),
        ]),
        [12, WIDTH - INSET].map((left) => [
          step
            ? line([
                [left, y],
                [left + 10, y],
              ])
            : [],
          zone([left + 5, y + down / 2], 'DCBA'[step]),
        ]),
      ];
    }),
  ];
}

function partsList() {
  const [columns, rowHeight] = [[22, 48, 68, 166], 98 / PARTS.length];
  return [
    columns.map((x) =>
      line([
        [x, FOOT],
        [x, FOOT + 98],
      ]),
    ),
    PARTS.map((cells, row) => {
      const y = FOOT + (row + 1) * rowHeight;
      return [
        line([
          [INSET, y],
          [206, y],
        ]),
        cells.map((cell, at) => text([columns[at] + 3, y - 2.7], cell, { size: 5, bold: !row })),
      ];
    }),
  ];
}

const notes = () => [
  box(206, FOOT, 160, 98, 'none'),
  text([213, FOOT + 12], 'NOTES', { size: 6, bold: true }),
  NOTES.map((words, row) => [
    text([213, FOOT + 23 + row * 9], NOTE_NUMBERS[row], { size: 5 }),
    text([221, FOOT + 23 + row * 9], words, { size: 5 }),
  ]),
];

function titleBlock() {
  const cell = (x, y, width, height, label, value, size = 6.5) => [
    box(x, FOOT + y, width, height, 'none', 'thin'),
    text([x + 3, FOOT + y + 5.5], label, { size: 3.6 }),
    text([x + 3, FOOT + y + height - 4], value, { size, bold: true }),
  ];
  return [
    centred([478, FOOT + 16], 'EXAMPLE STEELWORKS', { size: 12, bold: true }),
    cell(366, 23, 164, 17, 'PROJECT', 'SAMPLETON TERMINAL, PIPE RACK 3'),
    cell(530, 23, 60, 17, 'JOB NO.', 'EX-1042'),
    cell(366, 40, 224, 21, 'TITLE', 'PIPE RACK BENT PB-3', 10.5),
    cell(366, 61, 144, 16, 'LAST REVISION', 'B: TRAY BRACKET b2 ADDED', 5.5),
    cell(510, 61, 40, 16, 'DRAWN', 'J.D.', 5.5),
    cell(550, 61, 40, 16, 'CHECKED', 'R.R.', 5.5),
    cell(366, 77, 28, 21, 'SIZE', 'C', 10.5),
    cell(394, 77, 116, 21, 'DRAWING NO.', 'S-301', 10.5),
    cell(510, 77, 40, 21, 'SHEET', '1 OF 1'),
    cell(550, 77, 40, 21, 'REV', 'B', 10.5),
    box(366, FOOT, 224, 98, 'none', 'heavy'),
    line(
      [
        [INSET, FOOT],
        [366, FOOT],
      ],
      'heavy',
    ),
  ];
}

export function sheetSvg() {
  const parts = [border(), elevation(), details(), partsList(), notes(), titleBlock()];
  return `<svg viewBox="0 0 ${WIDTH} ${HEIGHT}" font-family="Plex" text-rendering="geometricPrecision" style="display:block;white-space:pre">${parts.flat(Infinity).join('')}</svg>`;
}
