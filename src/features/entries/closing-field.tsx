import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';

import type { ClosedItem, Entry, Id } from '@/domain/records';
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
export function ClosingField({ history, rules, entry }: Props): ReactElement {
  return (
    <ClosingTicks field="closesIds" items={itemsToTick(useDraftEntry(entry), history, rules)} />
  );
}

export function ClosingTicks({
  field,
  items,
}: {
  field: string;
  items: ClosedItem[];
}): ReactElement[] {
  const { value = [], onChange } = useController<Record<string, Id[]>>({ name: field }).field;
  return items.map(({ id, name }) => (
    <Toggle
      key={id}
      role="checkbox"
      label={`Closes the ${name}`}
      isOn={value.includes(id)}
      onChange={(isOn) => onChange(isOn ? [...value, id] : value.filter((other) => other !== id))}
    />
  ));
}
