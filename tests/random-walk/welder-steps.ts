import { deepStrictEqual } from 'node:assert';

import { recordResults } from '@/data/commands/requests/record-results';
import { createRequest, deleteRequest } from '@/data/commands/requests/requests';
import { mergeStamps } from '@/data/commands/welders/merge-stamps';
import { deleteWelderProfile, saveWelder } from '@/data/commands/welders/welder-profiles';
import { listDueWelds } from '@/data/queries/requests/due-welds';
import { listRequests } from '@/data/queries/requests/requests';
import { getWelderRegister } from '@/data/queries/welders/welder-register';

import { anyLabel, anyOf, DAYS, offerUndo, oneOf, someOf, type Steps, type Walk } from './step';
import { requestValues, resultsValues } from '../support/records/requests';
import { qualificationValues, welderValues } from '../support/records/welder-values';

const stampsOf = async ({ store, projectId }: Walk) =>
  (await store.read((db) => getWelderRegister(db, projectId, '2026-12-05'))).welders.map(
    ({ stamp }) => stamp,
  );

export const WELDER_STEPS: Steps = {
  'describe a welder': [
    1,
    async ({ store, projectId, dice }) => {
      const qualifications = [qualificationValues('SMAW', dice.pick(DAYS))];
      await saveWelder(
        store,
        projectId,
        welderValues(dice.pick(['07', '11', 'W7']), { qualifications }),
      );
    },
  ],
  'delete a welder’s details': [
    0.5,
    async (walk) => deleteWelderProfile(walk.store, anyOf(walk, 'welder_profiles')),
  ],
  'merge two stamps': [
    1.5,
    async (walk) => {
      const stamps = await stampsOf(walk);
      const from = oneOf(walk, stamps);
      const others = stamps.filter((stamp) => stamp !== from);
      offerUndo(
        walk,
        await mergeStamps(walk.store, walk.projectId, { from, into: oneOf(walk, others) }),
      );
      deepStrictEqual((await stampsOf(walk)).length, others.length);
    },
  ],
  'request examinations': [
    1.5,
    async (walk) => {
      const { store, projectId } = walk;
      const { method, welds } = oneOf(walk, await store.read((db) => listDueWelds(db, projectId)));
      await createRequest(
        store,
        projectId,
        requestValues(
          welds.map(({ id }) => id),
          { method },
        ),
      );
    },
  ],
  'enter a request’s results': [
    1.5,
    async (walk) => {
      const { store, projectId, dice } = walk;
      const { id, awaitedIds } = oneOf(walk, await store.read((db) => listRequests(db, projectId)));
      const results = [oneOf(walk, awaitedIds), ...someOf(walk, awaitedIds)].map((weldId) => [
        weldId,
        { dispositionId: anyLabel(walk, 'dispositions') },
      ]);
      const performedAt = `${dice.pick(DAYS)}T15:00:00+00:00`;
      const { undo } = await recordResults(
        store,
        id,
        resultsValues(Object.fromEntries(results), { performedAt }),
      );
      offerUndo(walk, undo);
    },
  ],
  'delete a request': [0.7, async (walk) => deleteRequest(walk.store, anyOf(walk, 'nde_requests'))],
};
