// What one row of a log brings to one weld.
import { formatDate } from './dates';
import { compareEntries } from './statuses/entry-order';
import { isSameStage } from './statuses/stages';
import { dayPerformed } from './imported-entries';
import type { Entry, Id, Weld } from './records';
import { factText, NO_FACTS, WELD_FACT_KEYS } from './weld-facts';
import type { LastLogged, LoggedFacts, LoggedResult, LoggedWeld, Meanings } from './weld-log';

export interface ProjectWeld extends Weld {
  entries: readonly Entry[];
  last: LastLogged | null;
}

export type LoggedFact = keyof LoggedFacts;

export interface NewResult extends LoggedResult {
  dispositionId: Id;
}

export interface Merge {
  /** The facts that take the log's value. */
  changes: LoggedFact[];
  /** Those on which the log differs from what the user entered. */
  edited: LoggedFact[];
  results: NewResult[];
  last: LastLogged;
}

export const LOGGED_FACTS: LoggedFact[] = [...WELD_FACT_KEYS, 'cutOutOn'];
const NOTHING: LoggedFacts = { ...NO_FACTS, cutOutOn: null };

export const loggedText = (facts: LoggedFacts, key: LoggedFact): string =>
  key === 'cutOutOn' ? (facts.cutOutOn ? formatDate(facts.cutOutOn) : '') : factText(facts, key);

const resultKey = ({
  method,
  dispositionId,
  day,
  reportNumber,
}: LastLogged['results'][number]): string =>
  JSON.stringify([method, dispositionId, day, reportNumber]);

/** An entry of that method and day says the same or, for a result with no date, its latest does. */
function isRecorded(result: NewResult, entries: readonly Entry[]): boolean {
  const ofMethod = entries.filter(({ method }) => isSameStage(method, result.method));
  const comparable = result.day
    ? ofMethod.filter((entry) => dayPerformed(entry) === result.day)
    : ofMethod.sort(compareEntries).slice(-1);
  return comparable.some(({ dispositionId }) => dispositionId === result.dispositionId);
}

/** A blank cell never clears a fact, and a word with no meaning given makes no entry. */
export function mergeLogged(
  logged: LoggedWeld,
  current: ProjectWeld | undefined,
  { meanings, overwritesEdits }: { meanings: Meanings; overwritesEdits?: boolean },
): Merge {
  const before = current?.last;
  const given = LOGGED_FACTS.filter((key) => logged.facts[key]?.length);
  const differing = given.filter((key) => {
    return !current || loggedText(current, key) !== loggedText(logged.facts, key);
  });
  const edited = differing.filter((key) => {
    return (
      current && loggedText(current, key) !== loggedText({ ...NOTHING, ...before?.facts }, key)
    );
  });

  const meant = logged.results.flatMap((result) => {
    const dispositionId = meanings[result.wordKey];
    return dispositionId ? { ...result, dispositionId } : [];
  });
  const keyed = [...new Map(meant.map((result) => [resultKey(result), result]))];
  // One that an earlier import brought is not brought again, even if the user has deleted it.
  const earlier = before?.results ?? [];
  const results = keyed
    .filter(([key]) => !earlier.some((result) => resultKey(result) === key))
    .map(([, result]) => result)
    .filter((result, index, fresh) => {
      // Reject, then Accept, with no dates: the Accept is needed once the Reject has been added.
      const follows = fresh.slice(0, index).some((other) => {
        return other.method === result.method && !isRecorded(other, current?.entries ?? []);
      });
      return (follows && !result.day) || !isRecorded(result, current?.entries ?? []);
    });

  const facts: Partial<LoggedFacts> = { ...before?.facts };
  for (const key of given) Object.assign(facts, { [key]: logged.facts[key] });
  return {
    changes: overwritesEdits ? differing : differing.filter((key) => !edited.includes(key)),
    edited,
    results,
    last: {
      code: logged.code,
      drawing: logged.drawing,
      facts,
      results: [
        ...earlier.filter(({ method }) => !meant.some((result) => result.method === method)),
        ...keyed.map(([, { method, dispositionId, day, reportNumber }]) => ({
          method,
          dispositionId,
          day,
          reportNumber,
        })),
      ],
    },
  };
}
