import { assignReject } from '@/data/commands/sampling/assign-reject';
import { drawAtRandom, pickWelds, withdrawPick } from '@/data/commands/sampling/picks';
import { saveSamplingPlan } from '@/data/commands/sampling/sampling-plan';
import { getPickPool } from '@/data/queries/sampling/pick-pool';
import { listLots } from '@/data/queries/sampling/sampling';
import { BLANK_RULE } from '@/domain/sampling/sampling-input';

import { anyOf, oneOf, type Steps } from './step';

export const SAMPLING_STEPS: Steps = {
  'set up sampling': [
    1,
    async ({ store, projectId, dice }) => {
      const rules = ['RT', 'PT'].map((method) => ({
        ...BLANK_RULE,
        method,
        percent: dice.pick(['5', '50%']),
        lotBy: dice.pick(['', 'drawing', 'month', 'weldType'] as const),
      }));
      await saveSamplingPlan(store, projectId, { rules, notRejectIds: ['hold'] });
    },
  ],
  'draw welds at random': [1, async ({ store, projectId }) => drawAtRandom(store, projectId)],
  'pick a weld or a tracer': [
    1,
    async (walk) => {
      const { store, projectId } = walk;
      const { key, method, joints } = oneOf(
        walk,
        await store.read((db) => listLots(db, projectId)),
      );
      const rejects = joints.flatMap(({ weldId, rejectedFor }) =>
        rejectedFor.length > 0 ? { rejectedId: weldId, method } : [],
      );
      const source = walk.dice.pick([{ lot: key, welder: null }, ...rejects]);
      const pool = await store.read((db) => getPickPool(db, projectId, source));
      await pickWelds(store, projectId, source, [oneOf(walk, pool!.candidates).weldId]);
    },
  ],
  'withdraw a pick': [
    1,
    async (walk) => withdrawPick(walk.store, anyOf(walk, 'picks', 'withdrawnAt IS NULL'), null),
  ],
  'assign a reject': [
    0.5,
    async (walk) => {
      const named = walk.store.sqlite
        .prepare(
          `SELECT id, welders ->> '$[0].id' AS welder FROM entries WHERE weldId = ? ORDER BY sequence`,
        )
        .all(anyOf(walk, 'welds')) as { id: string; welder: string | null }[];
      const { id, welder } = oneOf(walk, named);
      await assignReject(walk.store, id, welder);
    },
  ],
};
