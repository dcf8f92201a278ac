import { index, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { Id } from '@/domain/records';

import { CASCADE, JSON_TEXT } from './options';
import { projects } from './projects';
import { welds } from './welds';

/** See `NdeRequest`. Its number is that of its first issued paper. */
export const ndeRequests = sqliteTable(
  'nde_requests',
  {
    id: text().primaryKey(),
    projectId: text()
      .notNull()
      .references(() => projects.id, CASCADE),
    method: text().notNull(),
    addressee: text(),
    neededBy: text(),
    instructions: text(),
    createdAt: text().notNull(),
  },
  (table) => [index('nde_requests_by_project').on(table.projectId)],
);

export const requestedWelds = sqliteTable(
  'requested_welds',
  {
    id: text().primaryKey(),
    requestId: text()
      .notNull()
      .references(() => ndeRequests.id, CASCADE),
    weldId: text()
      .notNull()
      .references(() => welds.id, CASCADE),
    /** The weld's results of that method when it was requested. Never changed afterwards. */
    earlierEntryIds: text(JSON_TEXT).$type<Id[]>().notNull().default([]),
  },
  (table) => [
    index('requested_welds_by_request').on(table.requestId),
    index('requested_welds_by_weld').on(table.weldId),
  ],
);
