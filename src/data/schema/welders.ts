import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { CASCADE } from './options';
import { projects } from './projects';

/** What the user has said of a welder. A stamp that is only in use on welds has no row. */
export const welderProfiles = sqliteTable(
  'welder_profiles',
  {
    id: text().primaryKey(),
    projectId: text()
      .notNull()
      .references(() => projects.id, CASCADE),
    stamp: text().notNull(),
    name: text(),
    company: text(),
  },
  (table) => [index('welder_profiles_by_project').on(table.projectId)],
);

export const welderQualifications = sqliteTable(
  'welder_qualifications',
  {
    id: text().primaryKey(),
    welderId: text()
      .notNull()
      .references(() => welderProfiles.id, CASCADE),
    sortOrder: integer().notNull(),
    process: text(),
    description: text(),
    expiresOn: text(),
  },
  (table) => [index('welder_qualifications_by_welder').on(table.welderId)],
);

/** The stamps that were merged into a welder's. A log that still has one is read as that welder. */
export const welderSpellings = sqliteTable(
  'welder_spellings',
  {
    id: text().primaryKey(),
    welderId: text()
      .notNull()
      .references(() => welderProfiles.id, CASCADE),
    stamp: text().notNull(),
  },
  (table) => [index('welder_spellings_by_welder').on(table.welderId)],
);
