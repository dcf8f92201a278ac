import { memo, useDeferredValue, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import type { EntryInput } from '@/domain/inputs/entry-input';
import type { Entry } from '@/domain/records';
import { forecast, type WeldSoFar } from '@/domain/statuses/forecast';
import { forecastWords } from '@/domain/statuses/forecast-words';
import type { StatusRules } from '@/domain/statuses/weld-status';
import { layout, Row } from '@/ui/layout';
import { Text } from '@/ui/text';
import { space } from '@/ui/tokens';

import { StatusDot } from '@/ui/status-dot';
import { useLabels } from '../store/labels';

interface Props {
  welds: readonly WeldSoFar[];
  rules: StatusRules;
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
  rules,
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
    closes: [],
  };
  const outcomes = welds.map((weld) => forecast(draft, weld, rules));
  const { words, reason, isUniform } = forecastWords(draft, outcomes, (id) => statuses.of(id).name);

  return (
    <Row gap="m" aria-live="polite" style={styles.line}>
      {isUniform && outcomes[0] && (
        <StatusDot status={statuses.of(outcomes[0].statusId)} size={22} />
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
