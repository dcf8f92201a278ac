import Crosshair from 'lucide-react-native/icons/crosshair';
import Move from 'lucide-react-native/icons/move';

import { countOf } from '@/domain/wording';
import { Button } from '@/ui/button';
import { layout } from '@/ui/layout';

import { ToolButton } from '../map-bar';
import type { Behaviour, MapTools } from './mode';

const FIRST_STEP = 'Press and hold a joint to pin a weld, or tap Add weld.';

export function browse(map: MapTools): Behaviour {
  const toPlace = map.placer.queue?.order.length ?? 0;
  const hasPins = map.welds.length > map.unpinned.length;
  return {
    hint: hasPins ? undefined : FIRST_STEP,
    input: {
      onTap: (touch) => map.pickAt(touch, map.openWeld),
      onHold: ({ place }) => place && map.addWeld(place),
    },
    offer: toPlace > 0 && (
      <Button
        label={`Place ${countOf(toPlace, 'weld')}`}
        onPress={() => map.setMode({ kind: 'queue' })}
      />
    ),
    bar: (
      <>
        <ToolButton
          label="Move"
          icon={Move}
          disabled={!hasPins}
          onPress={() => map.setMode({ kind: 'move', part: 'pin' })}
        />
        <Button
          kind="main"
          label="Add weld"
          icon={Crosshair}
          style={layout.fill}
          onPress={() => map.setMode({ kind: 'add' })}
        />
      </>
    ),
  };
}
