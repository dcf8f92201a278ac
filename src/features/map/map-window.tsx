import { useEffect, useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { composeScene } from '@/domain/map-scene';
import { stageFor, type MapView, type Stage } from '@/domain/map-view';
import { pinPlace } from '@/domain/pin-arrangement';
import type { Size } from '@/domain/plane';
import type { Drawing, Id, Weld } from '@/domain/records';
import { color } from '@/ui/tokens';

import type { Statuses } from '../statuses/use-statuses';
import { MapOverlay } from './map-overlay';
import { MapSurface } from './map-surface';
import type { Behaviour } from './modes/mode';
import type { Camera } from './use-camera';
import { useSteadyCallback } from './use-steady-callback';

const CROWDED = 'Zoom in to read the weld IDs.';

interface Props {
  drawing: Drawing;
  welds: Weld[];
  statuses: Statuses;
  prefix: string;
  camera: Camera;
  view: MapView;
  behaviour: Behaviour;
  featuredId: Id | null;
}

/** The desk that the drawing lies on. */
export function MapWindow(props: Props): ReactElement {
  const [frame, setFrame] = useState<Size | null>(null);
  const { widthPx, heightPx } = props.drawing;
  const stage = useMemo(
    () => frame && stageFor(frame, { width: widthPx, height: heightPx }),
    [frame, widthPx, heightPx],
  );
  return (
    <View
      style={styles.desk}
      onLayout={({
        nativeEvent: {
          layout: { width, height },
        },
      }) => {
        // In a browser, a screen behind another measures nothing.
        const isNew = width !== frame?.width || height !== frame.height;
        if (isNew && width > 0 && height > 0) setFrame({ width, height });
      }}
    >
      {stage && <StagedMap {...props} stage={stage} />}
    </View>
  );
}

function StagedMap({
  welds,
  prefix,
  view,
  behaviour,
  ...shown
}: Props & { stage: Stage }): ReactElement {
  const { stage, camera, featuredId } = shown;
  const featured = welds.find(({ id }) => id === featuredId);
  const scene = useMemo(
    () => composeScene(welds, stage, view, { prefix, featured }),
    [welds, stage, view, prefix, featured],
  );

  // The weld's panel narrows the window, and must not push its pin out.
  const revealFeatured = useSteadyCallback(() => {
    const place = featured && pinPlace(featured);
    if (place && !behaviour.hasCrosshair) camera.reveal(stage, place);
  });
  useEffect(revealFeatured, [revealFeatured, stage.frame.width]);

  const hint = behaviour.hint ?? (scene.hasDotsInView ? CROWDED : undefined);
  return (
    <>
      <MapSurface {...shown} scene={scene} input={behaviour.input} />
      <MapOverlay {...behaviour} hint={hint} stage={stage} camera={camera} />
    </>
  );
}

const styles = StyleSheet.create({ desk: { flex: 1, backgroundColor: color.ground } });
