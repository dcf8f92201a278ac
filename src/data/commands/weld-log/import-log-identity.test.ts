import { weldValues } from '@tests/support/records/small-job';
import { openLoggedJob, type LoggedJob } from '@tests/support/weld-log/logged-job';

import { updateDrawing } from '../drawings/drawings';
import { createWeld, updateWeld } from '../welds/welds';

const RESTART = { idsRestart: true };

const placesIn = async (job: LoggedJob) =>
  (await job.all()).map((weld) => `${weld.loggedDrawing}: ${weld.code} ${weld.statusId}`).sort();

const drawingsIn = async (job: LoggedJob) =>
  Object.fromEntries((await job.all()).map(({ code, drawingId }) => [code, drawingId]));

test.each([
  [
    'a second sheet appears',
    ['ISO No,Sheet,Weld No,VT Result', 'ISO-1,1,1,REJ'],
    [
      'ISO No,Sheet,Weld No,VT Result',
      'ISO-1,2 of 2,1,ACC',
      'ISO-1,1 of 2,1,REJ',
      'ISO-1,1 of 2,2,ACC',
    ],
    ['ISO-1 / 2: 1 accepted', 'ISO-1: 1 rejected', 'ISO-1: 2 accepted'],
  ],
  [
    'a log holds only the second sheet',
    ['ISO No,Sheet,Weld No,VT Result', 'ISO-1,1,1,REJ'],
    ['ISO No,Sheet,Weld No,VT Result', 'ISO-1,2,1,ACC'],
    ['ISO-1 / 2: 1 accepted', 'ISO-1: 1 rejected'],
  ],
  [
    'a column of sheets appears',
    ['ISO No,Weld No,VT Result', 'ISO-1,1,REJ'],
    ['ISO No,Sheet,Weld No,VT Result', 'ISO-1,2,1,ACC', 'ISO-1,1,1,REJ'],
    ['ISO-1 / 2: 1 accepted', 'ISO-1: 1 rejected'],
  ],
  [
    'a second line appears',
    ['Line No,Weld No,VT Result', 'P-1,1,REJ'],
    ['Line No,Weld No,VT Result', 'P-2,1,ACC', 'P-1,1,REJ'],
    ['P-1: 1 rejected', 'P-2: 1 accepted'],
  ],
  [
    'a log holds only the second line',
    ['Line No,Weld No,VT Result', 'P-1,1,REJ'],
    ['Line No,Weld No,VT Result', 'P-2,1,ACC', 'P-2,2,ACC'],
    ['P-2: 1 accepted', 'P-2: 2 accepted', 'null: 1 rejected'],
  ],
  [
    'a log is filtered to one line',
    ['Line No,Weld No,VT Result', 'P-1,1,REJ', 'P-2,1,REJ'],
    ['Line No,Weld No,VT Result', 'P-2,1,ACC', 'P-2,2,ACC'],
    ['P-1: 1 rejected', 'P-2: 1 accepted', 'P-2: 2 accepted'],
  ],
  [
    'a second spool appears',
    ['Line No,Spool No,Weld No,VT Result', 'P-1,SP1,1,REJ'],
    ['Line No,Spool No,Weld No,VT Result', 'P-1,SP2,1,ACC', 'P-1,SP1,1,REJ'],
    ['SP1: 1 rejected', 'SP2: 1 accepted'],
  ],
  [
    'a second line appears on one drawing',
    ['Drawing,Line No,Weld No,VT Result', 'GA-1,P-1,1,REJ'],
    ['Drawing,Line No,Weld No,VT Result', 'GA-1,P-2,1,ACC', 'GA-1,P-1,1,REJ'],
    ['GA-1 · P-2: 1 accepted', 'GA-1: 1 rejected'],
  ],
  [
    'a column of drawings appears beside the lines',
    ['Line No,Weld No,VT Result', 'P-1,1,REJ', 'P-2,1,REJ'],
    ['Drawing,Line No,Weld No,VT Result', 'ISO-2,P-2,1,ACC', 'ISO-1,P-1,1,REJ'],
    ['ISO-1: 1 rejected', 'ISO-2: 1 accepted'],
  ],
  ...[
    ['ISO-1 Rev 0', 'ISO-1 Rev 1'],
    ['ISO-1', 'iso-1, rev. B'],
    ['ISO-1_Rev0', 'ISO-1 (Revision 2)'],
    ['ISO-1 Sh 1 Rev A', 'ISO-1 Rev B Sheet 1 of 3'],
  ].map(([was, is]): [string, string[], string[], string[]] => [
    `${was} becomes ${is}`,
    ['Drawing,Weld No,VT Result', `"${was}",1,REJ`, 'ISO-2,1,REJ'],
    ['Drawing,Weld No,VT Result', `"${is}",1,ACC`, 'ISO-2,1,REJ'],
    ['ISO-1: 1 accepted', 'ISO-2: 1 rejected'],
  ]),
])('a weld keeps its identity when %s', async (_, first, second, places) => {
  const job = await openLoggedJob();
  await job.load(first, RESTART);
  await job.load(second, RESTART);
  expect(await placesIn(job)).toEqual(places);
  expect(await job.load(second)).toMatchObject({ added: 0, changed: 0 });
});

test('the same ID on another line is asked about', async () => {
  const job = await openLoggedJob();
  await job.load(['Line No,Weld No,VT Result', 'P-1,1,REJ']);
  const next = ['Line No,Weld No,VT Result', 'P-2,1,ACC'];
  await expect(job.load(next)).rejects.toThrow('different welds');
  expect(await job.load(next, { idsRestart: false })).toMatchObject({ added: 0, changed: 1 });
});

