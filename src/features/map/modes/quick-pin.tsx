import Undo from 'lucide-react-native/icons/undo-2';

import { Button } from '@/ui/button';
import { layout } from '@/ui/layout';

import { ToolButton } from '../map-bar';
import type { Behaviour, MapTools } from './mode';
import { WorkTools } from './work-tools';
import { NextWeldStrip } from '../quick-pin/next-weld-strip';

/** Each tap adds a weld. The bar is laid out like Browse's, so nothing moves when the mode starts. */
export function quickPin(map: MapTools): Behaviour {
  const { run, next, pins } = map.quickPin;
  const last = pins.at(-1);
  return {
    hint: last ? undefined : 'Each tap pins a weld.',
    hasCrosshair: true,
    featuredId: last?.id,
    input: { onTap: (touch) => map.snap(touch, (place) => run.pin(place)) },
    strip: next && <NextWeldStrip drawing={map.drawing} run={run} next={next} />,
    bar: (
      <>
        <ToolButton label="Undo" repeats icon={Undo} disabled={!last} onPress={() => run.undo()} />
        <WorkTools map={map} isPinning />
        <Button
          kind="main"
          label="Pin here"
          style={layout.fill}
          onPress={() => run.pin(map.camera.middle())}
        />
      </>
    ),
  };
}
