import { useEffect, useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';

import { rememberingLayOut } from '@/domain/map-layout-memory';
import { composeScene } from '@/domain/map-scene';
import { stageFor, type MapView, type Stage } from '@/domain/map-view';
import type { MapWeld } from '@/domain/map-weld';
import { pinPlace } from '@/domain/pin-arrangement';
import type { Size } from '@/domain/plane';
import type { Drawing } from '@/domain/records';
import { BarLayout } from '@/ui/bar-layout';
import { BarText, FullText } from '@/ui/large-text';
import { color, space } from '@/ui/tokens';
import { useIsShort } from '@/ui/use-is-short';
import { useSteadyCallback } from '@/ui/use-steady-callback';

import { MapBar } from './map-bar';
import { Hint, MapOverlay } from './map-overlay';
import { MapSurface } from './map-surface';
import type { Behaviour } from './modes/mode';
import type { Camera } from './use-camera';
import { ZOOM_CORNER, ZoomButtons } from './zoom-buttons';

const CROWDED = 'Zoom in to read the weld IDs.';
/** A bar this wide holds the zoom buttons too. */
const ROOM_FOR_ALL = 720;

interface Props {
  drawing: Drawing;
  welds: MapWeld[];
  prefix: string;
  camera: Camera;
  view: MapView;
  behaviour: Behaviour;
  /** Above the sheet, or in a short window at the head of the bar. */
  strip?: ReactNode;
  hasBar: boolean;
  /** Shown whatever the filter. */
  featured: MapWeld | undefined;
}

/** The desk that the drawing lies on, and its buttons. They float only where the bar is too narrow. */
export function MapWindow(props: Props): ReactElement {
  const [frame, setFrame] = useState<Size | null>(null);
  const [seenHeight, setSeenHeight] = useState(0);
  const { widthPx, heightPx } = props.drawing;
  const isShort = useIsShort();
  const fitsInBar = props.hasBar && frame !== null && (isShort || frame.width >= ROOM_FOR_ALL);
  const corner = fitsInBar ? undefined : ZOOM_CORNER;
  const stage = useMemo(
    () => frame && stageFor(frame, { width: widthPx, height: heightPx }, corner),
    [frame, widthPx, heightPx, corner],
  );
  const measure = ({ nativeEvent }: LayoutChangeEvent): void => {
    const { width, height } = nativeEvent.layout;
    // A window with no room has no stage.
    if (width === 0 || height === 0) return;
    setSeenHeight(height);
    // A weld's card only covers the window's foot, so that the sheet and its pins stay as they are.
    if (width !== frame?.width || (height !== frame.height && props.hasBar))
      setFrame({ width, height });
  };
  const { camera, behaviour, strip } = props;
  const tools = stage && fitsInBar && (
    <>
      {behaviour.offer}
      <ZoomButtons stage={stage} camera={camera} />
    </>
  );
  return (
    <BarText>
      {!isShort && <FullText>{strip}</FullText>}
      <BarLayout bar={props.hasBar && <MapBar {...{ strip, tools }}>{behaviour.bar}</MapBar>}>
        <View style={styles.desk} onLayout={measure}>
          {stage && (
            <StagedMap {...props} stage={stage} seenHeight={seenHeight} hasButtons={!fitsInBar} />
          )}
        </View>
      </BarLayout>
    </BarText>
  );
}

function StagedMap({
  welds,
  prefix,
  view,
  behaviour,
  hasButtons,
  seenHeight,
  featured,
  ...shown
}: Props & { stage: Stage; seenHeight: number; hasButtons: boolean }): ReactElement {
  const { stage, camera } = shown;
  const featuredId = featured?.id ?? null;
  const [layOut] = useState(rememberingLayOut<MapWeld>);
  const scene = useMemo(
    () => composeScene(welds, stage, view, { prefix, featured, layOut }),
    [welds, stage, view, prefix, featured, layOut],
  );

  // The weld's panel shrinks the window and turns to other welds, and its pin must stay in view.
  const revealFeatured = useSteadyCallback(() => {
    const place = featured && pinPlace(featured);
    const room = shown.hasBar
      ? stage.frame
      : { ...stage.frame, height: seenHeight - ZOOM_CORNER.height };
    if (place && !behaviour.hasCrosshair) camera.reveal(stage, place, room);
  });
  useEffect(revealFeatured, [revealFeatured, stage.frame.width, seenHeight, featuredId]);

  // This hint stays for as long as the sheet is crowded, so it takes only a corner that is free.
  const crowded = scene.hasDotsInView && !behaviour.hint && <Hint hint={CROWDED} />;
  return (
    <>
      <MapSurface
        {...shown}
        featuredId={featuredId}
        scene={scene}
        input={behaviour.input}
        selectedIds={behaviour.selectedIds}
      />
      <MapOverlay {...behaviour} stage={stage}>
        <View style={styles.offer}>{(hasButtons && behaviour.offer) || crowded}</View>
        {hasButtons && <ZoomButtons stage={stage} camera={camera} />}
      </MapOverlay>
    </>
  );
}

const styles = StyleSheet.create({
  desk: { flex: 1, backgroundColor: color.ground },
  offer: {
    flexShrink: 1,
    flexDirection: 'row',
    alignSelf: 'flex-end',
    gap: space.xs,
    pointerEvents: 'box-none',
  },
});
