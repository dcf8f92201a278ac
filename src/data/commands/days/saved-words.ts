// A day holds its own copy of these words, so no record changes with them.
import { eq } from 'drizzle-orm';

import { checklistInput, statementInput } from '@/domain/days/day-input';
import type { SavedChecklist } from '@/domain/days/day-record';
import { validate } from '@/domain/forms/fields';

import { savedChecklists, savedStatements } from '../../schema';
import type { Store } from '../../store';

/** Replaces one of the same name. */
export async function saveChecklist(store: Store, input: SavedChecklist): Promise<void> {
  const checklist = validate(checklistInput, input);
  await store.write(async (db) => {
    await db
      .insert(savedChecklists)
      .values(checklist)
      .onConflictDoUpdate({ target: savedChecklists.name, set: checklist });
  });
}

export function deleteChecklist(store: Store, name: string): Promise<void> {
  return store.write(async (db) => {
    await db.delete(savedChecklists).where(eq(savedChecklists.name, name));
  });
}

export async function saveStatement(store: Store, typed: string): Promise<void> {
  const words = validate(statementInput, typed);
  await store.write(async (db) => {
    await db.insert(savedStatements).values({ words }).onConflictDoNothing();
  });
}

export function deleteStatement(store: Store, words: string): Promise<void> {
  return store.write(async (db) => {
    await db.delete(savedStatements).where(eq(savedStatements.words, words));
  });
}
