import { groupBy } from '@/lib/group-by';

import type { IncomingCount, MergePreview } from './merge';
import { filesText } from '../backup/missing-files';
import { countOf, joinParts } from '../records/wording';
import { CUT_OUT, PENDING } from '../statuses/fixed-statuses';
import { changedCount, type StatusChange } from '../statuses/status-changes';

export const hasNothingNew = ({ incoming, questions, foundFiles }: MergePreview): boolean =>
  incoming.length + questions.length + foundFiles.length === 0;

/** The changes to a status that passes a weld, such as Accepted. Those of new welds come last. */
export function passingChanges(preview: MergePreview): StatusChange[] {
  const passing = preview.statuses.flatMap(({ id, name, isOpenItem }) =>
    isOpenItem || id === PENDING || id === CUT_OUT.id ? [] : name,
  );
  return [...preview.statusChanges, ...preview.newWelds].filter(({ to }) => passing.includes(to));
}

/** `2 welds become Accepted · 1 open item ends · 1 deletion`; empty where there is none of these. */
export function cautionText(preview: MergePreview): string {
  const { endedItems, deletions, renumbered } = preview;
  return joinParts(
    ...[...groupBy(passingChanges(preview), ({ to }) => to)].map(
      ([to, changes]) => `${countOf(changedCount(changes), 'weld becomes', 'welds become')} ${to}`,
    ),
    endedItems.length > 0 && countOf(endedItems.length, 'open item ends', 'open items end'),
    deletions.length > 0 && countOf(deletions.length, 'deletion'),
    renumbered.length > 0 && countOf(renumbered.length, 'weld ID changes', 'weld IDs change'),
  );
}

/** `3 new, 1 deleted` */
export const incomingText = ({ added, changed, deleted }: IncomingCount): string =>
  Object.entries({ new: added, changed, deleted })
    .flatMap(([word, count]) => (count > 0 ? countOf(count, word, word) : []))
    .join(', ');

export function missingFilesText({ missingFiles }: MergePreview): string | null {
  if (missingFiles.length === 0) return null;
  return `Neither here nor in this file: ${filesText(missingFiles)}. Every record still merges. To get what is missing, merge a full backup from the other device. Or use Send changes here: once they have merged that, their next file holds it.`;
}

export function lackedFilesText({ lackedThere }: MergePreview): string | null {
  if (lackedThere.length === 0) return null;
  return `The other device lacks ${filesText(lackedThere)}. Merge, and your next Send changes holds what it lacks.`;
}

export function repeatedNumbersText({ repeatedNumbers }: MergePreview): string | null {
  if (repeatedNumbers.length === 0) return null;
  return `Both devices issued a paper numbered ${repeatedNumbers.join(', ')}. An issued paper never changes, so both are kept. Tell whoever received them, and see that the devices’ prefixes differ in Edit project.`;
}

export function mergedText(preview: MergePreview): string {
  const done = hasNothingNew(preview) ? 'Merged, with nothing new.' : 'Merged.';
  const isOwed = preview.hasWorkToSend || preview.lackedThere.length > 0;
  return isOwed ? `${done} Send changes back, so that both devices agree.` : done;
}
