import { useWindowDimensions } from 'react-native';

import { size } from './tokens';

/** On a tablet in landscape, or a desktop. */
export const useIsWide = (): boolean => useWindowDimensions().width >= size.wideWindow;
