import { Platform } from 'react-native';
import { isFocusVisible } from './index';

/** Whether the player reached this screen by keys, so that a board should show its cursor at once. */
export const cameByKeys = () => (Platform.OS === 'web' ? isFocusVisible() : Platform.isTV);
