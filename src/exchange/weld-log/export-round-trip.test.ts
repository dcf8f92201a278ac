import fc from 'fast-check';

import { addEntry } from '@/data/commands/entries/entries';
import { createDisposition, updateDisposition } from '@/data/commands/labels/dispositions';
import { createStatusLabel } from '@/data/commands/labels/status-labels';
import { setStatusByHand } from '@/data/commands/statuses/hand-status';
import { saveProjectStages } from '@/data/commands/statuses/required-stages';
import { cutOutWeld } from '@/data/commands/welds/cut-out';
import { createWeld, updateWeld, updateWelds } from '@/data/commands/welds/welds';
import { pickFacts, WELD_FACT_KEYS } from '@/domain/welds/weld-facts';
import { weldIdKey } from '@/domain/welds/weld-ids';
import { entryValues, openTestStore, weldValues } from '@tests/support/records/small-job';
import type { NodeStore } from '@tests/support/store/node-store';
import { expectExportChangesNothing, exportFile } from '@tests/support/weld-log/export-round-trip';
import { openLoggedJob, type LoggedJob } from '@tests/support/weld-log/logged-job';

const csvOf = async ({ store, projectId }: LoggedJob) =>
  Buffer.from(await exportFile(store, projectId, 'csv')).toString();

const addStatus = (store: NodeStore, name: string, isOpenItem: boolean) =>
  createStatusLabel(store, {
    name,
    colorHex: '#56B4E9',
    mark: 'ring',
    isHidden: false,
    isOpenItem,
  });

const AWKWARD = [
  '007',
  '12E45',
  '5/16',
  '=A1',
  '="1"',
  '-',
  'NA',
  'Total',
  '"',
  '6", "8',
  "'7",
  '_x000A_',
  '&amp;',
  '<b>',
  'Weld ID',
  'A/B',
  '0',
  'Muñoz',
  '焊 😀',
  'a  b',
];
const line = fc.oneof(fc.constantFrom(...AWKWARD), fc.string({ maxLength: 12 }));
const text = fc.oneof(
  line,
  fc.tuple(line, line).map((lines) => lines.join('\n')),
);
const named = line.filter((word) => weldIdKey(word) !== '');
const STAGES = ['VT', 'RT', 'fit-up', 'Leak, "wet"', 'NDE', 'log'];
const someStages = fc.subarray(STAGES.slice(0, 4), { maxLength: 2 });
const anyStep = fc.record({
  action: fc.constantFrom('entry', 'entry', 'closing', 'closing', 'note', 'hand', 'log'),
  method: fc.oneof(fc.constantFrom('VT', 'RT'), fc.constantFrom(...STAGES)),
  verdict: fc.constantFrom('accept', 'accept', 'reject', 'reject', 'hold', 'waive', 'renamed', ''),
  reportNumber: line,
  followUpDate: fc.constantFrom('', '', '2027-02-01', '2027-03-01'),
  performedAt: fc.constantFrom(
    '2026-12-30T08:00:00+00:00',
    '2026-12-30T15:00:00+00:00',
    '2026-12-31T00:10:00+13:00',
    '2027-01-02T23:30:00-08:00',
  ),
});
const anyWeld = fc.record({
  ...Object.fromEntries(WELD_FACT_KEYS.map((key) => [key, text])),
  code: fc.oneof(fc.constant('1'), named),
  drawing: fc.nat(3),
  weldType: fc.constantFrom('CJP', 'Fillet'),
  welders: fc.array(fc.record({ id: named, pass: line }), { maxLength: 3 }),
  weldDate: fc.constantFrom('', '2026-03-04', '1999-12-31'),
  requiredStages: fc.oneof(fc.constant([]), someStages),
  steps: fc.array(anyStep, { maxLength: 6 }),
});
const anyProject = fc.record({
  requiredStages: fc.oneof(fc.constant([]), someStages),
  hasRule: fc.boolean(),
  hasCutOut: fc.boolean(),
  welds: fc.uniqueArray(anyWeld, {
    selector: ({ code, drawing }) => `${drawing} ${weldIdKey(code)}`,
    minLength: 1,
    maxLength: 4,
  }),
});

type Made<Arbitrary> = Arbitrary extends fc.Arbitrary<infer Value> ? Value : never;

