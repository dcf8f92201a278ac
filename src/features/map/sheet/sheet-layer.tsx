import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated from 'react-native-reanimated';

import { StoredImage } from '@/app-kit/files/stored-image';
import type { Drawing } from '@/domain/records';
import { WHOLE_SHEET } from '@/lib/plane';
import { color } from '@/ui/tokens';
import type { Camera } from '@/ui/zoom/use-camera';
import type { Viewport } from '@/ui/zoom/view';

import { usePlacement } from '../use-placement';
import { DetailLayer } from './detail-layer';

/** Phones round a view's size to whole pixels, and zoom magnifies the error; so it starts large. */
const LAID_OUT_SIDE = 1024;

interface Props {
  drawing: Drawing;
  viewport: Viewport;
  camera: Camera;
}

/** The drawing. Zoom is a transform, so its view never outgrows what a phone can hold. */
export function SheetLayer({ drawing, viewport, camera }: Props): ReactElement {
  const ratio = LAID_OUT_SIDE / Math.max(drawing.widthPx, drawing.heightPx);
  const width = Math.ceil(drawing.widthPx * ratio);
  const height = Math.ceil(drawing.heightPx * ratio);
  const position = usePlacement(viewport, camera.live, WHOLE_SHEET, { width, height });
  const { pdfPath, widthPx } = drawing;
  return (
    <>
      <Animated.View testID="sheet" style={[styles.sheet, { width, height }, position]}>
        <StoredImage
          path={drawing.imagePath}
          alt={`Drawing: ${drawing.title}`}
          contentFit="fill"
          // Else phones decode it at the view's size, and zoom shows a blur.
          allowDownscaling={false}
          style={styles.image}
        />
      </Animated.View>
      {pdfPath && (
        <DetailLayer key={pdfPath} {...{ pdfPath, viewport, camera }} pictureWidth={widthPx} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  sheet: { position: 'absolute', left: 0, top: 0, backgroundColor: color.paper },
  image: { flex: 1, pointerEvents: 'none' },
});
