import { AccessibilityInfo, Platform } from 'react-native';

/** Gives a view the focus: the remote's on a TV, and the screen reader's on a phone. */
export function takeFocus(view) {
  if (!view) return;
  if (Platform.OS === 'web') view.focus({ preventScroll: true });
  else if (Platform.isTV) view.requestTVFocus();
  else AccessibilityInfo.sendAccessibilityEvent(view, 'focus');
}
