import * as fc from 'fast-check';
import { grade } from '../../../engine/grade.js';
import { strictT } from '../../../puzzles/__tests__/stepChecks.js';
import { boardOf } from '../../../puzzles/common/puzzle.js';
import { TYPE_IDS, typeById } from '../../../puzzles/index.js';
import { createReader, readPuzzle } from '../reader.js';
import { Refusal, refusalSentence } from '../refusal.js';

const SUDOKU = '016400000200009000400000062070230100100000003003087040960000005000800007000006820';
const rows = SUDOKU.match(/.{9}/g);
const dotted = rows.map((row) => row.replace(/0/g, '.'));
const banded = (lines, rule) =>
  lines
    .flatMap((line, y) => (y % 3 === 0 ? [rule, line] : line))
    .concat(rule)
    .join('\n');
const boxed = (bar) =>
  dotted.map(
    (row) =>
      `${bar} ${row
        .match(/.../g)
        .map((box) => [...box].join(' '))
        .join(` ${bar} `)} ${bar}`,
  );
const fields = (between) =>
  rows.map((row) => [...row].map((digit) => digit.replace('0', '')).join(between)).join('\r\n');
const graded = (puzzle) => grade(boardOf(typeById(puzzle.type), puzzle));

function refusalOf(text) {
  try {
    return readPuzzle(text);
  } catch (refusal) {
    return refusalSentence(strictT, refusal);
  }
}

test('81 digits are a Sudoku', () => {
  expect(readPuzzle(SUDOKU).givens.cells[0]).toEqual([null, 1, 6, 4, null, null, null, null, null]);
  expect(graded(readPuzzle(SUDOKU))).toMatchObject({ status: 'solved', tier: 3 });
});

test.each(
  Object.entries({
    dots: dotted.join(''),
    dashes: rows.join('\n').replace(/0/g, '-'),
    'spaced rows on a line': rows.join(' '),
    'a title and blank lines': `\uFEFFMonday's puzzle\n\n${banded(rows, '')}`,
    'box lines': banded(boxed('|'), '+-------+-------+-------+'),
    'dotted box lines': banded(boxed('|'), '.-------.-------.-------.'),
    'drawn box lines': banded(boxed('│'), '├───────┼───────┼───────┤'),
    tabs: fields('\t'),
    commas: fields(','),
    'wide digits': SUDOKU.replace(/\d/g, (digit) => '０１２３４５６７８９'[digit]),
    'a URL': `https://example.org/solver.htm?v=2.1&bd=${SUDOKU}&n=3`,
    'a rating': `00a1f ${SUDOKU} 3.4`,
    'nested lists': JSON.stringify(rows.map((row) => [...row].map(Number))),
    'JSON with zeros': JSON.stringify(
      {
        type: 'Sudoku',
        width: 9,
        height: 9,
        givens: { cells: rows.map((row) => [...row].map(Number)), boxWidth: 3, boxHeight: 3 },
      },
      null,
      2,
    ),
  }),
)('a Sudoku with %s is the same', (name, text) => {
  expect(readPuzzle(text)).toEqual(readPuzzle(SUDOKU));
});

const _ = null;
const wall = (across = null, down = null) => ({ across, down });
const LINKS = {
  sudoku: [
    '4/4/1m2k3g',
    {
      cells: [
        [1, _, _, _],
        [_, _, _, _],
        [2, _, _, _],
        [_, _, 3, _],
      ],
      boxWidth: 2,
      boxHeight: 2,
    },
  ],
  nonogram: ['3/3/3g1g11h3g11', { cols: [[3], [1], [1, 1]], rows: [[], [3], [1, 1]] }],
  akari: [
    '3/2/.6g2g',
    {
      cells: [
        [-1, 1, _],
        [_, 2, _],
      ],
    },
  ],
  hitori: [
    '2/2/1a-101',
    {
      cells: [
        [1, 10],
        [36, 1],
      ],
    },
  ],
  fillomino: [
    '5/4/-11x2',
    {
      cells: [
        [17, _, _, _, _],
        [_, _, _, _, _],
        [_, _, _, _, _],
        [_, _, _, _, 2],
      ],
    },
  ],
  nurikabe: ['3/1/g2g', { cells: [[_, 2, _]] }],
  slitherlink: [
    '3/2/d5g',
    {
      cells: [
        [3, _, _],
        [0, _, _],
      ],
    },
  ],
  numberlink: ['3/1/1g1', { cells: [[1, _, 1]] }],
  shikaku: [
    '2/2/2h2',
    {
      cells: [
        [2, _],
        [_, 2],
      ],
    },
  ],
  lits: [
    '3/2/i8',
    {
      regions: [
        [0, 1, 1],
        [0, 0, 1],
      ],
    },
  ],
  hakyuu: [
    '2/2/o01i',
    {
      regions: [
        [0, 1],
        [0, 1],
      ],
      cells: [
        [1, _],
        [_, _],
      ],
    },
  ],
  masyu: [
    '2/2/b9',
    {
      cells: [
        ['white', _],
        ['black', 'white'],
      ],
    },
  ],
  slant: [
    '1/1/b0',
    {
      points: [
        [1, _],
        [_, 0],
      ],
    },
  ],
  skyscrapers: [
    '2/2/2i1g2g1i',
    {
      top: [2, _],
      bottom: [_, _],
      left: [1, _],
      right: [2, _],
      cells: [
        [1, _],
        [_, _],
      ],
    },
  ],
  kakuro: [
    '2/2/3-mA4',
    {
      cells: [
        [wall(), wall(), wall(_, 20)],
        [wall(), wall(_, 3), _],
        [wall(4), _, _],
      ],
    },
  ],
};

