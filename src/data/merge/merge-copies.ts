import type { MergeAnswers } from '@/domain/merge/merge';
import { groupBy } from '@/lib/group-by';
import { mapInSlices, type Progress } from '@/lib/progress';

import { settleClosedNotices } from './closed-notices';
import { followOwners, settleDeletions } from './deletions';
import { attachWaitingWelds } from './logged-drawings';
import { mendReferences } from './mend-references';
import { mergeRecord } from './merge-record';
import type { Comparison, Merge } from './merge-state';
import { respellStamps } from './respelled-stamps';
import { settleWeldIds } from './same-weld-ids';
import { mergeSheets } from './sheets';
import { joinTwins } from './twins';
import { settleUnseenLines } from './unseen-lines';
import { RECORD_TABLES, tableOfKey } from '../stamps/record-tables';

const STEPS = [
  settleDeletions,
  mergeSheets,
  attachWaitingWelds,
  respellStamps,
  settleWeldIds,
  joinTwins,
  mendReferences,
  followOwners,
  settleUnseenLines,
  settleClosedNotices,
];

/** Writes nothing and changes neither copy, so the preview can call it for each new answer. */
export async function mergeCopies(
  comparison: Comparison,
  answers: MergeAnswers,
  progress: Progress,
): Promise<Merge> {
  const records = new Map(comparison.here.records);
  const merge: Merge = { ...comparison, records, changed: new Set(), answers, questions: [] };
  const byTable = groupBy(comparison.differing, tableOfKey);
  for (const table of RECORD_TABLES)
    await mapInSlices(byTable.get(table) ?? [], progress, (key) => mergeRecord(merge, key));
  for (const step of STEPS) {
    await progress();
    step(merge);
  }
  return merge;
}
