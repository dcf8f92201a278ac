import type { ReactElement } from 'react';

import { StatusChangeList } from '@/app-kit/labels/status-change-list';
import { resultText } from '@/domain/entries/imported-entries';
import { countOf } from '@/domain/records/wording';
import { withCutOut } from '@/domain/statuses/fixed-statuses';
import { openItemName } from '@/domain/statuses/status-words';
import { statusOutcomeOf, type StatusOutcome } from '@/domain/weld-log/status-outcome';
import { Section } from '@/ui/layout';
import { Notice } from '@/ui/notice';
import { Text } from '@/ui/text';
import { Toggle } from '@/ui/toggle';

import { Paged } from './paged';
import type { LogDraft } from './use-log-draft';

function awaitingMessage({ count, stages }: StatusOutcome['awaiting']): string | null {
  if (count === 0) return null;
  const welds = countOf(count, 'weld gets a result and is', 'welds get results and are');
  return `${welds} still Pending, awaiting ${stages.join(', ')}. To change what a weld must have, open Required stages in the project’s options.`;
}

function Closings({
  draft,
  closings,
}: { draft: LogDraft } & Pick<StatusOutcome, 'closings'>): ReactElement {
  const chosen = draft.choices.closesIds ?? [];
  return (
    <Section title="Does the log close these?">
      <Text variant="small" tone="textMuted">
        What you recorded stands unless you tick it. The log’s result is in the history either way.
      </Text>
      <Paged items={closings} first={10}>
        {({ name, item, entry }) => (
          <Toggle
            role="checkbox"
            label={`Weld ${name}: close the ${openItemName(item)}`}
            detail={`The log has ${resultText(entry)}`}
            isOn={chosen.includes(item.id)}
            onChange={(isOn) =>
              draft.setChoices({
                closesIds: isOn ? [...chosen, item.id] : chosen.filter((id) => id !== item.id),
              })
            }
          />
        )}
      </Paged>
    </Section>
  );
}

export function PlanStatuses({ draft }: { draft: LogDraft }): ReactElement {
  const { plan, openQuestions } = draft;
  const { changes, added, closings, outranks, awaiting } = statusOutcomeOf(plan);
  const ofAdded = withCutOut(plan.basis.statuses).flatMap(({ id, name }) =>
    added[id] ? countOf(added[id], name, name) : [],
  );
  const hasKnownWelds = plan.changed.length + plan.unchanged.length > 0;
  return (
    <>
      {plan.added.length + plan.changed.length + closings.length + outranks.length > 0 && (
        <Section title="Status changes">
          {changes.length > 0 && <StatusChangeList changes={changes} />}
          {changes.length === 0 && hasKnownWelds && (
            <Text>
              {openQuestions > 0 ? 'None so far.' : 'No weld in the project changes status.'}
            </Text>
          )}
          <Paged items={outranks} first={3}>
            {({ name, sentence }) => (
              <Notice kind="warning" message={`Weld ${name}: ${sentence}`} />
            )}
          </Paged>
          {ofAdded.length > 0 && <Text>{`New welds: ${ofAdded.join(', ')}`}</Text>}
          <Notice message={awaitingMessage(awaiting)} />
        </Section>
      )}
      {closings.length > 0 && <Closings draft={draft} closings={closings} />}
    </>
  );
}
