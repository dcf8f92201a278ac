import { proposalFor, worksheetOf, workbookOf } from '@tests/support/weld-log/weld-logs';

import { meaningOf } from './columns/heading-meaning';

const SPELLINGS = {
  code: 'Weld ID|Weld No|Weld No.|Weld #|Weld number|WN|Joint No|JOINT_NO|WeldID|weldno|Weld I.D.|Joint|Naht-Nr.|Schweißnahtnummer|N° de soudure|Nº de junta|Lasnummer|Номер стыка|焊口号|Naht-Nr. / Weld No.|Weld No (as per map)|焊口编号\nJoint No.',
  drawing:
    'Drawing ID|Drawing/Isometric Number|ISO Number|ISO DWG NO.|DWG NO|Drg. No|Zeichnungsnummer|Plano',
  welders:
    'Welder ID|Welder Stencil|Welder|Welder 4|ROOT WELDER NO|CAPPING WELDER NO|ROOT_WELDER|FILL_WELDER|Welder(s)|Welder\nStencil|Schweißer-Nr.|Soldador|Welded by',
  wps: 'WPS #|WPS No.|WPS_NO|Welding Procedure',
  heatNumbers: 'HEAT NO. 1|HEAT_NO2|Heat numbers|Chg.No.|Heat # A|Charge',
  weldDate:
    'Date Welded|Weld Date|WELDING DATE|Date of welding|Schweißdatum|Fecha de soldadura|Weld date (dd/mm/yyyy)',
  size: 'Size|Weld Size|Joint Size|Dia inch|Size (mm)|Ø|NPS',
  spool: 'Spool No.|Piece Mark',
  line: 'Line No.',
  location: 'Section',
  shopOrField: 'Shop/Field|S/F',
  weldType: 'Weld Type|Type of weld|Nahtart',
  jointType: 'Joint Type',
  thickness: 'Schedule|Wall Thk',
  material: 'Base Metal|Werkstoff',
  process: 'Weld Process',
  specRef: 'Welding Code',
  remarks: 'Remarks|Bemerkungen',
  result: 'Pass_Fail|NDE Result|RT Acc/Rej|Visual Result|VT Accept|Repair RT result|Ergebnis',
  resultDate: 'RT Date|Inspection Date|UT report date|Fit-up date',
  reportNumber: 'RT Report No.|NDE Report #',
  method: 'NDE Type|NDT method',
};

test.each(Object.entries(SPELLINGS))('the usual headings for %s are known', (field, headings) => {
  expect(headings.split('|').filter((heading) => meaningOf(heading)?.field !== field)).toEqual([]);
});

test('headings that only resemble a field are left alone', () => {
  const alike =
    'No. of welds|Total welds|Weld Inspector|Welder Qualification Date|Filler Heat No|Heat input|Preheat|Drawing Rev|RT request date|Filler Material|Weld / Length|Hydro test date|Joint count';
  expect(alike.split('|').filter((heading) => meaningOf(heading))).toEqual([]);
});

const GROUPED = [
  ['RT weld log, Unit 4'],
  ['S.No', 'Joint No', 'Welder', '', 'Welding', 'Visual', '', 'RT', '', '', 'Painting'],
  ['', '', 'Root', 'Cap', 'Date', 'Result', 'Date', 'Report No', 'Date', 'Result', 'Date'],
  [
    '1',
    'J7',
    '07',
    '11',
    '2026-12-01',
    'OK',
    '2026-12-02',
    'R-9',
    '2026-12-03',
    'REJ',
    '2026-12-30',
  ],
];

test.each([
  [
    'merged',
    workbookOf({
      Log: worksheetOf(GROUPED, ['A1:K1', 'A2:A3', 'B2:B3', 'C2:D2', 'F2:G2', 'H2:J2']),
    }),
  ],
  ['saved as CSV', GROUPED.join('\n')],
])('a header of two rows, %s, gives each method its own date and report', async (_, file) => {
  expect((await proposalFor(file)).welds).toMatchObject([
    {
      weldId: 'J7',
      welders: ['07', '11'],
      passes: ['root', 'cap'],
      weldDate: '2026-12-01',
      results: [
        { method: 'VT', word: 'OK', day: '2026-12-02', reportNumber: null },
        { method: 'RT', word: 'REJ', day: '2026-12-03', reportNumber: 'R-9' },
      ],
    },
  ]);
});

