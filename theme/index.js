import { createContext, useContext } from 'react';
import { buildTheme } from './buildTheme.js';

export * from './metrics.js';
export { createStyles, scaled } from './scale.js';

export const ThemeContext = createContext(null);

let plainTheme;

/** The theme in force: `{ name, dark, colors, board, accents }`. Outside a ThemeProvider it is the light one. */
export const useTheme = () => useContext(ThemeContext) ?? (plainTheme ??= buildTheme('light'));
