import { readFileSync } from 'node:fs';

import type { FontName } from '@/report';

const PLEX = 'node_modules/@expo-google-fonts/ibm-plex-sans';
const FONT_FILES: Record<FontName, string> = {
  regular: `${PLEX}/400Regular/IBMPlexSans_400Regular.ttf`,
  strong: `${PLEX}/600SemiBold/IBMPlexSans_600SemiBold.ttf`,
  symbols: 'node_modules/dejavu-fonts-ttf/ttf/DejaVuSans.ttf',
  arabic:
    'node_modules/@expo-google-fonts/ibm-plex-sans-arabic/400Regular/IBMPlexSansArabic_400Regular.ttf',
  korean: 'node_modules/@expo-google-fonts/ibm-plex-sans-kr/IBMPlexSansKR_400Regular.ttf',
  chinese: 'node_modules/@expo-google-fonts/noto-sans-sc/400Regular/NotoSansSC_400Regular.ttf',
};

export const loadFont = async (name: FontName) => new Uint8Array(readFileSync(FONT_FILES[name]));
