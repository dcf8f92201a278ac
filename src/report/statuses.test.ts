import { addEntry, updateEntry } from '@/data/commands/entries/entries';
import { setStatusByHand } from '@/data/commands/statuses/hand-status';
import { recomputeProject } from '@/data/commands/statuses/recompute-statuses';
import { createWeld } from '@/data/commands/welds/welds';
import { listStatusLabels } from '@/data/queries/labels/labels';
import type { EntryInput } from '@/domain/entries/entry-input';
import { presetOf, type ReportChoices } from '@/domain/reports/report';
import { layoutFaults, readPdf } from '@tests/support/pdf/read-pdf';
import {
  entryValues,
  openSmallJob,
  stagePhoto,
  weldValues,
} from '@tests/support/records/small-job';
import { anEntry, aSnapshot, reportOf, weldWithStatus } from '@tests/support/reports/report-job';
import { generateStored } from '@tests/support/reports/stored-report';

const NOW = '2027-01-06T10:00:00+00:00';
const REJECT = { dispositionName: 'Reject', statusId: 'rejected' };

/** `on(3, 'VT reject')`, `on(4, 'note')`: on that day of January. */
function on(day: number, words: string, values: Partial<EntryInput> = {}): EntryInput {
  const [method, dispositionId = ''] = words.split(' ');
  const what =
    words === 'note' ? ({ kind: 'note', method: '' } as const) : { method, dispositionId };
  return entryValues({ performedAt: `2027-01-0${day}T09:00:00+00:00`, ...what, ...values });
}

/** Welds W-001, W-002, … with those histories, in a project that requires VT. */
async function openJob(...histories: EntryInput[][]) {
  const job = await openSmallJob(undefined, (services) => ({ ...services, now: () => NOW }));
  const { store, projectId, drawingId } = job;
  for (const [index, history] of histories.entries()) {
    const weld = weldValues({ code: `W-00${index + 1}`, drawingId });
    const id =
      index === 0 ? job.weldId : await createWeld(store, projectId, weld, { x: index / 9, y: 0.2 });
    for (const entry of history) await addEntry(store, id, entry);
  }
  async function print(choices?: Partial<ReportChoices>) {
    const { text, pages } = readPdf(await (await generateStored(store, projectId, choices)).read());
    const map = pages.find((page) => page.text.startsWith('Weld map '))?.text;
    const [, index, records] = /.*Weld index(.*)Weld records(.*)/s.exec(text) ?? [];
    return { cover: pages[0].text, map, index, records, text };
  }
  return { ...job, print };
}

test('two welds that pass fit-up and are then rejected are 2 Rejected, and lead the cover', async () => {
  const found = {
    discontinuities: ['Porosity'],
    observation: 'At the start',
    followUpDate: '2027-01-05',
  };
  const job = await openJob(
    [on(2, 'Fit-up accept'), on(3, 'VT reject', found)],
    [on(2, 'Fit-up accept'), on(3, 'VT reject', { followUpDate: '2027-03-17' })],
  );
  const { cover, index, records } = await job.print();
  expect(cover).toContain(
    'Weld Drawing Stage Finding Follow-up ' +
      'W-001 S-101 · Rev A VT Reject Porosity · At the start 5 Jan 2027, overdue ' +
      'W-002 S-101 · Rev A VT Reject 17 Mar 2027 Summary',
  );
  expect(cover).toContain('1 weld with a follow-up due · 1 weld with a later follow-up');
  expect(cover).toContain('2 Welds 0 Pending 0 Accepted 2 Rejected');
  expect(index.match(/Fit-up VT Rejected/g)).toHaveLength(2);
  expect(records).toContain('W-002 Fit-up VT Current status Rejected');
});

test('eight joints that have only passed fit-up are Pending, and await VT', async () => {
  const job = await openJob(...Array(8).fill([on(2, 'Fit-up accept')]));
  const { cover, map, index } = await job.print();
  expect(cover).toContain('Open items None on the welds of this report.');
  expect(cover).toContain('8 Welds 8 Pending 0 Accepted');
  expect(cover).toContain('Awaiting VT on 8 welds Required stages VT on every weld');
  expect(map).toContain('Pending 8 Accepted 0');
  expect(index).toContain('Stages: Accepted – Awaited');
  expect(index.match(/Fit-up VT – Pending/g)).toHaveLength(8);
});

