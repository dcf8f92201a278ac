import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { setStatusByHand } from '@/data/commands/weld-status';
import { dayOf, formatDate } from '@/domain/dates';
import { openFollowUps } from '@/domain/history';
import type { Entry, Weld } from '@/domain/records';
import { canSetStatusByHand } from '@/domain/status';
import { ask } from '@/ui/ask';
import { Button } from '@/ui/button';
import { Row, Stack } from '@/ui/layout';
import { Notice } from '@/ui/notice';
import { StatusBadge } from '@/ui/status-badge';

import { openEntryForm } from '../inspections/open-entry-form';
import type { Statuses } from '../statuses/use-statuses';
import { useStore } from '../store/store-context';
import { useAction } from '../store/use-action';

interface Props {
  weld: Weld;
  entries: readonly Entry[];
  statuses: Statuses;
}

export function CurrentStatus({ weld, entries, statuses }: Props): ReactElement {
  const store = useStore();
  const today = dayOf(store.now());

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
      <Row style={styles.line}>
        <StatusBadge status={statuses.of(weld.statusId)} variant="title" />
        <Button kind="quiet" label="Set status" onPress={setStatus} />
      </Row>
      {openFollowUps(entries).map((due, index) => (
        <Notice
          key={index}
          kind={due < today ? 'warning' : 'info'}
          message={`Follow-up ${due < today ? 'overdue since' : 'due'} ${formatDate(due)}.`}
        />
      ))}
    </Stack>
  );
}

const styles = StyleSheet.create({ line: { flexWrap: 'wrap', justifyContent: 'space-between' } });
