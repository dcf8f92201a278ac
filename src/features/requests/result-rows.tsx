import { useState, type ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';

import { useAction } from '@/app-kit/actions/use-action';
import type { RequestDetail } from '@/data/queries/requests/request-detail';
import { countOf } from '@/domain/records/wording';
import { closingOf } from '@/domain/requests/result-closing';
import { hasFindings, noResult, type ResultsInput } from '@/domain/requests/results-input';
import { ask } from '@/ui/ask';
import { Button } from '@/ui/button';
import { useIsDeferred } from '@/ui/deferred';
import { Section } from '@/ui/layout';
import { toast } from '@/ui/toast';

import { ResultRow } from './result-row';
import { useResultsBasis } from './use-results-basis';
import { Paged } from '../weld-log/paged';

const FIRST_ROWS = 25;

export function ResultRows({ request }: { request: RequestDetail }): ReactElement {
  const { lines } = request;
  const basis = useResultsBasis(request);
  const { getValues, setValue } = useFormContext<ResultsInput>();
  const isWhole = useIsDeferred();
  // A draft that is back must show every row that closes something.
  const [lastClosing] = useState(() =>
    lines.findLastIndex(
      ({ weld }) => closingOf(getValues(`results.${weld.id}`), weld, basis).closed.length > 0,
    ),
  );

  const fillTheRest = useAction(async () => {
    const rest = lines.filter(
      ({ weld, state }) => state === 'awaited' && !getValues(`results.${weld.id}.dispositionId`),
    );
    if (rest.length === 0) return toast('Every awaited weld has a result.');
    const dispositionId = await ask({
      title: `One result for ${countOf(rest.length, 'weld')}`,
      message:
        'For those with none yet. A weld with findings, or with an open item that it would close, is left to you.',
      answers: basis.dispositions.flatMap(({ id, name, isHidden }) =>
        isHidden ? [] : { value: id, label: name },
      ),
    });
    if (!dispositionId) return;
    const results = { ...getValues('results') };
    for (const { weld } of rest) {
      const result = { ...noResult(), ...results[weld.id], dispositionId };
      if (!hasFindings(result) && closingOf(result, weld, basis).closed.length === 0)
        results[weld.id] = result;
    }
    setValue('results', results, { shouldDirty: true });
  });

  return (
    <Section title="Results">
      {lines.length > 2 && <Button label="Same result for the rest" onPress={fillTheRest} />}
      <Paged
        items={isWhole ? lines : lines.slice(0, 2)}
        first={Math.max(FIRST_ROWS, lastClosing + 1)}
      >
        {(line) => <ResultRow line={line} basis={basis} />}
      </Paged>
    </Section>
  );
}
