import { grade } from '../../engine/grade.js';
import { newGame } from '../../play/game.js';
import { applyHint, findHint } from '../../play/hints/hint.js';
import { walkSentences } from '../../play/hints/words.js';
import { levelsOf } from '../../scripts/packing/bundled.js';
import { boardOf } from '../common/puzzle.js';
import { typeById } from '../index.js';
import { stepFaults, strictT } from './stepChecks.js';

function pagesOf(puzzle) {
  const pages = [];
  for (let game = newGame(puzzle), hint; (hint = findHint(game)); game = applyHint(game, hint))
    pages.push(...hint.pages);
  return pages;
}

test.each([
  ['fillomino', [220, 246, 285], ['would-choke', 'knock-on']],
  ['nurikabe', [183, 248, 262, 270], ['pool-breaker', 'shapes-agree', 'spoken-for', 'two-duties']],
  ['lits', [197, 249, 264], ['two-regions', 'squeeze', 'region-chain']],
])('%s walks every Expert and Extreme step, with one reason a stop', (id, numbers, techniques) => {
  const levels = levelsOf(id);
  const met = numbers.flatMap((number) => {
    const puzzle = levels[number - 1];
    const hard = [...pagesOf(puzzle), ...grade(boardOf(typeById(id), puzzle)).steps].filter(({ tier }) => tier >= 4);
    for (const page of hard) {
      expect(page.walk.length).toBeGreaterThanOrEqual(2);
      expect(stepFaults(typeById(id), puzzle, page)).toEqual([]);
      expect(
        walkSentences(strictT, id, page).filter((sentence) => /, or (?!it becomes a pool)/.test(sentence)),
      ).toEqual([]);
    }
    return hard.map(({ technique }) => technique);
  });
  expect(met).toEqual(expect.arrayContaining(techniques));
});
