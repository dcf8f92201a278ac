import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { Mark } from '@/domain/records/photo-marks';

import { CASCADE, JSON_TEXT } from './options';
import { inspectors, projects } from './projects';

export const days = sqliteTable(
  'days',
  {
    id: text().primaryKey(),
    projectId: text()
      .notNull()
      .references(() => projects.id, CASCADE),
    day: text().notNull(),
    inspectorId: text().references(() => inspectors.id),
    arrival: text(),
    departure: text(),
    weather: text(),
    people: text(),
    workObserved: text(),
    statement: text(),
    distribution: text(),
  },
  // Not unique by inspector, since a restore may find that two profiles are one person.
  (table) => [index('days_by_project').on(table.projectId, table.day)],
);

export const dayChecks = sqliteTable(
  'day_checks',
  {
    id: text().primaryKey(),
    dayId: text()
      .notNull()
      .references(() => days.id, CASCADE),
    sortOrder: integer().notNull(),
    question: text().notNull(),
    answer: text({ enum: ['yes', 'no', 'na'] }),
    remark: text(),
  },
  (table) => [index('day_checks_by_day').on(table.dayId)],
);

export const dayPhotos = sqliteTable(
  'day_photos',
  {
    id: text().primaryKey(),
    dayId: text()
      .notNull()
      .references(() => days.id, CASCADE),
    sortOrder: integer().notNull(),
    path: text().notNull(),
    smallPath: text().notNull(),
    widthPx: integer().notNull(),
    heightPx: integer().notNull(),
    takenAt: text(),
    caption: text(),
    markup: text(JSON_TEXT).$type<Mark[]>().notNull().default([]),
  },
  (table) => [index('day_photos_by_day').on(table.dayId)],
);

export const savedChecklists = sqliteTable('saved_checklists', {
  name: text().primaryKey(),
  questions: text(JSON_TEXT).$type<string[]>().notNull(),
});

export const savedStatements = sqliteTable('saved_statements', { words: text().primaryKey() });
