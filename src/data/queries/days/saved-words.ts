import type { SavedChecklist } from '@/domain/days/day-record';

import { savedChecklists, savedStatements } from '../../schema';
import type { Db } from '../../store';

export const listSavedChecklists = async (db: Db): Promise<SavedChecklist[]> =>
  db.select().from(savedChecklists).orderBy(savedChecklists.name);

export async function listSavedStatements(db: Db): Promise<string[]> {
  const rows = await db.select().from(savedStatements).orderBy(savedStatements.words);
  return rows.map(({ words }) => words);
}
