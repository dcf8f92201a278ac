import { releaseReserve } from '@/data/files/reserve';
import { NewerRecords } from '@/data/upgrades/migrate';
import { isOutOfSpace, LOW_STORAGE, rootMessage } from '@/lib/failures';
import { writeWhole } from '@/lib/write-whole';
import { databaseFiles } from '@/platform/database';
import { fileStore } from '@/platform/files';
import { restart } from '@/platform/restart';
import { sharing } from '@/platform/sharing';

import type { Problem, RecoveryAction } from './recovery-screen';

export const OTHER_TAB: Problem = {
  title: 'Open in another tab',
  advice: 'The app runs in one tab at a time. Close the other tab and this one takes over.',
};

export const EXPORT_RECORDS: RecoveryAction = {
  label: 'Export records',
  async run() {
    const { exportRecords } = await import('@/jobs/backup');
    const database = await databaseFiles();
    const zip = sharing.createTemporary('Weld-records.zip', 'application/zip');
    await sharing.share(
      await writeWhole(zip, (write) => exportRecords(database, fileStore, write)),
    );
  },
};

const KEEP_THE_APP = 'Do not remove the app or clear its data: that would erase them.';

export function launchProblemOf(error: unknown): Problem {
  const retry = isOutOfSpace(error) ? () => releaseReserve(fileStore).finally(restart) : restart;
  const actions: RecoveryAction[] = [
    { label: 'Try again', kind: 'main', run: retry },
    EXPORT_RECORDS,
  ];
  if (error instanceof NewerRecords)
    return { title: 'Update the app', advice: `${error.message} ${KEEP_THE_APP}`, actions };
  const title = 'Your records did not open';
  if (isOutOfSpace(error)) return { title, advice: LOW_STORAGE, actions };
  return {
    title,
    advice: `They were left exactly as they are. If trying again does not help, export them, so that they can be repaired. ${KEEP_THE_APP}`,
    detail: rootMessage(error),
    actions,
  };
}
