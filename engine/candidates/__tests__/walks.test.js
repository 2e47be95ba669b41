import { ladderPuzzle } from '../../../play/bundled.js';
import { newGame } from '../../../play/game.js';
import { applyHint, findHint } from '../../../play/hints/hint.js';
import { walkSentences } from '../../../play/hints/words.js';
import { lessonIds, techniqueLesson } from '../../../play/lessons.js';
import { sentenceFaults, strictT } from '../../../puzzles/__tests__/stepChecks.js';
import { boardOf } from '../../../puzzles/common/puzzle.js';
import { typeById } from '../../../puzzles/index.js';
import { grade } from '../../grade.js';

const BY_CASES =
  /wing|fish|chain|kite|skyscraper|colouring|crossfire|-case$|orders|combinations|every-|fit|difference|in-line|regions/;

const stepsOf = (id, level) => grade(boardOf(typeById(id), ladderPuzzle(id, level))).steps;

describe.each(['sudoku', 'hakyuu', 'skyscrapers', 'kakuro'])('%s', (id) => {
  test('every technique that argues by cases or by a chain has a walk, in whole sentences', () => {
    for (const technique of lessonIds(id).filter((each) => BY_CASES.test(each))) {
      const sentences = walkSentences(strictT, id, techniqueLesson(id, technique).steps[0].page);
      expect([technique, sentences.length > 2]).toEqual([technique, true]);
      expect([...sentenceFaults(sentences), ...sentences.filter((text) => text.includes('$t('))]).toEqual([]);
    }
  });

  test('every technique says how to spot it', () => {
    const { techniques } = typeById(id);
    expect(sentenceFaults(techniques.map((each) => strictT(`${id}:techniques.${each.id}.spot`)))).toEqual([]);
  });

  test('no case of a chain puts two digits in one cell', () => {
    const chains = [271, 285, 300]
      .flatMap((level) => stepsOf(id, level))
      .filter(({ technique }) => technique.endsWith('chain'));
    for (const { walk } of chains) {
      const cells = walk.filter(({ key }) => key === 'deny' || key === 'force').map(({ facts }) => facts[0][0]);
      expect(cells).toEqual([...new Set(cells)]);
    }
  });
});

test.each([220, 240])('in Kakuro %i, every combination that a walk lists is ruled out once', (level) => {
  const walks = stepsOf('kakuro', level).flatMap(({ walk }) => (walk?.some(({ key }) => key === 'ways') ? [walk] : []));
  expect(walks.length).toBeGreaterThan(0);
  for (const walk of walks) {
    const { combinations } = walk.find(({ key }) => key === 'ways').values;
    expect(walk.flatMap(({ values }) => values.out ?? []).sort()).toEqual([...combinations].sort());
  }
});

test('Hakyuu names the numbers of the region apart from those that are too close', () => {
  const { regionOf } = boardOf(typeById('hakyuu'), ladderPuzzle('hakyuu', 285));
  const singles = stepsOf('hakyuu', 285).filter(({ technique }) => technique === 'naked-single');
  for (const { conclusions, premises, values } of singles) {
    const [[cell]] = conclusions;
    const digitsIf = (isInRegion) =>
      premises
        .filter(([slot]) => slot !== cell && (regionOf[slot] === regionOf[cell]) === isInRegion)
        .map(([, bit]) => Math.log2(bit));
    expect(values).toMatchObject({ shared: digitsIf(true), near: digitsIf(false) });
  }
  expect(singles.map(({ values }) => values.seen)).toContain('both');
});

test("a Kakuro cell's candidates come with the run that causes them", () => {
  const { walk } = stepsOf('kakuro', 121).find(({ technique }) => technique === 'partners');
  expect(walk[0]).toMatchObject({ kind: 'given', key: expect.stringMatching(/^run\./), clues: [expect.any(Number)] });
});

test('a walk credits the notes with what they show, and earlier pages only where there are some', () => {
  let game = newGame(ladderPuzzle('skyscrapers', 290));
  const noted = [];
  for (let hint = findHint(game); hint; game = applyHint(game, hint), hint = findHint(game)) {
    const stops = hint.pages[0].walk ?? [];
    expect(stops.map(({ key }) => key)).not.toContain('earlier');
    const places = stops.flatMap(({ key, at }) => (key === 'noted' ? at : []));
    noted.push(...places.map(({ x, y }) => game.cells.notes[y * game.puzzle.width + x]));
  }
  expect(noted.length).toBeGreaterThan(0);
  expect(noted).not.toContain(0);
});
