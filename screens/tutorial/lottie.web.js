import { setWasmUrl } from '@lottiefiles/dotlottie-react';
import player from '@lottiefiles/dotlottie-web/dist/dotlottie-player.wasm';
import { Asset } from 'expo-asset';

export { default as LottieView } from 'lottie-react-native';

// The player would otherwise fetch itself from a CDN.
setWasmUrl(Asset.fromModule(player).uri);
