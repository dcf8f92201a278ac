import type { Id } from '@/domain/records';
import type { ReportWeld } from '@/domain/report';
import { noPause } from '@/domain/slices';

import type { Db } from '../store';
import { handStatusesOf, listFullEntries } from './entries';
import { listWeldsById } from './welds';

/** An answer is taken in all at once, and a whole project's would hold the screen for seconds. */
const WELDS_AT_ONCE = 200;

/** In the order given, each with its whole history. */
export async function listFullWelds(
  db: Db,
  ids: readonly Id[],
  pause = noPause,
): Promise<ReportWeld[]> {
  const byId = new Map<Id, ReportWeld>();
  for (let start = 0; start < ids.length; start += WELDS_AT_ONCE) {
    await pause(start / ids.length);
    const some = ids.slice(start, start + WELDS_AT_ONCE);
    const [rows, entries, byHand] = await Promise.all([
      listWeldsById(db, some),
      listFullEntries(db, some),
      handStatusesOf(db, some),
    ]);
    for (const weld of rows) byId.set(weld.id, Object.assign(weld, { entries: [], byHand: [] }));
    for (const entry of entries) byId.get(entry.weldId)?.entries.push(entry);
    for (const hand of byHand) byId.get(hand.weldId)?.byHand.push(hand);
  }
  return ids.flatMap((id) => byId.get(id) ?? []);
}
