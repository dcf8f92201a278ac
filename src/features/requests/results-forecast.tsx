import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import type { RequestDetail } from '@/data/queries/requests/request-detail';
import { countOf, firstFew, joinParts } from '@/domain/records/wording';
import { closingsOf } from '@/domain/requests/result-closing';
import type { ResultsInput } from '@/domain/requests/results-input';
import { Stack } from '@/ui/layout';
import { Text } from '@/ui/text';

import { useResultsBasis } from './use-results-basis';

/** Counts what Save will record, to be checked against the technician's report. */
export function ResultsForecast({ request }: { request: RequestDetail }): ReactElement {
  const basis = useResultsBasis(request);
  const results = useWatch<ResultsInput, 'results'>({ name: 'results' });
  const withResult = (id: string): RequestDetail['lines'] =>
    request.lines.filter(({ weld }) => (results[weld.id]?.dispositionId ?? '') === id);
  const counts = basis.dispositions.map(({ id, name }) => ({ name, count: withResult(id).length }));
  const left = withResult('').filter(({ state }) => state === 'awaited').length;
  const closings = closingsOf(results, request.lines, basis);
  const closed =
    closings.length === 1 ? `the ${closings[0]?.item.name}` : countOf(closings.length, 'open item');
  return (
    <Stack gap="xs" aria-live="polite">
      {closings.length > 0 && (
        <Text variant="label">
          {`Closes ${closed} on ${firstFew([...new Set(closings.map(({ name }) => name))], 2)}.`}
        </Text>
      )}
      <Text variant="small">
        {joinParts(
          ...counts.map(({ name, count }) => count > 0 && `${count} ${name}`),
          left > 0 && `${left} still awaited`,
        )}
      </Text>
    </Stack>
  );
}
