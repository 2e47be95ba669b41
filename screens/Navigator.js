import { DarkTheme, DefaultTheme, NavigationContainer, useNavigationContainerRef } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useTranslation } from 'react-i18next';
import { ErrorBoundary } from '../components/ErrorBoundary.js';
import { recoverFocus } from '../components/focus';
import { guardLastTap } from '../components/TapGuard.js';
import { useAppActions } from './useAppActions.js';
import { useReducedMotion } from '../hooks/useReducedMotion.js';
import { useTheme } from '../theme/index.js';
import { ROUTES } from './routes.js';

const Stack = createNativeStackNavigator();

// On an iPhone, a stroke from the first column would be taken for a swipe back.
const OPTIONS = Object.fromEntries(
  ['Puzzle', 'Tutorial', 'Practice', 'KeySteps', 'TypeSudoku'].map((name) => [name, { gestureEnabled: false }]),
);

const ScreenFrame = ({ navigation, children }) => (
  <ErrorBoundary onHome={() => navigation.reset({ routes: [{ name: 'Home' }] })}>{children}</ErrorBoundary>
);

function onNavigated() {
  guardLastTap();
  recoverFocus();
}

export function Navigator() {
  const { t } = useTranslation();
  const { dark, colors } = useTheme();
  const reducedMotion = useReducedMotion();
  const navigation = useNavigationContainerRef();
  useAppActions(navigation);
  const base = dark ? DarkTheme : DefaultTheme;
  return (
    <NavigationContainer
      ref={navigation}
      theme={{ ...base, colors: { ...base.colors, background: colors.page } }}
      onStateChange={onNavigated}
      documentTitle={{ formatter: () => t('title') }}
    >
      <Stack.Navigator
        initialRouteName="Home"
        screenLayout={ScreenFrame}
        screenOptions={{
          headerShown: false,
          animation: reducedMotion ? 'fade' : 'default',
          // From iOS 26 a swipe anywhere goes back, which would take strokes from the board.
          fullScreenGestureEnabled: false,
        }}
      >
        {Object.entries(ROUTES).map(([name, screen]) => (
          <Stack.Screen key={name} name={name} component={screen} options={OPTIONS[name]} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
