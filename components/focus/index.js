import { Platform } from 'react-native';

// Phones and TVs move the focus between controls, and press them, by themselves. The web twin does it for a browser.
export const steerFocus = () => false;
export const recoverFocus = () => {};

/** Android hands the focus round under a finger too. A phone marks it by itself, and only while keys are in use. */
export const isFocusVisible = () => Platform.isTV;

/** Props for the control that takes the focus when its screen opens. */
export const FIRST_FOCUS = { hasTVPreferredFocus: Platform.isTV };
