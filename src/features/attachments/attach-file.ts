import { attach, detach, replaceAttachmentFile } from '@/data/commands/attachments';
import { discardStaged } from '@/data/files/staged-files';
import { countLinks, listEntriesLacking } from '@/data/queries/attachments/citations';
import type { Store } from '@/data/store';
import {
  attachmentSummary,
  pathsOfAttachment,
  type Attachment,
  type AttachmentFile,
  type AttachmentOwner,
} from '@/domain/attachments/attachment';
import type { Entry, Id } from '@/domain/records';
import { countOf, firstFew } from '@/domain/records/wording';
import { ask, confirm } from '@/ui/ask';

import { pickAttachment } from './pick-attachment';

/** Outside a form: asks for a file and saves it at once. */
export async function attachFile(
  store: Store,
  projectId: Id,
  ownersOf: (file: AttachmentFile) => Promise<AttachmentOwner[]> | AttachmentOwner[],
  { offersSaved = true } = {},
): Promise<void> {
  const file = await pickAttachment(store, projectId, { offersSaved });
  if (!file) return;
  try {
    const owners = await ownersOf(file);
    if (owners.length > 0) await attach(store, projectId, file, owners);
  } finally {
    await discardStaged(store, pathsOfAttachment(file));
  }
}

/** A lab's report covers many welds, so this offers the other entries that give its number. */
export function attachToEntry(store: Store, projectId: Id, entry: Entry): Promise<void> {
  return attachFile(store, projectId, async ({ path }) => {
    const own = [{ entryId: entry.id }];
    const lacking = await store.read((db) => listEntriesLacking(db, projectId, path, entry));
    const others = lacking.filter(({ entryId }) => entryId !== entry.id);
    if (others.length === 0) return own;
    const codes = [...new Set(others.map(({ weldCode }) => weldCode))];
    const chosen = await ask({
      title: `Attach it to all of report ${entry.reportNumber}?`,
      message: `That number is also on ${firstFew(codes, 8)}.`,
      answers: [
        {
          value: [...own, ...others],
          label: `Attach to ${others.length + 1} entries`,
          kind: 'main',
        },
        { value: own, label: 'This entry only' },
      ],
    });
    return chosen ?? [];
  });
}

export async function replaceFile(
  store: Store,
  { id, projectId, name }: Attachment,
): Promise<void> {
  const file = await pickAttachment(store, projectId, { offersSaved: false, replacedId: id });
  // One with an ID is another of the project's attachments, as the user has just been told.
  if (!file || 'id' in file) return;
  try {
    const effect = `${file.name} (${attachmentSummary(file)}) takes its place wherever it is attached. The earlier file is deleted.`;
    if (await confirm(`Replace ${name}?`, effect, 'Replace'))
      await replaceAttachmentFile(store, id, file);
  } finally {
    await discardStaged(store, pathsOfAttachment(file));
  }
}

export async function confirmDetach(
  store: Store,
  { id, name }: Attachment,
  owner: AttachmentOwner,
): Promise<void> {
  const others = (await store.read((db) => countLinks(db, id))) - 1;
  const effect =
    others > 0
      ? `It stays attached in ${countOf(others, 'other place')}.`
      : 'It is attached nowhere else, so its file is deleted. This cannot be undone.';
  if (await confirm(`Remove ${name}?`, effect, 'Remove')) await detach(store, id, owner);
}
