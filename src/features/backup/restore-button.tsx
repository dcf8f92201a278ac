import { router } from 'expo-router';
import HardDriveUpload from 'lucide-react-native/icons/hard-drive-upload';
import type { ReactElement } from 'react';

import { useAction } from '@/app-kit/actions/use-action';
import { pickDocument } from '@/app-kit/files/pick-document';
import { useStore } from '@/app-kit/queries/store-context';
import type { Clash } from '@/data/backup/restore-records';
import type { StatusDifferences } from '@/domain/backup/backup';
import { clashWords, differenceWords } from '@/domain/backup/restore-words';
import type { Project } from '@/domain/records';
import { countOf } from '@/domain/records/wording';
import type { Switches } from '@/jobs/backup/restore-backup';
import type { Instant } from '@/lib/dates';
import { ask } from '@/ui/ask';
import { Button } from '@/ui/button';
import { runLongJob } from '@/ui/long-job';
import { toast } from '@/ui/toast';

import { loadBackupCode } from './load-backup-code';

// Mail and chat apps label a zip with any of these types.
const ZIP_TYPES = ['application/zip', 'application/x-zip-compressed', 'application/octet-stream'];

function askAboutClash(own: Project[], madeAt: Instant, now: Instant): Promise<Clash | null> {
  return ask<Clash>({
    title: own.length === 1 ? 'This project is already here' : 'These projects are already here',
    message: clashWords(own, madeAt, now),
    answers: [
      { value: 'keep both', label: 'Keep both', kind: 'main' },
      { value: 'replace', label: 'Replace', kind: 'danger' },
    ],
  });
}

function askAboutStatuses(differences: StatusDifferences): Promise<Switches | null> {
  return ask<Switches>({
    title: 'Statuses differ on this device',
    message: differenceWords(differences),
    answers:
      differences.noLongerOpen.length === 0
        ? [{ value: 'device', label: 'Restore', kind: 'main' }]
        : [
            { value: 'backup', label: 'Keep them open', kind: 'main' },
            { value: 'device', label: 'Use this device’s settings' },
          ],
  });
}

export function RestoreButton(): ReactElement {
  const store = useStore();
  const restore = useAction(async () => {
    const file = await pickDocument(ZIP_TYPES);
    if (!file) return;
    const projectIds = await runLongJob('Restoring the backup', async (watch) =>
      (await loadBackupCode()).restoreBackup(store, file, {
        ...watch,
        onClash: (own, madeAt) => askAboutClash(own, madeAt, store.now()),
        onStatusDifferences: askAboutStatuses,
        onPreview: async () => null,
      }),
    ).finally(() => file.release());
    if (projectIds?.length === 1) router.navigate(`/projects/${projectIds[0]}`);
    else if (projectIds) toast(`${countOf(projectIds.length, 'project')} restored.`);
  });
  return <Button kind="quiet" icon={HardDriveUpload} label="Restore backup" onPress={restore} />;
}
