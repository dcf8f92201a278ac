// What one row of a log brings to one weld.
import { formatDate } from '@/lib/dates';

import { applyResults } from './apply-results';
import { possibleClosings, withClosings, type Closing } from './closings';
import { withExportedRow, type MergedWeld } from './exported-row';
import type { ImportBasis, ProjectWeld } from './import-target';
import {
  asLastResult,
  interpretResults,
  withoutControls,
  type InterpretedResult,
} from './interpreted-results';
import { withLoggedWelders } from './logged-welders';
import { resultRemarks, type ResultRemarks } from './result-remarks';
import { drawingNameIn, withSheet } from '../drawings/drawing-numbers';
import type { Entry, HandStatus, Id, StatusSummary } from '../records';
import type { LastLogged, LoggedFacts, LoggedWeld, Meanings } from './weld-log';
import { isOwnKey, ownKeysOf } from '../records/own-fields';
import { statusSummaryOf } from '../statuses/weld-status';
import { pickOwnValues } from '../welds/own-values';
import { fieldText, type FieldKey } from '../welds/project-fields';
import { isSameStage } from '../welds/stages';
import { NO_FACTS, WELD_FACT_KEYS } from '../welds/weld-facts';

export type LoggedFact = FieldKey | 'cutOutOn';

export interface MergeChoices {
  meanings: Meanings;
  /** Lets the log overwrite what the user has edited. */
  overwritesEdits?: boolean;
  /** The inspector's open items and hand-set statuses that the user lets the log close. */
  closesIds?: readonly Id[];
}

export interface Merge extends ResultRemarks {
  /** The facts that take the log's value. */
  changes: LoggedFact[];
  /** Those on which the log differs from what the user entered. */
  edited: LoggedFact[];
  newEntries: Entry[];
  /** Imported entries that are corrected, close something now, or take another place in the order. */
  changedEntries: { before: Entry; after: Entry }[];
  newByHand: HandStatus[];
  requiredStages: string[];
  /** Every item that the log could close, whether or not the user has chosen it. */
  closings: Closing[];
  isChanged: boolean;
  status: StatusSummary;
  last: LastLogged | null;
}

export const LOGGED_FACTS: LoggedFact[] = [...WELD_FACT_KEYS, 'cutOutOn'];
const NO_WELD: MergedWeld = {
  ...NO_FACTS,
  cutOutOn: null,
  requiredStages: [],
  entries: [],
  byHand: [],
};

export const loggedText = (facts: LoggedFacts, key: LoggedFact): string =>
  key === 'cutOutOn' ? (facts.cutOutOn ? formatDate(facts.cutOutOn) : '') : fieldText(facts, key);

const storedFact = (facts: LoggedFacts, key: LoggedFact): { length: number } | null | undefined =>
  isOwnKey(key) ? facts.ownValues[key] : facts[key];

/** Those facts, to be spread over `base`, whose other own values they include. */
export function someFacts(
  facts: LoggedFacts,
  keys: readonly LoggedFact[],
  base: Partial<LoggedFacts> | undefined,
): Partial<LoggedFacts> {
  return {
    ...Object.fromEntries(keys.flatMap((key) => (isOwnKey(key) ? [] : [[key, facts[key]]]))),
    ownValues: { ...base?.ownValues, ...pickOwnValues(facts.ownValues, keys.filter(isOwnKey)) },
  };
}

const differ = (a: LoggedFacts, b: LoggedFacts, key: LoggedFact): boolean =>
  storedFact(a, key) !== storedFact(b, key) &&
  withoutControls(loggedText(a, key)) !== withoutControls(loggedText(b, key));

/** What this row leaves out is remembered from the log before. */
function lastLogged(
  logged: LoggedWeld,
  given: readonly LoggedFact[],
  results: readonly InterpretedResult[],
  before: LastLogged | null,
): LastLogged {
  const { code, sheet, exported } = logged;
  const drawing = logged.drawing && withSheet(logged.drawing, sheet);
  const [was, is] = [before?.drawing, drawing].map((text) =>
    text && before && drawing !== before.drawing ? drawingNameIn(text) : null,
  );
  const saysLess = !drawing || (was?.sheet && !is?.sheet && was.key === is?.key);
  const name = { code, drawing: saysLess ? (before?.drawing ?? null) : drawing };
  return {
    // An export is matched by record ID, so keep the name that the contractor's log uses.
    ...(exported && before ? { code: before.code, drawing: before.drawing } : name),
    line: logged.facts.line ?? before?.line ?? null,
    facts: { ...before?.facts, ...someFacts(logged.facts, given, before?.facts) },
    results: [
      ...(before?.results ?? []).filter(
        (earlier) => !results.some(({ method }) => isSameStage(method, earlier.method)),
      ),
      ...results.map(asLastResult),
    ],
    exported: exported ? { ...exported, code } : before?.exported,
  };
}

/** A blank cell never clears a fact, and a word with no meaning given makes no entry. */
export function mergeLogged(
  logged: LoggedWeld,
  current: ProjectWeld | null,
  { meanings, overwritesEdits, closesIds = [] }: MergeChoices,
  basis: ImportBasis,
): Merge {
  const [before, last] = [current ?? NO_WELD, current?.last ?? null];
  const given = [...LOGGED_FACTS, ...ownKeysOf(logged.facts.ownValues)].filter(
    (key) => storedFact(logged.facts, key)?.length,
  );
  const differing = given.filter((key) => !current || differ(current, logged.facts, key));
  const edited = differing.filter(
    (key) => current && differ(current, { ...NO_WELD, ...last?.facts }, key),
  );
  const changes = overwritesEdits ? differing : differing.filter((key) => !edited.includes(key));

  const { openStatusIds } = basis.rules;
  const results = interpretResults(logged.results, meanings, basis);
  const isOwnRecord = current !== null && logged.exported?.recordId === current.id;
  const applied = applyResults(results, before, last, openStatusIds, isOwnRecord);
  let after: MergedWeld = {
    ...before,
    ...someFacts(logged.facts, changes, before),
    entries: applied.entries,
  };
  if (logged.exported && !isOwnRecord)
    after = withExportedRow(after, logged.exported, applied, current, basis);
  const closings = possibleClosings(after, [...applied.idOf.values()], openStatusIds);
  const chosen = closings.filter(({ item }) => closesIds.includes(item.id));
  if (chosen.length > 0) after.entries = withClosings(after.entries, chosen);
  if (current && changes.includes('welders'))
    after.entries = withLoggedWelders(
      after.entries,
      [current.welders, after.welders],
      openStatusIds,
    );

  const newEntries = after.entries.slice(before.entries.length);
  const newByHand = after.byHand.slice(before.byHand.length);
  const changedEntries = before.entries.flatMap((entry, at) =>
    after.entries[at] === entry ? [] : { before: entry, after: after.entries[at]! },
  );
  const { requiredStages } = after;
  const isChanged =
    [changes, newEntries, changedEntries, newByHand].some(({ length }) => length > 0) ||
    `${requiredStages}` !== `${before.requiredStages}`;
  return {
    ...{
      changes,
      edited,
      newEntries,
      changedEntries,
      newByHand,
      requiredStages,
      closings,
      isChanged,
    },
    ...resultRemarks(before, after, applied, openStatusIds),
    status: current && !isChanged ? current : statusSummaryOf(after, after, basis.rules),
    last: isOwnRecord ? last : lastLogged(logged, given, results, last),
  };
}
