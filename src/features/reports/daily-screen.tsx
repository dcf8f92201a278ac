import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { AbsentScreen } from '@/app-kit/navigation/absent-screen';
import { useRead } from '@/app-kit/queries/use-read';
import { getProject } from '@/data/queries/projects/projects';
import { Screen } from '@/ui/screen';

import { ReportTab } from './report-tab';

/** The Report tab's Daily over the map, so that Back finds the map as it was left. */
export function DailyScreen(): ReactElement {
  const { projectId } = useLocalSearchParams<{ projectId: string }>();
  const project = useRead(getProject, projectId);
  if (!project) return <AbsentScreen noun="project" record={project} />;
  return (
    <Screen title="Daily report" subtitle={project.name}>
      <ReportTab project={project} isShown onlyKind="daily" />
    </Screen>
  );
}
