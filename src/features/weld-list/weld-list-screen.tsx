import { router, useLocalSearchParams } from 'expo-router';
import FileOutput from 'lucide-react-native/icons/file-output';
import type { ReactElement } from 'react';

import { useUndoOffer } from '@/app-kit/undo/undo-offer';
import type { Id } from '@/domain/records';
import type { WeldFilter } from '@/domain/welds/weld-filter';
import { Button } from '@/ui/button';
import type { HeaderProps } from '@/ui/header';
import { IconButton } from '@/ui/icon-button';
import { Screen } from '@/ui/screen';

import { WeldList } from './weld-list';
import { useLogExport } from '../weld-log/use-log-export';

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
  return <SomeWelds projectId={projectId} title={title} base={JSON.parse(filter) as WeldFilter} />;
}

interface Props extends Pick<HeaderProps, 'title' | 'subtitle'> {
  projectId: Id;
  /** Undefined while it is being read. */
  base: WeldFilter | undefined;
}

/** A screen that lists some of a project's welds, and exports them. */
export function SomeWelds({ projectId, base, ...header }: Props): ReactElement {
  const undo = useUndoOffer(projectId);
  const { start, filterRef } = useLogExport(projectId);
  const actions = (
    <>
      <Button kind="quiet" label="CSV" aria-label="Export as CSV" onPress={() => start('csv')} />
      <IconButton label="Export weld log" icon={FileOutput} onPress={() => start('xlsx')} />
    </>
  );
  return (
    <Screen {...header} actions={actions}>
      {base && <WeldList {...{ projectId, base, undo, filterRef }} />}
    </Screen>
  );
}
