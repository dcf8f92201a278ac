import { formatInstant, type Instant } from '@/lib/dates';

import type { Id, Weld } from '../records';
import { countOf, joinParts } from '../records/wording';
import { isSameStage } from '../welds/stages';

/** A weld picked for examination. It is evidence, so it outlasts its withdrawal and its weld. */
export interface WeldPick {
  id: Id;
  projectId: Id;
  weldId: Id;
  /** As it was then, for when the weld has been deleted. */
  weldName: string;
  method: string;
  kind: 'random' | 'chosen' | 'tracer';
  /** The lot's name at that time. */
  lot: string;
  /** Whose shortfall or reject it answers; null for the lot's own. */
  welder: string | null;
  /** How many welds a random pick was drawn from. */
  drawnFrom: number | null;
  /** A tracer's rejected weld. */
  tracedWeldId: Id | null;
  tracedWeldName: string | null;
  pickedAt: Instant;
  pickedBy: string;
  withdrawnAt: Instant | null;
  withdrawalReason: string | null;
}

export const PICK_STATES = {
  awaited: 'Awaited',
  examined: 'Examined',
  withdrawn: 'Withdrawn',
  notRequired: 'No longer required',
  cutOut: 'Cut out unexamined',
  deleted: 'Weld deleted',
};

export type PickState = keyof typeof PICK_STATES;

/** With its welds' present names. */
export interface ListedPick extends WeldPick {
  state: PickState;
}

/** A pick can also be dropped by editing, cutting out or deleting its weld, and that must show. */
export function pickState(
  { method, withdrawnAt }: WeldPick,
  weld: Pick<Weld, 'stages' | 'cutOutOn'> | undefined,
): PickState {
  if (withdrawnAt) return 'withdrawn';
  if (!weld) return 'deleted';
  const result = weld.stages.find(({ stage }) => isSameStage(stage, method));
  if (result) return result.statusId ? 'examined' : 'awaited';
  return weld.cutOutOn ? 'cutOut' : 'notRequired';
}

/** `Random, from 21 welds`, `Chosen`, `Tracer of W-2` */
export function pickKindText({ kind, drawnFrom, tracedWeldName }: WeldPick): string {
  if (kind === 'tracer') return `Tracer of ${tracedWeldName}`;
  return kind === 'random' ? `Random, from ${countOf(drawnFrom ?? 0, 'weld')}` : 'Chosen';
}

export const withdrawalText = ({ withdrawnAt, withdrawalReason }: WeldPick): string | null =>
  withdrawnAt && joinParts(formatInstant(withdrawnAt), withdrawalReason);

/** `Awaited`, `Withdrawn 5 Jan 2027, 10:00 · Cannot be reached` */
export const pickStateText = (pick: ListedPick): string =>
  pick.withdrawnAt ? `${PICK_STATES.withdrawn} ${withdrawalText(pick)}` : PICK_STATES[pick.state];

export const isInForce = ({ state }: ListedPick): boolean =>
  state === 'awaited' || state === 'examined';

/** `5 random · 1 chosen · 2 tracers. Withdrawn or dropped: 1.` */
export function picksText(picks: readonly ListedPick[]): string {
  const count = (kind: WeldPick['kind']): number =>
    picks.filter((pick) => pick.kind === kind).length;
  const made = joinParts(
    `${count('random')} random`,
    `${count('chosen')} chosen`,
    countOf(count('tracer'), 'tracer'),
  );
  return `${made}. Withdrawn or dropped: ${picks.filter((pick) => !isInForce(pick)).length || 'none'}.`;
}
