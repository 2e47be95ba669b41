#!/usr/bin/env node
import { InvalidArgumentError, Option, program } from 'commander';
import { DIFFICULTIES } from '../engine/solve.js';
import { COURSES } from '../play/courses.js';
import { isDate } from '../play/dates.js';
import { LADDER_LEVELS } from '../play/ladder.js';
import { SIZE_NAMES, SizeError } from '../puzzles/common/puzzle.js';
import { languages } from './languages.js';
import { typeIds } from './types.js';

const MOST_PUZZLES = 100_000;

const parsed = (parse, expectation) => (text) => {
  const value = parse(text.trim().toLowerCase());
  if (!value) throw new InvalidArgumentError(`Expected ${expectation}.`);
  return value;
};
const oneOf = (flags, description, choices) =>
  new Option(flags, description)
    .choices(choices)
    .argParser(
      parsed((text) => choices.find((choice) => choice.toLowerCase() === text), `one of ${choices.join(', ')}`),
    );
const upTo = (most) =>
  parsed((text) => /^\d+$/.test(text) && text <= most && Number(text), `a whole number from 1 to ${most}`);
const size = parsed(
  (text) => (SIZE_NAMES.includes(text) ? text : /^(\d+) ?[x×] ?(\d+)$/.exec(text)?.slice(1).map(Number)),
  `${SIZE_NAMES.join(', ')} or WxH, such as 10x8`,
);
const date = parsed((text) => isDate(text) && text, 'a date from 1970 on, as YYYY-MM-DD');
const type = () => oneOf('--type <type>', 'the puzzle type', typeIds()).makeOptionMandatory();

// A command loads its own module, so that none waits for another's libraries or packed puzzles.
const command = (name, description, load) =>
  program
    .command(name)
    .description(description)
    .option('--json', 'print one JSON object a line')
    .action(async (...args) => (await load())(...args));

program.name('puzzles').description('Generates, lists and solves logic puzzles with the engine of the app.');

command('generate', 'make new puzzles', async () => (await import('./generate.js')).printGenerated)
  .addOption(type())
  .addOption(oneOf('--difficulty <difficulty>', 'the difficulty', DIFFICULTIES).makeOptionMandatory())
  .option('--seed <seed>', 'any text; the same arguments always give the same puzzles', '1')
  .option('--size <size>', 'small, standard or large, as in Free Play, or WxH in cells', size, 'standard')
  .option('--count <count>', 'how many different puzzles', upTo(MOST_PUZZLES), 1);

command('ladder', 'print the bundled levels', async () => (await import('./bundled.js')).printLadder)
  .addOption(type())
  .addOption(oneOf('--course <course>', 'another course than the classic one', Object.keys(COURSES)))
  .option('--level <level>', 'just this one', upTo(LADDER_LEVELS));

command('daily', "print a day's five puzzles", async () => (await import('./bundled.js')).printDaily).requiredOption(
  '--date <YYYY-MM-DD>',
  'the UTC date',
  date,
);

command(
  'solve',
  'solve puzzles step by step, and explain each step',
  async () => (await import('./solve.js')).printSolved,
)
  .argument('[file]', 'puzzles as JSON, Sudoku text or puzz.link URLs (default: standard input)')
  .addOption(oneOf('--lang <language>', 'the language of the explanations', languages()).default('en'));

const fail = ({ message }) => program.error(`error: ${message}`);

// A reader such as `head` may leave early.
process.stdout.on('error', (error) => (error.code === 'EPIPE' ? process.exit() : fail(error)));

try {
  await program.parseAsync();
} catch (error) {
  if (!(error instanceof SizeError) && !error.syscall) throw error;
  fail(error);
}