test('each of eight welds counts once, on the cover and in the legend', async () => {
  const history = (result: string) => [on(2, 'Fit-up accept'), on(3, `VT ${result}`)];
  const job = await openJob(...[...Array(6).fill('accept'), 'reject', 'reject'].map(history));
  const { cover, map } = await job.print();
  expect(cover).toContain('8 Welds 0 Pending 6 Accepted 2 Rejected 0 Repair required 0 Hold');
  expect(map).toContain('Pending 0 Accepted 6 Rejected 2 Repair required 0 Hold 0');
  expect((await job.print({ statusIds: ['accepted'] })).cover).toContain(
    '6 Welds 0 Pending 6 Accepted 0 Rejected',
  );
});

test('a round of VT leaves an RT Reject open', async () => {
  const job = await openJob([on(2, 'RT reject'), on(3, 'VT accept')], [on(3, 'VT accept')]);
  const { cover, records } = await job.print();
  expect(cover).toMatch(
    /1 item on 1 weld .* W-001 S-101 · Rev A RT Reject .* 1 Accepted 1 Rejected/,
  );
  expect(records).toContain('W-001 VT RT Current status Rejected');
});

test.each([true, false])(
  'a note leaves a reject, its photo and its follow-up in place (history: %s)',
  async (hasHistory) => {
    const { store, weldId, print } = await openJob();
    const photos = [{ ...(await stagePhoto(store)), caption: 'East end' }];
    await addEntry(
      store,
      weldId,
      on(3, 'VT reject', { observation: 'Undercut', followUpDate: '2027-01-06', photos }),
    );
    await addEntry(store, weldId, on(4, 'note', { observation: 'Foreman told' }));
    const { cover, records } = await print({ hasHistory });
    expect(cover).toContain('VT Reject Undercut 6 Jan 2027 Summary 1 inspection entry · 1 note');
    expect(cover).toContain('0 Pending 0 Accepted 1 Rejected');
    expect(records).toMatch(/East end Undercut.*Note 4 Jan 2027.*Foreman told/s);
    expect(records).not.toContain('No disposition');
  },
);

test('an entry prints its disposition once in its record, and once in the history', async () => {
  const { records } = await (await openJob([on(2, 'VT reject'), on(3, 'VT accept')])).print();
  expect(records.match(/Reject\w*/g)).toEqual(['Reject', 'Reject']);
});

test('a Daily has the statuses of that day’s end throughout, and says so', async () => {
  const job = await openJob([
    on(3, 'VT reject', { followUpDate: '2027-01-04' }),
    on(5, 'VT accept'),
  ]);
  const preset = { kind: 'daily', from: '2027-01-03', to: null } as const;
  const { cover, map, text } = await job.print({ preset, statusIds: ['rejected'] });
  for (const page of [cover, map])
    expect(page).toContain('Statuses as they stood at the end of 3 Jan 2027');
  expect(cover).toMatch(/1 weld: 1 Rejected.*VT Reject 4 Jan 2027 New.*1 entry of later days/);
  expect(map).toContain('Accepted 0 Rejected 1');
  expect(text).toContain('W-001 VT Status on 3 Jan 2027 Rejected');
  expect(text.replace(map, '')).not.toMatch(/Accept|Current status/);
});

test('a closing tick is printed on both entries, and says when it no longer holds', async () => {
  const { store, weldId, print } = await openJob([on(1, 'VT accept')]);
  const closesIds = [await addEntry(store, weldId, on(2, 'RT reject'))];
  await addEntry(store, weldId, on(3, 'UT accept', { closesIds }));
  const { cover, index, records } = await print({ hasHistory: false });
  expect(cover).toMatch(/Open items None.*1 Accepted 0 Rejected/);
  expect(index).toMatch(/Closed by an entry of another stage.*RT closed/);
  expect(records).toMatch(
    /Closed by the UT Accept of 3 Jan 2027\..*Closes the RT Reject of 2 Jan 2027\./s,
  );

  await updateEntry(store, closesIds[0], on(4, 'RT reject'));
  const backdated = (await print()).records;
  expect(backdated).toContain('Ticked to close the RT Reject of 2 Jan 2027, which is still open.');
  expect(backdated).not.toMatch(/Close[sd]/);
});

