import { Linking } from 'react-native';

import { pickOnPhone } from './phone-pick';
import { shrinkOnPhone } from './phone-shrink';
import type { Pictures } from './types';

export const pictures: Pictures = {
  pick: pickOnPhone,
  shrink: shrinkOnPhone,
  openSettings: () => Linking.openSettings(),
};
