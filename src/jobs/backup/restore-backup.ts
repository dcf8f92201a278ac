import { checkRecords } from '@/data/backup/check-records';
import { planLabels } from '@/data/backup/merge-labels';
import { pathsOf } from '@/data/backup/named-paths';
import { onlyProjects } from '@/data/backup/only-projects';
import { rename } from '@/data/backup/rename';
import {
  listClashes,
  projectsIn,
  restoreRecords,
  type Clash,
  type RestoreChoices,
} from '@/data/backup/restore-records';
import { statusDifferences } from '@/data/backup/status-differences';
import { listProjectFiles } from '@/data/queries/projects/project-files';
import type { Store } from '@/data/store';
import { upgradeBackup } from '@/data/upgrades/upgrade-backup';
import { UnsoundBackup, type StatusDifferences } from '@/domain/backup/backup';
import type { Id, Project, StoredPath } from '@/domain/records';
import { inProse } from '@/domain/records/wording';
import { openBackup, type OpenBackup } from '@/exchange/backup/open-backup';
import { eachConcurrently } from '@/lib/concurrency-limit';
import type { Instant } from '@/lib/dates';
import { Refusal } from '@/lib/failures';
import type { ByteSource } from '@/lib/pieces';
import { splitProgress, uncounted, type Progress } from '@/lib/progress';
import { progressOf, type Watch } from '@/lib/watch-job';

import { moveAside, ownCopies, requireRoom, withFiles } from './backup-files';
import { mergeProject, type OnPreview } from './merge-backup';
import { stepsOf } from '../steps';

/** Whose Open item switches hold for the restored welds. */
export type Switches = 'backup' | 'device';

export interface RestoreWatch extends Watch {
  /** Given, the file is merged into that project, and refused if it is of another. */
  mergeInto?: Pick<Project, 'id' | 'name'>;
  /** Asked where the device already has one of the backup's projects. Null cancels. */
  onClash(own: Project[], madeAt: Instant): Promise<Clash | 'merge' | null>;
  /** Asked where the device's settings would change a weld's status or open items. Null cancels. */
  onStatusDifferences(differences: StatusDifferences): Promise<Switches | null>;
  onPreview: OnPreview;
}

async function restoreProjects(
  store: Store,
  backup: OpenBackup,
  choices: RestoreChoices,
  progress: Progress,
): Promise<Id[]> {
  const steps = stepsOf(progress, { plan: 5, files: 80, save: 10 });
  const named = pathsOf(backup.records);
  const paths = named.filter((path) => backup.sizeOf(path) !== null);
  await requireRoom(store, backup, paths);
  const moved = await moveAside(store, paths, steps.plan);

  // Replace must not lose the device's own photos to a backup that was made without them.
  const [absent, missingFiles] = [
    named.filter((path) => backup.sizeOf(path) === null),
    new Set<StoredPath>(),
  ];
  for (const { id } of absent.length > 0 ? projectsIn(backup.records) : []) {
    const own = await store.read((db) => listProjectFiles(db, id));
    for (const [path, copy] of ownCopies(absent, own)) moved.set(path, copy);
  }
  await eachConcurrently(
    absent.map((path) => moved.get(path) ?? path),
    async (path) => {
      await steps.plan();
      if ((await store.files.size(path)) === null) missingFiles.add(path);
    },
  );

  return withFiles(store, backup, { paths, moved }, steps.files, async () => {
    if (moved.size > 0)
      await rename(backup.records, uncounted(steps.save), (text) => moved.get(text));
    return restoreRecords(store, { ...backup, missingFiles }, choices, steps.save);
  });
}

/** Refuses a file that cannot be used as the user meant to. */
function refuseStranger(
  backup: OpenBackup,
  own: readonly Project[],
  { mergeInto }: RestoreWatch,
): void {
  const names = inProse(projectsIn(backup.records).map(({ name }) => `“${name}”`)) || 'no project';
  if (mergeInto && !own.some(({ id }) => id === mergeInto.id))
    throw new UnsoundBackup(
      `is of another job. It holds ${names}, which did not start from this “${mergeInto.name}”`,
    );
  const lacksFiles = (): boolean =>
    pathsOf(backup.records).some((path) => backup.sizeOf(path) === null);
  if (backup.leftOut === 'exchanged files' && own.length === 0 && lacksFiles())
    throw new UnsoundBackup(
      `holds only changes to ${names}, which is not on this device. Ask for a file made with Back up project`,
    );
}

async function restore(
  store: Store,
  source: ByteSource,
  watch: RestoreWatch,
): Promise<Id[] | null> {
  const steps = stepsOf(progressOf(watch), { read: 4, check: 1, projects: 95 });
  const backup = await openBackup(source, steps.read);
  upgradeBackup(backup);
  await checkRecords(backup.records, steps.check);
  let own = await store.read((db) => listClashes(db, backup.records));
  refuseStranger(backup, own, watch);
  const { mergeInto, onPreview } = watch;
  if (mergeInto) {
    backup.records = onlyProjects(backup.records, [mergeInto.id]);
    own = own.filter(({ id }) => id === mergeInto.id);
  }
  let clash: Clash | 'merge' | null = 'keep both';
  if (own.length > 0)
    clash =
      mergeInto || backup.leftOut === 'exchanged files'
        ? 'merge'
        : await watch.onClash(own, backup.madeAt);
  if (!clash) return null;
  const plan = await store.read((db) => planLabels(db, backup, store.newId, false));
  const differences = await statusDifferences(backup, plan, uncounted(steps.check));
  const switches = differences ? await watch.onStatusDifferences(differences) : 'device';
  if (!switches) return null;
  const keepsSwitches = switches === 'backup';
  if (clash !== 'merge')
    return restoreProjects(store, backup, { clash, keepsSwitches }, steps.projects);

  // Each project has its own preview and transaction. Those that are not here yet come last.
  const done: Id[] = [];
  const all = projectsIn(backup.records).map(({ id }) => id);
  for (const [{ id: projectId }, step] of splitProgress(steps.projects, own, () => 1)) {
    if (!(await mergeProject(store, backup, { projectId, keepsSwitches, onPreview }, step)))
      return done.length > 0 ? done : null;
    done.push(projectId);
  }
  const others = all.filter((id) => !done.includes(id));
  if (others.length === 0) return done;
  const rest = { ...backup, records: onlyProjects(backup.records, others) };
  return [
    ...done,
    ...(await restoreProjects(
      store,
      rest,
      { clash: 'keep both', keepsSwitches },
      uncounted(steps.projects),
    )),
  ];
}

/** Nothing changes until the whole backup has been checked. Returns the restored or merged projects. */
export function restoreBackup(
  store: Store,
  file: ByteSource & { name: string },
  watch: RestoreWatch,
): Promise<Id[] | null> {
  return restore(store, file, watch).catch((error: unknown) => {
    if (error instanceof UnsoundBackup)
      throw new Refusal(`“${file.name}” ${error.message}. Nothing was changed.`);
    throw error;
  });
}
