import type { Id } from '@/domain/records';
import { openStatusIds } from '@/domain/statuses/fixed-statuses';
import type { StatusRules } from '@/domain/statuses/weld-status';
import type { ProjectStages } from '@/domain/welds/required-stages';

import { existing } from '../../sql/existing';
import type { Db } from '../../store';
import { getLabels, type Labels } from '../labels/labels';
import { getProject } from '../projects/projects';

export const statusRulesOf = (
  { requiredStages, stageRules }: ProjectStages,
  { statuses, pickLists }: Pick<Labels, 'statuses' | 'pickLists'>,
): StatusRules => ({
  requiredStages,
  stageRules,
  openStatusIds: openStatusIds(statuses),
  stageOrder: pickLists.method,
});

export async function getStatusRules(db: Db, projectId: Id): Promise<StatusRules> {
  const [project, labels] = await Promise.all([getProject(db, projectId), getLabels(db)]);
  return statusRulesOf(existing(project, 'project'), labels);
}
