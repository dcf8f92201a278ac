import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import type { History } from '@/data/queries/entries';
import { listDispositions } from '@/data/queries/labels';
import type { EntryInput } from '@/domain/inputs/entry-input';
import type { Entry } from '@/domain/records';
import { forecastStatus, nextSequence, PENDING } from '@/domain/status';
import { layout, Row } from '@/ui/layout';
import { StatusDot } from '@/ui/status-badge';
import { Text } from '@/ui/text';

import { useStatuses } from '../statuses/use-statuses';
import { useRead } from '../store/use-read';

/** Says what status the weld will have once this form is saved. */
export function StatusForecast({
  history,
  entry,
}: {
  history: History<Entry>;
  entry?: Entry;
}): ReactElement | null {
  const [dispositionId, performedAt] = useWatch<EntryInput, ['dispositionId', 'performedAt']>({
    name: ['dispositionId', 'performedAt'],
  });
  const dispositions = useRead(listDispositions);
  const statuses = useStatuses();
  if (!dispositions || !statuses || performedAt === '') return null;

  const chosen =
    entry?.dispositionId === dispositionId
      ? entry
      : dispositions.find(({ id }) => id === dispositionId);
  const { statusId, isBackdated } = forecastStatus(
    {
      performedAt,
      statusId: chosen?.statusId ?? null,
      sequence: entry?.sequence ?? nextSequence(history.entries, history.byHand),
    },
    history.entries.filter(({ id }) => id !== entry?.id),
    history.byHand,
  );
  const status = statuses.of(statusId);

  function reason(): string {
    if (isBackdated) return ': a later entry decides it';
    if (chosen?.statusId) return '';
    if (statusId !== PENDING) return ', as set by hand';
    return chosen ? ': this disposition is linked to none' : ': no disposition is chosen';
  }

  return (
    <Row aria-live="polite">
      <StatusDot status={status} size={22} />
      <Text variant="small" style={layout.fill}>
        Status will be <Text variant="label">{status.name}</Text>
        {reason()}.
      </Text>
    </Row>
  );
}
