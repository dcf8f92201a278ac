import Funnel from 'lucide-react-native/icons/funnel';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Drawing } from '@/domain/records';
import { countOf } from '@/domain/records/wording';
import { isFiltering, NO_FILTER, type WeldFilter } from '@/domain/welds/weld-filter';
import { Button } from '@/ui/button';
import { Glyph } from '@/ui/glyph';
import { IconButton } from '@/ui/icon-button';
import { IS_TEXT_LARGE } from '@/ui/large-text';
import { BottomModal } from '@/ui/modal';
import { Tappable } from '@/ui/tappable';
import { Text } from '@/ui/text';
import { color, size, space } from '@/ui/tokens';

import { LARGEST_STRIP_TEXT } from './map-strip';
import { WeldFilterBar } from '../weld-list/weld-filter-bar';

interface Props {
  drawing: Drawing;
  filter: WeldFilter;
  onChange: (filter: WeldFilter) => void;
  shownCount: number;
  count: number;
}

/** The strip's Filter button, dark and with a count for as long as it may hide a weld. */
export function MapFilter({ drawing, filter, onChange, shownCount, count }: Props): ReactElement {
  const [isOpen, setOpen] = useState(false);
  const isOn = isFiltering(filter);
  const tone = isOn ? 'paper' : 'action';
  return (
    <View style={[styles.filter, isOn && styles.on]}>
      <Tappable aria-label="Filter" onPress={() => setOpen(true)} style={styles.button}>
        {filter.awaiting ? (
          <Text
            variant="caption"
            tone={tone}
            numberOfLines={1}
            maxFontSizeMultiplier={LARGEST_STRIP_TEXT}
            style={styles.awaiting}
          >
            {IS_TEXT_LARGE ? filter.awaiting : `Awaiting ${filter.awaiting}`}
          </Text>
        ) : (
          <Glyph icon={Funnel} color={color[tone]} size={size.icon - 4} />
        )}
        <Text variant="label" tone={tone} maxFontSizeMultiplier={LARGEST_STRIP_TEXT}>
          {isOn ? `${shownCount} of ${count}` : 'Filter'}
        </Text>
      </Tappable>
      {isOn && (
        <IconButton label="Clear filter" icon={X} tone={tone} onPress={() => onChange(NO_FILTER)} />
      )}
      {isOpen && (
        <BottomModal visible title="Filter the map" onClose={() => setOpen(false)}>
          <View style={styles.edgeToEdge}>
            <WeldFilterBar
              projectId={drawing.projectId}
              base={{ drawingId: drawing.id }}
              filter={filter}
              wraps
              onChange={onChange}
            />
          </View>
          <Button
            kind="main"
            label={`Show ${countOf(shownCount, 'weld')}`}
            onPress={() => setOpen(false)}
          />
        </BottomModal>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  filter: { flexDirection: 'row', borderLeftWidth: 1, borderColor: color.rule },
  on: { backgroundColor: color.actionPressed },
  button: { alignItems: 'center', justifyContent: 'center', paddingHorizontal: space.m },
  awaiting: { maxWidth: IS_TEXT_LARGE ? 80 : 130 },
  edgeToEdge: { marginHorizontal: -space.l, marginTop: -space.m },
});
