import {
  index,
  integer,
  primaryKey,
  real,
  sqliteTable,
  text,
  uniqueIndex,
} from 'drizzle-orm/sqlite-core';

import type { Simulation } from '@/domain/entitlement';
import type { StatusMark } from '@/domain/status-marks';

const CASCADE = { onDelete: 'cascade' } as const;
const BOOLEAN = { mode: 'boolean' } as const;

export const inspectors = sqliteTable('inspectors', {
  id: text().primaryKey(),
  name: text().notNull(),
  certNumber: text(),
  certExpiry: text(),
  company: text(),
  signaturePath: text(),
  isSample: integer(BOOLEAN).notNull().default(false),
  isArchived: integer(BOOLEAN).notNull().default(false),
  createdAt: text().notNull(),
});

export const projects = sqliteTable('projects', {
  id: text().primaryKey(),
  name: text().notNull(),
  client: text(),
  site: text(),
  jobNumber: text(),
  inspectorId: text()
    .notNull()
    .references(() => inspectors.id),
  startDate: text(),
  scopeNotes: text(),
  isSample: integer(BOOLEAN).notNull().default(false),
  createdAt: text().notNull(),
  updatedAt: text().notNull(),
});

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
    imagePath: text().notNull(),
    thumbnailPath: text().notNull(),
    pdfPath: text(),
    widthPx: integer().notNull(),
    heightPx: integer().notNull(),
    sourceType: text({ enum: ['image', 'pdfPage'] }).notNull(),
    sourcePage: integer(),
    sortOrder: integer().notNull(),
  },
  (table) => [index('drawings_by_project').on(table.projectId, table.sortOrder)],
);

export const statusLabels = sqliteTable('status_labels', {
  id: text().primaryKey(),
  name: text().notNull(),
  colorHex: text().notNull(),
  mark: text().$type<StatusMark>().notNull(),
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

export const welds = sqliteTable(
  'welds',
  {
    id: text().primaryKey(),
    projectId: text()
      .notNull()
      .references(() => projects.id, CASCADE),
    drawingId: text().references(() => drawings.id, CASCADE),
    code: text().notNull(),
    codeKey: text().notNull(),
    sortKey: text().notNull(),
    pinX: real(),
    pinY: real(),
    balloonX: real(),
    balloonY: real(),
    jointType: text(),
    process: text(),
    welderId: text(),
    specRef: text(),
    size: text(),
    statusId: text()
      .notNull()
      .references(() => statusLabels.id),
    createdAt: text().notNull(),
  },
  (table) => [
    uniqueIndex('welds_by_code').on(table.projectId, table.codeKey),
    index('welds_in_order').on(table.projectId, table.sortKey),
    index('welds_by_drawing').on(table.drawingId),
  ],
);

export const entries = sqliteTable(
  'entries',
  {
    id: text().primaryKey(),
    weldId: text()
      .notNull()
      .references(() => welds.id, CASCADE),
    sequence: integer().notNull(),
    kind: text({ enum: ['initial', 'reinspection'] }).notNull(),
    method: text().notNull(),
    performedAt: text().notNull(),
    observation: text(),
    dispositionId: text().references(() => dispositions.id),
    specRef: text(),
    followUpDate: text(),
    notes: text(),
    inspectorId: text()
      .notNull()
      .references(() => inspectors.id),
    createdAt: text().notNull(),
    editedAt: text(),
    dispositionName: text(),
    statusId: text().references(() => statusLabels.id),
    statusName: text(),
    inspectorName: text().notNull(),
    inspectorCert: text(),
    welderId: text(),
    drawingRevision: text(),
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
  },
  (table) => [index('hand_statuses_by_weld').on(table.weldId)],
);

export const reports = sqliteTable(
  'reports',
  {
    id: text().primaryKey(),
    projectId: text()
      .notNull()
      .references(() => projects.id, CASCADE),
    generatedAt: text().notNull(),
    pdfPath: text(),
    pageCount: integer().notNull(),
    byteCount: integer().notNull(),
    /** What `basisOf` gave when the report was made; null once a record in it has changed. */
    basis: text(),
    includedDrawingIds: text({ mode: 'json' }).$type<string[]>().notNull(),
    signaturePath: text(),
  },
  (table) => [index('reports_by_project').on(table.projectId)],
);

/** One row. */
export const branding = sqliteTable('branding', {
  id: integer().primaryKey(),
  logoPath: text(),
  companyName: text(),
  footerText: text(),
});

/** One row: what the store last said. */
export const entitlement = sqliteTable('entitlement', {
  id: integer().primaryKey(),
  isPro: integer(BOOLEAN).notNull(),
  plan: text({ enum: ['monthly', 'yearly'] }),
  checkedAt: text(),
  missingSince: text(),
  /** Used by the local service alone. */
  simulation: text({ mode: 'json' }).$type<Simulation>(),
});

/** Files that may have no record: see `loose-files.ts`. */
export const looseFiles = sqliteTable('loose_files', {
  path: text().primaryKey(),
  isReleased: integer(BOOLEAN).notNull(),
});

/** Every column that holds a stored path. A file lives while one of these names it. */
export const FILE_COLUMNS = [
  inspectors.signaturePath,
  drawings.imagePath,
  drawings.thumbnailPath,
  drawings.pdfPath,
  photos.path,
  photos.smallPath,
  reports.pdfPath,
  reports.signaturePath,
  branding.logoPath,
];
