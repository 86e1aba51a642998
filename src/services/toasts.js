import Toast from 'react-native-toast-message';

/** @param {'info' | 'warning' | 'error'} type */
export function showToast(type, title, hint) {
  Toast.show({ type, text1: title, text2: hint, visibilityTime: type === 'info' ? 2000 : 4000 });
}
