import Color from 'color';
import { ACCENTS, PALETTES, PATH_HUES, REGION_HUES, SIGNALS, isPremiumTheme } from './palettes.js';

const WHITE = '#ffffff';
const BLACK = '#000000';
// The one grey that stands out from dark paper and that both white and black text read on.
const MIDDLE_GREY = '#767676';
const TEXT_CONTRAST = 4.5;
const FILL_CONTRAST = 1.33;

const blend = (base, added, share) => Color(base).mix(Color(added), share).hex();
const numbered = (prefix, values) => Object.fromEntries(values.map((value, index) => [prefix + index, value]));

/** The blend of `base` towards `added` that goes furthest, up to `most`, while `holds` is true of it. */
function furthestBlend(base, added, most, holds) {
  let share = most;
  while (share > 0 && !holds(Color(blend(base, added, share)))) share -= 0.02;
  return blend(base, added, share);
}

/** What a cell can be filled with. All stay close to the paper in lightness, so that every mark reads on each. */
function cellFills({ dark, paper, pen }, { error, hint, evidence }) {
  const wash = (color, most) =>
    furthestBlend(paper, color, most, (fill) => fill.contrast(Color(paper)) <= FILL_CONTRAST);
  const vivid = (color) => Color(color).lightness(dark ? 34 : 52);
  const tint = (color, share) => wash(vivid(color), dark ? 2 * share : share);
  return {
    selection: tint(pen, 0.3),
    peer: blend(paper, pen, 0.06),
    same: tint(pen, 0.14),
    errorTint: tint(error, 0.18),
    hintTint: tint(hint, 0.2),
    evidenceTint: tint(evidence, 0.22),
    light: tint('#ffd900', 0.34),
    ...numbered(
      'tint',
      REGION_HUES.map((hue) => (dark ? tint(hue, 0.2) : wash(hue, 0.26))),
    ),
  };
}

function boardTokens(palette, signals) {
  const { dark, strong, paper, ink, pen } = palette;
  const pick = (onLight, onDark) => (dark ? onDark : onLight);
  const fills = cellFills(palette, signals);
  const fillColors = Object.values(fills).map((fill) => Color(fill));
  return {
    paper,
    ink,
    pen,
    ...signals,
    ...fills,
    gridLine: blend(paper, ink, strong ? 0.6 : 0.28),
    dimInk: furthestBlend(ink, paper, 0.44, (dim) => fillColors.every((fill) => dim.contrast(fill) >= TEXT_CONTRAST)),
    helper: blend(blend(paper, ink, 0.8), pen, 0.2),
    shade: pick(blend(ink, pen, 0.25), blend(paper, blend(ink, pen, 0.45), 0.72)),
    onShade: pick(WHITE, BLACK),
    wall: pick(ink, MIDDLE_GREY),
    onWall: WHITE,
    dimOnWall: pick(blend(ink, WHITE, 0.56), BLACK),
    bulb: pick('#9c6500', '#ffd84d'),
    pearlWhite: WHITE,
    pearlBlack: pick(ink, BLACK),
    whatIf: pick('#7a35b5', '#e0b0ff'),
    nudge: pick('#f5a800', '#ffd24d'),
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
      veil: '#0000001a',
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
