import { readPdf } from '@tests/support/pdf/read-pdf';
import {
  aDrawing,
  anAmendment,
  anEntry,
  aPhoto,
  aSnapshot,
  aWeld,
  jpeg,
  reportOf,
  weldWithStatus,
} from '@tests/support/reports/report-job';

const REJECT = { dispositionName: 'Reject', statusId: 'rejected', statusName: 'Rejected' };

const read = async (...args: Parameters<typeof reportOf>) => readPdf(await reportOf(...args));

/** Rejected by RT on the 4th, and accepted by eye on the 5th. */
const disputed = () =>
  weldWithStatus('W-1', {
    entries: [
      anEntry({
        ...REJECT,
        method: 'RT',
        performedAt: '2027-01-04T09:00:00-08:00',
        observation: 'Slag line',
      }),
      anEntry({ performedAt: '2027-01-05T23:30:00-08:00', observation: 'Even profile' }),
    ],
  });

test('a visual Accept hides no RT Reject, even in a daily report that lacks the RT entry', async () => {
  const preset = { kind: 'daily', from: '2027-01-05', to: null } as const;
  const pdf = await read(aSnapshot({ welds: [disputed()], choices: { preset } }));
  expect(pdf.pages[0].text).toMatch(/Daily weld inspection report.*5 Jan 2027/);
  expect(pdf.pages[0].text).toMatch(
    /1 weld: 1 Rejected.*W-1 VT Accept Rejected.*RT Reject Slag line 4 Jan 2027/,
  );
  const [, record] = pdf.text.split('W-1 VT RT Status on 5 Jan 2027 Rejected');
  expect(record).toContain('Even profile');
  expect(record).not.toContain('Slag line');
});

test('a record has the facts that were given, and no label or column for the others', async () => {
  const entry = anEntry({
    method: 'UT',
    reportNumber: 'UT-88',
    discontinuities: ['porosity', 'slag'],
    repair: { number: '2', welder: '12', date: '2027-01-04' },
    dimensions: [{ label: 'Leg', value: '1/4', required: '5/16', unit: 'in' }],
  });
  const weld = weldWithStatus('W-1', { heatNumbers: ['H1', 'H2'], wps: 'P-7', entries: [entry] });
  const project = { examination: { standard: 'D1.1:2020', gauges: null } };
  const { text } = await read(aSnapshot({ project, welds: [weld], number: 'VT-14' }));
  for (const words of [
    'Report number VT-14',
    'Acceptance standard and edition D1.1:2020',
    'VT – UT Current status Pending',
    'WPS P-7 Heat numbers H1, H2',
    'Repair 2 · welder 12 · 4 Jan 2027',
    'Discontinuities porosity, slag',
    'Leg 1/4 in (required 5/16 in)',
    'UT report UT-88',
  ]) {
    expect(text).toContain(words);
  }
  expect(text).not.toMatch(
    /Welder ID|Joint|Material|Follow-up|Gauges|Contractor|leaves out|Amendments/,
  );
});

test('a cut-out and its replacements name each other, in the report or not', async () => {
  const old = weldWithStatus('12', { cutOutOn: '2027-01-05' });
  const [first, second] = ['12A', '12B'].map((code) =>
    weldWithStatus(code, { replacesId: old.id }),
  );
  const { text } = await read(aSnapshot({ welds: [old, first], lineage: [old, first, second] }));
  expect(text).toContain('Cut out 5 Jan 2027 Replaced by 12A Replaced by 12B (not in this report)');
  expect(text).toContain('Replaces 12 ');
  expect(text).toContain('1 Cut out');
});

test('weld 1 of each drawing is told apart, even on drawings of one name', async () => {
  const drawings = [
    aDrawing({ id: 'a', number: 'ISO-1', revision: null }),
    aDrawing({ id: 'b', number: 'ISO-2', revision: null }),
    aDrawing({ id: 'c', number: 'ISO-2', revision: null }),
  ];
  const welds = drawings.map(({ id }) => {
    return weldWithStatus('1', { drawingId: id, specRef: 'B31.3', entries: [anEntry()] });
  });
  const bytes = await reportOf(aSnapshot({ project: { weldIdScope: 'drawing' }, drawings, welds }));
  const { text } = readPdf(bytes);
  const names = ['1 · ISO-1', '1 · ISO-2 (2)', '1 · ISO-2 (3)'];
  for (const name of names) {
    expect(text).toContain(`${name.replace(' ·', '')} 5 Jan 2027`);
    expect(text).toContain(`${name} VT Current status`);
    expect(text).toContain(`${name} Initial inspection`);
  }
  expect(text).toContain(`B31.3 ${names.join(', ')}`);
  expect(readPdf(bytes).bookmarks.find(({ title }) => title === 'Weld records')?.children).toEqual(
    names,
  );
});

