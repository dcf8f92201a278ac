import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import type { Id } from '@/domain/records';
import { goBack } from '@/ui/header';
import { Screen } from '@/ui/screen';

import { MergeBody } from './merge-body';
import { mergeScreen } from './merge-result';

export function MergeScreen(): ReactElement {
  const { projectId } = useLocalSearchParams<{ projectId: Id }>();
  const request = mergeScreen.useInput();
  if (!request) return <Redirect href={`/projects/${projectId}`} />;
  return (
    <Screen title="Before you merge" subtitle={request.input.first.preview.projectName}>
      <MergeBody
        input={request.input}
        onMerge={(seen) => {
          request.finish(seen);
          goBack();
        }}
      />
    </Screen>
  );
}
