import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { renderAsync } from '@testing-library/react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { ToastHost } from '../components/Toast.js';
import '../i18n/index.js';
import { ROUTES } from '../screens/routes.js';

const Stack = createNativeStackNavigator();

/** Renders the route `name` above Home, with every other route there to navigate to. */
export function renderRoute(name, params) {
  const routes = name === 'Home' ? [{ name, params }] : [{ name: 'Home' }, { name, params }];
  return renderAsync(
    <GestureHandlerRootView>
      <NavigationContainer initialState={{ routes }}>
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          {Object.entries(ROUTES).map(([route, screen]) => (
            <Stack.Screen key={route} name={route} component={screen} />
          ))}
        </Stack.Navigator>
      </NavigationContainer>
      <ToastHost />
    </GestureHandlerRootView>,
  );
}
