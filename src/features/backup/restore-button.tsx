import { router } from 'expo-router';
import HardDriveUpload from 'lucide-react-native/icons/hard-drive-upload';
import type { ReactElement } from 'react';

import { useAction } from '@/app-kit/actions/use-action';
import { useStore } from '@/app-kit/queries/store-context';
import { Button } from '@/ui/button';

import { takeInFile } from './take-in-file';

export function RestoreButton(): ReactElement {
  const store = useStore();
  const restore = useAction(async () => {
    const projectIds = await takeInFile(store);
    if (projectIds?.length === 1) router.navigate(`/projects/${projectIds[0]}`);
  });
  return <Button kind="quiet" icon={HardDriveUpload} label="Restore backup" onPress={restore} />;
}
