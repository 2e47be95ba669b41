import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { SafeAreaProvider, initialWindowMetrics } from 'react-native-safe-area-context';
import { Button } from './components/Button.js';
import { GestureRoot } from './components/GestureRoot';
import { Message } from './components/Message.js';
import { TapGuard } from './components/TapGuard.js';
import { ToastHost } from './components/Toast.js';
import { useLanguage } from './screens/useLanguage.js';
import './i18n/index.js';
import { Navigator } from './screens/Navigator.js';
import { useLater } from './screens/useLater';
import { setFeedback } from './services/feedback.js';
import { loadStores, useSettings } from './stores/index.js';
import { ThemeProvider } from './theme/ThemeProvider.js';

const FONT_FILES = { Inter_400Regular, Inter_600SemiBold, Inter_700Bold, ...MaterialCommunityIcons.font };

SplashScreen.preventAutoHideAsync();
setFeedback(useSettings.getState());
useSettings.subscribe(setFeedback);

/** Reads what was saved. Returns 'loading', 'ready' or 'failed', and a way to try again. */
function useSavedData() {
  const [status, setStatus] = useState('loading');
  useEffect(() => {
    if (status !== 'loading') return;
    loadStores().then(
      () => setStatus('ready'),
      () => setStatus('failed'),
    );
  }, [status]);
  return [status, () => setStatus('loading')];
}

function AfterHome() {
  const { later } = useLater();
  if (!later) return null;
  return (
    <>
      <later.SaveNotice />
      <later.SyncNotice />
    </>
  );
}

function Content({ storageFailed, onRetry }) {
  const { t } = useTranslation();
  const ready = useLanguage();
  useEffect(() => {
    if (ready) SplashScreen.hide();
  }, [ready]);

  if (!ready) return null;
  if (storageFailed) {
    return (
      <Message icon="database-alert-outline" title={t('storage.title')} body={t('storage.body')}>
        <Button kind="primary" label={t('common.retry')} onPress={onRetry} />
      </Message>
    );
  }
  return (
    <TapGuard>
      <Navigator />
      <AfterHome />
      <ToastHost />
    </TapGuard>
  );
}

export default function App() {
  const [fontsLoaded, fontError] = useFonts(FONT_FILES);
  const [status, retry] = useSavedData();
  // A browser lays the page out while the fonts arrive. A phone needs them first.
  const fontsReady = fontsLoaded || fontError || Platform.OS === 'web';
  if (status === 'loading' || !fontsReady) return null;
  return (
    <GestureRoot>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ThemeProvider>
          <Content storageFailed={status === 'failed'} onRetry={retry} />
        </ThemeProvider>
      </SafeAreaProvider>
    </GestureRoot>
  );
}
