import { useLayoutEffect, useMemo, useRef, useState, type ReactElement } from 'react';
import { FlatList, PixelRatio, ScrollView, StyleSheet, View } from 'react-native';

import type { OpenPdf, Size } from '@/platform/pdf-pages/types';
import { layout } from '@/ui/layout';
import { size, space } from '@/ui/tokens';

import { PagePicture } from './page-picture';
import { PinchArea } from './pinch-area';
import { PreviewBar } from './preview-bar';

const MAX_ZOOM = 4;
/** On a phone, one step makes 8 pt print about as large as it is on paper. */
const ZOOM_STEP = 2;
/** About 280 dpi on US Letter, and 30 MB for a page in memory. */
const MOST_PIXELS_ACROSS = 2400;

interface Props {
  pdf: OpenPdf;
  /** Every page gets a slot of this shape, so no other has to be read to lay out the list. */
  firstPage: Size;
  room: Size;
}

export function PageList({ pdf, firstPage, room }: Props): ReactElement {
  const [zoom, setZoom] = useState(1);
  const [pageNumber, setPageNumber] = useState(1);
  const pages = useMemo(() => Array.from({ length: pdf.pageCount }, (_, at) => at + 1), [pdf]);
  const list = useRef<FlatList<number>>(null);
  const sideways = useRef<ScrollView>(null);

  const slotWidth = Math.min(room.width, size.wideWindow) * zoom;
  const width = slotWidth - 2 * space.s;
  const box = { width, height: (width * firstPage.height) / firstPage.width };
  const slotHeight = Math.round(box.height + space.s);
  const listWidth = Math.max(room.width, slotWidth);
  const density = Math.min(PixelRatio.get(), MOST_PIXELS_ACROSS / width);

  // The place being read, in slots down and list widths across, which a new size must keep.
  const place = useRef({ down: 0, across: 0 });
  const kept = useRef<typeof place.current>(null);
  useLayoutEffect(() => {
    kept.current = { ...place.current };
  }, [slotHeight]);
  function returnToPlace(): void {
    if (!kept.current) return;
    const { down, across } = kept.current;
    kept.current = null;
    list.current?.scrollToOffset({ offset: down * slotHeight, animated: false });
    sideways.current?.scrollTo({ x: across * listWidth, animated: false });
  }

  function follow(offset: number, viewHeight: number): void {
    if (kept.current) return;
    place.current.down = offset / slotHeight;
    const isAtEnd = offset > 0 && offset + viewHeight >= pdf.pageCount * slotHeight;
    const reading = Math.floor((offset + Math.min(viewHeight, slotHeight) / 2) / slotHeight) + 1;
    setPageNumber(isAtEnd ? pdf.pageCount : Math.max(1, Math.min(pdf.pageCount, reading)));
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
          onScroll={({ nativeEvent }) => {
            place.current.across = nativeEvent.contentOffset.x / listWidth;
          }}
        >
          <FlatList
            ref={list}
            aria-label="Pages"
            tabIndex={0}
            data={pages}
            extraData={slotHeight}
            keyExtractor={String}
            getItemLayout={(_, index) => ({
              index,
              length: slotHeight,
              offset: slotHeight * index,
            })}
            initialNumToRender={2}
            maxToRenderPerBatch={2}
            windowSize={3}
            style={{ width: listWidth }}
            contentContainerStyle={styles.pages}
            scrollEventThrottle={32}
            onContentSizeChange={returnToPlace}
            onScroll={({ nativeEvent }) =>
              follow(nativeEvent.contentOffset.y, nativeEvent.layoutMeasurement.height)
            }
            renderItem={({ item }) => (
              <View style={{ height: slotHeight }}>
                <PagePicture
                  pdf={pdf}
                  pageNumber={item}
                  box={box}
                  density={density}
                  alt={`Page ${item}`}
                />
              </View>
            )}
          />
        </ScrollView>
      </PinchArea>
      <PreviewBar
        pageNumber={pageNumber}
        pageCount={pdf.pageCount}
        onTurnTo={(page) =>
          list.current?.scrollToOffset({ offset: (page - 1) * slotHeight, animated: false })
        }
        onZoomOut={zoom > 1 ? () => zoomBy(1 / ZOOM_STEP) : null}
        onZoomIn={zoom < MAX_ZOOM ? () => zoomBy(ZOOM_STEP) : null}
      />
    </>
  );
}

const styles = StyleSheet.create({ pages: { alignItems: 'center', paddingTop: space.s } });
