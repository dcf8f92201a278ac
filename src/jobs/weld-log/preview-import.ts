import { planImport, type ImportChoices, type ImportPlan } from '@/domain/weld-log/import-plan';
import type { Layout } from '@/exchange/weld-log/columns/layout';
import { headingsKey } from '@/exchange/weld-log/find-layout';
import { knownMeanings } from '@/exchange/weld-log/questions';
import { readLog, type Reading, type ReadOptions } from '@/exchange/weld-log/read-log';
import type { Progress } from '@/lib/progress';

import { stepsOf } from '../steps';
import type { KnownLog } from './known-log';

/** All that the user has said about a log so far. */
export interface Answers {
  layout: Layout;
  options: Omit<ReadOptions, 'today' | 'ownFields'>;
  given: ImportChoices;
}

export interface Outcome {
  answers: Answers;
  reading: Reading;
  plan: ImportPlan;
}

export const noAnswers = (layout: Layout): Answers => ({
  layout,
  options: {},
  given: { meanings: {} },
});

export function choicesOf(
  { saved, dispositions }: KnownLog,
  { layout, given }: Answers,
): ImportChoices {
  const earlier = saved.get(headingsKey(layout.header))?.meanings ?? {};
  const meanings = { ...knownMeanings(layout, earlier, dispositions), ...given.meanings };
  return { ...given, meanings };
}

/** Plans the import. It reuses the rows of `last` if the layout and options are unchanged. */
export async function previewImport(
  log: KnownLog,
  answers: Answers,
  progress: Progress,
  last?: Outcome,
): Promise<Outcome> {
  const steps = stepsOf(progress, { rows: 60, plan: 40 });
  const { layout, options } = answers;
  const reading =
    last?.answers.layout === layout && last.answers.options === options
      ? last.reading
      : await readLog(
          layout,
          { ...options, today: log.today, ownFields: log.target.basis.ownFields },
          steps.rows,
        );
  const choices = { ...choicesOf(log, answers), newFields: reading.newFields };
  const plan = await planImport(reading.welds, log.target, choices, steps.plan);
  return { answers, reading, plan };
}
