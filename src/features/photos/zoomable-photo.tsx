import { useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import { StoredImage } from '@/app-kit/files/stored-image';
import { KeyPen } from '@/ui/key-pen';
import { color } from '@/ui/tokens';
import { GestureArea } from '@/ui/zoom/gesture-area';
import { useWheelAndKeys } from '@/ui/zoom/use-wheel-and-keys';
import { useZoomGestures } from '@/ui/zoom/use-zoom-gestures';
import { sheetBox, type MapView, type Viewport } from '@/ui/zoom/view';

import { MarkupLayer } from './markup-layer';
import type { ShownPhoto } from './photo-thumbnail';
import { usePen, type Pen } from './use-pen';

interface Props {
  photo: ShownPhoto;
  showsMarkup: boolean;
  pen: Pen | null;
  viewport: Viewport;
  live: SharedValue<MapView>;
}

/** Pans and zooms with the same gestures as a drawing. */
export function ZoomablePhoto({ photo, showsMarkup, pen, viewport, live }: Props): ReactElement {
  const { draft, gesture: drag } = usePen(pen, viewport, live);
  const { widthPx, heightPx } = photo;
  const gesture = useZoomGestures({ drag, viewport, live });
  const surface = useRef<View>(null);
  useWheelAndKeys(surface, viewport, live);
  const { width, height } = viewport.fitted;
  const position = useAnimatedStyle(() => {
    const { x, y } = sheetBox(viewport, live.get());
    return { transform: [{ translateX: x }, { translateY: y }, { scale: live.get().zoom }] };
  });
  return (
    <>
      <GestureArea gesture={gesture} ref={surface} style={styles.surface}>
        <Animated.View testID="photo" style={[styles.photo, { width, height }, position]}>
          <StoredImage
            path={photo.path}
            alt={photo.caption || 'Photo with no caption'}
            contentFit="fill"
            allowDownscaling={false}
            style={styles.image}
          />
          {showsMarkup && <MarkupLayer marks={photo.markup} {...{ widthPx, heightPx }} />}
          {draft && <MarkupLayer marks={[draft]} {...{ widthPx, heightPx }} />}
        </Animated.View>
      </GestureArea>
      {/* Outside the detector, which would take Space for a touch. */}
      {pen && <KeyPen onStart={drag.touch} onMove={drag.follow} onEnd={() => drag.drop(true)} />}
    </>
  );
}

const styles = StyleSheet.create({
  surface: { flex: 1, overflow: 'hidden' },
  photo: { position: 'absolute', transformOrigin: 'top left', backgroundColor: color.ground },
  image: { flex: 1, pointerEvents: 'none' },
});
