import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { StoredImage } from '@/app-kit/files/stored-image';
import type { Sheet } from '@/domain/records';
import type { Point } from '@/lib/plane';
import { color } from '@/ui/tokens';

export const REMINDER_SIDE = 96;
/** So that an eighth of the sheet shows. */
const SHEET_SIDE = 8 * REMINDER_SIDE;
const RING = 20;

/** The point just chosen on the old sheet, in view while it is looked for on the new. */
export function PointReminder({ sheet, point }: { sheet: Sheet; point: Point }): ReactElement {
  const ratio = SHEET_SIDE / Math.max(sheet.widthPx, sheet.heightPx);
  const [width, height] = [sheet.widthPx * ratio, sheet.heightPx * ratio];
  const [left, top] = [REMINDER_SIDE / 2 - point.x * width, REMINDER_SIDE / 2 - point.y * height];
  return (
    <View role="img" aria-label="The point on the old sheet" style={styles.window}>
      <StoredImage
        path={sheet.imagePath}
        alt=""
        contentFit="fill"
        style={{ position: 'absolute', left, top, width, height }}
      />
      <View style={styles.ring} />
      <View style={[StyleSheet.absoluteFill, styles.frame]} />
    </View>
  );
}

const styles = StyleSheet.create({
  window: {
    width: REMINDER_SIDE,
    height: REMINDER_SIDE,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: color.ground,
  },
  frame: { borderWidth: 1, borderColor: color.border },
  ring: {
    width: RING,
    height: RING,
    borderRadius: RING / 2,
    borderWidth: 2,
    borderColor: color.action,
  },
});
