import { Image } from 'expo-image';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import Animated, { useAnimatedReaction } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { Stage } from '@/domain/map-view';
import type { StoredPath } from '@/domain/records';
import { detailInView } from '@/domain/sheet-detail';
import { useSteadyCallback } from '@/ui/use-steady-callback';

import { openStoredPdf } from '../../pdf-preview/use-stored-pdf';
import { useStore } from '../../store/store-context';
import { ANCHORED, OWN_LAYER } from '../placing';
import type { Camera } from '../use-camera';
import { usePlacement } from '../use-placement';
import { DetailPainter, type Tile } from './detail-painter';

interface Placed {
  stage: Stage;
  camera: Camera;
}

interface Props extends Placed {
  pdfPath: StoredPath;
  pictureWidth: number;
}

/** Keeps a PDF drawing sharp: the part in view, from the kept page, over the stored picture. */
export function DetailLayer({ pdfPath, pictureWidth, stage, camera }: Props): ReactElement {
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

  const follow = useSteadyCallback(() =>
    painter.current?.follow(() => detailInView(stage, live.get(), pictureWidth, density)),
  );
  useEffect(follow, [follow, stage, density]);
  // In a browser the painting shares a thread with the fingers, so it gives way to them.
  const pause = useSteadyCallback(() => painter.current?.cancel());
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
        <TilePicture key={tile.id} {...{ tile, stage, camera, density }} />
      ))}
    </>
  );
}

function TilePicture({
  tile,
  stage,
  camera,
  density,
}: Placed & { tile: Tile; density: number }): ReactElement {
  const size = {
    width: Math.round(tile.pixels.width / density),
    height: Math.round(tile.pixels.height / density),
  };
  const position = usePlacement(stage, camera.live, tile.region, size);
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
