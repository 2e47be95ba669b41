import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ToastHost } from './components/Toast.js';
import './i18n/index.js';
import { Navigator } from './screens/Navigator.js';

const FONT_FILES = { Inter_400Regular, Inter_600SemiBold, Inter_700Bold, ...MaterialCommunityIcons.font };

export default function App() {
  const [fontsLoaded, fontError] = useFonts(FONT_FILES);
  if (!fontsLoaded && !fontError) return null;
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <StatusBar />
        <Navigator />
        <ToastHost />
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
