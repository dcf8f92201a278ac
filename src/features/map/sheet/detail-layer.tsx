import { Image } from 'expo-image';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import Animated, { useAnimatedReaction } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { useStore } from '@/app-kit/queries/store-context';
import type { StoredPath } from '@/domain/records';
import { useStableCallback } from '@/ui/use-stable-callback';
import type { Camera } from '@/ui/zoom/use-camera';
import type { Viewport } from '@/ui/zoom/view';

import { detailInView } from './sheet-detail';
import { openStoredPdf } from '../../pdf-preview/use-stored-pdf';
import { ANCHORED, OWN_LAYER } from '../placing';
import { usePlacement } from '../use-placement';
import { DetailPainter, type Tile } from './detail-painter';

interface Placed {
  viewport: Viewport;
  camera: Camera;
}

interface Props extends Placed {
  pdfPath: StoredPath;
  pictureWidth: number;
}

/** Keeps a PDF drawing sharp, by rendering the visible part of its page over the stored picture. */
export function DetailLayer({ pdfPath, pictureWidth, viewport, camera }: Props): ReactElement {
  const { live, isTouched } = camera;
  const { files } = useStore();
  const { scale: density } = useWindowDimensions();
  const [tiles, setTiles] = useState<Tile[]>([]);
  const painter = useRef<DetailPainter>(null);
  useEffect(() => {
    const opened = new DetailPainter({
      open: (signal) => openStoredPdf(files, pdfPath, signal),
      // The last tile stays underneath, since a new one is clear until it is decoded.
      show: (tile) =>
        setTiles((shown) => (tile ? [...shown.slice(-1), tile] : shown.length > 0 ? [] : shown)),
    });
    painter.current = opened;
    return () => opened.close();
  }, [files, pdfPath]);

  const follow = (): void =>
    painter.current?.follow(() => detailInView(viewport, live.get(), pictureWidth, density));
  useEffect(follow, [follow]);
  // In a browser, rendering shares a thread with touches, so a touch cancels it.
  const pause = useStableCallback(() => painter.current?.cancel());
  useAnimatedReaction(
    () => (isTouched.get() ? null : live.get()),
    (view, previous) => {
      if (view !== previous) scheduleOnRN(view ? follow : pause);
    },
    [follow, pause],
  );

  return (
    <>
      {tiles.map((tile) => (
        <TilePicture key={tile.id} {...{ tile, viewport, camera, density }} />
      ))}
    </>
  );
}

function TilePicture({
  tile,
  viewport,
  camera,
  density,
}: Placed & { tile: Tile; density: number }): ReactElement {
  const size = {
    width: Math.round(tile.pixels.width / density),
    height: Math.round(tile.pixels.height / density),
  };
  const position = usePlacement(viewport, camera.live, tile.region, size);
  return (
    <Animated.View testID="sheet-detail" aria-hidden style={[styles.tile, size, position]}>
      <Image
        source={{ uri: tile.uri }}
        cachePolicy="none"
        contentFit="fill"
        allowDownscaling={false}
        draggable={false}
        style={StyleSheet.absoluteFill}
      />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  tile: { ...ANCHORED, ...OWN_LAYER },
});
