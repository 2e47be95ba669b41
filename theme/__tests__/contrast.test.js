import {
  differenceCiede2000,
  filterDeficiencyDeuter,
  filterDeficiencyProt,
  filterDeficiencyTrit,
  wcagContrast,
} from 'culori';
import { COLOR_BLIND_MODES } from '../../play/settings.js';
import { buildTheme, paletteNameFor } from '../buildTheme.js';
import { PALETTES, THEME_CHOICES, isPremiumTheme } from '../palettes.js';

const TEXT = 4.5;
const MARK = 3;
const series = (prefix, count) => Array.from({ length: count }, (_, index) => prefix + index);
const HUES = series('hue', 12);
const FILLS = [
  'paper',
  'selection',
  'peer',
  'same',
  'errorTint',
  'hintTint',
  'evidenceTint',
  'light',
  ...series('tint', 8),
];

// Each rule is [what is drawn, what it is drawn on, the least contrast].
const BOARD_RULES = [
  [['ink', 'pen', 'dimInk', 'helper', 'error', 'hint', 'whatIf'], FILLS, TEXT],
  [['shade', 'evidence', 'bulb'], FILLS, MARK],
  [['wall', ...HUES], ['paper'], MARK],
  [['onShade'], ['shade'], TEXT],
  [['onWall', 'dimOnWall'], ['wall'], TEXT],
  [['onHue'], HUES, TEXT],
  [['pearlBlack'], ['pearlWhite'], MARK],
];
const SCREEN_RULES = [
  [['text', 'muted', 'primary', 'error', 'success'], ['page', 'card', 'raised', 'primaryTint'], TEXT],
  [['border', 'focus'], ['page', 'card'], MARK],
  [['onPrimary'], ['primary'], TEXT],
  [['page'], ['error', 'text'], TEXT],
];

const faultsIn = (tokens, rules) =>
  rules.flatMap(([fronts, backs, least]) =>
    fronts.flatMap((front) =>
      backs
        .map((back) => [back, wcagContrast(tokens[front], tokens[back])])
        .filter(([, ratio]) => !(ratio >= least))
        .map(([back, ratio]) => `${front} on ${back}: ${ratio.toFixed(2)}`),
    ),
  );

const SIGHT = {
  off: (color) => color,
  deuteranopia: filterDeficiencyDeuter(1),
  protanopia: filterDeficiencyProt(1),
  tritanopia: filterDeficiencyTrit(1),
};

describe.each(Object.keys(PALETTES).flatMap((name) => COLOR_BLIND_MODES.map((mode) => [name, mode])))(
  '%s, palette %s',
  (name, mode) => {
    const { board, colors, accents } = buildTheme(name, mode);

    test('text has a contrast of 4.5 and marks of 3', () => {
      expect([
        ...faultsIn(board, BOARD_RULES),
        ...faultsIn(colors, SCREEN_RULES),
        ...faultsIn({ ...accents, onAccent: colors.onAccent }, [[['onAccent'], Object.keys(accents), TEXT]]),
      ]).toEqual([]);
    });

    test('a mistake looks unlike the pen, a hint and its evidence to the eyes that the palette is for', () => {
      const apart = (a, b) => differenceCiede2000()(SIGHT[mode](board[a]), SIGHT[mode](board[b]));
      const pairs = [
        ['error', 'pen'],
        ['error', 'hint'],
        ['error', 'evidence'],
        ['hint', 'evidence'],
      ];
      expect(pairs.filter(([a, b]) => apart(a, b) < 15)).toEqual([]);
    });
  },
);

test.each([
  ['system', { dark: true }, 'dark'],
  ['system', {}, 'light'],
  ['light', { dark: true }, 'light'],
  ['contrast', { dark: true }, 'contrastDark'],
  ['system', { increasedContrast: true }, 'contrast'],
  ['dark', { increasedContrast: true }, 'contrastDark'],
  ['moss', { dark: true }, 'dark'],
  ['moss', { dark: true, ownsPremium: true }, 'moss'],
  ['from-a-newer-version', {}, 'light'],
])('the choice %s on a device with %j gives %s', (choice, device, name) => {
  expect(paletteNameFor(choice, device)).toBe(name);
});

test('four themes are premium, and high contrast is free', () => {
  expect(THEME_CHOICES.filter(isPremiumTheme)).toEqual(['linen', 'moss', 'harbor', 'nocturne']);
});
