import { useState, type ReactElement } from 'react';

import { deleteDrawing } from '@/data/commands/drawings/drawings';
import { getDrawingExtent } from '@/data/queries/deleted/deletion-extent';
import type { Store } from '@/data/store';
import { drawingDeletionWords, type DrawingExtent } from '@/domain/deleted/deletion-extent';
import type { Drawing } from '@/domain/records';
import { fullDrawingName } from '@/domain/records/wording';
import { ask } from '@/ui/ask';
import { waitFor } from '@/ui/long-job';
import { Text } from '@/ui/text';
import { Toggle } from '@/ui/toggle';

interface Props {
  extent: DrawingExtent;
  onKeep: (keepsWelds: boolean) => void;
}

function WhatGoes({ extent, onKeep }: Props): ReactElement {
  const [keepsWelds, setKeepsWelds] = useState(false);
  return (
    <>
      <Text aria-live="polite">{drawingDeletionWords(extent, keepsWelds)}</Text>
      {extent.weldCount > 0 && (
        <Toggle
          role="switch"
          label="Keep its welds"
          detail="They stay in the list, on no drawing."
          isOn={keepsWelds}
          onChange={(isOn) => {
            setKeepsWelds(isOn);
            onKeep(isOn);
          }}
        />
      )}
    </>
  );
}

export async function confirmDeleteDrawing(store: Store, drawing: Drawing): Promise<boolean> {
  const extent = await store.read((db) => getDrawingExtent(db, drawing));
  let keepsWelds = false;
  const isSure = await ask({
    title: `Delete ${fullDrawingName(drawing)}?`,
    body: <WhatGoes extent={extent} onKeep={(isOn) => (keepsWelds = isOn)} />,
    answers: [{ value: true, label: 'Delete', kind: 'danger' }],
  });
  if (!isSure) return false;
  await waitFor('Deleting the drawing', () => deleteDrawing(store, drawing.id, { keepsWelds }));
  return true;
}