test('the cover says how the welds were chosen and what that left out', async () => {
  const { pages } = await read(
    aSnapshot({
      welds: [disputed(), weldWithStatus('W-2')],
      choices: {
        preset: { kind: 'open', statusIds: ['hold', 'rejected'], hasFollowUpsDue: true },
        welder: '07',
        layout: 'compact',
        recordStatusIds: ['rejected'],
      },
      omitted: { unmatchedCount: 280, bareDrawings: [aDrawing({ id: 'other' })] },
    }),
  );
  expect(pages[0].text).toContain(
    'This report covers 2 of the project’s 282 welds (those welded or repaired by 07 and with status Rejected or Hold, or with a follow-up due by 6 Jan 2027), and leaves out the details of 1 weld listed only in the index.',
  );
});

test.each([
  [0, {}, 'a project with no welds.'],
  [1, {}, 'the project’s 1 weld.'],
  [2, {}, 'all 2 welds of the project.'],
  [
    0,
    { weldCount: 9, drawings: Array.from({ length: 7 }, (_, at) => aDrawing({ id: `${at}` })) },
    'none of the project’s 9 welds, and leaves out 7 drawings with 9 welds.',
  ],
])('the scope of %i welds is one sentence', async (count, omitted, words) => {
  const { pages } = await read(aSnapshot({ welds: unpinned(count), omitted }));
  expect(pages[0].text).toContain(`This report covers ${words}`);
});

