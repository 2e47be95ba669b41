import Color from 'color';
import { ACCENTS, PALETTES, PATH_HUES, REGION_HUES, SIGNALS, isPremiumTheme } from './palettes.js';

const WHITE = '#ffffff';
const BLACK = '#000000';
// The one grey that stands out from dark paper and that both white and black text read on.
const MIDDLE_GREY = '#767676';

const blend = (base, added, share) => Color(base).mix(Color(added), share).hex();
const numbered = (prefix, values) => Object.fromEntries(values.map((value, index) => [prefix + index, value]));

function boardTokens({ dark, strong, paper, ink, pen }, { error, hint, evidence }) {
  const pick = (onLight, onDark) => (dark ? onDark : onLight);
  // On dark paper a fill takes its hue from a darkened colour, so that light ink still reads on it.
  const tint = (color, share) =>
    dark ? blend(paper, Color(color).saturationl(85).lightness(26), share * 2.2) : blend(paper, color, share);
  return {
    paper,
    gridLine: blend(paper, ink, strong ? 0.6 : 0.28),
    ink,
    dimInk: blend(paper, ink, strong ? 0.62 : pick(0.72, 0.62)),
    pen,
    helper: blend(blend(paper, ink, 0.8), pen, 0.2),
    shade: pick(blend(ink, pen, 0.25), blend(paper, blend(ink, pen, 0.45), 0.72)),
    onShade: pick(WHITE, BLACK),
    wall: pick(ink, MIDDLE_GREY),
    onWall: WHITE,
    dimOnWall: pick(blend(ink, WHITE, 0.56), BLACK),
    light: pick('#fff0a8', '#4d4416'),
    bulb: pick('#9c6500', '#ffd84d'),
    pearlWhite: WHITE,
    pearlBlack: pick(ink, BLACK),
    selection: tint(pen, 0.2),
    peer: blend(paper, pen, 0.07),
    same: tint(pen, 0.14),
    error,
    errorTint: tint(error, 0.14),
    hint,
    hintTint: tint(hint, 0.16),
    evidence,
    evidenceTint: pick(blend(paper, Color(evidence).lightness(55), 0.24), blend(paper, evidence, 0.16)),
    whatIf: pick('#7a35b5', '#e0b0ff'),
    nudge: pick('#f5a800', '#ffd24d'),
    ...numbered(
      'tint',
      REGION_HUES.map((hue) => blend(paper, hue, pick(0.24, 0.17))),
    ),
    ...numbered(
      'hue',
      PATH_HUES.map((pair) => pick(...pair)),
    ),
    onHue: pick(WHITE, BLACK),
  };
}

/** Every colour of the app: `colors` for screens, `board` for puzzle drawings, `accents` for the puzzle types. */
export function buildTheme(name, colorBlindMode = 'off') {
  const palette = PALETTES[name];
  const { dark = false, strong = false, page, card, paper, ink, pen } = palette;
  const signals = Object.fromEntries(
    Object.entries(SIGNALS[colorBlindMode]).map(([role, pair]) => [role, pair[Number(dark)]]),
  );
  return {
    name,
    dark,
    colors: {
      page,
      card,
      raised: paper,
      text: ink,
      muted: blend(page, ink, strong ? 0.9 : 0.76),
      border: blend(page, ink, strong ? 1 : 0.56),
      divider: blend(page, ink, strong ? 0.6 : 0.16),
      primary: pen,
      onPrimary: dark ? page : WHITE,
      primaryTint: blend(page, pen, 0.12),
      onAccent: WHITE,
      error: signals.error,
      success: signals.hint,
      focus: pen,
      backdrop: '#00000073',
    },
    board: boardTokens(palette, signals),
    accents: ACCENTS,
  };
}

/** The palette for a player's choice on this device. A premium theme that is not owned gives way to the system's. */
export function paletteNameFor(choice, { dark, increasedContrast, ownsPremium }) {
  const usable = Object.hasOwn(PALETTES, choice) && (ownsPremium || !isPremiumTheme(choice));
  const system = dark ? 'dark' : 'light';
  const name = usable && choice !== 'contrast' ? choice : system;
  if (choice !== 'contrast' && !increasedContrast) return name;
  return PALETTES[name].dark ? 'contrastDark' : 'contrast';
}
