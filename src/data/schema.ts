import {
  index,
  integer,
  primaryKey,
  real,
  sqliteTable,
  text,
  uniqueIndex,
  type AnySQLiteColumn,
} from 'drizzle-orm/sqlite-core';

import type { FormDraft } from '@/domain/form-draft';
import type { Alignment } from '@/domain/alignment';
import type { Change, PrintedRecord } from '@/domain/amendment';
import type { Simulation } from '@/domain/entitlement';
import type { Examination } from '@/domain/examination';
import type { Mark } from '@/domain/markup';
import type { Id, MethodResult, Repair, Welder } from '@/domain/records';
import type { ReportFormat } from '@/domain/report';
import type { StatusMark } from '@/domain/status-marks';
import type { LastLogged, SavedMapping } from '@/domain/weld-log';

const CASCADE = { onDelete: 'cascade' } as const;
const BOOLEAN = { mode: 'boolean' } as const;
const JSON_TEXT = { mode: 'json' } as const;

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
  examination: text(JSON_TEXT).$type<Examination>().notNull().default({}),
  weldIdScope: text({ enum: ['project', 'drawing'] })
    .notNull()
    .default('project'),
  isSample: integer(BOOLEAN).notNull().default(false),
  createdAt: text().notNull(),
  updatedAt: text().notNull(),
  changeCount: integer().notNull().default(0),
});

const sheetColumns = {
  imagePath: text().notNull(),
  thumbnailPath: text().notNull(),
  pdfPath: text(),
  widthPx: integer().notNull(),
  heightPx: integer().notNull(),
  sourceType: text({ enum: ['image', 'pdfPage'] }).notNull(),
  sourcePage: integer(),
};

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
    ...sheetColumns,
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
    pinX: real(),
    pinY: real(),
    balloonX: real(),
    balloonY: real(),
    jointType: text(),
    process: text(),
    welders: text(JSON_TEXT).$type<Welder[]>().notNull(),
    size: text(),
    specRef: text(),
    weldType: text(),
    wps: text(),
    heatNumbers: text(JSON_TEXT).$type<string[]>().notNull(),
    weldDate: text(),
    spool: text(),
    location: text(),
    shopOrField: text(),
    material: text(),
    thickness: text(),
    remarks: text(),
    loggedDrawing: text(),
    cutOutOn: text(),
    replacesId: text().references((): AnySQLiteColumn => welds.id, { onDelete: 'set null' }),
    createdAt: text().notNull(),
    // The rest follow from the weld and its history: see `derivedColumns`.
    codeKey: text().notNull(),
    sortKey: text().notNull(),
    searchKey: text().notNull(),
    welderKeys: text(JSON_TEXT).$type<string[]>().notNull(),
    statusMethod: text(),
    otherResults: text(JSON_TEXT).$type<MethodResult[]>().notNull(),
    followUpDue: text(),
    listedUnder: text(JSON_TEXT).$type<Id[]>().notNull(),
    statusId: text()
      .notNull()
      .references(() => statusLabels.id),
  },
  (table) => [
    uniqueIndex('welds_by_code').on(table.projectId, table.codeKey, table.drawingId),
    index('welds_by_age').on(table.projectId),
    index('welds_by_standing').on(table.projectId, table.listedUnder, table.drawingId),
    index('welds_by_follow_up').on(table.projectId, table.followUpDue),
    index('welds_by_replaced').on(table.replacesId),
    index('welds_in_order').on(table.projectId, table.sortKey),
    index('welds_by_drawing').on(table.drawingId, table.sortKey),
  ],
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
  },
  (table) => [index('revisions_by_drawing').on(table.drawingId, table.sequence)],
);

