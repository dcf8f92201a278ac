import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { StoredPath } from '@/domain/records';
import type { Size } from '@/platform/pdf-pages/types';
import { layout } from '@/ui/layout';
import { Notice } from '@/ui/notice';
import { Progress } from '@/ui/progress';
import { color } from '@/ui/tokens';

import { PageList } from './page-list';
import { useStoredPdf } from './use-stored-pdf';

/** Shows a PDF from the file store, and fills its parent. */
export function PdfPreview({ path }: { path: StoredPath }): ReactElement {
  return <Preview key={path} path={path} />;
}

function Preview({ path }: { path: StoredPath }): ReactElement {
  const opened = useStoredPdf(path);
  const [room, setRoom] = useState<Size>();
  return (
    <View
      style={styles.backdrop}
      // A screen behind another is laid out at no size in a browser.
      onLayout={({ nativeEvent }) => nativeEvent.layout.width > 0 && setRoom(nativeEvent.layout)}
    >
      {opened && 'pdf' in opened && room ? (
        <PageList {...opened} room={room} />
      ) : (
        <View style={[layout.column, layout.padded]}>
          {opened && 'failure' in opened ? (
            <Notice kind="error" message={opened.failure} />
          ) : (
            <Progress label="Opening the preview" />
          )}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, overflow: 'hidden', backgroundColor: color.ground },
});
