import { and, eq, isNull } from 'drizzle-orm';

import { arrangementOf, pinColumns, type PinColumns } from '@/domain/pins/pin-arrangement';
import { copiedIds, jointsToCopy } from '@/domain/pins/pin-copy';
import { inheritedFacts } from '@/domain/projects/inherited-facts';
import type { Drawing, Id, Weld, WeldFacts } from '@/domain/records';
import { alignmentOf, carried } from '@/domain/revisions/alignment';
import { isSameStage } from '@/domain/welds/stages';
import { nextWeldId } from '@/domain/welds/weld-ids';
import { groupBy } from '@/lib/group-by';

import { getDrawing } from './drawings';
import { picks, welds } from '../../schema';
import type { Db } from '../../store';
import { getProject } from '../projects/projects';
import { listWeldsOnDrawing } from '../welds/welds';

export interface PinCopy {
  from: Drawing;
  copies: (WeldFacts & PinColumns & Pick<Weld, 'code' | 'requiredStages'>)[];
  /** The piece marks on the drawing that is copied. */
  marks: string[];
  /** Empty unless it has just one. */
  nextMark: string;
}

/** What copying a drawing's pins would make on another, or with null on its next piece. */
export async function planPinCopy(db: Db, fromId: Id, toId: Id | null): Promise<PinCopy | null> {
  const [from, to] = await Promise.all([getDrawing(db, fromId), getDrawing(db, toId ?? fromId)]);
  const project = from && (await getProject(db, from.projectId));
  if (!from || !to || !project) return null;
  const [joints, all, picked] = await Promise.all([
    listWeldsOnDrawing(db, fromId).then(jointsToCopy),
    db
      .select({ code: welds.code, drawingId: welds.drawingId, spool: welds.spool })
      .from(welds)
      .where(eq(welds.projectId, project.id)),
    db
      .select({ weldId: picks.weldId, method: picks.method })
      .from(picks)
      .where(and(eq(picks.projectId, project.id), isNull(picks.withdrawnAt))),
  ]);
  const rivals = all.filter(
    ({ drawingId }) => project.weldIdScope === 'project' || (toId && drawingId === toId),
  );
  const codes = copiedIds(
    joints.map(({ code }) => code),
    rivals.map(({ code }) => code),
    project.weldIdScope,
  );
  const [alignment, picksOf] = [
    alignmentOf(from, to, null),
    groupBy(picked, ({ weldId }) => weldId),
  ];
  const copies = joints.map((weld, at) => ({
    ...inheritedFacts(weld, project),
    // These say where the first weld is, which is not known of its copy.
    ...{ line: toId ? null : weld.line, spool: null, testPackage: null },
    ...pinColumns(carried(alignment, arrangementOf(weld))),
    code: codes[at]!,
    requiredStages: weld.requiredStages.filter(
      (stage) => !picksOf.get(weld.id)?.some(({ method }) => isSameStage(method, stage)),
    ),
  }));
  const marksOn = (some: Pick<Weld, 'spool'>[]): string[] => [
    ...new Set(some.flatMap(({ spool }) => spool ?? [])),
  ];
  const marks = marksOn(joints);
  return {
    from,
    copies,
    marks,
    nextMark: marks.length === 1 ? nextWeldId(marks[0]!, marksOn(all)) : '',
  };
}
