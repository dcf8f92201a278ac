import { weldersText } from '@/domain/welds/weld-facts';
import { stageSmallAttachment } from '@tests/support/records/attachments';
import { openSampledJob } from '@tests/support/records/sampled-job';
import { qualificationValues, welderValues } from '@tests/support/records/welder-values';
import { addIssuedReport } from '@tests/support/reports/issued-report';
import { expectExportChangesNothing } from '@tests/support/weld-log/export-round-trip';
import { openLoggedJob } from '@tests/support/weld-log/logged-job';

import { mergeStamps } from './merge-stamps';
import { saveWelder } from './welder-profiles';
import { listAmendments } from '../../queries/reports/amendments';
import { previewStampMerge } from '../../queries/statuses/status-previews';
import { listWelderCards } from '../../queries/welders/welder-cards';
import { getWelderRegister } from '../../queries/welders/welder-register';
import { assignReject } from '../sampling/assign-reject';
import { pickWelds } from '../sampling/picks';
import { saveProjectStages } from '../statuses/required-stages';
import { updateWelds } from '../welds/welds';

const HEAD =
  'Joint,Welder,RT Result,Repair Date,Repair Welder,Re-test Date,Re-RT Report,Re-RT Result';
const LOG = [
  HEAD,
  '1,W7,ACC,,,,,',
  '2,07,,,,,,',
  '3,12,REJ,2026-12-14,W7,2026-12-15,R-7,ACC',
  '4,W7 & 07,,,,,,',
];

async function openJob() {
  const job = await openLoggedJob();
  const { store, projectId } = job;
  await job.load(LOG);
  return {
    ...job,
    merge: (from = 'W7', into = '07') => mergeStamps(store, projectId, { from, into }),
    stamps: async () => (await job.all()).map(({ welders }) => weldersText(welders)),
    register: async () =>
      (await store.read((db) => getWelderRegister(db, projectId, '2027-01-06'))).welders,
    changes: async () =>
      (await store.read((db) => listAmendments(db, projectId))).flatMap(({ weldCode, changes }) =>
        changes.map(({ field, was, now }) => `${weldCode} ${field}: ${was} → ${now}`),
      ),
    retype: async (code: string, id: string) =>
      updateWelds(store, [(await job.weld(code)).id], { welders: [{ id, pass: '' }] }),
  };
}

test('a merge mends welds, entries and repairs, and amends what was printed', async () => {
  const job = await openJob();
  await addIssuedReport(job.store, job.projectId);
  await job.merge();
  expect(await job.stamps()).toEqual(['07', '07', '12', '07']);
  expect((await job.weld('1')).entries[0].welders).toEqual([{ id: '07', pass: '' }]);
  expect(await job.register()).toMatchObject([
    { stamp: '07', weldCount: 4, spellings: ['W7'] },
    { stamp: '12' },
  ]);
  expect((await job.changes()).sort()).toEqual([
    '1 Welder ID: W7 → 07',
    '3 Repair: Repair 1 · welder W7 · 14 Dec 2026 → Repair 1 · welder 07 · 14 Dec 2026',
    '4 Welder ID: W7, 07 → 07',
  ]);
});

test('a printed entry on a joint that another welder took over gets its own amendment', async () => {
  const job = await openJob();
  await job.retype('1', '12');
  await addIssuedReport(job.store, job.projectId);
  for (const stamp of ['30', '31']) await job.retype('2', stamp);
  await job.merge();
  expect((await job.changes()).slice(0, 3)).toEqual([
    '2 Welder ID: 07 → 30',
    '2 Welder ID: 30 → 31',
    '1 Welder at the time: W7 → 07',
  ]);
});

test('next week’s log with the old spelling undoes nothing, and its new welds get the kept one', async () => {
  const job = await openJob();
  await job.merge();
  const plan = await job.plan(LOG, { overwritesEdits: true });
  expect([plan.changed, plan.unchanged.flatMap(({ edited }) => edited)]).toEqual([[], []]);

  await job.load([...LOG, '5,w7,,,,,,']);
  expect(await job.stamps()).toEqual(['07', '07', '12', '07', '07']);
});

