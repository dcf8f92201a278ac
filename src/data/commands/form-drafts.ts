import { eq, sql } from 'drizzle-orm';

import { pathsIn, type FormDraft } from '@/domain/forms/form-draft';

import { holdFiles } from '../files/pending-files';
import { formDraftFiles, formDrafts } from '../schema';
import { insertRows } from '../sql/bulk';
import type { Db, Store } from '../store';

/** Oldest first. */
export async function listFormDrafts(db: Db): Promise<{ key: string; draft: FormDraft }[]> {
  return db
    .select()
    .from(formDrafts)
    .orderBy(sql`rowid`);
}

export async function deleteFormDraft(db: Db, key: string): Promise<void> {
  await db.delete(formDrafts).where(eq(formDrafts.key, key));
}

/** The draft keeps its files across a restart. The open form holds them until it closes. */
export async function putFormDraft(db: Db, key: string, draft: FormDraft): Promise<void> {
  const paths = pathsIn(draft);
  await holdFiles(db, paths);
  await deleteFormDraft(db, key);
  await db.insert(formDrafts).values({ key, draft });
  await insertRows(
    db,
    formDraftFiles,
    paths.map((path) => ({ draftKey: key, path })),
  );
}

export function saveFormDraft(store: Store, key: string, draft: FormDraft): Promise<void> {
  return store.writeWithoutRefresh((db) => putFormDraft(db, key, draft));
}

export function discardFormDraft(store: Store, key: string): Promise<void> {
  return store.writeWithoutRefresh((db) => deleteFormDraft(db, key));
}
