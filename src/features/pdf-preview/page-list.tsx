import { useRef, useState, type ReactElement } from 'react';
import {
  FlatList,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
  type NativeScrollEvent,
} from 'react-native';

import type { OpenPdf, Size } from '@/platform/pdf-pages/types';
import { layout } from '@/ui/layout';
import { size, space } from '@/ui/tokens';

import { PagePicture } from './page-picture';
import { offsetOf, placeAt, slotsOf, type Slot } from './page-slots';
import { PinchArea } from './pinch-area';
import { PreviewBar } from './preview-bar';

const MAX_ZOOM = 4;
const ZOOM_STEP = 2;
/** About 280 dpi on US Letter, and 30 MB for a page in memory. */
const MOST_PIXELS_ACROSS = 2400;

interface Props {
  pdf: OpenPdf;
  pages: Size[];
  room: Size;
}

export function PageList({ pdf, pages, room }: Props): ReactElement {
  const { scale } = useWindowDimensions();
  const [zoom, setZoom] = useState(1);
  const [pageNumber, setPageNumber] = useState(1);
  const list = useRef<FlatList<Slot>>(null);
  const sideways = useRef<ScrollView>(null);

  const columnWidth = Math.min(room.width, size.wideWindow) * zoom;
  const listWidth = Math.max(room.width, columnWidth);
  const pageWidth = columnWidth - 2 * space.s;
  const slots = slotsOf(pages, pageWidth, space.s);
  const density = Math.min(scale, MOST_PIXELS_ACROSS / pageWidth);

  // The reading position. Scroll events are ignored until a new size has been laid out.
  const reading = useRef({ place: 1, across: 0, slots });
  const scrollTo = (place: number): void =>
    list.current?.scrollToOffset({ offset: offsetOf(slots, place), animated: false });

  function returnToPlace(): void {
    if (reading.current.slots === slots) return;
    reading.current.slots = slots;
    scrollTo(reading.current.place);
    sideways.current?.scrollTo({ x: reading.current.across * listWidth, animated: false });
  }

  function follow({
    contentOffset: { y },
    layoutMeasurement,
    contentSize,
  }: NativeScrollEvent): void {
    if (reading.current.slots !== slots) return;
    reading.current.place = placeAt(slots, y);
    const isAtEnd = y > 0 && y + layoutMeasurement.height >= contentSize.height - 1;
    const eye = y + Math.min(layoutMeasurement.height, pageWidth) / 2;
    setPageNumber(isAtEnd ? pages.length : Math.floor(placeAt(slots, eye)));
  }

  function goTo(page: number): void {
    // The last pages may share the screen, and so never reach its top.
    const isBack = page < pageNumber;
    scrollTo(isBack ? Math.min(page, Math.max(1, Math.ceil(reading.current.place) - 1)) : page);
  }

  const zoomBy = (factor: number): void => setZoom(Math.max(1, Math.min(MAX_ZOOM, zoom * factor)));

  return (
    <>
      <PinchArea least={1 / zoom} most={MAX_ZOOM / zoom} onPinched={zoomBy}>
        <ScrollView
          ref={sideways}
          horizontal
          style={layout.fill}
          scrollEventThrottle={32}
          onScroll={({ nativeEvent: { contentOffset } }) => {
            if (reading.current.slots === slots)
              reading.current.across = contentOffset.x / listWidth;
          }}
        >
          <FlatList
            ref={list}
            role="group"
            aria-label="Pages"
            tabIndex={0}
            data={slots}
            keyExtractor={(slot) => String(slot.pageNumber)}
            getItemLayout={(_, index) => ({ offset: 0, length: 0, ...slots[index], index })}
            initialNumToRender={2}
            maxToRenderPerBatch={2}
            windowSize={3}
            style={{ width: listWidth }}
            contentContainerStyle={styles.pages}
            scrollEventThrottle={32}
            onContentSizeChange={returnToPlace}
            onScroll={({ nativeEvent }) => follow(nativeEvent)}
            renderItem={({ item }) => (
              <View style={styles.slot}>
                <PagePicture
                  pdf={pdf}
                  pageNumber={item.pageNumber}
                  box={item.box}
                  density={density}
                  alt={`Page ${item.pageNumber}`}
                />
              </View>
            )}
          />
        </ScrollView>
      </PinchArea>
      <PreviewBar
        pageNumber={pageNumber}
        pageCount={pages.length}
        onGoTo={goTo}
        onZoomOut={zoom > 1 ? () => zoomBy(1 / ZOOM_STEP) : null}
        onZoomIn={zoom < MAX_ZOOM ? () => zoomBy(ZOOM_STEP) : null}
      />
    </>
  );
}

const styles = StyleSheet.create({
  pages: { paddingBottom: space.s },
  slot: { alignItems: 'center', paddingTop: space.s },
});
