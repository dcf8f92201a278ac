import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';

import { confirm } from '@/ui/ask';
import { Toggle } from '@/ui/toggle';

export function HiddenSwitch(): ReactElement {
  const { field } = useController({ name: 'isHidden' });
  return (
    <Toggle
      role="switch"
      label="Hidden"
      detail="No longer offered. Records that have it keep it."
      isOn={field.value}
      onChange={field.onChange}
    />
  );
}

/** Returns whether the label was deleted. */
export async function confirmDeleteLabel(
  name: string,
  remove: () => Promise<void>,
): Promise<boolean> {
  const isSure = await confirm(`Delete “${name}”?`, 'No record uses it.', 'Delete');
  if (isSure) await remove();
  return isSure;
}
