import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { useUndoOffer } from '@/app-kit/undo/undo-offer';
import type { Id } from '@/domain/records';
import type { WeldFilter } from '@/domain/welds/weld-filter';
import { Screen } from '@/ui/screen';

import { WeldList } from './weld-list';

export function openWeldList(projectId: Id, title: string, filter: WeldFilter): void {
  router.navigate({
    pathname: `/projects/${projectId}/welds`,
    params: { title, filter: JSON.stringify(filter) },
  });
}

/** The welds behind one of the project's counts. */
export function WeldListScreen(): ReactElement {
  const {
    projectId,
    title = 'Welds',
    filter = '{}',
  } = useLocalSearchParams<{ projectId: Id; title?: string; filter?: string }>();
  const undo = useUndoOffer(projectId);
  return (
    <Screen title={title}>
      <WeldList projectId={projectId} base={JSON.parse(filter) as WeldFilter} undo={undo} />
    </Screen>
  );
}
