import type { Id } from '@/domain/records';
import type { ReportWeld } from '@/domain/reports/report';
import { inBatches, noProgress } from '@/lib/progress';

import type { Db } from '../../store';
import { handStatusesOf, listFullEntries } from '../entries';
import { listWeldsById } from './welds';

/** In the order given, each with its whole history. */
export async function listFullWelds(
  db: Db,
  ids: readonly Id[],
  progress = noProgress,
): Promise<ReportWeld[]> {
  const byId = new Map<Id, ReportWeld>();
  await inBatches(ids, progress, async (some) => {
    const [rows, entries, byHand] = await Promise.all([
      listWeldsById(db, some),
      listFullEntries(db, some),
      handStatusesOf(db, some),
    ]);
    for (const weld of rows) byId.set(weld.id, Object.assign(weld, { entries: [], byHand: [] }));
    for (const entry of entries) byId.get(entry.weldId)?.entries.push(entry);
    for (const handStatus of byHand) byId.get(handStatus.weldId)?.byHand.push(handStatus);
  });
  return ids.flatMap((id) => byId.get(id) ?? []);
}
