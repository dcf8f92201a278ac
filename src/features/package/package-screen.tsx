import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { AbsentScreen } from '@/app-kit/navigation/absent-screen';
import { useRead } from '@/app-kit/queries/use-read';
import { getProject } from '@/data/queries/projects/projects';
import type { Id } from '@/domain/records';
import { Screen } from '@/ui/screen';

import { PackageBuilder } from './package-builder';
import { usePaper } from '../reports/use-paper';
import { usePaperChoices } from '../reports/use-paper-choices';

export function PackageScreen(): ReactElement {
  const { projectId } = useLocalSearchParams<{ projectId: Id }>();
  const project = useRead(getProject, projectId);
  const paper = usePaper(projectId);
  const setup = usePaperChoices(projectId);
  if (!project) return <AbsentScreen noun="project" record={project} />;
  return (
    <Screen title="Turnover package" subtitle={project.name}>
      {paper.view ??
        (setup && (
          <PackageBuilder
            {...setup}
            project={project}
            failure={paper.failure}
            onGenerate={paper.generate}
          />
        ))}
    </Screen>
  );
}
