import { memo, useDeferredValue, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { forecast, forecastWords, type WeldSoFar } from '@/domain/forecast';
import type { EntryInput } from '@/domain/inputs/entry-input';
import type { Entry } from '@/domain/records';
import { layout, Row } from '@/ui/layout';
import { Text } from '@/ui/text';
import { space } from '@/ui/tokens';

import { StandingDots } from '../statuses/standing-dots';
import { useLabels } from '../store/labels';

interface Props {
  welds: readonly WeldSoFar[];
  entry?: Entry;
}

const DECIDING = ['dispositionId', 'performedAt', 'method'] as const;

/** Says what status the welds will have once this form is saved. The tapped choice shows first. */
export function StatusForecast(props: Props): ReactElement {
  const typed = useWatch<EntryInput, typeof DECIDING>({ name: DECIDING });
  const [dispositionId, performedAt, method] = useDeferredValue(typed);
  return <Forecast {...props} {...{ dispositionId, performedAt, method }} />;
}

const Forecast = memo(function Forecast({
  welds,
  entry,
  dispositionId,
  performedAt,
  method,
}: Props & Pick<EntryInput, (typeof DECIDING)[number]>): ReactElement | null {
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
    <Row gap="m" aria-live="polite" style={styles.line}>
      {isUniform && outcomes[0] && (
        <StandingDots weld={outcomes[0]} statuses={statuses} size={22} />
      )}
      <Text variant="small" style={layout.fill}>
        Status will be <Text variant="label">{words}</Text>
        {reason}.
      </Text>
    </Row>
  );
});

// Room for a second dot, which hangs below the first.
const styles = StyleSheet.create({ line: { marginBottom: space.xs } });
