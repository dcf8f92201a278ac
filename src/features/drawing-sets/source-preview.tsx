import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { StoredImage } from '@/app-kit/files/stored-image';
import { baseName, type IncomingSheet } from '@/domain/drawing-sets/incoming-sheet';
import type { Region } from '@/platform/pdf-pages/types';
import { IconButton } from '@/ui/icon-button';
import { Notice } from '@/ui/notice';
import { size, space } from '@/ui/tokens';

import { previewStyles, usePreviewHeight } from '../drawings/sheet-preview';
import { useStoredSource } from '../drawings/use-stored-source';
import { PagePicture } from '../pdf-preview/page-picture';

const CORNER: Region = { x: 0.6, y: 0.6, width: 0.4, height: 0.4 };

/** A sheet straight from its file, before any picture of it is stored. */
export function SourcePreview({ sheet }: { sheet: IncomingSheet }): ReactElement {
  const path = sheet.sourcePath ?? '';
  const { source, failure } = useStoredSource(path, baseName(sheet.fileName));
  const [isEnlarged, setEnlarged] = useState(false);
  const window = useWindowDimensions();
  const height = usePreviewHeight();
  const width = Math.min(window.width, size.column) - 2 * space.l;
  const alt = 'Preview of the drawing';
  if (failure) return <Notice kind="error" message={failure} />;
  return (
    <View style={[previewStyles.frame, styles.centred, { height }]}>
      {source?.pdf && (
        <PagePicture
          pdf={source.pdf}
          pageNumber={sheet.pageNumber}
          region={isEnlarged ? CORNER : undefined}
          box={{ width, height }}
          density={window.scale}
          alt={alt}
        />
      )}
      {source?.pdf === null && (
        <StoredImage
          {...{ path, alt }}
          contentFit="contain"
          contentPosition={isEnlarged ? 'bottom right' : 'center'}
          style={isEnlarged ? styles.corner : StyleSheet.absoluteFill}
        />
      )}
      <IconButton
        label={isEnlarged ? 'Show the whole sheet' : 'Enlarge the title block'}
        icon={isEnlarged ? ZoomOut : ZoomIn}
        onPress={() => setEnlarged(!isEnlarged)}
        style={[previewStyles.tool, { left: space.s }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  centred: { alignItems: 'center', justifyContent: 'center' },
  corner: { position: 'absolute', right: 0, bottom: 0, width: '250%', height: '250%' },
});
