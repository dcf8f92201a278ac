import SquareDashed from 'lucide-react-native/icons/square-dashed';

import { pinPlace } from '@/domain/pins/pin-arrangement';
import type { Id } from '@/domain/records';
import { contains, WHOLE_SHEET, type Box } from '@/lib/plane';
import { layout, Stack } from '@/ui/layout';
import { toast } from '@/ui/toast';

import { SelectionActions } from '../../selection/selection-actions';
import type { Selection } from '../../selection/use-selection';
import { ToolButton } from '../map-bar';
import { BROWSE, type Behaviour, type MapTools } from './mode';

export function select(map: MapTools, isBoxing: boolean): Behaviour {
  const ids = map.selection.ids ?? new Set<Id>();
  const selection: Selection = {
    ...map.selection,
    ids,
    set: (next) => (next ? map.selection.set(next) : map.setMode(BROWSE)),
  };
  /** Leaves out filtered and unpinned welds, so that none is inspected without being shown. */
  const idsIn = (box: Box): Id[] =>
    map.shown.flatMap((weld) => {
      const place = pinPlace(weld);
      return place && contains(box, place) ? weld.id : [];
    });
  return {
    selectedIds: ids,
    input: {
      onTap: (touch) => map.pickAt(touch, ({ id }) => selection.toggle(id)),
      onBox: isBoxing ? (box) => selection.set([...ids, ...idsIn(box)]) : undefined,
    },
    offer: (
      <ToolButton
        label="Drag a box"
        icon={SquareDashed}
        isOn={isBoxing}
        onPress={() => map.setMode({ kind: 'select', isBoxing: !isBoxing })}
      />
    ),
    bar: (
      <Stack gap="s" style={layout.fill}>
        <SelectionActions
          projectId={map.drawing.projectId}
          selection={selection}
          shownIds={map.shown.map(({ id }) => id)}
          listAll={() => map.quickPin.run.whenSaved().then(() => idsIn(WHOLE_SHEET))}
          onDone={(done) => {
            toast(done.message);
            map.undoOffer.offer(done);
          }}
        />
      </Stack>
    ),
  };
}
