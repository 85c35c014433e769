import {useEffect, useRef} from 'react';
import {Platform, View, type ModalProps} from 'react-native';

/** Unlike the preset's mock, calls `onDismiss` on iOS after `visible` becomes false. */
export default function ModalMock({
  visible = true,
  onDismiss,
  ...modalProps
}: ModalProps) {
  const wasVisibleRef = useRef(visible);
  useEffect(() => {
    if (Platform.OS === 'ios' && wasVisibleRef.current && !visible) {
      onDismiss?.();
    }
    wasVisibleRef.current = visible;
  });
  return visible ? <View {...modalProps} /> : null;
}
