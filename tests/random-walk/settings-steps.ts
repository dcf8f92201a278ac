import {
  createDisposition,
  deleteDisposition,
  updateDisposition,
} from '@/data/commands/labels/dispositions';
import { savePickList } from '@/data/commands/labels/pick-lists';
import {
  createStatusLabel,
  deleteStatusLabel,
  moveStatusLabel,
  updateStatusLabel,
} from '@/data/commands/labels/status-labels';
import { makeIdsUniquePerDrawing } from '@/data/commands/projects/projects';
import { saveProjectStages } from '@/data/commands/statuses/required-stages';
import { listDispositions, listStatusLabels } from '@/data/queries/labels/labels';
import type { StatusLabel } from '@/domain/records';

import { anyLabel, oneOf, someOf, STAGES, unlessAtLeast, type Steps, type Walk } from './step';

const STATUS_NAMES = ['Accepted', 'OK', 'Rejected', 'Hold', 'For UT', 'Concession', 'Waived'];
const DISPOSITION_NAMES = ['Accept', 'Pass', 'Reject', 'Fail', 'Hold', 'Use as is'];

async function editStatus(walk: Walk, edit: (label: StatusLabel) => Partial<StatusLabel>) {
  const label = oneOf(walk, await walk.store.read(listStatusLabels));
  await updateStatusLabel(walk.store, label.id, { ...label, ...edit(label) });
}

export const SETTINGS_STEPS: Steps = {
  'require stages': [
    2,
    async (walk) => {
      const rule = { field: 'weldType' as const, value: 'CJP', stages: [walk.dice.pick(STAGES)] };
      const stages = {
        requiredStages: someOf(walk, STAGES, 0.3),
        stageRules: someOf(walk, [rule]),
      };
      await saveProjectStages(walk.store, walk.projectId, stages);
    },
  ],
  'make IDs unique per drawing': [
    0.5,
    async (walk) => makeIdsUniquePerDrawing(walk.store, walk.projectId),
  ],
  'reorder the stages': [
    0.7,
    async (walk) =>
      savePickList(walk.store, 'method', {
        words: walk.dice.pick(['ut\nRT\nVT', 'Fit-up\nVT\nRT\nUT']),
      }),
  ],
  'switch Open item': [
    2,
    (walk) => editStatus(walk, ({ isOpenItem }) => ({ isOpenItem: !isOpenItem })),
  ],
  'rename a status': [
    1,
    (walk) => editStatus(walk, () => ({ name: walk.dice.pick(STATUS_NAMES) })),
  ],
  'move a status': [
    1,
    async (walk) => moveStatusLabel(walk.store, anyLabel(walk, 'status_labels'), 1),
  ],
  'add a status': [
    1,
    async ({ store, dice }) => {
      unlessAtLeast(7, await store.read(listStatusLabels));
      const look = { colorHex: '#5B2C91', mark: 'plus', isHidden: false } as const;
      await createStatusLabel(store, {
        ...look,
        name: dice.pick(STATUS_NAMES),
        isOpenItem: dice.chance(0.5),
      });
    },
  ],
  'delete a status': [
    1,
    async (walk) => deleteStatusLabel(walk.store, anyLabel(walk, 'status_labels')),
  ],
  'add a disposition': [
    1,
    async (walk) => {
      unlessAtLeast(6, await walk.store.read(listDispositions));
      const [name, statusId] = [walk.dice.pick(DISPOSITION_NAMES), anyLabel(walk, 'status_labels')];
      await createDisposition(walk.store, { name, statusId, isHidden: false });
    },
  ],
  'edit a disposition': [
    1,
    async (walk) => {
      const { store, dice } = walk;
      const { id, name, statusId } = oneOf(walk, await store.read(listDispositions));
      const edit = dice.pick([
        { name: dice.pick(DISPOSITION_NAMES) },
        { statusId: anyLabel(walk, 'status_labels') },
      ]);
      await updateDisposition(store, id, {
        name,
        statusId: statusId ?? '',
        isHidden: dice.chance(0.1),
        ...edit,
      });
    },
  ],
  'delete a disposition': [
    0.5,
    async (walk) => deleteDisposition(walk.store, anyLabel(walk, 'dispositions')),
  ],
};
