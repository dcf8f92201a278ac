import { stageSmallAttachment } from '@tests/support/records/attachments';
import { openSampledJob } from '@tests/support/records/sampled-job';
import { openSmallJob, openTestStore, projectValues } from '@tests/support/records/small-job';
import { openTwoDevices, valuesOn } from '@tests/support/records/two-devices';
import { qualificationValues, welderValues } from '@tests/support/records/welder-values';
import { backUp, restore } from '@tests/support/store/backups';

import { createProject, deleteProject, setArchived } from './projects';
import { getProject } from '../../queries/projects/projects';
import { getWelderRegister } from '../../queries/welders/welder-register';
import { saveWelder, saveWelderInterval } from '../welders/welder-profiles';
import { saveOwnField } from '../welds/own-fields';

test('a new job like another has its setup and welders, no records, and outlives it', async () => {
  const { store, projectId, weld, shoot } = await openSampledJob();
  await shoot((await weld(2, '07 12'))[0], 'reject');
  await saveOwnField(store, projectId, { label: 'Paint', carriesOver: true });
  await saveWelderInterval(store, projectId, { months: '6' });
  store.sqlite.exec(
    `UPDATE projects SET requiredStages = '["Fit-up"]', stageRules = '[{"field":"weldType","value":"CJP","stages":["UT"]}]'`,
  );
  const card = await stageSmallAttachment(store, 'WPQ');
  const qualifications = [qualificationValues('SMAW', '2027-06-01')];
  await saveWelder(
    store,
    projectId,
    welderValues('07', { name: 'Ana', qualifications, attachments: [card] }),
  );
  const { ownFields, requiredStages, stageRules, sampling } = (await store.read((db) =>
    getProject(db, projectId),
  ))!;

  const id = await createProject(store, projectValues({ name: 'Bay 4' }), projectId);
  await deleteProject(store, projectId);
  expect(await store.read((db) => getProject(db, id))).toMatchObject({
    ownFields,
    requiredStages,
    stageRules,
    sampling,
  });
  expect(await store.read((db) => getWelderRegister(db, id, '2027-01-01'))).toMatchObject({
    intervalMonths: 6,
    welders: [
      { stamp: '07', name: 'Ana', weldCount: 0, qualifications: [{ expiresOn: '2027-06-01' }] },
      { stamp: '12', weldCount: 0, lastWelds: [] },
    ],
  });
  expect(valuesOn(store, 'path FROM attachments')).toEqual([card.path]);
  expect(valuesOn(store, 'path FROM attachment_pages')).toEqual(card.pages.map(({ path }) => path));
  expect(store.storedPaths()).toContain(card.path);
  expect(valuesOn(store, 'id FROM welds UNION SELECT id FROM entries')).toEqual([]);
});

test('an archived project counts against the free limit, and is in a backup of everything', async () => {
  const { store, projectId } = await openSmallJob();
  await setArchived(store, projectId, true);
  await expect(createProject(store, projectValues())).rejects.toThrow('holds 1 project');
  const other = await openTestStore();
  await restore(other, await backUp(store));
  expect(valuesOn(other, 'code FROM welds')).toEqual(['W-001']);
});

test('a merge leaves each device’s archive as it is', async () => {
  const { phone, laptop, projectId, send } = await openTwoDevices();
  await setArchived(phone, projectId, true);
  await send(phone, laptop);
  await send(laptop, phone);
  expect([phone, laptop].flatMap((each) => valuesOn(each, 'isArchived FROM projects'))).toEqual([
    1, 0,
  ]);
});
