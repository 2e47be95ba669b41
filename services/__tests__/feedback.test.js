import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import * as Haptics from 'expo-haptics';
import { Platform } from 'react-native';
import { cue, setFeedback } from '../feedback.js';

jest.mock('expo-haptics', () => ({ ...jest.requireActual('expo-haptics'), selectionAsync: jest.fn(async () => {}) }));

test('with both settings off a cue is silent and still', async () => {
  setFeedback({ sounds: false, volume: 1, haptics: false });
  await cue('mark');
  expect(createAudioPlayer).not.toHaveBeenCalled();
  expect(Haptics.selectionAsync).not.toHaveBeenCalled();
});

test('a cue plays at the chosen volume, on one player, and respects the silent switch', async () => {
  setFeedback({ sounds: true, volume: 0.3, haptics: true });
  // As during a phone call. It must not silence the cues that follow.
  setAudioModeAsync.mockRejectedValueOnce(new Error('busy'));
  for (let cues = 0; cues < 3; cues++) await cue('mark');
  const [{ value: player }, ...others] = createAudioPlayer.mock.results;
  expect(others).toEqual([]);
  expect(player.volume).toBe(0.3);
  expect(player.play).toHaveBeenCalledTimes(2);
  expect(Haptics.selectionAsync).toHaveBeenCalledTimes(3);
  expect(setAudioModeAsync).toHaveBeenCalledWith({ playsInSilentMode: false, interruptionMode: 'mixWithOthers' });
});

test('Android pauses a sound before rewinding it, so that only play(), which heeds the ringer, starts it', async () => {
  setFeedback({ sounds: true, volume: 1, haptics: false });
  await cue('hint');
  const { pause, seekTo } = createAudioPlayer.mock.results.at(-1).value;
  const [paused, rewound] = [pause, seekTo].map(({ mock }) => mock.invocationCallOrder[0]);
  expect(paused < rewound).toBe(Platform.OS === 'android');
});

test('a device that refuses to vibrate does not stop play', async () => {
  setFeedback({ sounds: false, volume: 1, haptics: true });
  Haptics.selectionAsync.mockRejectedValueOnce(new Error('unavailable'));
  await expect(cue('mark')).resolves.toBeUndefined();
});
