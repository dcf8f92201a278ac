import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { layout, Row } from '@/ui/layout';

import { FormText } from '../forms/form-fields';

export function DrawingFields(): ReactElement {
  return (
    <>
      <FormText name="title" label="Title" selectTextOnFocus />
      <Row gap="l" style={[layout.wrap, styles.pair]}>
        <View style={styles.number}>
          <FormText name="number" label="Drawing number" isCode />
        </View>
        <View style={styles.revision}>
          <FormText name="revision" label="Revision" isCode />
        </View>
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  pair: { alignItems: 'flex-start' },
  number: { flexGrow: 2, flexBasis: 190 },
  revision: { flexGrow: 1, flexBasis: 96 },
});

export const referenceLayout = styles;
