import type { ViewStyle } from 'react-native';
import { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import type { Box, Size } from '@/lib/plane';
import { sheetBox, type MapView, type Viewport } from '@/ui/zoom/view';

/** Keeps a view that is laid out at `size`, in the window's corner, over those fractions of the sheet. */
export function usePlacement(
  viewport: Viewport,
  live: SharedValue<MapView>,
  region: Box,
  { width, height }: Size,
): ReturnType<typeof useAnimatedStyle<ViewStyle>> {
  return useAnimatedStyle<ViewStyle>(() => {
    const sheet = sheetBox(viewport, live.get());
    const [across, down] = [region.width * sheet.width, region.height * sheet.height];
    return {
      transform: [
        { translateX: sheet.x + region.x * sheet.width + (across - width) / 2 },
        { translateY: sheet.y + region.y * sheet.height + (down - height) / 2 },
        { scaleX: across / width },
        { scaleY: down / height },
      ],
    };
  });
}
