import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import Scan from 'lucide-react-native/icons/scan';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { IconButton } from '@/ui/icon-button';
import { Row } from '@/ui/layout';

interface Props {
  index: number;
  count: number;
  onStep: (by: number) => void;
  onZoom: (factor: number) => void;
  onFit: () => void;
}

export function ViewerControls({ index, count, onStep, onZoom, onFit }: Props): ReactElement {
  return (
    <Row style={styles.controls}>
      <IconButton
        label="Previous photo"
        repeats
        icon={ChevronLeft}
        disabled={index === 0}
        onPress={() => onStep(-1)}
      />
      <IconButton label="Zoom out" repeats icon={Minus} onPress={() => onZoom(1 / 2)} />
      <IconButton label="Fit photo" icon={Scan} onPress={onFit} />
      <IconButton label="Zoom in" repeats icon={Plus} onPress={() => onZoom(2)} />
      <IconButton
        label="Next photo"
        repeats
        icon={ChevronRight}
        disabled={index === count - 1}
        onPress={() => onStep(1)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ controls: { justifyContent: 'space-between', gap: 0 } });
