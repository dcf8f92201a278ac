import type { ReactElement } from 'react';

import type { Disposition } from '@/domain/records';
import { countOf } from '@/domain/records/wording';
import type { DateOrder } from '@/exchange/weld-log/cells/log-dates';
import {
  dateQuestionText,
  hiddenQuestionText,
  idQuestionText,
} from '@/exchange/weld-log/questions';
import { formatDate } from '@/lib/dates';
import { Choices } from '@/ui/choices';
import { Fold } from '@/ui/fold';
import { Section } from '@/ui/layout';
import { Notice } from '@/ui/notice';
import { Text } from '@/ui/text';

import { Paged } from './paged';
import { RepeatChoices } from './repeat-choices';
import type { LogDraft } from './use-log-draft';

const ORDERS: Record<DateOrder, string> = {
  dmy: 'Day first',
  mdy: 'Month first',
  ymd: 'Year first',
};

const HIDDEN_ANSWERS = [
  { value: 'true', label: 'Include' },
  { value: 'false', label: 'Leave out' },
];

const ID_ANSWERS = [
  {
    value: 'restart',
    label: 'Different welds',
    detail: 'Each keeps its own results, and IDs are unique per drawing',
  },
  { value: 'same', label: 'The same weld', detail: 'It stays where it is' },
];

interface Props {
  draft: LogDraft;
  dispositions: readonly Disposition[];
}

function ResultWords({ draft, dispositions }: Props): ReactElement {
  const { reading, choices } = draft;
  const meaningOf = (key: string): string | undefined => choices.meanings[key];
  const nameOf = (id?: string): string =>
    id === undefined ? '?' : (dispositions.find((one) => one.id === id)?.name ?? 'Not a result');
  return (
    <Fold
      title="Result words"
      summary={reading.words
        .slice(0, 8)
        .map(({ key, word }) => `${word}: ${nameOf(meaningOf(key))}`)
        .join(' · ')}
      startsOpen={reading.words.some(({ key }) => meaningOf(key) === undefined)}
    >
      <Text variant="small" tone="textMuted">
        Results become entries that are marked as imported, in no inspector’s name.
      </Text>
      <Paged items={reading.words} first={12}>
        {({ key, word, count }) => (
          <Choices
            label={`What does “${word}” mean? (${countOf(count, 'time')})`}
            isCompact
            choices={[
              ...dispositions
                .filter(({ id, isHidden }) => !isHidden || id === meaningOf(key))
                .map(({ id, name }) => ({ value: id, label: name })),
              { value: '', label: 'Not a result' },
            ]}
            value={meaningOf(key) ?? 'unanswered'}
            onChange={(id) => draft.setChoices({ meanings: { [key]: id } })}
          />
        )}
      </Paged>
    </Fold>
  );
}

/** Questions that the file raises. No answer is preselected, unless the user gave it before. */
export function LogQuestions({ draft, dispositions }: Props): ReactElement {
  const { reading, plan, options, choices } = draft;
  const { dateQuestion, repeatQuestion, hiddenCount, notices, words } = reading;
  return (
    <>
      {notices.length > 0 && <Notice kind="warning" message={notices.join('\n\n')} />}
      {(hiddenCount > 0 || repeatQuestion || dateQuestion || plan.idClash) && (
        <Section title="Questions">
          {hiddenCount > 0 && (
            <Choices
              label={hiddenQuestionText(hiddenCount)}
              isCompact
              choices={HIDDEN_ANSWERS}
              value={String(options.takesHiddenRows)}
              onChange={(answer) =>
                draft.setOptions({ takesHiddenRows: answer === 'true', repeats: undefined })
              }
            />
          )}
          {repeatQuestion && <RepeatChoices draft={draft} question={repeatQuestion} />}
          {dateQuestion && (
            <Choices<DateOrder | ''>
              label={dateQuestionText(dateQuestion)}
              isCompact
              choices={dateQuestion.choices.map(({ order, day }) => {
                return { value: order, label: formatDate(day), detail: ORDERS[order] };
              })}
              value={options.dateOrder ?? ''}
              onChange={(order) => draft.setOptions({ dateOrder: order || undefined })}
            />
          )}
          {plan.idClash && (
            <Choices
              label={idQuestionText(plan.idClash)}
              choices={ID_ANSWERS}
              value={
                choices.idsRestart === undefined ? '' : choices.idsRestart ? 'restart' : 'same'
              }
              onChange={(answer) => draft.setChoices({ idsRestart: answer === 'restart' })}
            />
          )}
        </Section>
      )}
      {words.length > 0 && (
        <ResultWords key={words.length} draft={draft} dispositions={dispositions} />
      )}
    </>
  );
}
