import { router, useLocalSearchParams } from 'expo-router';
import Layers from 'lucide-react-native/icons/layers';
import NotebookText from 'lucide-react-native/icons/notebook-text';
import Pencil from 'lucide-react-native/icons/pencil';
import { Activity, useDeferredValue, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AbsentScreen } from '@/app-kit/navigation/absent-screen';
import { useRead } from '@/app-kit/queries/use-read';
import { getDrawing } from '@/data/queries/drawings/drawings';
import { getStageInHand } from '@/data/queries/statuses/stage-in-hand';
import { listMapWelds } from '@/data/queries/welds/map-welds';
import { drawingReference } from '@/domain/records/wording';
import { IconButton } from '@/ui/icon-button';
import { layout } from '@/ui/layout';
import { Screen } from '@/ui/screen';
import { useIsWide } from '@/ui/use-is-wide';

import { DrawingMap } from './drawing-map';
import { MapWeldPanel } from './map-weld-panel';
import { useMapCard } from './use-map-card';
import { MapResults, useQuickResults } from '../weld-detail/use-quick-results';

export function MapScreen(): ReactElement {
  const { drawingId, show, place, queue } = useLocalSearchParams<{
    drawingId: string;
    show?: string;
    place?: string;
    queue?: string;
  }>();
  const drawing = useRead(getDrawing, drawingId);
  const welds = useRead(listMapWelds, drawingId);
  const stage = useRead(getStageInHand, drawing?.projectId ?? '');
  const card = useMapCard();
  const isWide = useIsWide();

  const results = useQuickResults();
  const open = welds?.find(({ id }) => id === card.openId);
  // A closed card is only hidden, since showing it again takes far less time than making it anew.
  const [onCard, setOnCard] = useState(open);
  if (open && open !== onCard) setOnCard(open);
  // Deferred, so that the card renders first and the ring around its pin a frame later.
  const featuredId = useDeferredValue(open?.id ?? null);

  if (!drawing) return <AbsentScreen noun="drawing" record={drawing} />;
  return (
    <Screen
      title={drawing.title}
      subtitle={drawingReference(drawing)}
      onBack={open && !isWide ? card.close : undefined}
      actions={
        <>
          <IconButton
            label="Daily report"
            icon={NotebookText}
            onPress={() => router.push(`/projects/${drawing.projectId}/daily`)}
          />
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
      <View style={card.place === 'beside' ? styles.sideBySide : layout.fill}>
        <View style={open && card.place === 'whole' ? styles.covered : layout.fill}>
          {welds && (
            <MapResults value={results}>
              <DrawingMap
                // The key resets the view and the Undo history for a new revision or a queue.
                key={`${drawing.imagePath} ${queue}`}
                drawing={drawing}
                storedWelds={welds}
                showId={show}
                placeId={place}
                startsQueue={queue !== undefined}
                openId={featuredId}
                hasBar={isWide || !open}
                onOpen={card.open}
              />
            </MapResults>
          )}
        </View>
        {onCard && stage !== undefined && (
          <Activity mode={open ? 'visible' : 'hidden'}>
            <MapWeldPanel
              projectId={drawing.projectId}
              weld={onCard}
              stage={stage}
              results={results}
              place={card.place}
              onResize={card.resize}
              onClose={card.close}
            />
          </Activity>
        )}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  sideBySide: { flex: 1, flexDirection: 'row' },
  covered: { display: 'none' },
});
