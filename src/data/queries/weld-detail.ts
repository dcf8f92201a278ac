import type { Drawing, FullEntry, Id, Weld } from '@/domain/records';
import { shortDrawingName } from '@/domain/records/wording';
import type { Amendment } from '@/domain/reports/amendment';
import type { StatusRules } from '@/domain/statuses/weld-status';

import type { Db } from '../store';
import { getDrawingOfWeld } from './drawings/drawings';
import { getFullHistory, type History } from './entries';
import { listWeldAmendments } from './reports/amendments';
import { getStageInHand } from './statuses/stage-in-hand';
import { getStatusRules } from './statuses/status-rules';
import { getWeld, listReplacements } from './welds/welds';

export interface WeldDetail {
  weld: Weld;
  history: History<FullEntry>;
  amendments: Amendment[];
  drawing: Drawing | null;
  /** The cut-out weld that this one replaces. */
  replaced: Weld | null;
  replacements: Weld[];
  rules: StatusRules;
  stageInHand: string;
}

/** Where IDs restart on each drawing, a weld's ID alone does not say which it is. */
export const drawingNameOf = ({ weld, drawing }: WeldDetail): string | null =>
  drawing ? shortDrawingName(drawing) : weld.loggedDrawing;

/** All that Weld detail and the entry form show, so that each renders once. */
export async function getWeldDetail(db: Db, id: Id): Promise<WeldDetail | null> {
  const [weld, history, amendments, drawing] = await Promise.all([
    getWeld(db, id),
    getFullHistory(db, id),
    listWeldAmendments(db, id),
    getDrawingOfWeld(db, id),
  ]);
  if (!weld) return null;
  const [replaced, replacements, rules, stageInHand] = await Promise.all([
    weld.replacesId ? getWeld(db, weld.replacesId) : null,
    weld.cutOutOn ? listReplacements(db, id) : [],
    getStatusRules(db, weld.projectId),
    getStageInHand(db, weld.projectId),
  ]);
  return { weld, history, amendments, drawing, replaced, replacements, rules, stageInHand };
}
