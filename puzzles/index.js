import { akari } from './akari/index.js';
import { fillomino } from './fillomino/index.js';
import { hakyuu } from './hakyuu/index.js';
import { hitori } from './hitori/index.js';
import { kakuro } from './kakuro/index.js';
import { lits } from './lits/index.js';
import { masyu } from './masyu/index.js';
import { nonogram } from './nonogram/index.js';
import { numberlink } from './numberlink/index.js';
import { nurikabe } from './nurikabe/index.js';
import { shikaku } from './shikaku/index.js';
import { skyscrapers } from './skyscrapers/index.js';
import { slant } from './slant/index.js';
import { slitherlink } from './slitherlink/index.js';
import { sudoku } from './sudoku/index.js';

// The app runs a module when it is first used, so naming each type inside a function keeps it out of the start.
const LOADERS = {
  sudoku: () => sudoku,
  nonogram: () => nonogram,
  akari: () => akari,
  hitori: () => hitori,
  fillomino: () => fillomino,
  nurikabe: () => nurikabe,
  slitherlink: () => slitherlink,
  numberlink: () => numberlink,
  shikaku: () => shikaku,
  lits: () => lits,
  hakyuu: () => hakyuu,
  masyu: () => masyu,
  slant: () => slant,
  skyscrapers: () => skyscrapers,
  kakuro: () => kakuro,
};

/** In the order of the app's lists. */
export const TYPE_IDS = Object.keys(LOADERS);

export const typeById = (id) => (TYPE_IDS.includes(id) ? LOADERS[id]() : undefined);

/** Every puzzle type, in that order. Each is loaded when it is read. */
export const TYPES = Object.defineProperties(
  [],
  Object.fromEntries(TYPE_IDS.map((id, index) => [index, { enumerable: true, get: LOADERS[id] }])),
);
