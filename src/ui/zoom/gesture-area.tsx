import { createContext, use, type ReactElement, type ReactNode, type Ref } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { GestureDetector, type ComposedGesture } from 'react-native-gesture-handler';

const ContentContext = createContext<ReactNode>(null);

const Content = (): ReactNode => use(ContentContext);

interface Props {
  gesture: ComposedGesture;
  ref: Ref<View>;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** `GestureDetector` sets its gestures up again at each render, so the children bypass it by a context. */
export function GestureArea({ gesture, ref, style, children }: Props): ReactElement {
  return (
    <ContentContext value={children}>
      <GestureDetector gesture={gesture}>
        <View ref={ref} collapsable={false} style={style}>
          <Content />
        </View>
      </GestureDetector>
    </ContentContext>
  );
}
