import { DIFFICULTIES } from '../../engine/solve.js';
import { sizesOffered } from '../../puzzles/common/puzzle.js';
import { TYPES } from '../../puzzles/index.js';
import { earnedAchievements } from '../achievements.js';
import { choiceOfId, requestOf, sizeOf } from '../freePlay.js';
import { emptyProgress, mergeProgress } from '../merge.js';
import { settleWin } from '../records.js';
import { progressSchema } from '../schemas.js';

const idOf = (choice) => `free-${choice.type}-${choice.difficulty}-${requestOf(choice, 'a1b2').seed}`;

function win(progress, choice, elapsedMs) {
  const { change, result } = settleWin(progress, { id: idOf(choice), puzzle: choice, elapsedMs, hintsUsed: 0 }, '', 0);
  return { result, progress: mergeProgress(progress, change) };
}

test.each(TYPES)('$id has a standard size at every difficulty, and each game is listed under its own size', (type) => {
  for (const difficulty of DIFFICULTIES) {
    const names = sizesOffered(type, difficulty).map(({ name }) => name);
    expect(names).toContain('standard');
    const choices = names.map((size) => ({ type: type.id, difficulty, size }));
    expect(choices.map(idOf).map(choiceOfId)).toEqual(choices);
  }
});

test('a game of the first release is listed under the nearest size, and one of an unknown type nowhere', () => {
  expect(choiceOfId('free-slant-easy-a1b2').size).toBe('small');
  expect(choiceOfId('free-akari-extreme-a1b2').size).toBe('standard');
  expect(choiceOfId('free-tents-easy-a1b2')).toBeNull();
});

test('a size that a type lacks plays as standard', () => {
  expect(sizeOf({ type: 'sudoku', difficulty: 'hard', size: 'large' })).toEqual({ name: 'standard', sides: [9, 9] });
});

test('best times are kept by size, and one from the first release stays with its size', () => {
  const released = { ...emptyProgress(), bests: { 'slant-hard': 1000, 'slant-easy': 61000 } };
  const easy = { type: 'slant', difficulty: 'easy' };
  expect(win(released, { ...easy, size: 'small' }, 70000).result).toMatchObject({ newBest: false, bestMs: 61000 });
  const { result, progress } = win(released, { ...easy, size: 'large' }, 300000);
  expect(result).toMatchObject({ newBest: true, bestMs: 300000 });
  expect(progress.bests).toEqual({ ...released.bests, 'slant-15x15-easy': 300000 });
  expect(progressSchema.safeParse(progress).success).toBe(true);
  const earned = (bests) => earnedAchievements({ records: {}, bests, streak: { best: 0 } });
  expect(earned({ 'slant-15x15-extreme': 1 })).toEqual(earned({ 'slant-extreme': 1 }));
});
