import { formatInstant, instantInFull, offsetOf, type Instant } from '@/lib/dates';

import type { StatusDifferences } from './backup';
import type { Project } from '../records';
import { countOf } from '../records/wording';
import { groupStatusChanges } from '../statuses/status-changes';

const WELDS_NAMED = 6;

/** Compares the project with its backup. Times name their zone unless all are in the current one. */
export function clashWords(
  own: readonly Pick<Project, 'name' | 'updatedAt'>[],
  madeAt: Instant,
  now: Instant,
): string {
  const times = [madeAt, ...own.map(({ updatedAt }) => updatedAt)];
  const when = times.every((time) => offsetOf(time) === offsetOf(now))
    ? formatInstant
    : instantInFull;
  const here = own.map(({ name, updatedAt }) => `${name}, modified ${when(updatedAt)}`).join('; ');
  return `On this device: ${here}. The backup was made ${when(madeAt)}.\n\nMerge joins the work of both, and first shows what would change. Keep both adds a separate copy. Replace removes whatever was recorded here that the backup does not hold. Issued reports stay.`;
}

export function differenceWords({ changes, noLongerOpen }: StatusDifferences): string {
  const lines = groupStatusChanges(changes).map(({ from, to, welds }) => {
    const named = welds.slice(0, WELDS_NAMED).join(', ');
    return `${from} → ${to}, ${countOf(welds.length, 'weld')}: ${named}${welds.length > WELDS_NAMED ? '…' : ''}`;
  });
  const names = noLongerOpen.map((name) => `“${name}”`).join(', ');
  const [cause, effect] =
    noLongerOpen.length === 0
      ? ['This device has other Open item switches than the backup, or another order of statuses.']
      : [
          `${names} ${noLongerOpen.length === 1 ? 'is an open item' : 'are open items'} in the backup, but not on this device.`,
          'The backup’s welds can stay open, under a separate status. Either way, your other projects do not change.',
        ];
  const list = lines.length > 0 && `With this device’s settings:\n${lines.join('\n')}`;
  return [cause, list, effect].filter(Boolean).join('\n\n');
}
