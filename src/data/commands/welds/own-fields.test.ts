import type { WeldFilter } from '@/domain/welds/weld-filter';
import { readPdf } from '@tests/support/pdf/read-pdf';
import { entryValues, openSmallJob, weldValues } from '@tests/support/records/small-job';
import { addIssuedReport, snapshotOf } from '@tests/support/reports/issued-report';
import { generateStored } from '@tests/support/reports/stored-report';
import { backUp, restore } from '@tests/support/store/backups';

import { cutOutWeld } from './cut-out';
import { removeOwnField, saveOwnField } from './own-fields';
import { createWeld, updateWeld, updateWelds } from './welds';
import { listProjects } from '../../queries/projects/projects';
import { listAmendments } from '../../queries/reports/amendments';
import { previewWeldEdit } from '../../queries/statuses/status-previews';
import { listWeldIds } from '../../queries/welds/filtered-welds';
import { getOwnFieldUses } from '../../queries/welds/own-field-uses';
import { getWeld } from '../../queries/welds/welds';
import { addEntry } from '../entries/entries';
import { saveProjectStages } from '../statuses/required-stages';

/** W-001 is of class A1 with chart HT-9, in test package TP-1. W-002 has none of these. */
async function openJob() {
  const job = await openSmallJob();
  const { store, projectId, weldId } = job;
  const pipeClass = await saveOwnField(store, projectId, {
    label: 'Pipe class',
    carriesOver: true,
  });
  const chart = await saveOwnField(store, projectId, { label: 'Chart no.', carriesOver: false });
  await updateWelds(store, [weldId], {
    testPackage: 'TP-1',
    ownValues: { [pipeClass]: ' A1 ', [chart]: 'HT-9' },
  });
  return {
    ...{ ...job, pipeClass, chart },
    otherId: await createWeld(store, projectId, weldValues({ code: 'W-002' })),
    valuesOf: async (id: string) => (await store.read((db) => getWeld(db, id)))!.ownValues,
    find: (filter: WeldFilter, id = projectId) => store.read((db) => listWeldIds(db, id, filter)),
    changes: async () =>
      (await store.read((db) => listAmendments(db, projectId))).flatMap(({ changes }) => changes),
  };
}

test.each(['pipe  CLASS', 'test package', ' '])('“%s” is refused as a name', async (label) => {
  const { store, projectId } = await openJob();
  await expect(saveOwnField(store, projectId, { label, carriesOver: false })).rejects.toThrow(
    /already have|Name the field/,
  );
});

test('a new field does not take the values of a renamed one that had its name', async () => {
  const { store, projectId, weldId, chart, find } = await openJob();
  await saveOwnField(store, projectId, { label: 'Old chart', carriesOver: false }, chart);
  const added = await saveOwnField(store, projectId, { label: 'Chart no.', carriesOver: false });
  expect(await find({ values: { [added]: 'HT-9' } })).toEqual([]);
  expect(await find({ values: { [chart]: 'HT-9' } })).toEqual([weldId]);
});

test('search and filter find a weld by any field, however the value is typed', async () => {
  const { weldId, otherId, pipeClass, find } = await openJob();
  expect(await find({ search: 'ht9' })).toEqual([weldId]);
  expect(
    await find({ values: { [pipeClass]: 'a 1', testPackage: 'tp–1', welders: '07' } }),
  ).toEqual([weldId]);
  expect(await find({ values: { [pipeClass]: 'A' } })).toEqual([]);
  expect(await find({ values: { [pipeClass]: '', welders: '' } })).toEqual([otherId]);
});

test('an edit of many sets only the field that it names, and so does its Undo', async () => {
  const { store, weldId, otherId, pipeClass, chart, valuesOf } = await openJob();
  const undo = await updateWelds(store, [weldId, otherId], { ownValues: { [pipeClass]: 'B2' } });
  expect(await valuesOf(weldId)).toEqual({ [pipeClass]: 'B2', [chart]: 'HT-9' });
  await updateWeld(store, weldId, weldValues({ ownValues: { [chart]: '' } }));
  await undo();
  expect(await valuesOf(weldId)).toEqual({ [pipeClass]: 'A1' });
  expect(await valuesOf(otherId)).toEqual({});
});

