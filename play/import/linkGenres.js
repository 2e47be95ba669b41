import { times, toRows } from '../../engine/lists.js';
import { Refusal } from './refusal.js';

/**
 * @typedef {object} Genre How puzz.link writes one of the types.
 * @property {string[]} [names] Its names there, besides the type's id.
 * @property {(body: import('./linkBody.js').LinkBody) => object} read The givens.
 * @property {Record<string, string>} [variants] The rule, as `import:variant.<key>`, that each flag turns on.
 * @property {string} [ignoredFlags] Flags that change nothing.
 * @property {number} [clueLines] Rows and columns of clues that the size there leaves out.
 * @property {string} [caveat] `import:caveat.<key>` says how the site's rules are looser than the app's.
 */

const numbersOnly = (body) => ({ cells: body.cells() });
const size = ({ width, height }) => width * height;

function refuseAny(flags, variant) {
  if (flags.includes(1)) throw new Refusal(`variant.${variant}`);
}

function readNonogram(body) {
  // A line has room for the most runs that could fit, and lists its own from the last.
  const [down, across] = [Math.ceil(body.height / 2), Math.ceil(body.width / 2)];
  const entries = body.numbers(body.width * down + body.height * across);
  const lines = (count, room) => times(count, () => entries.splice(0, room).filter(Boolean).reverse());
  return { cols: lines(body.width, down), rows: lines(body.height, across) };
}

function readHitori(body) {
  const next = () => {
    const symbol = body.takeClue(/[\da-z-]/, /[%@.]/);
    return [parseInt(symbol === '-' ? body.take(/^[\da-z]+$/, 2) : symbol, 36)];
  };
  const cells = body.entries(size(body), next);
  if (cells.includes(null)) throw new Refusal('link.damaged');
  return { cells: body.rows(cells) };
}

function readKakuro(body) {
  const { width, height } = body;
  const total = () => {
    const symbol = body.take(/[\da-jA-Z-]/);
    return symbol === '-' ? null : parseInt(symbol, 36) + (/[A-Z]/.test(symbol) ? 10 : 0) || null;
  };
  const next = () => {
    const symbol = body.text[body.at];
    if (/[k-z]/.test(symbol)) return times(parseInt(body.take(/./), 36) - 19, () => null);
    return [symbol === '.' ? body.take(/./) && { across: null, down: null } : { down: total(), across: total() }];
  };
  const inner = body.rows(body.entries(size(body), next));
  // The top and left clues follow, but only where a run starts.
  const top = inner[0].map((cell) => ({ across: null, down: cell ? null : total() }));
  const left = inner.map(([cell]) => ({ across: cell ? null : total(), down: null }));
  const cells = toRows(width + 1, height + 1, (index) => {
    const [x, y] = [index % (width + 1), Math.floor(index / (width + 1))];
    return x * y > 0 ? inner[y - 1][x - 1] : (top[x - 1] ?? left[y - 1] ?? { across: null, down: null });
  });
  return { cells };
}

function readSkyscrapers(body) {
  const sides = body.numbers(2 * (body.width + body.height));
  const [top, bottom, left, right] = [body.width, body.width, body.height, body.height].map((count) =>
    sides.splice(0, count),
  );
  return { top, bottom, left, right, cells: body.cells() };
}

/** @type {Record<string, Genre>} */
export const GENRES = {
  sudoku: {
    read: (body) => ({
      cells: body.cells(),
      boxWidth: body.width / Math.floor(Math.sqrt(body.width)),
      boxHeight: Math.floor(Math.sqrt(body.width)),
    }),
  },
  nonogram: { read: readNonogram },
  akari: {
    names: ['lightup', 'bijutsukan'],
    read: (body) => ({ cells: body.rows(body.smallNumbers(size(body), -1)) }),
  },
  hitori: { read: readHitori },
  fillomino: {
    names: ['fillomino01'],
    variants: { t: 'upToThree' },
    read(body) {
      const cells = body.cells();
      refuseAny(Object.values(body.borders()).flat(), 'givenBorders');
      return { cells };
    },
  },
  nurikabe: { read: numbersOnly },
  slitherlink: {
    names: ['slither'],
    variants: { f: 'fullLoop' },
    read: (body) => ({ cells: body.rows(body.smallNumbers(size(body))) }),
  },
  numberlink: { names: ['numlin'], caveat: 'unfilled', read: numbersOnly },
  shikaku: { read: numbersOnly },
  lits: { ignoredFlags: 'c', read: (body) => ({ regions: body.regions() }) },
  hakyuu: {
    names: ['ripple', 'hakyukoka'],
    read(body) {
      const givens = { regions: body.regions(), cells: body.cells() };
      refuseAny(body.packed(size(body), 2, 5), 'holes');
      return givens;
    },
  },
  masyu: {
    names: ['mashu', 'pearl'],
    variants: { f: 'fullLoop' },
    read: (body) => ({
      cells: body.rows(body.packed(size(body), 3, 3).map((pearl) => [null, 'white', 'black'][pearl ?? 0])),
    }),
  },
  slant: {
    names: ['gokigen'],
    ignoredFlags: 'c',
    read: (body) => ({ points: body.rows(body.smallNumbers((body.width + 1) * (body.height + 1)), 1) }),
  },
  skyscrapers: { names: ['building', 'skyscraper'], read: readSkyscrapers },
  kakuro: { clueLines: 1, read: readKakuro },
};
