/** What a theme chooses for itself. `buildTheme` derives every other token from these. */
export const PALETTES = {
  light: { page: '#f8f8f8', card: '#f0f0f0', paper: '#ffffff', ink: '#333333', pen: '#0057b8' },
  dark: { dark: true, page: '#121212', card: '#1e1e1e', paper: '#2c2c2c', ink: '#ececec', pen: '#82c4ff' },
  contrast: { strong: true, page: '#ffffff', card: '#ffffff', paper: '#ffffff', ink: '#000000', pen: '#0038a8' },
  contrastDark: {
    dark: true,
    strong: true,
    page: '#000000',
    card: '#000000',
    paper: '#000000',
    ink: '#ffffff',
    pen: '#8fd0ff',
  },
  linen: { premium: true, page: '#f7efdf', card: '#f1e6cf', paper: '#fffaf0', ink: '#3a2c1c', pen: '#1f4e8c' },
  moss: { premium: true, page: '#eff4ec', card: '#e4ecdf', paper: '#fcfefa', ink: '#22321f', pen: '#0b5a66' },
  harbor: {
    premium: true,
    dark: true,
    page: '#0a1a26',
    card: '#112636',
    paper: '#172e40',
    ink: '#e6f1f7',
    pen: '#6fdbe8',
  },
  nocturne: {
    premium: true,
    dark: true,
    page: '#16121f',
    card: '#211b2f',
    paper: '#2c2540',
    ink: '#efeaf8',
    pen: '#cfb8ff',
  },
};

/** The themes a player can pick, in the order shown. `system` and `contrast` follow the device's light or dark mode. */
export const THEME_CHOICES = ['system', 'light', 'dark', 'contrast', 'linen', 'moss', 'harbor', 'nocturne'];
export const isPremiumTheme = (choice) => Boolean(PALETTES[choice]?.premium);

/** Colours that carry a meaning, as [on light, on dark], chosen to stay apart for each kind of colour vision. */
export const SIGNALS = {
  off: { error: ['#b81d1d', '#ffa099'], hint: ['#0a6b3c', '#6fe0a0'], evidence: ['#946200', '#f2c14e'] },
  deuteranopia: { error: ['#9c3d00', '#ffb000'], hint: ['#2b3fd4', '#a8bcff'], evidence: ['#5d6b70', '#d5dcdc'] },
  protanopia: { error: ['#7d5200', '#ffd230'], hint: ['#2b3fd4', '#a8bcff'], evidence: ['#5d6b70', '#d5dcdc'] },
  tritanopia: { error: ['#b8102e', '#ff9ea8'], hint: ['#00666e', '#4fe3e3'], evidence: ['#666666', '#d9d9d9'] },
};

/** Okabe and Ito's eight colours, with grey for their black. Regions are filled with tints of them. */
export const REGION_HUES = ['#e69f00', '#56b4e9', '#009e73', '#f0e442', '#0072b2', '#d55e00', '#cc79a7', '#999999'];

/** Path colours, as [on light, on dark]. A path always shows its number too. */
export const PATH_HUES = [
  ['#0067a5', '#62b8f5'],
  ['#b84a00', '#ff9a57'],
  ['#007a58', '#3fd0a4'],
  ['#a63d80', '#f09ad0'],
  ['#7d6a00', '#eadb4f'],
  ['#5b3fc4', '#b3a1ff'],
  ['#b3202c', '#ff8585'],
  ['#00707d', '#6fe3ee'],
  ['#70452a', '#d4ad8c'],
  ['#4a7300', '#a9d957'],
  ['#22307a', '#d3dcff'],
  ['#565e66', '#aeb6bd'],
];

/** One accent a puzzle type. White reads on each. */
export const ACCENTS = {
  blue: '#3f66a0',
  rust: '#a8512a',
  red: '#c13030',
  green: '#2e7d43',
  teal: '#12786f',
  violet: '#7250b8',
  amber: '#9a6700',
  slate: '#586879',
  pink: '#b83a76',
  olive: '#68731f',
  indigo: '#4f55b8',
  brown: '#80603f',
  cyan: '#0f7596',
  plum: '#8c4590',
  forest: '#3d6b4f',
};

/** The colours of the app's icon. */
export const BRAND = { ground: '#0057b8', ink: '#ffffff', spark: '#ffc845' };
