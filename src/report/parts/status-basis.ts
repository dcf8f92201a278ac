// What a reader must know to read the statuses: as of when, and by which rule.
import { countOf, joinParts } from '@/domain/records/wording';
import { statusDay, type ReportSnapshot } from '@/domain/reports/report';
import { PENDING } from '@/domain/statuses/fixed-statuses';
import { awaitedStages } from '@/domain/statuses/weld-status';
import { fieldLabel } from '@/domain/welds/project-fields';
import { inStageOrder, isSameStage } from '@/domain/welds/stages';
import { dayOf, formatDate } from '@/lib/dates';

import type { Composition } from '../composition';

/** `Current status`, `Status on 5 Jan 2027` */
export function statusHead({ choices }: ReportSnapshot): string {
  const day = statusDay(choices);
  return day ? `Status on ${formatDate(day)}` : 'Current status';
}

/** Empty unless the report is a Daily. */
export function statusTime({ choices, generatedAt }: ReportSnapshot): string {
  const day = statusDay(choices);
  if (!day) return '';
  return day < dayOf(generatedAt)
    ? `Statuses as they stood at the end of ${formatDate(day)}, by the stages required now`
    : `Statuses as they stood on ${formatDate(dayOf(generatedAt))}, when this report was made`;
}

/** `VT on 3 welds`, given each weld's stages. */
function countedStages(
  stages: readonly string[],
  { stageOrder }: ReportSnapshot,
  noun: string,
): string[] {
  return inStageOrder(stages, stageOrder).map((stage) => {
    const { length } = stages.filter((other) => isSameStage(stage, other));
    return `${stage} on ${countOf(length, noun)}`;
  });
}

export const awaitedText = (snapshot: ReportSnapshot): string =>
  joinParts(...countedStages(snapshot.welds.flatMap(awaitedStages), snapshot, 'weld')) || 'Nothing';

export function requiredText(snapshot: ReportSnapshot): string {
  const { requiredStages, stageRules } = snapshot.project;
  const ofWelds = snapshot.welds.flatMap((weld) => weld.requiredStages);
  return (
    joinParts(
      requiredStages.length > 0 && `${requiredStages.join(', ')} on every weld`,
      ...stageRules.map(
        ({ field, value, stages }) =>
          `${stages.join(', ')} where ${fieldLabel(snapshot.project, field)} is ${value}`,
      ),
      ...countedStages(ofWelds, snapshot, 'chosen weld'),
    ) || 'None'
  );
}

export const countingRule = ({ status }: Composition): string =>
  `Each weld counts once: under an open item until it is closed, else as ${status(PENDING).name} while a stage is awaited, else under its latest result.`;
