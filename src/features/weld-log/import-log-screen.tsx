import { Redirect, useLocalSearchParams } from 'expo-router';
import { lazy, Suspense, useEffect, type ReactElement } from 'react';

import type { Id } from '@/domain/records';
import { goBack } from '@/ui/header';
import { Progress } from '@/ui/progress';
import { Screen } from '@/ui/screen';
import { ScrollBody } from '@/ui/scroll-body';

import { logImportScreen } from './import-result';

const LogImport = lazy(async () => ({ default: (await import('./spreadsheet-code')).LogImport }));

export function ImportLogScreen(): ReactElement {
  const { projectId } = useLocalSearchParams<{ projectId: Id }>();
  const request = logImportScreen.useInput();
  // If this fails, the system clears its cache folder in the end.
  useEffect(() => () => void request?.input.release().catch(() => undefined), [request]);
  if (!request) return <Redirect href={`/projects/${projectId}?tab=welds`} />;
  return (
    <Screen title="Import weld log" subtitle={request.input.name}>
      <Suspense
        fallback={
          <ScrollBody>
            <Progress label="Reading the file" fraction={0} />
          </ScrollBody>
        }
      >
        <LogImport
          projectId={projectId}
          file={request.input}
          onDone={(done) => {
            request.finish(done);
            goBack();
          }}
        />
      </Suspense>
    </Screen>
  );
}
