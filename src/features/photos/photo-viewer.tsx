import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import PenLine from 'lucide-react-native/icons/pen-line';
import Share from 'lucide-react-native/icons/share';
import { useState, type ReactElement } from 'react';
import { Modal, ScrollView, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { useFileUri } from '@/app-kit/files/stored-image';
import { MISSING_FILE_CURE } from '@/domain/backup/missing-files';
import type { Id } from '@/domain/records';
import type { Mark } from '@/domain/records/photo-marks';
import { formatInstant } from '@/lib/dates';
import type { Size } from '@/lib/plane';
import { BarLayout, barStyles } from '@/ui/bar-layout';
import { Button } from '@/ui/button';
import { IconButton } from '@/ui/icon-button';
import { layout, Row, Stack } from '@/ui/layout';
import { ANY_ORIENTATION } from '@/ui/modal';
import { Notice } from '@/ui/notice';
import { Screen } from '@/ui/screen';
import { Text } from '@/ui/text';
import { color, space } from '@/ui/tokens';
import { useIsShort } from '@/ui/use-is-short';
import { useCamera } from '@/ui/zoom/use-camera';
import { viewportFor } from '@/ui/zoom/view';

import { MarkupTools, TOOLS } from './markup-tools';
import type { ShownPhoto } from './photo-thumbnail';
import { useMarking } from './use-marking';
import { useSharePhoto } from './use-share-photo';
import { ViewerControls } from './viewer-controls';
import { ZoomablePhoto } from './zoomable-photo';

interface Props {
  photos: readonly ShownPhoto[];
  /** Null while the viewer is closed. */
  index: number | null;
  onShow: (index: number | null) => void;
  /** Given only in a form, since markup is part of the entry and is saved with it. */
  onMarkUp?: (index: number, marks: Mark[]) => void;
  /** A shared photo's file is named after it. */
  weldId?: Id;
}

export function PhotoViewer({ photos, index, onShow, ...rest }: Props): ReactElement | null {
  const photo = index === null ? undefined : photos[index];
  if (index === null || !photo) return null;
  return (
    <Modal
      aria-label="Photo viewer"
      // Otherwise iOS takes the app out of the window, with the web view that draws shared markup.
      presentationStyle="overFullScreen"
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={ANY_ORIENTATION}
      onRequestClose={() => onShow(null)}
    >
      {/* On Android a modal lies outside the root layout's gestures. */}
      <GestureHandlerRootView>
        <OpenPhoto photo={photo} index={index} count={photos.length} onShow={onShow} {...rest} />
      </GestureHandlerRootView>
    </Modal>
  );
}

interface OpenProps extends Pick<Props, 'onShow' | 'onMarkUp' | 'weldId'> {
  photo: ShownPhoto;
  index: number;
  count: number;
}

function OpenPhoto({ photo, index, count, onShow, onMarkUp, weldId }: OpenProps): ReactElement {
  const [camera] = useCamera();
  const [frame, setFrame] = useState<Size | null>(null);
  const { widthPx, heightPx, caption, takenAt } = photo;
  const viewport = frame && viewportFor(frame, { width: widthPx, height: heightPx });
  const [showsMarkup, showMarkup] = useState(true);
  const marking = useMarking(photo.markup, (marks) => onMarkUp?.(index, marks));
  const { pen } = marking;
  const isShort = useIsShort();
  const isMissing = useFileUri(photo.path) === null;
  const { share, isBusy, failure } = useSharePhoto();
  const shareAsShown = (): void =>
    share({ photo: showsMarkup ? photo : { ...photo, markup: [] }, number: index + 1, weldId });
  const markUp = (): void => {
    showMarkup(true);
    marking.begin();
  };
  const zoomBy = (factor: number): void => void (viewport && camera.zoomBy(viewport, factor));
  const step = (by: number): void => {
    camera.fit();
    showMarkup(true);
    onShow(index + by);
  };
  const tools = pen ? (
    <MarkupTools pen={pen} marking={marking} />
  ) : (
    <Stack gap="s" style={[layout.column, styles.controls]}>
      <ViewerControls {...{ index, count }} onStep={step} onZoom={zoomBy} onFit={camera.fit} />
      <Notice
        kind="warning"
        message={isMissing ? `This photo is not on this device. ${MISSING_FILE_CURE}` : null}
      />
      <Notice kind="error" message={failure?.path === photo.path ? failure.message : null} />
      <Row style={layout.even}>
        <Button
          icon={Share}
          label="Share"
          isBusy={isBusy}
          onPress={shareAsShown}
          style={layout.fill}
        />
        {onMarkUp && (
          <Button kind="main" icon={PenLine} label="Mark up" onPress={markUp} style={layout.fill} />
        )}
      </Row>
    </Stack>
  );

  return (
    <Screen
      isModal
      title={`Photo ${index + 1} of ${count}`}
      subtitle={
        pen
          ? `${TOOLS[pen.tool].advice}. Pinch to zoom.`
          : takenAt && `Taken ${formatInstant(takenAt)}`
      }
      onBack={() => onShow(null)}
      actions={
        !pen &&
        photo.markup.length > 0 && (
          <IconButton
            label={showsMarkup ? 'Hide markup' : 'Show markup'}
            icon={showsMarkup ? EyeOff : Eye}
            onPress={() => showMarkup(!showsMarkup)}
          />
        )
      }
    >
      <BarLayout bar={<View style={isShort && barStyles.beside}>{tools}</View>}>
        <View style={styles.backdrop} onLayout={(event) => setFrame(event.nativeEvent.layout)}>
          {viewport && (
            <ZoomablePhoto {...{ photo, showsMarkup, pen, viewport }} live={camera.live} />
          )}
        </View>
        {caption && !pen ? (
          <ScrollView style={styles.caption}>
            <Text selectable style={[layout.column, styles.words]}>
              {caption}
            </Text>
          </ScrollView>
        ) : null}
      </BarLayout>
    </Screen>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, backgroundColor: color.text },
  caption: { flexGrow: 0, maxHeight: '25%', borderBottomWidth: 1, borderColor: color.rule },
  words: { paddingHorizontal: space.l, paddingVertical: space.m },
  controls: { padding: space.s },
});
