import { add } from './add';
import { browse } from './browse';
import type { Behaviour, MapTools, Mode } from './mode';
import { aim, move } from './move';
import { place, queue } from './place';
import { quickPin } from './quick-pin';
import { select } from './select';

export function behaviourOf(mode: Mode, map: MapTools): Behaviour {
  if (mode.kind === 'browse') return browse(map);
  if (mode.kind === 'add') return add(map);
  if (mode.kind === 'quickPin') return quickPin(map);
  if (mode.kind === 'select') return select(map, mode.isBoxing);
  if (mode.kind === 'move') return move(map, mode.part);
  if (mode.kind === 'queue') return queue(map);
  const weld = map.welds.find(({ id }) => id === mode.weldId);
  if (!weld) return browse(map);
  return mode.kind === 'aim' ? aim(map, mode.part, weld) : place(map, weld);
}
