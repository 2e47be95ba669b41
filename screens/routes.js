import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { Button } from '../components/Button.js';
import { Message } from '../components/Message.js';
import { Page } from '../components/Screen.js';
import { useTheme } from '../theme/index.js';
import { HomeScreen } from './home/HomeScreen.js';
import { useLater } from './useLater';

const LATER = [
  'Puzzle',
  'Tutorial',
  'Guide',
  'Practice',
  'KeySteps',
  'OwnPuzzle',
  'TypeSudoku',
  'Ladder',
  'Settings',
  'Store',
  'LimitReached',
  'Devices',
  'GameCenter',
];

function Arriving({ failed, onRetry, onBack }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return failed ? (
    <Message icon="puzzle-remove-outline" title={t('offline.title')} body={t('offline.body')}>
      <Button kind="primary" label={t('common.retry')} onPress={onRetry} />
      <Button label={t('common.back')} onPress={onBack} />
    </Message>
  ) : (
    <Page style={styles.middle}>
      <ActivityIndicator size="large" color={colors.primary} aria-label={t('common.loading')} />
    </Page>
  );
}

function LaterScreen({ route, navigation }) {
  const { later, failed, retry } = useLater();
  if (!later) return <Arriving failed={failed} onRetry={retry} onBack={() => navigation.goBack()} />;
  const Screen = later[route.name];
  return <Screen route={route} navigation={navigation} />;
}

/** Every screen, by route name. */
export const ROUTES = { Home: HomeScreen, ...Object.fromEntries(LATER.map((name) => [name, LaterScreen])) };

const styles = StyleSheet.create({ middle: { justifyContent: 'center' } });
