import { index, integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { ClosedItem, EarlierValues, Id, Repair, Welder } from '@/domain/records';
import type { Mark } from '@/domain/records/photo-marks';

import { BOOLEAN, CASCADE, JSON_TEXT } from './options';
import { inspectors } from './projects';
import { dispositions, statusLabels } from './settings';
import { welds } from './welds';

export const entries = sqliteTable(
  'entries',
  {
    id: text().primaryKey(),
    weldId: text()
      .notNull()
      .references(() => welds.id, CASCADE),
    sequence: integer().notNull(),
    kind: text({ enum: ['initial', 'reinspection', 'note'] }).notNull(),
    method: text().notNull(),
    reportNumber: text(),
    discontinuities: text(JSON_TEXT).$type<string[]>().notNull(),
    repair: text(JSON_TEXT).$type<Repair>(),
    closes: text(JSON_TEXT).$type<ClosedItem[]>().notNull().default([]),
    performedAt: text().notNull(),
    observation: text(),
    dispositionId: text().references(() => dispositions.id),
    specRef: text(),
    followUpDate: text(),
    notes: text(),
    inspectorId: text().references(() => inspectors.id),
    importedFrom: text(),
    createdAt: text().notNull(),
    editedAt: text(),
    earlierValues: text(JSON_TEXT).$type<EarlierValues[]>().notNull().default([]),
    dispositionName: text(),
    statusId: text().references(() => statusLabels.id),
    statusName: text(),
    inspectorName: text().notNull(),
    inspectorCert: text(),
    technicianName: text(),
    technicianCert: text(),
    welders: text(JSON_TEXT).$type<Welder[]>().notNull(),
    drawingRevision: text(),
    /** The sheet that it was made on, current or past, whatever that is labelled now. */
    revisionId: text(),
    unseenIds: text(JSON_TEXT).$type<Id[]>(),
  },
  (table) => [index('entries_by_weld').on(table.weldId)],
);

export const dimensions = sqliteTable(
  'dimensions',
  {
    entryId: text()
      .notNull()
      .references(() => entries.id, CASCADE),
    sortOrder: integer().notNull(),
    label: text().notNull(),
    value: text().notNull(),
    required: text().notNull(),
    unit: text().notNull(),
  },
  (table) => [primaryKey({ columns: [table.entryId, table.sortOrder] })],
);

export const photos = sqliteTable(
  'photos',
  {
    id: text().primaryKey(),
    entryId: text()
      .notNull()
      .references(() => entries.id, CASCADE),
    sortOrder: integer().notNull(),
    path: text().notNull(),
    smallPath: text().notNull(),
    widthPx: integer().notNull(),
    heightPx: integer().notNull(),
    takenAt: text(),
    caption: text(),
    markup: text(JSON_TEXT).$type<Mark[]>().notNull().default([]),
  },
  (table) => [index('photos_by_entry').on(table.entryId, table.sortOrder)],
);

export const handStatuses = sqliteTable(
  'hand_statuses',
  {
    id: text().primaryKey(),
    weldId: text()
      .notNull()
      .references(() => welds.id, CASCADE),
    sequence: integer().notNull(),
    statusId: text()
      .notNull()
      .references(() => statusLabels.id),
    statusName: text().notNull(),
    setAt: text().notNull(),
    hasEnded: integer(BOOLEAN).notNull().default(false),
    endedOn: text(),
    unseenIds: text(JSON_TEXT).$type<Id[]>(),
  },
  (table) => [index('hand_statuses_by_weld').on(table.weldId)],
);
