import type { ReactElement } from 'react';

import { useAction } from '@/app-kit/actions/use-action';
import type { MergeQuestion, QuestionKind } from '@/domain/merge/merge';
import { QUESTION_KINDS, type AnswerForAll } from '@/domain/merge/question-kinds';
import { countOf } from '@/domain/records/wording';
import { ask } from '@/ui/ask';
import { Button } from '@/ui/button';
import { Section } from '@/ui/layout';
import { Text } from '@/ui/text';

interface Props {
  kind: QuestionKind;
  questions: MergeQuestion[];
  onAnswer(forAll: AnswerForAll): void;
}

export function QuestionsHeading({ kind, questions, onAnswer }: Props): ReactElement {
  const { title, advice, forAll } = QUESTION_KINDS[kind];
  const answerAll = useAction(async () => {
    const chosen = await ask({
      title,
      // No open item is closed in bulk without being named.
      message:
        kind === 'closing'
          ? questions.map(({ subject, detail }) => `${subject}: ${detail}`).join('\n\n')
          : advice,
      answers: forAll.map((value) => ({ value, label: value.label })),
    });
    if (chosen) onAnswer(chosen);
  });
  return (
    <Section title={title}>
      <Text variant="small" tone="textMuted">
        {advice}
      </Text>
      {questions.length > 1 && (
        <Button
          label={`Answer ${countOf(questions.length, 'question')} at once`}
          onPress={answerAll}
        />
      )}
    </Section>
  );
}
