import type { Id } from '@/domain/records';
import type { PastRevision } from '@/domain/revisions/revisions';
import type { Tally } from '@/domain/statuses/tally';
import type { CalendarDate } from '@/lib/dates';

import { getWorkLeft, tallyByDrawing, type WorkLeft } from './overview';
import type { Db } from '../../store';
import { listDrawings, type RegisteredDrawing } from '../drawings/drawings';
import { listProjectRevisions } from '../drawings/revisions';

export interface Register {
  drawings: RegisteredDrawing[];
  past: PastRevision[];
  tallies: Record<Id, Tally>;
  work: WorkLeft;
}

/** All that the Drawings tab shows, so that it renders once and no row moves under a finger. */
export async function getRegister(db: Db, projectId: Id, on: CalendarDate): Promise<Register> {
  const [drawings, past, tallies, work] = await Promise.all([
    listDrawings(db, projectId),
    listProjectRevisions(db, projectId),
    tallyByDrawing(db, projectId),
    getWorkLeft(db, projectId, on),
  ]);
  return { drawings, past, tallies, work };
}
