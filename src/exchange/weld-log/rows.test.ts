import { proposalFor, worksheetOf, workbookOf } from '@tests/support/weld-log/weld-logs';

const dated = (...dates: string[]) =>
  proposalFor(['Weld No;Weld Date', ...dates.map((date, n) => `W${n};${date}`)].join('\n'));

test.each(
  '2026-12-14|2026/12/14|14.12.2026|12/14/26|14/12/26|14-DEC-2026|14-Dec-26|Dec 14, 2026|Monday, December 14th 2026|14. Dez. 2026|14 de diciembre de 2026|14 déc. 2026|14DEC26|20261214|46370|46370,5|2026-12-14T23:30:00-08:00|12/14/2026 3:05 PM|2026年12月14日'.split(
    '|',
  ),
)('%s is 14 December 2026', async (date) => {
  expect(await dated(date)).toMatchObject({ welds: [{ weldDate: '2026-12-14' }], questions: [] });
});

test('one date that can be read only one way decides the order for the others', async () => {
  expect((await dated('03/04/2026', '25/04/2026')).welds[0]?.weldDate).toBe('2026-04-03');
  expect((await dated('03/04/2026', '04/25/2026')).welds[0]?.weldDate).toBe('2026-03-04');
});

test.each([[['03.04.2026']], [['26-12-14']], [['03/04/2026', '25/04/2026', '04/25/2026']]])(
  'the order of %j is asked',
  async (dates) => {
    const { welds, questions } = await dated(...dates);
    expect([welds[0]?.weldDate, questions.length]).toEqual([null, 1]);
  },
);

test.each(['31/02/2026', 'Dec 2026', '14 Dec', 'next week'])(
  '%s is left out, with a warning',
  async (date) => {
    expect(await dated(date)).toMatchObject({
      welds: [{ weldDate: null }],
      warnings: [{ row: 2 }],
    });
  },
);

test('a result dated in the future gets no date, or it would outrank later entries', async () => {
  const { welds, warnings } = await proposalFor('Weld No,RT Result,RT Date\n1,ACC,2062-01-01');
  expect([welds[0]?.results[0]?.day, warnings.length]).toEqual([null, 1]);
});

test.each(['xlsx', 'biff8'] as const)(
  'values arrive as an %s worksheet shows them',
  async (kind) => {
    const number = (v: number, z: string) => ({ t: 'n', v, z });
    const sheet = worksheetOf([
      ['Weld No', 'Welder', 'Size', 'Heat No', 'Weld Date', 'WPS'],
      [
        number(1.1, '0.00'),
        number(7, '000'),
        number(0.3125, '# ??/??'),
        123456789012,
        number(46085, 'dd/mm/yy'),
        { t: 'e', v: 42 },
      ],
    ]);
    expect((await proposalFor(workbookOf({ Log: sheet }, kind))).welds).toMatchObject([
      {
        weldId: '1.10',
        welders: ['007'],
        size: '5/16',
        heatNumbers: ['123456789012'],
        weldDate: '2026-03-04',
        wps: null,
      },
    ]);
  },
);

test('every row that is no weld is skipped with its reason', async () => {
  const { welds, skipped } = await proposalFor(
    [
      'Weld No,Welder,Size',
      '1,K7,6',
      'WELD NO,WELDER,SIZE',
      '2,,',
      ',K7,6',
      '1,M2,6',
      '3,K7,1,5',
      'Total,2,12',
      'Checked by:,Dana,',
    ].join('\n'),
  );
  expect(welds.map(({ weldId }) => weldId)).toEqual(['1']);
  expect(skipped.map(({ row, reason }) => `${row} ${reason}`)).toEqual([
    '3 the headings again',
    '4 only a number',
    '5 no weld ID',
    '6 weld 1 is in row 2 too, where Welder ID differs',
    '7 more cells than headings, so its values may have shifted',
    '8 a total or a note',
    '9 a total or a note',
  ]);
});

test('merged cells and ditto marks carry down, and a weld may take two rows', async () => {
  const rows = [
    ['Drawing', 'Weld No', 'Welder'],
    ['P-1', 1, '07'],
    ['', '', '11'],
    ['', 2, 'A/B'],
    ['"', 3, 'N/A'],
  ];
  expect(
    (await proposalFor(workbookOf({ Log: worksheetOf(rows, ['A2:A4', 'B2:B3']) }))).welds,
  ).toMatchObject([
    { weldId: '1', drawing: 'P-1', welders: ['07', '11'] },
    { weldId: '2', drawing: 'P-1', welders: ['A', 'B'] },
    { weldId: '3', drawing: 'P-1', welders: [] },
  ]);
});

test('a second row for a weld adds its result', async () => {
  const { welds } = await proposalFor('Weld No,Welder,RT Result\n1,K7,REJ\n1,K7,ACC');
  expect(welds).toMatchObject([{ results: [{ word: 'REJ' }, { word: 'ACC' }] }]);
});
