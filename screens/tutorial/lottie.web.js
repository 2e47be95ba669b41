import wasm from '@lottiefiles/dotlottie-web/dist/dotlottie-player.wasm';
import { Asset } from 'expo-asset';
import { create } from 'zustand';

// The player turns to a CDN whenever its WebAssembly fails to load, so it is started only once that is in hand.
async function loadPlayer() {
  const [player, response] = await Promise.all([import('./webPlayer.js'), fetch(Asset.fromModule(wasm).uri)]);
  const bytes = await response.arrayBuffer();
  await WebAssembly.compile(bytes);
  player.setWasmUrl(URL.createObjectURL(new Blob([bytes], { type: 'application/wasm' })));
  return player.LottieView;
}

const usePlayer = create((set) => {
  loadPlayer().then((LottieView) => set({ LottieView }), console.warn);
  return { LottieView: null };
});

/** Lottie's view, or null until it has loaded. The tutorial works without it. */
export const useLottieView = () => usePlayer((player) => player.LottieView);
