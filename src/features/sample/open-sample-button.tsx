import { router } from 'expo-router';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import { useState, type ReactElement } from 'react';

import { useAction } from '@/app-kit/actions/use-action';
import { useStore } from '@/app-kit/queries/store-context';
import { createSampleProject } from '@/data/sample/sample-project';
import { Button } from '@/ui/button';

import { readBundledFile } from './bundled-files';

export function OpenSampleButton(): ReactElement {
  const store = useStore();
  const [isBusy, setBusy] = useState(false);
  const open = useAction(async () => {
    setBusy(true);
    const id = await createSampleProject(store, readBundledFile).finally(() => setBusy(false));
    router.push(`/projects/${id}`);
  });
  return <Button label="Open sample project" icon={FolderOpen} isBusy={isBusy} onPress={open} />;
}
