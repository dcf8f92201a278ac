import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import Scan from 'lucide-react-native/icons/scan';
import { useMemo, useState, type ReactElement } from 'react';
import { Modal, ScrollView, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { formatInstant } from '@/domain/dates';
import { stageFor } from '@/domain/map-view';
import type { Size } from '@/domain/plane';
import { IconButton } from '@/ui/icon-button';
import { layout, Row } from '@/ui/layout';
import { Screen } from '@/ui/screen';
import { ANY_ORIENTATION } from '@/ui/sheet';
import { Text } from '@/ui/text';
import { color, space } from '@/ui/tokens';

import { useCamera } from '../map/use-camera';
import type { ShownPhoto } from './photo-thumbnail';
import { ZoomablePhoto } from './zoomable-photo';

interface Props {
  photos: readonly ShownPhoto[];
  /** Null while the viewer is closed. */
  index: number | null;
  onShow: (index: number | null) => void;
}

export function PhotoViewer({ photos, index, onShow }: Props): ReactElement | null {
  const photo = index === null ? undefined : photos[index];
  if (index === null || !photo) return null;
  return (
    <Modal
      aria-label="Photo viewer"
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={ANY_ORIENTATION}
      onRequestClose={() => onShow(null)}
    >
      {/* On Android a modal lies outside the root layout's gestures. */}
      <GestureHandlerRootView>
        <OpenPhoto photo={photo} index={index} count={photos.length} onShow={onShow} />
      </GestureHandlerRootView>
    </Modal>
  );
}

interface OpenProps extends Pick<Props, 'onShow'> {
  photo: ShownPhoto;
  index: number;
  count: number;
}

function OpenPhoto({ photo, index, count, onShow }: OpenProps): ReactElement {
  const [camera] = useCamera();
  const [frame, setFrame] = useState<Size | null>(null);
  const { widthPx, heightPx, caption, takenAt } = photo;
  const stage = useMemo(
    () => frame && stageFor(frame, { width: widthPx, height: heightPx }),
    [frame, widthPx, heightPx],
  );
  const zoomBy = (factor: number): void => void (stage && camera.zoomBy(stage, factor));
  const step = (by: number): void => {
    camera.fit();
    onShow(index + by);
  };

  return (
    <Screen
      title={`Photo ${index + 1} of ${count}`}
      subtitle={takenAt && `Taken ${formatInstant(takenAt)}`}
      onBack={() => onShow(null)}
    >
      <View style={styles.desk} onLayout={(event) => setFrame(event.nativeEvent.layout)}>
        {stage && <ZoomablePhoto photo={photo} stage={stage} live={camera.live} />}
      </View>
      {caption ? (
        <ScrollView style={styles.caption}>
          <Text selectable style={[layout.column, styles.words]}>
            {caption}
          </Text>
        </ScrollView>
      ) : null}
      <Row style={[layout.column, styles.controls]}>
        <IconButton
          label="Previous photo"
          icon={ChevronLeft}
          disabled={index === 0}
          onPress={() => step(-1)}
        />
        <IconButton label="Zoom out" icon={Minus} onPress={() => zoomBy(1 / 2)} />
        <IconButton label="Fit photo" icon={Scan} onPress={camera.fit} />
        <IconButton label="Zoom in" icon={Plus} onPress={() => zoomBy(2)} />
        <IconButton
          label="Next photo"
          icon={ChevronRight}
          disabled={index === count - 1}
          onPress={() => step(1)}
        />
      </Row>
    </Screen>
  );
}

const styles = StyleSheet.create({
  desk: { flex: 1, backgroundColor: color.ink },
  caption: { flexGrow: 0, maxHeight: '25%', borderBottomWidth: 1, borderColor: color.rule },
  words: { paddingHorizontal: space.l, paddingVertical: space.m },
  controls: { justifyContent: 'space-between', gap: 0, padding: space.s },
});
