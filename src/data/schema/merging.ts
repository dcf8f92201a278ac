// What lets two copies of a project merge. A record is named by its key: see `keyOf`.
import { index, integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { BackupRow } from '@/domain/backup/backup';
import type { HeldLine } from '@/domain/deleted/held-lines';
import type { Stamps } from '@/domain/merge/stamp';
import type { Id } from '@/domain/records';
import type { Instant } from '@/lib/dates';

import { CASCADE, JSON_TEXT } from './options';
import { projects } from './projects';

const ofProject = {
  projectId: text()
    .notNull()
    .references(() => projects.id, CASCADE),
};

/** How many of each device's changes this copy holds. */
export const seenChanges = sqliteTable(
  'seen_changes',
  { ...ofProject, deviceId: text().notNull(), count: integer().notNull() },
  (table) => [primaryKey({ columns: [table.projectId, table.deviceId] })],
);

/** Only for records that were edited or deleted. The row outlasts its record. */
export const recordStamps = sqliteTable(
  'record_stamps',
  {
    key: text().primaryKey(),
    ...ofProject,
    stamps: text(JSON_TEXT).$type<Stamps>().notNull(),
    /** The record that it was deleted along with, and comes back with. */
    wentWith: text(),
  },
  (table) => [
    index('record_stamps_by_project').on(table.projectId),
    index('record_stamps_by_went_with').on(table.wentWith),
  ],
);

/** For a weld: the revision that its pin was placed on, and how that was turned. */
export interface PlacedOn {
  sheetId?: Id;
  quarterTurns?: number;
}

export interface Deletion extends PlacedOn {
  deletedAt: Instant;
  deletedBy: string;
  /** For a weld or an entry: the lines of the weld's history that stood together with it. */
  heldLines?: HeldLine[];
  /** For a cut-out weld: the welds that replaced it. */
  replacementIds?: Id[];
  /** For a replacement: its cut-out, which was deleted before it and has come back since. */
  replacesId?: Id;
  /** Two devices each made this record, and a merge joined it to that one. It is not listed. */
  joinedTo?: Id;
}

/** Recently deleted: each record's row as a backup would hold it. */
export const deletedRecords = sqliteTable(
  'deleted_records',
  {
    key: text().primaryKey(),
    ...ofProject,
    row: text(JSON_TEXT).$type<BackupRow>().notNull(),
    deletion: text(JSON_TEXT).$type<Deletion>().notNull(),
    // The files that the row names, which stay while it does.
    firstPath: text(),
    secondPath: text(),
    thirdPath: text(),
  },
  (table) => [index('deleted_records_by_project').on(table.projectId)],
);

/** Recently deleted: a field's value that lost to another in a merge. */
export const lostValues = sqliteTable(
  'lost_values',
  {
    id: text().primaryKey(),
    ...ofProject,
    recordKey: text().notNull(),
    field: text().notNull(),
    /** As `Field.valuesIn` gives them. */
    lost: text(JSON_TEXT).$type<BackupRow>().notNull(),
    path: text(),
    placedOn: text(JSON_TEXT).$type<PlacedOn>(),
    // In words, as they were at the merge.
    subject: text().notNull(),
    label: text().notNull(),
    words: text().notNull(),
    heldBy: text().notNull(),
    lostAt: text().notNull(),
  },
  (table) => [index('lost_values_by_project').on(table.projectId)],
);
