// The tally for a paper or a workbook, which may list only some of a project's welds.
import type { Id } from '@/domain/records';
import type { ReportSnapshot } from '@/domain/reports/report';
import { tallyAmong } from '@/domain/sampling/listed-welds';
import type { PrintedSampling } from '@/domain/sampling/sampling-summary';
import { withoutJoints, type LotTally, type MethodTally } from '@/domain/sampling/welder-tally';
import { isSameStage, takesReportNumber } from '@/domain/welds/stages';
import { noProgress, type Progress } from '@/lib/progress';

import { getNamedWelds } from './named-welds';
import { listPicks } from './picks';
import { summaryOf } from './sampling';
import { getTallyBasis, type ReadBasis } from './tally-basis';
import type { Db } from '../../store';

async function talliesAmong(
  basis: ReadBasis,
  listed: ReadonlySet<Id>,
  progress: Progress,
): Promise<MethodTally[]> {
  const tallies: MethodTally[] = [];
  for (const method of basis.methods) {
    await progress();
    tallies.push(tallyAmong(method, basis, listed));
  }
  return tallies;
}

/** Every method in use, whether or not it is sampled. */
export async function listExportedLots(
  db: Db,
  projectId: Id,
  weldIds: readonly Id[],
  progress = noProgress,
): Promise<LotTally[]> {
  const basis = await getTallyBasis(db, projectId, 'in use');
  const tallies = await talliesAmong(basis, new Set(weldIds), progress);
  return tallies.flatMap(({ lots }) => lots.map(withoutJoints));
}

/** Visual stages are left out unless they are sampled, or there is no other. */
export async function getPrintedSampling(
  db: Db,
  projectId: Id,
  weldIds: readonly Id[],
): Promise<PrintedSampling> {
  const basis = await getTallyBasis(db, projectId, 'in use');
  const listed = new Set(weldIds);
  const all = await talliesAmong(basis, listed, noProgress);
  const tests = all.filter(({ lots }) =>
    lots.some(
      ({ method, isSampled, counts }) =>
        isSampled || (takesReportNumber(method) && counts.unexamined < counts.welds),
    ),
  );
  const tallies = tests.length > 0 ? tests : all;
  const lots = tallies.flatMap((tally) => tally.lots);
  const counted = new Set(lots.flatMap(({ joints }) => joints.map(({ weldId }) => weldId)));
  const assigned = lots.flatMap(({ method, joints, rows }) =>
    joints.flatMap(({ weldId, rejectedFor, examinedFor }) => {
      if (rejectedFor.length !== 1 || examinedFor.length === 1) return [];
      return {
        weldId,
        method,
        welder: rows.find(({ key }) => key === rejectedFor[0])?.welder ?? '',
      };
    }),
  );
  const named = await getNamedWelds(
    db,
    projectId,
    assigned.map(({ weldId }) => weldId),
  );
  const isWholeProject = basis.welds.every(({ id }) => listed.has(id));
  return {
    ...(await summaryOf(db, projectId, basis, tallies)),
    hasOtherWelds: [...counted].some((id) => !listed.has(id)),
    // By its lot too, since a picked weld may since have been deleted, cut out or moved to another.
    picks: (await listPicks(db, projectId)).filter(
      (pick) =>
        isWholeProject ||
        listed.has(pick.weldId) ||
        counted.has(pick.weldId) ||
        lots.some(({ method, name }) => name === pick.lot && isSameStage(method, pick.method)),
    ),
    assignedRejects: assigned.map(({ weldId, ...rest }) => ({
      ...rest,
      weldName: named.get(weldId)?.name ?? '',
    })),
  };
}

/** The `PartReader` of a paper that prints the tally. */
export async function readSamplingPart(
  db: Db,
  { project, welds }: ReportSnapshot,
): Promise<Partial<ReportSnapshot>> {
  const sampling = await getPrintedSampling(
    db,
    project.id,
    welds.map(({ id }) => id),
  );
  return { sampling, subjects: sampling.picks.map(({ id }) => ({ subject: 'pick', id })) };
}
