import RotateCw from 'lucide-react-native/icons/rotate-cw-square';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { StoredImage } from '@/app-kit/files/stored-image';
import type { DrawingFormInput } from '@/domain/drawings/drawing-input';
import type { SheetPictures } from '@/jobs/drawings/stage-sheet';
import { boxAround, centreOf, fitInside, grown, type Box, type Size } from '@/lib/plane';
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

/** The thumbnail shows until the image covers it. */
const LAYER = { contentFit: 'fill', style: StyleSheet.absoluteFill } as const;

const useFrame = (): StyleProp<ViewStyle> => [styles.frame, { minHeight: useIsWide() ? 380 : 240 }];

/** Where a sheet of that shape lies in the frame: whole, or with its bottom right corner enlarged. */
function boxIn(frame: Size, shape: Size, isEnlarged: boolean): Box {
  if (!isEnlarged) return fitInside(grown({ x: 0, y: 0, ...frame }, -space.s), shape);
  const aspectRatio = shape.width / shape.height;
  const width = (frame.width / TITLE_BLOCK) * Math.min(1, aspectRatio ** 2);
  const height = width / aspectRatio;
  return { x: frame.width - width, y: frame.height - height, width, height };
}

interface Props {
  sheet: SheetPictures;
  /** Clockwise quarter turns. Only the preview turns, so that a tap shows at once. */
  turns: number;
  onTurn: (turns: number) => void;
}

/** The sheet, or its bottom right corner, where the number and revision to type in are printed. */
export function SheetPreview({ sheet, turns, onTurn }: Props): ReactElement {
  const [isEnlarged, setEnlarged] = useState(false);
  const [frame, setFrame] = useState<Size>();
  const turned = ({ width, height }: Size): Size =>
    turns % 2 ? { width: height, height: width } : { width, height };
  const shape = turned({ width: sheet.widthPx, height: sheet.heightPx });
  const shown = frame && boxIn(frame, shape, isEnlarged);
  const box = shown && boxAround(centreOf(shown), turned(shown));
  const alt = turns ? `Preview of the drawing, rotated ${turns * 90}°` : 'Preview of the drawing';
  return (
    <View
      style={useFrame()}
      onLayout={({ nativeEvent: { layout } }) =>
        setFrame({ width: layout.width, height: layout.height })
      }
    >
      {box && (
        <View
          style={[
            styles.picture,
            { left: box.x, top: box.y, width: box.width, height: box.height },
            { transform: [{ rotate: `${turns * 90}deg` }] },
          ]}
        >
          <StoredImage {...LAYER} path={sheet.thumbnailPath} alt="" />
          {sheet.imagePath !== undefined && (
            <StoredImage {...LAYER} path={sheet.imagePath} alt={alt} />
          )}
        </View>
      )}
      <IconButton
        label={isEnlarged ? 'Show the whole sheet' : 'Enlarge the title block'}
        icon={isEnlarged ? ZoomOut : ZoomIn}
        onPress={() => setEnlarged(!isEnlarged)}
        style={[styles.tool, { left: space.s }]}
      />
      <IconButton
        label="Rotate"
        repeats
        icon={RotateCw}
        onPress={() => onTurn((turns + 1) % 4)}
        style={[styles.tool, { right: space.s }]}
      />
    </View>
  );
}

/** Keeps its turns in the enclosing form: see `drawingFormInput`. */
export function FormSheetPreview({ sheet }: Pick<Props, 'sheet'>): ReactElement {
  const { field } = useController<DrawingFormInput, 'turns'>({ name: 'turns' });
  return <SheetPreview sheet={sheet} turns={field.value ?? 0} onTurn={field.onChange} />;
}

/** A placeholder for the preview while the sheet is being made. */
export function SheetPlaceholder({
  failure,
  onCancel,
}: Staging & { onCancel: () => void }): ReactElement {
  return (
    <Stack style={[useFrame(), layout.padded, styles.waiting]}>
      {failure ? (
        <Notice kind="error" message={failure} />
      ) : (
        <Progress label="Preparing the drawing" />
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
  picture: { position: 'absolute' },
  tool: {
    position: 'absolute',
    top: space.s,
    borderWidth: size.line,
    borderColor: color.action,
    backgroundColor: color.paper,
  },
});
