import { attach, deleteAttachment, detach, renameAttachment } from '@/data/commands/attachments';
import { listCitedAttachments } from '@/data/queries/attachments/citations';
import { THE_PROJECT } from '@/domain/attachments/attachment';

import { anyOf, column, idsOf, oneOf, stage, type Steps, type Walk } from './step';

const attachmentsOf = ({ store, projectId }: Walk) =>
  store.read((db) => listCitedAttachments(db, projectId));

async function newPicture(walk: Walk) {
  const path = await stage(walk, 'attachments');
  return { name: 'Lab report', path, byteCount: 3, pages: [{ path, width: 4, height: 3 }] };
}

export const ATTACHMENT_STEPS: Steps = {
  'attach a file': [
    2,
    async (walk) => {
      const { store, projectId } = walk;
      const ofProject =
        'SELECT entries.id FROM entries JOIN welds ON welds.id = weldId WHERE projectId = ? ORDER BY entries.rowid';
      const owners = [
        THE_PROJECT,
        ...column(store, ofProject, projectId).map((entryId) => ({ entryId })),
        ...idsOf(walk, 'welder_profiles').map((welderId) => ({ welderId })),
      ];
      const file = oneOf(walk, [await newPicture(walk), ...(await attachmentsOf(walk))]);
      return attach(store, projectId, file, [oneOf(walk, owners), oneOf(walk, owners)]);
    },
  ],
  'change an attachment': [
    1,
    async (walk) => {
      const { store, dice } = walk;
      if (dice.chance(0.3)) return deleteAttachment(store, anyOf(walk, 'attachments'));
      const { id, citations } = oneOf(walk, await attachmentsOf(walk));
      if (dice.chance(0.5)) return detach(store, id, oneOf(walk, citations));
      return renameAttachment(store, id, { name: `Report ${dice.below(9)}` });
    },
  ],
};
