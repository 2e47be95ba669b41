import { program } from 'commander';
import { times } from '../engine/lists.js';
import { bundledDaily, ladderPuzzle } from '../play/bundled.js';
import { coursesOf, difficultiesOf } from '../play/courses.js';
import { dailyInSlices, dailyPlan } from '../play/daily.js';
import { finish } from '../engine/slices.js';
import { printPuzzle } from './output.js';

export async function printLadder(options) {
  const { type, course } = options;
  if (!coursesOf(type).includes(course)) program.error(`error: ${type} has no course called ${course}`);
  const count = difficultiesOf(course).length;
  if (options.level > count) program.error(`error: the ${course} course has ${count} levels`);
  const levels = options.level ? [options.level] : times(count, (index) => index + 1);
  for (const level of levels) await printPuzzle(ladderPuzzle(type, level, course), options);
}

export async function printDaily(options) {
  const { date } = options;
  for (const { slot } of dailyPlan(date))
    await printPuzzle(bundledDaily(date, slot) ?? finish(dailyInSlices(date, slot)), options);
}
