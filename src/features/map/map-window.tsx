import { useEffect, useEffectEvent, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';

import { memoizedLayOut } from '@/domain/map/map-layout-cache';
import type { MapWeld } from '@/domain/map/map-weld';
import { pinPlace } from '@/domain/pins/pin-arrangement';
import type { Drawing } from '@/domain/records';
import type { Size } from '@/lib/plane';
import { BarLayout } from '@/ui/bar-layout';
import { BarText, FullText } from '@/ui/large-text';
import { color, space } from '@/ui/tokens';
import { useIsShort } from '@/ui/use-is-short';
import type { Camera } from '@/ui/zoom/use-camera';
import { viewportFor, type MapView, type Viewport } from '@/ui/zoom/view';

import { MapBar } from './map-bar';
import { Hint, MapOverlay } from './map-overlay';
import { composeScene } from './map-scene';
import { MapSurface } from './map-surface';
import type { Behaviour } from './modes/mode';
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

/** The area that shows the drawing, and its buttons, which float only where the bar is too narrow. */
export function MapWindow(props: Props): ReactElement {
  const [frame, setFrame] = useState<Size | null>(null);
  const [seenHeight, setSeenHeight] = useState(0);
  const { widthPx, heightPx } = props.drawing;
  const isShort = useIsShort();
  const fitsInBar = props.hasBar && frame !== null && (isShort || frame.width >= ROOM_FOR_ALL);
  const corner = fitsInBar ? undefined : ZOOM_CORNER;
  const viewport = frame && viewportFor(frame, { width: widthPx, height: heightPx }, corner);
  const measure = ({ nativeEvent }: LayoutChangeEvent): void => {
    const { width, height } = nativeEvent.layout;
    // Ignores a layout with no size, in which no sheet can be fitted.
    if (width === 0 || height === 0) return;
    setSeenHeight(height);
    // A weld's card only covers the window's foot, so that the sheet and its pins stay as they are.
    if (width !== frame?.width || (height !== frame.height && props.hasBar))
      setFrame({ width, height });
  };
  const { camera, behaviour, strip } = props;
  const tools = viewport && fitsInBar && (
    <>
      {behaviour.offer}
      <ZoomButtons viewport={viewport} camera={camera} />
    </>
  );
  return (
    <BarText>
      {!isShort && <FullText>{strip}</FullText>}
      <BarLayout
        floating={corner?.height}
        bar={props.hasBar && <MapBar {...{ strip, tools }}>{behaviour.bar}</MapBar>}
      >
        <View style={styles.backdrop} onLayout={measure}>
          {viewport && (
            <MeasuredMap
              {...props}
              viewport={viewport}
              seenHeight={seenHeight}
              hasButtons={!fitsInBar}
            />
          )}
        </View>
      </BarLayout>
    </BarText>
  );
}

function MeasuredMap({
  welds,
  prefix,
  view,
  behaviour,
  hasButtons,
  seenHeight,
  featured,
  drawing,
  viewport,
  camera,
  hasBar,
}: Props & { viewport: Viewport; seenHeight: number; hasButtons: boolean }): ReactElement {
  const featuredId = featured?.id ?? null;
  const [layOut] = useState(memoizedLayOut<MapWeld>);
  const scene = composeScene(welds, viewport, view, { prefix, featured, layOut });

  // The weld's panel shrinks the window and can move to another weld, whose pin must stay in view.
  const revealFeatured = useEffectEvent(() => {
    const place = featured && pinPlace(featured);
    const room = hasBar
      ? viewport.frame
      : { ...viewport.frame, height: seenHeight - ZOOM_CORNER.height };
    if (place && !behaviour.hasCrosshair) camera.reveal(viewport, place, room);
  });
  useEffect(() => revealFeatured(), [viewport.frame.width, seenHeight, featuredId]);

  // This hint lasts as long as the sheet is crowded, so it gives way to a mode's own hint.
  const crowded = scene.hasDotsInView && !behaviour.hint && <Hint hint={CROWDED} />;
  return (
    <>
      <MapSurface
        {...{ drawing, viewport, camera }}
        featuredId={featuredId}
        scene={scene}
        input={behaviour.input}
        selectedIds={behaviour.selectedIds}
      />
      <MapOverlay {...behaviour} viewport={viewport}>
        <View style={styles.offer}>{(hasButtons && behaviour.offer) || crowded}</View>
        {hasButtons && <ZoomButtons viewport={viewport} camera={camera} />}
      </MapOverlay>
    </>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, backgroundColor: color.ground },
  offer: {
    flexShrink: 1,
    flexDirection: 'row',
    alignSelf: 'flex-end',
    gap: space.xs,
    pointerEvents: 'box-none',
  },
});
