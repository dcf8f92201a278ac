import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/ui/icon-button';
import { BarText } from '@/ui/large-text';
import { layout } from '@/ui/layout';
import { Text } from '@/ui/text';
import { color } from '@/ui/tokens';

interface Props {
  pageNumber: number;
  pageCount: number;
  onGoTo: (pageNumber: number) => void;
  /** Null at the end of the range. */
  onZoomOut: (() => void) | null;
  onZoomIn: (() => void) | null;
}

export function PreviewBar({
  pageNumber,
  pageCount,
  onGoTo,
  onZoomOut,
  onZoomIn,
}: Props): ReactElement {
  return (
    <View style={styles.bar}>
      <View style={[layout.column, styles.controls]}>
        <IconButton
          label="Previous page"
          repeats
          icon={ChevronUp}
          disabled={pageNumber <= 1}
          onPress={() => onGoTo(pageNumber - 1)}
        />
        <IconButton
          label="Next page"
          repeats
          icon={ChevronDown}
          disabled={pageNumber >= pageCount}
          onPress={() => onGoTo(pageNumber + 1)}
        />
        <BarText>
          <Text variant="label" style={styles.indicator}>
            Page {pageNumber} of {pageCount}
          </Text>
        </BarText>
        <IconButton
          label="Zoom out"
          repeats
          icon={ZoomOut}
          disabled={!onZoomOut}
          onPress={() => onZoomOut?.()}
        />
        <IconButton
          label="Zoom in"
          repeats
          icon={ZoomIn}
          disabled={!onZoomIn}
          onPress={() => onZoomIn?.()}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { borderTopWidth: 1, borderColor: color.rule, backgroundColor: color.paper },
  controls: { flexDirection: 'row', alignItems: 'center' },
  indicator: { flex: 1, textAlign: 'center' },
});
