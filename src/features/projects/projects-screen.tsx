import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import Settings from 'lucide-react-native/icons/settings';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactElement } from 'react';

import { useWithinLimit } from '@/app-kit/actions/use-within-limit';
import { useRead } from '@/app-kit/queries/use-read';
import { listProjects } from '@/data/queries/projects/projects';
import { Button } from '@/ui/button';
import { IconButton } from '@/ui/icon-button';
import { Screen } from '@/ui/screen';
import { ScrollBody } from '@/ui/scroll-body';

import { ProjectList } from './project-list';
import { Welcome } from './welcome';
import { RestoreButton } from '../backup/restore-button';
import { OpenSampleButton } from '../sample/open-sample-button';
import { UnprotectedNotice } from '../storage/unprotected-notice';

export function ProjectsScreen(): ReactElement {
  const projects = useRead(listProjects);
  const withinLimit = useWithinLimit();
  const isEmpty = projects?.length === 0;

  return (
    <Screen
      title="Projects"
      onBack={null}
      actions={
        <>
          <IconButton
            label="Inspector profiles"
            icon={UserRound}
            onPress={() => router.navigate('/inspectors')}
          />
          <IconButton
            label="Settings"
            icon={Settings}
            onPress={() => router.navigate('/settings')}
          />
        </>
      }
    >
      {projects && (
        <ScrollBody
          actions={
            <Button
              kind="main"
              icon={Plus}
              label={isEmpty ? 'Create project' : 'New project'}
              onPress={() =>
                withinLimit({ limit: 'projects' }, () => router.navigate('/projects/new'))
              }
            />
          }
        >
          {isEmpty && <Welcome />}
          <ProjectList projects={projects} />
          {!projects.some((project) => project.isSample) && <OpenSampleButton />}
          <RestoreButton />
          {projects.some((project) => !project.isSample) && <UnprotectedNotice />}
        </ScrollBody>
      )}
    </Screen>
  );
}
