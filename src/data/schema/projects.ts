import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { SamplingPlan, StageRule } from '@/domain/records';
import type { Examination } from '@/domain/records/examination';
import type { OwnFields } from '@/domain/records/own-fields';

import { BOOLEAN, JSON_TEXT } from './options';

export const inspectors = sqliteTable('inspectors', {
  id: text().primaryKey(),
  name: text().notNull(),
  certNumber: text(),
  certExpiry: text(),
  company: text(),
  signaturePath: text(),
  sealPath: text(),
  isFromFile: integer(BOOLEAN).notNull().default(false),
  /** What a file brought. Nothing shows or prints them until the user says "I am this person". */
  heldSignaturePath: text(),
  heldSealPath: text(),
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
  permitNumber: text(),
  inspectorId: text()
    .notNull()
    .references(() => inspectors.id),
  asksInspector: integer(BOOLEAN).notNull().default(false),
  numberPrefix: text(),
  otherPrefixes: text(JSON_TEXT).$type<string[]>().notNull().default([]),
  startDate: text(),
  scopeNotes: text(),
  examination: text(JSON_TEXT).$type<Examination>().notNull().default({}),
  weldIdScope: text({ enum: ['project', 'drawing'] })
    .notNull()
    .default('project'),
  requiredStages: text(JSON_TEXT).$type<string[]>().notNull().default(['VT']),
  stageRules: text(JSON_TEXT).$type<StageRule[]>().notNull().default([]),
  /** The longest gap that the user allows between a welder's welds of one process. */
  continuityMonths: integer(),
  ownFields: text(JSON_TEXT).$type<OwnFields>().notNull().default({}),
  asksRequiredStages: integer(BOOLEAN).notNull().default(false),
  isSample: integer(BOOLEAN).notNull().default(false),
  createdAt: text().notNull(),
  updatedAt: text().notNull(),
  sampling: text(JSON_TEXT).$type<SamplingPlan>(),
  changeCount: integer().notNull().default(0),
  isArchived: integer(BOOLEAN).notNull().default(false),
});