test('a log can still give a merged weld to another welder', async () => {
  const job = await openJob();
  await job.merge();
  await job.load([HEAD, '1,12,ACC,,,,,']);
  expect((await job.stamps())[0]).toBe('12');
});

test('spellings follow a second merge, and one that is switched off is read as it stands', async () => {
  const job = await openJob();
  await job.merge();
  await job.merge('07', '12');
  await job.load([HEAD, '5,W7,,,,,,']);
  await saveWelder(job.store, job.projectId, welderValues('12', { spellings: ['07'] }));
  await job.load([HEAD, '6,W7,,,,,,', '7,07,,,,,,']);
  expect((await job.stamps()).slice(4)).toEqual(['12', 'W7', '12']);
});

test('an old spelling that is typed again stays, and can be merged the other way', async () => {
  const job = await openJob();
  await job.merge();
  await job.retype('2', 'W7');
  await expectExportChangesNothing(job.store, job.projectId, 'csv');
  await job.merge('07', 'W7');
  await job.load(LOG);
  expect(await job.stamps()).toEqual(['W7', 'W7', '12', 'W7']);
  expect((await job.register()).at(-1)).toMatchObject({ stamp: 'W7', spellings: ['07'] });
});

test('a stage that one spelling needs stays required, and the preview says whom else it reaches', async () => {
  const job = await openJob();
  const { store, projectId } = job;
  const stageRules = [{ field: 'welders', value: 'W7', stages: ['UT'] }];
  await saveProjectStages(store, projectId, { requiredStages: [], stageRules });
  await job.record('2', { dispositionId: 'accept' });
  expect(
    await store.read((db) => previewStampMerge(db, projectId, { from: 'W7', into: '07' })),
  ).toMatchObject([{ changes: [{ from: 'accepted', to: 'pending', welds: ['2'] }] }]);
  const undo = await job.merge();
  expect([await job.status('1'), await job.status('2')]).toEqual(['pending', 'pending']);
  await undo();
  expect([await job.status('1'), await job.status('2')]).toEqual(['pending', 'accepted']);
});

test.each([[['W7']], [['07']], [['W7', '07']]])(
  'details of %j are joined, and Undo parts them',
  async (stamps) => {
    const job = await openJob();
    const { store, projectId } = job;
    for (const stamp of stamps) {
      const attachments = [await stageSmallAttachment(store, stamp)];
      const details = {
        name: `Named ${stamp}`,
        qualifications: [qualificationValues(stamp)],
        attachments,
      };
      await saveWelder(store, projectId, welderValues(stamp, details));
    }
    async function state() {
      const register = await job.register();
      const cards = register.map(({ profileId }) =>
        store.read((db) => listWelderCards(db, profileId)),
      );
      return { register, cards: await Promise.all(cards), welds: await job.all() };
    }
    const before = await state();
    const undo = await job.merge();
    const { register, cards } = await state();
    expect([register[0].name, register[0].qualifications.length, cards[0].length]).toEqual([
      `Named ${stamps.at(-1)}`,
      stamps.length,
      stamps.length,
    ]);
    await undo();
    expect(await state()).toEqual(before);
  },
);

test('a sampling rule, a pick and an assigned reject follow the merge', async () => {
  const job = await openSampledJob();
  const { store, projectId } = job;
  store.sqlite.exec(
    `UPDATE projects SET sampling = json_set(sampling, '$.rules[0].only', json('{"field":"welders","value":"W7"}'))`,
  );
  const [shared] = await job.weld(1, 'W7 B');
  await job.weld(2, 'K7');
  await pickWelds(store, projectId, await job.rowOf('W7'), [shared]);
  await assignReject(store, await job.shoot(shared, 'reject'), 'W7');
  await mergeStamps(store, projectId, { from: 'W7', into: 'K7' });
  const { K7, W7 } = await job.counts();
  expect([K7, W7]).toMatchObject([{ welds: 3, rejects: 1 }, undefined]);
  expect(await job.picks()).toMatchObject([{ welder: 'K7' }]);
});
