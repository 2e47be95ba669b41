import { COLUMN_WIDTH, PAGE_PADDING, scaled, WIDE_COLUMN_WIDTH } from '../theme/index.js';
import { useRoom } from './useRoom.js';

/** The room inside the page's column, or inside a `wide` one. */
export const useColumnWidth = (wide) =>
  Math.min(useRoom().width, scaled(wide ? WIDE_COLUMN_WIDTH : COLUMN_WIDTH)) - 2 * scaled(PAGE_PADDING);
