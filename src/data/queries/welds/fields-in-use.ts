import { eq, sql, type SQL } from 'drizzle-orm';

import type { Id } from '@/domain/records';
import { isOwnKey } from '@/domain/records/own-fields';
import { isOfKind } from '@/domain/records/weld-fields';
import { fieldsOf, type FieldKey, type ProjectField } from '@/domain/welds/project-fields';

import { storedField } from './values-in-use';
import { welds } from '../../schema';
import type { Db } from '../../store';
import { getOwnFields } from '../projects/projects';

export interface FieldInUse extends ProjectField {
  /** About how many characters its longest value has. */
  longest: number;
}

/** A list is stored as JSON, whose brackets and keys are not shown. */
function shownLength(key: FieldKey): SQL {
  const length = sql`length(${storedField(key)})`;
  if (key === 'welders') return sql`${length} - 2 - 15 * json_array_length(${welds.welders})`;
  return !isOwnKey(key) && isOfKind(key, 'list') ? sql`${length} - 2` : length;
}

/** The fields in which any of the project's welds has a value. */
export async function listFieldsInUse(db: Db, projectId: Id): Promise<FieldInUse[]> {
  const fields = fieldsOf({ ownFields: await getOwnFields(db, projectId) });
  const lengths = fields.map(({ key }) => sql`max(${shownLength(key)})`);
  const [row = []] = await db.values<(number | null)[]>(
    sql`SELECT ${sql.join(lengths, sql`, `)} FROM ${welds} WHERE ${eq(welds.projectId, projectId)}`,
  );
  return fields
    .map((field, at) => ({ ...field, longest: row[at] ?? 0 }))
    .filter(({ longest }) => longest > 0);
}
