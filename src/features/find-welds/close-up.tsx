import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { StoredImage } from '@/app-kit/files/stored-image';
import type { Sheet } from '@/domain/records';
import type { Point } from '@/lib/plane';
import { color, size } from '@/ui/tokens';

/** In dp. An isometric's weld numbers can then be read, and a leader's length is in view. */
const SHEET_SIDE = 1400;
const RING = 28;

/** The sheet around one place, which is ringed. */
export function CloseUp({ sheet, place }: { sheet: Sheet; place: Point }): ReactElement {
  const ratio = SHEET_SIDE / Math.max(sheet.widthPx, sheet.heightPx);
  const [width, height] = [sheet.widthPx * ratio, sheet.heightPx * ratio];
  const position = { width, height, marginLeft: -place.x * width, marginTop: -place.y * height };
  return (
    <View style={styles.frame}>
      <StoredImage
        path={sheet.imagePath}
        alt="The drawing around this weld"
        contentFit="fill"
        allowDownscaling={false}
        style={[styles.fromMiddle, position]}
      />
      <View style={[styles.fromMiddle, styles.ring]} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    height: 176,
    overflow: 'hidden',
    borderWidth: size.line,
    borderColor: color.border,
    backgroundColor: color.ground,
  },
  fromMiddle: { position: 'absolute', left: '50%', top: '50%' },
  ring: {
    width: RING,
    height: RING,
    margin: -RING / 2,
    borderRadius: RING / 2,
    borderWidth: 3,
    borderColor: color.action,
  },
});
