// The table of a Daily: what was recorded on which welds, with like results on one line.
import { dayOf, formatDate, type CalendarDate } from '@/lib/dates';
import { groupBy } from '@/lib/group-by';
import { mapInSlices, noProgress, type Progress } from '@/lib/progress';

import { followUpDay, type ReportSnapshot, type ReportWeld } from './report';
import { inspectionsOfStage, isInPeriod, itemReinspected, printedLines } from './report-lines';
import { findingOf } from './report-open-items';
import { entryAuthor } from '../entries/entry-author';
import { ENTRY_KIND_NAMES, SET_BY_HAND } from '../entries/history';
import type { FullEntry, HandStatus, Id } from '../records';
import { joinParts, revisionText } from '../records/wording';
import { closingRemarks } from '../statuses/closing-entries';
import { isImported, isNote } from '../statuses/entry-order';
import { CUT_OUT, openStatusIds } from '../statuses/fixed-statuses';
import { isOpenAmong } from '../statuses/open-items';
import { currentResults } from '../statuses/stage-results';
import { awaitingWords, openItemName } from '../statuses/status-words';
import { stageKey } from '../welds/stages';
import { repairText } from '../welds/weld-facts';

/** What one entry, hand-set status or cut-out says. */
interface Result {
  day: CalendarDate;
  stage: string;
  /** The disposition, in its words at that time. */
  words: string;
  /** False once something later has taken its place, and for an imported result that does not count. */
  stands: boolean;
  remarks: string;
  /** Who made it. Two profiles may have one name. */
  inspectorId?: Id | null;
}

export interface DailyLine extends Result {
  /** In list order, all of one drawing and of one status. */
  welds: [ReportWeld, ...ReportWeld[]];
  /** Their current status, if they have been opened or cut out since. */
  laterStatusId: Id | undefined;
  /** Given only where every weld of the line has the same. */
  finding: string;
}

type Found = Result & { finding: string };

function entryResult(entry: FullEntry, weld: ReportWeld, snapshot: ReportSnapshot): Found {
  const openIds = openStatusIds(snapshot.statuses);
  const isOpen = isOpenAmong(openIds);
  const { leftOut, openItems } = currentResults(weld, openIds);
  const ofStage = inspectionsOfStage(entry, weld, openIds);
  const at = ofStage.indexOf(entry);
  const before = itemReinspected(entry, weld, openIds);
  const isSuperseded =
    at >= 0 && ofStage.slice(at + 1).some(({ statusId }) => statusId !== entry.statusId);
  const revision = snapshot.drawings.find(({ id }) => id === weld.drawingId)?.revision;
  const isOwn = entry.inspectorId === snapshot.inspector.id && !entry.technicianName;
  const finding = findingOf({ ...entry, importedFrom: null });
  return {
    day: dayOf(entry.performedAt),
    stage: entry.method,
    words: [
      isNote(entry) ? ENTRY_KIND_NAMES.note : (entry.dispositionName ?? 'No disposition'),
      ...(isSuperseded ? ['superseded'] : []),
      ...(leftOut.includes(entry) ? ['not counted'] : []),
    ].join(', '),
    stands: !isSuperseded && !leftOut.includes(entry),
    inspectorId: entry.inspectorId,
    finding: isOpen(entry) ? '' : finding,
    remarks: joinParts(
      before && `Follows the ${openItemName(before)}`,
      ...closingRemarks(entry, weld, openIds),
      entry.repair && repairText(entry.repair),
      !isOwn && (isImported(entry) ? entry.inspectorName : `By ${entryAuthor(entry)}`),
      entry.reportNumber && `Report ${entry.reportNumber}`,
      entry.drawingRevision &&
        entry.drawingRevision !== revision &&
        `On ${revisionText(entry.drawingRevision)}`,
      !isOpen(entry) && entry.followUpDate && `Follow-up ${formatDate(entry.followUpDate)}`,
      // What was wrong with a weld is never folded away: it is here, or under Open items.
      isOpen(entry) && !(isOpen(weld) && openItems.includes(entry)) && finding,
    ),
  };
}

function handResult(set: HandStatus, weld: ReportWeld, { statuses }: ReportSnapshot): Found {
  const stands = currentResults(weld, openStatusIds(statuses)).handStatus === set;
  const isCurrent = stands || weld.statusId === set.statusId;
  return {
    day: dayOf(set.setAt),
    stage: '',
    words: isCurrent ? set.statusName : `${set.statusName}, superseded`,
    stands: isCurrent,
    remarks: SET_BY_HAND,
    finding: '',
  };
}

function resultsOf(weld: ReportWeld, snapshot: ReportSnapshot): Found[] {
  const results = printedLines(weld, snapshot).flatMap(({ id, handStatus }) => {
    const entry = weld.entries.find((each) => each.id === id);
    if (entry) return entryResult(entry, weld, snapshot);
    return handStatus ? handResult(handStatus, weld, snapshot) : [];
  });
  const bare = { stage: '', stands: true, remarks: '', finding: '' };
  if (weld.cutOutOn && isInPeriod(weld.cutOutOn, snapshot.choices))
    results.push({ ...bare, day: weld.cutOutOn, words: CUT_OUT.name });
  // Every weld that is counted and mapped has a line.
  if (results.length > 0) return results;
  return [{ ...bare, day: followUpDay(snapshot), words: 'No entry' }];
}

/** By day, then by first weld. Welds share a line only if all that it says is true of each. */
export async function dailyLines(
  snapshot: ReportSnapshot,
  progress: Progress = noProgress,
): Promise<DailyLine[]> {
  const byWeld = await mapInSlices(snapshot.welds, progress, (weld) => {
    const laterStatusId = snapshot.daily?.laterStatusIds[weld.id];
    return resultsOf(weld, snapshot).map(({ finding, ...own }) => {
      const result = { ...own, laterStatusId };
      const drawing = weld.drawingId ?? weld.loggedDrawing;
      const like = { ...result, stage: stageKey(result.stage) };
      const key = JSON.stringify([like, drawing, weld.statusId, awaitingWords(weld)]);
      return { result, finding, weld, key };
    });
  });
  return [...groupBy(byWeld.flat(), ({ key }) => key).values()]
    .flatMap(([first, ...rest]): DailyLine[] => {
      if (!first) return [];
      const others = new Set(rest.flatMap(({ weld }) => (weld === first.weld ? [] : weld)));
      const isShared = rest.every(({ finding }) => finding === first.finding);
      return [
        { ...first.result, welds: [first.weld, ...others], finding: isShared ? first.finding : '' },
      ];
    })
    .sort((a, b) => Number(a.day > b.day) - Number(a.day < b.day));
}
