import { router, useLocalSearchParams } from 'expo-router';
import Percent from 'lucide-react-native/icons/percent';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import type { ReactElement } from 'react';

import { AbsentScreen } from '@/app-kit/navigation/absent-screen';
import { useRead } from '@/app-kit/queries/use-read';
import { getProject } from '@/data/queries/projects/projects';
import { getSampling } from '@/data/queries/sampling/sampling';
import type { Id } from '@/domain/records';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { IconButton } from '@/ui/icon-button';
import { Screen } from '@/ui/screen';
import { ScrollBody } from '@/ui/scroll-body';

import { Tally } from './tally';

export function SamplingScreen(): ReactElement {
  const { projectId } = useLocalSearchParams<{ projectId: Id }>();
  const project = useRead(getProject, projectId);
  const summary = useRead(getSampling, projectId);
  const open = (screen: 'rules' | 'picks'): void =>
    router.navigate(`/projects/${projectId}/sampling/${screen}`);
  if (!project) return <AbsentScreen noun="project" record={project} />;
  return (
    <Screen
      title="Sampling"
      subtitle={project.name}
      actions={
        summary && (
          <IconButton
            label="Sampling rules"
            icon={SlidersHorizontal}
            onPress={() => open('rules')}
          />
        )
      }
    >
      {summary && <Tally projectId={projectId} summary={summary} />}
      {summary === null && (
        <ScrollBody
          actions={<Button kind="main" label="Set up sampling" onPress={() => open('rules')} />}
        >
          <EmptyState
            icon={Percent}
            title="No sampling yet"
            advice="Say what share of the welds gets a method such as RT. The app then counts each welder’s examinations, and shows who needs one."
          >
            {project.sampling && <Button label="Picks" onPress={() => open('picks')} />}
          </EmptyState>
        </ScrollBody>
      )}
    </Screen>
  );
}
