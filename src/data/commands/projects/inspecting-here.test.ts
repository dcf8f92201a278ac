import { BLANK_INSPECTOR } from '@/domain/inspectors/inspector-input';
import { InspectorUnknown } from '@/domain/inspectors/inspector-unknown';
import { prefixFor } from '@/domain/reports/number-prefix';
import { nextReportNumber } from '@/domain/reports/report-number';
import { SERIES_KEYS } from '@/domain/reports/report-series';
import { layoutFaults, readPdf } from '@tests/support/pdf/read-pdf';
import { dailyOf, dayValues } from '@tests/support/records/day-values';
import { closingValues, paperOf } from '@tests/support/records/notices';
import { addSampleProject } from '@tests/support/records/sample-project';
import {
  entryValues,
  openSmallJob,
  openTestStore,
  projectValues,
} from '@tests/support/records/small-job';
import { valuesOn } from '@tests/support/records/two-devices';
import { addDraft, addIssuedReport, snapshotOf } from '@tests/support/reports/issued-report';
import { generateStored } from '@tests/support/reports/stored-report';
import { backUp, merge, restoreUnanswered, rowsIn } from '@tests/support/store/backups';

import { sayWhoIsInspecting } from './inspecting-here';
import { createInspector, disownInspector, updateInspector } from './inspectors';
import { createProject, updateProject } from './projects';
import { stageFile } from '../../files/staged-files';
import { listOthersDays } from '../../queries/days/days';
import { getProjectInspector, listCandidates } from '../../queries/projects/inspectors';
import { getLastReport, getNumbering } from '../../queries/reports/reports';
import { keepDay, saveDay, saveKeptDays } from '../days/days';
import { addEntry } from '../entries/entries';
import { closeNotice } from '../notices/closing';
import { deleteWeld } from '../welds/welds';

const DAY = '2027-01-06';
const DANA = { ...BLANK_INSPECTOR, name: 'Dana Ortiz', certNumber: 'CWI 1' };
const MARCO = { ...BLANK_INSPECTOR, name: 'Marco Reyes', certNumber: 'CWI 2' };
const UNSIGNED = { signaturePath: null, sealPath: null };

function devicesOf(phone, projectId) {
  return {
    /** Another device that restores the job, and answers if `who` is given. */
    async arrive(who?, { from = phone, hasMoved = false } = {}) {
      const store = await openTestStore();
      await restoreUnanswered(store, await backUp(from, projectId));
      if (who) await sayWhoIsInspecting(store, projectId, { who, hasMoved });
      return store;
    },
    send: async (from, to) => merge(to, await backUp(from, projectId)),
    inspectorOn: (store, id = projectId) => store.read((db) => getProjectInspector(db, id)),
    next: async (store, series = 'report', id = projectId) =>
      nextReportNumber(await store.read((db) => getNumbering(db, id, series))),
  };
}

/** Dana has a signature and a seal, and has issued report 001. */
async function openJob() {
  const { store: phone, projectId, weldId } = await openSmallJob();
  const [danaId] = valuesOn(phone, 'id FROM inspectors');
  const signed = {
    signaturePath: await stageFile(phone, 'signatures', 'svg', Uint8Array.of(1)),
    sealPath: await stageFile(phone, 'signatures', 'png', Uint8Array.of(2)),
  };
  await updateInspector(phone, danaId, { ...DANA, ...signed });
  await addIssuedReport(phone, projectId);
  return { phone, projectId, weldId, danaId, signed, ...devicesOf(phone, projectId) };
}

