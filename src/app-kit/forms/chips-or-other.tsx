import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip, ChipRow } from '@/ui/chip';
import { Row } from '@/ui/layout';
import { color, space } from '@/ui/tokens';

interface Props {
  /** The field's label, which tells this Other chip from the form's others. */
  label: string;
  /** Opens the field's box. Left out while that is open. */
  onOther?: () => void;
  children: ReactNode;
}

/** A field's chips, beside an Other chip that stays in view while they scroll. */
export function ChipsOrOther({ label, onOther, children }: Props): ReactElement {
  if (!onOther) return <ChipRow>{children}</ChipRow>;
  return (
    <Row style={styles.row}>
      <View style={styles.chips}>
        <ChipRow>{children}</ChipRow>
      </View>
      <Chip label="Other" aria-label={`${label}: Other`} onPress={onOther} style={styles.other} />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start' },
  chips: { flexShrink: 1, overflow: 'hidden', marginLeft: -space.l, paddingLeft: space.l },
  other: { borderStyle: 'dashed', borderColor: color.border, backgroundColor: color.paper },
});
