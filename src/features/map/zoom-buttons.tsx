import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import Scan from 'lucide-react-native/icons/scan';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/ui/icon-button';
import { color, size, space } from '@/ui/tokens';
import type { Camera } from '@/ui/zoom/use-camera';
import type { Viewport } from '@/ui/zoom/view';

const STEP = 2;

/** What the buttons take of the window's corner where they float, with a gap around them. */
export const ZOOM_CORNER = {
  width: 3 * size.target + 2 * size.line + space.m + space.xs,
  height: size.target + 2 * size.line + space.s + space.xs,
};

export function ZoomButtons({
  viewport,
  camera,
}: {
  viewport: Viewport;
  camera: Camera;
}): ReactElement {
  return (
    <View style={styles.group}>
      <IconButton
        label="Zoom out"
        repeats
        icon={Minus}
        onPress={() => camera.zoomBy(viewport, 1 / STEP)}
      />
      <IconButton label="Fit drawing" icon={Scan} onPress={camera.fit} />
      <IconButton
        label="Zoom in"
        repeats
        icon={Plus}
        onPress={() => camera.zoomBy(viewport, STEP)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  group: {
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: size.line,
    borderColor: color.border,
    borderRadius: size.radius,
    backgroundColor: color.paper,
  },
});