describe('a project that came from a file', () => {
  test('records and signs nothing until it is answered, but reports unsigned under a prefix', async () => {
    const { arrive, inspectorOn, projectId, weldId, danaId, signed } = await openJob();
    const laptop = await arrive();
    const signature = { path: signed.signaturePath, inspectorId: danaId };
    for (const work of [
      () => addEntry(laptop, weldId, entryValues()),
      () => saveDay(laptop, { projectId, day: DAY }, dayValues()),
      () => deleteWeld(laptop, weldId),
      () => snapshotOf(laptop, projectId, { signature }),
      () => snapshotOf(laptop, projectId, paperOf('any')),
    ])
      await expect(work()).rejects.toThrow(InspectorUnknown);
    expect(await inspectorOn(laptop)).toMatchObject(UNSIGNED);
    expect(await generateStored(laptop, projectId, dailyOf(DAY))).toMatchObject({
      number: 'B-001',
    });
    expect(rowsIn(laptop, 'days')).toEqual([]);
  });

  test('records in the new inspector’s name, and the first one’s profile is neither counted nor usable', async () => {
    const { arrive, projectId, weldId, danaId, signed } = await openJob();
    const laptop = await arrive(MARCO);
    await addEntry(laptop, weldId, entryValues());
    expect(valuesOn(laptop, 'inspectorName FROM entries')).toEqual(['Marco Reyes']);
    expect(rowsIn(laptop, 'inspectors')[0]).toMatchObject({ id: danaId, ...UNSIGNED });
    const signature = { path: signed.signaturePath, inspectorId: danaId };
    await expect(snapshotOf(laptop, projectId, { signature })).rejects.toThrow('not Marco Reyes’s');
    laptop.sqlite.exec('UPDATE entitlement SET isPro = 1');
    const asDana = projectValues({ inspectorId: danaId, newInspector: null });
    await expect(createProject(laptop, asDana)).rejects.toThrow('came with a file');
    await expect(updateProject(laptop, projectId, asDana)).rejects.toThrow('came with a file');
  });

  test('gives a profile of the same name its signature only when the user says it is theirs', async () => {
    const { phone, projectId, inspectorOn, signed } = await openJob();
    const laptop = await openTestStore();
    const who = await createInspector(laptop, DANA);
    await restoreUnanswered(laptop, await backUp(phone, projectId));
    expect(rowsIn(laptop, 'inspectors')).toMatchObject([UNSIGNED]);
    await sayWhoIsInspecting(laptop, projectId, { who, hasMoved: false });
    expect(await inspectorOn(laptop)).toMatchObject(signed);
    expect([...(await laptop.files.read(signed.sealPath))]).toEqual([2]);
  });

  test('asks again once a wrong answer is taken back, with room for the right one', async () => {
    const { arrive, inspectorOn, next, projectId, danaId } = await openJob();
    const laptop = await arrive(danaId);
    await disownInspector(laptop, danaId);
    expect(await inspectorOn(laptop)).toMatchObject({ ...UNSIGNED, isUnconfirmed: true });
    await sayWhoIsInspecting(laptop, projectId, { who: MARCO, hasMoved: false });
    expect(await next(laptop)).toBe('MR-001');
  });

  test('offers everyone who has worked on the job', async () => {
    const { phone, projectId, weldId, arrive, send } = await openJob();
    const laptop = await arrive(MARCO);
    await addEntry(laptop, weldId, entryValues());
    await send(laptop, phone);
    const offered = await (await arrive()).read((db) => listCandidates(db, projectId));
    expect(offered.map(({ name }) => name)).toEqual(['Dana Ortiz', 'Marco Reyes']);
  });

  test.each(['replace', 'keep both', 'merge'])(
    'keeps its inspector and prefix at a later %s',
    async (clash) => {
      const { phone, projectId, arrive, inspectorOn, next } = await openJob();
      const laptop = await arrive(MARCO);
      for (const [from, to, name, number] of [
        [phone, laptop, 'Marco Reyes', 'MR-001'],
        [laptop, phone, 'Dana Ortiz', '002'],
      ]) {
        const [id] = await restoreUnanswered(to, await backUp(from, projectId), clash);
        expect(await inspectorOn(to, id)).toMatchObject({ name, isUnconfirmed: false });
        expect(await next(to, 'report', id)).toBe(number);
      }
    },
  );
});

describe('numbers', () => {
  test('a second device has its own in every series, and a job that moved goes on', async () => {
    const { arrive, next, danaId } = await openJob();
    const laptop = await arrive(danaId);
    expect(await Promise.all(SERIES_KEYS.map((series) => next(laptop, series)))).toEqual(
      ['001', 'NCN-001', 'NDE-001', 'TP-001', 'L-001'].map((number) => `DO-${number}`),
    );
    expect(await next(await arrive(danaId, { hasMoved: true }))).toBe('002');
    expect(await next(await arrive(danaId, { from: laptop, hasMoved: true }))).toBe('DO-001');
  });

  test('one who lost a device does not go on with the numbers of a partner’s file', async () => {
    const { phone, weldId, arrive, next, danaId } = await openJob();
    await addEntry(phone, weldId, entryValues({ dispositionId: 'accept' }));
    const from = await arrive(MARCO);
    const newPhone = await arrive(danaId, { from, hasMoved: true });
    expect([await next(from), await next(newPhone)]).toEqual(['MR-001', 'DO-001']);
  });

  test('a prefix differs from all that the job has met, issued or not', async () => {
    const { phone, projectId, arrive, next, send, danaId } = await openJob();
    await send(await arrive(danaId), phone);
    await addIssuedReport(phone, projectId, { number: 'mr-7' });
    expect(await next(await arrive(danaId))).toBe('DO2-001');
    expect(await next(await arrive(MARCO))).toBe('MR2-001');
    expect(await next(await arrive({ ...MARCO, name: 'Tom Price' }))).toBe('TP2-001');
  });

  test.each([
    ['marco reyes, CWI', 'MR'],
    ['J.R. Éluard', 'JRÉ'],
    ['Ana María de la Cruz', 'AMD'],
    ['007', 'B'],
  ])('%s has the prefix %s', (name, prefix) => expect(prefixFor(name, [])).toBe(prefix));

  test('after a merge each device goes on in its own series, and keeps its last report and draft', async () => {
    const { phone, projectId, arrive, next, send, danaId } = await openJob();
    const [laptop, unprefixed] = [await arrive(MARCO), await arrive(danaId, { hasMoved: true })];
    await addIssuedReport(laptop, projectId);
    await addIssuedReport(laptop, projectId, { number: 'VT-014' });
    await addIssuedReport(unprefixed, projectId, { number: 'LAB-7' });
    await addIssuedReport(phone, projectId);
    await send(laptop, phone);
    await send(phone, laptop);
    const last = async (store) => (await store.read((db) => getLastReport(db, projectId))).number;
    expect([await last(phone), await last(laptop)]).toEqual(['002', 'VT-014']);
    expect([await next(phone), await next(laptop)]).toEqual(['003', 'MR-VT-015']);
    expect(await next(await arrive(danaId, { hasMoved: true }))).toBe('003');
    await addDraft(phone, projectId);
    await send(unprefixed, phone);
    expect([await last(phone), await next(phone)]).toEqual(['003', '003']);
  });
});