/** `waive` gives a second status that is no open item, and `renamed` is renamed after its use. */
async function fill(job: LoggedJob, project: Made<typeof anyProject>, ids: Record<string, string>) {
  const { store, projectId } = job;
  const rename = (name: string, statusId: string) =>
    updateDisposition(store, ids.renamed!, { name, statusId, isHidden: false });
  await rename('Grind', 'repair-required');
  await saveProjectStages(store, projectId, {
    requiredStages: [...project.requiredStages],
    stageRules: project.hasRule ? [{ field: 'weldType', value: 'CJP', stages: ['RT'] }] : [],
  });
  const drawings = [
    '',
    await job.addDrawing('S-1'),
    await job.addDrawing('s-1'),
    await job.addDrawing('', 'Sheet 7'),
  ];
  let id = '';
  for (const { steps, drawing, requiredStages, ...facts } of project.welds) {
    const code = `L${drawing}${id.slice(0, 8)}`;
    id = await createWeld(store, projectId, weldValues({ code }));
    for (const { action, verdict, ...fields } of steps) {
      const { entries, statusId } = await job.weld(code);
      const dispositionId = ids[verdict] ?? verdict;
      if (action === 'hand') {
        if (statusId === 'pending')
          await setStatusByHand(store, id, verdict === 'accept' ? 'accepted' : 'hold');
      } else if (action === 'log') {
        const stage = fields.method === 'VT' ? 'VT' : 'RT';
        const day = fields.followUpDate ? fields.performedAt.slice(0, 10) : '';
        await job.load([`Weld No,${stage} Result,${stage} Date`, `${code},ACC,${day}`], {
          meanings: { ACC: dispositionId },
        });
      } else {
        const closesIds = action === 'closing' ? entries.map((entry) => entry.id) : [];
        const kind = action === 'note' ? 'note' : 'initial';
        await addEntry(store, id, entryValues({ ...fields, kind, dispositionId, closesIds }));
      }
    }
    await updateWeld(store, id, weldValues({ ...facts, drawingId: drawings[drawing] }));
    await updateWelds(store, [id], { requiredStages: [...requiredStages] });
  }
  if (project.hasCutOut)
    await cutOutWeld(store, id, {
      cutOutOn: '2027-01-05',
      replacements: [{ code: 'Replacement 1' }],
    });
}

const weldsOf = async (job: LoggedJob) =>
  (await job.all())
    .map((weld) =>
      JSON.stringify([
        [weld.code, weld.cutOutOn, weld.replaces, pickFacts(weld, WELD_FACT_KEYS)],
        [weld.statusId, weld.stages, weld.followUpDue],
      ]),
    )
    .sort();

test.each([
  ['xlsx', 6],
  ['csv', 7],
] as const)(
  'an exported %s changes nothing in its project, and gives an empty one the same welds and statuses',
  async (format, seed) => {
    const store = await openTestStore();
    const statusId = await addStatus(store, 'Waived', false);
    const ids = {
      waive: await createDisposition(store, { name: 'Waive', statusId, isHidden: false }),
      renamed: await createDisposition(store, { name: 'Grind', statusId, isHidden: false }),
    };
    const property = fc.asyncProperty(anyProject, async (project) => {
      store.sqlite.exec('DELETE FROM projects');
      const [source, copy] = [await openLoggedJob(store, 'drawing'), await openLoggedJob(store)];
      await fill(source, project, ids);
      await updateDisposition(store, ids.renamed, {
        name: 'Dress',
        statusId: 'accepted',
        isHidden: false,
      });
      await expectExportChangesNothing(store, source.projectId, format);

      const file = await exportFile(store, source.projectId, format);
      await copy.load(file);
      expect(await weldsOf(copy)).toEqual(await weldsOf(source));
      expect(await copy.load(file)).toMatchObject({ added: 0, changed: 0 });
      await expectExportChangesNothing(store, copy.projectId, format);
    });
    await fc.assert(property, {
      seed,
      numRuns: 20,
      endOnFailure: true,
    });
  },
);

async function addWeldOneTwice(source: LoggedJob) {
  for (const dispositionId of ['reject', 'accept']) {
    const weld = weldValues({ code: '1', drawingId: await source.addDrawing('S-1') });
    await addEntry(
      source.store,
      await createWeld(source.store, source.projectId, weld),
      entryValues({ dispositionId }),
    );
  }
}

test('two drawings numbered alike, each with a weld 1, stay apart', async () => {
  const source = await openLoggedJob(undefined, 'drawing');
  const copy = await openLoggedJob(source.store);
  const sheets = [await copy.addDrawing('S-1'), await copy.addDrawing('S-1')];
  await addWeldOneTwice(source);
  const file = [await csvOf(source)];
  expect(await source.load(file)).toMatchObject({ added: 0, changed: 0 });
  await copy.load(file);
  expect(await copy.all()).toMatchObject([
    { drawingId: sheets[0], statusId: 'rejected' },
    { drawingId: sheets[1], statusId: 'accepted' },
  ]);
});

