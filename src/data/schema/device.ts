import { integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { FormDraft } from '@/domain/forms/form-draft';
import type { Simulation } from '@/domain/subscription/entitlement';

import { BOOLEAN, CASCADE, JSON_TEXT } from './options';
import { projects } from './projects';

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

/** Each project's state at its last backup. */
export const lastBackups = sqliteTable('last_backups', {
  projectId: text()
    .primaryKey()
    .references(() => projects.id, CASCADE),
  backedUpAt: text().notNull(),
  changeCount: integer().notNull(),
});

export const stagesInHand = sqliteTable('stages_in_hand', {
  projectId: text()
    .primaryKey()
    .references(() => projects.id, CASCADE),
  stage: text().notNull(),
});

/** The ID under which this device stamps its changes to a project. */
export const ownDevices = sqliteTable('own_devices', {
  projectId: text()
    .primaryKey()
    .references(() => projects.id, CASCADE),
  deviceId: text().notNull(),
});

/** A project's files that came from another device or were sent to one. Send changes leaves them out. */
export const exchangedFiles = sqliteTable(
  'exchanged_files',
  {
    projectId: text()
      .notNull()
      .references(() => projects.id, CASCADE),
    path: text().notNull(),
    /** Its record came without it. A later merge brings it, if that file holds it. */
    isMissing: integer(BOOLEAN).notNull(),
  },
  (table) => [primaryKey({ columns: [table.projectId, table.path] })],
);

/** Every report number that this device has seen issued. It outlasts the project. */
export const issuedNumbers = sqliteTable(
  'issued_numbers',
  {
    seriesId: text().notNull(),
    number: text().notNull(),
    prefix: text(),
    /** It came in by a merge, so this device does not count on from it. */
    isMerged: integer(BOOLEAN).notNull().default(false),
  },
  (table) => [primaryKey({ columns: [table.seriesId, table.number] })],
);

/** A project's ID also identifies its series of report numbers, except for the copies listed here. */
export const projectCopies = sqliteTable('project_copies', {
  id: text().primaryKey(),
  seriesId: text().notNull(),
});

/** Unsaved form values, keyed by the form's route. */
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

/** Files that may have no record: see `data/files/pending-files.ts`. */
export const pendingFiles = sqliteTable('loose_files', {
  path: text().primaryKey(),
  isReleased: integer(BOOLEAN).notNull(),
});
