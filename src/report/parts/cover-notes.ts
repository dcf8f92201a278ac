// What the cover's totals alone would hide.
import type { ReportSnapshot } from '@/domain/report';
import { printedEntries } from '@/domain/report-lines';
import { RESULTS_DIFFER } from '@/domain/standing';
import { countOf } from '@/domain/wording';

import type { Composition } from '../composition';
import { standingText } from './standing-key';

const MOST_NAMED = 4;

/** Such a weld counts under no status, though it may well be a reject. */
export function differingResults(composition: Composition): string {
  const { snapshot, names } = composition;
  const welds = snapshot.welds.filter(({ listedUnder }) => listedUnder[0] === RESULTS_DIFFER.id);
  const lines = welds
    .slice(0, MOST_NAMED)
    .map((weld) => `Weld ${names.weld(weld)}: ${standingText(composition, weld)}`);
  const more = welds.length - lines.length;
  return [...lines, ...(more > 0 ? [`${more} more in the weld index.`] : [])].join('\n');
}

/** The inspector signs the report, but did not make these. */
export function importedEntries({ welds, choices }: ReportSnapshot): string {
  const entries = welds.flatMap((weld) => printedEntries(weld.entries, choices));
  const imported = entries.filter(({ importedFrom }) => importedFrom !== null).length;
  if (imported === 0) return '';
  const share = `${countOf(imported, 'entry', 'entries')} of ${entries.length}`;
  return `${share}, each marked as imported. They repeat the log, and are not the inspector’s own.`;
}
