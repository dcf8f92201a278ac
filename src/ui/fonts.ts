import { IBMPlexSans_400Regular } from '@expo-google-fonts/ibm-plex-sans/400Regular';
import { IBMPlexSans_600SemiBold } from '@expo-google-fonts/ibm-plex-sans/600SemiBold';

import { font } from './tokens';

export const FONT_ASSETS = {
  [font.regular]: IBMPlexSans_400Regular,
  [font.strong]: IBMPlexSans_600SemiBold,
};
