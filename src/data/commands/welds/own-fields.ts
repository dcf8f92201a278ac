import { eq, sql } from 'drizzle-orm';

import { validate } from '@/domain/forms/fields';
import type { Id } from '@/domain/records';
import type { OwnFieldKey, OwnFields } from '@/domain/records/own-fields';
import {
  fieldNamed,
  newFieldKey,
  ownFieldInput,
  type OwnFieldInput,
} from '@/domain/welds/own-field-input';
import { Refusal } from '@/lib/failures';

import { getOwnFields, getProject } from '../../queries/projects/projects';
import {
  getOwnFieldUses,
  hasOwnValue,
  type OwnFieldUses,
} from '../../queries/welds/own-field-uses';
import { loggedWelds, projects, welds } from '../../schema';
import { ofProjects } from '../../schema/backup-tables';
import { existing } from '../../sql/existing';
import type { Db, Store } from '../../store';
import { recomputeWelds } from '../statuses/recompute-statuses';
import { touchProject } from '../touch-project';

async function setOwnFields(
  store: Store,
  db: Db,
  projectId: Id,
  ownFields: OwnFields,
): Promise<void> {
  await db.update(projects).set({ ownFields }).where(eq(projects.id, projectId));
  await touchProject(db, projectId, store.now());
}

/** With no key, it adds a field. A new name is no amendment, since no value changes. */
export async function saveOwnField(
  store: Store,
  projectId: Id,
  input: OwnFieldInput,
  key?: OwnFieldKey,
): Promise<OwnFieldKey> {
  const field = validate(ownFieldInput, input);
  return store.write(async (db) => {
    const { ownFields } = existing(await getProject(db, projectId), 'project');
    if (key) existing(ownFields[key], 'field');
    const twin = fieldNamed(ownFields, field.label);
    if (twin && twin.key !== key)
      throw new Refusal(`Welds already have the field ${twin.label}. Use another name.`, 'label');
    const saved = key ?? newFieldKey(ownFields, field.label);
    await setOwnFields(store, db, projectId, { ...ownFields, [saved]: field });
    return saved;
  });
}

/** Without its values a rule would require nothing, and a weld that awaits a stage would be accepted. */
export function requireNoRule({ ruleIn }: OwnFieldUses): void {
  if (ruleIn) throw new Refusal(`A rule under ${ruleIn} uses this field. Change that rule first.`);
}

/** Its values go with it. Amendments keep those that a report printed. */
export function removeOwnField(store: Store, projectId: Id, key: OwnFieldKey): Promise<void> {
  return store.write(
    async (db) => {
      const { [key]: removed, ...kept } = await getOwnFields(db, projectId);
      existing(removed, 'field');
      requireNoRule(await getOwnFieldUses(db, projectId, key));
      const held = await db.select({ id: welds.id }).from(welds).where(hasOwnValue(projectId, key));
      await db
        .update(welds)
        .set({ ownValues: sql`json_remove(${welds.ownValues}, ${`$.${key}`})` })
        .where(hasOwnValue(projectId, key));
      // Or a log that brings the field back would take the blanks for the user's edits.
      await db
        .update(loggedWelds)
        .set({ last: sql`json_remove(${loggedWelds.last}, ${`$.facts.ownValues.${key}`})` })
        .where(ofProjects(loggedWelds, [projectId])!);
      await setOwnFields(store, db, projectId, kept);
      await recomputeWelds(
        db,
        held.map(({ id }) => id),
      );
    },
    { usesReserve: true },
  );
}

/** For the Undo of an import that added them. */
export async function removeUnusedFields(
  store: Store,
  db: Db,
  projectId: Id,
  keys: readonly OwnFieldKey[],
): Promise<void> {
  for (const key of keys) {
    const { weldCount, ruleIn } = await getOwnFieldUses(db, projectId, key);
    const { [key]: unused, ...kept } = await getOwnFields(db, projectId);
    if (unused && weldCount === 0 && !ruleIn) await setOwnFields(store, db, projectId, kept);
  }
}
