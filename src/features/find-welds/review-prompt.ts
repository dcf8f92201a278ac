import { isDoubtful, type Proposal, type SheetRecords } from '@/domain/proposals/proposal';
import { logWords } from '@/domain/proposals/proposal-words';
import { joinParts } from '@/domain/records/wording';
import type { Finding } from '@/jobs/weld-finder/find-welds';

import { hasDots } from './use-findings';
import type { Prompt } from '../map/map-prompt';

/** What the search gave, held against what the log expects. */
export function reviewPrompt(
  finding: Finding,
  proposals: readonly Proposal[],
  records: SheetRecords,
): Prompt {
  const log = logWords(proposals, records);
  if (proposals.length === 0) {
    const title = hasDots(finding) ? 'Every dot has a pin' : 'No weld dots found';
    return {
      title: 'failure' in finding ? 'The search failed' : title,
      advice: log ?? 'Nothing is proposed.',
    };
  }
  const kept = proposals.filter(({ isLeftOut }) => !isLeftOut);
  const doubtful = kept.filter(isDoubtful).length;
  const counted = kept.find(({ isCounted }) => isCounted);
  return {
    title: joinParts(`${kept.length} proposed`, doubtful > 0 && `${doubtful} doubtful`),
    advice:
      log ??
      (counted ? `IDs from ${counted.code} are counted, not read.` : 'Nothing is saved yet.'),
  };
}
