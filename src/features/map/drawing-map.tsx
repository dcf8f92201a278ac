import { router } from 'expo-router';
import { useEffect, useMemo, useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { pinPlace } from '@/domain/pin-arrangement';
import { sharedPrefix } from '@/domain/pin-text';
import type { Drawing, Id, Weld } from '@/domain/records';
import { countOf } from '@/domain/wording';
import { layout } from '@/ui/layout';
import { useSteadyCallback } from '@/ui/use-steady-callback';

import { useWithinLimit } from '../paywall/use-within-limit';
import type { Statuses } from '../statuses/use-statuses';
import { Legend } from './legend';
import { MapWindow } from './map-window';
import { behaviourOf } from './modes/behaviour-of';
import { BROWSE, type MapTools, type Mode } from './modes/mode';
import { useArranging } from './use-arranging';
import { useCamera } from './use-camera';
import { usePlaceQueue } from './use-place-queue';
import { WeldChooser, type Choice } from './weld-chooser';

/** Near enough to tell the joint, far enough to tell where on the sheet it is. */
const SHOWING_ZOOM = 3;

interface Props {
  drawing: Drawing;
  storedWelds: Weld[];
  statuses: Statuses;
  /** A weld to centre on. */
  showId?: Id;
  /** A weld whose place the map was opened to ask for. */
  placeId?: Id;
  /** Opens at the queue of welds to place. */
  startsQueue?: boolean;
  /** The weld that is open beside the map. */
  openId: Id | null;
  onOpen: (weld: Weld) => void;
}

export function DrawingMap({
  drawing,
  storedWelds,
  statuses,
  showId,
  placeId,
  startsQueue,
  openId,
  onOpen,
}: Props): ReactElement {
  const [mode, setMode] = useState<Mode>(
    placeId ? { kind: 'place', weldId: placeId } : startsQueue ? { kind: 'queue' } : BROWSE,
  );
  const [choice, setChoice] = useState<Choice | null>(null);
  const [camera, view] = useCamera();
  const arranging = useArranging(storedWelds);
  const placer = usePlaceQueue(drawing.id, storedWelds);
  const withinLimit = useWithinLimit();
  const { welds } = arranging;
  const prefix = useMemo(() => sharedPrefix(storedWelds.map(({ code }) => code)), [storedWelds]);
  const unpinned = useMemo(() => welds.filter((weld) => !pinPlace(weld)), [welds]);

  const centreOnShown = useSteadyCallback(() => {
    const shown = welds.find(({ id }) => id === showId);
    const place = shown && pinPlace(shown);
    if (place) camera.centreOn(place, SHOWING_ZOOM);
  });
  useEffect(centreOnShown, [centreOnShown, showId]);

  const { id: drawingId, projectId } = drawing;
  const tools: MapTools = {
    ...arranging,
    camera,
    unpinned,
    placer,
    setMode,
    openWeld: onOpen,
    addWeld: ({ x, y }) =>
      withinLimit({ limit: 'welds', projectId }, () => {
        setMode(BROWSE);
        router.push(`/projects/${projectId}/new-weld?drawingId=${drawingId}&x=${x}&y=${y}`);
      }),
    pickFrom: (title, some, onPick) => setChoice({ title, welds: some, onPick }),
    pickAt({ welds: near }, onPick) {
      if (near.length > 1) tools.pickFrom(`${countOf(near.length, 'weld')} here`, near, onPick);
      else if (near[0]) onPick(near[0]);
    },
  };
  const behaviour = behaviourOf(mode, tools);

  return (
    <View style={layout.fill}>
      <Legend welds={storedWelds} statuses={statuses} prefix={prefix} />
      <MapWindow
        {...{ drawing, welds, statuses, prefix, camera, view, behaviour }}
        featuredId={behaviour.featuredId ?? openId ?? showId ?? null}
      />
      {choice && <WeldChooser {...choice} statuses={statuses} onClose={() => setChoice(null)} />}
    </View>
  );
}
