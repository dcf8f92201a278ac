// A lost value passed its form on the device that held it. These are the rules that depend on other
// values or records, which may have changed since.
import { eq } from 'drizzle-orm';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';

import type { BackupRow } from '@/domain/backup/backup';
import { entryInput } from '@/domain/entries/entry-input';
import { savedEntryValues } from '@/domain/entries/entry-values';
import { validate } from '@/domain/forms/fields';
import { isOwnKey, ownKeysOf, type OwnFields } from '@/domain/records/own-fields';
import { takenLabelError } from '@/domain/revisions/revisions';
import { sampledFields } from '@/domain/sampling/sampling-plan';
import { handStatusesAfterEdit } from '@/domain/statuses/forecast';
import { fieldNamed as weldFieldNamed } from '@/domain/welds/own-field-input';
import { weldIdKey } from '@/domain/welds/weld-ids';
import { weldIdInput } from '@/domain/welds/weld-input';
import type { Instant } from '@/lib/dates';
import { Refusal } from '@/lib/failures';

import { requireDistinctIds } from '../commands/projects/projects';
import { checkIdentities } from '../commands/welds/new-welds';
import type { HeldRecord } from '../merge/project-copy';
import { pinOnCurrentSheet } from '../queries/deleted/pin-on-current-sheet';
import { listPastRevisions } from '../queries/drawings/revisions';
import { getOwnFields } from '../queries/projects/projects';
import { getWeld, listLineage } from '../queries/welds/welds';
import { listWeldsWithHistory } from '../queries/welds/welds-with-history';
import * as schema from '../schema';
import { referencesOf } from '../schema/backup-tables';
import { updateRows } from '../sql/bulk';
import { fieldNamed } from '../stamps/fields';
import type { Db, Store } from '../store';

type LostValue = typeof schema.lostValues.$inferSelect;

interface Edit<Row> extends LostValue {
  before: Row;
  after: Row;
  now: Instant;
}

/** Throws a `Refusal`, or returns any other columns that change along with the field. */
type Rule<Row> = (db: Db, edit: Edit<Row>) => Promise<Partial<Row> | void>;

const rule = <Table extends SQLiteTable>(
  table: Table,
  check: Rule<Table['$inferSelect']>,
): [SQLiteTable, Rule<BackupRow>] => [table, check as Rule<BackupRow>];

function requireFields(ownFields: OwnFields, keys: readonly string[]): void {
  if (keys.some((key) => isOwnKey(key) && !ownFields[key]))
    throw new Refusal('This needs a weld field that has been removed.');
}

const RULES = new Map([
  rule(schema.welds, async (db, { after, field, projectId, placedOn }) => {
    validate(weldIdInput, after.code);
    await checkIdentities(db, projectId, [after]);
    requireFields(await getOwnFields(db, projectId), ownKeysOf(after.ownValues));
    if (field === 'replacesId' && after.replacesId) {
      const { code, cutOutOn } = (await getWeld(db, after.replacesId))!;
      if (!cutOutOn) throw new Refusal(`Weld ${code} is not cut out now.`);
      if ((await listLineage(db, after.replacesId)).has(after.id))
        throw new Refusal(`Weld ${code} now replaces this weld.`);
    }
    const place = await pinOnCurrentSheet(db, after, placedOn ?? {});
    if (after.pinX !== null && place.pinX === null)
      throw new Refusal('That place is not on the drawing’s current revision.');
    return { ...place, codeKey: weldIdKey(after.code) };
  }),

  rule(schema.entries, async (db, { after, now }) => {
    if (after.importedFrom !== null)
      throw new Refusal('An imported entry stays as its log gave it. Add a reinspection instead.');
    validate(entryInput, savedEntryValues({ ...after, dimensions: [], photos: [] }));
    const [weld] = await listWeldsWithHistory(db, [after.weldId]);
    await updateRows(db, schema.handStatuses, handStatusesAfterEdit(weld!, after));
    return { editedAt: now };
  }),

  rule(schema.projects, async (db, { before, after, field }) => {
    if (before.weldIdScope === 'drawing' && after.weldIdScope === 'project')
      await requireDistinctIds(db, after.id);
    const sampled = after.sampling ? sampledFields(after.sampling) : [];
    requireFields(before.ownFields, [...ownKeysOf(after.ownFields), ...sampled]);
    const key = field.replace('ownFields.', '');
    const twin = isOwnKey(key) && weldFieldNamed(before.ownFields, after.ownFields[key]!.label);
    if (twin && twin.key !== key) throw new Refusal(`Welds already have the field ${twin.label}.`);
  }),

  rule(schema.drawings, async (db, { after: { id, revision }, field }) => {
    if (field !== 'revision' || !revision) return;
    if (takenLabelError(revision, { revision: null }, await listPastRevisions(db, id)))
      throw new Refusal(`An earlier sheet of this drawing is revision ${revision}.`);
  }),

  // A signature must not come to stand under other words.
  rule(schema.notices, async (_, { before, field }) => {
    if (field === 'closing')
      throw new Refusal('A closing is signed, so it cannot be put back. Close the notice anew.');
    if (before.closing) throw new Refusal('That notice is closed. Reopen it first.');
  }),

  rule(schema.attachments, async (_, { field }) => {
    if (field !== 'name') throw new Refusal('Replace the file under Attachments instead.');
  }),

  rule(schema.welderProfiles, async (_, { before, after }) => {
    if (weldIdKey(before.stamp) !== weldIdKey(after.stamp))
      throw new Refusal('Welds go by the stamp. Merge the two stamps under Welders instead.');
  }),
]);

/** The record's row with the lost value back in it. */
export async function validatedEdit(
  store: Store,
  db: Db,
  lost: LostValue,
  { table, row: before }: HeldRecord,
): Promise<BackupRow> {
  const after = fieldNamed(table, lost.field).setIn(before, lost.lost);
  for (const { column, target } of referencesOf(table.table)) {
    const id = after[column.name];
    if (id && (await db.$count(target.table, eq(target, id))) === 0)
      throw new Refusal('This refers to something that has since been deleted.');
  }
  const check = RULES.get(table.table);
  return { ...after, ...(await check?.(db, { ...lost, before, after, now: store.now() })) };
}
