import { useEffect, useState } from 'react';
import { Platform } from 'react-native';
import { showToast } from '../components/Toast.js';
import { i18n, switchLanguage } from '../i18n/index.js';
import { LANGUAGES, closestLanguage } from '../i18n/languages.js';
import { useSettings } from '../stores/index.js';
import { useDeviceLanguages } from '../hooks/useDeviceLanguages';

/** Keeps the app in the chosen language, or the device's. Returns false until the first one has loaded. */
export function useLanguage() {
  const chosen = useSettings((settings) => settings.language);
  const deviceTags = useDeviceLanguages();
  const language = Object.hasOwn(LANGUAGES, chosen) ? chosen : closestLanguage(deviceTags);
  const [ready, setReady] = useState(language === i18n.language);

  useEffect(() => {
    switchLanguage(language)
      .catch(() => showToast(i18n.t('notices.languageFailed'), { error: true }))
      .then(() => {
        if (Platform.OS === 'web') document.documentElement.lang = i18n.language;
        setReady(true);
      });
  }, [language]);

  return ready;
}