test('a drawing with no welds is in the register, and has a map page only if asked', async () => {
  const job = {
    drawings: [aDrawing(), aDrawing({ id: 'x', number: 'S-102' })],
    welds: [aWeld('1')],
  };
  const usual = await read(aSnapshot(job));
  expect(usual.text).toMatch(/S-102 [^#]* 0 None/);
  expect(usual.text).not.toContain('Weld map S-102');
  const asked = await read(aSnapshot({ ...job, choices: { hasEmptyMaps: true } }));
  expect(asked.text).toContain('Weld map S-102');
  expect(asked.pages).toHaveLength(usual.pages.length + 1);
});

test('the cover never counts an open item that it has room to name', async () => {
  const project = { scopeNotes: 'A line\n'.repeat(22) };
  for (const count of [3, 4, 5, 6, 7]) {
    const welds = Array.from({ length: count }, disputed);
    expect((await read(aSnapshot({ project, welds }))).text).not.toContain('And 1 more');
  }
});

test('a compact index with every column breaks no status on A4', async () => {
  const welders = ['root', 'fill', 'cap'].map((pass) => ({ id: 'B12', pass }));
  const facts = { welders, jointType: 'Corner', wps: 'WPS-310', followUpDue: '2027-09-27' };
  const entries = ['VT', 'MT'].map((method) => anEntry({ method }));
  const welds = [{ ...weldWithStatus('W-001', { entries }), ...facts }, disputed()];
  const choices = { paper: 'a4', layout: 'compact', recordStatusIds: ['rejected'] } as const;
  const { text } = await read(aSnapshot({ welds, choices }));
  expect(text).toMatch(/WPS-310 5 Jan 2027 VT MT Accepted 27 Sep/);
});

test('amendments print with their date and earlier values, for a deleted weld too', async () => {
  const weld = weldWithStatus('W-1');
  const amendments = [
    anAmendment(weld, { field: 'WPS', was: '', now: 'P-7' }),
    { ...anAmendment(aWeld('W-2'), { field: 'Welder ID', was: '07', now: '' }), isDeletion: true },
  ];
  const { text } = await read(aSnapshot({ welds: [weld], amendments }));
  expect(text).toContain(
    'W-1 Weld edited 6 Jan 2027, 15:30 UTC−08:00 Printed in report 001 WPS (none) P-7',
  );
  expect(text).toMatch(/W-2 Weld deleted .* Welder ID 07 Deleted/);
});

test.each([
  [1, [1, 1, 1, 1]],
  [2, [2, 2]],
  [4, [4]],
] as const)('A4 with %i to a row has rows of %j small photos', async (photosPerRow, rows) => {
  const photos = Array.from({ length: 4 }, () => aPhoto({ smallPath: 'small.jpg' }));
  const welds = [weldWithStatus('W-1', { drawingId: null, entries: [anEntry({ photos })] })];
  const choices = { paper: 'a4', photosPerRow, photoSize: 'small' } as const;
  const { pages } = await read(aSnapshot({ drawings: [], welds, choices }), {
    'small.jpg': jpeg(32, 24),
  });
  const shown = pages.flatMap(({ number, pictures }) => pictures.map((p) => ({ ...p, number })));
  const places = shown.map(({ number, y }) => `${number} ${y}`);
  expect([...new Set(places)].map((place) => places.filter((p) => p === place).length)).toEqual(
    rows,
  );
  expect(shown.map(({ widthPx }) => widthPx)).toEqual([32, 32, 32, 32]);
  expect(pages[0]).toMatchObject({ width: 595.28, height: 841.89 });
});

test('a filtered report has no map without a pin, and its register says so', async () => {
  const drawings = [aDrawing(), aDrawing({ id: 'bare', number: 'S-102' })];
  const welds = [aWeld('W-1'), aWeld('W-2', { drawingId: 'bare', pinX: null, pinY: null })];
  const mapsIn = ({ bookmarks }: Awaited<ReturnType<typeof read>>) =>
    bookmarks.find(({ title }) => title === 'Weld maps')?.children.length ?? 0;
  const filtered = await read(aSnapshot({ drawings, welds, choices: { welder: '07' } }));
  expect(filtered.text).toMatch(/S-101 [^#]* 1 2 S-102 [^#]* 1 No pins/);
  expect(mapsIn(filtered)).toBe(1);
  expect(mapsIn(await read(aSnapshot({ drawings, welds })))).toBe(2);
});

test('each entry prints the reference that it cites, and none if it cites none', async () => {
  const entries = ['D1.1', null, 'B31.3'].map((specRef) => anEntry({ specRef }));
  const { text } = await read(aSnapshot({ welds: [aWeld('W-1', { specRef: 'D1.1', entries })] }));
  const record = text.slice(
    text.lastIndexOf('Weld records'),
    text.lastIndexOf('Inspection history'),
  );
  expect(record.match(/D1\.1|B31\.3/g)).toEqual(['D1.1', 'D1.1', 'B31.3']);
});

const lastPageOf = async (...args: Parameters<typeof aSnapshot>) =>
  (await read(aSnapshot(...args))).pages.at(-1)!.text;

const unpinned = (count: number, fields = {}) =>
  Array.from({ length: count }, (_, at) =>
    aWeld(`W-${at + 1}`, { drawingId: null, entries: [anEntry()], ...fields }),
  );

test.each([
  ['plain', [6, 7, 8], {}],
  ['citing', [7, 8], { specRef: 'AWS D1.1' }],
  ['photographed', [3, 4], { entries: [anEntry({ photos: [aPhoto(), aPhoto()] })] }],
])(
  'without history, the last of some %s records goes with the signatures',
  async (_, counts, fields) => {
    for (const count of counts) {
      const welds = unpinned(count, { drawingId: 'sheet', ...fields });
      const text = await lastPageOf({ welds, choices: { hasHistory: false } });
      expect(text).toMatch(new RegExp(`W-${count} Current status.*References.*Signatures`, 's'));
    }
  },
);

test('the last amendment goes with the signatures', async () => {
  const welds = unpinned(1);
  for (const count of [4, 6, 8]) {
    const amendments = Array.from({ length: count }, () =>
      anAmendment(welds[0], { field: 'WPS', was: 'P1', now: 'P2' }),
    );
    expect(await lastPageOf({ welds, amendments })).toMatch(/WPS P1 P2.*Signatures/s);
  }
});

test('a reference that fills pages sends its last lines on with the signatures', async () => {
  for (const words of [400, 550, 700, 850]) {
    const welds = unpinned(1, { specRef: `${'clause '.repeat(words)}END` });
    const choices = { hasHistory: false, layout: 'compact' as const };
    expect(await lastPageOf({ welds, choices })).toMatch(/END.*Signatures/s);
  }
});

test('the signatures never start the last page, and a table leaves no lone row', async () => {
  // From a history that ends well up a page to one that runs just over it.
  for (const count of [18, 24, 28, 31, 34]) {
    const entries = Array.from({ length: count }, () => anEntry());
    const { pages } = await read(
      aSnapshot({ welds: [aWeld('W-1', { entries })], choices: { layout: 'compact' } }),
    );
    const before = pages.at(-1)!.text.split('References')[0]!;
    expect(before.match(/Initial inspection/g)?.length).toBeGreaterThanOrEqual(3);
  }
});