test('a replacement takes only the fields that carry over', async () => {
  const { store, weldId, pipeClass, valuesOf, find } = await openJob();
  const [added] = await cutOutWeld(store, weldId, {
    cutOutOn: '2027-01-05',
    replacements: [{ code: 'W-001A' }],
  });
  expect(await valuesOf(added)).toEqual({ [pipeClass]: 'A1' });
  expect(await find({ values: { testPackage: 'TP-1' } })).toEqual([weldId, added]);
});

test('a replacement awaits what a rule required by a field that does not carry over', async () => {
  const { store, projectId, weldId, chart, find } = await openJob();
  const stageRules = [{ field: chart, value: 'HT-9', stages: ['hardness'] }];
  await saveProjectStages(store, projectId, { requiredStages: ['VT'], stageRules });
  const added = await cutOutWeld(store, weldId, {
    cutOutOn: '2027-01-05',
    replacements: [{ code: 'W-001A' }],
  });
  expect(await find({ awaiting: 'hardness' })).toEqual(added);
});

test('a rule requires stages by an own field, which then cannot be removed', async () => {
  const { store, projectId, weldId, pipeClass, find } = await openJob();
  await addEntry(store, weldId, entryValues({ dispositionId: 'accept' }));
  const stageRules = [{ field: pipeClass, value: 'a1', stages: ['RT'] }];
  await saveProjectStages(store, projectId, { requiredStages: ['VT'], stageRules });
  expect(await find({ awaiting: 'RT' })).toEqual([weldId]);
  expect(
    await store.read((db) => previewWeldEdit(db, [weldId], { ownValues: { [pipeClass]: '' } })),
  ).toMatchObject([{ changes: [{ from: 'pending', to: 'accepted' }] }]);
  await expect(removeOwnField(store, projectId, pipeClass)).rejects.toThrow('Required stages');
});

test('amendments keep what was printed of a field that is edited or removed, but not renamed', async () => {
  const { store, projectId, weldId, pipeClass, chart, changes, find, valuesOf } = await openJob();
  await addIssuedReport(store, projectId);
  await saveOwnField(store, projectId, { label: 'Class', carriesOver: true }, pipeClass);
  expect(await changes()).toEqual([]);
  await updateWelds(store, [weldId], { ownValues: { [pipeClass]: 'B2' } });
  expect(await store.read((db) => getOwnFieldUses(db, projectId, chart))).toEqual({
    weldCount: 1,
    printedCount: 1,
    ruleIn: null,
  });
  await removeOwnField(store, projectId, chart);
  expect(new Set(await changes())).toEqual(
    new Set([
      { field: 'Class', was: 'A1', now: 'B2' },
      { field: 'Chart no.', was: 'HT-9', now: '' },
    ]),
  );
  expect(await find({ search: 'HT-9' })).toEqual([]);

  // As a draft from before the removal would.
  await updateWelds(store, [weldId], { ownValues: { [chart]: 'HT-10' } });
  expect(await valuesOf(weldId)).toEqual({ [pipeClass]: 'B2' });
});

test('a report of one test package prints its welds’ own fields, and says how it is filtered', async () => {
  const { store, projectId } = await openJob();
  const report = await generateStored(store, projectId, { values: { testPackage: 'TP-1' } });
  const text = readPdf(await report.read()).text.replace(/\s+/g, ' ');
  expect(report.title).toBe('Full · TP-1');
  expect(text).toContain('1 of the project’s 2 welds (those whose Test package is TP-1)');
  expect(text.replaceAll(' ', '')).toMatch(/PipeclassA1/i);
  expect(text).not.toContain('W-002');
});

test('a printed weld that leaves a test package is named in that package’s next report, and in no other’s', async () => {
  const { store, projectId, weldId } = await openJob();
  await addIssuedReport(store, projectId);
  await updateWelds(store, [weldId], { testPackage: 'TP-2' });
  const of = (testPackage: string) => snapshotOf(store, projectId, { values: { testPackage } });
  expect(await of('TP-1')).toMatchObject({ welds: [], amendments: [{ weldCode: 'W-001' }] });
  expect((await of('TP-3')).amendments).toEqual([]);
});

test('a restored copy has the fields and their values', async () => {
  const { store, projectId, pipeClass, find } = await openJob();
  await restore(store, await backUp(store, projectId), 'keep both');
  const copy = (await store.read(listProjects)).find(({ id }) => id !== projectId)!;
  expect(copy.ownFields[pipeClass]).toEqual({ label: 'Pipe class', carriesOver: true });
  expect(await find({ search: 'HT-9', values: { [pipeClass]: 'A1' } }, copy.id)).toHaveLength(1);
});
