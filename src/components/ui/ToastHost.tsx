import InfoCircle from 'iconsax-react-native/dist/esm/InfoCircle';
import TickCircle from 'iconsax-react-native/dist/esm/TickCircle';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Toast, {type ToastConfigParams} from 'react-native-toast-message';
import {joinClasses} from '../../utils/joinClasses';
import Icon from './Icon';
import Text from './Text';

function renderToast({
  type,
  text1,
  isVisible,
}: ToastConfigParams<unknown>): ReactElement {
  const isError = type === 'error';
  const color = isError ? 'on-danger' : 'background';
  return (
    <View
      role="status"
      aria-hidden={!isVisible}
      className={joinClasses(
        'pointer-events-none min-h-14 w-[92%] max-w-[580px] flex-row items-center gap-2 rounded-card px-4 py-3',
        isError ? 'bg-danger' : 'bg-foreground',
      )}>
      <Icon
        icon={type === 'success' ? TickCircle : InfoCircle}
        color={color}
        isFilled
      />
      <Text variant="bodyStrong" color={color} className="shrink">
        {text1}
      </Text>
    </View>
  );
}

const TOAST_CONFIG = {
  success: renderToast,
  error: renderToast,
  info: renderToast,
};

/** Shows toasts over the header without blocking its buttons. */
export default function ToastHost(): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <View style={styles.overlay}>
      <Toast
        config={TOAST_CONFIG}
        topOffset={insets.top + 6}
        swipeable={false}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: {position: 'absolute', inset: 0, pointerEvents: 'none'},
});
