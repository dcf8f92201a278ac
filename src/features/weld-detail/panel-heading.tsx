import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ON_ESCAPE } from '@/ui/escape';
import { IconButton } from '@/ui/icon-button';
import { BarText } from '@/ui/large-text';
import { layout } from '@/ui/layout';
import { color, space } from '@/ui/tokens';

import { EditWeldButton } from './edit-weld-button';
import { StatusLine } from './status-line';
import type { CardWeld } from './weld-card';

interface Props {
  weld: CardWeld;
  /** Where the weld's ID alone does not say which it is. */
  drawingName?: string | null;
  onClose: () => void;
  /** More buttons. */
  children?: ReactNode;
}

export function PanelHeading({ weld, drawingName, onClose, children }: Props): ReactElement {
  return (
    <BarText>
      <View style={styles.heading}>
        <View style={layout.fill}>
          <StatusLine statusId={weld.statusId} heading={`Weld ${weld.code}`} aside={drawingName} />
        </View>
        <EditWeldButton weldId={weld.id} />
        {children}
        <IconButton {...ON_ESCAPE} label="Close weld" icon={X} onPress={onClose} />
      </View>
    </BarText>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.l,
    borderBottomWidth: 1,
    borderColor: color.rule,
  },
});

export const panelStyles = StyleSheet.create({
  beside: { width: 400, height: '100%', borderLeftWidth: 2, borderColor: color.text },
});
