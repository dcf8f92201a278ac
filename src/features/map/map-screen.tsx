import { router, Stack, useLocalSearchParams } from 'expo-router';
import Layers from 'lucide-react-native/icons/layers';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { getDrawing } from '@/data/queries/drawings';
import { listMapWelds } from '@/data/queries/map-welds';
import type { Id } from '@/domain/records';
import { drawingReference } from '@/domain/wording';
import { IconButton } from '@/ui/icon-button';
import { Screen } from '@/ui/screen';
import { size } from '@/ui/tokens';
import { useSteadyCallback } from '@/ui/use-steady-callback';

import { AbsentScreen } from '../shell/absent-screen';
import { useRead } from '../store/use-read';
import { WeldPanel } from '../welds/weld-panel';
import { DrawingMap } from './drawing-map';
import { EDGE_SWIPE_ONLY } from './edge-swipe';

/** One element for good: each time that it is drawn, the whole navigator may be too. */
const SCREEN_OPTIONS = <Stack.Screen options={EDGE_SWIPE_ONLY} />;

export function MapScreen(): ReactElement {
  const { drawingId, show, place, queue, weldId } = useLocalSearchParams<{
    drawingId: string;
    show?: string;
    place?: string;
    queue?: string;
    /** The weld beside the map. It is in the address so that "Save and next" can turn it. */
    weldId?: string;
  }>();
  const drawing = useRead(getDrawing, drawingId);
  const welds = useRead(listMapWelds, drawingId);
  const isWide = useWindowDimensions().width >= size.wideWindow;
  const showBeside = (id?: Id): void => router.setParams({ weldId: id });
  const open = useSteadyCallback((id: Id) =>
    isWide ? showBeside(id) : router.navigate(`/welds/${id}`),
  );

  if (!drawing) return <AbsentScreen noun="drawing" record={drawing} />;
  const openId = (isWide && welds?.find(({ id }) => id === weldId)?.id) || null;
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
      {SCREEN_OPTIONS}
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
        {openId && <WeldPanel key={openId} weldId={openId} onClose={() => showBeside()} />}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  sideBySide: { flex: 1, flexDirection: 'row' },
});
