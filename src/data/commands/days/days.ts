// A day's record has no Save button: `keepDay` runs as the user types, and `saveDay` when they move on.
import { like } from 'drizzle-orm';

import { dayInput, newDayInput, type DayInput, type ValidDay } from '@/domain/days/day-input';
import { validate } from '@/domain/forms/fields';

import { writeDay, type ProjectDay } from './write-day';
import {
  DAY_DRAFT_PREFIX,
  dayDraftKey,
  getCarriedOver,
  listDays,
  listReportsOfDay,
} from '../../queries/days/days';
import { getProject } from '../../queries/projects/projects';
import { formDrafts } from '../../schema';
import { existing } from '../../sql/existing';
import type { Db, Store } from '../../store';
import { deleteFormDraft, putFormDraft } from '../form-drafts';
import { touchProject } from '../touch-project';

async function commit(store: Store, db: Db, which: ProjectDay, valid: ValidDay): Promise<void> {
  await deleteFormDraft(db, await dayDraftKey(db, which.projectId, which.day));
  // A form saves as it closes, which may be because its project was deleted.
  if (!(await getProject(db, which.projectId))) return;
  await writeDay(store, db, which, valid);
  await touchProject(db, which.projectId, store.now());
}

/**
 * Stores what has been typed so far. It waits in a form draft if it is not valid yet, or if the day
 * has been issued, since each keystroke would then leave an amendment.
 */
export function keepDay(store: Store, which: ProjectDay, input: DayInput): Promise<void> {
  const { projectId, day } = which;
  const valid = dayInput.safeParse(input).data;
  return store.writeWithoutRefresh(async (db) => {
    if (valid && (await listReportsOfDay(db, projectId, day)).length === 0)
      return commit(store, db, which, valid);
    const draft = { stack: [], values: input, handed: which };
    return putFormDraft(db, await dayDraftKey(db, projectId, day), draft);
  });
}

/** On a day that has been issued, all that changed since the last save is one amendment. */
export async function saveDay(store: Store, which: ProjectDay, input: DayInput): Promise<void> {
  const valid = validate(dayInput, input);
  await store.write((db) => commit(store, db, which, valid));
}

const IS_DAY_DRAFT = like(formDrafts.key, `${DAY_DRAFT_PREFIX}%`);

/** Saves what `keepDay` left in drafts: after a kill, and before a backup. */
export async function saveKeptDays(store: Store): Promise<void> {
  if ((await store.read(async (db) => db.$count(formDrafts, IS_DAY_DRAFT))) === 0) return;
  await store.write(async (db) => {
    for (const { key, draft } of await db.select().from(formDrafts).where(IS_DAY_DRAFT)) {
      const valid = dayInput.safeParse(draft.values).data;
      const which = draft.handed as ProjectDay;
      if (!(await getProject(db, which.projectId))) await deleteFormDraft(db, key);
      else if (valid && key === (await dayDraftKey(db, which.projectId, which.day)))
        await commit(store, db, which, valid);
    }
  });
}

/**
 * Gives a day with no record one that holds what carries over. A Daily needs it, so that amendments
 * watch the distribution that it prints, and whatever is entered for that day afterwards.
 */
export function startDay(store: Store, which: ProjectDay): Promise<void> {
  const { projectId, day } = which;
  return store.writeWithoutRefresh(async (db) => {
    const { asksInspector } = existing(await getProject(db, projectId), 'project');
    if (asksInspector || (await listDays(db, projectId, day)).length > 0) return;
    const input = newDayInput(await getCarriedOver(db, projectId, day), store.newId);
    await writeDay(store, db, which, validate(dayInput, input));
  });
}
