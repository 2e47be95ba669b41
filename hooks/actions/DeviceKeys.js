import { requireOptionalNativeModule } from 'expo';
import { useEffect } from 'react';
import { BackHandler, Platform, TVEventControl } from 'react-native';
import { actionOfButton, actionOfKey, repeats } from '../../play/input/actions.js';
import { dispatchAction } from './stack.js';

// Expo Go lacks the module, and importing it there throws. A TV's remote is heard by `listen`.
const keyEvents = !Platform.isTV && requireOptionalNativeModule('ExpoKeyEvent') && require('expo-key-event');
const OPTIONS = { captureModifiers: true, preventReload: true };
const ANDROID_BACK_KEY = '4';
const BACK_FOLLOWS_WITHIN_MS = 80;

let escaping;

function onKey({ key: code, character, repeat, ...modifiers }) {
  if (code === ANDROID_BACK_KEY) clearTimeout(escaping);
  const button = actionOfButton(code);
  const { action, shift } = button ? { action: button } : (actionOfKey({ code, character, ...modifiers }) ?? {});
  // Android follows an unclaimed B button with its own Back.
  if (!action || (repeat && !repeats(action)) || button === 'back') return;
  const dispatch = () => dispatchAction(action, button ? 'gamepad' : 'keyboard', { shift, repeated: repeat });
  // Some versions do the same for Escape, which must not go back twice.
  if (action === 'back' && Platform.OS === 'android') escaping = setTimeout(dispatch, BACK_FOLLOWS_WITHIN_MS);
  else dispatch();
}

function KeyListener() {
  keyEvents.useKeyEventListener(onKey, OPTIONS);
  return null;
}

/**
 * Turns a phone's keyboard, controller and Back button into actions while it is mounted. On Android the listener holds
 * the system's focus, so it runs only while `capturing`. At other times the system moves the focus between controls.
 */
export function DeviceKeys({ capturing }) {
  useEffect(() => {
    const source = Platform.isTV ? 'remote' : 'system';
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => dispatchAction('back', source));
    if (Platform.isTV) TVEventControl.enableTVMenuKey();
    return () => {
      subscription.remove();
      if (Platform.isTV) TVEventControl.disableTVMenuKey();
    };
  }, []);
  return keyEvents && (capturing || Platform.OS === 'ios') ? <KeyListener /> : null;
}
