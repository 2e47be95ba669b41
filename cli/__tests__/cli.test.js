import { spawnSync } from 'node:child_process';
import { fileURLToPath } from 'node:url';
import { bundledDaily, ladderPuzzle } from '../../play/bundled.js';
import { TYPE_IDS } from '../../puzzles/index.js';

const CLI = fileURLToPath(new URL('../puzzles.js', import.meta.url));

function puzzles(command, input) {
  const { status, stdout, stderr } = spawnSync(process.execPath, [CLI, ...command.split(' ')], {
    input,
    encoding: 'utf8',
    maxBuffer: 1e8,
  });
  const lines = command.includes('--json')
    ? stdout
        .split('\n')
        .filter(Boolean)
        .map((line) => JSON.parse(line))
    : [];
  return { status, stdout, stderr, lines };
}

const slant = (...points) => JSON.stringify({ type: 'slant', width: 1, height: 1, givens: { points } });
const SOLVABLE = slant([1, null], [null, null]);

describe('generate', () => {
  test('gives different puzzles, the same ones each time, and each from the seed that it prints', () => {
    const command = 'generate --type slant --difficulty easy --size 3x4 --count 30 --json --seed';
    const { lines } = puzzles(`${command} abc`);
    expect(new Set(lines.map(({ givens }) => JSON.stringify(givens))).size).toBe(30);
    expect(lines[0]).toMatchObject({
      type: 'slant',
      difficulty: 'easy',
      source: 'free',
      seed: 'abc',
      width: 3,
      height: 4,
    });
    expect(puzzles(`${command} abc`).lines).toEqual(lines);
    expect(puzzles(`${command} ${lines[7].seed}`).lines[0]).toEqual(lines[7]);
  });

  test('takes names in any letter case', () => {
    expect(puzzles('generate --type Sudoku --difficulty EASY --size 4X4 --json').lines).toHaveLength(1);
  });

  test.each([
    ['--type chess --difficulty easy', `one of ${[...TYPE_IDS].sort().join(', ')}.`],
    ['--type slant', /--difficulty/],
    ['--type slant --difficulty easy --size big', /WxH/],
    ['--type slant --difficulty easy --count 0', /whole number/],
    ['--type slant --difficulty extreme --size 2x2', /No extreme slant at 2x2/],
    ['--type slant --difficulty easy --size 9999x9999', /each side must be/],
    ['--type slant --difficulty easy --size 2x2 --count 5000', /Only \d+ different puzzles/],
  ])('%s gets a clear error', (options, message) => {
    expect(puzzles(`generate ${options}`)).toMatchObject({ status: 1, stderr: expect.stringMatching(message) });
  });
});

