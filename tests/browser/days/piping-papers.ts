import { utils, write } from '@e965/xlsx';

import { anIsometric } from '../../support/isometrics/isometric';
import { isometricsPdf } from '../../support/isometrics/isometric-pdf';
import { asPdfFile } from '../support/drawings';

const pad = (n: number) => String(n).padStart(2, '0');

/** Ten lines of four isometrics each: P-1201-01 to P-1210-04. */
export const ISOMETRICS = Array.from(
  { length: 40 },
  (_, n) => `P-${1201 + Math.floor(n / 4)}-${pad((n % 4) + 1)}`,
);

const WELD_IDS = Array.from({ length: 15 }, (_, n) => `${n + 1}`);

export const SHEETS = ISOMETRICS.map((number, n) =>
  anIsometric({ seed: n + 1, number, welds: WELD_IDS }),
);

/** At half size, since forty at full size would take most of the test's time to import. */
export const isometrics = async () =>
  asPdfFile(await isometricsPdf(SHEETS, 0.5), 'Unit 12 isometrics.pdf');

const WELDERS = ['07', '11', '14', '23', '31'];

/** Numbers restart on every isometric. One in ten has been radiographed, and the last three are still to be looked at. */
export const LOGGED_WELDS = ISOMETRICS.flatMap((isometric, sheet) =>
  WELD_IDS.map((id, joint) => {
    const n = sheet * WELD_IDS.length + joint;
    return {
      isometric,
      line: `6-CWR-${isometric.split('-')[1]}`,
      percent: sheet < 36 ? '5%' : '10%',
      id,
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