test.each(TYPE_IDS)('a link to a %s is read', (type) => {
  const [rest, givens] = LINKS[type];
  expect(readPuzzle(`https://puzz.link/p?${type}/${rest}`)).toMatchObject({ type, givens });
});

test('a link is read under any of its names and addresses, and inside a message', () => {
  const rest = '/3/10/14i1121g43i2g1g2g2g1g1g3g1g1g3g';
  const puzzle = readPuzzle(`https://puzz.link/p?nonogram${rest}`);
  expect([puzzle.width, puzzle.height, graded(puzzle).status]).toEqual([3, 10, 'solved']);
  for (const text of [
    `Try pzv.jp/p.html?nonogram_edit${rest}/ now`,
    `(https://puzz.link/p?nonogram${encodeURIComponent(rest)}).`,
  ]) {
    expect(readPuzzle(text)).toEqual(puzzle);
  }
  const types = ['lightup', 'slither', 'numlin', 'mashu', 'gokigen', 'building'].map(
    (name) => readPuzzle(`puzz.link/p?${name}/2/2/`).type,
  );
  expect(types).toEqual(['akari', 'slitherlink', 'numberlink', 'masyu', 'slant', 'skyscrapers']);
});

test.each([
  ['puzz.link/p?slither/f/3/2/d5g', /loop goes everywhere/],
  ['puzz.link/p?fillomino/t/2/1/1g', /no number is above 3/],
  ['puzz.link/p?fillomino/2/1/1gg', /given borders/],
  ['puzz.link/p?nurikabe/v:/3/1/g2g', /variant rules/],
  ['puzz.link/p?nurikabe/3/1/g.g', /“\?” clue/],
  ['puzz.link/p?yajilin/3/3/i', /“yajilin”/],
  ['puzz.link/p?hitori/2/2/12', /cut short/],
  ['puzz.link/p?shikaku/2/2/2h2222', /damaged/],
  ['puzz.link/p?shikaku/40/40/', /largest is 30×30/],
  [SUDOKU.slice(1), /80 cells/],
  [rows.slice(1).join('\n'), /8 rows/],
  [rows.join('\n').replace('400000062', '40000062'), /Row 3 has 8 cells/],
  [`${SUDOKU}\n${SUDOKU}`, /2 puzzles/],
  ['{"type":"shikaku","width":2,"height":1,"givens":{"cells":[[null,"2"]]}}', /row 1, column 2: .*from 1 to 2/],
  ['{"type":"nonogram","width":1,"height":1,"givens":{"rows":[[0]],"cols":[[-1]]}}', /column 1: /],
  ['hello', /cannot be read as a puzzle/],
])('%s is refused by its cause', (text, cause) => {
  expect(refusalOf(text)).toMatch(cause);
});

test('a line that is cut short does not take the next puzzle with it', () => {
  const line = JSON.stringify(readPuzzle(SUDOKU));
  fc.assert(
    fc.property(fc.integer({ min: 1, max: line.length - 1 }), (length) => {
      const reader = createReader();
      const entries = [...[line.slice(0, length), line, SUDOKU].flatMap(reader.take), ...reader.end()];
      expect(entries.map((entry) => [entry.line, Boolean(entry.puzzle)])).toEqual([
        [1, false],
        [2, true],
        [3, true],
      ]);
    }),
    { seed: 1 },
  );
});

test('any link is a puzzle or a refusal', () => {
  const body = fc.stringMatching(/^[0-9a-zA-Z.+%-]{0,24}$/);
  const side = fc.integer({ min: 0, max: 5 });
  fc.assert(
    fc.property(fc.constantFrom(...TYPE_IDS), side, side, body, (...parts) => {
      try {
        expect(readPuzzle(`puzz.link/p?${parts.join('/')}`).type).toBe(parts[0]);
      } catch (error) {
        expect(error).toBeInstanceOf(Refusal);
        expect(refusalSentence(strictT, error)).not.toMatch(/\{\{|undefined/);
      }
    }),
    { seed: 1, numRuns: 400 },
  );
});

test.each([
  ['rules of nine dashes', banded(dotted, '---|---|---')],
  ['a separator after each row', `${fields(',').replace(/\r/g, ',')},`],
  ['a full stop', `Try this one: ${SUDOKU}.`],
  ['dots joined by a keyboard', `Try ${dotted.join('').replace(/\.{3}/g, '…')}`],
  ['a code fence', `\`\`\`text\n${rows.join('\n')}\n\`\`\``],
])('a Sudoku with %s is read, and nothing else is', (_, text) => {
  const reader = createReader();
  const entries = [...text.split('\n').flatMap(reader.take), ...reader.end()];
  expect(entries.map(({ puzzle }) => puzzle)).toEqual([readPuzzle(SUDOKU)]);
});

test('a row of column numbers is not taken for the first row', () => {
  expect(() => readPuzzle(['123456789', ...rows].join('\n'))).toThrow(
    expect.objectContaining({ key: 'sudoku.rows', values: { count: 10 } }),
  );
});