test.each(['ISO-1_R1', '4-P-77'])(
  'a drawing that may have become %s is asked about once',
  async (number) => {
    const job = await openLoggedJob();
    const log = (first: string) => [
      'Drawing,Weld No,Welder,Weld Date',
      `${first},1,07,2026-12-14`,
      'ISO-2,1,07,2026-12-14',
    ];
    await job.load(log('ISO-1_R0'), RESTART);
    await expect(job.load(log(number))).rejects.toThrow('different welds');
    await job.load(log(number), { idsRestart: false });
    expect(await placesIn(job)).toEqual([`${number}: 1 pending`, 'ISO-2: 1 pending']);
    expect(await job.load(log(number))).toMatchObject({ added: 0, changed: 0 });
  },
);

const SHEETS = ['Drawing No,Sheet,Weld No,Welder', 'S-200,1,W1,07', 'S-200,2,W3,07'];

test.each([0, 1, 2])(
  'sheets 1 and 2 of one number get their own welds, with %i imported before the log',
  async (count) => {
    const job = await openLoggedJob();
    const ids: string[] = [];
    while (ids.length < count) ids.push(await job.addDrawing('S-200'));
    await job.load(SHEETS);
    while (ids.length < 2) ids.push(await job.addDrawing('S-200'));
    expect(await drawingsIn(job)).toEqual({ W1: ids[0], W3: ids[1] });
  },
);

test('a drawing whose number or title says its sheet gets that sheet’s welds', async () => {
  const job = await openLoggedJob();
  await job.load(SHEETS);
  const second = await job.addDrawing('S-200');
  await updateDrawing(job.store, second, {
    title: 'Roof, sheet 2 of 2',
    number: 'S-200',
    revision: '',
  });
  expect(await drawingsIn(job)).toEqual({ W1: null, W3: second });
  const first = await job.addDrawing('S-200 Sh. 1');
  expect(await drawingsIn(job)).toEqual({ W1: first, W3: second });
});

test('the only sheet that a log names is the only drawing, until another of its number comes', async () => {
  const job = await openLoggedJob();
  const first = await job.addDrawing('S-200');
  await job.load([SHEETS[0]!, SHEETS[2]!]);
  expect(await drawingsIn(job)).toEqual({ W3: first });
  const second = await job.addDrawing('S-200');
  expect(await drawingsIn(job)).toEqual({ W3: second });
});

test('a row that fits a weld on each of two drawings numbered alike is skipped', async () => {
  const job = await openLoggedJob(undefined, 'drawing');
  for (const drawingId of [await job.addDrawing('S-200'), await job.addDrawing('S-200')])
    await createWeld(job.store, job.projectId, weldValues({ code: '1', drawingId }));
  const log = ['Drawing,Weld No,VT Result', 'S-200,1,ACC'];
  expect(await job.load(log)).toMatchObject({ added: 0, changed: 0 });
  expect((await job.plan(log)).skipped).toEqual([
    { row: 2, reason: expect.stringContaining('does not say which') },
  ]);
});

test('a renamed weld goes by its logged ID until the log has its new one', async () => {
  const job = await openLoggedJob();
  const log = (...rows: string[]) => ['Weld No,WPS,VT Result', ...rows];
  await job.load(log('W-2,P1,REJ'));
  await updateWeld(job.store, (await job.weld('W-2')).id, weldValues({ code: 'W-2A', wps: 'P1' }));
  await createWeld(job.store, job.projectId, weldValues({ code: 'W-2' }));
  expect(await job.load(log('W-2,P1,REJ'))).toMatchObject({ added: 0, changed: 0 });
  await job.load(log('W-2,P2,ACC', 'W-2A,P1,REJ'));
  expect(await job.all()).toMatchObject([
    { code: 'W-2', wps: 'P2', statusId: 'accepted' },
    { code: 'W-2A', wps: 'P1', statusId: 'rejected' },
  ]);
});

test.each([
  ['a revision', 'Drawing', 'ISO-1 Rev 1', 'ISO-1 Rev 0', {}],
  ['a sheet', 'Drawing,Sheet', 'ISO-1,2', 'ISO-1 / 2', {}],
  ['a sheet that it did not read', 'Drawing,Sheet', 'ISO-1,2', 'ISO-1', {}],
  ['a line as the drawing', 'Line No', 'P-1', 'P-1', {}],
  ['a line as the location', 'Line No', 'P-1', null, { location: 'P-1' }],
])(
  'a weld that version 1 stored with %s is known again',
  async (_, headings, cells, drawing, facts) => {
    const job = await openLoggedJob();
    await job.load(['Weld No,VT Result', '1,ACC']);
    const results = [{ method: 'VT', dispositionId: 'accept', day: null, reportNumber: null }];
    job.store.sqlite
      .prepare('UPDATE logged_welds SET last = ?')
      .run(JSON.stringify({ code: '1', drawing, facts, results }));
    job.store.sqlite.prepare('UPDATE welds SET loggedDrawing = ?').run(drawing);
    expect(await job.load([`${headings},Weld No,VT Result`, `${cells},1,REJ`])).toMatchObject({
      added: 0,
      changed: 1,
    });
    expect(await job.entries('1')).toEqual(['VT Reject']);
  },
);
