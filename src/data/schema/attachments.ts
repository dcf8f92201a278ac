import { index, integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { entries } from './entries';
import { CASCADE } from './options';
import { projects } from './projects';
import { welderProfiles } from './welders';

export const attachments = sqliteTable(
  'attachments',
  {
    id: text().primaryKey(),
    projectId: text()
      .notNull()
      .references(() => projects.id, CASCADE),
    name: text().notNull(),
    path: text().notNull(),
    byteCount: integer().notNull(),
    addedAt: text().notNull(),
  },
  (table) => [index('attachments_by_project').on(table.projectId)],
);

export const attachmentPages = sqliteTable(
  'attachment_pages',
  {
    id: text().primaryKey(),
    attachmentId: text()
      .notNull()
      .references(() => attachments.id, CASCADE),
    pageNumber: integer().notNull(),
    path: text().notNull(),
    width: real().notNull(),
    height: real().notNull(),
  },
  (table) => [index('attachment_pages_by_attachment').on(table.attachmentId)],
);

/** With neither an entry nor a welder, it is the project that cites the attachment. */
export const attachmentLinks = sqliteTable(
  'attachment_links',
  {
    id: text().primaryKey(),
    // The first reference, since a backup finds a row's project by that one.
    attachmentId: text()
      .notNull()
      .references(() => attachments.id, CASCADE),
    entryId: text().references(() => entries.id, CASCADE),
    welderId: text().references(() => welderProfiles.id, CASCADE),
  },
  (table) => [
    index('attachment_links_by_attachment').on(table.attachmentId),
    index('attachment_links_by_entry').on(table.entryId),
    index('attachment_links_by_welder').on(table.welderId),
  ],
);

/** An attachment goes with the last record that cites it. A trigger also sees what a cascade deletes. */
export const UNCITED_ATTACHMENT_TRIGGER = `
  CREATE TEMP TRIGGER IF NOT EXISTS attachment_uncited AFTER DELETE ON attachment_links BEGIN
    DELETE FROM attachments WHERE id = old.attachmentId
    AND NOT EXISTS (SELECT 1 FROM attachment_links WHERE attachmentId = old.attachmentId);
  END`;
