import { useWindowDimensions } from 'react-native';

import { size } from './tokens';

/** On a phone held sideways. An upright one is not, even where a browser shrinks it for the keyboard. */
export function useIsShort(): boolean {
  const { width, height } = useWindowDimensions();
  return height < size.shortWindow && width >= size.sidewaysWindow;
}
