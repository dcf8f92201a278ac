import { router, useLocalSearchParams } from 'expo-router';
import { Activity, useDeferredValue, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AbsentScreen } from '@/app-kit/navigation/absent-screen';
import { useRead, useReadKeepingLast } from '@/app-kit/queries/use-read';
import { getMapDrawing } from '@/data/queries/drawings/drawings';
import { getStageInHand } from '@/data/queries/statuses/stage-in-hand';
import { listMapWelds } from '@/data/queries/welds/map-welds';
import { pinPlace } from '@/domain/pins/pin-arrangement';
import { drawingSubtitle, numberOrTitle } from '@/domain/records/wording';
import { layout } from '@/ui/layout';
import { Screen } from '@/ui/screen';
import { useIsShort } from '@/ui/use-is-short';
import { useIsWide } from '@/ui/use-is-wide';

import { DrawingMap } from './drawing-map';
import { MapActions } from './map-actions';
import { MapWeldPanel } from './map-weld-panel';
import { useMapCard } from './use-map-card';
import { MapResults, useQuickResults } from '../weld-detail/use-quick-results';

/** About how many characters of a title fit beside three buttons on a small phone. */
const TITLE_ROOM = 10;

export function MapScreen(): ReactElement {
  const { drawingId, show, place, queue } = useLocalSearchParams<{
    drawingId: string;
    show?: string;
    place?: string;
    queue?: string;
  }>();
  // The last one stays while the next is read, so that Next is still there for a second tap.
  const drawing = useReadKeepingLast(getMapDrawing, drawingId);
  const welds = useRead(listMapWelds, drawingId);
  const stage = useRead(getStageInHand, drawing?.projectId ?? '');
  const card = useMapCard();
  const isWide = useIsWide();
  const hasRoom = useIsShort() || isWide;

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
      title={numberOrTitle(drawing)}
      subtitle={drawingSubtitle(drawing)}
      isTitleLong={!hasRoom && numberOrTitle(drawing).length > TITLE_ROOM}
      onBack={open && !isWide ? card.close : undefined}
      actions={
        <MapActions
          {...{ drawing, hasRoom }}
          hasPins={welds?.some(pinPlace) ?? false}
          onShow={(id) => {
            card.close();
            router.setParams({
              drawingId: id,
              show: undefined,
              place: undefined,
              queue: undefined,
            });
          }}
        />
      }
    >
      <View style={card.place === 'beside' ? styles.sideBySide : layout.fill}>
        <View style={open && card.place === 'whole' ? styles.covered : layout.fill}>
          {welds && drawing.id === drawingId && (
            <MapResults value={results}>
              <DrawingMap
                // The key resets the view and the Undo history for another sheet or a queue.
                key={`${drawing.id} ${drawing.imagePath} ${queue}`}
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
