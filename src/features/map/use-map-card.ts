import { useFocusEffect } from 'expo-router';
import { useEffect, useState } from 'react';
import { BackHandler, Platform } from 'react-native';

import type { Id } from '@/domain/records';
import { useIsShort } from '@/ui/use-is-short';
import { useIsWide } from '@/ui/use-is-wide';

import type { PanelPlace } from './map-weld-panel';
import { followInspectionQueue } from '../entries/inspection-queue';

interface MapCard {
  openId: Id | null;
  place: PanelPlace;
  open(id: Id): void;
  close(): void;
  resize(): void;
}

/** Which weld is open on the map. It is state, not a route, since navigating is too slow for a tap. */
export function useMapCard(): MapCard {
  const [openId, open] = useState<Id | null>(null);
  const [isWhole, setWhole] = useState(false);
  const [isWide, isShort] = [useIsWide(), useIsShort()];
  const close = (): void => {
    open(null);
    setWhole(false);
  };

  useEffect(() => followInspectionQueue((from, to) => open((id) => (id === from ? to : id))), []);

  const isOpen = openId !== null;
  useFocusEffect(() => {
    if (!isOpen || Platform.OS !== 'android') return;
    const listener = BackHandler.addEventListener('hardwareBackPress', () => {
      close();
      return true;
    });
    return () => listener.remove();
  });

  const place = isWide || isShort ? 'beside' : isWhole ? 'whole' : 'below';
  return { openId, place, open, close, resize: () => setWhole(!isWhole) };
}
