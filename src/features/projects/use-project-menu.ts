import { router } from 'expo-router';
import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import CopyPlus from 'lucide-react-native/icons/copy-plus';
import FileInput from 'lucide-react-native/icons/file-input';
import FileOutput from 'lucide-react-native/icons/file-output';
import FileText from 'lucide-react-native/icons/file-text';
import HardHat from 'lucide-react-native/icons/hard-hat';
import ImageOff from 'lucide-react-native/icons/image-off';
import ListChecks from 'lucide-react-native/icons/list-checks';
import ListRestart from 'lucide-react-native/icons/list-restart';
import Merge from 'lucide-react-native/icons/merge';
import Paperclip from 'lucide-react-native/icons/paperclip';
import Pencil from 'lucide-react-native/icons/pencil';
import Percent from 'lucide-react-native/icons/percent';
import Radiation from 'lucide-react-native/icons/radiation';
import Send from 'lucide-react-native/icons/send';
import TextCursorInput from 'lucide-react-native/icons/text-cursor-input';
import Trash from 'lucide-react-native/icons/trash';

import { showFailure, useAction } from '@/app-kit/actions/use-action';
import { useWithinLimit } from '@/app-kit/actions/use-within-limit';
import { useStore } from '@/app-kit/queries/store-context';
import { setArchived } from '@/data/commands/projects/projects';
import { holdsDeleted } from '@/data/queries/deleted/deleted-items';
import { listLots } from '@/data/queries/sampling/sampling';
import type { Id, Project } from '@/domain/records';
import { ask, type Answer } from '@/ui/ask';
import { toast } from '@/ui/toast';

import { confirmDeleteProject } from './confirm-delete-project';
import { takeInFile } from '../backup/take-in-file';
import { useBackUp } from '../backup/use-back-up';

type Option = Answer<() => unknown>;

interface LogActions {
  importLog: () => void;
  exportLog: (format: 'xlsx' | 'csv') => void;
}

/** Returns what opens Project options. */
export function useProjectMenu(
  id: Id,
  { importLog, exportLog }: LogActions,
): (project: Project) => void {
  const store = useStore();
  const withinLimit = useWithinLimit();
  const sendChanges = useBackUp(id, 'exchanged files');
  const backUpWithoutPhotos = useBackUp(id, 'photos');

  function wholeProjectOptions(project: Project): Option[] {
    const { isSample, isArchived } = project;
    const repeat = (): void =>
      withinLimit({ limit: 'projects' }, () => router.push(`/projects/new?like=${id}`));
    async function toggleArchived(): Promise<void> {
      await setArchived(store, id, !isArchived);
      if (isArchived) return;
      toast('Moved to Archived.');
      router.dismissTo('/');
    }
    async function remove(): Promise<void> {
      if (await confirmDeleteProject(store, project)) router.dismissTo('/');
    }
    return [
      ...(isSample ? [] : [{ label: 'New job like this one', icon: CopyPlus, value: repeat }]),
      isArchived
        ? { label: 'Unarchive project', icon: ArchiveRestore, value: toggleArchived }
        : { label: 'Archive project', icon: Archive, value: toggleArchived },
      { label: 'Delete project', icon: Trash, kind: 'danger', value: remove },
    ];
  }

  return useAction(async (project: Project) => {
    const open = (screen: string) => (): void => router.push(`/projects/${id}/${screen}`);
    const hasDeleted = await store.read((db) => holdsDeleted(db, id));
    // Counts while the user reads the menu. The tally's own screen reports any failure.
    if (project.sampling?.rules.length) store.read((db) => listLots(db, id)).catch(() => undefined);
    // Not awaited: a browser may never say that its picker was closed.
    const merge = (): void => void takeInFile(store, project).catch(showFailure);
    const groups: Record<string, Option[]> = {
      Setup: [
        { label: 'Edit project', icon: Pencil, value: open('edit') },
        { label: 'Required stages', icon: ListChecks, value: open('required-stages') },
        { label: 'Weld fields', icon: TextCursorInput, value: open('weld-fields') },
      ],
      'Weld log': [
        { label: 'Import weld log', icon: FileInput, value: importLog },
        { label: 'Export weld log', icon: FileOutput, value: () => exportLog('xlsx') },
        { label: 'Export as CSV', icon: FileText, value: () => exportLog('csv') },
      ],
      Records: [
        { label: 'Welders', icon: HardHat, value: open('welders') },
        { label: 'Sampling', icon: Percent, value: open('sampling') },
        { label: 'NDE requests', icon: Radiation, value: open('requests') },
        { label: 'Attachments', icon: Paperclip, value: open('attachments') },
        ...(hasDeleted
          ? [{ label: 'Recently deleted', icon: ListRestart, value: open('deleted') }]
          : []),
      ],
      'Other devices': [
        { label: 'Send changes', icon: Send, value: sendChanges },
        { label: 'Merge a file', icon: Merge, value: merge },
        { label: 'Back up without photos', icon: ImageOff, value: backUpWithoutPhotos },
      ],
      'Whole project': wholeProjectOptions(project),
    };
    const chosen = await ask({ title: project.name, groups });
    await chosen?.();
  });
}
