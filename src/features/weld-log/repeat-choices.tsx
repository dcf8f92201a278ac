import type { ReactElement } from 'react';

import { withRole } from '@/exchange/weld-log/find-layout';
import {
  MOST_DIFFERENCES,
  repeatExamples,
  repeatQuestionText,
} from '@/exchange/weld-log/questions';
import type { RepeatAnswer, RepeatQuestion } from '@/exchange/weld-log/rows/repeated-rows';
import { Choices, type Choice } from '@/ui/choices';
import { Stack } from '@/ui/layout';
import { Notice } from '@/ui/notice';

import type { LogDraft } from './use-log-draft';

/** Or the column that explains the difference. */
type Answer = RepeatAnswer | number | '';

const JOIN: Choice<Answer> = {
  value: 'join',
  label: 'One weld',
  detail: 'Later rows add their results to it',
};
const SKIP: Choice<Answer> = {
  value: 'skip',
  label: 'Skip the later rows',
  detail: 'Their results are not imported',
};

function explanations({ differences }: RepeatQuestion): Choice<Answer>[] {
  return differences
    .slice(0, MOST_DIFFERENCES)
    .flatMap(({ column: value, heading, explanation }) => {
      if (!explanation || value < 0) return [];
      if (explanation === 'method') {
        return {
          value,
          label: `One weld, examined as ${heading} says`,
          detail: 'That column is read as the method',
        };
      }
      const detail =
        explanation === 'above'
          ? 'A blank there means the one above'
          : 'That column is read as the drawing';
      return { value, label: `A weld for each ${heading}`, detail };
    });
}

interface Props {
  draft: LogDraft;
  question: RepeatQuestion;
}

export function RepeatChoices({ draft, question }: Props): ReactElement {
  function choose(answer: Answer): void {
    if (typeof answer === 'string') return draft.setOptions({ repeats: answer || undefined });
    const { explanation } = question.differences.find(({ column }) => column === answer) ?? {};
    if (explanation === 'above') draft.setOptions({ fillsDrawingDown: true, repeats: undefined });
    else if (explanation) draft.setLayout(withRole(draft.layout, answer, { field: explanation }));
  }
  // Joined without its method, a visual Accept would close a radiograph's Reject.
  const differsInMethod = question.differences.some(({ explanation }) => explanation === 'method');
  return (
    <Stack gap="s">
      <Notice message={repeatExamples(question).join('\n')} />
      <Choices<Answer>
        label={repeatQuestionText(question)}
        choices={[...explanations(question), ...(differsInMethod ? [] : [JOIN]), SKIP]}
        value={draft.options.repeats ?? ''}
        onChange={choose}
      />
    </Stack>
  );
}
