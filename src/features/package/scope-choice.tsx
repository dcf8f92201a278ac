import { useState, type ReactElement } from 'react';

import { useRead } from '@/app-kit/queries/use-read';
import { listValuesInUse } from '@/data/queries/welds/values-in-use';
import type { Id } from '@/domain/records';
import { WELD_FIELDS } from '@/domain/records/weld-fields';
import { searchKey } from '@/domain/welds/search-key';
import { compareNaturally } from '@/domain/welds/weld-ids';
import { Stack } from '@/ui/layout';
import { TextField } from '@/ui/text-field';

import { ChipChoices } from '../reports/chip-choices';
import type { Choosing } from '../reports/use-report-choices';

const MOST_SHOWN = 11;

interface Props {
  projectId: Id;
  field: 'line' | 'testPackage';
  choosing: Choosing;
}

/** One tap for the usual scopes. Nothing where no weld has that field. */
export function ScopeChoice({ projectId, field, choosing }: Props): ReactElement | null {
  const inUse = useRead(listValuesInUse, projectId, field) ?? [];
  const [search, setSearch] = useState('');
  const { values } = choosing.choices;
  const chosen = values?.[field];
  const { label } = WELD_FIELDS[field];
  if (inUse.length === 0) return null;

  const found = inUse
    .map(({ value }) => value)
    .filter((value) => searchKey(value).includes(searchKey(search)))
    .sort(compareNaturally);
  const shown = [...new Set([...found.slice(0, MOST_SHOWN), ...(chosen ? [chosen] : [])])];
  return (
    <Stack gap="s">
      {inUse.length > MOST_SHOWN && (
        <TextField
          isCode
          label={`Find a ${label.toLowerCase()}`}
          value={search}
          onChangeText={setSearch}
        />
      )}
      <ChipChoices<string | undefined>
        label={label}
        hint={
          shown.length < inUse.length ? `Showing ${shown.length} of ${inUse.length}.` : undefined
        }
        choices={[
          [undefined, `All ${label.toLowerCase()}s`],
          ...shown.map((value) => [value, value] as const),
        ]}
        value={chosen}
        onChange={(value) => choosing.change({ values: { ...values, [field]: value } })}
      />
    </Stack>
  );
}
