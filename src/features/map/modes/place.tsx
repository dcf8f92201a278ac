import Undo from 'lucide-react-native/icons/undo-2';
import X from 'lucide-react-native/icons/x';

import type { Point } from '@/domain/plane';
import type { Id, Weld } from '@/domain/records';
import { Button } from '@/ui/button';
import { goBack } from '@/ui/header';
import { layout } from '@/ui/layout';

import { ToolButton } from '../map-bar';
import { BROWSE, type Behaviour, type MapTools } from './mode';

/** Asks for a weld's place. On an errand it then goes back; otherwise on to the next with no pin. */
export function place(map: MapTools, weld: Weld, isErrand: boolean): Behaviour {
  const turnTo = (weldId: Id): void => map.setMode({ kind: 'place', weldId, isErrand });
  const others = map.unpinned.filter(({ id }) => id !== weld.id);
  const next = others[map.unpinned.indexOf(weld)] ?? others[0];

  const put = async (pin: Point): Promise<void> => {
    // Leaving the mode at once keeps a second tap from placing it, or going back, twice.
    if (next && !isErrand) turnTo(next.id);
    else map.setMode(BROWSE);
    if (!(await map.arrange(weld, { pin, balloon: null }))) turnTo(weld.id);
    else if (isErrand) goBack();
  };

  return {
    hint: `Tap the joint of weld ${weld.code}, or use the crosshair.`,
    hasCrosshair: true,
    featuredId: weld.id,
    input: { onTap: (touch) => touch.place && void put(touch.place) },
    offer: next && !isErrand && (
      <Button
        label="Another weld"
        onPress={() => map.pickFrom('Welds with no pin', map.unpinned, ({ id }) => turnTo(id))}
      />
    ),
    bar: (
      <>
        <ToolButton
          label={isErrand ? 'Cancel' : 'Stop'}
          icon={X}
          onPress={isErrand ? goBack : () => map.setMode(BROWSE)}
        />
        {!isErrand && (
          <ToolButton
            label="Undo"
            icon={Undo}
            disabled={!map.undo}
            onPress={() => map.undo && turnTo(map.undo())}
          />
        )}
        <Button
          kind="main"
          label="Place here"
          style={layout.fill}
          onPress={() => void put(map.camera.middle())}
        />
      </>
    ),
  };
}
