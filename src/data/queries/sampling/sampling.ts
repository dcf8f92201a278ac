import type { Id } from '@/domain/records';
import { jointsCounted, type CountName } from '@/domain/sampling/counts';
import { planOf } from '@/domain/sampling/sampling-plan';
import type { SamplingSummary } from '@/domain/sampling/sampling-summary';
import { countingRuleLines, ruleText, unreadText } from '@/domain/sampling/sampling-words';
import { shortfallsOf, type Shortfall } from '@/domain/sampling/shortfalls';
import {
  methodOfLot,
  tallyMethod,
  withoutJoints,
  type Lot,
  type MethodTally,
} from '@/domain/sampling/welder-tally';
import { isSameStage } from '@/domain/welds/stages';

import { getNamedWelds } from './named-welds';
import { getTallyBasis, type ReadBasis } from './tally-basis';
import { untilChanged } from '../../sql/until-changed';
import type { Db } from '../../store';
import { getProject } from '../projects/projects';

const MOST_NAMED = 6;

const getTallies = untilChanged(async (db, projectId) => {
  const basis = await getTallyBasis(db, projectId, 'sampled');
  return { basis, tallies: basis.methods.map((method) => tallyMethod(method, basis)) };
});

/** The lots of one sampled method, or of all. */
export async function listLots(db: Db, projectId: Id, method?: string): Promise<Lot[]> {
  const lots = (await getTallies(db, projectId)).tallies.flatMap((tally) => tally.lots);
  return lots.filter((lot) => method === undefined || isSameStage(lot.method, method));
}

export async function summaryOf(
  db: Db,
  projectId: Id,
  basis: ReadBasis,
  tallies: readonly MethodTally[],
): Promise<SamplingSummary> {
  const unread = tallies.flatMap((tally) => tally.unread);
  const firstIds = unread.map(({ weldIds }) => weldIds.slice(0, MOST_NAMED));
  const named = [...(await getNamedWelds(db, projectId, firstIds.flat())).values()];
  return {
    lots: tallies.flatMap(({ lots }) => lots.map(withoutJoints)),
    rules: basis.rules.map((rule) => ruleText(rule, basis.fieldName)),
    countingRule: countingRuleLines(basis.rejectNames),
    warnings: unread.map((each, at) => ({
      key: each.key,
      message: unreadText(
        each,
        named.flatMap(({ id, name }) => (firstIds[at]?.includes(id) ? name : [])),
      ),
      weldIds: each.weldIds,
    })),
  };
}

export async function hasSampling(db: Db, projectId: Id): Promise<boolean> {
  const project = await getProject(db, projectId);
  return project !== null && planOf(project).rules.length > 0;
}

/** Null where no sampling is set up. */
export async function getSampling(db: Db, projectId: Id): Promise<SamplingSummary | null> {
  if (!(await hasSampling(db, projectId))) return null;
  const { basis, tallies } = await getTallies(db, projectId);
  return summaryOf(db, projectId, basis, tallies);
}

/** Null where no sampling is set up. */
export async function listShortfalls(db: Db, projectId: Id): Promise<Shortfall[] | null> {
  return (await hasSampling(db, projectId)) ? shortfallsOf(await listLots(db, projectId)) : null;
}

/** One row of the tally. */
export interface RowKey {
  /** A lot's key, or a method's for all its lots. */
  lot: string;
  /** Null for the whole lot. */
  welder: string | null;
}

/** The welds behind one number of the tally. */
export async function listCountedIds(
  db: Db,
  projectId: Id,
  { lot, welder }: RowKey,
  count: CountName,
): Promise<Id[]> {
  if (!(await hasSampling(db, projectId))) return [];
  return (await listLots(db, projectId, methodOfLot(lot)))
    .filter(({ key }) => key === lot || methodOfLot(key) === lot)
    .flatMap(({ joints }) => jointsCounted(joints, welder, count))
    .map(({ weldId }) => weldId);
}

/** The welds of one of the tally's warnings. */
export async function listUnreadIds(db: Db, projectId: Id, key: string): Promise<Id[]> {
  const summary = await getSampling(db, projectId);
  return summary?.warnings.find((warning) => warning.key === key)?.weldIds ?? [];
}
