import { formatDate } from '@/lib/dates';
import { groupBy } from '@/lib/group-by';

import type { Id } from '../records';
import {
  followUpDay,
  FULL_REPORT,
  type ReportChoices,
  type ReportSnapshot,
  type ReportWeld,
} from './report';
import { isCutOut, PENDING } from '../statuses/fixed-statuses';
import { awaitedStages } from '../statuses/weld-status';
import { inStageOrder, isSameStage } from '../welds/stages';

/** Takes only the paper and the signature, so that no filter can hide what is open. */
export function letterChoices(projectId: Id, chosen: ReportChoices): ReportChoices {
  const { paper, mapPaper, photosPerRow, signature, hasSeal } = chosen;
  return {
    ...FULL_REPORT,
    ...{ paper, mapPaper, photosPerRow, signature, hasSeal },
    preset: { kind: 'letter', recordId: projectId },
    hasPhotos: false,
    hasHistory: false,
  };
}

export interface Awaited {
  /** `RT`, `Follow-up by 8 Jan 2027` */
  what: string;
  welds: ReportWeld[];
}

type AwaitedKind = 'stages' | 'followUps' | 'replacements';

/** All that welds still wait for, besides the closing of their open items. No list is empty of welds. */
export function awaitedOf(snapshot: ReportSnapshot): Record<AwaitedKind, Awaited[]> {
  const { welds, stageOrder } = snapshot;
  const those = (what: string, isOne: (weld: ReportWeld) => boolean): Awaited[] =>
    welds.some(isOne) ? [{ what, welds: welds.filter(isOne) }] : [];
  const replaced = new Set(welds.map(({ replacesId }) => replacesId));
  const today = followUpDay(snapshot);
  return {
    stages: [
      ...inStageOrder(welds.flatMap(awaitedStages), stageOrder).flatMap((stage) =>
        those(stage, (weld) => awaitedStages(weld).some((each) => isSameStage(each, stage))),
      ),
      // A project may require no stage.
      ...those('A result', (weld) => weld.statusId === PENDING && awaitedStages(weld).length === 0),
    ],
    followUps: [...groupBy(welds, ({ followUpDue }) => followUpDue ?? '')]
      .filter(([day]) => day !== '')
      .sort(([a], [b]) => (a < b ? -1 : 1))
      .map(([day, due]) => ({
        what: `Follow-up by ${formatDate(day)}${day < today ? ', overdue' : ''}`,
        welds: due,
      })),
    replacements: those('Replacement of a cut-out', (w) => isCutOut(w) && !replaced.has(w.id)),
  };
}
