import type { BackupContents, StatusDifferences } from '@/domain/backup/backup';
import type { Id, StatusLabel } from '@/domain/records';
import { openStatusIds } from '@/domain/statuses/fixed-statuses';
import { currentResults } from '@/domain/statuses/stage-results';
import { statusSummaryOf } from '@/domain/statuses/weld-status';
import { mapInSlices, type Progress } from '@/lib/progress';

import { historiesIn } from '../queries/entries';
import { entries, handStatuses, projects, statusLabels, welds } from '../schema';
import { inOrder, type LabelPlan } from './merge-labels';
import { rowsOf } from '../schema/backup-tables';
import { existing } from '../sql/existing';

const nameIn = (labels: readonly StatusLabel[], id: Id | null): string =>
  labels.find((label) => label.id === id)?.name ?? '';

/** What the device's Open item switches and order of statuses would do to the backup's welds. */
export async function statusDifferences(
  { records }: BackupContents,
  { statuses }: LabelPlan,
  progress: Progress,
): Promise<StatusDifferences | null> {
  const theirs = inOrder(rowsOf(records, statusLabels));
  // The device's labels under the backup's IDs, which its entries still have.
  const theirIds = new Map([...statuses.ids].map(([theirId, ownId]) => [ownId, theirId]));
  const own = statuses.labels.flatMap((label) => {
    const id = theirIds.get(label.id);
    return id ? { ...label, id } : [];
  });
  const openThere = openStatusIds(theirs).filter((id) => statuses.ids.has(id));
  const openHere = openStatusIds(own);
  if (openThere.join() === openHere.join()) return null;

  const historyOf = historiesIn(rowsOf(records, entries), rowsOf(records, handStatuses));
  const projectsById = new Map(rowsOf(records, projects).map((project) => [project.id, project]));
  const changes: StatusDifferences['changes'] = [];
  const noLongerOpen = new Set<string>();
  await mapInSlices(rowsOf(records, welds), progress, (weld) => {
    if (weld.cutOutOn) return;
    const { requiredStages, stageRules } = existing(projectsById.get(weld.projectId), 'project');
    const history = historyOf(weld.id);
    const statusUnder = (open: Id[]): Id =>
      statusSummaryOf(weld, history, {
        requiredStages,
        stageRules,
        openStatusIds: open,
        stageOrder: [],
      }).statusId;
    const [from, to] = [statusUnder(openThere), statusUnder(openHere)];
    if (from !== to)
      changes.push({ name: weld.code, from: nameIn(theirs, from), to: nameIn(own, to) });
    const stillOpen = currentResults(history, openHere).openItems;
    for (const item of currentResults(history, openThere).openItems)
      if (!stillOpen.includes(item)) noLongerOpen.add(nameIn(theirs, item.statusId));
  });
  return changes.length + noLongerOpen.size > 0
    ? { changes, noLongerOpen: [...noLongerOpen] }
    : null;
}
