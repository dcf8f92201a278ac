import { router } from 'expo-router';
import type { ReactElement, Ref } from 'react';

import { useWithinLimit } from '@/app-kit/actions/use-within-limit';
import type { UndoOffer } from '@/app-kit/undo/undo-offer';
import type { Project } from '@/domain/records';
import type { WeldFilter } from '@/domain/welds/weld-filter';

import { WeldList } from './weld-list';
import { startLogImport } from '../weld-log/start-log-import';

interface Props {
  project: Project;
  undo: UndoOffer;
  filterRef: Ref<WeldFilter>;
}

export function WeldsTab({ project, undo, filterRef }: Props): ReactElement {
  const withinLimit = useWithinLimit();
  const addWeld = (): void =>
    withinLimit({ limit: 'welds', projectId: project.id }, () =>
      router.navigate(`/projects/${project.id}/new-weld`),
    );
  const importLog = (): void => startLogImport(project.id, undo.offer);
  return (
    <WeldList
      projectId={project.id}
      undo={undo}
      onImport={importLog}
      onAdd={addWeld}
      filterRef={filterRef}
    />
  );
}
