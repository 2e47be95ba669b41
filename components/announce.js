import { AccessibilityInfo } from 'react-native';

/** Has a screen reader speak `message`, after what it is saying. */
export const announce = (message) => AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });
