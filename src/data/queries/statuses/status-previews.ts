// Which statuses a change would alter, worked out by the rule that will apply it.
import { eq, inArray, or } from 'drizzle-orm';

import { validate } from '@/domain/forms/fields';
import type { Id, StatusLabel, Weld } from '@/domain/records';
import { numberOrTitle } from '@/domain/records/wording';
import { openStatusIds } from '@/domain/statuses/fixed-statuses';
import { groupStatusChanges, type StatusChange } from '@/domain/statuses/status-changes';
import { statusSummaryOf, type StatusRules } from '@/domain/statuses/weld-status';
import {
  respelledRules,
  respelledWelders,
  respellingOf,
  type StampMerge,
} from '@/domain/welders/respelling';
import { projectStagesInput, type ProjectStagesInput } from '@/domain/welds/required-stages-input';
import { editedFields, weldEditInput, type WeldEditInput } from '@/domain/welds/weld-edit-input';
import { addToGroup } from '@/lib/group-by';
import { inBatches, noProgress } from '@/lib/progress';

import { getStatusRules } from './status-rules';
import { entries, handStatuses, welds } from '../../schema';
import { existing } from '../../sql/existing';
import type { Db } from '../../store';
import { listDrawings } from '../drawings/drawings';
import { getProject } from '../projects/projects';
import { listWeldIds } from '../welds/filtered-welds';
import { getWeld } from '../welds/welds';
import { listWeldsWithHistory } from '../welds/welds-with-history';

export interface StatusPreview {
  projectName: string;
  changes: StatusChange[];
}

interface Proposal {
  rules?: Partial<StatusRules>;
  edit?: (weld: Weld) => Partial<Weld>;
}

/** Empty where no status would change. */
async function preview(
  db: Db,
  projectId: Id,
  weldIds: readonly Id[],
  proposal: Proposal,
): Promise<StatusPreview[]> {
  const [project, present, drawings] = await Promise.all([
    getProject(db, projectId),
    getStatusRules(db, projectId),
    listDrawings(db, projectId),
  ]);
  const { name: projectName, weldIdScope } = existing(project, 'project');
  const drawingNames = new Map(drawings.map((drawing) => [drawing.id, numberOrTitle(drawing)]));
  function nameOf({ code, drawingId, loggedDrawing }: Weld): string {
    const drawing = drawingNames.get(drawingId ?? '') ?? loggedDrawing;
    return weldIdScope === 'drawing' && drawing ? `${code} (${drawing})` : code;
  }

  const rules = { ...present, ...proposal.rules };
  const outcomes: { name: string; from: Id; to: Id }[] = [];
  await inBatches(weldIds, noProgress, async (ids) => {
    for (const weld of await listWeldsWithHistory(db, ids)) {
      const edited = { ...weld, ...proposal.edit?.(weld) };
      const to = statusSummaryOf(edited, weld, rules).statusId;
      outcomes.push({ name: nameOf(weld), from: weld.statusId, to });
    }
  });
  const changes = groupStatusChanges(outcomes);
  return changes.length > 0 ? [{ projectName, changes }] : [];
}

export async function previewProjectStages(
  db: Db,
  projectId: Id,
  input: ProjectStagesInput,
): Promise<StatusPreview[]> {
  const rules = validate(projectStagesInput, input);
  return preview(db, projectId, await listWeldIds(db, projectId, {}), { rules });
}

/** A new weld type can change a status too, where a stage rule depends on it. */
export async function previewWeldEdit(
  db: Db,
  weldIds: readonly Id[],
  input: WeldEditInput,
): Promise<StatusPreview[]> {
  const edit = validate(weldEditInput, input);
  const first = await getWeld(db, weldIds[0] ?? '');
  const project = first && (await getProject(db, first.projectId));
  if (!project) return [];
  const named = { ...edit, ...edit.ownValues };
  if (!edit.requiredStages && !project.stageRules.some(({ field }) => field in named)) return [];
  return preview(db, project.id, weldIds, {
    edit: (weld) => editedFields(weld, edit, project.ownFields),
  });
}

/** A stage that is required of one stamp's welds is then required of the other's too. */
export async function previewStampMerge(
  db: Db,
  projectId: Id,
  merge: StampMerge,
): Promise<StatusPreview[]> {
  const project = existing(await getProject(db, projectId), 'project');
  if (!project.stageRules.some(({ field }) => field === 'welders')) return [];
  const respellings = respellingOf(merge);
  const ids = await Promise.all(
    [merge.from, merge.into].map((welder) => listWeldIds(db, projectId, { welder })),
  );
  return preview(db, projectId, [...new Set(ids.flat())], {
    rules: respelledRules(project, respellings),
    edit: (weld) => ({ welders: respelledWelders(weld.welders, respellings) }),
  });
}

/** Weld IDs by project. Only these can be affected by that status's order or Open item switch. */
export async function listWeldsThatUse(db: Db, statusId: Id): Promise<Map<Id, Id[]>> {
  const uses = [entries, handStatuses].map((table) =>
    inArray(
      welds.id,
      db.select({ id: table.weldId }).from(table).where(eq(table.statusId, statusId)),
    ),
  );
  const rows = await db
    .select({ id: welds.id, projectId: welds.projectId })
    .from(welds)
    .where(or(...uses))
    .orderBy(welds.sortKey);
  const byProject = new Map<Id, Id[]>();
  for (const { id, projectId } of rows) addToGroup(byProject, projectId, id);
  return byProject;
}

/** `labels` is the whole list as it would be, once that one has been moved or switched. */
export async function previewStatusLabels(
  db: Db,
  changedId: Id,
  labels: readonly StatusLabel[],
): Promise<StatusPreview[]> {
  const rules = { openStatusIds: openStatusIds(labels) };
  const previews: StatusPreview[] = [];
  for (const [projectId, weldIds] of await listWeldsThatUse(db, changedId))
    previews.push(...(await preview(db, projectId, weldIds, { rules })));
  return previews;
}
