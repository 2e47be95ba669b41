// Phones and TVs move the focus between controls, and press them, by themselves. The web twin does it for a browser.
export const isFocusVisible = () => true;
export const moveFocus = () => false;
export const pressFocused = () => false;
export const steerFocus = () => false;
export const recoverFocus = () => {};

/** Props for the control that takes the focus when its screen opens. */
export const FIRST_FOCUS = { hasTVPreferredFocus: true };
