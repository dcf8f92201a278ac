import { useWindowDimensions } from 'react-native';

import { size } from './tokens';

/** Wider than this is no phone, so a tablet stays wide while its keyboard makes the window short. */
const LONGEST_PHONE = 1000;

/** On a tablet in landscape, or a desktop. A large phone held sideways has the width, but not the height. */
export function useIsWide(): boolean {
  const { width, height } = useWindowDimensions();
  return width >= (height < size.shortWindow ? LONGEST_PHONE : size.wideWindow);
}
