import type { ReactElement } from 'react';

import { resultText } from '@/domain/entries/imported-entries';
import type { Entry } from '@/domain/records';
import { dayOf, formatDate } from '@/lib/dates';
import { Text } from '@/ui/text';

/** What an imported entry said before later logs corrected it, the latest first. */
export function EarlierValues({ entry }: { entry: Pick<Entry, 'earlierValues'> }): ReactElement {
  return (
    <>
      {[...(entry.earlierValues ?? [])].reverse().map((earlier, index) => (
        <Text key={index} variant="small" tone="textMuted">
          {`Corrected on ${formatDate(dayOf(earlier.correctedAt))}. ${earlier.importedFrom} had ${resultText(earlier)}`}
        </Text>
      ))}
    </>
  );
}
