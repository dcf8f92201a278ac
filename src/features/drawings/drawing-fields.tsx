import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { FormText } from '@/app-kit/forms/form-fields';
import type { DrawingInput } from '@/domain/drawings/drawing-input';
import type { Id } from '@/domain/records';
import { layout, Row } from '@/ui/layout';
import { TEXT_SCALE } from '@/ui/text-scale';

import { AwaitedNumbers } from './awaited-numbers';

export function DrawingFields({ projectId }: { projectId: Id }): ReactElement {
  const { field } = useController<DrawingInput, 'number'>({ name: 'number' });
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
      <AwaitedNumbers projectId={projectId} number={field.value ?? ''} onChoose={field.onChange} />
    </>
  );
}

const styles = StyleSheet.create({
  pair: { alignItems: 'flex-start' },
  number: { flexGrow: 2, flexShrink: 1, flexBasis: 190 * TEXT_SCALE },
  revision: { flexGrow: 1, flexBasis: 96 * TEXT_SCALE },
});

export const referenceLayout = styles;
