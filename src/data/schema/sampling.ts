import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { entries } from './entries';
import { CASCADE } from './options';
import { projects } from './projects';

/** See `WeldPick`. They outlast their welds, so those IDs are no foreign keys. */
export const picks = sqliteTable(
  'picks',
  {
    id: text().primaryKey(),
    projectId: text()
      .notNull()
      .references(() => projects.id, CASCADE),
    weldId: text().notNull(),
    weldName: text().notNull(),
    method: text().notNull(),
    kind: text({ enum: ['random', 'chosen', 'tracer'] }).notNull(),
    lot: text().notNull(),
    welder: text(),
    drawnFrom: integer(),
    tracedWeldId: text(),
    tracedWeldName: text(),
    pickedAt: text().notNull(),
    pickedBy: text().notNull(),
    withdrawnAt: text(),
    withdrawalReason: text(),
  },
  (table) => [index('picks_by_project').on(table.projectId, table.weldId)],
);

/** The one of a joint's welders that a rejecting entry counts against. */
export const assignedRejects = sqliteTable('assigned_rejects', {
  id: text()
    .primaryKey()
    .references(() => entries.id, CASCADE),
  welder: text().notNull(),
});
