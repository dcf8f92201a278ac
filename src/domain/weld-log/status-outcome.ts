// What a plan does to statuses, as the preview tells it.
import type { Closing } from './closings';
import type { ImportPlan, PlannedWeld } from './import-plan';
import { drawingNameIn, withSheet } from '../drawings/drawing-numbers';
import { isCutOut, PENDING } from '../statuses/fixed-statuses';
import { groupStatusChanges, type StatusChange } from '../statuses/status-changes';
import { tallyOf, type Tally } from '../statuses/tally';
import { awaitedStages } from '../statuses/weld-status';
import { inStageOrder, isSameStage } from '../welds/stages';

export interface StatusOutcome {
  /** Of welds that the project has. Those to or from an open item come first. */
  changes: StatusChange[];
  added: Tally;
  closings: (Closing & { name: string })[];
  outranks: { name: string; sentence: string }[];
  /** Welds whose new results leave them Pending, and the stages that they await. */
  awaiting: { count: number; stages: string[] };
}

function stillAwaited({ status, newEntries }: PlannedWeld): string[] {
  if (status.statusId !== PENDING || !newEntries.some(({ statusId }) => statusId)) return [];
  return awaitedStages(status).filter(
    (stage) => !newEntries.some(({ method }) => isSameStage(method, stage)),
  );
}

export function statusOutcomeOf(plan: ImportPlan): StatusOutcome {
  const { rules, weldIdScope } = plan.basis;
  function nameOf({ code, logged }: PlannedWeld): string {
    const isIdEnough = weldIdScope === 'project' && !plan.makesIdsPerDrawing;
    const place = logged.drawing ?? logged.facts.line;
    if (isIdEnough || !place) return code;
    const { number, sheet } = drawingNameIn(withSheet(place, logged.sheet));
    return `${code} on ${withSheet(number, sheet)}`;
  }
  const urgency = ({ from, to }: StatusChange): number =>
    (rules.openStatusIds.includes(from) ? 2 : 0) + (rules.openStatusIds.includes(to) ? 1 : 0);
  const changes = plan.changed.flatMap((weld) => {
    const [from = PENDING, to] = [weld.current?.statusId, weld.status.statusId];
    return from === to ? [] : { name: nameOf(weld), from, to };
  });
  const known = [...plan.changed, ...plan.unchanged];
  // In the file's order, so that a question keeps its place once it is answered.
  const asked = known
    .filter(({ closings, status }) => closings.length > 0 && !isCutOut(status))
    .sort((a, b) => a.logged.row - b.logged.row);
  const awaited = [...plan.added, ...plan.changed].map(stillAwaited).filter(({ length }) => length);
  return {
    changes: groupStatusChanges(changes).sort((a, b) => urgency(b) - urgency(a)),
    added: tallyOf(plan.added.map(({ status }) => status)),
    closings: asked.flatMap((weld) => weld.closings.map((one) => ({ ...one, name: nameOf(weld) }))),
    outranks: known.flatMap((weld) =>
      weld.outranks.map((sentence) => ({ name: nameOf(weld), sentence })),
    ),
    awaiting: { count: awaited.length, stages: inStageOrder(awaited.flat(), rules.stageOrder) },
  };
}
