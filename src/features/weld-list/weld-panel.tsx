import type { ReactElement } from 'react';
import { View } from 'react-native';

import { drawingNameOf } from '@/data/queries/weld-detail';
import type { Id } from '@/domain/records';

import { PanelHeading, panelStyles } from '../weld-detail/panel-heading';
import { useStoredWeld } from '../weld-detail/use-stored-weld';
import { WeldDetailBody } from '../weld-detail/weld-detail-body';

/** Weld detail beside the list, on a wide screen. */
export function WeldPanel({
  weldId,
  onClose,
}: {
  weldId: Id;
  onClose: () => void;
}): ReactElement | null {
  const card = useStoredWeld(weldId);
  if (card === null) return null;
  return (
    // The panel keeps its space while the next weld is read, so that nothing beside it moves.
    <View style={panelStyles.beside}>
      {card && (
        <>
          <PanelHeading
            weld={card.weld}
            drawingName={drawingNameOf(card.detail)}
            onClose={onClose}
          />
          <WeldDetailBody {...card} onDeleted={onClose} isOnMap={false} />
        </>
      )}
    </View>
  );
}
