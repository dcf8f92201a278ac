import { router, useLocalSearchParams } from 'expo-router';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import type { ReactElement } from 'react';

import { AbsentScreen } from '@/app-kit/navigation/absent-screen';
import { useRead } from '@/app-kit/queries/use-read';
import { useUndoOffer } from '@/app-kit/undo/undo-offer';
import { getProject } from '@/data/queries/projects/projects';
import { joinParts } from '@/domain/records/wording';
import { IconButton } from '@/ui/icon-button';
import { Screen } from '@/ui/screen';
import { Tabs } from '@/ui/tabs';

import { useProjectMenu } from './use-project-menu';
import { BackUpButton } from '../backup/backup-controls';
import { WhoIsInspectingCard } from '../inspectors/who-is-inspecting-card';
import { DrawingsTab } from '../register/drawings-tab';
import { ReportTab } from '../reports/report-tab';
import { UpgradeQuestion } from '../required-stages/upgrade-question';
import { WeldsTab } from '../weld-list/welds-tab';
import { startLogImport } from '../weld-log/start-log-import';
import { useLogExport } from '../weld-log/use-log-export';

const TABS = { drawings: 'Drawings', welds: 'Welds', report: 'Report' };

export function ProjectScreen(): ReactElement {
  const params = useLocalSearchParams<{ projectId: string; tab?: string }>();
  const tab = params.tab === 'welds' || params.tab === 'report' ? params.tab : 'drawings';
  const project = useRead(getProject, params.projectId);
  // Here, so that an import can still be undone after a look at another tab.
  const undo = useUndoOffer(params.projectId);
  const { start: exportLog, filterRef } = useLogExport(params.projectId);
  const openMenu = useProjectMenu(params.projectId, {
    importLog: () => startLogImport(params.projectId, undo.offer),
    exportLog,
  });

  if (!project) return <AbsentScreen noun="project" record={project} />;
  return (
    <Screen
      title={project.name}
      subtitle={joinParts(
        project.isSample && 'Sample',
        project.isArchived && 'Archived',
        project.jobNumber,
        project.client,
      )}
      tabs={<Tabs tabs={TABS} current={tab} onChange={(next) => router.setParams({ tab: next })} />}
      actions={
        <>
          <BackUpButton projectId={project.id} />
          <IconButton label="Project options" icon={Ellipsis} onPress={() => openMenu(project)} />
        </>
      }
    >
      {project.asksInspector && <WhoIsInspectingCard projectId={project.id} />}
      {tab === 'drawings' && <DrawingsTab projectId={project.id} />}
      {tab === 'welds' && <WeldsTab project={project} undo={undo} filterRef={filterRef} />}
      <ReportTab project={project} isShown={tab === 'report'} />
      {project.asksRequiredStages && <UpgradeQuestion project={project} />}
    </Screen>
  );
}
