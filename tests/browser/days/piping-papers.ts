import { PDFDocument, StandardFonts } from '@cantoo/pdf-lib';
import { utils, write } from '@e965/xlsx';

import { drawFrame, onSheet, SHEET } from './sheet-frame';
import { asPdfFile } from '../support/drawings';

const pad = (n: number) => String(n).padStart(2, '0');

/** Ten lines of four isometrics each: P-1201-01 to P-1210-04. */
export const ISOMETRICS = Array.from(
  { length: 40 },
  (_, n) => `P-${1201 + Math.floor(n / 4)}-${pad((n % 4) + 1)}`,
);

/** Fifteen joints along a run that turns as an isometric does: east, up, south. */
const RUN = [...'EEUUSSSEEUSSEE'].reduce(
  (run, turn) => {
    const { x, y } = run.at(-1)!;
    const step = { E: [78, 45], S: [78, -45], U: [0, 90] }[turn]!;
    return [...run, { x: x + step[0]!, y: y + step[1]! }];
  },
  [{ x: 150, y: 260 }],
);

export const JOINTS = RUN.map(onSheet);

export async function isometrics() {
  const pdf = await PDFDocument.create();
  const font = await pdf.embedFont(StandardFonts.Helvetica);
  for (const number of ISOMETRICS) {
    const page = pdf.addPage(SHEET);
    drawFrame(page, font, 'COOLING WATER RETURN', number, '0');
    RUN.forEach((end, n) => {
      page.drawCircle({ ...end, size: 3 });
      if (n > 0) page.drawLine({ start: RUN[n - 1]!, end, thickness: 2 });
    });
    // Forty at full size would take most of the test's time to import.
    page.scale(0.5, 0.5);
  }
  return asPdfFile(await pdf.save(), 'Unit 12 isometrics.pdf');
}

const WELDERS = ['07', '11', '14', '23', '31'];

/** Numbers restart on every isometric. One in ten has been radiographed, and the last three are still to be looked at. */
export const LOGGED_WELDS = ISOMETRICS.flatMap((isometric, sheet) =>
  JOINTS.map((_, joint) => {
    const n = sheet * JOINTS.length + joint;
    return {
      isometric,
      line: `6-CWR-${isometric.split('-')[1]}`,
      percent: sheet < 36 ? '5%' : '10%',
      id: `${joint + 1}`,
      root: WELDERS[n % 5]!,
      cap: WELDERS[(n + 1 + (sheet % 2)) % 5]!,
      heats: [`12E${45 + (n % 3)}`, `0${8810 + (n % 4)}`],
      weldedOn: new Date(2026, 11, 14 + (sheet % 5)),
      isSeen: joint < 12,
      isShot: n % 10 === 3,
    };
  }),
);

// prettier-ignore
const HEADINGS = [
  'ISO DWG NO.', 'Line No.', 'X-ray %',
  'Spool No.', 'Joint No', 'Shop/Field', 'Weld Type', 'Dia inch', 'Schedule', 'WPS No.',
  'ROOT WELDER NO', 'CAPPING\nWELDER NO', 'HEAT NO. 1', 'HEAT NO. 2', 'WELDING DATE',
  'VT Acc/Rej', 'VT Date', 'RT Acc/Rej', 'RT Date', 'RT Report No', 'Remarks',
];

/** As a contractor keeps it: behind a cover sheet, under a title, in the contractor's own words. */
export function contractorsLog() {
  // prettier-ignore
  const rows = LOGGED_WELDS.map(({ isometric, line, percent, id, root, cap, heats, weldedOn, isSeen, isShot }) => [
    isometric, line, percent,
    `SP-${pad(Math.ceil(Number(id) / 5))}`, Number(id), Number(id) % 5 ? 'Shop' : 'Field',
    'BW', 6, 'Sch 40', 'WPS-P1-04', root, cap, ...heats, weldedOn,
    ...(isSeen ? ['ACC', new Date(2026, 11, 21)] : ['', '']),
    ...(isShot && isSeen ? ['ACC', new Date(2026, 11, 22), 'RT-0398'] : ['', '', '']),
    '',
  ]);
  const book = utils.book_new();
  utils.book_append_sheet(book, utils.aoa_to_sheet([['Muñoz Piping'], ['Unit 12']]), 'Cover');
  utils.book_append_sheet(book, utils.aoa_to_sheet([['WELD LOG'], [], HEADINGS, ...rows]), 'Log');
  return {
    name: 'Unit 12 weld log.xlsx',
    mimeType: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
    buffer: write(book, { type: 'buffer' }) as Buffer,
  };
}
