/** On a phone or TV only keys and remotes move the focus, so it always shows. */
export const isFocusVisible = () => true;
