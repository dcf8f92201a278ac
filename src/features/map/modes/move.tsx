import Spline from 'lucide-react-native/icons/spline';
import Undo from 'lucide-react-native/icons/undo-2';
import WandSparkles from 'lucide-react-native/icons/wand-sparkles';
import X from 'lucide-react-native/icons/x';

import type { MapWeld } from '@/domain/map/map-weld';
import { arrangementOf, moved, type PinPart } from '@/domain/pins/pin-arrangement';
import { Button } from '@/ui/button';
import { ON_ESCAPE } from '@/ui/escape';
import { layout } from '@/ui/layout';

import { ToolButton } from '../map-bar';
import { BROWSE, type Behaviour, type MapTools } from './mode';

const PROMPTS = {
  pin: { title: 'Drag a pin', advice: 'Or tap it for the crosshair.' },
  balloon: { title: 'Drag or tap a balloon', advice: 'Its dot stays on the joint.' },
};

export function move(map: MapTools, part: PinPart): Behaviour {
  const aimAt = (weld: MapWeld): void => {
    const now = arrangementOf(weld);
    const from = now[part] ?? now.pin;
    if (from) map.camera.centreOn(from);
    map.setMode({ kind: 'aim', part, weldId: weld.id });
  };
  return {
    prompt: PROMPTS[part],
    input: {
      onTap: (touch) => map.pickAt(touch, aimAt),
      drag: {
        part,
        onDrop(id, place) {
          const weld = map.welds.find((other) => other.id === id);
          if (weld) void map.arrange(weld, moved(arrangementOf(weld), part, place));
        },
      },
    },
    bar: (
      <>
        <ToolButton
          label="Undo"
          repeats
          icon={Undo}
          disabled={!map.undo}
          onPress={() => map.undo?.()}
        />
        <ToolButton
          label="Balloon only"
          icon={Spline}
          isOn={part === 'balloon'}
          onPress={() => map.setMode({ kind: 'move', part: part === 'pin' ? 'balloon' : 'pin' })}
        />
        <Button
          {...ON_ESCAPE}
          kind="main"
          label="Done"
          style={layout.fill}
          onPress={() => map.setMode(BROWSE)}
        />
      </>
    ),
  };
}

/** Moves one weld by crosshair instead of by dragging, for gloves and keyboards. */
export function aim(map: MapTools, part: PinPart, weld: MapWeld): Behaviour {
  const now = arrangementOf(weld);
  const leave = (): void => map.setMode({ kind: 'move', part });
  const finish = (to: typeof now): void => {
    void map.arrange(weld, to);
    leave();
  };
  return {
    prompt: {
      title: `${part === 'pin' ? 'Pin' : 'Balloon'} of ${weld.code}`,
      advice: 'Aim at its new place.',
    },
    hasCrosshair: true,
    featuredId: weld.id,
    input: { onTap: ({ place }) => place && map.camera.centreOn(place) },
    bar: (
      <>
        <ToolButton {...ON_ESCAPE} label="Cancel" icon={X} onPress={leave} />
        {part === 'balloon' && now.balloon && (
          <ToolButton
            label="Automatic"
            icon={WandSparkles}
            onPress={() => finish({ ...now, balloon: null })}
          />
        )}
        <Button
          kind="main"
          label="Move here"
          style={layout.fill}
          onPress={() => finish(moved(now, part, map.camera.middle()))}
        />
      </>
    ),
  };
}
