import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useRead } from '@/app-kit/queries/use-read';
import { getWeldDetail } from '@/data/queries/weld-detail';
import { IconButton } from '@/ui/icon-button';
import { layout } from '@/ui/layout';
import { TEXT_SCALE } from '@/ui/text-scale';
import { color } from '@/ui/tokens';

import { PanelHeading, panelStyles } from '../weld-detail/panel-heading';
import { useLatestResults } from '../weld-detail/use-quick-results';
import type { WeldCardProps } from '../weld-detail/weld-card';
import { WeldDetailBody } from '../weld-detail/weld-detail-body';

export type PanelPlace = 'beside' | 'below' | 'whole';

interface Props extends Omit<WeldCardProps, 'detail'> {
  place: PanelPlace;
  onResize: () => void;
  onClose: () => void;
}

/** Weld detail on the map. Its card uses the weld that the map holds, so a tap waits for no query. */
export function MapWeldPanel({
  place,
  onResize,
  onClose,
  weld: stored,
  ...card
}: Props): ReactElement {
  const detail = useRead(getWeldDetail, stored.id) ?? undefined;
  const unread = useLatestResults(card.results)[stored.id]?.summary;
  const weld = unread ? { ...stored, ...unread } : stored;
  return (
    <View role="region" aria-label="Weld detail" style={PLACES[place]}>
      <PanelHeading weld={weld} onClose={onClose}>
        {place !== 'beside' && (
          <IconButton
            label={place === 'below' ? 'Show history' : 'Show map'}
            icon={place === 'below' ? ChevronUp : ChevronDown}
            onPress={onResize}
          />
        )}
      </PanelHeading>
      <WeldDetailBody {...card} weld={weld} detail={detail} onDeleted={onClose} isOnMap />
    </View>
  );
}

const styles = StyleSheet.create({
  below: {
    // The card and the first line under it, which shows that there is more.
    height: 304 * TEXT_SCALE,
    // With large text, the heading alone takes much of half a screen.
    maxHeight: TEXT_SCALE > 1.5 ? '60%' : '50%',
    borderTopWidth: 2,
    borderColor: color.text,
  },
});

const PLACES = { beside: panelStyles.beside, below: styles.below, whole: layout.fill };
