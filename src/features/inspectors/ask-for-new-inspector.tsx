import type { ReactElement } from 'react';

import { withPaywall } from '@/app-kit/actions/use-action';
import { requireRoomFor } from '@/data/queries/subscription/free-limits';
import type { Store } from '@/data/store';
import {
  BLANK_INSPECTOR,
  inspectorInput,
  type InspectorInput,
} from '@/domain/inspectors/inspector-input';
import { ask } from '@/ui/ask';
import { TextField } from '@/ui/text-field';

interface Props {
  initial: InspectorInput;
  error?: string;
  onChange: (change: Partial<InspectorInput>) => void;
}

function Fields({ initial, error, onChange }: Props): ReactElement {
  return (
    <>
      <TextField
        autoFocus
        autoCapitalize="words"
        label="Inspector name"
        error={error}
        defaultValue={initial.name}
        onChangeText={(name) => onChange({ name })}
      />
      <TextField
        isCode
        label="Certification number"
        defaultValue={initial.certNumber}
        onChangeText={(certNumber) => onChange({ certNumber })}
      />
    </>
  );
}

/** A dialog, so that the screen whose work is waiting stays as it is. Null if the user backs out. */
export async function askForNewInspector(store: Store): Promise<InspectorInput | null> {
  if (!(await withPaywall(() => store.read((db) => requireRoomFor(db, { limit: 'inspectors' })))))
    return null;
  let typed = BLANK_INSPECTOR;
  let error: string | undefined;
  do {
    const isSaved = await ask({
      title: 'New inspector',
      body: (
        <Fields
          initial={typed}
          error={error}
          onChange={(change) => (typed = { ...typed, ...change })}
        />
      ),
      answers: [{ value: true, label: 'Save', kind: 'main' }],
    });
    if (!isSaved) return null;
    error = inspectorInput.safeParse(typed).error?.issues[0]?.message;
  } while (error);
  return typed;
}
