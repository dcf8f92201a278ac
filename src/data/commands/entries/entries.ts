import { eq } from 'drizzle-orm';

import { inPlaces, type PlacedDimension } from '@/domain/entries/dimension-places';
import { entryInput, type EntryInput, type ValidEntry } from '@/domain/entries/entry-input';
import { usualKind } from '@/domain/entries/history';
import { validate } from '@/domain/forms/fields';
import type { Entry, FullEntry, Id } from '@/domain/records';
import { entryValues } from '@/domain/reports/printed-record';
import { openItemsClosedBy, tickedItems, WouldCloseOpenItem } from '@/domain/statuses/closing';
import { isNote, nextSequence } from '@/domain/statuses/entry-order';
import { handStatusesAfterEdit } from '@/domain/statuses/forecast';
import { Refusal } from '@/lib/failures';

import { listRevisionsUnder } from '../../queries/drawings/drawings';
import { getEntry, listFullEntries, listHistories } from '../../queries/entries';
import { getDisposition, getStatusLabel } from '../../queries/labels/labels';
import { requireInspector } from '../../queries/projects/inspectors';
import { getStatusRules } from '../../queries/statuses/status-rules';
import { requireWelds } from '../../queries/welds/welds';
import { listWeldsWithHistory } from '../../queries/welds/welds-with-history';
import { dimensions, entries, handStatuses, photos } from '../../schema';
import { insertRows, updateRows } from '../../sql/bulk';
import { isOneOf } from '../../sql/conditions';
import { existing } from '../../sql/existing';
import { keyById } from '../../stamps/record-tables';
import type { Db, Store, Undo } from '../../store';
import { linkAttachments, setAttachments } from '../attachments';
import { keepDeleted } from '../deleted/keep-deleted';
import { recomputeStatuses, saveStatuses } from '../statuses/recompute-statuses';
import { keepStageInHand } from '../statuses/stage-in-hand';
import { touchProject } from '../touch-project';

type DispositionWords = Pick<Entry, 'dispositionName' | 'statusId' | 'statusName'>;

export async function dispositionWords(
  db: Db,
  dispositionId: Id | null,
): Promise<DispositionWords> {
  if (!dispositionId) return { dispositionName: null, statusId: null, statusName: null };
  const { name, statusId } = existing(await getDisposition(db, dispositionId), 'disposition');
  const status = statusId ? await getStatusLabel(db, statusId) : null;
  return { dispositionName: name, statusId, statusName: status?.name ?? null };
}

async function insertParts(
  store: Store,
  db: Db,
  entryIds: readonly Id[],
  parts: Pick<ValidEntry, 'dimensions' | 'photos'>,
  earlier?: Pick<FullEntry, 'photos'> & { dimensions: PlacedDimension[] },
): Promise<void> {
  const onEach = <Part>(list: Part[]): (Part & { entryId: Id; sortOrder: number })[] =>
    entryIds.flatMap((entryId) => list.map((part, sortOrder) => ({ sortOrder, ...part, entryId })));
  await insertRows(db, dimensions, onEach(inPlaces(parts.dimensions, earlier?.dimensions ?? [])));
  await insertRows(
    db,
    photos,
    onEach(parts.photos).map((photo) => ({
      ...photo,
      // A merge knows a photo by its ID, so an edit keeps it.
      id: earlier?.photos.find(({ path }) => path === photo.path)?.id ?? store.newId(),
    })),
  );
}

interface NewEntry extends Omit<ValidEntry, 'kind'> {
  /** Without it, each weld's history says whether this is its first entry of that stage. */
  kind?: ValidEntry['kind'];
  /** Given, the entry is refused if it would close any open item but these. */
  mayCloseIds?: readonly Id[];
  /** Also makes the entry's stage the project's stage in hand. */
  isInRound?: boolean;
}

/** What adding entries did, for an Undo. */
export interface AddedEntries {
  entryIds: Id[];
  endedByHand: Id[];
}

/** The caller recomputes their welds' statuses. */
export async function takeBackEntries(
  db: Db,
  { entryIds, endedByHand }: AddedEntries,
): Promise<void> {
  await db.delete(entries).where(isOneOf(entries.id, entryIds));
  await updateRows(
    db,
    handStatuses,
    endedByHand.map((id) => ({ id, hasEnded: false, endedOn: null })),
  );
}

