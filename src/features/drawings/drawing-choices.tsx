import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import { FormChoices } from '@/app-kit/forms/form-fields';
import { searchDrawings } from '@/domain/drawings/search-drawings';
import type { Drawing } from '@/domain/records';
import {
  countOf,
  drawingSubtitle,
  numberOrTitle,
  spokenDrawingName,
} from '@/domain/records/wording';
import { Stack } from '@/ui/layout';
import { SearchField } from '@/ui/search-field';
import { Text } from '@/ui/text';

const MOST_SHOWN = 8;

interface Props {
  drawings: readonly Drawing[];
  hint?: string;
}

/** The form's `drawingId`. A long register is searched, and the chosen drawing stays in the list. */
export function DrawingChoices({ drawings, hint }: Props): ReactElement {
  const chosenId: unknown = useWatch({ name: 'drawingId' });
  const [typed, setTyped] = useState('');
  const found = searchDrawings(drawings, typed);
  const shown = new Set([
    ...found.slice(0, MOST_SHOWN),
    ...drawings.filter(({ id }) => id === chosenId),
  ]);
  const more = found.filter((drawing) => !shown.has(drawing)).length;
  return (
    <Stack gap="s">
      {drawings.length > MOST_SHOWN && (
        <SearchField
          placeholder={`Search ${countOf(drawings.length, 'drawing')}`}
          value={typed}
          onChange={setTyped}
        />
      )}
      <FormChoices
        name="drawingId"
        label="Drawing"
        hint={hint}
        choices={[...shown].map((drawing) => ({
          value: drawing.id,
          name: spokenDrawingName(drawing),
          label: numberOrTitle(drawing),
          detail: drawingSubtitle(drawing),
        }))}
      />
      {(more > 0 || found.length === 0) && (
        <Text variant="small" tone="textMuted">
          {more > 0 ? `Search to see ${countOf(more, 'other')}.` : 'No drawing matches.'}
        </Text>
      )}
    </Stack>
  );
}
