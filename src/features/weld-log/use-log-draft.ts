import { useDeferredValue, useMemo, useState } from 'react';

import { planImport, type ImportChoices, type ImportPlan } from '@/domain/import-plan';
import { headingsKey, type Layout } from '@/exchange/weld-log/layout';
import { knownMeanings } from '@/exchange/weld-log/questions';
import { readLog, type Reading, type ReadOptions } from '@/exchange/weld-log/read-log';

import type { OpenedLog } from './open-log';

type Options = Omit<ReadOptions, 'today'>;

/** A log as the user has corrected it so far, and what importing that would do. */
export interface LogDraft {
  layout: Layout;
  options: Options;
  choices: ImportChoices;
  reading: Reading;
  plan: ImportPlan;
  openQuestions: number;
  setLayout(layout: Layout): void;
  setOptions(options: Options): void;
  setChoices(choices: Partial<ImportChoices>): void;
}

export function useLogDraft({ layouts, target, saved, dispositions, today }: OpenedLog): LogDraft {
  const [layout, setLayout] = useState<Layout>(layouts[0]!);
  const [options, setOptions] = useState<Options>({});
  const [given, setGiven] = useState<ImportChoices>({ meanings: {} });

  const choices = useMemo(() => {
    const earlier = saved.get(headingsKey(layout.header))?.meanings ?? {};
    return {
      ...given,
      meanings: { ...knownMeanings(layout, earlier, dispositions), ...given.meanings },
    };
  }, [given, layout, saved, dispositions]);
  const reading = useMemo(() => readLog(layout, { ...options, today }), [layout, options, today]);
  // So that an answer shows at once, and the counts of a long log follow.
  const planned = useDeferredValue(choices);
  const plan = useMemo(
    () => planImport(reading.welds, target, planned),
    [reading, target, planned],
  );

  const unanswered = [
    reading.dateQuestion &&
      !reading.dateQuestion.choices.some(({ order }) => order === options.dateOrder),
    plan.idClash && choices.idsRestart === undefined,
    ...reading.words.map(({ key }) => choices.meanings[key] === undefined),
  ];
  return {
    layout,
    options,
    choices,
    reading,
    plan,
    openQuestions: unanswered.filter(Boolean).length,
    setLayout(next) {
      // Answers about one sheet say nothing of another.
      if (next.table !== layout.table) {
        setOptions({});
        setGiven({ meanings: {} });
      }
      setLayout(next);
    },
    setOptions: (changed) => setOptions((before) => ({ ...before, ...changed })),
    setChoices: (changed) =>
      setGiven((before) => ({
        ...before,
        ...changed,
        meanings: { ...before.meanings, ...changed.meanings },
      })),
  };
}
