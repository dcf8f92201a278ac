import { deleteProject } from '@/data/commands/projects/projects';
import type { Store } from '@/data/store';
import type { Project } from '@/domain/records';
import { confirm } from '@/ui/ask';
import { waitFor } from '@/ui/long-job';

export async function confirmDeleteProject(store: Store, project: Project): Promise<boolean> {
  const isSure = await confirm(
    `Delete ${project.name}?`,
    'Its drawings, welds, entries, photos, attachments and reports are removed from this device. This cannot be undone.',
    'Delete',
  );
  if (isSure) await waitFor('Deleting the project', () => deleteProject(store, project.id));
  return isSure;
}