/** The same entry on each of a project's welds, in its inspector's name, inside the caller's transaction. */
export async function insertEntries(
  store: Store,
  db: Db,
  weldIds: readonly Id[],
  entry: NewEntry,
): Promise<AddedEntries> {
  const [welds, sheets, historyOf, words] = await Promise.all([
    requireWelds(db, weldIds),
    listRevisionsUnder(db, weldIds),
    listHistories(db, weldIds),
    dispositionWords(db, entry.dispositionId),
  ]);
  const { projectId } = existing(welds[0], 'weld');
  const [rules, inspector] = await Promise.all([
    getStatusRules(db, projectId),
    requireInspector(db, projectId),
  ]);
  const revisions = new Map(sheets.map((sheet) => [sheet.drawingId, sheet]));
  const shared = {
    ...entry,
    ...words,
    createdAt: store.now(),
    inspectorId: inspector.id,
    inspectorName: inspector.name,
    inspectorCert: inspector.certNumber,
    importedFrom: null,
    editedAt: null,
  };
  const agreed = entry.mayCloseIds && new Set(entry.mayCloseIds);
  const rows = welds.map((weld) => {
    const history = historyOf(weld.id);
    const closes = tickedItems(shared, entry.closesIds, history, rules);
    if (agreed) {
      const closed = openItemsClosedBy({ ...shared, closes }, { ...weld, ...history }, rules);
      const unnamed = closed.find(({ id }) => !agreed.has(id));
      if (unnamed) throw new WouldCloseOpenItem(weld.code, unnamed);
    }
    return {
      ...shared,
      id: store.newId(),
      weldId: weld.id,
      kind: entry.kind ?? usualKind(entry.method, history.entries),
      sequence: nextSequence(history.entries, history.byHand),
      closes,
      welders: weld.welders,
      drawingRevision: revisions.get(weld.drawingId)?.revision ?? null,
      revisionId: revisions.get(weld.drawingId)?.revisionId ?? null,
    };
  });
  const entryIds = rows.map(({ id }) => id);
  await insertRows(db, entries, rows);
  await insertParts(store, db, entryIds, entry);
  const owners = entryIds.map((entryId) => ({ entryId }));
  await linkAttachments(store, db, projectId, entry.attachments ?? [], owners);
  for (const row of rows) historyOf(row.weldId).entries.push(row);
  await touchProject(db, projectId, store.now());
  if (entry.isInRound && entry.kind !== 'note') await keepStageInHand(db, projectId, entry.method);
  const withHistory = welds.map((weld) => Object.assign(weld, historyOf(weld.id)));
  return { entryIds, endedByHand: await saveStatuses(db, { welds: withHistory, rules }) };
}

export async function addEntry(
  store: Store,
  weldId: Id,
  input: EntryInput,
  { isInRound = false } = {},
): Promise<Id> {
  const entry = { ...validate(entryInput, input), isInRound };
  const { entryIds } = await store.write((db) => insertEntries(store, db, [weldId], entry));
  return existing(entryIds[0], 'entry');
}

/** One entry on each weld, or on none. `closesIds` are the open items that the user agreed to close. */
export async function addEntryToEach(
  store: Store,
  weldIds: readonly Id[],
  input: EntryInput,
): Promise<Undo> {
  const valid = validate(entryInput, input);
  const entry: NewEntry = isNote(valid)
    ? valid
    : { ...valid, kind: undefined, closesIds: [], mayCloseIds: valid.closesIds, isInRound: true };
  const added = await store.write((db) => insertEntries(store, db, weldIds, entry));
  return () =>
    store.write(async (db) => {
      await takeBackEntries(db, added);
      await recomputeStatuses(store, db, weldIds);
    });
}

async function readEntry(db: Db, id: Id): Promise<FullEntry> {
  const { weldId } = existing(await getEntry(db, id), 'entry');
  const all = await listFullEntries(db, [weldId]);
  return existing(
    all.find((entry) => entry.id === id),
    'entry',
  );
}

/**
 * The entry keeps the words it copied, unless the user picks another disposition. It counts as
 * edited only if a value has changed.
 */
export async function updateEntry(store: Store, id: Id, input: EntryInput): Promise<void> {
  const entry = validate(entryInput, input);
  await store.write(async (db) => {
    const before = await readEntry(db, id);
    const { weldId, dispositionId, importedFrom } = before;
    if (importedFrom !== null) {
      throw new Refusal('An imported entry stays as its log gave it. Add a reinspection instead.');
    }
    const words =
      entry.dispositionId === dispositionId ? {} : await dispositionWords(db, entry.dispositionId);
    const weld = existing((await listWeldsWithHistory(db, [weldId]))[0], 'weld');
    const rules = await getStatusRules(db, weld.projectId);
    const closes = tickedItems({ ...before, ...entry, ...words }, entry.closesIds, weld, rules);
    const changes = { ...entry, ...words, id, closes };
    await updateRows(db, entries, [changes]);
    await updateRows(db, handStatuses, handStatusesAfterEdit(weld, { ...before, ...changes }));
    const measured = await db.delete(dimensions).where(eq(dimensions.entryId, id)).returning();
    await db.delete(photos).where(eq(photos.entryId, id));
    await insertParts(store, db, [id], entry, { photos: before.photos, dimensions: measured });
    if (entry.attachments)
      await setAttachments(store, db, weld.projectId, entry.attachments, { entryId: id });
    if (
      JSON.stringify(entryValues(before)) !== JSON.stringify(entryValues(await readEntry(db, id)))
    ) {
      await updateRows(db, entries, [{ id, editedAt: store.now() }]);
    }
    await recomputeStatuses(store, db, [weldId]);
  });
}

export function deleteEntry(store: Store, id: Id): Promise<void> {
  return store.write(
    async (db) => {
      const { weldId } = existing(await getEntry(db, id), 'entry');
      await db.delete(entries).where(eq(entries.id, id));
      await keepDeleted(store, db, keyById(entries, id));
      await recomputeStatuses(store, db, [weldId]);
    },
    { usesReserve: true },
  );
}
