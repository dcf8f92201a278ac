import { router, useLocalSearchParams } from 'expo-router';
import Layers from 'lucide-react-native/icons/layers';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getDrawing } from '@/data/queries/drawings';
import { listMapWelds } from '@/data/queries/map-welds';
import { drawingReference } from '@/domain/wording';
import { IconButton } from '@/ui/icon-button';
import { Screen } from '@/ui/screen';

import { AbsentScreen } from '../shell/absent-screen';
import { useRead } from '../store/use-read';
import { useOpenWeld } from '../welds/use-open-weld';
import { WeldPanel } from '../welds/weld-panel';
import { DrawingMap } from './drawing-map';

export function MapScreen(): ReactElement {
  const { drawingId, show, place, queue } = useLocalSearchParams<{
    drawingId: string;
    show?: string;
    place?: string;
    queue?: string;
  }>();
  const drawing = useRead(getDrawing, drawingId);
  const welds = useRead(listMapWelds, drawingId);
  const { besideId, open, close } = useOpenWeld();

  if (!drawing) return <AbsentScreen noun="drawing" record={drawing} />;
  const openId = (besideId && welds?.find(({ id }) => id === besideId)?.id) || null;
  return (
    <Screen
      title={drawing.title}
      subtitle={drawingReference(drawing)}
      actions={
        <>
          <IconButton
            label="Revisions"
            icon={Layers}
            onPress={() => router.navigate(`/drawings/${drawingId}/revisions`)}
          />
          <IconButton
            label="Edit drawing"
            icon={Pencil}
            onPress={() => router.push(`/drawings/${drawingId}/edit`)}
          />
        </>
      }
    >
      <View style={styles.sideBySide}>
        {welds && (
          <DrawingMap
            // Moves to undo, and the view, mean nothing on another revision.
            key={drawing.imagePath}
            drawing={drawing}
            storedWelds={welds}
            showId={show}
            placeId={place}
            startsQueue={queue !== undefined}
            openId={openId}
            onOpen={open}
          />
        )}
        {openId && <WeldPanel key={openId} weldId={openId} onClose={close} />}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  sideBySide: { flex: 1, flexDirection: 'row' },
});
