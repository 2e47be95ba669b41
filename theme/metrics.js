export const FONTS = { regular: 'Inter_400Regular', medium: 'Inter_600SemiBold', bold: 'Inter_700Bold' };

/** What is large already grows by `mostScale` at most, as on a phone's own screens. */
export const TEXT_STYLES = {
  display: { size: 32, line: 40, weight: 'bold', mostScale: 1.1 },
  title: { size: 20, line: 26, weight: 'bold', mostScale: 1.6 },
  heading: { size: 16, line: 22, weight: 'medium' },
  lead: { size: 17, line: 25, weight: 'regular', mostScale: 1.8 },
  body: { size: 15, line: 22, weight: 'regular' },
  small: { size: 14, line: 18, weight: 'regular' },
  label: { size: 14, line: 18, weight: 'medium' },
  caption: { size: 13, line: 18, weight: 'regular' },
  tag: { size: 12, line: 16, weight: 'medium' },
};

export const MAX_TEXT_SCALE = 2;
export const COLUMN_WIDTH = 600;
export const WIDE_COLUMN_WIDTH = 920;
export const PAGE_PADDING = 20;
export const TOUCH_SIZE = 46;
export const RADIUS = { control: 10, card: 12, sheet: 20 };
