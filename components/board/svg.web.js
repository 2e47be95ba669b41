// The browser's own elements, since the library's wrappers would be most of the work of drawing a board.
export const Svg = 'svg';
export const Path = 'path';
export const Text = 'text';
