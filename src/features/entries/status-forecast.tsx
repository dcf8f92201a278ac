import type { ReactElement } from 'react';

import { useStatuses } from '@/app-kit/labels/use-statuses';
import { forecast, type WeldSoFar } from '@/domain/statuses/forecast';
import { endingWords, forecastWords } from '@/domain/statuses/forecast-words';
import type { StatusRules } from '@/domain/statuses/weld-status';
import { layout, Row, Stack } from '@/ui/layout';
import { StatusDot } from '@/ui/status-dot';
import { Text } from '@/ui/text';

import type { FormEntry } from './use-draft-entry';

interface Props {
  draft: FormEntry;
  welds: readonly WeldSoFar[];
  rules: StatusRules;
}

/** Says what status the welds will have once this form is saved, and what saving will close. */
export function StatusForecast({ draft, welds, rules }: Props): ReactElement | null {
  const statuses = useStatuses();
  if (draft.performedAt === '') return null;
  const outcomes = welds.map((weld) => forecast(draft, weld, rules));
  const [first] = outcomes;
  if (!first) return null;
  const { words, reason, isUniform } = forecastWords(draft, outcomes, statuses.nameOf);
  const ending = endingWords(draft, outcomes);
  return (
    <Row gap="m" aria-live="polite">
      {isUniform && <StatusDot status={statuses.of(first.statusId)} size={22} />}
      <Stack gap="xs" style={layout.fill}>
        {ending !== '' && <Text variant="label">{ending}</Text>}
        <Text variant="small">
          Status will be <Text variant="label">{words}</Text>
          {reason}.
        </Text>
      </Stack>
    </Row>
  );
}
