import { eq, exists, getTableColumns } from 'drizzle-orm';

import type { Drawing, FullEntry, Id, Weld } from '@/domain/records';
import type { OwnFields } from '@/domain/records/own-fields';
import { shortDrawingName } from '@/domain/records/wording';
import type { Amendment } from '@/domain/reports/amendment';
import type { StatusRules } from '@/domain/statuses/weld-status';

import { attachments, welds } from '../schema';
import type { Db } from '../store';
import { listWeldAttachments, type EntryAttachment } from './attachments/attachments';
import { getDrawingOfWeld } from './drawings/drawings';
import { getFullHistory, type History } from './entries';
import { rowBy } from '../sql/prepared';
import { getLabels } from './labels/labels';
import { getProject } from './projects/projects';
import { listWeldAmendments } from './reports/amendments';
import { getWeldSampling, type WeldSampling } from './sampling/weld-sampling';
import { getStageInHand } from './statuses/stage-in-hand';
import { statusRulesOf } from './statuses/status-rules';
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
  ownFields: OwnFields;
  stageInHand: string;
  sampling: WeldSampling | null;
  attachments: EntryAttachment[];
}

/** Where IDs restart on each drawing, a weld's ID alone does not say which it is. */
export const drawingNameOf = ({ weld, drawing }: WeldDetail): string | null =>
  drawing ? shortDrawingName(drawing) : weld.loggedDrawing;

/** The flag spares a project without attachments a query on every weld that it opens. */
const getFlaggedWeld = rowBy((db, id) =>
  db
    .select({
      weld: getTableColumns(welds),
      mayCite: exists(
        db.select().from(attachments).where(eq(attachments.projectId, welds.projectId)),
      ),
    })
    .from(welds)
    .where(eq(welds.id, id)),
);

/** All that Weld detail and the entry form show, so that each renders once. */
export async function getWeldDetail(db: Db, id: Id): Promise<WeldDetail | null> {
  const [found, history, amendments, drawing] = await Promise.all([
    getFlaggedWeld(db, id),
    getFullHistory(db, id),
    listWeldAmendments(db, id),
    getDrawingOfWeld(db, id),
  ]);
  if (!found) return null;
  const { weld, mayCite } = found;
  const [replaced, replacements, project, labels, stageInHand, cited] = await Promise.all([
    weld.replacesId ? getWeld(db, weld.replacesId) : null,
    weld.cutOutOn ? listReplacements(db, id) : [],
    getProject(db, weld.projectId),
    getLabels(db),
    getStageInHand(db, weld.projectId),
    mayCite ? listWeldAttachments(db, id) : [],
  ]);
  if (!project) return null;
  const [rules, { ownFields }] = [statusRulesOf(project, labels), project];
  return {
    weld,
    history,
    amendments,
    drawing,
    replaced,
    replacements,
    rules,
    ownFields,
    stageInHand,
    attachments: cited,
    sampling: await getWeldSampling(db, project, { ...weld, ...history }, rules.openStatusIds),
  };
}
