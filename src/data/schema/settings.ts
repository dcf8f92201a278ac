import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { StatusMark } from '@/domain/records/status-marks';
import type { SavedMapping } from '@/domain/weld-log/weld-log';

import { BOOLEAN, JSON_TEXT } from './options';

export const statusLabels = sqliteTable('status_labels', {
  id: text().primaryKey(),
  name: text().notNull(),
  colorHex: text().notNull(),
  mark: text().$type<StatusMark>().notNull(),
  isOpenItem: integer(BOOLEAN).notNull().default(true),
  sortOrder: integer().notNull(),
  isHidden: integer(BOOLEAN).notNull().default(false),
});

export const dispositions = sqliteTable('dispositions', {
  id: text().primaryKey(),
  name: text().notNull(),
  statusId: text().references(() => statusLabels.id),
  sortOrder: integer().notNull(),
  isHidden: integer(BOOLEAN).notNull().default(false),
});

/** Only the lists that the user has edited. */
export const pickLists = sqliteTable('pick_lists', {
  name: text().primaryKey(),
  words: text(JSON_TEXT).$type<string[]>().notNull(),
});

export const logMappings = sqliteTable('log_mappings', {
  headingsKey: text().primaryKey(),
  mapping: text(JSON_TEXT).$type<SavedMapping>().notNull(),
});

/** One row. */
export const branding = sqliteTable('branding', {
  id: integer().primaryKey(),
  logoPath: text(),
  companyName: text(),
  footerText: text(),
});