describe('a day’s record', () => {
  test('stays each inspector’s own, in its amendments too, while one person’s two devices join', async () => {
    const { phone, projectId, arrive, send, danaId } = await openJob();
    const [his, hers, which] = [await arrive(MARCO), await arrive(danaId), { projectId, day: DAY }];
    await saveDay(phone, which, dayValues({ workObserved: 'Level 2' }));
    await saveDay(hers, which, dayValues({ weather: 'Rain' }));
    await saveDay(his, which, dayValues({ workObserved: 'Stair one' }));
    await addIssuedReport(his, projectId, dailyOf(DAY));
    await saveDay(his, which, dayValues({ workObserved: 'Stair two' }));
    for (const from of [his, hers]) expect((await send(from, phone)).questions).toEqual([]);

    const daily = await snapshotOf(phone, projectId, dailyOf(DAY));
    expect(daily.daily.days).toMatchObject([{ workObserved: 'Level 2', weather: 'Rain' }]);
    expect(JSON.stringify(rowsIn(phone, 'amendments'))).toContain('6 Jan 2027 by Marco Reyes');
    expect(JSON.stringify(daily)).not.toContain('Stair');
    expect(await phone.read((db) => listOthersDays(db, projectId, DAY))).toMatchObject([
      { inspectorName: 'Marco Reyes', workObserved: 'Stair two' },
    ]);
  });

  test('that one left unfinished does not pass to the project’s next inspector', async () => {
    const { phone, projectId } = await openJob();
    await saveDay(phone, { projectId, day: DAY }, dayValues());
    await addIssuedReport(phone, projectId, dailyOf(DAY));
    await keepDay(phone, { projectId, day: DAY }, dayValues({ weather: 'Rain' }));
    phone.sqlite.exec('UPDATE entitlement SET isPro = 1');
    await updateProject(phone, projectId, projectValues({ newInspector: MARCO }));
    await saveKeptDays(phone);
    expect((await snapshotOf(phone, projectId, dailyOf(DAY))).daily.days).toEqual([]);
  });
});

test('on paper, each inspector is named and signs for their own, and another’s closing is in words', async () => {
  const now = () => `${DAY}T09:00:00+00:00`;
  const phone = await openTestStore(undefined, (own) => ({ ...own, now }));
  const projectId = await addSampleProject(phone);
  const [[{ id: inspectorId, signaturePath }], [notice], [weld]] = [
    'inspectors',
    'notices',
    'welds',
  ].map((table) => rowsIn(phone, table));
  await addIssuedReport(phone, projectId, paperOf(notice.id));
  await closeNotice(
    phone,
    notice.id,
    closingValues({ remarks: 'Seen.', inspectorId, signaturePath }),
  );
  const laptop = await devicesOf(phone, projectId).arrive(MARCO);
  await addEntry(laptop, weld.id, entryValues({ performedAt: now() }));
  const read = jest.spyOn(laptop.files, 'read');
  async function textOf(choices) {
    const bytes = await (await generateStored(laptop, projectId, choices)).read();
    const pdf = readPdf(bytes);
    if (choices.preset?.recordId) expect(layoutFaults(pdf)).toEqual([]);
    return pdf.text.replace(/\s+/g, ' ');
  }

  for (const choices of [{ hasPhotos: false }, dailyOf('2026-12-20', DAY)]) {
    const text = await textOf(choices);
    expect(text).toMatch(/Also inspected by Alex Sample/i);
    expect(text).toMatch(/Marco Reyes CWI 2 Issues this report, and signs for own entries only\./);
    expect(text).toMatch(
      /Alex Sample.{0,30} Made \d+ entries, unsigned unless signed on this line\./,
    );
  }
  expect(await textOf(paperOf(notice.id))).toMatch(/Closed by Alex Sample.* Closed on 6 Jan 2027/i);
  expect(read).toHaveBeenCalledWith(expect.stringMatching(/^photos/));
  expect(read).not.toHaveBeenCalledWith(signaturePath);
});
