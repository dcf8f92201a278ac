import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { Alignment } from '@/domain/revisions/alignment';

import { CASCADE, JSON_TEXT } from './options';
import { projects } from './projects';

const sheetColumns = {
  imagePath: text().notNull(),
  thumbnailPath: text().notNull(),
  pdfPath: text(),
  widthPx: integer().notNull(),
  heightPx: integer().notNull(),
  sourceType: text({ enum: ['image', 'pdfPage'] }).notNull(),
  sourcePage: integer(),
  quarterTurns: integer().notNull().default(0),
};

export const SHEET_COLUMNS = Object.keys(sheetColumns) as (keyof typeof sheetColumns)[];

export const drawings = sqliteTable(
  'drawings',
  {
    id: text().primaryKey(),
    projectId: text()
      .notNull()
      .references(() => projects.id, CASCADE),
    title: text().notNull(),
    number: text(),
    revision: text(),
    /** The current sheet's ID, which it keeps once in `revisions`. Null means the drawing's own ID. */
    revisionId: text(),
    ...sheetColumns,
    sortOrder: integer().notNull(),
  },
  (table) => [index('drawings_by_project').on(table.projectId, table.sortOrder)],
);

/** The sheets that a drawing no longer shows: see `PastRevision`. */
export const revisions = sqliteTable(
  'revisions',
  {
    id: text().primaryKey(),
    drawingId: text()
      .notNull()
      .references(() => drawings.id, CASCADE),
    sequence: integer().notNull(),
    revision: text(),
    ...sheetColumns,
    endedAt: text().notNull(),
    toNext: text(JSON_TEXT).$type<Alignment>(),
    fromCurrent: text(JSON_TEXT).$type<Alignment>(),
  },
  (table) => [index('revisions_by_drawing').on(table.drawingId, table.sequence)],
);
