import FileX from 'lucide-react-native/icons/file-x';
import { useEffect, useState, type ReactElement } from 'react';

import { useStore } from '@/app-kit/queries/store-context';
import type { Id } from '@/domain/records';
import { openLog, type OpenedLog } from '@/jobs/weld-log/open-log';
import { describeFailure } from '@/lib/failures';
import { progressOf } from '@/lib/watch-job';
import type { PickedFile } from '@/platform/files/types';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { goBack } from '@/ui/header';
import { Progress } from '@/ui/progress';
import { ScrollBody } from '@/ui/scroll-body';

import { LogPreview } from './log-preview';
import type { Done } from '../selection/bulk-screen';

interface Props {
  projectId: Id;
  file: PickedFile;
  onDone(done: Done | null): void;
}

export function LogImport({ projectId, file, onDone }: Props): ReactElement {
  const store = useStore();
  const [fraction, setFraction] = useState(0);
  const [log, setLog] = useState<OpenedLog>();
  const [failure, setFailure] = useState<string>();
  const [codePage, setCodePage] = useState<string>();
  useEffect(() => {
    const controller = new AbortController();
    const progress = progressOf({ signal: controller.signal, onProgress: setFraction });
    openLog(store, projectId, file, progress, codePage).then(setLog, (error) => {
      if (!controller.signal.aborted) setFailure(describeFailure(error));
    });
    return () => controller.abort();
  }, [store, projectId, file, codePage]);

  function readAgainAs(chosen: string): void {
    setLog(undefined);
    setCodePage(chosen);
  }

  if (log)
    return <LogPreview projectId={projectId} log={log} onCodePage={readAgainAs} onDone={onDone} />;
  return (
    <ScrollBody actions={<Button label={failure ? 'Close' : 'Cancel'} onPress={goBack} />}>
      {failure ? (
        <EmptyState icon={FileX} title="Nothing was imported" advice={failure} />
      ) : (
        <Progress label="Reading the file" fraction={fraction} />
      )}
    </ScrollBody>
  );
}
