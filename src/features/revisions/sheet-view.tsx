import type { ReactElement } from 'react';

import { sharedPrefix } from '@/domain/pins/pin-text';
import type { Drawing, Weld } from '@/domain/records';
import type { Camera } from '@/ui/zoom/use-camera';
import type { MapView } from '@/ui/zoom/view';

import { MapWindow } from '../map/map-window';
import type { Behaviour } from '../map/modes/mode';

export const NO_WELDS: Weld[] = [];
export const READ_ONLY: Behaviour['input'] = { onTap: () => undefined };

/** A drawing with one of its sheets, and the welds at their places on that sheet. */
export interface ShownSheet {
  drawing: Drawing;
  welds: Weld[];
}

interface Props extends ShownSheet {
  camera: Camera;
  view: MapView;
  behaviour: Behaviour;
  strip?: ReactElement;
}

/** The map's window on a sheet whose pins cannot be changed. */
export function SheetView(props: Props): ReactElement {
  const prefix = sharedPrefix(props.welds.map(({ code }) => code));
  return <MapWindow {...props} prefix={prefix} featured={undefined} hasBar />;
}
