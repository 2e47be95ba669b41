import { useEffect, useState } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

const SETTING = Platform.select({
  ios: { read: () => AccessibilityInfo.isDarkerSystemColorsEnabled(), event: 'darkerSystemColorsChanged' },
  android: { read: () => AccessibilityInfo.isHighTextContrastEnabled(), event: 'highTextContrastChanged' },
});

export function useIncreasedContrast() {
  const [increased, setIncreased] = useState(false);
  useEffect(() => {
    SETTING.read().then(setIncreased);
    const subscription = AccessibilityInfo.addEventListener(SETTING.event, setIncreased);
    return () => subscription.remove();
  }, []);
  return increased;
}
