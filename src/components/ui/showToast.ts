import {AccessibilityInfo} from 'react-native';
import Toast from 'react-native-toast-message';

type ToastType = 'success' | 'error' | 'info';

export function showToast(message: string, type: ToastType = 'success'): void {
  Toast.show({
    type,
    text1: message,
    visibilityTime: type === 'error' ? 6000 : 3000,
  });
  AccessibilityInfo.announceForAccessibility(message);
}
