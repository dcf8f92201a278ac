import { and, eq } from 'drizzle-orm';

import type { Id } from '@/domain/records';
import {
  fitsFreeLimit,
  FreeLimitReached,
  SAMPLE_HOLDS,
  type FreeLimit,
} from '@/domain/subscription/free-limits';

import { drawings, entitlement, inspectors, projects, welds } from '../../schema';
import type { Db } from '../../store';

/** What is about to be created. */
export type Addition = { count?: number } & (
  | { limit: Extract<FreeLimit, 'projects' | 'inspectors'> }
  | { limit: Extract<FreeLimit, 'drawings' | 'welds'>; projectId: Id }
);

export async function isPro(db: Db): Promise<boolean> {
  return (await db.select().from(entitlement).get())?.isPro ?? false;
}

async function countExisting(db: Db, addition: Addition): Promise<number> {
  switch (addition.limit) {
    case 'projects':
      return db.$count(projects, eq(projects.isSample, false));
    case 'inspectors':
      return db.$count(
        inspectors,
        and(
          eq(inspectors.isSample, false),
          eq(inspectors.isArchived, false),
          eq(inspectors.isFromFile, false),
        ),
      );
    case 'drawings':
    case 'welds': {
      const { limit, projectId } = addition;
      const table = { drawings, welds }[limit];
      const held = await db.$count(table, eq(table.projectId, projectId));
      const isSample = and(eq(projects.id, projectId), eq(projects.isSample, true));
      return (await db.$count(projects, isSample)) > 0 ? held - SAMPLE_HOLDS[limit] : held;
    }
  }
}

export async function hasRoomFor(db: Db, addition: Addition): Promise<boolean> {
  if (await isPro(db)) return true;
  return fitsFreeLimit(addition.limit, await countExisting(db, addition), addition.count ?? 1);
}

export async function requireRoomFor(db: Db, addition: Addition): Promise<void> {
  if (!(await hasRoomFor(db, addition))) throw new FreeLimitReached(addition.limit);
}

export const countArchivedProjects = async (db: Db): Promise<number> =>
  db.$count(projects, and(eq(projects.isSample, false), eq(projects.isArchived, true)));
