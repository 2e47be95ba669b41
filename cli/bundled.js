import { bundledDaily, ladderPuzzle } from '../play/bundled.js';
import { dailyInSlices, dailyPlan } from '../play/daily.js';
import { LEVELS } from '../play/ladder.js';
import { finish } from '../engine/slices.js';
import { printPuzzle } from './output.js';

export async function printLadder(options) {
  const levels = options.level ? [options.level] : LEVELS;
  for (const level of levels) await printPuzzle(ladderPuzzle(options.type, level), options);
}

export async function printDaily(options) {
  const { date } = options;
  for (const { slot } of dailyPlan(date))
    await printPuzzle(bundledDaily(date, slot) ?? finish(dailyInSlices(date, slot)), options);
}
