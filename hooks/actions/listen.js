import { Platform, TVEventHandler } from 'react-native';
import { actionOfRemote } from '../../play/input/actions.js';
import { dispatchAction } from './stack.js';

const KEY_DOWN = 0;

/** Starts listening to the TV's remote. Keyboards and controllers on a phone are heard through `DeviceKeys`. */
export function listen() {
  if (!Platform.isTV) return;
  TVEventHandler.addListener(({ eventType, eventKeyAction }) => {
    const action = actionOfRemote(eventType);
    // Android TV may report both the press and the release.
    if (action && eventKeyAction !== KEY_DOWN) dispatchAction(action, 'remote');
  });
}
