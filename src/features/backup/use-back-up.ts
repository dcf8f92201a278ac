import FolderDown from 'lucide-react-native/icons/folder-down';
import Share from 'lucide-react-native/icons/share';

import { useAction } from '@/app-kit/actions/use-action';
import { useStore } from '@/app-kit/queries/store-context';
import { saveKeptDays } from '@/data/commands/days/days';
import type { Id } from '@/domain/records';
import { countOf } from '@/domain/records/wording';
import type { MadeBackup } from '@/jobs/backup/make-backup';
import { isOutOfSpace, Refusal, rootMessage } from '@/lib/failures';
import type { FileWriter } from '@/platform/files/types';
import { sharing } from '@/platform/sharing';
import { ask } from '@/ui/ask';
import { runLongJob } from '@/ui/long-job';
import { toast } from '@/ui/toast';

import { loadBackupCode } from './load-backup-code';

/** Writes the backup to the file that `create` opens. Null if the user cancels. */
type Make = <Written>(
  create: (name: string, mimeType: string) => Promise<FileWriter<Written>>,
) => Promise<MadeBackup<Written> | null>;

/** Makes and sends the backup. Returns it only if it is known to have left the app. */
type Send = (make: Make) => Promise<MadeBackup<unknown> | null>;

const askIfSaved = (): Promise<true | null> =>
  ask<true>({
    title: 'Was the backup saved?',
    message:
      'The app cannot see where it went. Check that it has arrived before you answer, since the app then removes its own copy of the file.',
    answers: [{ value: true, label: 'Yes, it was saved', kind: 'main' }],
    cancelLabel: 'Not saved',
  });

const share: Send = async (make) => {
  const made = await make(sharing.createTemporary);
  if (!made) return null;
  try {
    const outcome = await sharing.share(made.file);
    const isSaved = outcome === 'unknown' ? await askIfSaved() : outcome === 'downloaded';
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

const saveToFolder: Send = async (make) => {
  const folder = await sharing.pickFolder?.();
  const made = folder ? await make(folder.create).catch(explainFolderFailure) : null;
  if (made) toast('Backup saved to the folder.');
  return made;
};

const askWhere = (): Promise<Send | null> =>
  ask<Send>({
    title: 'Where should the backup go?',
    message: 'A backup that stays on this device is lost with it.',
    answers: [
      { value: saveToFolder, label: 'Save to folder', icon: FolderDown, kind: 'main' },
      { value: share, label: 'Share', icon: Share },
    ],
  });

/** Backs up one project, or for null everything. */
export function useBackUp(projectId: Id | null): () => void {
  const store = useStore();
  const make: Make = (create) =>
    runLongJob('Making the backup', async (watch) => {
      // A full disk must not stop the backup.
      await saveKeptDays(store).catch(() => undefined);
      const { makeBackup } = await loadBackupCode();
      return makeBackup(store, projectId, (name) => create(name, 'application/zip'), watch);
    });
  return useAction(async () => {
    const send = sharing.pickFolder ? await askWhere() : share;
    const made = await send?.(make);
    if (!made) return;
    await made.noteSaved();
    if (made.missingFiles.length === 0) return;
    await ask({
      title: 'Backed up, with gaps',
      message: `The backup holds every record, but not ${countOf(made.missingFiles.length, 'file')} that this device no longer has. An earlier backup may, so keep it.`,
      answers: [],
      cancelLabel: 'Close',
    });
  });
}
