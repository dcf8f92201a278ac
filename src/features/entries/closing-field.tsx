import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';

import type { EntryInput } from '@/domain/entries/entry-input';
import type { Entry } from '@/domain/records';
import { itemsToTick } from '@/domain/statuses/closing';
import type { WeldHistory } from '@/domain/statuses/stage-results';
import type { StatusRules } from '@/domain/statuses/weld-status';
import { Toggle } from '@/ui/toggle';

import { useDraftEntry } from './use-draft-entry';

interface Props {
  history: WeldHistory<Entry>;
  rules: StatusRules;
  entry?: Entry;
}

/** A checkbox for each open item of another stage, such as an RT Reject that a UT Accept closes. */
export function ClosingField({ history, rules, entry }: Props): ReactElement[] {
  const { value = [], onChange } = useController<EntryInput, 'closesIds'>({
    name: 'closesIds',
  }).field;
  return itemsToTick(useDraftEntry(entry), history, rules).map(({ id, name }) => (
    <Toggle
      key={id}
      role="checkbox"
      label={`Closes the ${name}`}
      isOn={value.includes(id)}
      onChange={(isOn) => onChange(isOn ? [...value, id] : value.filter((other) => other !== id))}
    />
  ));
}
