import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { StoredImage } from '@/app-kit/files/stored-image';
import type { Sheet } from '@/domain/records';
import { Button } from '@/ui/button';
import { IconButton } from '@/ui/icon-button';
import { layout, Stack } from '@/ui/layout';
import { Notice } from '@/ui/notice';
import { Progress } from '@/ui/progress';
import { color, size, space } from '@/ui/tokens';
import { useIsWide } from '@/ui/use-is-wide';

import type { Staging } from './use-staged-sheet';

/** How much of the sheet's longer side a title block takes, at most. */
const TITLE_BLOCK = 0.4;

const useFrame = (): StyleProp<ViewStyle> => [styles.frame, { minHeight: useIsWide() ? 380 : 240 }];

/** The sheet, or its bottom right corner, where the number and revision to type in are printed. */
export function SheetPreview({ sheet }: { sheet: Sheet }): ReactElement {
  const [isEnlarged, setEnlarged] = useState(false);
  const aspectRatio = sheet.widthPx / sheet.heightPx;
  const width = `${(100 / TITLE_BLOCK) * Math.min(1, aspectRatio ** 2)}%` as const;
  return (
    <View style={useFrame()}>
      <StoredImage
        path={sheet.imagePath}
        alt="Preview of the drawing"
        contentFit="contain"
        style={isEnlarged ? [styles.corner, { width, aspectRatio }] : styles.whole}
      />
      <IconButton
        label={isEnlarged ? 'Show the whole sheet' : 'Enlarge the title block'}
        icon={isEnlarged ? ZoomOut : ZoomIn}
        onPress={() => setEnlarged(!isEnlarged)}
        style={styles.zoom}
      />
    </View>
  );
}

/** A placeholder for the preview while the sheet is being made. */
export function SheetPlaceholder({
  fraction,
  failure,
  onCancel,
}: Staging & { onCancel: () => void }): ReactElement {
  return (
    <Stack style={[useFrame(), layout.padded, styles.waiting]}>
      {failure ? (
        <Notice kind="error" message={failure} />
      ) : (
        <Progress label="Preparing the drawing" fraction={fraction} />
      )}
      <Button label="Cancel" onPress={onCancel} />
    </Stack>
  );
}

const styles = StyleSheet.create({
  frame: {
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: color.border,
    backgroundColor: color.ground,
  },
  waiting: { justifyContent: 'center' },
  whole: { flex: 1, margin: space.s },
  corner: { position: 'absolute', right: 0, bottom: 0 },
  zoom: {
    position: 'absolute',
    top: space.s,
    left: space.s,
    borderWidth: size.line,
    borderColor: color.action,
    backgroundColor: color.paper,
  },
});