describe('solve', () => {
  test('agrees with the generator without reading its solution', () => {
    const [puzzle] = puzzles('generate --type sudoku --difficulty hard --json').lines;
    const [report] = puzzles('solve --json', JSON.stringify({ ...puzzle, solution: 'nonsense' })).lines;
    expect(report).toMatchObject({
      status: 'solved',
      difficulty: 'hard',
      solution: puzzle.solution,
      stepCount: puzzle.stepCount,
    });
    expect(Math.max(...report.steps.map(({ tier }) => tier))).toBe(3);
  });

  test('tells stuck from contradictory, and leaves undecided places null', () => {
    const { status, lines } = puzzles(
      'solve --json',
      [slant([null, null], [null, null]), slant([1, 1], [null, null])].join('\n'),
    );
    expect(lines).toMatchObject([{ status: 'stuck', solution: { cells: [[null]] } }, { status: 'contradiction' }]);
    expect(status).toBe(0);
  });

  test('reads a byte-order mark, CRLF and blank lines', () => {
    expect(puzzles('solve --json', `\uFEFF${SOLVABLE}\r\n\r\n  \r\n${SOLVABLE}`).stdout).toBe(
      puzzles('solve --json', `${SOLVABLE}\n${SOLVABLE}\n`).stdout,
    );
  });

  test('names what is wrong with each bad line, solves the rest, and exits with 1', () => {
    const bad = [
      '{oops',
      'null',
      '{"type":"chess"}',
      slant([9, null], [null, null]),
      slant([1]),
      SOLVABLE.replace('"width":1', '"width":31'),
    ];
    const { status, lines } = puzzles('solve --json', [...bad, SOLVABLE].join('\n'));
    const causes = [
      /line 1: .*not JSON/,
      /line 2: .*cannot be read as a puzzle/,
      /type/,
      /givens.points, row 1, column 1: .* 0 to 4/,
      /givens.points/,
      /width.*30/,
    ];
    expect(lines).toMatchObject([
      ...causes.map((cause) => ({ status: 'invalid', error: expect.stringMatching(cause) })),
      { status: 'solved' },
    ]);
    expect(status).toBe(1);
  });

  test('refuses an endless line and passes over an id of any shape, and solves the lines after them', () => {
    const nested = `${'['.repeat(1e5)}${']'.repeat(1e5)}`;
    const withId = (id) => SOLVABLE.replace('{', `{"id":${id},`);
    const { lines } = puzzles('solve --json', ['x'.repeat(5e6), withId(nested), withId('"a"')].join('\n'));
    expect(lines.map(({ status, id, error }) => [status, id ?? error])).toEqual([
      ['invalid', expect.stringMatching(/^line 1: .*longer than/)],
      ['solved', undefined],
      ['solved', 'a'],
    ]);
  });

  test('reads indented JSON and arrays', () => {
    const indented = (json) => JSON.stringify(json, null, 2);
    const puzzle = JSON.parse(SOLVABLE);
    expect(puzzles('solve --json', `${indented(puzzle)}\n${indented([puzzle, puzzle])}`).stdout).toBe(
      puzzles('solve --json', [SOLVABLE, SOLVABLE, SOLVABLE].join('\n')).stdout,
    );
  });

  test('gives up in seconds on a huge board with one huge number', () => {
    const cells = Array.from({ length: 30 }, (_, y) =>
      Array.from({ length: 30 }, (_, x) => (x === 15 && y === 15 ? 899 : null)),
    );
    const { lines } = puzzles(
      'solve --json',
      JSON.stringify({ type: 'fillomino', width: 30, height: 30, givens: { cells } }),
    );
    expect(lines[0].status).toBe('stuck');
  });

  test('says how to save a file that is UTF-16', () => {
    expect(puzzles('solve --json', Buffer.from(`\uFEFF${SOLVABLE}`, 'utf16le')).lines[0].error).toContain('UTF-8');
  });

  test('says why a linked Numberlink may fail, and refuses a line of endless runs', () => {
    const endless = { type: 'nonogram', width: 1, height: 1, givens: { rows: [Array(2e5).fill(1)], cols: [[1]] } };
    const { stdout } = puzzles('solve', `https://puzz.link/p?numlin/3/3/1g1l\n${JSON.stringify(endless)}`);
    expect(stdout).toMatch(/need not fill the board[^]*invalid: line 2: givens.rows, row 1: .*at most 100/);
  });

  test('explains in words, in the language asked for', () => {
    expect(puzzles('solve', SOLVABLE).stdout).toMatch(
      /1\. Border clue \(row 1, column 1\): A corner has only one cell/,
    );
    expect(puzzles('solve --lang ja --json', SOLVABLE).lines[0].steps[0].text).toMatch(/\p{Script=Hiragana}/u);
  });

  test('names a missing file', () => {
    expect(puzzles('solve nowhere.jsonl')).toMatchObject({
      status: 1,
      stderr: expect.stringContaining('nowhere.jsonl'),
    });
  });
});

test('a reader that leaves early is no error, and output that cannot be written is one', () => {
  const into = (sink) =>
    spawnSync('bash', ['-o', 'pipefail', '-c', `"$0" "$1" ladder --type slant --json ${sink}`, process.execPath, CLI], {
      encoding: 'utf8',
    });
  expect(into('| head -1')).toMatchObject({ status: 0, stderr: '' });
  expect(into(`1< "$1"`)).toMatchObject({ status: 1, stderr: expect.stringMatching(/^error: .*write/) });
});

test('ladder prints every level in order, or one', () => {
  const { lines } = puzzles('ladder --type slant --json');
  expect(lines.map(({ id }) => id)).toEqual(lines.map((_, index) => `ladder-slant-${index + 1}`));
  expect(lines).toHaveLength(300);
  expect(puzzles('ladder --type slant --level 61 --json').lines).toEqual([ladderPuzzle('slant', 61)]);
  expect(puzzles('ladder --type slant --level 301').status).toBe(1);
});

test('ladder prints another course, of the type that has it', () => {
  const { lines } = puzzles('ladder --type nonogram --course pictures --json');
  expect(lines).toHaveLength(165);
  expect(lines[164]).toEqual(ladderPuzzle('nonogram', 165, 'pictures'));
  expect(puzzles('ladder --type nonogram --course pictures --level 166').stderr).toContain('has 165 levels');
  expect(puzzles('ladder --type slant --course pictures').stderr).toContain('slant has no course');
});

test('daily prints five puzzles for any real date', () => {
  expect(puzzles('daily --date 2028-02-29 --json').lines).toEqual(
    [1, 2, 3, 4, 5].map((slot) => bundledDaily('2028-02-29', slot)),
  );
  expect(puzzles('daily --date 2035-01-01 --json').lines).toHaveLength(5);
  expect(puzzles('daily --date 2027-02-29')).toMatchObject({
    status: 1,
    stderr: expect.stringContaining('YYYY-MM-DD'),
  });
});
