import { sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { CASCADE } from './options';
import { projects } from './projects';

/** A project has one, under the project's own ID. */
export const finalLetters = sqliteTable('final_letters', {
  id: text()
    .primaryKey()
    .references(() => projects.id, CASCADE),
  addressee: text(),
  subject: text(),
  statement: text(),
  copiesTo: text(),
});
