import { readAsset } from '@/platform/assets';
import type { FontName } from '@/report';
import { FONT_ASSETS } from '@/ui/fonts';
import { font } from '@/ui/tokens';

const FILES: Record<FontName, number> = {
  regular: FONT_ASSETS[font.regular],
  strong: FONT_ASSETS[font.strong],
  symbols: require('dejavu-fonts-ttf/ttf/DejaVuSans.ttf'),
  arabic: require('@expo-google-fonts/ibm-plex-sans-arabic/400Regular/IBMPlexSansArabic_400Regular.ttf'),
  korean: require('@expo-google-fonts/ibm-plex-sans-kr/IBMPlexSansKR_400Regular.ttf'),
  chinese: require('@expo-google-fonts/noto-sans-sc/400Regular/NotoSansSC_400Regular.ttf'),
};

export const loadReportFont = (name: FontName): Promise<Uint8Array> => readAsset(FILES[name]);
