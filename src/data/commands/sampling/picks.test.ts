import { pickKindText } from '@/domain/sampling/picks';
import { openSampledJob } from '@tests/support/records/sampled-job';
import { backUp, restore, rowsIn } from '@tests/support/store/backups';

import { assignReject } from './assign-reject';
import { drawAtRandom, pickWelds, withdrawPick } from './picks';
import { listProjects } from '../../queries/projects/projects';
import { getPickPool } from '../../queries/sampling/pick-pool';
import { listPicks, previewWithdrawal } from '../../queries/sampling/picks';
import { getSampling } from '../../queries/sampling/sampling';
import { deleteProject } from '../projects/projects';
import { cutOutWeld } from '../welds/cut-out';
import { deleteWeld, updateWelds } from '../welds/welds';

test('a pick makes its stage awaited, and a withdrawn one stays listed', async () => {
  const { store, projectId, ...job } = await openSampledJob();
  const [id] = await job.weld(3, 'A');
  await job.shoot(id, 'accept', { method: 'VT' });
  const row = await job.rowOf('A');
  expect(await pickWelds(store, projectId, row, [id])).toEqual(['W1']);
  expect(await job.statusOf(id)).toBe('pending');
  expect((await job.counts()).A).toMatchObject({ requested: 1, toPick: 0 });
  await expect(pickWelds(store, projectId, row, [id])).rejects.toThrow('neither have nor await RT');

  const [pick] = await job.picks();
  expect(await store.read((db) => previewWithdrawal(db, pick))).toEqual([
    { from: 'pending', to: 'accepted', welds: ['W1'] },
  ]);
  await withdrawPick(store, pick.id, 'Cannot be reached');
  expect(await job.statusOf(id)).toBe('accepted');
  expect((await job.counts()).A).toMatchObject({ requested: 0, toPick: 1 });
  expect(await job.picks()).toMatchObject([
    {
      kind: 'chosen',
      welder: 'A',
      state: 'withdrawn',
      withdrawalReason: 'Cannot be reached',
      pickedBy: 'Dana Ortiz',
    },
  ]);
});

test('every redraw is on record, and any weld can be drawn', async () => {
  const { store, projectId, ...job } = await openSampledJob();
  await job.weld(2, 'A');
  await job.weld(2, 'B');
  const row = await job.rowOf('A');
  for (let round = 0; round < 30; round++) {
    await drawAtRandom(store, projectId, row);
    await expect(drawAtRandom(store, projectId, row)).rejects.toThrow('Nothing is left to pick');
    await withdrawPick(
      store,
      (await job.picks()).find(({ state }) => state === 'awaited')!.id,
      null,
    );
  }
  const picks = await job.picks();
  expect(picks.map(pickKindText)).toEqual(Array(30).fill('Random, from 2 welds'));
  expect(new Set(picks.map(({ weldName }) => weldName))).toEqual(new Set(['W1', 'W2']));
});

test('one draw fills every method, and may take a weld for two', async () => {
  const { store, projectId, ...job } = await openSampledJob();
  await job.setRules({}, { method: 'PT' });
  await job.weld(1, 'A B');
  expect(await drawAtRandom(store, projectId)).toEqual(['W1']);
  expect((await job.picks()).map(({ method, state }) => `${method} ${state}`).sort()).toEqual([
    'PT awaited',
    'RT awaited',
  ]);
});

test('a pick shows what became of it, however it was dropped', async () => {
  const { store, projectId, ...job } = await openSampledJob();
  const ids = await job.weld(4, 'A');
  await pickWelds(store, projectId, await job.rowOf('A'), ids);
  await job.shoot(ids[0], 'reject');
  await updateWelds(store, [ids[1]], { requiredStages: [] });
  await cutOutWeld(store, ids[2], { cutOutOn: '2027-01-05', replacements: [] });
  await deleteWeld(store, ids[3]);
  const picks = await job.picks();
  expect(picks.map(({ weldName, state }) => `${weldName} ${state}`)).toEqual([
    'W1 examined',
    'W2 notRequired',
    'W3 cutOut',
    'W4 deleted',
  ]);
  await expect(withdrawPick(store, picks[0].id, null)).rejects.toThrow('no longer awaits RT');

  await pickWelds(store, projectId, await job.rowOf('A'), [ids[1]]);
  const again = (await job.picks()).filter(({ weldName }) => weldName === 'W2');
  expect(again.map(({ state }) => state).sort()).toEqual(['awaited', 'withdrawn']);
});

test('tracers are the same welder’s unexamined welds in the reject’s lot', async () => {
  const { store, projectId, ...job } = await openSampledJob({ lotBy: 'line' });
  const [rejectedId] = await job.weld(1, 'A B', { line: 'P-1' });
  const [ofA, examined] = await job.weld(2, 'A', { line: 'P-1' });
  const [ofB] = await job.weld(1, 'B', { line: 'P-1' });
  await job.weld(1, 'C', { line: 'P-1' });
  const [elsewhere] = await job.weld(1, 'A', { line: 'P-2' });
  await job.shoot(examined, 'accept');
  const entryId = await job.shoot(rejectedId, 'reject');
  const source = { rejectedId, method: 'RT' };
  const offered = async () =>
    (await store.read((db) => getPickPool(db, projectId, source)))!.candidates.map(
      ({ weldId }) => weldId,
    );
  expect(await offered()).toEqual([ofA, ofB]);
  await assignReject(store, entryId, 'A');
  expect(await offered()).toEqual([ofA]);
  await expect(pickWelds(store, projectId, source, [ofA, elsewhere])).rejects.toThrow(
    'Only this lot’s',
  );
  await pickWelds(store, projectId, source, [ofA]);
  expect((await job.picks()).map(pickKindText)).toEqual(['Tracer of W1']);
});

test('a copy restored beside its project has the same tally and picks of its own', async () => {
  const { store, projectId, ...job } = await openSampledJob();
  const [rejectedId, ...tracers] = await job.weld(3, 'A B');
  await assignReject(store, await job.shoot(rejectedId, 'reject'), 'B');
  await pickWelds(store, projectId, { rejectedId, method: 'RT' }, tracers);
  await deleteWeld(store, tracers[1]);
  const summary = await job.summary();
  await restore(store, await backUp(store, projectId), 'keep both');
  await deleteProject(store, projectId);

  const [copy] = await store.read(listProjects);
  expect(await store.read((db) => getSampling(db, copy.id))).toEqual(summary);
  const picks = await store.read((db) => listPicks(db, copy.id));
  expect(picks.map((pick) => `${pickKindText(pick)} ${pick.state}`)).toEqual([
    'Tracer of W1 awaited',
    'Tracer of W1 deleted',
  ]);
  expect(picks.filter(({ weldId }) => tracers.includes(weldId))).toEqual([]);
  expect([rowsIn(store, 'picks').length, rowsIn(store, 'assigned_rejects').length]).toEqual([2, 1]);
});
