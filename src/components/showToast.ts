import {AccessibilityInfo} from 'react-native';
import Toast from 'react-native-toast-message';

export interface ToastOptions {
  message: string;
  tone?: 'success' | 'error' | 'info';
  action?: {label: string; onPress: () => void};
}

const VISIBLE_MS = 3500;
const VISIBLE_WITH_ACTION_MS = 7000;

/** Shows a toast in place of the current one. */
export function showToast(options: ToastOptions): void {
  AccessibilityInfo.announceForAccessibility(options.message);
  Toast.show({
    type: 'themed',
    props: options,
    visibilityTime: options.action ? VISIBLE_WITH_ACTION_MS : VISIBLE_MS,
  });
}
