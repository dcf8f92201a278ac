import type { ReactElement } from 'react';

import { setStatusByHand } from '@/data/commands/weld-status';
import { dayOf, formatDate } from '@/domain/dates';
import { whenPerformed } from '@/domain/imported-entries';
import type { WeldDetail } from '@/data/queries/weld-detail';
import { latestEntry } from '@/domain/statuses/entry-order';
import { statusesToSetByHand } from '@/domain/statuses/weld-status';
import { joinParts, unbroken } from '@/domain/wording';
import { ask } from '@/ui/ask';
import { Button } from '@/ui/button';
import { layout, Row, Stack } from '@/ui/layout';
import { Notice } from '@/ui/notice';
import { Text } from '@/ui/text';

import { openEntryForm } from '../inspections/open-entry-form';
import { StatusDot } from '@/ui/status-dot';
import { useStatuses } from '../statuses/use-statuses';
import { useStore } from '../store/store-context';
import { useAction } from '../store/use-action';

export function CurrentStatus({ weld, history, rules }: WeldDetail): ReactElement {
  const statuses = useStatuses();
  const store = useStore();
  const today = dayOf(store.now());
  const latest = latestEntry(history.entries);

  const setStatus = useAction(async () => {
    if (statusesToSetByHand(weld, history, rules) !== 'none') {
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
          <StatusDot status={statuses.of(weld.statusId)} size={32} />
          <Text variant="title" style={layout.fill}>
            {statuses.nameOf(weld.statusId)}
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
      {(weld.followUpDue ? [weld.followUpDue] : []).map((due, index) => (
        <Notice
          key={index}
          kind={due < today ? 'warning' : 'info'}
          message={`Follow-up ${due < today ? 'overdue since' : 'due'} ${formatDate(due)}.`}
        />
      ))}
    </Stack>
  );
}