test('Open items follows the user’s switches, with a line for each item, set by hand or not', async () => {
  const { store, projectId, weldId, print } = await openJob(
    [],
    [on(2, 'RT reject'), on(3, 'VT hold')],
    [on(3, 'VT repair')],
  );
  await setStatusByHand(store, weldId, 'hold');
  store.sqlite.exec("UPDATE status_labels SET isOpenItem = 0 WHERE id = 'repair-required'");
  await store.write((db) => recomputeProject(db, projectId));
  const { cover } = await print({
    preset: presetOf('open', '2027-01-06', await store.read(listStatusLabels)),
  });
  expect(cover).toMatch(/with status Rejected or Hold,.*3 items on 2 welds/);
  expect(cover).toContain(
    'W-001 S-101 · Rev A Hold Set by hand on 6 Jan 2027 ' +
      'W-002 S-101 · Rev A RT Reject W-002 S-101 · Rev A VT Hold Summary',
  );
});

test('an imported result that the rule leaves out says so, with history off too', async () => {
  const entries = [
    anEntry({ ...REJECT, observation: 'Crack' }),
    anEntry({ performedAt: '2027-01-06T00:00:00+00:00', importedFrom: 'week2.xlsx' }),
  ];
  const welds = [weldWithStatus('W-1', { entries })];
  const { text } = readPdf(await reportOf(aSnapshot({ welds, choices: { hasHistory: false } })));
  expect(text).toMatch(/Current status Rejected.*Crack.*week2\.xlsx Left out of the status/s);
});

test('the cover names the stages required by a field and of chosen welds', async () => {
  const project = { stageRules: [{ field: 'weldType' as const, value: 'CJP', stages: ['UT'] }] };
  const welds = [weldWithStatus('W-1', { requiredStages: ['RT'] }), weldWithStatus('W-2')];
  const { text } = readPdf(await reportOf(aSnapshot({ project, welds })));
  expect(text).toContain(
    'Awaiting VT on 2 welds · RT on 1 weld ' +
      'Required stages VT on every weld · UT where Weld type is CJP · RT on 1 chosen weld',
  );
});

test('each stage has its own status’s mark, and long or many stages overprint nothing', async () => {
  const stages = ['M'.repeat(60), ...Array.from({ length: 9 }, (_, at) => `Pass ${at}`)];
  const entries = [anEntry(), anEntry({ ...REJECT, method: 'RT' })];
  const welds = [weldWithStatus('W-1', { entries, requiredStages: stages })];
  const bytes = await reportOf(aSnapshot({ welds }));
  const pdf = readPdf(bytes);
  expect(layoutFaults(pdf)).toEqual([]);
  const { number, texts } = pdf.pages[2];
  const fills = texts
    .filter(({ text }) => text === 'VT' || text === 'RT')
    .map(({ x, y, width, height }) => {
      return { page: number, x: x + width + 3.4, y: y + height / 2, width: 0.3, height: 0.3 };
    });
  const [green, red] = [
    [0, 122, 94],
    [139, 0, 0],
  ];
  expect(readPdf(bytes, fills).colors).toEqual([green, red, green, red]);
});

test('300 open items are all listed before the register, and the totals stay on the first page', async () => {
  const codes = Array.from({ length: 300 }, (_, at) => `W-${at + 1}`);
  const welds = codes.map((code) =>
    weldWithStatus(code, {
      drawingId: null,
      entries: [anEntry({ ...REJECT, observation: 'Slag' })],
    }),
  );
  const pdf = readPdf(
    await reportOf(aSnapshot({ welds, choices: { layout: 'compact', hasHistory: false } })),
  );
  expect(pdf.pages[0].text).toMatch(/300 items.*W-1 VT Reject.*And \d+ more.*300 Rejected/);
  const listed = pdf.text.slice(0, pdf.text.lastIndexOf('Drawing register'));
  expect(listed.match(/W-\d+(?= VT Reject Slag)/g)).toEqual(codes);
  expect(layoutFaults(pdf)).toEqual([]);
});
