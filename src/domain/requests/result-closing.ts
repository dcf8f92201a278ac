import type { ClosedItem, Disposition, Entry, Id } from '../records';
import { noResult, type ResultInput } from './results-input';
import { itemsToTick, openItemsClosedBy, tickedItems } from '../statuses/closing';
import type { WeldSoFar } from '../statuses/forecast';
import { openItemName } from '../statuses/status-words';
import type { StatusRules } from '../statuses/weld-status';

/** What all the results of one report share. */
export interface ResultsBasis extends Pick<Entry, 'method' | 'performedAt'> {
  dispositions: readonly Disposition[];
  rules: StatusRules;
}

interface ResultClosing {
  /** The open items of other stages that the user may tick. */
  toTick: ClosedItem[];
  /** Every open item that saving it would close. */
  closed: ClosedItem[];
}

export function closingOf(
  { dispositionId, closesIds = [] }: Pick<ResultInput, 'dispositionId' | 'closesIds'>,
  weld: WeldSoFar,
  { method, performedAt, dispositions, rules }: ResultsBasis,
): ResultClosing {
  const chosen = dispositions.find(({ id }) => id === dispositionId);
  if (!chosen || performedAt === '') return { toTick: [], closed: [] };
  const draft = { method, performedAt, statusId: chosen.statusId };
  const closes = tickedItems(draft, closesIds, weld, rules);
  return {
    toTick: itemsToTick(draft, weld, rules),
    closed: openItemsClosedBy({ ...draft, closes }, weld, rules).map((item) => {
      return { id: item.id, name: openItemName(item) };
    }),
  };
}

/** Every open item that the results would close, with its weld's name. */
export const closingsOf = (
  results: Record<Id, ResultInput>,
  lines: readonly { weld: WeldSoFar & { id: Id }; name: string }[],
  basis: ResultsBasis,
): { name: string; item: ClosedItem }[] =>
  lines.flatMap(({ weld, name }) =>
    closingOf(results[weld.id] ?? noResult(), weld, basis).closed.map((item) => ({ name, item })),
  );
