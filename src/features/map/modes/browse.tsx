import Move from 'lucide-react-native/icons/move';

import { countOf } from '@/domain/records/wording';
import { Button } from '@/ui/button';
import { layout } from '@/ui/layout';

import { ToolButton, UndoTool } from '../map-bar';
import type { Behaviour, MapTools } from './mode';
import { WorkTools } from './work-tools';

const FIRST_STEP = 'Press and hold a joint to pin a weld. For many, use Quick pin.';

export function browse(map: MapTools): Behaviour {
  const toPlace = map.placer.queue?.order.length ?? 0;
  const { hasPins, undoOffer } = map;
  // Points to Place where logged welds await pins, since a new pin would duplicate one.
  const firstStep =
    toPlace > 0
      ? `${countOf(toPlace, 'weld')} to pin here. Tap Place, then each joint.`
      : FIRST_STEP;
  return {
    hint: hasPins ? undefined : firstStep,
    input: {
      onTap: (touch) => map.pickAt(touch, map.openWeld),
      onHold(touch) {
        // A slow gloved tap arrives as a hold, so a hold on a pin opens its weld too.
        if (touch.welds.length > 0) map.pickAt(touch, map.openWeld);
        else if (touch.place) map.addWeld(touch.place);
      },
    },
    offer: (undoOffer.undo || toPlace > 0) && (
      <>
        {undoOffer.undo && <UndoTool what={undoOffer.what} onPress={undoOffer.undo} />}
        {toPlace > 0 && (
          <Button
            label={`Place ${countOf(toPlace, 'weld')}`}
            onPress={() => map.setMode({ kind: 'queue' })}
            style={{ flexShrink: 1 }}
          />
        )}
      </>
    ),
    bar: (
      <>
        <ToolButton
          label="Move"
          icon={Move}
          disabled={!hasPins}
          onPress={() => map.setMode({ kind: 'move', part: 'pin' })}
        />
        <WorkTools map={map} isPinning={false} />
        <Button
          kind="main"
          label="Add weld"
          style={layout.fill}
          onPress={() => map.setMode({ kind: 'add' })}
        />
      </>
    ),
  };
}
