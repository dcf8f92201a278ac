import { deepStrictEqual } from 'node:assert';

import { closeNotice, reopenNotice } from '@/data/commands/notices/closing';
import {
  createNotice,
  deleteDraftNotice,
  recordResponse,
  updateNotice,
} from '@/data/commands/notices/notices';
import { issueReport } from '@/data/commands/reports/issue-report';

import { anyOf, column, stage, type Steps, type Walk } from './step';
import { closingValues, noticeValues, paperOf, responseValues } from '../support/records/notices';
import { addDraft, snapshotOf } from '../support/reports/issued-report';

const anyValues = (walk: Walk) =>
  noticeValues([anyOf(walk, 'welds'), anyOf(walk, 'welds')], {
    requirement: walk.dice.pick(['', 'Note 4']),
  });

async function issue({ store, projectId, printed }: Walk, noticeId: string) {
  const snapshot = await snapshotOf(store, projectId, paperOf(noticeId));
  const id = await addDraft(store, projectId, paperOf(noticeId));
  // It surely prints its welds, but only some of their lines.
  const welds = snapshot.welds.map((weld) => ({ ...weld, entries: [], byHand: [] }));
  printed.noteReport(store, id, { ...snapshot, welds });
  await issueReport(store, id);
}

async function close(walk: Walk) {
  const { store, projectId } = walk;
  const id = anyOf(walk, 'notices');
  const statuses = () => column(store, 'SELECT statusId FROM welds').join();
  const before = statuses();
  const [inspectorId] = column(store, 'SELECT inspectorId FROM projects WHERE id = ?', projectId);
  await closeNotice(
    store,
    id,
    closingValues({ inspectorId, signaturePath: await stage(walk, 'signatures') }),
  );
  deepStrictEqual(statuses(), before);
}

export const NOTICE_STEPS: Steps = {
  'raise a notice': [
    1.5,
    async (walk) => {
      const id = await createNotice(walk.store, walk.projectId, anyValues(walk));
      if (walk.dice.chance(0.7)) await issue(walk, id);
    },
  ],
  'issue a notice again': [0.5, async (walk) => issue(walk, anyOf(walk, 'notices'))],
  'edit a notice': [
    1,
    async (walk) => updateNotice(walk.store, anyOf(walk, 'notices'), anyValues(walk)),
  ],
  'record a response': [
    1,
    async (walk) =>
      recordResponse(
        walk.store,
        anyOf(walk, 'notices'),
        responseValues({ response: walk.dice.pick(['Agreed.', '']) }),
      ),
  ],
  'close a notice': [1, close],
  'reopen a notice': [0.5, async (walk) => reopenNotice(walk.store, anyOf(walk, 'notices'))],
  'delete a draft notice': [
    0.5,
    async (walk) => deleteDraftNotice(walk.store, anyOf(walk, 'notices')),
  ],
};
