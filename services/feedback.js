import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import * as Haptics from 'expo-haptics';
import { Platform } from 'react-native';
import { soundSource } from './soundSource';

const impact = (style) => () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle[style]);
const notice = (type) => () => Haptics.notificationAsync(Haptics.NotificationFeedbackType[type]);

const CUES = {
  mark: { sound: require('../assets/sounds/mark.wav'), haptic: () => Haptics.selectionAsync() },
  erase: { sound: require('../assets/sounds/erase.wav'), haptic: impact('Soft') },
  mistake: { sound: require('../assets/sounds/mistake.wav'), haptic: notice('Warning') },
  hint: { sound: require('../assets/sounds/hint.wav'), haptic: impact('Light') },
  win: { sound: require('../assets/sounds/win.wav'), haptic: notice('Success') },
};

let preferences = { sounds: false, volume: 0, haptics: false };
let isAudioReady = false;
const players = {};

/** Takes the player's `sounds`, `volume` and `haptics` settings. */
export function setFeedback(next) {
  preferences = next;
}

async function play(name) {
  // The silent switch is respected, and the player's own music goes on.
  if (!isAudioReady) await setAudioModeAsync({ playsInSilentMode: false, interruptionMode: 'mixWithOthers' });
  isAudioReady = true;
  if (!players[name]) {
    const source = await soundSource(CUES[name].sound);
    players[name] ??= createAudioPlayer(source, { keepAudioSessionActive: true });
  }
  const player = players[name];
  player.volume = preferences.volume;
  // Android's player stays set to play after its sound ends, so a seek would start it, even on a silenced phone.
  if (Platform.OS === 'android') player.pause();
  await player.seekTo(0);
  player.play();
}

/** Sounds and vibrates for `mark`, `erase`, `mistake`, `hint` or `win`. A device that refuses never stops play. */
export async function cue(name) {
  // Browsers refuse both until the first touch or key, and a gamepad does not always count as one.
  if (Platform.OS === 'web' && navigator.userActivation?.hasBeenActive === false) return;
  const { sounds, haptics } = preferences;
  await Promise.allSettled([sounds && play(name), haptics && !Platform.isTV && CUES[name].haptic()]);
}
