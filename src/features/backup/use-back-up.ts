import { discardStaged } from '@/data/staged-files';
import type { Id, StoredPath } from '@/domain/records';
import { countOf } from '@/domain/wording';
import { sharing } from '@/platform/sharing';
import { ask } from '@/ui/ask';
import { runLongJob } from '@/ui/long-job';

import { outgoingFile } from '../store/outgoing-file';
import { useStore } from '../store/store-context';
import { useAction } from '../store/use-action';

/** Kept until the next backup or launch, since a mail app may read it long after the sheet closes. */
let lastSent: StoredPath[] = [];

/** Backs up one project, or for null everything, and hands the file to the share sheet. */
export function useBackUp(projectId: Id | null): () => void {
  const store = useStore();
  return useAction(async () => {
    const made = await runLongJob('Making the backup', async (watch) => {
      await discardStaged(store, lastSent);
      return (await import('./backup-jobs')).makeBackup(store, projectId, watch);
    });
    if (!made) return;
    lastSent = [made.path];
    await sharing.share(await outgoingFile(store.files, made.path, 'application/zip'));
    await made.noteSent();
    if (made.missingFiles.length === 0) return;
    await ask({
      title: 'Backed up, with gaps',
      message: `The backup holds every record, but not ${countOf(made.missingFiles.length, 'file')} that this device no longer has. An earlier backup may, so keep it.`,
      answers: [],
      cancelLabel: 'Close',
    });
  });
}
