import Paperclip from 'lucide-react-native/icons/paperclip';

import { listAttachments } from '@/data/queries/attachments/attachments';
import type { Store } from '@/data/store';
import type { AttachmentFile } from '@/domain/attachments/attachment';
import type { Id } from '@/domain/records';
import { stageAttachment } from '@/jobs/attachments/stage-attachment';
import { closeSource, openSource, type DrawingOrigin } from '@/jobs/drawings/drawing-source';
import { formatInstant } from '@/lib/dates';
import { openPdf } from '@/platform/pdf-pages';
import { pictures } from '@/platform/pictures';
import { ask, type Answer } from '@/ui/ask';
import { runLongJob } from '@/ui/long-job';
import { toast } from '@/ui/toast';

import { attachmentChooser } from './attachment-chooser';
import { ORIGINS, pickDrawingFile } from '../drawings/pick-drawing-file';

const SAVED: Answer<'saved'> = {
  value: 'saved',
  label: 'Already in this project',
  icon: Paperclip,
};

interface Options {
  /** What an open form holds, and may not have saved. */
  unsaved?: readonly AttachmentFile[];
  /** False where only a file from outside makes sense. */
  offersSaved?: boolean;
  /** Its own file is staged anew if it is picked again, which mends a damaged page. */
  replacedId?: Id;
}

/** Asks for a file and stages it. Null if the user backs out. The caller saves or discards its files. */
export async function pickAttachment(
  store: Store,
  projectId: Id,
  { unsaved = [], offersSaved = true, replacedId }: Options = {},
): Promise<AttachmentFile | null> {
  const saved = await store.read((db) => listAttachments(db, projectId));
  const known = [...saved.filter(({ id }) => id !== replacedId), ...unsaved];
  const origin = await ask<DrawingOrigin | 'saved'>({
    title: 'Attach a file',
    answers: offersSaved && saved.length > 0 ? [...ORIGINS, SAVED] : ORIGINS,
  });
  if (origin === 'saved') return attachmentChooser.open(`/projects/${projectId}/attachments`, null);
  const file = origin && (await pickDrawingFile(origin));
  if (!origin || !file) return null;
  // A camera names its file with a random ID.
  const name = origin === 'camera' ? `Picture of ${formatInstant(store.now())}` : undefined;
  const staged = await runLongJob('Attaching the file', async (watch) => {
    const source = await openSource(openPdf, origin, file, watch.signal);
    return stageAttachment(store, pictures, projectId, source, { ...watch, name, known }).finally(
      () => closeSource(source),
    );
  });
  if (staged && known.includes(staged))
    toast(`That file is in this project already, as ${staged.name}.`);
  return staged;
}
