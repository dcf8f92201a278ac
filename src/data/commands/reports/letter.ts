import { validate } from '@/domain/forms/fields';
import { LETTER_KEYS, letterInput, type LetterInput } from '@/domain/letter/letter';
import type { Id } from '@/domain/records';

import { getProject } from '../../queries/projects/projects';
import { getLetter } from '../../queries/reports/letter';
import { recordRestorations } from '../../restorations';
import { finalLetters } from '../../schema';
import { existing } from '../../sql/existing';
import type { Store } from '../../store';
import { touchProject } from '../touch-project';

export async function saveLetter(store: Store, projectId: Id, input: LetterInput): Promise<void> {
  const words = validate(letterInput, input);
  await store.write(async (db) => {
    existing(await getProject(db, projectId), 'project');
    const before = await getLetter(db, projectId);
    if (LETTER_KEYS.every((key) => words[key] === (before?.[key] ?? null))) return;
    await db
      .insert(finalLetters)
      .values({ ...words, id: projectId })
      .onConflictDoUpdate({ target: finalLetters.id, set: words });
    // Replace can take away a letter that was issued, and this one has the same ID.
    if (!before) await recordRestorations(store, db, projectId, new Set());
    await touchProject(db, projectId, store.now());
  });
}
