import { pickDocument } from '@/app-kit/files/pick-document';
import { listMissingFiles } from '@/data/backup/exchanged-files';
import type { Store } from '@/data/store';
import type { MergeAnswers, MergePreview } from '@/domain/merge/merge';
import { mergedText } from '@/domain/merge/preview-words';
import type { Id, Project } from '@/domain/records';
import { countOf, joinParts } from '@/domain/records/wording';
import { runLongJob } from '@/ui/long-job';
import { toast } from '@/ui/toast';

import { loadBackupCode } from './load-backup-code';
import { askAboutClash, askAboutStatuses, tellOfMissingFiles } from './restore-questions';
import { mergeScreen } from '../merge/merge-result';

// Mail and chat apps label a zip with any of these types.
const ZIP_TYPES = ['application/zip', 'application/x-zip-compressed', 'application/octet-stream'];

const READING = 'Reading the file';

/** By file. After a merge that failed or was cancelled, the same file opens with the same answers. */
const unmergedAnswers = new Map<string, MergeAnswers>();

async function tellOutcome(
  store: Store,
  projectIds: Id[],
  previews: MergePreview[],
): Promise<void> {
  const restored = projectIds.filter((id) => previews.every(({ projectId }) => projectId !== id));
  const missing = await store.read((db) => listMissingFiles(db, restored));
  if (missing.length > 0) await tellOfMissingFiles(missing);
  if (projectIds.length > 1)
    toast(
      joinParts(
        previews.length > 0 && `${countOf(previews.length, 'project')} merged`,
        restored.length > 0 && `${countOf(restored.length, 'project')} restored`,
      ) + '.',
    );
  else if (previews[0]) toast(mergedText(previews[0]));
}

/**
 * From choosing a backup to its restored or merged projects; null if the user backs out. With
 * `mergeInto`, only a file of that project is taken.
 */
export async function takeInFile(store: Store, mergeInto?: Project): Promise<Id[] | null> {
  const file = await pickDocument(ZIP_TYPES);
  if (!file) return null;
  const fileKey = `${file.name} ${file.size}`;
  const previews: MergePreview[] = [];
  let label = mergeInto ? READING : 'Restoring the backup';
  const projectIds = await runLongJob(label, async (watch, cover) =>
    (await loadBackupCode()).restoreBackup(store, file, {
      ...watch,
      mergeInto,
      async onClash(own, madeAt) {
        cover.hide();
        const clash = await askAboutClash(own, madeAt, store.now());
        if (clash === 'merge') label = READING;
        if (clash) cover.show(label);
        return clash;
      },
      async onStatusDifferences(differences) {
        cover.hide();
        const switches = await askAboutStatuses(differences);
        if (switches) cover.show(label);
        return switches;
      },
      async onPreview(previewWith) {
        const answers = unmergedAnswers.get(fileKey) ?? {};
        const preview = await previewWith(answers);
        cover.hide();
        const seen = await mergeScreen.open(`/projects/${preview.projectId}/merge`, {
          first: { answers, preview },
          previewWith,
        });
        unmergedAnswers.set(fileKey, seen?.answers ?? {});
        if (!seen) return null;
        cover.show('Merging');
        previews.push(seen.preview);
        return seen.answers;
      },
    }),
  ).finally(() => file.release());
  if (!projectIds) return null;
  unmergedAnswers.delete(fileKey);
  await tellOutcome(store, projectIds, previews);
  return projectIds;
}
