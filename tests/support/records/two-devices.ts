import type { MergeQuestion } from '@/domain/merge/merge';

import { openSmallJob, openTestStore } from './small-job';
import { backUp, merge, restore, sendChanges } from '../store/backups';
import type { NodeStore } from '../store/node-store';

type SmallJob = Awaited<ReturnType<typeof openSmallJob>>;

/** The small job on a phone, and restored on a laptop after `prepare`. */
export async function openTwoDevices(prepare?: (job: SmallJob) => Promise<unknown>) {
  const job = await openSmallJob();
  await prepare?.(job);
  const [phone, laptop] = [job.store, await openTestStore()];
  await restore(laptop, await backUp(phone, job.projectId));
  const send = async (
    from: NodeStore,
    to: NodeStore,
    answerTo?: (question: MergeQuestion) => string,
  ) => merge(to, await sendChanges(from, job.projectId), answerTo);
  return { ...job, phone, laptop, send };
}

export const valuesOn = (store: NodeStore, select: string) => [
  ...(store.sqlite.prepare(`SELECT ${select}`).pluck().all() as string[]),
];
