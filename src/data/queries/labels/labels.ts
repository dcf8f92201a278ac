import { eq } from 'drizzle-orm';

import type { PickList } from '@/domain/labels/pick-lists';
import type { Disposition, StatusLabel } from '@/domain/records';

import { getPickLists } from './pick-lists';
import { dispositions, statusLabels } from '../../schema';
import { allRows, rowBy } from '../../sql/prepared';
import type { Db } from '../../store';

/** Hidden ones too: records that use them still show them. */
export const listStatusLabels = allRows<StatusLabel>((db) =>
  db.select().from(statusLabels).orderBy(statusLabels.sortOrder),
);

export const getStatusLabel = rowBy<StatusLabel>((db, id) =>
  db.select().from(statusLabels).where(eq(statusLabels.id, id)),
);

export const listDispositions = allRows<Disposition>((db) =>
  db.select().from(dispositions).orderBy(dispositions.sortOrder),
);

export const getDisposition = rowBy<Disposition>((db, id) =>
  db.select().from(dispositions).where(eq(dispositions.id, id)),
);

/** The user's statuses, dispositions and pick-lists, which nearly every screen shows. */
export interface Labels {
  statuses: StatusLabel[];
  dispositions: Disposition[];
  pickLists: Record<PickList, string[]>;
}

export async function getLabels(db: Db): Promise<Labels> {
  const read = await Promise.all([listStatusLabels(db), listDispositions(db), getPickLists(db)]);
  return { statuses: read[0], dispositions: read[1], pickLists: read[2] };
}
