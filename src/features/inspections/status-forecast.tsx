import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import { forecast, forecastWords, type WeldSoFar } from '@/domain/forecast';
import type { EntryInput } from '@/domain/inputs/entry-input';
import type { Entry } from '@/domain/records';
import { layout, Row } from '@/ui/layout';
import { Text } from '@/ui/text';

import { StandingDots } from '../statuses/standing-dots';
import { useLabels } from '../store/labels';

/** Says what status the welds will have once this form is saved. */
export function StatusForecast({
  welds,
  entry,
}: {
  welds: readonly WeldSoFar[];
  entry?: Entry;
}): ReactElement | null {
  const [dispositionId, performedAt, method] = useWatch<
    EntryInput,
    ['dispositionId', 'performedAt', 'method']
  >({
    name: ['dispositionId', 'performedAt', 'method'],
  });
  const { dispositions, statuses } = useLabels();
  if (performedAt === '') return null;

  const chosen = dispositions.find(({ id }) => id === dispositionId);
  const result =
    entry?.dispositionId === dispositionId
      ? entry
      : { dispositionName: chosen?.name ?? null, statusId: chosen?.statusId ?? null };
  const draft = {
    ...result,
    id: entry?.id,
    sequence: entry?.sequence,
    performedAt,
    method,
    followUpDate: null,
  };
  const outcomes = welds.map((weld) => forecast(draft, weld));
  const { words, reason, isUniform } = forecastWords(draft, outcomes, (id) => statuses.of(id).name);

  return (
    <Row gap="m" aria-live="polite">
      {isUniform && outcomes[0] && (
        <StandingDots weld={outcomes[0]} statuses={statuses} size={22} />
      )}
      <Text variant="small" style={layout.fill}>
        Status will be <Text variant="label">{words}</Text>
        {reason}.
      </Text>
    </Row>
  );
}
