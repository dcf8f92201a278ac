import { and, eq, type SQL } from 'drizzle-orm';

import type { BackupRow } from '@/domain/backup/backup';
import { requireAgreement, type RestoreOptions } from '@/domain/deleted/restoration';
import type { Id } from '@/domain/records';
import { Refusal } from '@/lib/failures';

import { validatedEdit } from './lost-value-rules';
import { openOnlyIn, statusChangesSince } from './restore-effects';
import { attachLoggedWelds } from '../commands/drawings/attach-welds';
import { recomputeWelds } from '../commands/statuses/recompute-statuses';
import { touchProject } from '../commands/touch-project';
import { fieldWords } from '../merge/merge-words';
import type { HeldRecord } from '../merge/project-copy';
import { placedOnOf } from '../merge/sheets';
import { requireInspector } from '../queries/projects/inspectors';
import { getStatusRules } from '../queries/statuses/status-rules';
import { listWeldsWithHistory } from '../queries/welds/welds-with-history';
import { drawings, lostValues, projects, welds } from '../schema';
import { fieldNamed, isBlank, textOf } from '../stamps/fields';
import { filesOf, keyById, tableOfKey } from '../stamps/record-tables';
import type { Db, Store } from '../store';

type LostValue = typeof lostValues.$inferSelect;

function hasKey(key: string): SQL | undefined {
  const { columns, keyColumns } = tableOfKey(key)!;
  const values = key.split('/').slice(1);
  return and(
    ...keyColumns.map((name, at) =>
      eq(
        columns.find((each) => each.name === name)!,
        values[at],
      ),
    ),
  );
}

async function getRecord(db: Db, key: string): Promise<HeldRecord | undefined> {
  const table = tableOfKey(key)!;
  const [row] = await db.select().from(table.table).where(hasKey(key));
  return (
    row && { key, table, row, presence: 'present', stamps: {}, wentWith: null, deletion: null }
  );
}

/** The field's present value, as Recently deleted would hold it. */
async function asLost(store: Store, db: Db, lost: LostValue, held: HeldRecord): Promise<LostValue> {
  const [{ projectId }, { table, row }] = [lost, held];
  const drawingKey = keyById(drawings, row.drawingId);
  const named = [keyById(projects, projectId), keyById(welds, row.replacesId ?? row.weldId)];
  const found = await Promise.all([...named, drawingKey].map((key) => getRecord(db, key)));
  const records = new Map(found.flatMap((each) => (each ? [[each.key, each] as const] : [])));
  const field = fieldNamed(table, lost.field);
  return {
    ...lost,
    id: store.newId(),
    lost: field.valuesIn(row),
    path: filesOf(table, field.valuesIn(row))[0] ?? null,
    placedOn: field.name === 'place' ? placedOnOf(records.get(drawingKey)?.row) : null,
    words: fieldWords({ projectId, records }, held, field).text,
    heldBy: (await requireInspector(db, projectId)).name,
    lostAt: store.now(),
  };
}

const weldIdsOf = (table: HeldRecord['table'], ...rows: BackupRow[]): Id[] => [
  ...new Set(rows.flatMap((row) => ((table.table === welds ? row.id : row.weldId) as Id) ?? [])),
];

/** An edit like any other. The value that it replaces takes its place in Recently deleted. */
export function restoreLostValue(
  store: Store,
  id: Id,
  options: RestoreOptions = {},
): Promise<void> {
  return store.write(async (db) => {
    const [lost] = await db.delete(lostValues).where(eq(lostValues.id, id)).returning();
    if (!lost) throw new Refusal('This is no longer in Recently deleted.');
    const held = await getRecord(db, lost.recordKey);
    if (!held) throw new Refusal(`${lost.subject} has been deleted. Restore it first.`);
    const [{ projectId }, { table, row, key }] = [lost, held];
    const edited = await validatedEdit(store, db, lost, held);
    const weldIds = weldIdsOf(table, row, edited);
    const before = await listWeldsWithHistory(db, weldIds);

    const remarks: string[] = [];
    const replaced = await asLost(store, db, lost, held);
    if (!isBlank(replaced.lost) && textOf(replaced.lost) !== textOf(lost.lost)) {
      await db.insert(lostValues).values(replaced);
      remarks.push(`“${lost.words}” replaces “${replaced.words}”, which goes to Recently deleted.`);
    }
    await db.update(table.table).set(edited).where(hasKey(key));
    if (table.table === drawings)
      await attachLoggedWelds(db, projectId, row as typeof drawings.$inferSelect);
    await recomputeWelds(db, weldIds);
    await touchProject(db, projectId, store.now());

    const { openStatusIds } = await getStatusRules(db, projectId);
    for (const weld of before) {
      const [after] = await listWeldsWithHistory(db, [weld.id]);
      for (const name of openOnlyIn(weld, after!, openStatusIds))
        remarks.push(`The ${name} will no longer be open.`);
    }
    requireAgreement({ statusChanges: await statusChangesSince(db, before), remarks }, options);
  });
}
