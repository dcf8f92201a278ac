import { useEffect, useRef } from 'react';
import { Platform, View, type ModalProps } from 'react-native';

/** Unlike the preset's, it reports that it has gone, as iOS does and Android does not. */
export function NativeModal({ visible = true, onDismiss, children }: ModalProps) {
  const wasVisible = useRef(visible);
  useEffect(() => {
    if (wasVisible.current && !visible && Platform.OS === 'ios') onDismiss?.();
    wasVisible.current = visible;
  });
  return visible ? <View>{children}</View> : null;
}
