import { useEffect, useState } from 'react';

import type { ImportChoices } from '@/domain/weld-log/import-plan';
import type { Layout } from '@/exchange/weld-log/columns/layout';
import type { OpenedLog } from '@/jobs/weld-log/open-log';
import {
  choicesOf,
  noAnswers,
  previewImport,
  type Answers,
  type Outcome,
} from '@/jobs/weld-log/preview-import';
import { describeFailure } from '@/lib/failures';
import { progressOf } from '@/lib/watch-job';

/** A log as the user has corrected it so far, and what importing that would do. */
export interface LogDraft extends Omit<Answers, 'given'>, Omit<Outcome, 'answers'> {
  choices: ImportChoices;
  /** True while the rows and the plan are catching up with the latest answer. */
  isBehind: boolean;
  /** Why the plan could not be updated. */
  failure?: string;
  openQuestions: number;
  setLayout(layout: Layout): void;
  /** As `setLayout`, where only kept columns differ, which leaves every answer standing. */
  setKept(layout: Layout): void;
  setOptions(options: Answers['options']): void;
  setChoices(choices: Partial<ImportChoices>): void;
}

export function useLogDraft(log: OpenedLog): LogDraft {
  const [answers, setAnswers] = useState(log.first.answers);
  const [outcome, setOutcome] = useState(log.first);
  const [failed, setFailed] = useState<{ answers: Answers; cause: string }>();
  useEffect(() => {
    if (outcome.answers === answers) return;
    const controller = new AbortController();
    const { signal } = controller;
    previewImport(log, answers, progressOf({ signal }), outcome).then(
      (next) => signal.aborted || setOutcome(next),
      (error) => signal.aborted || setFailed({ answers, cause: describeFailure(error) }),
    );
    return () => controller.abort();
  }, [log, answers, outcome]);

  const [{ layout, options }, { reading, plan }] = [answers, outcome];
  const choices = choicesOf(log, answers);
  const unanswered = [
    reading.hiddenCount > 0 && options.takesHiddenRows === undefined,
    reading.repeatQuestion && !options.repeats,
    reading.dateQuestion &&
      !reading.dateQuestion.choices.some(({ order }) => order === options.dateOrder),
    plan.idClash && choices.idsRestart === undefined,
    ...reading.words.map(({ key }) => choices.meanings[key] === undefined),
  ];
  return {
    ...{ layout, options, choices, reading, plan },
    isBehind: outcome.answers !== answers,
    failure: failed?.answers === answers ? failed.cause : undefined,
    openQuestions: unanswered.filter(Boolean).length,
    // Answers do not carry over to another worksheet, and other columns raise other questions.
    setLayout: (next) =>
      setAnswers((old) =>
        next.table === old.layout.table
          ? { ...old, layout: next, options: { ...old.options, repeats: undefined } }
          : noAnswers(next),
      ),
    setKept: (next) => setAnswers((old) => ({ ...old, layout: next })),
    setOptions: (changed) =>
      setAnswers((old) => ({ ...old, options: { ...old.options, ...changed } })),
    setChoices: (changed) =>
      setAnswers(({ given, ...old }) => {
        const meanings = { ...given.meanings, ...changed.meanings };
        return { ...old, given: { ...given, ...changed, meanings } };
      }),
  };
}