/** Where each pin was when its revision ended. */
export const revisionPins = sqliteTable(
  'revision_pins',
  {
    revisionId: text()
      .notNull()
      .references(() => revisions.id, CASCADE),
    weldId: text()
      .notNull()
      .references(() => welds.id, CASCADE),
    pinX: real(),
    pinY: real(),
    balloonX: real(),
    balloonY: real(),
  },
  (table) => [
    primaryKey({ columns: [table.revisionId, table.weldId] }),
    index('revision_pins_by_weld').on(table.weldId),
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
    reportNumber: text(),
    discontinuities: text(JSON_TEXT).$type<string[]>().notNull(),
    repair: text(JSON_TEXT).$type<Repair>(),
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
    dispositionName: text(),
    statusId: text().references(() => statusLabels.id),
    statusName: text(),
    inspectorName: text().notNull(),
    inspectorCert: text(),
    welders: text(JSON_TEXT).$type<Welder[]>().notNull(),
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
    number: text().notNull(),
    title: text().notNull(),
    generatedAt: text().notNull(),
    /** Null for a draft. */
    issuedAt: text(),
    pdfPath: text(),
    pageCount: integer().notNull(),
    byteCount: integer().notNull(),
    format: text(JSON_TEXT).$type<ReportFormat>().notNull(),
    /** What `basisOf` gave when the report was made; null once it is issued. */
    basis: text(),
    includedDrawingIds: text({ mode: 'json' }).$type<string[]>().notNull(),
    signaturePath: text(),
    /** A draft's welds, each with the entries and hand-set statuses that it prints. */
    printedIds: text(JSON_TEXT).$type<Record<Id, Id[]>>().notNull(),
  },
  (table) => [index('reports_by_project').on(table.projectId)],
);

/** Each weld, entry and hand-set status that an issued report printed: see `amendments.ts`. */
export const printedRecords = sqliteTable(
  'printed_records',
  {
    id: text().primaryKey(),
    projectId: text()
      .notNull()
      .references(() => projects.id, CASCADE),
    weldId: text().notNull(),
    reportNumbers: text(JSON_TEXT).$type<string[]>().notNull(),
    record: text(JSON_TEXT).$type<PrintedRecord>().notNull(),
  },
  (table) => [index('printed_records_by_project').on(table.projectId)],
);

/** They outlast their weld and its drawing, so those IDs are no foreign keys. */
export const amendments = sqliteTable(
  'amendments',
  {
    id: text().primaryKey(),
    projectId: text()
      .notNull()
      .references(() => projects.id, CASCADE),
    weldId: text().notNull(),
    weldCode: text().notNull(),
    drawingId: text(),
    drawingName: text(),
    entryName: text(),
    madeAt: text().notNull(),
    isDeletion: integer(BOOLEAN).notNull(),
    changes: text(JSON_TEXT).$type<Change[]>().notNull(),
    reportNumbers: text(JSON_TEXT).$type<string[]>().notNull(),
  },
  (table) => [
    index('amendments_by_project').on(table.projectId),
    index('amendments_by_weld').on(table.weldId),
  ],
);

/** Apart from the welds, since only an import reads it. */
export const loggedWelds = sqliteTable('logged_welds', {
  id: text()
    .primaryKey()
    .references(() => welds.id, CASCADE),
  last: text(JSON_TEXT).$type<LastLogged>().notNull(),
});

export const logMappings = sqliteTable('log_mappings', {
  headingsKey: text().primaryKey(),
  mapping: text(JSON_TEXT).$type<SavedMapping>().notNull(),
});

/** Only the lists that the user has edited. */
export const pickLists = sqliteTable('pick_lists', {
  name: text().primaryKey(),
  words: text(JSON_TEXT).$type<string[]>().notNull(),
});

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

/** How far a project had got when it was last backed up. */
export const lastBackups = sqliteTable('last_backups', {
  projectId: text()
    .primaryKey()
    .references(() => projects.id, CASCADE),
  backedUpAt: text().notNull(),
  changeCount: integer().notNull(),
});

/** What was typed into a form and not saved yet, by the form's place. */
export const formDrafts = sqliteTable('form_drafts', {
  key: text().primaryKey(),
  draft: text(JSON_TEXT).$type<FormDraft>().notNull(),
});

export const formDraftFiles = sqliteTable('form_draft_files', {
  draftKey: text()
    .notNull()
    .references(() => formDrafts.key, CASCADE),
  path: text().notNull(),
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
  revisions.imagePath,
  revisions.thumbnailPath,
  revisions.pdfPath,
  photos.path,
  photos.smallPath,
  reports.pdfPath,
  reports.signaturePath,
  branding.logoPath,
  formDraftFiles.path,
];
