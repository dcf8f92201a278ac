import { memo, type ComponentType, type ReactElement } from 'react';

import { useStableCallback } from './use-stable-callback';

/** A control that is drawn again only when its look changes, and not for each new `onPress`. */
export function steadyControl<Props extends { onPress: () => void }>(
  Control: (props: Props) => ReactElement,
): (props: Props) => ReactElement {
  const Drawn: ComponentType<Props> = memo(Control);
  return function SteadyControl(props) {
    return <Drawn {...props} onPress={useStableCallback(props.onPress)} />;
  };
}
