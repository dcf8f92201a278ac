import { useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';

import { FormDate, FormText } from '@/app-kit/forms/form-fields';
import type { DueWeld } from '@/data/queries/requests/due-welds';
import type { Id } from '@/domain/records';
import { joinParts } from '@/domain/records/wording';
import { REQUEST_LABELS } from '@/domain/requests/request';
import type { RequestInput } from '@/domain/requests/request-input';
import { searchKey } from '@/domain/welds/search-key';
import { Field } from '@/ui/field';
import { SearchField } from '@/ui/search-field';
import { Text } from '@/ui/text';
import { Toggle } from '@/ui/toggle';

import { Paged } from '../weld-log/paged';

/** A list this short needs no search. */
const FEW = 10;

/** The fields of `requestInput`, but for the method. */
export function RequestFields({ offered }: { offered: readonly DueWeld[] }): ReactElement {
  return (
    <>
      <WeldTicks offered={offered} />
      <FormText name="addressee" label={REQUEST_LABELS.addressee} autoCapitalize="words" />
      <FormDate name="neededBy" label={REQUEST_LABELS.neededBy} />
      <FormText name="instructions" label={REQUEST_LABELS.instructions} multiline />
    </>
  );
}

function matching(offered: readonly DueWeld[], search: string): readonly DueWeld[] {
  const key = searchKey(search);
  return key
    ? offered.filter(({ name, reason }) => searchKey(`${name} ${reason}`).includes(key))
    : offered;
}

function WeldTicks({ offered }: { offered: readonly DueWeld[] }): ReactElement {
  const { field, fieldState } = useController<RequestInput, 'weldIds'>({ name: 'weldIds' });
  const [search, setSearch] = useState('');
  const ticked = new Set(field.value);
  const shown = matching(offered, search);

  function tick(ids: readonly Id[], isOn: boolean): void {
    const changed = new Set(ids);
    field.onChange([...field.value.filter((id) => !changed.has(id)), ...(isOn ? ids : [])]);
  }

  return (
    <Field label={`Welds: ${ticked.size} of ${offered.length}`} error={fieldState.error?.message}>
      {offered.length > FEW && (
        <SearchField placeholder="Weld, drawing or reason" value={search} onChange={setSearch} />
      )}
      {shown.length === 0 && <Text tone="textMuted">No weld matches.</Text>}
      <View>
        {shown.length > 2 && (
          <Toggle
            role="checkbox"
            label={shown === offered ? 'All welds' : 'All that match'}
            isOn={shown.every(({ id }) => ticked.has(id))}
            onChange={(isOn) =>
              tick(
                shown.map(({ id }) => id),
                isOn,
              )
            }
          />
        )}
        <Paged items={shown} first={FEW}>
          {({ id, name, reason, request }) => (
            <Toggle
              role="checkbox"
              label={name}
              detail={joinParts(reason, request && `already on ${request.name}`)}
              isOn={ticked.has(id)}
              onChange={(isOn) => tick([id], isOn)}
            />
          )}
        </Paged>
      </View>
    </Field>
  );
}
