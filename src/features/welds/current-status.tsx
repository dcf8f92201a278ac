import type { ReactElement } from 'react';

import { setStatusByHand } from '@/data/commands/weld-status';
import { dayOf, formatDate } from '@/domain/dates';
import { openFollowUps } from '@/domain/history';
import { whenPerformed } from '@/domain/imported-entries';
import type { Entry, Weld } from '@/domain/records';
import { standingWords } from '@/domain/standing';
import { canSetStatusByHand, latestEntry } from '@/domain/status';
import { joinParts, unbroken } from '@/domain/wording';
import { ask } from '@/ui/ask';
import { Button } from '@/ui/button';
import { layout, Row, Stack } from '@/ui/layout';
import { Notice } from '@/ui/notice';
import { Text } from '@/ui/text';

import { openEntryForm } from '../inspections/open-entry-form';
import { StandingDots } from '../statuses/standing-dots';
import { useStatuses } from '../statuses/use-statuses';
import { useStore } from '../store/store-context';
import { useAction } from '../store/use-action';

interface Props {
  weld: Weld;
  entries: readonly Entry[];
}

export function CurrentStatus({ weld, entries }: Props): ReactElement {
  const statuses = useStatuses();
  const store = useStore();
  const today = dayOf(store.now());
  const latest = latestEntry(entries);

  const setStatus = useAction(async () => {
    if (canSetStatusByHand(entries)) {
      const statusId = await ask({
        title: 'Set status by hand',
        message: 'It becomes a dated line in this weld’s history.',
        answers: statuses.all
          .filter(({ id, isHidden }) => !isHidden && id !== weld.statusId)
          .map(({ id, name }) => ({ value: id, label: name })),
      });
      if (statusId) await setStatusByHand(store, weld.id, statusId);
    } else {
      const wantsEntry = await ask({
        title: 'The latest entry decides this status',
        message: 'To change it, record a reinspection. Earlier entries stay as they are.',
        answers: [{ value: true, label: 'Add reinspection', kind: 'main' }],
      });
      if (wantsEntry) openEntryForm(weld.id);
    }
  });

  return (
    <Stack gap="s">
      <Row style={layout.stackedIfLarge}>
        <Row gap="m" style={layout.grow}>
          <StandingDots weld={weld} statuses={statuses} size={32} />
          <Text variant="title" style={layout.fill}>
            {standingWords(weld, statuses.of(weld.statusId).name)
              .replace(' (', '\n(')
              .replace(') · ', ')\n')}
          </Text>
        </Row>
        <Button kind="quiet" label="Set status" onPress={setStatus} />
      </Row>
      {/* The history itself is a screen or more below. */}
      {latest && (
        <Text variant="small" tone="inkSoft" numberOfLines={2}>
          {joinParts(
            `Latest entry: ${whenPerformed(latest)}`,
            latest.discontinuities.map(unbroken).join(', '),
          )}
        </Text>
      )}
      {(weld.cutOutOn ? [] : openFollowUps(entries)).map((due, index) => (
        <Notice
          key={index}
          kind={due < today ? 'warning' : 'info'}
          message={`Follow-up ${due < today ? 'overdue since' : 'due'} ${formatDate(due)}.`}
        />
      ))}
    </Stack>
  );
}
