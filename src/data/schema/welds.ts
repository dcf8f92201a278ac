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

import type { StageResult, Welder } from '@/domain/records';
import type { OwnValues } from '@/domain/records/own-fields';
import type { LastLogged } from '@/domain/weld-log/weld-log';

import { drawings, revisions } from './drawings';
import { BOOLEAN, CASCADE, JSON_TEXT } from './options';
import { projects } from './projects';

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
    line: text(),
    spool: text(),
    testPackage: text(),
    location: text(),
    shopOrField: text(),
    material: text(),
    thickness: text(),
    remarks: text(),
    ownValues: text(JSON_TEXT).$type<OwnValues>().notNull().default({}),
    loggedDrawing: text(),
    requiredStages: text(JSON_TEXT).$type<string[]>().notNull().default([]),
    cutOutOn: text(),
    replacesId: text().references((): AnySQLiteColumn => welds.id, { onDelete: 'set null' }),
    createdAt: text().notNull(),
    /** False for a weld that a merge brought, which the next ID and carried values pass over. */
    isMadeHere: integer(BOOLEAN).notNull().default(true),
    // The rest follow from the weld and its history: see `derivedColumns`.
    codeKey: text().notNull(),
    sortKey: text().notNull(),
    searchKey: text().notNull(),
    welderKeys: text(JSON_TEXT).$type<string[]>().notNull(),
    followUpDue: text(),
    /** No foreign key, since Cut out is not one of the user's labels. */
    statusId: text().notNull(),
    stages: text(JSON_TEXT).$type<StageResult[]>().notNull().default([]),
    /** Each awaited stage by its `stageKey`, since two welds may spell one stage differently. */
    awaited: text(JSON_TEXT).$type<string[]>().notNull().default([]),
  },
  (table) => [
    // With the ID as typed, since older records may hold two IDs that now have one key.
    uniqueIndex('welds_by_code').on(table.projectId, table.codeKey, table.drawingId, table.code),
    index('welds_by_age').on(table.projectId, table.isMadeHere),
    index('welds_by_status').on(table.projectId, table.statusId, table.drawingId),
    index('welds_by_awaited').on(table.projectId, table.awaited),
    index('welds_by_follow_up').on(table.projectId, table.followUpDue),
    index('welds_by_replaced').on(table.replacesId),
    index('welds_in_order').on(table.projectId, table.sortKey),
    index('welds_by_drawing').on(table.drawingId, table.sortKey),
  ],
);

/** Where each pin was when its revision stopped being current, on the unturned sheet. */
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

/** What logs last said of each weld. A separate table, since only an import reads it. */
export const loggedWelds = sqliteTable('logged_welds', {
  id: text()
    .primaryKey()
    .references(() => welds.id, CASCADE),
  last: text(JSON_TEXT).$type<LastLogged>().notNull(),
});
