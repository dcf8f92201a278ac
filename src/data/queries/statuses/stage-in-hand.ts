import { eq } from 'drizzle-orm';

import type { Id } from '@/domain/records';
import { DEFAULT_STAGE } from '@/domain/welds/stages';

import { stagesInHand } from '../../schema';
import { rowBy } from '../../sql/prepared';
import type { Db } from '../../store';

const getRow = rowBy((db, projectId) =>
  db.select().from(stagesInHand).where(eq(stagesInHand.projectId, projectId)),
);

export async function getStageInHand(db: Db, projectId: Id): Promise<string> {
  return (await getRow(db, projectId))?.stage ?? DEFAULT_STAGE;
}
