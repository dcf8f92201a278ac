import { useCallback, useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import { sheetBox, zoomed, type MapView, type Stage } from '@/domain/map-view';
import { color } from '@/ui/tokens';

import { useMapGestures } from '../map/use-map-gestures';
import { useWheel } from '../map/use-wheel';
import { StoredImage } from '../store/stored-image';
import type { ShownPhoto } from './photo-thumbnail';

function nothing(): boolean {
  'worklet';
  return false;
}

const ignore = (): void => undefined;

const PAN_AND_ZOOM_ONLY = {
  drag: { touch: nothing, follow: nothing, drop: nothing },
  canHold: false,
  onTap: ignore,
  onHold: ignore,
};

interface Props {
  photo: ShownPhoto;
  stage: Stage;
  live: SharedValue<MapView>;
}

/** A photo answers the fingers and the wheel just as a drawing does. */
export function ZoomablePhoto({ photo, stage, live }: Props): ReactElement {
  const gesture = useMapGestures({ ...PAN_AND_ZOOM_ONLY, stage, live });
  const surface = useRef<View>(null);
  useWheel(
    surface,
    useCallback(
      (factor, focus) => live.set(zoomed(stage, live.get(), factor, focus)),
      [live, stage],
    ),
  );
  const { width, height } = stage.fitted;
  const position = useAnimatedStyle(() => {
    const { x, y } = sheetBox(stage, live.get());
    return { transform: [{ translateX: x }, { translateY: y }, { scale: live.get().zoom }] };
  });
  return (
    <GestureDetector gesture={gesture}>
      <View ref={surface} collapsable={false} style={styles.surface}>
        <Animated.View testID="photo" style={[styles.photo, { width, height }, position]}>
          <StoredImage
            path={photo.path}
            alt={photo.caption || 'Photo with no caption'}
            contentFit="fill"
            allowDownscaling={false}
            style={styles.image}
          />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  surface: { flex: 1, overflow: 'hidden' },
  photo: { position: 'absolute', transformOrigin: 'top left', backgroundColor: color.ground },
  image: { flex: 1, pointerEvents: 'none' },
});
