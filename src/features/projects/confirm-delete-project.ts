import { deleteProject } from '@/data/commands/projects/projects';
import { getProjectExtent } from '@/data/queries/deleted/deletion-extent';
import type { Store } from '@/data/store';
import { projectDeletionWords } from '@/domain/deleted/deletion-extent';
import type { Project } from '@/domain/records';
import { confirm } from '@/ui/ask';
import { waitFor } from '@/ui/long-job';

export async function confirmDeleteProject(store: Store, project: Project): Promise<boolean> {
  const isSure = await confirm(
    `Delete ${project.name}?`,
    projectDeletionWords(await store.read((db) => getProjectExtent(db, project.id))),
    'Delete',
  );
  if (isSure) await waitFor('Deleting the project', () => deleteProject(store, project.id));
  return isSure;
}
