import { ownKeysOf } from '@/domain/records/own-fields';
import { isOfKind, weldFieldsWhere, type WeldFieldKey } from '@/domain/records/weld-fields';
import type { LoggedFacts, LoggedWeld, RowRemark } from '@/domain/weld-log/weld-log';
import { fieldText } from '@/domain/welds/project-fields';
import { factText, WELD_FACT_KEYS, WELD_FACT_NAMES } from '@/domain/welds/weld-facts';
import { weldIdKey } from '@/domain/welds/weld-ids';
import { mapInSlices, uncounted, type Progress } from '@/lib/progress';

import { distinctWelders, repairWelder } from '../cells/cell-values';
import type { Layout } from '../columns/layout';
import { soundsRejected } from '../columns/verdicts';
import { isVersion1Export } from '../own-layout';
import { rowPlace } from '../table';
import { groupRows } from './group-rows';
import { lostZeroFinder } from './lost-zeros';
import { clashingFacts, rowComparer, type Difference, type ReadRow } from './row-differences';

/** Rows that repeat an ID and differ from its first row. */
export interface RepeatQuestion {
  count: number;
  /** The first in each column. */
  differences: (Difference & { code: string; rows: [string, string] })[];
}

export type RepeatAnswer = 'join' | 'skip';

interface Joined {
  welds: LoggedWeld[];
  skipped: RowRemark[];
  warnings: RowRemark[];
  question: RepeatQuestion | null;
}

/** The fields that a repair may change: who welded it, when and how. */
const OF_A_REPAIR = weldFieldsWhere(({ log }) => log.describes === 'welding');

const withText = (was: string, is: string): string =>
  weldIdKey(`,${was},`).includes(weldIdKey(`,${is},`)) ? was : `${was}, ${is}`;

function addFacts(to: LoggedFacts, more: LoggedFacts, facts = WELD_FACT_KEYS): void {
  for (const key of ownKeysOf(more.ownValues)) {
    const [was, is] = [fieldText(to, key), fieldText(more, key)];
    to.ownValues[key] = was ? withText(was, is) : is;
  }
  for (const fact of facts) {
    if (!more[fact]?.length || more[fact] === to[fact]) continue;
    if (!to[fact]?.length) Object.assign(to, { [fact]: more[fact] });
    else if (fact === 'welders') to.welders = distinctWelders([...to.welders, ...more.welders]);
    else if (isOfKind(fact, 'list')) to[fact] = [...new Set([...to[fact], ...more[fact]])];
    else if (isOfKind(fact, 'date')) to[fact] = [to[fact], more[fact]].sort()[1] ?? null;
    else to[fact] = withText(factText(to, fact), factText(more, fact));
  }
}

/** Welded again after a reject: by someone else or on a later day, and otherwise the same joint. */
function isRepair(weld: LoggedWeld, later: LoggedWeld, clashes: readonly WeldFieldKey[]): boolean {
  if (!clashes.includes('welders') && !clashes.includes('weldDate')) return false;
  if (!clashes.every((fact) => OF_A_REPAIR.includes(fact))) return false;
  const welded = clashes.includes('weldDate') ? later.facts.weldDate : null;
  return weld.results.some((reject) => {
    // A row for each pass repeats the one reject.
    const isRepeated = later.results.some((own) => JSON.stringify(own) === JSON.stringify(reject));
    return (
      soundsRejected(reject.word) && !isRepeated && !(welded && reject.day && welded < reject.day)
    );
  });
}

/** A log may be sorted with its newest rows first. */
function inOrderWelded(rows: ReadRow[]): ReadRow[] {
  const dayOf = ({ weld }: ReadRow): string => weld.facts.weldDate ?? '';
  return rows.length > 1 && rows.every(dayOf)
    ? rows.sort((a, b) => Date.parse(dayOf(a)) - Date.parse(dayOf(b)))
    : rows;
}

/**
 * One weld for each ID on a drawing. A later row for it, such as a second radiograph's or a repair's,
 * adds to the first. Where anything else differs between them, the user is asked.
 */
