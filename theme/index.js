import { createContext, useContext } from 'react';
import { buildTheme } from './buildTheme.js';

export * from './metrics.js';
export { createStyles, scaled } from './scale.js';

export const ThemeContext = createContext(buildTheme('light'));

/** The theme in force: `{ name, dark, colors, board, accents }`. */
export const useTheme = () => useContext(ThemeContext);
