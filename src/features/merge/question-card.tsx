import type { ReactElement } from 'react';

import type { MergeQuestion } from '@/domain/merge/merge';
import { Choices } from '@/ui/choices';
import { Stack } from '@/ui/layout';
import { Text } from '@/ui/text';

import { TwinComparison } from './twin-comparison';

interface Props {
  question: MergeQuestion;
  answer: string;
  onAnswer(answer: string): void;
}

export function QuestionCard({ question, answer, onAnswer }: Props): ReactElement {
  const { subject, detail, options, twins } = question;
  return (
    <Stack gap="s" role="group" aria-label={subject}>
      <Text role="heading" aria-level={3} variant="strong">
        {subject}
      </Text>
      {twins && <TwinComparison welds={twins.welds} />}
      <Choices label={detail} choices={options} value={answer} onChange={onAnswer} />
    </Stack>
  );
}
