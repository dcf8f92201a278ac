import SquareDashed from 'lucide-react-native/icons/square-dashed-mouse-pointer';
import Zap from 'lucide-react-native/icons/zap';
import type { ReactElement } from 'react';

import { ON_ESCAPE } from '@/ui/escape';

import { ToolButton } from '../map-bar';
import { BROWSE, type MapTools } from './mode';

/** Select and Quick pin, which keep their places whether Quick pin is on or off. */
export function WorkTools({ map, isPinning }: { map: MapTools; isPinning: boolean }): ReactElement {
  return (
    <>
      <ToolButton
        label="Select"
        icon={SquareDashed}
        disabled={!map.hasPins}
        onPress={() => map.setMode({ kind: 'select', isBoxing: true })}
      />
      <ToolButton
        {...(isPinning && ON_ESCAPE)}
        label="Quick pin"
        icon={Zap}
        isOn={isPinning}
        onPress={() => map.setMode(isPinning ? BROWSE : { kind: 'quickPin' })}
      />
    </>
  );
}
