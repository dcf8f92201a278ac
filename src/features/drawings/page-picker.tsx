import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';

import { countOf, joinParts } from '@/domain/records/wording';
import type { OpenPdf } from '@/platform/pdf-pages/types';
import { layout, Row } from '@/ui/layout';
import { Screen } from '@/ui/screen';
import { Tappable } from '@/ui/tappable';
import { Text } from '@/ui/text';
import { TextField } from '@/ui/text-field';
import { TEXT_SCALE } from '@/ui/text-scale';
import { CheckBox } from '@/ui/toggle';
import { color, space, type } from '@/ui/tokens';

import { PagePicture } from '../pdf-preview/page-picture';

const NARROWEST_CELL = 170;
/** Room for a tick box, so that the pages stay where they are when it appears. */
const NAME_HEIGHT = 28;
/** Up to this many pages, scrolling is quicker than typing. */
const SHORT_FILE = 24;

interface Props {
  pdf: OpenPdf;
  fileName: string;
  firstShown: number;
  onChoose: (pageNumber: number) => void;
  /** Given while several pages are being chosen. A tap then ticks a page. */
  ticked?: ReadonlySet<number>;
  /** Below the pages. */
  children?: ReactNode;
}

export function PagePicker({
  pdf,
  fileName,
  firstShown,
  onChoose,
  ticked,
  children,
}: Props): ReactElement {
  const { scale } = useWindowDimensions();
  const [width, setWidth] = useState(0);
  const list = useRef<FlatList<number>>(null);
  const pages = Array.from({ length: pdf.pageCount }, (_, at) => at + 1);

  const columns = Math.max(2, Math.min(5, Math.floor(width / NARROWEST_CELL)));
  const cellWidth = width / columns;
  const side = cellWidth - 2 * space.m;
  const rowHeight = Math.ceil(
    cellWidth + Math.max(NAME_HEIGHT, type.label.lineHeight * TEXT_SCALE),
  );
  const rowOf = (page: number): number => Math.floor((page - 1) / columns);

  const length = countOf(pdf.pageCount, 'page');

  function goTo(typed: string): void {
    const page = Math.min(Number(typed), pdf.pageCount);
    if (page >= 1)
      list.current?.scrollToOffset({ offset: rowOf(page) * rowHeight, animated: false });
  }

  return (
    <Screen
      title={ticked ? 'Choose pages' : 'Choose a page'}
      subtitle={joinParts(ticked ? `${ticked.size} of ${length}` : length, fileName)}
    >
      {pdf.pageCount > SHORT_FILE && (
        <View style={[layout.column, layout.padded]}>
          <TextField label="Go to page" inputMode="numeric" onChangeText={goTo} />
        </View>
      )}
      <View style={styles.backdrop} onLayout={(event) => setWidth(event.nativeEvent.layout.width)}>
        {width > 0 && (
          <FlatList
            key={columns}
            ref={list}
            data={pages}
            extraData={ticked}
            numColumns={columns}
            keyExtractor={String}
            getItemLayout={(_, index) => ({ index, length: rowHeight, offset: rowHeight * index })}
            initialScrollIndex={pdf.pageCount > SHORT_FILE ? rowOf(firstShown) : 0}
            initialNumToRender={4}
            windowSize={5}
            keyboardShouldPersistTaps="handled"
            keyboardDismissMode="on-drag"
            renderItem={({ item: page }) => (
              <Tappable
                role={ticked ? 'checkbox' : 'button'}
                aria-checked={ticked?.has(page)}
                aria-label={`Page ${page}`}
                onPress={() => onChoose(page)}
                style={[styles.cell, { width: cellWidth, height: rowHeight }]}
              >
                <PagePicture
                  pdf={pdf}
                  pageNumber={page}
                  box={{ width: side, height: side }}
                  density={scale}
                  alt=""
                />
                <Row style={styles.name}>
                  {ticked && <CheckBox isOn={ticked.has(page)} />}
                  <Text variant="label" tone="action">
                    Page {page}
                  </Text>
                </Row>
              </Tappable>
            )}
          />
        )}
      </View>
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, backgroundColor: color.ground },
  cell: { alignItems: 'center', justifyContent: 'center', gap: space.xs },
  name: { minHeight: NAME_HEIGHT },
});
