import { includedAttachments, packAttachments, type PackagePreset } from './package';
import type { CitedAttachment } from '../attachments/citations';
import type { StatusLabel } from '../records';
import { countOf, fileSize, firstFew, joinParts } from '../records/wording';
import { PENDING } from '../statuses/fixed-statuses';
import { totalOf, type Tally } from '../statuses/tally';

/** What a package would hold, for its builder. */
export interface PackageExtent {
  tally: Tally;
  attachments: CitedAttachment[];
  /** Report numbers that its entries give, none of which has a file attached. */
  unattachedReports: string[];
  outstanding: string[];
}

/** `60 welds · 12 attachments (4.3 MB)` */
export function extentText({ tally, attachments }: PackageExtent, preset: PackagePreset): string {
  const included = includedAttachments(packAttachments(attachments, preset));
  const bytes = included.reduce((sum, { byteCount }) => sum + byteCount, 0);
  return joinParts(
    countOf(totalOf(tally), 'weld'),
    included.length > 0 && `${countOf(included.length, 'attachment')} (${fileSize(bytes)})`,
  );
}

export function packageWarnings(
  { tally, unattachedReports, outstanding }: PackageExtent,
  statuses: readonly StatusLabel[],
): string[] {
  if (totalOf(tally) === 0) return ['No weld matches these choices.'];
  const unfinished = statuses
    .filter(({ id, isOpenItem }) => (isOpenItem || id === PENDING) && tally[id])
    .map(({ id, name }) => `${tally[id]} ${name}`);
  return [
    unfinished.length > 0 && `Among these welds: ${unfinished.join(', ')}.`,
    ...outstanding.map((words) => `${words}.`),
    unattachedReports.length > 0 && `No file is attached for ${firstFew(unattachedReports, 6)}.`,
  ].filter((line) => line !== false);
}
