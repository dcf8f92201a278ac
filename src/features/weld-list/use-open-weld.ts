import { router, useLocalSearchParams } from 'expo-router';

import type { Id } from '@/domain/records';
import { useIsWide } from '@/ui/use-is-wide';

interface OpenWeld {
  /** The weld that is open beside the map or the list. */
  besideId: Id | undefined;
  open: (id: Id) => void;
  close: () => void;
}

const close = (): void => router.setParams({ weldId: undefined });

/** A weld opens beside the screen where there is room, and otherwise over it. */
export function useOpenWeld(): OpenWeld {
  const isWide = useIsWide();
  // Kept in the URL, so that "Save and next" can change it.
  const { weldId } = useLocalSearchParams<{ weldId?: Id }>();
  const open = (id: Id): void =>
    isWide ? router.setParams({ weldId: id }) : router.navigate(`/welds/${id}`);
  return { besideId: isWide ? weldId : undefined, open, close };
}
