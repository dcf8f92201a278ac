import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';

import { useWithinLimit } from '@/app-kit/actions/use-within-limit';
import type { UndoOffer } from '@/app-kit/undo/undo-offer';
import type { Project } from '@/domain/records';
import { Button } from '@/ui/button';
import { layout } from '@/ui/layout';

import { WeldList } from './weld-list';
import { startLogImport } from '../weld-log/start-log-import';

export function WeldsTab({ project, undo }: { project: Project; undo: UndoOffer }): ReactElement {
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
      action={<Button icon={Plus} label="New weld" onPress={addWeld} style={layout.fill} />}
    />
  );
}
