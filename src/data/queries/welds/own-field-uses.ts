import { and, count, eq, isNotNull, type SQL } from 'drizzle-orm';

import type { Id } from '@/domain/records';
import type { OwnFieldKey } from '@/domain/records/own-fields';
import { sampledFields } from '@/domain/sampling/sampling-plan';

import { storedField } from './values-in-use';
import { printedRecords, welds } from '../../schema';
import type { Db } from '../../store';
import { getProject } from '../projects/projects';

export interface OwnFieldUses {
  /** The welds that have a value in it. */
  weldCount: number;
  /** Those of them that an issued report printed. */
  printedCount: number;
  /** The screen with a rule that names it. */
  ruleIn: string | null;
}

export const hasOwnValue = (projectId: Id, key: OwnFieldKey): SQL | undefined =>
  and(eq(welds.projectId, projectId), isNotNull(storedField(key)));

export async function getOwnFieldUses(
  db: Db,
  projectId: Id,
  key: OwnFieldKey,
): Promise<OwnFieldUses> {
  const [project, [counts]] = await Promise.all([
    getProject(db, projectId),
    db
      .select({ weldCount: count(), printedCount: count(printedRecords.id) })
      .from(welds)
      .leftJoin(printedRecords, eq(printedRecords.id, welds.id))
      .where(hasOwnValue(projectId, key)),
  ]);
  const isSampledBy = project?.sampling && sampledFields(project.sampling).includes(key);
  const ruleIn = project?.stageRules.some(({ field }) => field === key)
    ? 'Required stages'
    : isSampledBy
      ? 'Sampling'
      : null;
  return { weldCount: 0, printedCount: 0, ...counts, ruleIn };
}
