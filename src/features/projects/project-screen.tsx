import { router, useLocalSearchParams } from 'expo-router';
import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import CopyPlus from 'lucide-react-native/icons/copy-plus';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import FileInput from 'lucide-react-native/icons/file-input';
import FileOutput from 'lucide-react-native/icons/file-output';
import HardHat from 'lucide-react-native/icons/hard-hat';
import ImageOff from 'lucide-react-native/icons/image-off';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Merge from 'lucide-react-native/icons/merge';
import Paperclip from 'lucide-react-native/icons/paperclip';
import Pencil from 'lucide-react-native/icons/pencil';
import Percent from 'lucide-react-native/icons/percent';
import Radiation from 'lucide-react-native/icons/radiation';
import Send from 'lucide-react-native/icons/send';
import TextCursorInput from 'lucide-react-native/icons/text-cursor-input';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';

import { showFailure, useAction } from '@/app-kit/actions/use-action';
import { useWithinLimit } from '@/app-kit/actions/use-within-limit';
import { AbsentScreen } from '@/app-kit/navigation/absent-screen';
import { useStore } from '@/app-kit/queries/store-context';
import { useRead } from '@/app-kit/queries/use-read';
import { useUndoOffer } from '@/app-kit/undo/undo-offer';
import { setArchived } from '@/data/commands/projects/projects';
import { getProject } from '@/data/queries/projects/projects';
import { listLots } from '@/data/queries/sampling/sampling';
import type { Project } from '@/domain/records';
import { joinParts } from '@/domain/records/wording';
import { ask } from '@/ui/ask';
import { IconButton } from '@/ui/icon-button';
import { Screen } from '@/ui/screen';
import { Tabs } from '@/ui/tabs';
import { toast } from '@/ui/toast';

import { confirmDeleteProject } from './confirm-delete-project';
import { BackUpButton } from '../backup/backup-controls';
import { takeInFile } from '../backup/take-in-file';
import { useBackUp } from '../backup/use-back-up';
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
  const store = useStore();
  const project = useRead(getProject, params.projectId);
  // Here, so that an import can still be undone after a look at another tab.
  const undo = useUndoOffer(params.projectId);
  const { start: exportLog, filterRef } = useLogExport(params.projectId);
  const withinLimit = useWithinLimit();
  const sendChanges = useBackUp(params.projectId, 'exchanged files');
  const backUpWithoutPhotos = useBackUp(params.projectId, 'photos');

  const openMenu = useAction(async (opened: Project) => {
    // Counts while the user reads the menu. The tally's own screen reports any failure.
    if (opened.sampling?.rules.length)
      store.read((db) => listLots(db, opened.id)).catch(() => undefined);
    const choice = await ask({
      title: opened.name,
      answers: [
        { value: 'edit', label: 'Edit project', icon: Pencil },
        { value: 'import', label: 'Import weld log', icon: FileInput },
        { value: 'xlsx', label: 'Export weld log', icon: FileOutput },
        { value: 'csv', label: 'Export as CSV', icon: FileOutput },
        { value: 'stages', label: 'Required stages', icon: ListChecks },
        { value: 'fields', label: 'Weld fields', icon: TextCursorInput },
        { value: 'sampling', label: 'Sampling', icon: Percent },
        { value: 'welders', label: 'Welders', icon: HardHat },
        { value: 'requests', label: 'NDE requests', icon: Radiation },
        { value: 'attachments', label: 'Attachments', icon: Paperclip },
        ...(opened.isSample
          ? []
          : [{ value: 'like', label: 'New job like this one', icon: CopyPlus }]),
        opened.isArchived
          ? { value: 'unarchive', label: 'Unarchive project', icon: ArchiveRestore }
          : { value: 'archive', label: 'Archive project', icon: Archive },
        { value: 'send', label: 'Send changes', icon: Send },
        { value: 'merge', label: 'Merge a file', icon: Merge },
        { value: 'small backup', label: 'Back up without photos', icon: ImageOff },
        { value: 'delete', label: 'Delete project', icon: Trash, kind: 'danger' },
      ],
    });
    if (choice === 'edit') router.push(`/projects/${opened.id}/edit`);
    if (choice === 'stages') router.push(`/projects/${opened.id}/required-stages`);
    if (choice === 'fields') router.push(`/projects/${opened.id}/weld-fields`);
    if (choice === 'sampling') router.push(`/projects/${opened.id}/sampling`);
    if (choice === 'welders' || choice === 'requests')
      router.push(`/projects/${opened.id}/${choice}`);
    if (choice === 'attachments') router.push(`/projects/${opened.id}/attachments`);
    if (choice === 'import') startLogImport(opened.id, undo.offer);
    if (choice === 'xlsx' || choice === 'csv') exportLog(choice);
    if (choice === 'like')
      withinLimit({ limit: 'projects' }, () => router.push(`/projects/new?like=${opened.id}`));
    if (choice === 'unarchive') await setArchived(store, opened.id, false);
    if (choice === 'archive') {
      await setArchived(store, opened.id, true);
      toast('Moved to Archived.');
      router.dismissTo('/');
    }
    if (choice === 'send') sendChanges();
    // Not awaited: a browser may never say that its picker was closed.
    if (choice === 'merge') takeInFile(store, opened).catch(showFailure);
    if (choice === 'small backup') backUpWithoutPhotos();
    if (choice === 'delete' && (await confirmDeleteProject(store, opened))) router.dismissTo('/');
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
