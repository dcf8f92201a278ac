import type { ReactElement } from 'react';

import { formatDate } from '@/domain/dates';
import type { Disposition } from '@/domain/records';
import { countOf } from '@/domain/wording';
import { dateQuestionText, idQuestionText } from '@/exchange/weld-log/questions';
import type { DateOrder } from '@/exchange/weld-log/rows/log-dates';
import { Choices } from '@/ui/choices';
import { Fold } from '@/ui/fold';
import { Section } from '@/ui/layout';
import { Text } from '@/ui/text';

import { Paged } from './paged';
import type { LogDraft } from './use-log-draft';

const ORDERS: Record<DateOrder, string> = {
  dmy: 'Day first',
  mdy: 'Month first',
  ymd: 'Year first',
};

const ID_ANSWERS = [
  {
    value: 'restart',
    label: 'Different welds',
    detail: 'IDs become unique per drawing in this project',
  },
  { value: 'same', label: 'The same weld', detail: 'It stays on its first drawing' },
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
      <Text variant="small" tone="inkSoft">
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

/** What the file leaves open. No answer is ever preselected, unless the user gave it before. */
export function LogQuestions({ draft, dispositions }: Props): ReactElement {
  const { reading, plan, options, choices } = draft;
  const { dateQuestion, words } = reading;
  return (
    <>
      {(dateQuestion ?? plan.idClash) && (
        <Section title="Questions">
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
