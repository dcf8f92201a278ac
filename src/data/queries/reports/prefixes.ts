import { and, eq, isNotNull } from 'drizzle-orm';

import type { Id, Project } from '@/domain/records';
import { leadingPart, SERIES_PREFIXES } from '@/domain/reports/number-prefix';

import { exchangedFiles, reports } from '../../schema';
import type { Db } from '../../store';
import { getProject } from '../projects/projects';

/** Those of other devices and of the series, and whatever typed numbers start with. */
export async function listTakenPrefixes(db: Db, { id, otherPrefixes }: Project): Promise<string[]> {
  const issued = await db
    .select({ number: reports.number, prefix: reports.prefix })
    .from(reports)
    .where(and(eq(reports.projectId, id), isNotNull(reports.issuedAt)));
  const typed = issued.filter(({ number, prefix }) => leadingPart(number) !== prefix);
  return [...otherPrefixes, ...SERIES_PREFIXES, ...typed.map(({ number }) => leadingPart(number))];
}

/** Whether the job is known to have been on another device. Only then does a prefix matter. */
export async function isOnSeveralDevices(db: Db, projectId: Id): Promise<boolean> {
  const project = await getProject(db, projectId);
  if (project?.numberPrefix || project?.otherPrefixes.length) return true;
  return (await db.$count(exchangedFiles, eq(exchangedFiles.projectId, projectId))) > 0;
}
