import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { DrawingInput } from '@/domain/drawings/drawing-input';
import type { PageDetails } from '@/domain/drawings/drawing-set';
import type { Drawing, Id } from '@/domain/records';
import type { OpenPdf, Region } from '@/platform/pdf-pages/types';
import { layout, Row, Section } from '@/ui/layout';
import { Notice } from '@/ui/notice';
import { TextField, type TextFieldProps } from '@/ui/text-field';
import { color, size, space } from '@/ui/tokens';

import { AlreadyImported } from '../drawings/already-imported';
import { AwaitedNumbers } from '../drawings/awaited-numbers';
import { referenceLayout } from '../drawings/drawing-fields';
import { PagePicture } from '../pdf-preview/page-picture';

/** Where a title block is usually printed. */
const CORNER: Region = { x: 0.55, y: 0.75, width: 0.45, height: 0.25 };
const CORNER_SHAPE = 2.6;

interface Props {
  projectId: Id;
  pdf: OpenPdf;
  register: readonly Drawing[];
  page: PageDetails;
  /** Why its title block could not be read. */
  unread?: string;
  /** As typed, which may be blank for a moment. */
  typedTitle?: string;
  onType: (change: Partial<DrawingInput>) => void;
}

/** One page's details, under the corner that they are read from. */
export function SetRow({
  projectId,
  pdf,
  register,
  page,
  unread,
  typedTitle,
  onType,
}: Props): ReactElement {
  const window = useWindowDimensions();
  const width = Math.min(window.width, size.column) - 2 * space.l;
  const { pageNumber } = page;
  const field = (name: keyof DrawingInput, label: string): TextFieldProps => ({
    label,
    'aria-label': `${label}, page ${pageNumber}`,
    value: page[name],
    selectTextOnFocus: true,
    onChangeText: (text) => onType({ [name]: text }),
  });
  return (
    <View style={styles.row}>
      <Section title={`Page ${pageNumber}`}>
        <View style={styles.backdrop}>
          <PagePicture
            {...{ pdf, pageNumber }}
            region={CORNER}
            box={{ width, height: width / CORNER_SHAPE }}
            density={window.scale}
            alt={`Bottom right corner of page ${pageNumber}`}
          />
        </View>
        <Notice kind="warning" message={unread} />
        <TextField
          {...field('title', 'Title')}
          value={typedTitle ?? page.title}
          placeholder={page.title}
        />
        <Row gap="l" style={[layout.wrap, referenceLayout.pair]}>
          <View style={referenceLayout.number}>
            <TextField {...field('number', 'Drawing number')} isCode />
          </View>
          <View style={referenceLayout.revision}>
            <TextField {...field('revision', 'Revision')} isCode />
          </View>
        </Row>
        <AwaitedNumbers
          projectId={projectId}
          number={page.number ?? ''}
          onChoose={(number) => onType({ number })}
        />
        <AlreadyImported register={register} details={page} />
      </Section>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: space.s },
  backdrop: { alignItems: 'center', overflow: 'hidden', backgroundColor: color.ground },
});
