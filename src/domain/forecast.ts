// What saving an entry will make of a weld's status, said before it is saved.
import type { Entry, HandStatus, Id, Standing, Weld } from './records';
import { isCutOut, standingOf, standingWords, tallyOf, type StandingEntry } from './standing';
import { latestEntry, nextSequence, PENDING } from './status';

/** With the `id` and `sequence` of the entry it corrects, if any. */
type Draft = Omit<StandingEntry, 'sequence'> & Partial<Pick<Entry, 'id' | 'sequence'>>;

export interface WeldSoFar extends Pick<Weld, 'cutOutOn'> {
  entries: readonly Entry[];
  byHand: readonly HandStatus[];
}

export interface Outcome extends Standing {
  /** A later entry exists, so this one does not decide the status. */
  isBackdated: boolean;
}

export function forecast(draft: Draft, { cutOutOn, entries, byHand }: WeldSoFar): Outcome {
  const saved = { ...draft, sequence: draft.sequence ?? nextSequence(entries, byHand) };
  const after = [...entries.filter(({ id }) => id !== draft.id), saved];
  return {
    ...standingOf({ cutOutOn }, after, byHand),
    isBackdated: latestEntry(after) !== saved,
  };
}

function reasonFor(draft: Draft, outcomes: readonly Outcome[]): string {
  const backdated = outcomes.filter(({ isBackdated }) => isBackdated).length;
  if (backdated === outcomes.length) return ': a later entry decides it';
  if (backdated > 0) return `: a later entry decides it on ${backdated}`;
  if (draft.statusId) return '';
  if (outcomes.every(({ statusId }) => statusId !== PENDING)) return ', as set by hand';
  return draft.dispositionName
    ? ': this disposition is linked to none'
    : ': no disposition is chosen';
}

export function forecastWords(
  draft: Draft,
  outcomes: readonly Outcome[],
  nameOf: (statusId: Id) => string,
): { words: string; reason: string; isUniform: boolean } {
  const reason = reasonFor(draft, outcomes);
  const [only, other] = new Set(
    outcomes.map((outcome) => standingWords(outcome, nameOf(outcome.statusId))),
  );
  if (only && !other) return { words: only, reason, isUniform: true };

  const tally = Object.entries(
    tallyOf(outcomes.map(({ statusId }) => ({ listedUnder: [statusId] }))),
  );
  const words = tally.map(([id, count]) =>
    tally.length > 1 ? `${nameOf(id)} on ${count}` : nameOf(id),
  );
  const differing = outcomes.filter(({ otherResults }) => otherResults.length > 0).length;
  if (differing > 0) words.push(`with another result showing on ${differing}`);
  const cutOut = outcomes.filter(isCutOut).length;
  if (cutOut > 0) words.push(`with ${cutOut} cut out`);
  return { words: words.join(', '), reason, isUniform: false };
}
