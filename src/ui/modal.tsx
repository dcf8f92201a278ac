import type { ReactElement, ReactNode } from 'react';
import {
  Modal,
  Platform,
  Pressable,
  ScrollView,
  StyleSheet,
  View,
  type ModalProps,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { admitPress } from './double-tap/touch-events';
import { KeyboardAvoidingView } from './keyboard';
import { FullText } from './large-text';
import { layout, Stack } from './layout';
import { useCountAsOpen } from './open-modals';
import { Text } from './text';
import { color, space } from './tokens';

/** iOS holds a modal to portrait unless told otherwise. */
export const ANY_ORIENTATION: ModalProps['supportedOrientations'] = [
  'portrait',
  'portrait-upside-down',
  'landscape',
];

/** With a `tabIndex` of -1, a browser would open the modal with the focus on its backdrop. */
const NEVER_FOCUSED = null as never;

interface Props extends Pick<ModalProps, 'visible' | 'onDismiss'> {
  title: string;
  /** On iOS a question waits until every other modal has closed. */
  isQuestion?: boolean;
  onClose: () => void;
  children: ReactNode;
}

/** A panel over the screen, at the bottom where the thumb is. */
export function BottomModal({
  title,
  isQuestion,
  onClose,
  children,
  ...modal
}: Props): ReactElement {
  useCountAsOpen(Platform.OS === 'ios' && !isQuestion && modal.visible !== false);
  const { top, bottom } = useSafeAreaInsets();
  return (
    <Modal
      {...modal}
      aria-label={title}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={ANY_ORIENTATION}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.scrim, { paddingTop: top + space.xl }]}
      >
        <Pressable
          aria-hidden
          tabIndex={NEVER_FOCUSED}
          onPress={(event) => admitPress(event) && onClose()}
          style={StyleSheet.absoluteFill}
        />
        <View style={[styles.panel, { paddingBottom: bottom }]}>
          <ScrollView keyboardShouldPersistTaps="handled">
            <FullText>
              <Stack gap="m" style={layout.padded}>
                <Text role="heading" aria-level={2} variant="title">
                  {title}
                </Text>
                {children}
              </Stack>
            </FullText>
          </ScrollView>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: {
    flex: 1,
    justifyContent: 'flex-end',
    alignItems: 'center',
    backgroundColor: color.scrim,
  },
  panel: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 560,
    borderTopWidth: 4,
    borderColor: color.text,
    backgroundColor: color.paper,
  },
});
