import { router } from 'expo-router';
import HardDriveUpload from 'lucide-react-native/icons/hard-drive-upload';
import type { ReactElement } from 'react';

import type { Clash } from '@/data/backup/restore-records';
import { formatInstant, type Instant } from '@/domain/dates';
import type { Project } from '@/domain/records';
import { countOf } from '@/domain/wording';
import { ask } from '@/ui/ask';
import { Button } from '@/ui/button';
import { runLongJob } from '@/ui/long-job';
import { toast } from '@/ui/toast';

import { pickDocument } from '../documents/pick-document';
import { useStore } from '../store/store-context';
import { useAction } from '../store/use-action';

// Mail and chat apps hand a zip over under any of these.
const ZIP_TYPES = ['application/zip', 'application/x-zip-compressed', 'application/octet-stream'];

function askAboutClash(own: Project[], madeAt: Instant): Promise<Clash | null> {
  const here = own
    .map(({ name, updatedAt }) => `${name}, modified ${formatInstant(updatedAt)}`)
    .join('; ');
  return ask<Clash>({
    title: own.length === 1 ? 'This project is already here' : 'These projects are already here',
    message: `On this device: ${here}. The backup was made ${formatInstant(madeAt)}. Replace removes whatever was recorded here that the backup does not hold. Issued reports stay.`,
    answers: [
      { value: 'keep both', label: 'Keep both', kind: 'main' },
      { value: 'replace', label: 'Replace', kind: 'danger' },
    ],
  });
}

export function RestoreButton(): ReactElement {
  const store = useStore();
  const restore = useAction(async () => {
    const file = await pickDocument(ZIP_TYPES);
    if (!file) return;
    const projectIds = await runLongJob('Restoring the backup', async (watch) =>
      (await import('./backup-jobs')).restoreBackup(store, file, {
        ...watch,
        onClash: askAboutClash,
      }),
    ).finally(() => file.release());
    if (projectIds?.length === 1) router.navigate(`/projects/${projectIds[0]}`);
    else if (projectIds) toast(`${countOf(projectIds.length, 'project')} restored.`);
  });
  return <Button kind="quiet" icon={HardDriveUpload} label="Restore backup" onPress={restore} />;
}
