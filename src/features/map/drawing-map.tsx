import { router } from 'expo-router';
import { Activity, useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { useWithinLimit } from '@/app-kit/actions/use-within-limit';
import { usePausedQueriesBehind } from '@/app-kit/queries/paused-queries';
import { useUndoOffer } from '@/app-kit/undo/undo-offer';
import type { MapWeld } from '@/domain/map/map-weld';
import { pinPlace } from '@/domain/pins/pin-arrangement';
import { sharedPrefix } from '@/domain/pins/pin-text';
import type { Drawing, Id } from '@/domain/records';
import { countOf } from '@/domain/records/wording';
import { isFiltering, NO_FILTER } from '@/domain/welds/weld-filter';
import { layout } from '@/ui/layout';
import { useCamera } from '@/ui/zoom/use-camera';

import { FindWeldsButton } from './find-welds-button';
import { Legend } from './legend';
import { MapFilter } from './map-filter';
import { MapPrompt } from './map-prompt';
import { MapStrip } from './map-strip';
import { MapWindow } from './map-window';
import { startInspectionQueue } from '../entries/inspection-queue';
import { useSelection } from '../selection/use-selection';
import { behaviourOf } from './modes/behaviour-of';
import { BROWSE, type MapTools, type Mode } from './modes/mode';
import { useQuickPin } from './quick-pin/use-quick-pin';
import { useArranging } from './use-arranging';
import { useMapFilter } from './use-map-filter';
import { usePlaceQueue } from './use-place-queue';
import { useSnapping } from './use-snapping';
import { WeldChooser, type Choice } from './weld-chooser';

/** Close enough to see the joint, wide enough to see where on the sheet it is. */
const SHOWING_ZOOM = 3;
/** These modes ignore the filter, since a joint whose pin is hidden would be pinned twice. */
const PINNING: Mode['kind'][] = ['add', 'quickPin', 'queue', 'place'];
/** In these modes each tap is a write, so the queries of the screen behind are paused. */
const RUNS: Mode['kind'][] = ['quickPin', 'queue', 'move', 'aim'];
const SNAPPING: Mode['kind'][] = ['quickPin', 'queue', 'place'];

interface Props {
  drawing: Drawing;
  storedWelds: MapWeld[];
  /** A weld to centre on. */
  showId?: Id;
  /** A weld whose place the map was opened to ask for. */
  placeId?: Id;
  /** Opens at the queue of welds to place. */
  startsQueue?: boolean;
  /** The weld whose card is open. */
  openId: Id | null;
  /** False while the card takes the bar's room. */
  hasBar: boolean;
  onOpen: (id: Id) => void;
}

export function DrawingMap({
  drawing,
  storedWelds,
  showId,
  placeId,
  startsQueue,
  openId,
  hasBar,
  onOpen,
}: Props): ReactElement {
  const [mode, changeMode] = useState<Mode>(
    placeId ? { kind: 'place', weldId: placeId } : startsQueue ? { kind: 'queue' } : BROWSE,
  );
  usePausedQueriesBehind(RUNS.includes(mode.kind) || openId !== null);
  const [choice, setChoice] = useState<Choice | null>(null);
  const [camera, view] = useCamera();
  // Each hook adds its optimistic changes to the welds from the one before.
  const placer = usePlaceQueue(drawing.id, storedWelds);
  const quickPin = useQuickPin(drawing, placer.welds);
  const arranging = useArranging(quickPin.welds);
  const selection = useSelection();
  const undoOffer = useUndoOffer(drawing.projectId);
  const withinLimit = useWithinLimit();
  const { welds } = arranging;
  const { filter, setFilter, shown } = useMapFilter(drawing, welds);
  const snap = useSnapping(drawing, welds, SNAPPING.includes(mode.kind));
  const prefix = sharedPrefix(welds.map(({ code }) => code));

  function setMode(next: Mode): void {
    if (next.kind !== 'select') selection.set(null);
    if (PINNING.includes(next.kind)) setFilter(NO_FILTER);
    if (mode.kind === 'quickPin') quickPin.run.end();
    if (next.kind === 'quickPin') quickPin.run.begin();
    changeMode(next);
  }

  const centreOnShown = useEffectEvent(() => {
    const weld = welds.find(({ id }) => id === showId);
    const place = weld && pinPlace(weld);
    if (place) camera.centreOn(place, SHOWING_ZOOM);
  });
  useEffect(() => centreOnShown(), [showId]);

  const { id: drawingId, projectId } = drawing;
  const tools: MapTools = {
    ...arranging,
    ...{ drawing, camera, shown, quickPin, selection, undoOffer },
    hasPins: welds.some(pinPlace),
    placer,
    snap,
    setMode,
    openWeld(weld) {
      startInspectionQueue(shown.map(({ id }) => id));
      onOpen(weld.id);
    },
    addWeld: ({ x, y }) =>
      withinLimit({ limit: 'welds', projectId }, () => {
        setMode(BROWSE);
        setFilter(NO_FILTER);
        router.push(`/projects/${projectId}/new-weld?drawingId=${drawingId}&x=${x}&y=${y}`);
      }),
    pickFrom: (title, some, onPick) => setChoice({ title, welds: some, onPick }),
    pickAt({ welds: near }, onPick) {
      if (near.length > 1) tools.pickFrom(`${countOf(near.length, 'weld')} here`, near, onPick);
      else if (near[0]) onPick(near[0]);
    },
  };
  const behaviour = behaviourOf(mode, tools);
  const featuredId = behaviour.featuredId ?? openId ?? showId;

  const strip = (
    <MapStrip>
      {behaviour.strip}
      <Activity mode={behaviour.strip ? 'hidden' : 'visible'}>
        {behaviour.prompt ? (
          <MapPrompt {...behaviour.prompt} />
        ) : (
          <Legend welds={shown} prefix={prefix} />
        )}
        {mode.kind === 'browse' && !isFiltering(filter) && (
          <FindWeldsButton drawing={drawing} hasPins={tools.hasPins} />
        )}
        {!PINNING.includes(mode.kind) && (
          <MapFilter
            drawing={drawing}
            filter={filter}
            onChange={setFilter}
            shownCount={shown.length}
            count={welds.length}
          />
        )}
      </Activity>
    </MapStrip>
  );
  return (
    <View style={layout.fill}>
      <MapWindow
        {...{ drawing, prefix, camera, view, behaviour, strip, hasBar }}
        welds={shown}
        featured={welds.find(({ id }) => id === featuredId)}
      />
      {choice && <WeldChooser {...choice} onClose={() => setChoice(null)} />}
    </View>
  );
}
