import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { Closing } from '@/domain/notices/notice';

import { CASCADE, JSON_TEXT } from './options';
import { projects } from './projects';

/** Its number and date are those of its first issue, in `reports`. */
export const notices = sqliteTable(
  'notices',
  {
    id: text().primaryKey(),
    projectId: text()
      .notNull()
      .references(() => projects.id, CASCADE),
    createdAt: text().notNull(),
    addressee: text(),
    responsibleParty: text(),
    description: text().notNull(),
    requirement: text(),
    toldWhom: text(),
    toldHow: text(),
    toldAt: text(),
    responseDue: text(),
    response: text(),
    respondedBy: text(),
    respondedOn: text(),
    correctiveAction: text(),
    disposition: text(),
    closing: text(JSON_TEXT).$type<Closing>(),
    closingSignaturePath: text(),
  },
  (table) => [index('notices_by_project').on(table.projectId)],
);

/** A notice still names a weld that was deleted, so `weldId` and `findingId` are no foreign keys. */
export const noticeWelds = sqliteTable(
  'notice_welds',
  {
    id: text().primaryKey(),
    noticeId: text()
      .notNull()
      .references(() => notices.id, CASCADE),
    sortOrder: integer().notNull(),
    weldId: text().notNull(),
    /** As it was when cited. It shows only once the weld is gone. */
    weldName: text().notNull(),
    findingId: text(),
  },
  (table) => [
    index('notice_welds_by_notice').on(table.noticeId),
    index('notice_welds_by_weld').on(table.weldId),
  ],
);
