import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { Id } from '@/domain/records';
import type {
  Change,
  FilterValues,
  PrintedReason,
  PrintedRecord,
  SubjectId,
} from '@/domain/reports/amendment';
import type { ReportChoices, ReportFormat } from '@/domain/reports/report';
import type { ReportKind } from '@/domain/reports/report-kinds';
import { SERIES_KEYS } from '@/domain/reports/report-series';

import { BOOLEAN, CASCADE, JSON_TEXT } from './options';
import { projects } from './projects';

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
    /** What a draft was made with; null once it is issued. */
    choices: text(JSON_TEXT).$type<ReportChoices>(),
    includedDrawingIds: text({ mode: 'json' }).$type<string[]>().notNull(),
    signaturePath: text(),
    /** A draft's welds, each with the entries and hand-set statuses that it prints. */
    printedIds: text(JSON_TEXT).$type<Record<Id, Id[]>>().notNull(),
    /** A draft's other records. */
    printedSubjects: text(JSON_TEXT).$type<SubjectId[]>().notNull().default([]),
    /** The amendments whose reasons a draft prints. */
    reasonIds: text(JSON_TEXT).$type<Id[]>(),
    /** Null in a report of version 1. */
    kind: text().$type<ReportKind>(),
    series: text({ enum: SERIES_KEYS }).notNull().default('report'),
    /** The record whose own paper it is, such as a notice. The paper outlasts it. */
    recordId: text(),
    issue: integer().notNull().default(1),
    /** Who issued it. Null in a report of version 1, or from a device that had not been told. */
    inspectorName: text(),
    /** That of the device which made it, even where the number was typed without it. */
    prefix: text(),
  },
  (table) => [index('reports_by_project').on(table.projectId)],
);

/** Each record that an issued report printed: see `amendments.ts`. */
export const printedRecords = sqliteTable(
  'printed_records',
  {
    id: text().primaryKey(),
    projectId: text()
      .notNull()
      .references(() => projects.id, CASCADE),
    subject: text(),
    weldId: text().notNull(),
    reportNumbers: text(JSON_TEXT).$type<string[]>().notNull(),
    record: text(JSON_TEXT).$type<PrintedRecord>().notNull(),
    /** Kept on the weld's own row. */
    filterValues: text(JSON_TEXT).$type<FilterValues>().notNull().default({}),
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
    subject: text(),
    weldId: text().notNull(),
    recordId: text(),
    weldCode: text().notNull(),
    drawingId: text(),
    drawingName: text(),
    entryName: text(),
    /** Above that of every amendment which its device held. Zero in version 1. */
    sequence: integer().notNull().default(0),
    madeAt: text().notNull(),
    reason: text(),
    printedReasons: text(JSON_TEXT).$type<PrintedReason[]>().notNull().default([]),
    isDeletion: integer(BOOLEAN).notNull(),
    isRestoration: integer(BOOLEAN).notNull().default(false),
    changes: text(JSON_TEXT).$type<Change[]>().notNull(),
    reportNumbers: text(JSON_TEXT).$type<string[]>().notNull(),
    filterValues: text(JSON_TEXT).$type<FilterValues>().notNull().default({}),
  },
  (table) => [
    index('amendments_by_project').on(table.projectId),
    index('amendments_by_weld').on(table.weldId),
  ],
);
