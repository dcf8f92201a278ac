import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import {
  INCOMING_STATES,
  type SheetDetails,
  type SheetPlan,
} from '@/domain/drawing-sets/incoming-sheet';

import { BOOLEAN, CASCADE, JSON_TEXT } from './options';
import { projects } from './projects';

/** This device's unfinished imports: see `IncomingSheet`. */
export const incomingSheets = sqliteTable('incoming_sheets', {
  id: text().primaryKey(),
  projectId: text()
    .notNull()
    .references(() => projects.id, CASCADE),
  sortOrder: integer().notNull(),
  fileName: text().notNull(),
  sourcePath: text(),
  fingerprint: text(),
  pageNumber: integer().notNull().default(1),
  pageCount: integer().notNull().default(1),
  state: text({ enum: INCOMING_STATES }).notNull().default('unread'),
  printed: text(JSON_TEXT).$type<Partial<SheetDetails>>(),
  typed: text(JSON_TEXT).$type<SheetDetails>(),
  turns: integer().notNull().default(0),
  isTicked: integer(BOOLEAN),
  plan: text(JSON_TEXT).$type<SheetPlan>(),
  failure: text(),
  /** How many runs of the importer began with it, which counts the times that it ended the app. */
  attempts: integer().notNull().default(0),
});
