import FolderDown from 'lucide-react-native/icons/folder-down';
import Share from 'lucide-react-native/icons/share';

import { useAction } from '@/app-kit/actions/use-action';
import { useStore } from '@/app-kit/queries/store-context';
import { saveKeptDays } from '@/data/commands/days/days';
import type { LeftOut } from '@/domain/backup/backup';
import { filesText } from '@/domain/backup/missing-files';
import type { Id } from '@/domain/records';
import type { MadeBackup } from '@/jobs/backup/make-backup';
import { isOutOfSpace, Refusal, rootMessage } from '@/lib/failures';
import type { FileWriter } from '@/platform/files/types';
import { sharing } from '@/platform/sharing';
import { ask } from '@/ui/ask';
import { runLongJob } from '@/ui/long-job';
import { toast } from '@/ui/toast';

import { loadBackupCode } from './load-backup-code';
import { CHANGES_SENT, NO_FULL_BACKUP, SENDING_WORDS, type SendingWords } from './sending-words';

/** Writes the backup to the file that `create` opens. Null if the user cancels. */
type Make = <Written>(
  create: (name: string, mimeType: string) => Promise<FileWriter<Written>>,
) => Promise<MadeBackup<Written> | null>;

/** Makes and sends the backup. Returns it only if it is known to have left the app. */
type Send = (make: Make, words: SendingWords) => Promise<MadeBackup<unknown> | null>;

const share: Send = async (make, { hasLeft }) => {
  const made = await make(sharing.createTemporary);
  if (!made) return null;
  try {
    const outcome = await sharing.share(made.file);
    const isSaved =
      outcome === 'unknown' ? !hasLeft || (await ask(hasLeft)) : outcome === 'downloaded';
    return isSaved ? made : null;
  } finally {
    await made.file.remove();
  }
};

function explainFolderFailure(error: unknown): never {
  if (error instanceof Refusal) throw error;
  throw new Refusal(
    isOutOfSpace(error)
      ? 'That folder has no room for the backup. Choose one on a memory card or a USB drive, or free some space.'
      : `The backup was not saved. Choose another folder, or use Share. (${rootMessage(error)})`,
  );
}

const saveToFolder: Send = async (make, { inFolder }) => {
  const folder = await sharing.pickFolder?.();
  const made = folder ? await make(folder.create).catch(explainFolderFailure) : null;
  if (made) toast(inFolder);
  return made;
};

const askWhere = ({ where }: SendingWords): Promise<Send | null> =>
  ask<Send>({
    ...where,
    answers: [
      { value: saveToFolder, label: 'Save to folder', icon: FolderDown, kind: 'main' },
      { value: share, label: 'Share', icon: Share },
    ],
  });

/** Backs up one project, or for null everything. With `leftOut` it makes a smaller file. */
export function useBackUp(projectId: Id | null, leftOut?: LeftOut): () => void {
  const store = useStore();
  const words = SENDING_WORDS[leftOut ?? 'nothing'];
  const make: Make = (create) =>
    runLongJob(words.making, async (watch) => {
      // A full disk must not stop the backup.
      await saveKeptDays(store).catch(() => undefined);
      const { makeBackup } = await loadBackupCode();
      return makeBackup(store, projectId, (name) => create(name, 'application/zip'), {
        ...watch,
        leftOut,
      });
    });
  return useAction(async () => {
    const send = sharing.pickFolder ? await askWhere(words) : share;
    const made = await send?.(make, words);
    if (!made) return;
    await made.noteSaved();
    if (leftOut === 'exchanged files') toast(CHANGES_SENT);
    if (leftOut === 'photos') await ask({ ...NO_FULL_BACKUP, answers: [], cancelLabel: 'Close' });
    if (leftOut || made.missingFiles.length === 0) return;
    await ask({
      title: 'Backed up, with gaps',
      message: `The backup holds every record, but not ${filesText(made.missingFiles)} that this device does not have. An earlier backup or another device may, so keep those.`,
      answers: [],
      cancelLabel: 'Close',
    });
  });
}