test('ticks take their sense from their heading, and a reshoot never takes the first date', async () => {
  const { welds, questions } = await proposalFor(
    'Weld No,Weld Date,VT Acc,VT Rej,RT Result,RT Date,Repair RT Result\n1,2026-12-01,,X,NA,2026-12-05,ACC',
  );
  expect(welds[0]?.results).toMatchObject([
    { method: 'VT', word: 'X under VT Rej', day: null },
    { method: 'RT', word: 'NA', day: '2026-12-05' },
    { method: 'RT', word: 'ACC', day: null },
  ]);
  expect(questions).toHaveLength(1);
});

test('a result takes its method from a column, and is never assumed to be visual', async () => {
  const { welds } = await proposalFor('Weld No,NDE Type,Pass_Fail\n1,x-ray,Pass\n2,,Fail');
  expect(welds.map(({ results }) => results[0]?.method)).toEqual(['RT', 'log']);
});

test('the log is found on the fifth worksheet, under a cover block, among 200 columns', async () => {
  const filler = Array.from({ length: 196 }, (_, n) => `Field ${n}`);
  const { sheet, headerRow, welds } = await proposalFor(
    workbookOf({
      Cover: worksheetOf([['Weld log']]),
      Example: worksheetOf([
        ['Weld No', 'Welder', 'WPS', 'Size'],
        ['X1', 'A', 'B', '1'],
      ]),
      Welders: worksheetOf([
        ['No', 'Welder ID', 'Welder name'],
        [1, 'K7', 'Kim'],
      ]),
      Blank: worksheetOf([['Weld No', 'Welder', 'WPS', 'Size', 'Drawing']]),
      Data: worksheetOf([
        ['Project', 'Unit 4', 'Drawing', 'Various'],
        [],
        ['No', ...filler, 'Weld No', 'Welder', 'WPS'],
        [1, ...filler, 'W1', 'K7', 'P1'],
      ]),
    }),
  );
  expect([sheet, headerRow]).toEqual(['Data', 3]);
  expect(welds).toMatchObject([{ weldId: 'W1', welders: ['K7'], wps: 'P1' }]);
});

test.each([
  ['after a gap', 'Weld No,Size,,Welder ID,Welder Name\n1,2,,A1,Ann\n2,,,B2,Bo\n,,,C3,Cy', []],
  ['with no gap', 'Weld No,Welder,Size,Welder Stencils\n1,K7,2,A1\n2,,,B2', ['K7']],
])('a list of welders beside the log, %s, is not read', async (_, file, welders) => {
  expect((await proposalFor(file)).welds).toMatchObject([{ weldId: '1', welders }]);
});

test('an empty column inside the log is only a spacer', async () => {
  const { welds } = await proposalFor('Weld No,Size,,Welder,WPS\n1,2,,A1,P1\n2,3,,B2,P1');
  expect(welds.map(({ welders }) => welders)).toEqual([['A1'], ['B2']]);
});

test('numbers that restart on each line are different welds', async () => {
  const { welds, questions } = await proposalFor('Line No.,Joint\nL1,1\nL1,2\nL2,1\nL2,2');
  expect(welds.map(({ drawing, weldId }) => `${drawing} ${weldId}`)).toEqual([
    'L1 1',
    'L1 2',
    'L2 1',
    'L2 2',
  ]);
  expect(questions).toHaveLength(1);
});

test('a plain Date is the result’s before it, unless that has its own', async () => {
  const { welds, questions } = await proposalFor(
    'Joint,Fit-up Date,Fit-up Report,Date,Visual,Inspector,Date,R1 RT Result,R1 Date,PWHT\n1,2026-12-01,F1,2026-12-02,OK,JD,2026-12-03,OK,2026-12-04,No',
  );
  expect(welds).toMatchObject([
    {
      weldDate: '2026-12-02',
      results: [
        { method: 'VT', day: '2026-12-03' },
        { method: 'RT', day: '2026-12-04' },
      ],
    },
  ]);
  expect(questions).toEqual(['What do these results mean: “OK”?']);
});

test('a second table of welds beside the first is pointed out', async () => {
  const { welds, warnings } = await proposalFor('Weld No,Welder,,Weld No,Welder\n1,K7,,26,M2');
  expect(welds).toMatchObject([{ weldId: '1', welders: ['K7'] }]);
  expect(warnings).toEqual([{ row: 1, reason: expect.stringContaining('column D') }]);
});

test('a method may stand over the last of its columns', async () => {
  const { welds } = await proposalFor(
    ',,RT,,Visual,\nResult,Report No,Date,Result,Date,Weld No\nREJ,R-1,2026-12-16,ACC,2026-12-15,W1',
  );
  expect(welds[0]?.results).toMatchObject([
    { method: 'RT', word: 'REJ', day: '2026-12-16', reportNumber: 'R-1' },
    { method: 'VT', word: 'ACC', day: '2026-12-15' },
  ]);
});
