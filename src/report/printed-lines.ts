import { weldHistory, type HistoryLine } from '@/domain/history';
import type { FullEntry, Photo } from '@/domain/records';
import type { ReportChoices, ReportWeld } from '@/domain/report';
import { handStatusHasEnded } from '@/domain/status';

/**
 * What a weld's record shows, oldest first. Without history that is the latest entry of each
 * method, since a visual Accept must not hide an RT Reject, and a hand-set status still in force.
 */
export function printedLines(
  { entries, byHand }: ReportWeld,
  { hasHistory }: ReportChoices,
): HistoryLine<FullEntry>[] {
  const lines = weldHistory(entries, byHand);
  if (hasHistory) return lines;
  const latest = new Map(lines.map((line) => [line.entry?.method, line]));
  return lines.filter(
    (line) =>
      latest.get(line.entry?.method) === line &&
      !(line.hand && handStatusHasEnded(line.hand, entries)),
  );
}

export const printedPhotos = (entry: FullEntry, { hasPhotos }: ReportChoices): Photo[] =>
  hasPhotos ? entry.photos : [];
