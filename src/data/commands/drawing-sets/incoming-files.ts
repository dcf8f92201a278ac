// A set's files, from being picked to being read.
import { and, eq, max, sql } from 'drizzle-orm';

import type { IncomingSheet } from '@/domain/drawing-sets/incoming-sheet';
import type { Id } from '@/domain/records';
import { MAX_SET_SHEETS } from '@/domain/records/size-limits';
import { countOf } from '@/domain/records/wording';
import { Refusal } from '@/lib/failures';

import { getIncomingSheet } from '../../queries/drawings/incoming-sheets';
import { getProject } from '../../queries/projects/projects';
import { incomingSheets } from '../../schema';
import { insertRows, updateRows } from '../../sql/bulk';
import { isOneOf } from '../../sql/conditions';
import { existing } from '../../sql/existing';
import type { Db, Store } from '../../store';

const NOT_COPIED = 'The app closed before this file was copied. Choose it again.';

export const tooManySheets = (): Refusal =>
  new Refusal(`A set holds at most ${countOf(MAX_SET_SHEETS, 'sheet')}. Import it in parts.`);

async function fitsInSet(db: Db, projectId: Id, added: number): Promise<boolean> {
  const present = await db.$count(incomingSheets, eq(incomingSheets.projectId, projectId));
  return present + added <= MAX_SET_SHEETS;
}

/** Lists each file as failed until its copy is noted, so that after a crash none is missed unsaid. */
export function expectFiles(store: Store, projectId: Id, names: readonly string[]): Promise<Id[]> {
  return store.writeWithoutRefresh(async (db) => {
    existing(await getProject(db, projectId), 'project');
    const ofProject = eq(incomingSheets.projectId, projectId);
    // A file that is picked again takes the place of its failure.
    const hasFailed = sql`${incomingSheets.failure} NOT NULL`;
    await db
      .delete(incomingSheets)
      .where(and(ofProject, hasFailed, isOneOf(incomingSheets.fileName, names)));
    if (!(await fitsInSet(db, projectId, names.length))) throw tooManySheets();
    const [{ last } = {}] = await db
      .select({ last: max(incomingSheets.sortOrder) })
      .from(incomingSheets);
    const rows = names.map((fileName, at) => ({
      id: store.newId(),
      projectId,
      sortOrder: (last ?? 0) + 1 + at,
      fileName,
      failure: NOT_COPIED,
    }));
    await insertRows(db, incomingSheets, rows);
    return rows.map(({ id }) => id);
  });
}

export type FileCopy = Pick<IncomingSheet, 'id' | 'sourcePath' | 'fingerprint' | 'failure'>;

/** The copies are staged already. */
export const noteCopies = (store: Store, copies: readonly FileCopy[]): Promise<void> =>
  store.write((db) => updateRows(db, incomingSheets, copies));

export type SheetReading = Pick<IncomingSheet, 'id' | 'pageCount' | 'printed' | 'failure'>;

async function addLaterPages(store: Store, db: Db, reading: SheetReading): Promise<SheetReading> {
  const { id, pageCount } = reading;
  const first = pageCount > 1 ? await getIncomingSheet(db, id) : null;
  if (!first || first.pageCount > 1) return reading;
  if (!(await fitsInSet(db, first.projectId, pageCount - 1)))
    return { ...reading, pageCount: 1, failure: tooManySheets().message };
  const pages = Array.from({ length: pageCount - 1 }, (_, at) => ({
    ...first,
    id: store.newId(),
    pageNumber: at + 2,
    pageCount,
    attempts: 0,
  }));
  await insertRows(db, incomingSheets, pages);
  return reading;
}

/** The reading of a PDF's first page also lists its other pages. */
export function noteReadings(store: Store, readings: readonly SheetReading[]): Promise<void> {
  return store.write(async (db) => {
    const rows = [];
    for (const reading of readings)
      rows.push({
        ...(await addLaterPages(store, db, reading)),
        state: 'read' as const,
        attempts: 0,
      });
    await updateRows(db, incomingSheets, rows);
  });
}

/** Gives the count with this one. */
export function noteAttempt(store: Store, id: Id): Promise<number> {
  return store.writeWithoutRefresh(async (db) => {
    const { attempts } = incomingSheets;
    const isSheet = eq(incomingSheets.id, id);
    await db
      .update(incomingSheets)
      .set({ attempts: sql`${attempts} + 1` })
      .where(isSheet);
    return (await db.select({ attempts }).from(incomingSheets).where(isSheet).get())?.attempts ?? 0;
  });
}

export async function noteFailure(
  store: Store,
  ids: readonly Id[],
  failure: string,
): Promise<void> {
  await store.write(
    (db) => db.update(incomingSheets).set({ failure }).where(isOneOf(incomingSheets.id, ids)),
    { usesReserve: true },
  );
}
