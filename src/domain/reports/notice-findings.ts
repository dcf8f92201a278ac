// What a new notice starts from: the inspector's own words, as already entered on its welds.
import { groupBy } from '@/lib/group-by';

import { weldHistory } from '../entries/history';
import type { FullEntry, HandStatus, Id } from '../records';
import type { ReportWeld } from './report';
import { findingOf } from './report-open-items';
import { firstFew, measurement } from '../records/wording';
import { currentResults, isHandStatus, unansweredNotes } from '../statuses/stage-results';

export interface WeldFindings {
  id: Id;
  name: string;
  hasOpenItem: boolean;
  findings: string[];
  requirements: string[];
}

/** The paper prints every weld's findings in full, so the text only has to sum them up. */
const [MOST_LINES, MOST_NAMED] = [12, 8];

/** Its open items or, where it has none, the notes that no inspection has followed. */
function citedLines(weld: ReportWeld, openIds: readonly Id[]): (FullEntry | HandStatus)[] {
  const { openItems, results } = currentResults(weld, openIds);
  return openItems.length > 0 ? openItems : unansweredNotes(weld.entries, results);
}

/** The oldest line that a notice raised now would cite, or else the latest of the history. */
export function firstFindingId(weld: ReportWeld, openIds: readonly Id[]): Id | null {
  const cited = citedLines(weld, openIds).map(({ id }) => id);
  const history = weldHistory(weld.entries, weld.byHand, openIds);
  return (history.find(({ id }) => cited.includes(id)) ?? history.at(-1))?.id ?? null;
}

const requirementsOf = ({ specRef, dimensions }: FullEntry): (string | null)[] => [
  specRef,
  ...dimensions.map(({ label, required, unit }) =>
    required ? `${label} ${measurement({ label, value: required, required: '', unit })}` : null,
  ),
];

function wordsOf(line: FullEntry | HandStatus): string {
  if (isHandStatus(line)) return line.statusName;
  return findingOf(line) || (line.dispositionName ? `${line.method} ${line.dispositionName}` : '');
}

export function findingsOn(weld: ReportWeld, name: string, openIds: readonly Id[]): WeldFindings {
  const lines = citedLines(weld, openIds);
  const cited = lines.flatMap((line) => (isHandStatus(line) ? [] : requirementsOf(line)));
  return {
    id: weld.id,
    name,
    hasOpenItem: openIds.includes(weld.statusId),
    findings: lines.map(wordsOf).filter(Boolean),
    requirements: (cited.some(Boolean) ? cited : [weld.specRef]).flatMap((text) => text ?? []),
  };
}

/** One line for each finding. It names its welds unless they all have it. */
export function startingWords(
  welds: readonly WeldFindings[],
): Record<'description' | 'requirement', string> {
  const found = welds.flatMap(({ name, findings }) =>
    [...new Set(findings)].map((text) => ({ name, text })),
  );
  const lines = [...groupBy(found, ({ text }) => text)].map(([text, on]) => {
    const names = on.map(({ name }) => name);
    return on.length === welds.length ? text : `${firstFew(names, MOST_NAMED)}: ${text}`;
  });
  const rest = lines.length > MOST_LINES ? ['Further findings are listed with the welds.'] : [];
  return {
    description: [...lines.slice(0, MOST_LINES), ...rest].join('\n'),
    requirement: [...new Set(welds.flatMap(({ requirements }) => requirements))].join('\n'),
  };
}

/** Those with an open item, if any has one: a box drawn on the map takes in sound welds too. */
export function startingWelds(selected: readonly WeldFindings[]): readonly WeldFindings[] {
  const open = selected.filter(({ hasOpenItem }) => hasOpenItem);
  return open.length > 0 ? open : selected;
}
