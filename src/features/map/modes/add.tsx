import X from 'lucide-react-native/icons/x';

import type { Point } from '@/lib/plane';
import { Button } from '@/ui/button';
import { ON_ESCAPE } from '@/ui/escape';
import { layout } from '@/ui/layout';
import type { Camera } from '@/ui/zoom/use-camera';

import { ToolButton } from '../map-bar';
import { BROWSE, type Behaviour, type MapTools } from './mode';

export const add = (map: MapTools): Behaviour =>
  aimAtJoint(map.camera, { onAdd: map.addWeld, onCancel: () => map.setMode(BROWSE) });

/** A new weld by crosshair, which no glove hides. */
export function aimAtJoint(
  camera: Camera,
  { onAdd, onCancel }: { onAdd(place: Point): void; onCancel(): void },
): Behaviour {
  return {
    prompt: { title: 'Aim at the joint', advice: 'Slide it under the crosshair.' },
    hasCrosshair: true,
    input: { onTap: ({ place }) => place && camera.centreOn(place) },
    bar: (
      <>
        <ToolButton {...ON_ESCAPE} label="Cancel" icon={X} onPress={onCancel} />
        <Button
          kind="main"
          label="Add weld here"
          style={layout.fill}
          onPress={() => onAdd(camera.middle())}
        />
      </>
    ),
  };
}
