import { useWindowDimensions } from 'react-native';

import { size } from './tokens';

/** True on a phone held sideways. False when upright, even if a browser shrinks for the keyboard. */
export function useIsShort(): boolean {
  const { width, height } = useWindowDimensions();
  return height < size.shortWindow && width >= size.sidewaysWindow;
}
