import X from 'lucide-react-native/icons/x';

import { Button } from '@/ui/button';
import { ON_ESCAPE } from '@/ui/escape';
import { layout } from '@/ui/layout';

import { ToolButton } from '../map-bar';
import { BROWSE, type Behaviour, type MapTools } from './mode';

/** A new weld by crosshair, which no glove hides. */
export function add(map: MapTools): Behaviour {
  return {
    prompt: { title: 'Aim at the joint', advice: 'Slide it under the crosshair.' },
    hasCrosshair: true,
    input: { onTap: ({ place }) => place && map.camera.centreOn(place) },
    bar: (
      <>
        <ToolButton {...ON_ESCAPE} label="Cancel" icon={X} onPress={() => map.setMode(BROWSE)} />
        <Button
          kind="main"
          label="Add weld here"
          style={layout.fill}
          onPress={() => map.addWeld(map.camera.middle())}
        />
      </>
    ),
  };
}
