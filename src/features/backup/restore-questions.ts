import type { Clash } from '@/data/backup/restore-records';
import type { StatusDifferences } from '@/domain/backup/backup';
import { filesText, MISSING_FILE_CURE } from '@/domain/backup/missing-files';
import { clashWords, differenceWords } from '@/domain/backup/restore-words';
import type { Project, StoredPath } from '@/domain/records';
import type { Switches } from '@/jobs/backup/restore-backup';
import type { Instant } from '@/lib/dates';
import { ask } from '@/ui/ask';

export function askAboutClash(
  own: Project[],
  madeAt: Instant,
  now: Instant,
): Promise<Clash | 'merge' | null> {
  return ask<Clash | 'merge'>({
    title: own.length === 1 ? 'This project is already here' : 'These projects are already here',
    message: clashWords(own, madeAt, now),
    answers: [
      { value: 'merge', label: 'Merge', kind: 'main' },
      { value: 'keep both', label: 'Keep both' },
      { value: 'replace', label: 'Replace', kind: 'danger' },
    ],
  });
}

export function askAboutStatuses(differences: StatusDifferences): Promise<Switches | null> {
  return ask<Switches>({
    title: 'Statuses differ on this device',
    message: differenceWords(differences),
    answers:
      differences.noLongerOpen.length === 0
        ? [{ value: 'device', label: 'Continue', kind: 'main' }]
        : [
            { value: 'backup', label: 'Keep them open', kind: 'main' },
            { value: 'device', label: 'Use this device’s settings' },
          ],
  });
}

export async function tellOfMissingFiles(paths: readonly StoredPath[]): Promise<void> {
  await ask({
    title: 'That was no full backup',
    message: `Every record is restored, but not ${filesText(paths)}.\n\n${MISSING_FILE_CURE}`,
    answers: [],
    cancelLabel: 'Close',
  });
}