export async function joinRepeats(
  rows: readonly ReadRow[],
  layout: Layout,
  answer: RepeatAnswer | undefined,
  progress: Progress,
): Promise<Joined> {
  const id = layout.columns.findIndex((role) => role?.field === 'code');
  const differencesOf = rowComparer(layout);
  const lostZeroIn = lostZeroFinder(rows, id);
  const placeOf = ({ row }: ReadRow): string => rowPlace(row.number, layout.table);
  const [skipped, warnings]: [RowRemark[], RowRemark[]] = [[], []];
  const question: RepeatQuestion = { count: 0, differences: [] };

  function ask(first: ReadRow, later: ReadRow, differences: Difference[]): void {
    question.count++;
    for (const difference of differences) {
      if (question.differences.some(({ column }) => column === difference.column)) continue;
      question.differences.push({
        ...difference,
        code: first.weld.code,
        rows: [placeOf(first), placeOf(later)],
      });
    }
  }

  function add(first: ReadRow, later: ReadRow): unknown {
    const { weld } = first;
    const { row, code, facts, results } = later.weld;
    const ofWeld = `weld ${code} of row ${placeOf(first)}`;
    const clashes = clashingFacts(weld.facts, facts);
    // A merged ID cell says that its rows are one weld.
    const isMerged = [first, later].some((one) => one.row.continued?.includes(id));
    const repairs = isRepair(weld, later.weld, clashes) && (results.length > 0 || !isMerged);
    const differences = isMerged ? [] : differencesOf(first, later, repairs ? [] : clashes);
    const lostZero = isMerged ? null : lostZeroIn(later, differences.length > 0);
    if (lostZero) {
      const heading = layout.header.headings[id] ?? '';
      differences.push({
        column: id,
        heading,
        values: [code, `${code} or ${code}0`],
        explanation: null,
      });
    }
    if (differences[0]) {
      // Without a result, and with nothing to tell a second weld by, there is nothing to ask.
      const isAsked = results.length > 0 || differences.some(({ explanation }) => explanation);
      if (isAsked) ask(first, later, differences);
      const differing =
        clashes[0] && !repairs ? WELD_FACT_NAMES[clashes[0]] : differences[0].heading;
      const reason =
        lostZero ?? `weld ${code} is in row ${placeOf(first)} too, where ${differing} differs`;
      if (!isAsked || answer !== 'join') return skipped.push({ row, reason });
    }
    if (!repairs) {
      addFacts(weld.facts, facts);
      weld.results.push(...results);
      return isMerged || warnings.push({ row, reason: `taken as more about ${ofWeld}` });
    }
    if (results.length === 0)
      return skipped.push({ row, reason: `a repair of ${ofWeld}, with no result yet` });
    const repair = {
      welder: repairWelder(facts.welders),
      date: clashes.includes('weldDate') ? facts.weldDate : null,
    };
    addFacts(
      weld.facts,
      facts,
      WELD_FACT_KEYS.filter((fact) => !OF_A_REPAIR.includes(fact)),
    );
    weld.results.push(...results.map((result) => ({ repair, ...result })));
    return warnings.push({ row, reason: `taken as a repair of ${ofWeld}` });
  }

  const groups = isVersion1Export(layout.header.headings)
    ? rows.map((row) => [row])
    : (await groupRows(rows, progress)).map(inOrderWelded);
  const pairs = groups.flatMap((group) =>
    group.slice(1).map((later) => [group[0]!, later] as const),
  );
  await mapInSlices(pairs, uncounted(progress), (pair) => add(...pair));
  const welds = groups.map((group) => group[0]!.weld);
  // A question names only the first few, and a method must be among them.
  const rank = ({ explanation }: Difference): number => (explanation === 'method' ? 0 : 1);
  question.differences.sort((a, b) => rank(a) - rank(b));
  return { welds, skipped, warnings, question: question.count > 0 ? question : null };
}