test('a renamed weld and the new one with its old ID stay apart, here and in a copy', async () => {
  const source = await openLoggedJob();
  const { store, projectId } = source;
  const copy = await openLoggedJob(store);
  await source.load(['Weld No,WPS,VT Result', 'W-2,P1,REJ']);
  const earlier = [await csvOf(source)];
  await copy.load(earlier);
  await updateWeld(store, (await source.weld('W-2')).id, weldValues({ code: 'W-2A', wps: 'P1' }));
  await createWeld(store, projectId, weldValues({ code: 'W-2', wps: 'P2' }));
  await source.record('W-2', { dispositionId: 'accept' });
  const later = [await csvOf(source)];
  for (const file of [earlier, later])
    expect(await source.load(file)).toMatchObject({ added: 0, changed: 0 });
  const { undo } = await copy.load(later);
  expect(await weldsOf(copy)).toEqual(await weldsOf(source));
  await undo();
  expect(await copy.all()).toMatchObject([{ code: 'W-2', statusId: 'rejected' }]);
});

test('a copy follows later exports: a Hold set by hand, its end, and a stage required since', async () => {
  const source = await openLoggedJob();
  const { store, projectId } = source;
  const copy = await openLoggedJob(store);
  const id = await createWeld(store, projectId, weldValues());
  const statuses = [];
  for (const change of [
    () => setStatusByHand(store, id, 'hold'),
    () => source.record('W-001', { dispositionId: 'accept' }),
    () => saveProjectStages(store, projectId, { requiredStages: ['VT', 'UT'], stageRules: [] }),
    () => saveProjectStages(store, projectId, { requiredStages: ['VT'], stageRules: [] }),
  ]) {
    await change();
    await copy.load([await csvOf(source)]);
    statuses.push(await copy.status('W-001'));
  }
  expect(statuses).toEqual(['hold', 'accepted', 'pending', 'accepted']);
});

test('in an export that comes back edited, the cells count, and a copied row is a new weld', async () => {
  const job = await openLoggedJob();
  await job.load(['Weld No,VT Result,VT Date', 'W-1,ACC,2026-12-15']);
  const [headings = '', row = ''] = (await csvOf(job)).split('\r\n');
  await job.load([headings, row.replace('W-1', 'W-0'), row.replace('"Accept"', '"Reject"')]);
  expect(await job.all()).toMatchObject([
    { code: 'W-0', statusId: 'accepted' },
    { code: 'W-1', statusId: 'rejected' },
  ]);
});

test('a row whose status this device lacks is skipped, and says what to do', async () => {
  const [source, copy] = [await openLoggedJob(), await openLoggedJob()];
  const id = await createWeld(source.store, source.projectId, weldValues());
  await setStatusByHand(source.store, id, await addStatus(source.store, 'With engineer', true));
  expect(await copy.plan([await csvOf(source)])).toMatchObject({
    added: [],
    skipped: [{ reason: expect.stringContaining('no status “With engineer”') }],
  });
});

test('an export of version 1 is read with no question', async () => {
  const job = await openLoggedJob();
  const file = [
    '\uFEFF"Weld ID","Drawing","Revision","Status","Welder 1","Pass of welder 1","VT result","VT date","RT result","RT date","RT report","Follow-up due"',
    '"\t007","S-101","A","Accepted · RT Reject","Muñoz","root","Accept","2027-01-05","Reject","2027-01-05","R1","2027-01-20"',
  ];
  await job.load(file);
  expect(await job.all()).toMatchObject([
    {
      code: '007',
      loggedDrawing: 'S-101',
      statusId: 'rejected',
      welders: [{ id: 'Muñoz', pass: 'root' }],
    },
  ]);
  expect(await job.entries('007')).toEqual(['VT Accept 2027-01-05', 'RT Reject 2027-01-05 R1']);
  expect(await job.load(file)).toMatchObject({ added: 0, changed: 0 });
});

test('an export of version 1 has a row for each weld, so two alike are two welds', async () => {
  const job = await openLoggedJob(undefined, 'drawing');
  await addWeldOneTwice(job);
  const file = [
    'Weld ID,Drawing,Revision,Status,VT result,VT date',
    '1,S-1,,Rejected,Reject,2027-01-05',
    '1,S-1,,Accepted,Accept,2027-01-05',
  ];
  expect(await job.load(file)).toMatchObject({ added: 0, changed: 0 });
  const copy = await openLoggedJob(job.store);
  await copy.load(file, { idsRestart: true });
  expect((await copy.all()).map(({ statusId }) => statusId)).toEqual(['rejected', 'accepted']);
});
