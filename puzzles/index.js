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

/** Every puzzle type, in the order of the app's lists. */
export const TYPES = [
  sudoku,
  nonogram,
  akari,
  hitori,
  fillomino,
  nurikabe,
  slitherlink,
  numberlink,
  shikaku,
  lits,
  hakyuu,
  masyu,
  slant,
  skyscrapers,
  kakuro,
];

export const typeById = (id) => TYPES.find((type) => type.id === id);
