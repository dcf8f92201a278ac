// The border, bill of materials, legend and title block, with more things that look like dots.
import { arrowhead, closed, DEGREE, line, polygon, SHEET, type Mark } from './marks';
import { dotMarks, type Pens } from './piping';
import type { Style } from './styles';
import { cornersOf } from '../../../src/lib/plane';

export interface TitleBlock {
  title: string;
  number: string;
  revision: string;
}

const MATERIALS = [
  'PIPE, SMLS, A106-B, SCH 40',
  'ELBOW 90 LR, BW, A234-WPB',
  'FLANGE, WN, CL 150, A105',
  'WELDOLET, A105',
  'TEE, A234-WPB',
  'GASKET, SPIRAL WOUND',
  'STUD BOLTS, A193-B7',
];

const box = (x: number, y: number, width: number, height: number) =>
  closed(1, cornersOf({ x, y, width, height }));

const words = (text: string, x: number, y: number, size: number, isBold = false): Mark => ({
  kind: 'text',
  text,
  at: { x, y },
  size,
  isBold,
  isFromLeft: true,
});

const cell = (x: number, y: number, width: number, label: string, value: string) => [
  box(x, y, width, 36),
  words(label, x + 5, y + 8, 6),
  words(value, x + 5, y + 23, 14),
];

export function frameMarks(
  style: Style,
  pens: Pens,
  { title, number, revision }: TitleBlock,
): Mark[] {
  const legend = ['SHOP WELD', 'FIELD WELD'].flatMap((name, n) => {
    const y = 736 + 20 * n;
    return [
      line(pens.pipe, { x: 34, y }, { x: 82, y }),
      ...dotMarks(style, pens, { x: 58, y, angle: 0 }, n === 1),
      words(name, 92, y, 7),
    ];
  });
  const notes = ['DIMENSIONS ARE IN MILLIMETRES.', 'NOT TO SCALE.'].flatMap((note, n): Mark[] => [
    { kind: 'disc', centre: { x: 190, y: 736 + 20 * n }, radius: pens.dot / 2 },
    words(note, 200, 736 + 20 * n, 7),
  ]);
  const materials = MATERIALS.flatMap((material, n) => [
    words(`${n + 1}`, 914, 57 + 18 * n, 7),
    words(material, 938, 57 + 18 * n, 7),
    line(pens.thin, { x: 904, y: 66 + 18 * n }, { x: 1204, y: 66 + 18 * n }),
  ]);
  const logo = polygon({ x: 932, y: 674 }, 13, 13, 3);
  return [
    closed(2, cornersOf({ x: 20, y: 20, width: SHEET.width - 40, height: SHEET.height - 40 })),
    line(pens.pipe, { x: 78, y: 68 }, { x: 54, y: 54 }),
    arrowhead({ x: 46, y: 49.4 }, 210 * DEGREE, 14, 7),
    words('N', 32, 40, 14, true),
    box(904, 20, 300, 752),
    words('BILL OF MATERIALS', 914, 34, 11, true),
    box(904, 48, 26, 18 * MATERIALS.length),
    box(904, 20, 300, 28),
    ...materials,
    box(20, 720, 150, 52),
    ...legend,
    ...notes,
    box(904, 648, 300, 52),
    closed(pens.pipe, logo),
    ...logo.map((centre): Mark => ({ kind: 'disc', centre, radius: 0.55 * pens.dot })),
    words('Sample Piping Ltd.', 960, 674, 24, true),
    ...cell(904, 700, 300, 'TITLE', title),
    ...cell(904, 736, 240, 'DRAWING NO.', number),
    ...cell(1144, 736, 60, 'REV', revision),
  ];
}
