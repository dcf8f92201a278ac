import type { Draft } from '@/data/queries/reports';
import { formatInstant } from '@/domain/dates';
import { countOf, joinParts } from '@/domain/wording';

function fileSize(bytes: number): string {
  const kilobytes = Math.ceil(bytes / 1000);
  return kilobytes < 1000 ? `${kilobytes} KB` : `${(kilobytes / 1000).toFixed(1)} MB`;
}

/** `6 Jan 2027, 15:30`, and on a second line `12 pages · 4.3 MB`. */
export const describeDraft = ({ generatedAt, pageCount, byteCount }: Draft): string =>
  `${formatInstant(generatedAt)}\n${joinParts(countOf(pageCount, 'page'), fileSize(byteCount))}`;
