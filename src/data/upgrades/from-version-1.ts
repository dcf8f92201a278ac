import { and, eq, isNotNull, isNull } from 'drizzle-orm';

import type { Id } from '@/domain/records';
import { PENDING } from '@/domain/statuses/fixed-statuses';

import { entries, projects, reports, statusLabels, welds } from '../schema';
import { renamedCutOutStatuses } from './own-cut-out-status';
import { rowsOf } from '../schema/backup-tables';
import { updateRows } from '../sql/bulk';
import { isOneOf } from '../sql/conditions';
import type { Db } from '../store';
import { linkEntriesToRevisions } from './link-entries-to-revisions';
import { upgradePrintedRecords } from './printed-records-of-version-1';
import type { Upgrade } from './upgrade';

/** Every other status starts as an open item, the user's own too. */
const NOT_OPEN_ITEMS: Id[] = [PENDING, 'accepted'];

/** A log may hold only radiographs, and then requiring VT turns all its welds Pending. */
async function askIfLogGaveResults(db: Db, projectId: Id): Promise<void> {
  const imported = await db
    .select({ id: entries.id })
    .from(entries)
    .innerJoin(welds, eq(welds.id, entries.weldId))
    .where(and(eq(welds.projectId, projectId), isNotNull(entries.importedFrom)))
    .limit(1)
    .get();
  if (imported)
    await db.update(projects).set({ asksRequiredStages: true }).where(eq(projects.id, projectId));
}

/** A draft printed its statuses by the earlier rule, so it must be made again before it goes out. */
async function outdateDraftReport(db: Db, projectId: Id): Promise<void> {
  await db
    .update(reports)
    .set({ basis: '' })
    .where(and(eq(reports.projectId, projectId), isNull(reports.issuedAt)));
}

export const fromVersion1: Upgrade = {
  from: { database: 2, backup: 1 },
  async settings(db) {
    await db
      .update(statusLabels)
      .set({ isOpenItem: false })
      .where(isOneOf(statusLabels.id, NOT_OPEN_ITEMS));
    await updateRows(db, statusLabels, renamedCutOutStatuses(await db.select().from(statusLabels)));
  },
  backupSettings(records) {
    const labels = rowsOf(records, statusLabels);
    const renamed = renamedCutOutStatuses(labels);
    for (const label of labels) {
      label.isOpenItem = !NOT_OPEN_ITEMS.includes(label.id);
      label.name = renamed.find(({ id }) => id === label.id)?.name ?? label.name;
    }
  },
  async project(db, projectId) {
    await askIfLogGaveResults(db, projectId);
    await outdateDraftReport(db, projectId);
    await linkEntriesToRevisions(db, projectId);
    // Last, since it takes the records as they now stand for the printed ones.
    await upgradePrintedRecords(db, projectId);
  },
};
